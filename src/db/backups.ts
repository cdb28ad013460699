import type { Db } from './database'
import type { ItemState } from './items'

type Marks = Omit<ItemState, 'fileDurationSec'>

/** A mark set on either side stays set. Of two places the later counts, but not in an episode that has been finished since. */
export async function mergeMarks(db: Db, id: string, marks: Marks): Promise<void> {
  const { read, starred, played, playPositionSec, readProgress, leftOffAt } = marks
  if (playPositionSec > 0 || readProgress > 0) {
    await db.query(
      `UPDATE items SET playPositionSec = iif(?1 > 0, ?1, playPositionSec), readProgress = iif(?2 > 0, ?2, readProgress), leftOffAt = ?3
       WHERE id = ?4 AND leftOffAt < ?3 AND played <= ?5`,
      [playPositionSec, readProgress, leftOffAt, id, played]
    )
  }
  await db.query('UPDATE items SET read = read OR ?, starred = starred OR ?, played = played OR ? WHERE id = ?', [
    read,
    starred,
    played,
    id
  ])
  db.announce('items', 'feeds', 'positions')
}
