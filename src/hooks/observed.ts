import { useSyncExternalStore } from 'react'

import { useServices } from '@/src/context/Services'
import type { Observable } from '@/src/types/device'
import type { Settings } from '@/src/types/settings'

export function useObserved<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.get)
}

/** One fact about a value that changes often. The component renders again only when that fact does. */
export function useObservedPart<Value, Part>(observable: Observable<Value>, pick: (value: Value) => Part): Part {
  return useSyncExternalStore(observable.subscribe, () => pick(observable.get()))
}

export function useSettings(): [Settings, (change: Partial<Settings>) => void] {
  const { settings, errors } = useServices()
  return [useObserved(settings), (change) => void settings.update(change).catch(errors.emit)]
}

export function useIsOffline(): boolean {
  return useObserved(useServices().network) === 'offline'
}

export function useScreenReader(): boolean {
  return useObserved(useServices().screenReader)
}
