import type { Item } from '@/src/types/records'

import { nextOfSerials } from './candidates'
import type { Db } from './database'
import { getItem, SELECT_ITEMS } from './items'
import { queryIds, queryOne } from './statements'

/** The unplayed episodes that came out after this one in its show, oldest first. */
export function unplayedAfter(db: Db, { id, feedId }: Pick<Item, 'id' | 'feedId'>, limit: number): Promise<string[]> {
  return queryIds(
    db,
    `SELECT id FROM states INDEXED BY states_unplayed
     WHERE feedId = ? AND kind = 'episode' AND played = 0 AND muted = 0 AND id > ? ORDER BY id LIMIT ${limit}`,
    [feedId, id]
  )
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

  const lastHeard = await firstBy('max(iif(playPositionSec > 0, leftOffAt, 0), iif(played, playedAt, 0)) DESC')
  if (lastHeard?.playPositionSec) return lastHeard
  const [next] = await nextOfSerials(db, { kind: 'feed', id: feedId }, 1)
  return next ? getItem(db, next.id) : firstBy('played, iif(isSerial, states.id, -states.id)')
}
