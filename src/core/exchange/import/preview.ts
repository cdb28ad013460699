import type { Db } from '@/src/core/db/database'
import { listFolders } from '@/src/core/db/folders'
import { subscribedKeys } from '@/src/core/db/formerAddresses'
import type { ImportFile, ImportPreview, ListedLink, OfferedFeed } from '@/src/types/imports'
import { addressKey } from '@/src/utils/address'
import { chunks } from '@/src/utils/chunks'
import { groupBy } from '@/src/utils/groupBy'

import type { YieldToScreen } from './records'

const ENTRIES_PER_STEP = 200

/** Sets a file's contents beside the library's. */
export async function previewOf(db: Db, file: ImportFile, yieldToScreen: YieldToScreen): Promise<ImportPreview> {
  const subscribed = await subscribedKeys(db)
  const folders = new Set((await listFolders(db)).map(({ name }) => name.toLowerCase()))
  const episodes = groupBy(file.episodes, ({ feedUrl }) => feedUrl)

  const feeds = new Map<string, OfferedFeed>()
  for (const some of chunks(file.feeds, ENTRIES_PER_STEP)) {
    for (const listed of some) {
      const key = addressKey(listed.url)
      const feed = feeds.get(key) ?? { ...listed, isSubscribed: subscribed.has(key), episodes: [] }
      feed.episodes = feed.episodes.concat(episodes.get(listed.url) ?? [])
      episodes.delete(listed.url)
      feeds.set(key, feed)
    }
    await yieldToScreen()
  }

  const links = new Map<string, ListedLink>()
  for (const some of chunks(file.links, ENTRIES_PER_STEP)) {
    for (const link of some) links.set(link.url, links.get(link.url) ?? link)
    await yieldToScreen()
  }

  return {
    feeds: [...feeds.values()],
    links: [...links.values()],
    emptyFolders: file.emptyFolders.filter((name) => !folders.has(name.toLowerCase())),
    invalid: file.invalid,
    hasBadEncoding: file.hasBadEncoding,
    duplicates: file.feeds.length - [...feeds.values()].filter(({ isSubscribed }) => !isSubscribed).length + file.links.length - links.size
  }
}
