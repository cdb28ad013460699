import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'

import { useServices } from '@/src/context/Services'

import { useObserved } from './observed'
import type { ItemListState } from './useItemList'

export function useNotificationPermission(): { isMissing: boolean; ask(): void } {
  const { notifications, errors } = useServices()
  const permission = useObserved(notifications.permission) ?? 'granted'
  return { isMissing: permission !== 'granted', ask: () => void notifications.requestPermission().catch(errors.emit) }
}

/** The items of a list that the user is looking at leave the notification. */
export function useMarkListed({ source, key, arrivedBy }: Pick<ItemListState, 'source' | 'key' | 'arrivedBy'>): void {
  const { notifications, onScreen, errors } = useServices()
  const [isFocused, isOnScreen] = [useIsFocused(), useObserved(onScreen)]
  const mark = useEffectEvent(() => notifications.markListed(source, arrivedBy).catch(errors.emit))
  useEffect(() => void (isFocused && isOnScreen && arrivedBy > 0 && mark()), [isFocused, isOnScreen, key, arrivedBy])
}
