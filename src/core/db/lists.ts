import type { Cursor, ItemPage, ListFacts, ListQuery, SelectionFacts } from '@/src/types/lists'
import type { Item, ItemKind } from '@/src/types/records'

import type { Db } from './database'
import { idBefore } from './itemIds'
import { ITEM_FIELDS, ITEM_JOINS } from './items'
import { itemsOf, type ListSql, mutedStatesOf, prepare } from './listQuery'
import { IDS, queryIds, queryNumber } from './statements'

const PAGE_SIZE = 50
const SEARCH_PAGE_SIZE = 25
const HAD_ARRIVED = 'states.id NOT IN (SELECT id FROM items WHERE fetchedAt > ?)'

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

function orderOf({ scope, sort, text, state }: ListQuery): Order {
  if (text !== undefined) return ORDERS.dateDesc
  const order: Order = ORDERS[scope.kind === 'history' || scope.kind === 'continue' ? scope.kind : sort]
  return order.key === 'read' && state?.unread ? ORDERS.dateDesc : order
}

export function isByTitle(list: ListQuery): boolean {
  return orderOf(list) === ORDERS.title
}

type Row = Item & Cursor

/** The first rows of a list that meet a condition, in an order. */
function firstRows(
  db: Db,
  { from, params, id }: ListSql,
  condition: string,
  { key, isKeyFalling, isOldestFirst }: Order,
  limit: number
): Promise<Row[]> {
  const orderBy = (idColumn: string): string =>
    `${key ? `${key} ${isKeyFalling ? 'DESC' : ''},` : ''} ${idColumn} ${isOldestFirst ? '' : 'DESC'}`
  return db.query(
    `SELECT ${ITEM_FIELDS}, nullif(items.imageUrl, feeds.imageUrl) NOT NULL AS hasOwnPicture, ${key ?? 'read'} AS sortKey
     FROM items ${ITEM_JOINS}
     WHERE items.id IN (SELECT ${id} ${from} AND ${condition} ORDER BY ${orderBy(id)} LIMIT ${limit}) ORDER BY ${orderBy('items.id')}`,
    params
  )
}

function pageOf(rows: Row[], size: number, given?: Cursor['given']): ItemPage {
  const last = rows.at(size - 1)
  return { items: rows, next: last ? { id: last.id, sortKey: last.sortKey, given } : null }
}

/** A mark moves an item to the other half of such a list, which may be behind the cursor. So a page is the first rows not yet given. */
async function pageByReadState(db: Db, list: ListQuery, halves: number[], cursor: Cursor | null): Promise<ItemPage> {
  const { ids, arrivedBy } = cursor?.given ?? { ids: [], arrivedBy: await lastArrival(db) }
  const rows: Row[] = []
  // Each half is read by itself, which an index can do.
  for (const read of halves) {
    if (rows.length === PAGE_SIZE) break
    const sql = itemsOf(list, undefined, [read])
    const params = [...sql.params, ids, arrivedBy]
    rows.push(...(await firstRows(db, { ...sql, params }, `states.id NOT IN ${IDS} AND ${HAD_ARRIVED}`, {}, PAGE_SIZE - rows.length)))
  }
  return pageOf(rows, PAGE_SIZE, { ids: [...ids, ...rows.map(({ id }) => id)], arrivedBy })
}

/** Sorting by title lists only the items that have a rank. */
export async function listPage(db: Db, list: ListQuery, cursor: Cursor | null): Promise<ItemPage> {
  const order = orderOf(list)
  const { key, isKeyFalling, isOldestFirst } = order
  if (key === 'read') return pageByReadState(db, list, isKeyFalling ? [1, 0] : [0, 1], cursor)

  const size = list.text === undefined ? PAGE_SIZE : SEARCH_PAGE_SIZE
  const sql = itemsOf(await prepare(db, list))
  const [past, edge] = [isKeyFalling ? '<' : '>', cursor?.sortKey ?? (isKeyFalling ? Number.MAX_SAFE_INTEGER : 0)]
  const pastId = cursor ? `${sql.id} ${isOldestFirst ? '>' : '<'} ${Number(cursor.id)}` : '1'
  const after = key ? `${key} ${past}= ${edge} AND (${key} ${past} ${edge} OR ${pastId})` : pastId
  return pageOf(await firstRows(db, sql, after, order, size), size)
}

async function wholeList(db: Db, list: ListQuery): Promise<ListSql> {
  return itemsOf(await prepare(db, { ...list, sort: 'dateDesc' }))
}

export async function countItems(db: Db, list: ListQuery): Promise<number> {
  const { from, params } = await wholeList(db, list)
  return queryNumber(db, `SELECT count(*) ${from}`, params)
}

export async function listFacts(db: Db, list: ListQuery): Promise<ListFacts> {
  const { scope, state } = list
  async function has(kind: ItemKind): Promise<boolean> {
    const { from, params } = itemsOf({ scope, kind, sort: 'dateDesc' })
    return (await queryNumber(db, `SELECT 1 ${from}`, params)) === 1
  }
  return {
    hasBothKinds: (await has('episode')) && (await has('article')),
    mutedCount: mutedStatesOf(list).length === 1 ? await countItems(db, { ...list, state: { ...state, muted: true } }) : 0
  }
}

/** Those of a list's items that have since been deleted, or muted out of it. */
export function departedIds(db: Db, list: ListQuery, ids: string[]): Promise<string[]> {
  const stays = `states.id = CAST(value AS INTEGER) AND +muted IN (${mutedStatesOf(list).join()})`
  return queryIds(db, `SELECT value FROM json_each(?) WHERE NOT EXISTS (SELECT 1 FROM states WHERE ${stays})`, [ids])
}

/** When the newest stored item arrived. A list keeps this, to tell later what is new to it. */
export function lastArrival(db: Db): Promise<number> {
  return queryNumber(db, 'SELECT max(fetchedAt) FROM items')
}

export function countArrivedAfter(db: Db, list: ListQuery, time: number): Promise<number> {
  const { from, params } = itemsOf(list, { table: 'items INDEXED BY items_by_arrival', id: 'items.id' })
  return queryNumber(db, `SELECT count(*) ${from} AND fetchedAt > ?`, [...params, time])
}

/** Every item of a list, in no order, but for those that arrived after it was loaded. */
export async function listIds(db: Db, list: ListQuery, arrivedBy: number, publishedBefore = Infinity): Promise<string[]> {
  const { from, params } = await wholeList(db, list)
  return queryIds(db, `SELECT states.id ${from} AND states.id <= ${idBefore(publishedBefore)} AND ${HAD_ARRIVED}`, [...params, arrivedBy])
}

/** The episodes keep the order in which they were given. */
export async function selectionFacts(db: Db, ids: string[]): Promise<SelectionFacts> {
  const from = 'FROM json_each(?) CROSS JOIN states ON states.id = CAST(value AS INTEGER)'
  const has = async (condition: string): Promise<boolean> => (await queryNumber(db, `SELECT 1 ${from} WHERE ${condition}`, [ids])) === 1
  return {
    hasUnread: await has('NOT read'),
    hasUnplayed: await has("+kind = 'episode' AND NOT played"),
    hasUnstarred: await has('NOT starred'),
    episodeIds: await queryIds(db, `SELECT states.id ${from} WHERE +kind = 'episode' ORDER BY key`, [ids])
  }
}
