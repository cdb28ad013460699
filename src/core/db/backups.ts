import type { Db } from './database'
import type { ItemState } from './items'
import { IDS } from './statements'

type Marks = Omit<ItemState, 'fileDurationSec'>

/** Passes over items that have the mark, whose index entries SQLite would rewrite all the same. */
export async function addMark(db: Db, ids: string[], mark: 'read' | 'starred' | 'played'): Promise<void> {
  if (ids.length === 0) return
  await db.query(`UPDATE items SET ${mark} = 1 WHERE id IN ${IDS} AND NOT ${mark}`, [ids])
  db.announce('items', 'unread')
}

/** Of two places the later counts, but not in an episode that has been finished since. */
export async function mergePlace(db: Db, id: string, { played, playPositionSec, readProgress, leftOffAt }: Marks): Promise<void> {
  if (playPositionSec === 0 && readProgress === 0) return
  await db.query(
    `UPDATE items SET playPositionSec = iif(?1 > 0, ?1, playPositionSec), readProgress = iif(?2 > 0, ?2, readProgress), leftOffAt = ?3
     WHERE id = ?4 AND leftOffAt < ?3 AND played <= ?5`,
    [playPositionSec, readProgress, leftOffAt, id, played]
  )
  db.announce('positions')
}
