import type { Observable } from '@/src/types/device'
import { createStore } from '@/src/utils/observable'

import { switches } from '../switches'

/** On screen while the tab is visible and the panel says so. */
export function switchable(tabVisible: Observable<boolean>): Observable<boolean> {
  const current = (): boolean => tabVisible.get() && switches.get().onScreen
  const onScreen = createStore(current())
  for (const source of [tabVisible, switches]) source.subscribe(() => onScreen.set(current()))
  return onScreen
}
