import { type Candidate, newestUnplayedEpisodes, newestUnreadArticles, nextOfSerials, serialsToDownload } from '@/src/core/db/candidates'
import type { Db } from '@/src/core/db/database'
import { removeMedia, requestDownloads } from '@/src/core/db/downloads'
import { unwantedEpisodes } from '@/src/core/db/retention'
import { PRIORITY } from '@/src/types/downloads'
import type { AutoDownload, Feed, ItemKind } from '@/src/types/records'

const ARTICLES_TO_START_WITH = 20

const covers = (choice: AutoDownload, kind: ItemKind): boolean => choice === 'both' || choice === `${kind}s`

/** Whether a feed's new item is downloaded as it arrives. A serial's episodes come in order instead. */
export function isWantedOnArrival({ autoDownload, isSerial }: Feed, kind: ItemKind): boolean {
  return covers(autoDownload, kind) && !(isSerial && kind === 'episode')
}

export function queueAutomatically(db: Db, items: Pick<Candidate, 'id'>[], now: number): Promise<void> {
  const ids = items.map(({ id }) => id)
  return requestDownloads(db, ids, { priority: PRIORITY.automatic, now })
}

/** Auto-download starts with a feed's latest items, or a serial's next, and leaves its archive alone. */
export async function queueLatest(db: Db, feedId: string, choice: AutoDownload, now: number): Promise<void> {
  const scope = { kind: 'feed', id: feedId } as const
  if (covers(choice, 'article')) await queueAutomatically(db, await newestUnreadArticles(db, scope, ARTICLES_TO_START_WITH), now)
  if (!covers(choice, 'episode')) return
  await queueAutomatically(db, [...(await newestUnplayedEpisodes(db, scope, 1)), ...(await nextOfSerials(db, scope, 1))], now)
}

/** Applies Episodes to keep and Delete when played, and has each serial's next episodes downloaded. */
export function followShowOptions(db: Db, now: number): Promise<void> {
  return db.transaction(async (tx) => {
    await removeMedia(tx, await unwantedEpisodes(tx, now))
    for (const { id, keepEpisodes } of await serialsToDownload(tx)) {
      await queueAutomatically(tx, await nextOfSerials(tx, { kind: 'feed', id }, keepEpisodes || 1), now)
    }
  })
}
