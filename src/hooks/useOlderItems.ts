import { useEffect, useEffectEvent } from 'react'

import { useServices } from '@/src/context/Services'
import type { Feed } from '@/src/types/records'

import type { ItemListState } from './useItemList'
import { useTask } from './useTask'

export interface OlderItems {
  hasMore: boolean
  load(): void
  isLoading: boolean
  error: unknown
}

/** Brings a feed's older pages into its list when asked to. A serial's come at once, since it begins on the last of them. */
export function useOlderItems(feed: Feed | undefined, list: ItemListState): OlderItems {
  const { olderPages } = useServices()
  const { start, isRunning, error } = useTask(({ id, isSerial }: Feed): Promise<unknown> =>
    (isSerial ? olderPages.loadBeginning(id) : olderPages.loadOlder(id)).finally(list.reload)
  )
  const load = (): void => void (feed?.olderUrl && start(feed))
  const serialId = feed?.isSerial && feed.id
  const onSerialOpened = useEffectEvent(load)
  useEffect(() => void (serialId && onSerialOpened()), [serialId])
  return { hasMore: !!feed?.olderUrl || isRunning, load, isLoading: isRunning, error }
}
