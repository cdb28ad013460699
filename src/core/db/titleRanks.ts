import type { ListQuery } from '@/src/types/lists'

import type { Db } from './database'
import { itemsOf } from './lists'

/** Ranks lie between 0 and this, with gaps for the titles to come. */
export const RANK_LIMIT = 2 ** 52

export interface Titled {
  id: string
  title: string
}

export function unrankedTitles(db: Db, list: ListQuery): Promise<Titled[]> {
  const { from, params } = itemsOf(list)
  return db.query(`SELECT id, title ${from} AND titleRank IS NULL ORDER BY id`, params)
}

/** For each pair of ranks, a title that is ranked strictly between them, near the middle; both fields are null where there is none. */
export function titlesBetween(
  db: Db,
  ranges: [low: number, high: number][]
): Promise<{ title: string | null; titleRank: number | null }[]> {
  return db.query(
    `WITH ranges AS MATERIALIZED (SELECT key, value ->> 0 AS low, value ->> 1 AS high, ((value ->> 0) + (value ->> 1)) / 2 AS middle FROM json_each(?))
     SELECT title, titleRank FROM ranges LEFT JOIN items ON id = coalesce(
       ${[0, 1].map((read) => nearest(read, 'titleRank > middle AND titleRank < high ORDER BY titleRank')).join()},
       ${[0, 1].map((read) => nearest(read, 'titleRank <= middle AND titleRank > low ORDER BY titleRank DESC')).join()})
     ORDER BY key`,
    [ranges]
  )
}

function nearest(read: number, range: string): string {
  return `(SELECT id FROM items INDEXED BY items_by_title WHERE read = ${read} AND ${range} LIMIT 1)`
}

/** Passes over an item whose title has been edited since it was read. */
export async function saveRanks(db: Db, titles: Titled[], ranks: ReadonlyMap<Titled, number>): Promise<void> {
  await db.query(
    `UPDATE items SET titleRank = value ->> 'rank' FROM json_each(?)
     WHERE items.id = CAST(value ->> 'id' AS INTEGER) AND title = value ->> 'title'`,
    [titles.map((titled) => ({ ...titled, rank: ranks.get(titled) }))]
  )
}

/** Makes all gaps equally wide, keeping the order. */
export async function spreadRanks(db: Db): Promise<void> {
  await db.query(
    `UPDATE items SET titleRank = place * (${RANK_LIMIT} / (total + 1))
     FROM (SELECT id, dense_rank() OVER (ORDER BY titleRank) AS place, count(*) OVER () AS total FROM items WHERE titleRank IS NOT NULL) AS ranked
     WHERE items.id = ranked.id`
  )
}

export async function clearRanks(db: Db): Promise<void> {
  await db.query('UPDATE items INDEXED BY items_by_title SET titleRank = NULL WHERE read IN (0, 1) AND titleRank > 0')
}
