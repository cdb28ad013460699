import type { ListQuery } from '@/src/types/lists'

import type { Db } from './database'
import { itemsOf } from './listQuery'
import { IDS, queryNumber } from './statements'

// A list may show another feed's copy of the story.
const WITH_DUPLICATES = {
  table: `(SELECT unseen.itemId AS unseenId, coalesce(same.itemId, unseen.itemId) AS copyId
    FROM unseen LEFT JOIN duplicates AS own USING (itemId) LEFT JOIN duplicates AS same USING (storyKey))`,
  id: 'copyId'
}

export async function addUnseen(db: Db, items: { id: string }[]): Promise<void> {
  await db.query(`INSERT OR IGNORE INTO unseen (itemId) SELECT * FROM ${IDS}`, [items.map(({ id }) => id)])
}

/** Takes off the items of a list that was loaded when the latest arrival was `arrivedBy`. */
export async function markSeen(db: Db, list: ListQuery, arrivedBy: number): Promise<void> {
  const { from, params } = itemsOf(list, WITH_DUPLICATES)
  const wasThere = '(SELECT fetchedAt FROM items WHERE items.id = states.id) <= ?'
  await db.query(`DELETE FROM unseen WHERE itemId IN (SELECT unseenId ${from} AND ${wasThere})`, [...params, arrivedBy])
}

export async function dropStaleUnseen(db: Db): Promise<void> {
  await db.query(
    `DELETE FROM unseen WHERE NOT EXISTS (
       SELECT 1 FROM states CROSS JOIN feeds ON feeds.id = feedId WHERE states.id = itemId AND notify AND NOT (read OR muted OR hidden OR deleted))`
  )
}

export async function markAnnounced(db: Db): Promise<void> {
  await db.query('UPDATE unseen SET wasAnnounced = 1 WHERE NOT wasAnnounced')
}

/** A story that several feeds carry counts once. */
export function countAnnounced(db: Db): Promise<number> {
  return queryNumber(
    db,
    'SELECT count(DISTINCT coalesce(storyKey, itemId)) FROM unseen LEFT JOIN duplicates USING (itemId) WHERE wasAnnounced'
  )
}
