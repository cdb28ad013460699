import { PRIORITY, type Priority } from '@/src/types/downloads'

import { hasFile, LACKS_PARTS, TIME_TO_UNDO } from './conditions'
import type { Db } from './database'
import { duplicatesOf } from './duplicates'
import { IDS, queryIds, queryNumber } from './statements'
import { forgetFullTexts } from './texts'

// A place is a serial number, lowered by this for each step of priority.
const PLACES_PER_PRIORITY = 1e12

const hasTransfer = (condition: string): string =>
  `(cancelledAt IS NULL AND EXISTS (SELECT 1 FROM transfers WHERE transfers.itemId = states.id AND ${condition}))`

// The parts without which there is nothing to show. A saved link may have no summary to fall back on.
const IS_ESSENTIAL = `(part IN ('text', 'media')
  OR (part = 'page' AND states.feedId IS NULL AND (SELECT summary FROM bodies WHERE bodies.itemId = states.id) = ''))`

// Any other part that has failed once is retried without holding the item up.
const STATE = `(SELECT CASE
  WHEN ${hasTransfer(`NOT failed AND part <> 'artwork' AND (attempts = 0 OR ${IS_ESSENTIAL})`)} THEN 'queued'
  WHEN iif(kind = 'episode', ${hasFile('media')}, ${hasFile('text')}) THEN iif(${LACKS_PARTS}, 'incomplete', 'cached')
  WHEN ${hasFile('text')} AND NOT ${hasTransfer("part = 'media'")} THEN 'textOnly'
  WHEN ${hasTransfer(IS_ESSENTIAL)} THEN 'failed'
  ELSE iif(cancelledAt IS NULL, 'summaryOnly', 'none') END FROM states WHERE states.id = downloads.itemId)`

/** Runs a change to some items' files or transfers, and works out their state afresh. */
export function changeDownloads(db: Db, itemIds: string[], change: (db: Db) => Promise<unknown>): Promise<void> {
  if (itemIds.length === 0) return Promise.resolve()
  return db.transaction(async (tx) => {
    await change(tx)
    const changed = await tx.query(
      `WITH fresh AS MATERIALIZED (SELECT itemId, ${STATE} AS state FROM downloads WHERE itemId IN ${IDS})
       UPDATE downloads SET state = fresh.state FROM fresh WHERE downloads.itemId = fresh.itemId AND downloads.state <> fresh.state RETURNING 1`,
      [itemIds]
    )
    tx.announce('downloads')
    if (changed.length > 0) tx.announce('items')
  })
}

// A lesser request takes nothing from one that is under way or was granted in full.
const KEEPS_TERMS = "priority > excluded.priority AND state IN ('queued', 'cached', 'incomplete')"

// Where one feed's copy of a story could not be had, another's is worth a try.
const STORY_WAS_QUEUED = `EXISTS (
  SELECT 1 FROM states AS other LEFT JOIN downloads ON downloads.itemId = other.id
  WHERE other.id IN ${duplicatesOf('states.id')} AND other.wasQueued AND coalesce(state, '') NOT IN ('failed', 'summaryOnly'))`

export interface Request {
  priority: Priority
  now: number
  /** Those of the items that are wanted without their audio or video. */
  textOnlyIds?: string[]
}

/** Queues items in the order given. What the app queues by itself it queues only once; a user's request also retries what failed. */
export function requestDownloads(db: Db, itemIds: string[], { priority, now, textOnlyIds = [] }: Request): Promise<void> {
  if (itemIds.length === 0) return Promise.resolve()
  return db.transaction(async (tx) => {
    const ids = await queryIds(
      tx,
      `SELECT states.id FROM json_each(?) CROSS JOIN states ON states.id = CAST(value AS INTEGER)
       WHERE ? OR NOT (wasQueued OR muted OR ${STORY_WAS_QUEUED}) ORDER BY key`,
      [itemIds, priority > PRIORITY.automatic]
    )
    await changeDownloads(tx, ids, async () => {
      await dropUnfinished(tx, await queryIds(tx, `SELECT itemId FROM downloads WHERE itemId IN ${IDS} AND cancelledAt`, [ids]))
      const lastPlace = await queryNumber(tx, 'SELECT max(place) FROM downloads WHERE priority = ?', [priority])
      await tx.query(
        `INSERT INTO downloads (itemId, priority, place, requestedAt) SELECT CAST(value AS INTEGER), ?, ? + key, ? FROM json_each(?) WHERE true
         ON CONFLICT DO UPDATE SET requestedAt = excluded.requestedAt, anyNetwork = anyNetwork AND state = 'queued',
           place = iif(${KEEPS_TERMS}, place, excluded.place), priority = iif(${KEEPS_TERMS}, priority, excluded.priority)`,
        [priority, (lastPlace || -priority * PLACES_PER_PRIORITY) + 1, now, ids]
      )
      await tx.query(`UPDATE states SET wasQueued = 1 WHERE id IN ${IDS} AND NOT wasQueued`, [ids])
      // The text's transfer finds the other missing parts again. An episode's stays, since it may have a partial file.
      await tx.query(`DELETE FROM transfers WHERE itemId IN ${IDS} AND failed AND part <> 'media'`, [ids])
      await tx.query(
        `INSERT OR IGNORE INTO transfers (itemId, part, url, place)
         SELECT itemId, 'text', '', place FROM downloads WHERE itemId IN ${IDS} AND +state <> 'cached'`,
        [ids]
      )
      await tx.query(
        `INSERT INTO transfers (itemId, part, url, place)
         SELECT itemId, 'media', enclosureUrl, place FROM downloads CROSS JOIN states ON states.id = itemId CROSS JOIN items ON items.id = itemId
         WHERE itemId IN ${IDS} AND itemId NOT IN ${IDS} AND kind = 'episode' AND NOT ${hasFile('media')}
         ON CONFLICT DO UPDATE SET failed = 0, attempts = 0, error = NULL WHERE failed`,
        [ids, textOnlyIds]
      )
      await tx.query(`UPDATE transfers SET retryAt = 0 WHERE itemId IN ${IDS} AND retryAt > 0`, [ids])
      tx.announce('items')
    })
  })
}

/** The same, and gives a function that removes the downloads which this began, unless they have been asked for more urgently since. */
export async function requestUndoably(db: Db, itemIds: string[], request: Request): Promise<(db: Db) => Promise<void>> {
  const isUnwanted = `id IN ${IDS} AND NOT EXISTS (
    SELECT 1 FROM downloads WHERE itemId = id AND state <> 'none' AND (priority > ${PRIORITY.viewed} OR ${hasFile('text')}))`
  const begun = await queryIds(db, `SELECT id FROM states WHERE ${isUnwanted}`, [itemIds])
  const firstTimers = await queryIds(db, `SELECT id FROM states WHERE id IN ${IDS} AND NOT wasQueued`, [begun])
  await requestDownloads(db, itemIds, request)
  return async (tx) => {
    const ids = await queryIds(tx, `SELECT itemId FROM downloads WHERE itemId IN ${IDS} AND +priority = ?`, [begun, request.priority])
    await removeDownloads(tx, ids)
    await tx.query(`UPDATE states SET wasQueued = 0 WHERE id IN ${IDS} AND id IN ${IDS}`, [ids, firstTimers])
  }
}

/** Those of the items whose audio or video is neither stored nor asked for. */
export function withoutMedia(db: Db, itemIds: string[]): Promise<string[]> {
  return queryIds(
    db,
    `SELECT id FROM states WHERE id IN ${IDS} AND NOT ${hasFile('media')} AND id NOT IN (SELECT itemId FROM transfers WHERE part = 'media' AND itemId = states.id)`,
    [itemIds]
  )
}

/** The files go when the cache is next swept. */
export function removeDownloads(db: Db, itemIds: string[]): Promise<void> {
  if (itemIds.length === 0) return Promise.resolve()
  return db.transaction(async (tx) => {
    await tx.query(`DELETE FROM downloads WHERE itemId IN ${IDS}`, [itemIds])
    await forgetFullTexts(tx, itemIds)
    tx.announce('downloads', 'items')
  })
}

/** Removes the downloads among these that hold neither a text nor an episode. */
async function removeIfEmpty(db: Db, itemIds: string[]): Promise<void> {
  const empty = `NOT ${hasFile('text')} AND NOT ${hasFile('media')}`
  await removeDownloads(db, await queryIds(db, `SELECT id FROM states WHERE id IN ${IDS} AND ${empty}`, [itemIds]))
}

/** Removes episodes' own files. A downloaded text stays, with its pictures. */
export function removeMedia(db: Db, itemIds: string[]): Promise<void> {
  return changeDownloads(db, itemIds, async (tx) => {
    await tx.query(`DELETE FROM item_files WHERE itemId IN ${IDS} AND role = 'media'`, [itemIds])
    await tx.query(`DELETE FROM transfers WHERE itemId IN ${IDS} AND part IN ('media', 'chapters', 'transcript')`, [itemIds])
    await removeIfEmpty(tx, itemIds)
  })
}

/** Gives up what has yet to arrive. A text or an episode that is there stays, and its other parts then count as missing. */
export function dropUnfinished(db: Db, itemIds: string[]): Promise<void> {
  return changeDownloads(db, itemIds, async (tx) => {
    await removeIfEmpty(tx, itemIds)
    await removeMedia(tx, await queryIds(tx, `SELECT itemId FROM transfers WHERE itemId IN ${IDS} AND part = 'media'`, [itemIds]))
    await tx.query(`UPDATE transfers SET failed = 1 WHERE itemId IN ${IDS}`, [itemIds])
    await tx.query(`UPDATE downloads SET cancelledAt = NULL WHERE itemId IN ${IDS}`, [itemIds])
  })
}

/** With a time, cancels downloads in a way that changes nothing else about them. With null, takes that back. */
export function setCancelled(db: Db, itemIds: string[], time: number | null): Promise<void> {
  return changeDownloads(db, itemIds, (tx) => tx.query(`UPDATE downloads SET cancelledAt = ? WHERE itemId IN ${IDS}`, [time, itemIds]))
}

/** Completes the cancellations that can no longer be undone. */
export async function finishCancellations(db: Db, now: number): Promise<void> {
  const from = `FROM downloads WHERE cancelledAt IS NOT NULL AND abs(cancelledAt - ?) >= ${TIME_TO_UNDO}`
  await dropUnfinished(db, await queryIds(db, `SELECT itemId ${from}`, [now]))
}

/** Lifts a restriction for some items' waiting downloads, or with null for all that wait now. */
export async function allowDownloads(db: Db, itemIds: string[] | null, permission: 'anyNetwork' | 'anySize'): Promise<void> {
  const waiting = 'EXISTS (SELECT 1 FROM transfers WHERE transfers.itemId = downloads.itemId AND NOT failed)'
  await db.query(
    `UPDATE downloads SET ${permission} = 1 WHERE ${waiting} ${itemIds ? `AND itemId IN ${IDS}` : ''}`,
    itemIds ? [itemIds] : []
  )
  db.announce('downloads')
}
