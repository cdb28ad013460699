import type { Item } from '@/src/types/records'

import type { Db } from './database'
import { ITEM_FIELDS, ITEM_JOINS } from './items'

export function listUpNext(db: Db): Promise<Item[]> {
  return db.query(`SELECT ${ITEM_FIELDS} FROM up_next CROSS JOIN items ON items.id = up_next.itemId ${ITEM_JOINS} ORDER BY position`)
}

/** An episode that is queued already moves. */
export async function addToUpNext(db: Db, itemId: string, end: 'first' | 'last'): Promise<void> {
  await db.query(
    `INSERT OR REPLACE INTO up_next
     SELECT id, (SELECT coalesce(${end === 'first' ? 'min(position) - 1' : 'max(position) + 1'}, 0) FROM up_next) FROM items WHERE id = ?`,
    [itemId]
  )
  db.announce('upNext')
}

export async function removeFromUpNext(db: Db, itemId: string): Promise<void> {
  await db.query('DELETE FROM up_next WHERE itemId = ?', [itemId])
  db.announce('upNext')
}

/** Puts an episode at a place in the queue, counted from 0. */
export function placeInUpNext(db: Db, itemId: string, place: number): Promise<void> {
  return db.transaction(async (tx) => {
    await addToUpNext(tx, itemId, 'last')
    const ids = (await listUpNext(tx)).map(({ id }) => id).filter((id) => id !== itemId)
    ids.splice(Math.max(place, 0), 0, itemId)
    await tx.query('UPDATE up_next SET position = wanted.key FROM json_each(?) AS wanted WHERE itemId = wanted.value', [ids])
  })
}
