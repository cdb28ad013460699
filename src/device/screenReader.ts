import { AccessibilityInfo } from 'react-native'

import type { Observable } from '@/src/types/device'
import { createStore } from '@/src/utils/observable'

export function createScreenReader(): Observable<boolean> {
  const { get, set, subscribe } = createStore(false)
  AccessibilityInfo.isScreenReaderEnabled().then(set, () => {})
  AccessibilityInfo.addEventListener('screenReaderChanged', set)
  return { get, subscribe }
}
