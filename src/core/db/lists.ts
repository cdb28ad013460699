import type { Cursor, ItemPage, ListQuery } from '@/src/types/lists'
import type { Item } from '@/src/types/records'

import type { Db } from './database'
import { idBefore } from './itemIds'
import { ITEM_FIELDS, ITEM_JOINS } from './items'
import { itemsOf } from './listQuery'
import { queryIds, queryNumber } from './statements'

const PAGE_SIZE = 50
const SEARCH_PAGE_SIZE = 25

/** Items go by a key, if there is one, and then by date. */
interface Order {
  key?: 'titleRank' | 'read' | 'states.openedAt' | 'leftOffAt'
  isKeyFalling?: boolean
  isOldestFirst?: boolean
}

const ORDERS = {
  dateDesc: {},
  dateAsc: { isOldestFirst: true },
  title: { key: 'titleRank' },
  unreadFirst: { key: 'read' },
  readFirst: { key: 'read', isKeyFalling: true },
  history: { key: 'states.openedAt', isKeyFalling: true },
  continue: { key: 'leftOffAt', isKeyFalling: true }
} satisfies Record<string, Order>

function orderOf({ scope, sort, text }: ListQuery): Order {
  if (text !== undefined) return ORDERS.dateDesc
  return ORDERS[scope.kind === 'history' || scope.kind === 'continue' ? scope.kind : sort]
}

type Row = Item & Cursor

function rowsAfter(db: Db, list: ListQuery, order: Order, cursor: Cursor | null, limit: number, read?: number): Promise<Row[]> {
  const { from, params, id } = itemsOf(list, undefined, read === undefined ? undefined : [read])
  const { key, isKeyFalling, isOldestFirst } = order
  const orderBy = (idColumn: string): string =>
    `${key ? `${key} ${isKeyFalling ? 'DESC' : ''},` : ''} ${idColumn} ${isOldestFirst ? '' : 'DESC'}`
  const [past, edge] = [isKeyFalling ? '<' : '>', cursor?.sortKey ?? (isKeyFalling ? Number.MAX_SAFE_INTEGER : 0)]
  const pastId = cursor ? `${id} ${isOldestFirst ? '>' : '<'} ${Number(cursor.id)}` : '1'
  const after = key ? `${key} ${past}= ${edge} AND (${key} ${past} ${edge} OR ${pastId})` : pastId
  return db.query(
    `SELECT ${ITEM_FIELDS}, ${key ?? 'read'} AS sortKey FROM items ${ITEM_JOINS}
     WHERE items.id IN (SELECT ${id} ${from} AND ${after} ORDER BY ${orderBy(id)} LIMIT ${limit}) ORDER BY ${orderBy('items.id')}`,
    params
  )
}

/** Sorting by title lists only the items that have a rank. */
export async function listPage(db: Db, list: ListQuery, cursor: Cursor | null): Promise<ItemPage> {
  const size = list.text === undefined ? PAGE_SIZE : SEARCH_PAGE_SIZE
  const order = orderOf(list)
  const rows: Row[] = []
  if (order.key === 'read') {
    // Each half is read by itself, which an index can do.
    const halves = list.state?.unread ? [0] : order.isKeyFalling ? [1, 0] : [0, 1]
    for (const read of halves.slice(cursor ? halves.indexOf(cursor.sortKey) : 0)) {
      if (rows.length < size)
        rows.push(...(await rowsAfter(db, list, {}, read === cursor?.sortKey ? cursor : null, size - rows.length, read)))
    }
  } else rows.push(...(await rowsAfter(db, list, order, cursor, size)))
  const last = rows.at(size - 1)
  return { items: rows, next: last ? { id: last.id, sortKey: last.sortKey } : null }
}

export function countItems(db: Db, list: ListQuery): Promise<number> {
  const { from, params } = itemsOf({ ...list, sort: 'dateDesc' })
  return queryNumber(db, `SELECT count(*) ${from}`, params)
}

/** Those of the items that are no longer stored. */
export function missingIds(db: Db, ids: string[]): Promise<string[]> {
  return queryIds(db, 'SELECT value FROM json_each(?) WHERE NOT EXISTS (SELECT 1 FROM items WHERE items.id = CAST(value AS INTEGER))', [
    ids
  ])
}

/** When the newest stored item arrived. A list keeps this, to tell later what is new to it. */
export function lastArrival(db: Db): Promise<number> {
  return queryNumber(db, 'SELECT max(fetchedAt) FROM items')
}

export function countArrivedAfter(db: Db, list: ListQuery, time: number): Promise<number> {
  const { from, params } = itemsOf(list, { table: 'items INDEXED BY items_by_arrival', id: 'items.id' })
  return queryNumber(db, `SELECT count(*) ${from} AND fetchedAt > ?`, [...params, time])
}

export function unreadIds(db: Db, list: ListQuery, arrivedBy: number, publishedBefore: number): Promise<string[]> {
  const { from, params } = itemsOf({ ...list, sort: 'dateDesc', state: { ...list.state, unread: true } })
  const seen = `states.id <= ${idBefore(publishedBefore)} AND states.id NOT IN (SELECT id FROM items WHERE fetchedAt > ?)`
  return queryIds(db, `SELECT states.id ${from} AND ${seen}`, [...params, arrivedBy])
}
