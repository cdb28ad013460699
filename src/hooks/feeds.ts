import { useTranslation } from 'react-i18next'

import { useServices } from '@/src/context/Services'
import { getFeed, listFeeds, type StoredFeed } from '@/src/db/feeds'
import { listFolders } from '@/src/db/folders'
import type { FeedOptions } from '@/src/feeds/subscriptions'
import { alphabetical } from '@/src/locales/collator'
import type { Feed, Folder } from '@/src/types/records'

import { useAttempt } from './useAttempt'
import { useNotificationPermission } from './useNotificationPermission'
import { useStored } from './useStored'

/** Every subscribed feed, in alphabetical order. */
export function useFeeds(): Feed[] | undefined {
  const { language } = useTranslation().i18n
  return useStored(['feeds', language], ['feeds'], async (db) => {
    const compare = alphabetical(language)
    return (await listFeeds(db)).sort((one, other) => compare(one.title, other.title))
  })
}

export function useFeed(id: string | undefined): StoredFeed | null | undefined {
  return useStored(['feed', id], ['feeds'], async (db) => (id ? getFeed(db, id) : null))
}

export function useFolders(): Folder[] | undefined {
  return useStored(['folders'], ['feeds'], listFolders)
}

export function useConfigureFeeds(feedIds: string[]): (options: FeedOptions) => void {
  const { subscriptions } = useServices()
  const attempt = useAttempt()
  const { askAtFirstUse } = useNotificationPermission()

  async function configure(options: FeedOptions): Promise<void> {
    if (options.notify) await askAtFirstUse()
    await subscriptions.configure(feedIds, options)
  }

  return (options) => attempt(configure(options))
}
