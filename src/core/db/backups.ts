import { isHeld } from './conditions'
import type { Db } from './database'
import { CONTENT_COLUMNS, type NewItem } from './items'
import { IDS } from './statements'
import type { ItemState } from './states'
import { BODY_COLUMNS } from './texts'

type Marks = Pick<ItemState, 'read' | 'starred' | 'played' | 'playPositionSec' | 'readProgress' | 'leftOffAt'>
export type KeptItem = NewItem & Marks & { id: string; upNextPosition: number | null }

/** The items that are held, however long ago they were begun. */
export function keptItems(db: Db, feedId: string): Promise<KeptItem[]> {
  return db.query(
    `SELECT id, publishedAt, ${[...CONTENT_COLUMNS, ...BODY_COLUMNS].join()},
       read, starred, played, playPositionSec, readProgress, leftOffAt, position AS upNextPosition
     FROM states CROSS JOIN items USING (id, feedId) LEFT JOIN up_next ON up_next.itemId = id CROSS JOIN bodies ON bodies.itemId = id
     WHERE feedId = ? AND ${isHeld(0)} ORDER BY id DESC`,
    [feedId]
  )
}

/** Passes over items that have the mark, whose index entries SQLite would rewrite all the same. */
export async function addMark(db: Db, ids: string[], mark: 'read' | 'starred' | 'played'): Promise<void> {
  if (ids.length === 0) return
  await db.query(`UPDATE states SET ${mark} = 1 WHERE id IN ${IDS} AND NOT ${mark}`, [ids])
  db.announce('items', 'unread')
}

/** Of two places the later counts, but not in an episode that has been finished since. */
export async function mergePlace(db: Db, id: string, { played, playPositionSec, readProgress, leftOffAt }: Marks): Promise<void> {
  if (playPositionSec === 0 && readProgress === 0) return
  await db.query(
    `UPDATE states SET playPositionSec = iif(?1 > 0, ?1, playPositionSec), readProgress = iif(?2 > 0, ?2, readProgress), leftOffAt = ?3
     WHERE id = ?4 AND leftOffAt < ?3 AND played <= ?5`,
    [playPositionSec, readProgress, leftOffAt, id, played]
  )
  db.announce('positions')
}
