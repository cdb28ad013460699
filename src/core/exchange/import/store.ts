import type { Db } from '@/src/core/db/database'
import { insertFeed } from '@/src/core/db/feeds'
import { ensureFolders } from '@/src/core/feeds/folders'
import type { Clock } from '@/src/types/device'
import type { ImportChoice, ImportSummary, ListedFeed } from '@/src/types/imports'
import type { Feed } from '@/src/types/records'
import { siteName } from '@/src/utils/address'
import { chunks } from '@/src/utils/chunks'
import { Failure } from '@/src/utils/failure'
import { LIMITS } from '@/src/utils/limits'

const FEEDS_PER_TRANSACTION = 50
// With more than this, open folders would make Feeds many screens long.
const MOST_FEEDS_LEFT_IN_VIEW = 30

interface Parts {
  db: Db
  clock: Clock
}

/** The file's name for a feed may be the user's own, so it stays, unless it is only an address. */
function detailsOf({ url, title, siteUrl }: ListedFeed): Pick<Feed, 'title' | 'customTitle' | 'siteUrl'> {
  const customTitle = title === siteName(siteUrl ?? url) || /^\S+:\/\/\S+$/.test(title) ? null : title
  return { title: customTitle ?? siteName(siteUrl ?? url), customTitle, siteUrl }
}

export async function storeChoice({ db, clock }: Parts, choice: ImportChoice, onProgress: (share: number) => void): Promise<ImportSummary> {
  const { emptyFolders = [], folder } = choice
  const feeds = choice.feeds.filter(({ isSubscribed }) => !isSubscribed)
  if (feeds.length > LIMITS.feedsPerImport) throw new Failure('tooManyFeeds', LIMITS.feedsPerImport)

  const names = [...new Set([...feeds.flatMap((feed) => folder ?? feed.folder ?? []), ...emptyFolders])]
  const folders = await ensureFolders(db, names, { collapsed: feeds.length > MOST_FEEDS_LEFT_IN_VIEW })
  const folderIds = new Map<string | null, string>(names.map((name, index) => [name, folders[index].id]))

  let [added, done] = [0, 0]
  for (const some of chunks(feeds, FEEDS_PER_TRANSACTION)) {
    await db.transaction(async (tx) => {
      for (const feed of some) {
        const fields = { ...detailsOf(feed), folderId: folderIds.get(folder ?? feed.folder) ?? null }
        if (await insertFeed(tx, feed.url, fields, clock.now())) added++
      }
    })
    onProgress((done += some.length) / feeds.length)
    await clock.yieldToScreen()
  }
  return { added, duplicates: feeds.length - added, episodes: 0 }
}
