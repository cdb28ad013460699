import type { Db } from './database'
import { IDS, queryIds } from './statements'
import { holdForUndo, setItemState, setMark } from './states'

const CHANGED_COLUMNS = ['read', 'readAt', 'played', 'playedAt', 'playPositionSec']

/**
 * Leaves episodes as if they had been heard to the end, or as new. Gives the ids of those that this changed, and a function that puts
 * back their marks and places.
 */
export function setPlayed(db: Db, itemIds: string[], played: boolean, now: number): Promise<{ ids: string[]; undo(): Promise<void> }> {
  return db.transaction(async (tx) => {
    const differs = played ? 'NOT played OR playPositionSec > 0' : 'played'
    const ids = await queryIds(tx, `SELECT id FROM states WHERE id IN ${IDS} AND +kind = 'episode' AND (${differs})`, [itemIds])
    const [{ before }] = await tx.query<{ before: string }>(
      `SELECT json_group_object(id, json_array(${CHANGED_COLUMNS.join()})) AS before FROM states WHERE id IN ${IDS}`,
      [ids]
    )
    await setMark(tx, ids, 'played', played, now)
    await setMark(tx, ids, 'read', played, now)
    await holdForUndo(tx, ids, now)
    if (played) await setItemState(tx, ids, { playPositionSec: 0 })
    return { ids, undo: () => restore(db, before) }
  })
}

async function restore(db: Db, before: string): Promise<void> {
  const assignments = CHANGED_COLUMNS.map((column, index) => `${column} = old.value ->> ${index}`).join()
  await db.query(`UPDATE states SET ${assignments} FROM json_each(?) AS old WHERE states.id = CAST(old.key AS INTEGER)`, [before])
  db.announce('items', 'unread', 'played')
}
