import type { Feed } from '@/src/types/records'
import { addressKey } from '@/src/utils/address'
import { LIMITS } from '@/src/utils/limits'

import type { Db } from './database'
import { updateFeeds } from './feeds'
import { queryNumber } from './statements'

async function isLoaded(db: Db, feedId: string, url: string): Promise<boolean> {
  return (await queryNumber(db, 'SELECT 1 FROM loaded_pages WHERE feedId = ? AND urlKey = ?', [feedId, addressKey(url)])) === 1
}

/** The page that follows a feed's first is the next to load, unless older pages have been loaded from this address already. */
export async function noteFirstPage(db: Db, feed: Feed, nextUrl: string | null, startsOver: boolean): Promise<void> {
  if (nextUrl && !startsOver && (await isLoaded(db, feed.id, feed.url))) return
  await db.query('DELETE FROM loaded_pages WHERE feedId = ?', [feed.id])
  const olderUrl = nextUrl && addressKey(nextUrl) !== addressKey(feed.url) ? nextUrl : null
  if (olderUrl !== feed.olderUrl) await updateFeeds(db, [feed.id], { olderUrl })
}

/** Moves on to the next page. The pages end at one that was loaded before, or at the limit. */
export async function notePageLoaded(db: Db, feed: Feed, url: string, nextUrl: string | null): Promise<void> {
  const urlKeys = [addressKey(feed.url), addressKey(url)]
  await db.query('INSERT OR IGNORE INTO loaded_pages SELECT feeds.id, value FROM feeds, json_each(?) WHERE feeds.id = ?', [
    urlKeys,
    feed.id
  ])
  const count = await queryNumber(db, 'SELECT count(*) FROM loaded_pages WHERE feedId = ?', [feed.id])
  const goesOn = nextUrl && count < LIMITS.pagesPerFeed && !(await isLoaded(db, feed.id, nextUrl))
  await updateFeeds(db, [feed.id], { olderUrl: goesOn ? nextUrl : null })
}
