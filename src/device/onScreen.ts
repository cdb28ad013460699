import { AppState, type AppStateStatus } from 'react-native'

import type { Observable } from '@/src/types/device'
import { createStore } from '@/src/utils/observable'

// iOS is `inactive` while the app shows behind a system dialog or the app switcher.
const isVisible = (state: AppStateStatus): boolean => state === 'active' || state === 'inactive'

export function createOnScreen(): Observable<boolean> {
  const { get, set, subscribe } = createStore(isVisible(AppState.currentState))
  AppState.addEventListener('change', (state) => set(isVisible(state)))
  return { get, subscribe }
}
