import type { ListQuery } from '@/src/types/lists'

import type { Db } from './database'
import { itemsOf } from './listQuery'

/** Ranks lie between 0 and this, with gaps for the titles to come. */
export const RANK_LIMIT = 2 ** 52

// The index holds titles in order only within each of these.
const INDEX_GROUPS = [0, 1].flatMap((muted) =>
  [0, 1].flatMap((read) => ['article', 'episode'].map((kind) => `muted = ${muted} AND read = ${read} AND kind = '${kind}'`))
)

export interface Titled {
  id: string
  title: string
}

export function unrankedTitles(db: Db, list: ListQuery): Promise<Titled[]> {
  const { from, params } = itemsOf({ ...list, withDuplicates: true })
  return db.query(`SELECT id, title FROM items WHERE id IN (SELECT states.id ${from} AND titleRank IS NULL) ORDER BY id`, params)
}

/** For each pair of ranks, a title that is ranked strictly between them, near the middle; both fields are null where there is none. */
export function titlesBetween(
  db: Db,
  ranges: [low: number, high: number][]
): Promise<{ title: string | null; titleRank: number | null }[]> {
  return db.query(
    `WITH ranges AS MATERIALIZED (SELECT key, value ->> 0 AS low, value ->> 1 AS high, ((value ->> 0) + (value ->> 1)) / 2 AS middle FROM json_each(?))
     SELECT title, titleRank FROM ranges LEFT JOIN states ON states.id = coalesce(
       ${INDEX_GROUPS.map((group) => nearest(group, 'titleRank > middle AND titleRank < high ORDER BY titleRank')).join()},
       ${INDEX_GROUPS.map((group) => nearest(group, 'titleRank <= middle AND titleRank > low ORDER BY titleRank DESC')).join()})
     LEFT JOIN items ON items.id = states.id ORDER BY key`,
    [ranges]
  )
}

function nearest(group: string, range: string): string {
  return `(SELECT id FROM states INDEXED BY states_by_title WHERE ${group} AND ${range} LIMIT 1)`
}

/** Passes over an item whose title has been edited since it was read. */
export async function saveRanks(db: Db, titles: Titled[], ranks: ReadonlyMap<Titled, number>): Promise<void> {
  await db.query(
    `UPDATE states SET titleRank = value ->> 'rank' FROM json_each(?)
     WHERE states.id = CAST(value ->> 'id' AS INTEGER) AND (SELECT title FROM items WHERE items.id = states.id) = value ->> 'title'`,
    [titles.map((titled) => ({ ...titled, rank: ranks.get(titled) }))]
  )
}

/** Makes all gaps equally wide, keeping the order. */
export async function spreadRanks(db: Db): Promise<void> {
  await db.query(
    `UPDATE states SET titleRank = place * (${RANK_LIMIT} / (total + 1))
     FROM (SELECT id, dense_rank() OVER (ORDER BY titleRank) AS place, count(*) OVER () AS total FROM states WHERE titleRank IS NOT NULL) AS ranked
     WHERE states.id = ranked.id`
  )
}

export async function clearRanks(db: Db): Promise<void> {
  await db.query('UPDATE states SET titleRank = NULL WHERE titleRank > 0')
}
