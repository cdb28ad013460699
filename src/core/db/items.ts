import type { Item, ItemBody } from '@/src/types/records'

import type { Db } from './database'
import type { IdSupply } from './itemIds'
import { IDS, insertRows, queryNumber, storedPicture, updateRows } from './statements'
import { addToIndex, BODY_COLUMNS, reindex } from './texts'

/** The columns that a feed supplies, and may change later. */
const FEED_COLUMNS = [
  'guid',
  'title',
  'link',
  'author',
  'imageUrl',
  'enclosureUrl',
  'enclosureType',
  'enclosureBytes',
  'durationSec',
  'season',
  'episode'
] as const
const STATE_COLUMNS = ['read', 'starred', 'played', 'playPositionSec', 'readProgress', 'leftOffAt', 'fileDurationSec'] as const

export type ItemContent = Pick<Item, (typeof FEED_COLUMNS)[number]> & ItemBody
export type NewItem = ItemContent & Pick<Item, 'publishedAt' | 'read' | 'played'>
export type ItemState = Pick<Item & { leftOffAt: number; fileDurationSec: number }, (typeof STATE_COLUMNS)[number]>

const PICTURE = 'coalesce(items.imageUrl, iif(enclosureUrl IS NULL, NULL, feeds.imageUrl))'

/** Needs `items JOIN feeds`. */
export const ITEM_FIELDS = `
  items.id, feedId, coalesce(customTitle, feeds.title) AS sourceName, guid, items.title, link, author, publishedAt, fetchedAt,
  read, starred, played, cachedState, playPositionSec, readProgress, titleRank, season, episode,
  enclosureUrl, enclosureType, enclosureBytes, coalesce(fileDurationSec, durationSec) AS durationSec,
  ${PICTURE} AS imageUrl, ${storedPicture(PICTURE)} AS imagePath`
export const SELECT_ITEMS = `SELECT ${ITEM_FIELDS} FROM items CROSS JOIN feeds ON feeds.id = feedId`

export function getItems(db: Db, ids: string[]): Promise<Item[]> {
  return db.query(`${SELECT_ITEMS} WHERE items.id IN ${IDS}`, [ids])
}

export async function getItem(db: Db, id: string): Promise<Item | null> {
  return (await getItems(db, [id]))[0] ?? null
}

/** Call inside a transaction. Gives the new ids, in order. */
export async function insertItems(db: Db, feedId: string, items: NewItem[], supplyIds: IdSupply, now: number): Promise<string[]> {
  if (items.length === 0) return []
  const dates = items.map(({ publishedAt }) => publishedAt)
  const ids = await supplyIds(db, dates)
  // Lists tell what is new to them by this, so it rises even when the clock stands still or is set back.
  const fetchedAt = Math.max(now, await queryNumber(db, 'SELECT max(fetchedAt) + 1 FROM items'))
  const rows = items.map((item, index) => ({ ...item, id: ids[index], itemId: ids[index], feedId, fetchedAt }))
  await insertRows(db, 'items', ['id', 'feedId', 'publishedAt', 'fetchedAt', 'read', 'played', ...FEED_COLUMNS], rows)
  await insertRows(db, 'bodies', ['itemId', ...BODY_COLUMNS], rows)
  await addToIndex(db, rows)
  db.announce('arrivals', 'unread')
  return ids
}

/** Call inside a transaction. The date stays as first seen, so that an edit never moves an item. */
export async function updateContents(db: Db, items: (ItemContent & { id: string })[]): Promise<void> {
  if (items.length === 0) return
  for (const item of items) {
    await db.query('UPDATE items SET titleRank = NULL WHERE id = ? AND title <> ?', [item.id, item.title])
    await updateRows(db, 'items', [item.id], FEED_COLUMNS, item)
    await updateRows(db, 'bodies', [item.id], BODY_COLUMNS, item)
  }
  const ids = items.map(({ id }) => id)
  await reindex(db, ids)
  db.announce('items')
}

export async function setItemState(db: Db, ids: string[], state: Partial<ItemState>): Promise<void> {
  await updateRows(db, 'items', ids, STATE_COLUMNS, state)
  if (state.read !== undefined) db.announce('items', 'unread')
  else db.announce(state.leftOffAt === undefined ? 'items' : 'positions')
}

export type Place = 'reader' | 'player'

/** Records what a screen has open, so that it is spared and, for the player, comes back after a restart. */
export async function setOpenItem(db: Db, place: Place, itemId: string | null): Promise<void> {
  if (itemId) await db.query('INSERT OR REPLACE INTO open_items SELECT ?, id FROM items WHERE id = ?', [place, itemId])
  else await db.query('DELETE FROM open_items WHERE place = ?', [place])
}

export async function getOpenItem(db: Db, place: Place): Promise<Item | null> {
  return (await db.query<Item>(`${SELECT_ITEMS} WHERE items.id = (SELECT itemId FROM open_items WHERE place = ?)`, [place]))[0] ?? null
}

export type KeptItem = NewItem & Omit<ItemState, 'fileDurationSec'> & { id: string; upNextPosition: number | null }

/** The items that hold something of the user's beyond a read mark, whole. */
export function keptItems(db: Db, feedId: string): Promise<KeptItem[]> {
  return db.query(
    `SELECT id, publishedAt, ${[...FEED_COLUMNS, ...BODY_COLUMNS].join()},
       read, starred, played, playPositionSec, readProgress, leftOffAt, position AS upNextPosition
     FROM items LEFT JOIN up_next ON up_next.itemId = id CROSS JOIN bodies ON bodies.itemId = id
     WHERE feedId = ? AND (starred = 1 OR playPositionSec > 0 OR readProgress > 0 OR position IS NOT NULL)
     ORDER BY id DESC`,
    [feedId]
  )
}
