import type { Db } from './database'
import { idBefore } from './itemIds'
import { IDS, queryIds } from './statements'
import { removeFromIndex } from './texts'
import type { Param } from './values'

const CHUNK_SIZE = 2000

/** Deletes a chunk at a time, each judged afresh, so that other work gets in between and a star given meanwhile counts. */
async function deleteItems(db: Db, from: string, params: Param[], between: () => Promise<void>): Promise<void> {
  for (;;) {
    const deleted = await db.transaction(async (tx) => {
      const ids = await queryIds(tx, `SELECT id ${from} AND starred = 0 LIMIT ${CHUNK_SIZE}`, params)
      if (ids.length === 0) return 0
      await tx.query(`DELETE FROM items WHERE id IN ${IDS}`, [ids])
      await removeFromIndex(tx, ids)
      tx.announce('removals', 'downloads', 'upNext')
      return ids.length
    })
    if (deleted < CHUNK_SIZE) return
    await between()
  }
}

/** Spares a downloaded episode that was never played, and an article that was being read since the cut-off. */
export function deleteReadItems(db: Db, publishedBefore: number, between: () => Promise<void>): Promise<void> {
  return deleteItems(
    db,
    `FROM items INDEXED BY items_by_read WHERE read = 1 AND id <= ? AND id NOT IN items_in_use
       AND NOT (enclosureUrl IS NOT NULL AND played = 0 AND cachedState IN ('queued', 'cached'))
       AND NOT (readProgress > 0 AND leftOffAt >= ?)`,
    [String(idBefore(publishedBefore)), publishedBefore],
    between
  )
}

export function deleteItemsOfDeletedFeeds(db: Db, between: () => Promise<void>): Promise<void> {
  return deleteItems(
    db,
    'FROM items INDEXED BY items_by_feed WHERE feedId IN (SELECT id FROM feeds WHERE deleted = 1) AND id NOT IN items_in_use',
    [],
    between
  )
}

/** Takes a feed's unstarred items out of use, so that they go with it. */
export async function releaseItemsOf(db: Db, feedId: string): Promise<void> {
  const doomed = 'EXISTS (SELECT 1 FROM items WHERE id = itemId AND feedId = ? AND starred = 0)'
  await db.query(`DELETE FROM up_next WHERE ${doomed}`, [feedId])
  await db.query(`DELETE FROM open_items WHERE ${doomed}`, [feedId])
  await db.query('UPDATE items SET playPositionSec = 0 WHERE playPositionSec > 0 AND +feedId = CAST(? AS INTEGER) AND starred = 0', [
    feedId
  ])
  db.announce('upNext')
}
