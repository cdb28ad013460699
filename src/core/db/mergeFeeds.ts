import { IS_DOWNLOADED } from './conditions'
import type { Db } from './database'
import type { StoredEntry } from './entries'
import { removeRepeatedHighlights } from './highlights'
import { IDS, queryIds } from './statements'
import { reindex, removeFromIndex } from './texts'

export interface EntryInUse extends StoredEntry {
  /** 2 when its item is downloaded, 1 when that has been asked for, and otherwise 0. */
  downloadRank: number
  isOpen: number
}

export function entriesInUse(db: Db, feedId: string): Promise<EntryInUse[]> {
  return db.query(
    `SELECT entries.*, items.id AS itemId, coalesce(1 + (${IS_DOWNLOADED}), 0) AS downloadRank,
       EXISTS (SELECT 1 FROM open_items WHERE open_items.itemId = items.id) AS isOpen
     FROM entries LEFT JOIN items USING (feedId, guid) LEFT JOIN downloads ON downloads.itemId = items.id WHERE feedId = ?`,
    [feedId]
  )
}

/** Deletes items, and gives whatever pointed to each to its twin. */
export async function replaceItems(db: Db, twins: [droppedId: string, keptId: string][]): Promise<void> {
  for (const table of ['up_next', 'pack', 'highlights', 'unseen']) {
    await db.query(
      `UPDATE OR IGNORE ${table} SET itemId = CAST(value ->> 1 AS INTEGER) FROM json_each(?) WHERE itemId = CAST(value ->> 0 AS INTEGER)`,
      [twins]
    )
  }
  const droppedIds = twins.map(([id]) => id)
  await db.query(`DELETE FROM items WHERE id IN ${IDS}`, [droppedIds])
  await removeFromIndex(db, droppedIds)
  const keptIds = twins.map(([, id]) => id)
  await removeRepeatedHighlights(db, keptIds)
  await reindex(db, await queryIds(db, `SELECT DISTINCT itemId FROM highlights WHERE itemId IN ${IDS} AND comment <> ''`, [keptIds]))
  db.announce('removals', 'downloads', 'upNext', 'highlights')
}

export async function changeKeys(db: Db, table: 'entries' | 'items', feedId: string, keys: [from: string, to: string][]): Promise<void> {
  await db.query(
    `WITH changed AS MATERIALIZED (SELECT value ->> 0 AS former, value ->> 1 AS present FROM json_each(?))
     UPDATE ${table} SET guid = present FROM changed WHERE feedId = ? AND guid = former AND guid IN (SELECT former FROM changed)`,
    [keys, feedId]
  )
}

/** Gives all that one feed holds to another, whose keys must differ from its own, and deletes it. Gives the ids of the items that moved. */
export async function absorbFeed(db: Db, fromId: string, intoId: string): Promise<string[]> {
  const movedIds = await queryIds(db, 'SELECT id FROM items WHERE feedId = ?', [fromId])
  for (const table of ['entries', 'items', 'mutes']) await db.query(`UPDATE ${table} SET feedId = ? WHERE feedId = ?`, [intoId, fromId])
  await db.query('DELETE FROM feeds WHERE id = ?', [fromId])
  db.announce('feeds', 'subscriptions', 'items', 'arrivals', 'unread', 'mutes')
  return movedIds
}
