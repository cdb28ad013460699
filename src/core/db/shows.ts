import type { Item } from '@/src/types/records'

import { nextOfSerials } from './candidates'
import { WAS_HEARD } from './conditions'
import type { Db } from './database'
import { feedsIn } from './feeds'
import { getItem, SELECT_ITEMS } from './items'
import { IDS, queryIds, queryOne } from './statements'

/** The unplayed episodes that came out after this one in its show, oldest first. */
export function unplayedAfter(db: Db, { id, feedId }: Pick<Item, 'id' | 'feedId'>, limit: number): Promise<string[]> {
  return queryIds(
    db,
    `SELECT id FROM states INDEXED BY states_unplayed
     WHERE feedId = ? AND kind = 'episode' AND played = 0 AND muted = 0 AND id > ? ORDER BY id LIMIT ${limit}`,
    [feedId, id]
  )
}

/** A show's unplayed episodes: those that came out before one of them, or else all. */
export function unplayedBefore(db: Db, feedId: string, beforeId = String(Number.MAX_SAFE_INTEGER)): Promise<string[]> {
  const sql = "SELECT id FROM states INDEXED BY states_unplayed WHERE feedId = ? AND kind = 'episode' AND played = 0 AND id < ?"
  return queryIds(db, sql, [feedId, beforeId])
}

/** The episode that a serial goes on with after this one. Any other show has none. */
export async function sequelOf(db: Db, itemId: string): Promise<Item | null> {
  const episode = await queryOne<Item>(db, `${SELECT_ITEMS} WHERE items.id = ? AND states.kind = 'episode' AND isSerial`, [itemId])
  const [nextId] = episode ? await unplayedAfter(db, episode, 1) : []
  return nextId ? getItem(db, nextId) : null
}

/** What Play means for a whole show: the episode that was left half heard, else a serial's next, else the newest that is unplayed. */
export async function startOfShow(db: Db, feedId: string): Promise<Item | null> {
  const episodes = "SELECT states.id FROM states JOIN feeds ON feeds.id = feedId WHERE feedId = ? AND states.kind = 'episode' AND muted = 0"
  const firstBy = async (order: string): Promise<Item | null> =>
    queryOne(db, `${SELECT_ITEMS} WHERE items.id = (${episodes} ORDER BY ${order} LIMIT 1)`, [feedId])

  const lastHeard = await firstBy(`max(iif(playPositionSec > 0, leftOffAt, 0), iif(${WAS_HEARD}, playedAt, 0)) DESC`)
  if (lastHeard?.playPositionSec) return lastHeard
  const [next] = await nextOfSerials(db, { kind: 'feed', id: feedId }, 1)
  return next ? getItem(db, next.id) : firstBy('played, iif(isSerial, states.id, -states.id)')
}

/** The newest unplayed episodes, at most one of each show. A serial offers its next, so that its ending is not given away. */
export async function latestOfShows(db: Db, limit: number): Promise<Item[]> {
  const nextIds = (await nextOfSerials(db, { kind: 'all' }, 1)).map(({ id }) => id)
  const newestIds = `SELECT (
    SELECT max(id) FROM states INDEXED BY states_unplayed WHERE feedId = feeds.id AND kind = 'episode' AND played = 0 AND muted = 0
  ) FROM feeds WHERE ${feedsIn({ kind: 'all' }).where} AND isShow AND NOT isSerial`
  return db.query(
    `${SELECT_ITEMS} WHERE items.id IN (${newestIds} UNION SELECT * FROM ${IDS} ORDER BY 1 DESC LIMIT ${limit}) ORDER BY items.id DESC`,
    [nextIds]
  )
}

/** By the id of each show. */
export async function unplayedCounts(db: Db): Promise<Partial<Record<string, number>>> {
  const shows = await db.query<{ id: string; unplayed: number }>('SELECT id, unplayed FROM feeds WHERE isShow')
  return Object.fromEntries(shows.map(({ id, unplayed }) => [id, unplayed]))
}

export async function seasonsOf(db: Db, feedId: string): Promise<number[]> {
  const rows = await db.query<{ season: number }>(
    `SELECT DISTINCT season FROM states INDEXED BY states_by_feed CROSS JOIN items ON items.id = states.id
     WHERE states.feedId = ? AND season NOT NULL ORDER BY season`,
    [feedId]
  )
  return rows.map(({ season }) => season)
}
