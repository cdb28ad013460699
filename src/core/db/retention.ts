import { PRIORITY } from '@/src/types/downloads'

import { HAS_NO_FEED, hasFile, IS_OFFERED, IS_STARRED_OR_HIGHLIGHTED, isRemovable } from './conditions'
import type { Db } from './database'
import { rememberUnstarring } from './entries'
import { rememberStars } from './formerStars'
import { idBefore } from './itemIds'
import { readNote, writeNote } from './notes'
import { IDS, queryIds, queryNumber } from './statements'
import { removeFromIndex } from './texts'

// Every query here that picks something to remove asks `isRemovable`.

const CHUNK_SIZE = 2000
const WANTS_MEDIA = `(${hasFile('media')} OR EXISTS (SELECT 1 FROM transfers WHERE transfers.itemId = states.id AND part = 'media' AND NOT failed))`
const WITH_DOWNLOADS = 'downloads CROSS JOIN states ON states.id = downloads.itemId'

/** The user has not opened, played or asked for it since a time. */
function isUnusedSince(time: number): string {
  return `max(states.openedAt, leftOffAt, playedAt * played) < ${time} AND NOT EXISTS (
    SELECT 1 FROM downloads AS asked WHERE asked.itemId = states.id AND asked.priority = ${PRIORITY.manual} AND asked.requestedAt >= ${time})`
}

/** Deletes a chunk at a time, each judged afresh, so that other work gets in between and a star given meanwhile counts. */
async function deleteItems(db: Db, from: string, now: number, between: () => Promise<void>): Promise<void> {
  for (;;) {
    const deleted = await db.transaction(async (tx) => {
      const ids = await queryIds(tx, `SELECT id ${from} AND ${isRemovable(now)} LIMIT ${CHUNK_SIZE}`)
      if (ids.length === 0) return 0
      await rememberUnstarring(tx, ids)
      await rememberStars(tx, ids)
      await tx.query(`DELETE FROM items WHERE id IN ${IDS}`, [ids])
      await removeFromIndex(tx, ids)
      await writeNote(tx, 'deletedFromIndex', (await readNote(tx, 'deletedFromIndex')) + ids.length)
      tx.announce('removals', 'downloads')
      return ids.length
    })
    if (deleted < CHUNK_SIZE) return
    await between()
  }
}

/** An episode stays while its feed offers it, or while it is downloaded and unplayed. */
export function deleteReadItems(db: Db, before: number, now: number, between: () => Promise<void>): Promise<void> {
  const from = `FROM states INDEXED BY states_by_date
    WHERE muted IN (0, 1) AND read = 1 AND kind IN ('article', 'episode') AND id <= ${idBefore(before)} AND ${isUnusedSince(before)}
      AND NOT (kind = 'episode' AND (${IS_OFFERED} OR (played = 0 AND ${WANTS_MEDIA})))`
  return deleteItems(db, from, now, between)
}

/** Counts from when an article arrived or was marked unread, since a new feed's archive is old from the start. */
export function deleteUnreadArticles(db: Db, before: number, now: number, between: () => Promise<void>): Promise<void> {
  const from = `FROM states INDEXED BY states_by_date
    WHERE muted IN (0, 1) AND read = 0 AND kind = 'article' AND id <= ${idBefore(before)} AND readAt < ${before} AND ${isUnusedSince(before)}
      AND (SELECT fetchedAt FROM items WHERE items.id = states.id) < ${before}`
  return deleteItems(db, from, now, between)
}

export function deleteItemsWithoutFeed(db: Db, now: number, between: () => Promise<void>): Promise<void> {
  return deleteItems(db, `FROM states WHERE ${HAS_NO_FEED}`, now, between)
}

/** Lets go of the items that are to be deleted with their feed. */
export async function releaseItemsOf(db: Db, feedId: string): Promise<void> {
  const goesWithFeed = `EXISTS (SELECT 1 FROM states WHERE states.id = itemId AND feedId = ? AND NOT ${IS_STARRED_OR_HIGHLIGHTED})`
  for (const table of ['up_next', 'open_items', 'pack', 'downloads']) await db.query(`DELETE FROM ${table} WHERE ${goesWithFeed}`, [feedId])
  await db.query('UPDATE states SET leftOffAt = 0, changedAt = 0 WHERE feedId = ? AND starred = 0 AND leftOffAt + changedAt > 0', [feedId])
  db.announce('upNext', 'downloads')
}

/** Downloads of episodes that were played before a time. */
export function oldPlayedDownloads(db: Db, before: number, now: number): Promise<string[]> {
  return queryIds(
    db,
    `SELECT id FROM ${WITH_DOWNLOADS} WHERE played = 1 AND read = 1 AND id <= ${idBefore(before)} AND ${isUnusedSince(before)} AND ${isRemovable(now)}`
  )
}

/**
 * Episodes that their show's options no longer want on the device. Under Episodes to keep, played ones count last, a serial keeps
 * its earliest, a file stays until enough others have arrived, and one that was asked for by hand stays for good.
 */
export function unwantedEpisodes(db: Db, now: number): Promise<string[]> {
  return queryIds(
    db,
    `SELECT id FROM (
       SELECT states.id, ${isRemovable(now)} AS isRemovable, deleteWhenPlayed AND played AND playedAt >= requestedAt AS isPlayedAndDeletable,
         priority, keepEpisodes, iif(${hasFile('media')}, sum(${hasFile('media')}) OVER ahead, count(*) OVER ahead) AS rank
       FROM ${WITH_DOWNLOADS} CROSS JOIN feeds ON feeds.id = feedId
       WHERE states.kind = 'episode' AND (keepEpisodes > 0 OR deleteWhenPlayed) AND ${WANTS_MEDIA}
       WINDOW ahead AS (PARTITION BY feedId ORDER BY played, iif(isSerial AND NOT played, states.id, -states.id)))
     WHERE isRemovable AND (isPlayedAndDeletable OR (keepEpisodes > 0 AND rank > keepEpisodes AND priority < ${PRIORITY.manual}))`
  )
}

function evictable(now: number): string {
  return `FROM ${WITH_DOWNLOADS} WHERE +downloads.state <> 'queued' AND cancelledAt IS NULL AND read = 1 AND ${isRemovable(now)}`
}

/** The oldest download that may go to make room. Episodes that were never played go last. */
export async function nextToEvict(db: Db, now: number): Promise<string | null> {
  const oldest = (condition: string): string => `(SELECT id ${evictable(now)} AND ${condition} ORDER BY downloads.itemId LIMIT 1)`
  const [id] = await queryIds(db, `SELECT coalesce(${oldest(`(played OR NOT ${hasFile('media')})`)}, ${oldest('1')})`)
  return id ?? null
}

/** How much eviction could free. A picture counts only if every download that uses it could go. */
export function evictableBytes(db: Db, now: number, sparedIds: string[]): Promise<number> {
  return queryNumber(
    db,
    `SELECT sum(bytes) FROM (
       SELECT path, count(*) AS leaving FROM item_files WHERE itemId IN (SELECT id ${evictable(now)} AND id NOT IN ${IDS}) GROUP BY +path)
     CROSS JOIN files USING (path) WHERE users = leaving`,
    [sparedIds]
  )
}
