import type { Item } from '@/src/types/records'

import type { Db } from './database'
import { IDS, queryIds, queryNumber, updateRows } from './statements'

export type Mark = 'read' | 'played' | 'starred'

/** The state of an item that the user has done nothing with. A time of 0 is never, or unknown. */
export const UNTOUCHED = {
  read: false,
  readAt: 0,
  played: false,
  playedAt: 0,
  starred: false,
  starredAt: 0,
  openedAt: 0,
  playPositionSec: 0,
  fileDurationSec: null as Item['durationSec'],
  readProgress: 0,
  readPlace: 0,
  /** When the position or the reading place last changed. */
  leftOffAt: 0
}

export type ItemState = typeof UNTOUCHED

export const STATE_COLUMNS = Object.keys(UNTOUCHED) as (keyof ItemState)[]

/** Sets or takes off a mark, and gives the ids of the items that this changed. */
export function setMark(db: Db, itemIds: string[], mark: Mark, value: boolean, now: number): Promise<string[]> {
  return db.transaction(async (tx) => {
    const ids = await queryIds(tx, `SELECT id FROM states WHERE id IN ${IDS} AND ${mark} <> ?`, [itemIds, value])
    if (ids.length === 0) return ids
    await tx.query(`UPDATE states SET ${mark} = ?, ${mark}At = ?, changedAt = ? WHERE id IN ${IDS}`, [value, now, now, ids])
    if (value && mark !== 'starred') await clearOverLimitPermission(tx, ids, mark === 'read' ? 'article' : 'episode')
    tx.announce('items', 'unread')
    if (mark === 'played') tx.announce('played')
    return ids
  })
}

/** A download that the user let past the cache limit is held only until it has been read or played. */
async function clearOverLimitPermission(db: Db, itemIds: string[], kind: Item['kind']): Promise<void> {
  await db.query(
    `UPDATE downloads SET anySize = 0 WHERE itemId IN ${IDS} AND anySize AND state <> 'queued' AND (SELECT kind FROM states WHERE id = itemId) = ?`,
    [itemIds, kind]
  )
}

/** For places, and for marks that come with their own times. */
export async function setItemState(db: Db, ids: string[], state: Partial<ItemState>): Promise<void> {
  await updateRows(db, 'states', ids, STATE_COLUMNS, state)
  if (state.played) await clearOverLimitPermission(db, ids, 'episode')
  if (state.played !== undefined) db.announce('played')
  if (state.read !== undefined || state.played !== undefined) db.announce('items', 'unread')
  else db.announce(state.leftOffAt === undefined ? 'items' : 'positions')
}

/** The length that an episode's file stated when it was last played, or 0. */
export function fileDurationOf(db: Db, itemId: string): Promise<number> {
  return queryNumber(db, 'SELECT fileDurationSec FROM states WHERE id = ?', [itemId])
}

/** Keeps items and their files for as long as a change to them can be undone. Marks do this by themselves. */
export function holdForUndo(db: Db, ids: string[], now: number): Promise<void> {
  return updateRows(db, 'states', ids, ['changedAt'], { changedAt: now })
}

/** Puts an item in History, and starts the days for which it is kept. */
export async function recordOpened(db: Db, itemId: string, now: number): Promise<void> {
  await setItemState(db, [itemId], { openedAt: now })
  await clearOverLimitPermission(db, [itemId], 'article')
}

/** Brings back to the present any time that was written while the clock was ahead. */
export async function clampTimes(db: Db, now: number): Promise<void> {
  const times = ['readAt', 'playedAt', 'starredAt', 'openedAt', 'leftOffAt', 'changedAt']
  await db.query(`UPDATE states SET ${times.map((time) => `${time} = min(${time}, ?1)`).join()} WHERE max(${times.join()}) > ?1`, [now])
  await db.query('UPDATE downloads SET requestedAt = ?1 WHERE requestedAt > ?1', [now])
}
