import type { Db } from '@/src/core/db/database'
import { newestUnplayedEpisodes, newestUnreadArticles, surplusEpisodes } from '@/src/core/db/downloadChoices'
import { cancelOwnJobs, queueDownloads } from '@/src/core/db/downloads'
import { type AutoDownload, type Item, PRIORITY } from '@/src/types/records'

const ARTICLES_TO_START_WITH = 20

export function isWanted(choice: AutoDownload, { enclosureUrl }: Pick<Item, 'enclosureUrl'>): boolean {
  return choice === 'both' || choice === (enclosureUrl ? 'episodes' : 'articles')
}

/** Auto-download starts with a feed's latest items, and leaves its archive alone. */
export async function queueLatest(db: Db, feedId: string, choice: AutoDownload): Promise<void> {
  if (choice === 'off') return
  const scope = { kind: 'feed', id: feedId } as const
  const latest = [...(await newestUnreadArticles(db, scope, ARTICLES_TO_START_WITH)), ...(await newestUnplayedEpisodes(db, scope))]
  const ids = latest.filter((item) => isWanted(choice, item)).map(({ id }) => id)
  await queueDownloads(db, ids, PRIORITY.automatic)
}

export function trimEpisodes(db: Db): Promise<void> {
  return db.transaction(async (tx) => cancelOwnJobs(tx, await surplusEpisodes(tx)))
}
