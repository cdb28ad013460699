import { useServices } from '@/src/context/Services'
import type { Feed } from '@/src/types/records'

import { useTask } from './useTask'

export interface OlderItems {
  hasMore: boolean
  load(): void
  isLoading: boolean
  error: unknown
}

/** The items on a feed's older pages, which are fetched only when the user reaches the end of its list. */
export function useOlderItems(feed: Pick<Feed, 'id' | 'olderUrl'> | null | undefined): OlderItems {
  const { start, isRunning, error } = useTask(useServices().olderPages.loadOlder)
  return { hasMore: !!feed?.olderUrl, load: () => void (feed?.olderUrl && start(feed.id)), isLoading: isRunning, error }
}
