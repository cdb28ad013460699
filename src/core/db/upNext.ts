import type { QueuedItem } from '@/src/types/playback'
import type { Problem } from '@/src/types/records'

import type { Db } from './database'
import { ITEM_FIELDS, ITEM_JOINS } from './items'
import { IDS, queryIds, queryNumber } from './statements'
import { holdForUndo } from './states'

export function listUpNext(db: Db): Promise<QueuedItem[]> {
  return db.query(
    `SELECT ${ITEM_FIELDS}, up_next.error FROM up_next CROSS JOIN items ON items.id = up_next.itemId ${ITEM_JOINS} ORDER BY position`
  )
}

/** An item that is queued already moves. */
export async function addToUpNext(db: Db, itemId: string, end: 'first' | 'last'): Promise<void> {
  await db.query(
    `INSERT OR REPLACE INTO up_next (itemId, position)
     SELECT id, (SELECT coalesce(${end === 'first' ? 'min(position) - 1' : 'max(position) + 1'}, 0) FROM up_next) FROM items WHERE id = ?`,
    [itemId]
  )
  db.announce('upNext')
}

export function removeFromUpNext(db: Db, itemId: string): Promise<void> {
  return setQueued(db, [itemId], false)
}

export async function setQueuedError(db: Db, itemId: string, error: Problem | null): Promise<void> {
  await db.query('UPDATE up_next SET error = ? WHERE itemId = ?', [error, itemId])
  db.announce('upNext')
}

/** Puts these entries in the order given. Any other, such as the one that is playing, goes ahead of them. */
export async function orderUpNext(db: Db, itemIds: string[]): Promise<void> {
  await db.transaction(async (tx) => {
    const last = await queryNumber(tx, 'SELECT max(position) FROM up_next')
    await tx.query('UPDATE up_next SET position = ? + wanted.key FROM json_each(?) AS wanted WHERE itemId = wanted.value', [
      last + 1,
      itemIds
    ])
  })
  db.announce('upNext')
}

/** Removes entries, and gives a function that puts them back in their places. */
export function takeFromUpNext(db: Db, itemIds: string[], now: number): Promise<() => Promise<void>> {
  return undoably(db, itemIds, async (tx) => {
    await holdForUndo(tx, itemIds, now)
    await setQueued(tx, itemIds, false)
  })
}

/** Puts items ahead of all others, and gives a function that undoes it. */
export function putFirstInUpNext(db: Db, itemIds: string[]): Promise<() => Promise<void>> {
  return undoably(db, itemIds, async (tx) => {
    await setQueued(tx, itemIds, true)
    await moveFirst(tx, itemIds)
  })
}

/** Undoing leaves alone whatever else has joined or left meanwhile. */
async function undoably(db: Db, itemIds: string[], change: (tx: Db) => Promise<void>): Promise<() => Promise<void>> {
  const before = await queuedIds(db)
  const wereQueued = await db.query<{ itemId: string; error: Problem | null }>(`SELECT itemId, error FROM up_next WHERE itemId IN ${IDS}`, [
    itemIds
  ])
  await db.transaction(change)
  return () =>
    db.transaction(async (tx) => {
      await setQueued(tx, itemIds, false)
      await setQueued(
        tx,
        wereQueued.map(({ itemId }) => itemId),
        true
      )
      for (const { itemId, error } of wereQueued) if (error) await setQueuedError(tx, itemId, error)
      await moveFirst(tx, before)
    })
}

async function setQueued(db: Db, itemIds: string[], isQueued: boolean): Promise<void> {
  const sql = isQueued
    ? `INSERT OR IGNORE INTO up_next (itemId, position) SELECT id, 0 FROM items WHERE id IN ${IDS}`
    : `DELETE FROM up_next WHERE itemId IN ${IDS}`
  await db.query(sql, [itemIds])
  db.announce('upNext')
}

async function moveFirst(db: Db, itemIds: string[]): Promise<void> {
  await orderUpNext(db, [...new Set([...itemIds, ...(await queuedIds(db))])])
}

function queuedIds(db: Db): Promise<string[]> {
  return queryIds(db, 'SELECT itemId FROM up_next ORDER BY position')
}
