import { useTranslation } from 'react-i18next'

import { useServices } from '@/src/context/Services'
import { getFeed, listFeeds, type StoredFeed } from '@/src/core/db/feeds'
import { listFolders } from '@/src/core/db/folders'
import type { FeedOptions } from '@/src/core/feeds/subscriptions'
import { alphabetical } from '@/src/locales/collator'
import type { Feed, Folder } from '@/src/types/records'

import { useAttempt } from './useAttempt'
import { useStored } from './useStored'

let order = { language: '', places: new Map<string, number>() }

/** The collator is slow on Android, so titles are compared again only once there is a new one. */
function inOrder(feeds: Feed[], language: string): Feed[] {
  const titles = feeds.map(({ title }) => title)
  if (order.language !== language || titles.some((title) => !order.places.has(title))) {
    order = { language, places: new Map(titles.sort(alphabetical(language)).map((title, place) => [title, place])) }
  }
  return feeds.sort((one, other) => (order.places.get(one.title) ?? 0) - (order.places.get(other.title) ?? 0))
}

/** Every subscribed feed, in alphabetical order. Their counts are not kept current: `useUnreadCounts` and `useShows` give those. */
export function useFeeds(): Feed[] | undefined {
  const { language } = useTranslation().i18n
  return useStored(['feeds', language], ['feeds'], async (db) => inOrder(await listFeeds(db), language))
}

export function useFeed(id: string | null | undefined): StoredFeed | null | undefined {
  return useStored(['feed', id], ['feeds', 'unread'], async (db) => (id ? getFeed(db, id) : null))
}

export function useFolders(): Folder[] | undefined {
  return useStored(['folders'], ['feeds'], listFolders)
}

export function useConfigureFeeds(feedIds: string[]): (options: FeedOptions) => void {
  const { subscriptions } = useServices()
  const attempt = useAttempt()
  return (options) => attempt(subscriptions.configure(feedIds, options))
}
