import { useServices } from '@/src/context/Services'
import { countRestorable } from '@/src/core/db/entries'
import type { Preview } from '@/src/core/feeds/preview'
import { nextFetchAt } from '@/src/core/feeds/schedule'
import type { FeedScope } from '@/src/types/lists'
import type { Feed, Problem, SiteLogin } from '@/src/types/records'

import { useObserved } from './observed'
import { useStored } from './useStored'
import { type Task, useTask } from './useTask'

/** Gives a function that fetches a scope now, and tells why any of it could not be asked. */
export function useRefreshByHand(): (scope: FeedScope) => Promise<Problem | null> {
  return useServices().scheduler.refreshByHand
}

export function useNextFetchAt(feed: Feed): number {
  const { settings, network } = useServices()
  return nextFetchAt(feed, useObserved(settings), useObserved(network))
}

/** The pruned items that a feed still lists. */
export function useRestorable(feed: Feed): { count: number; restore(): Promise<void> } {
  const { subscriptions } = useServices()
  const count = useStored(['restorable', feed.id], ['arrivals', 'removals'], (db) => countRestorable(db, feed.id)) ?? 0
  return { count, restore: () => subscriptions.restoreOlderItems(feed) }
}

/** Its result is a preview when the address turns out to be a different feed's, and nothing has changed. */
export function useReconnect(feed: Feed, address = feed.url): Task<SiteLogin | undefined, Preview | null> {
  const { subscriptions } = useServices()
  return useTask((login: SiteLogin | undefined) => subscriptions.reconnect(feed.id, address, login))
}

export function useChangeAddress(feed: Feed): Task<Preview, void> {
  const { subscriptions } = useServices()
  return useTask((preview: Preview) => subscriptions.changeAddress(feed.id, preview))
}
