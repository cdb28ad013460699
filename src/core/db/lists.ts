import type { Cursor, ItemPage, ListQuery } from '@/src/types/lists'
import type { Item } from '@/src/types/records'

import type { Db } from './database'
import { feedsIn } from './feeds'
import { idBefore } from './itemIds'
import { ITEM_FIELDS, SELECT_ITEMS } from './items'
import { matchExpression } from './searchTerms'
import { queryIds, queryNumber } from './statements'
import type { Param } from './values'

const PAGE_SIZE = 50
const SEARCH_PAGE_SIZE = 25
// A deleted feed's items go in chunks, and one that loses its star afterwards waits for the next pruning.
const NOT_DELETED = '(deleted = 0 OR starred = 1)'

type Row = Item & Cursor

/** The read states that a list shows. Starred and Downloaded ignore hide-read. */
function readStatesOf({ scope, hideRead, downloadedOnly }: ListQuery): number[] {
  return hideRead && scope.kind !== 'starred' && !downloadedOnly ? [0] : [0, 1]
}

/** Left to itself the planner sorts whole scopes; each of these has the page at one end. */
function indexFor({ scope, sort, downloadedOnly }: ListQuery): string {
  if (scope.kind === 'starred') return 'items_starred'
  if (downloadedOnly) return 'items_downloaded'
  if (scope.kind !== 'all') return sort === 'title' ? 'items_by_feed_title' : 'items_by_feed'
  return sort === 'title' ? 'items_by_title' : 'items_by_read'
}

/** The FROM and WHERE clauses for a list's items. */
export function itemsOf(list: ListQuery, readStates = readStatesOf(list), index = indexFor(list)): { from: string; params: Param[] } {
  const feeds = list.scope.kind === 'starred' ? null : feedsIn(list.scope)
  // The plus keeps feedId a filter, where it is not what the index is entered by.
  const inScope = feeds
    ? `${index.startsWith('items_by_feed') ? '' : '+'}feedId IN (SELECT id FROM feeds WHERE ${feeds.where})`
    : 'starred = 1'
  const downloaded = list.downloadedOnly ? "AND cachedState = 'cached'" : ''
  return {
    from: `FROM items INDEXED BY ${index} WHERE read IN (${readStates.join()}) AND ${inScope} ${downloaded}`,
    params: feeds?.params ?? []
  }
}

function rowsAfter(db: Db, list: ListQuery, readStates: number[], cursor: Cursor | null, limit: number): Promise<Row[]> {
  const { from, params } = itemsOf(list, readStates)
  const [order, after, afterParams] =
    list.sort === 'title'
      ? ['titleRank, items.id DESC', 'titleRank >= ? AND (titleRank > ? OR id < ?)', [cursor?.titleRank ?? 0, cursor?.titleRank ?? 0]]
      : list.sort === 'dateAsc'
        ? ['items.id', 'id > ?', []]
        : ['items.id DESC', 'id < ?', []]
  const edge = cursor?.id ?? String(list.sort === 'dateAsc' ? Number.MIN_SAFE_INTEGER : Number.MAX_SAFE_INTEGER)
  return db.query(`${SELECT_ITEMS} WHERE items.id IN (SELECT id ${from} AND ${after} ORDER BY ${order} LIMIT ${limit}) ORDER BY ${order}`, [
    ...params,
    ...afterParams,
    edge
  ])
}

function pageOf(rows: Row[], size: number): ItemPage {
  const last = rows[size - 1]
  return { items: rows, next: last ? { id: last.id, read: last.read, titleRank: last.titleRank } : null }
}

/** Sorting by title lists only the items that have a rank. */
export async function listPage(db: Db, list: ListQuery, cursor: Cursor | null): Promise<ItemPage> {
  const readStates = readStatesOf(list)
  if (list.sort !== 'unreadFirst' && list.sort !== 'readFirst')
    return pageOf(await rowsAfter(db, list, readStates, cursor, PAGE_SIZE), PAGE_SIZE)

  const inOrder = list.sort === 'readFirst' ? readStates.toReversed() : readStates
  const [current, following] = cursor ? inOrder.slice(inOrder.indexOf(Number(cursor.read))) : inOrder
  const rows = await rowsAfter(db, list, [current], cursor, PAGE_SIZE)
  if (rows.length < PAGE_SIZE && following !== undefined)
    rows.push(...(await rowsAfter(db, list, [following], null, PAGE_SIZE - rows.length)))
  return pageOf(rows, PAGE_SIZE)
}

export async function searchPage(db: Db, typed: string, cursor: Cursor | null): Promise<ItemPage> {
  const match = matchExpression(typed)
  if (!match) return { items: [], next: null }
  const rows = await db.query<Row>(
    `SELECT ${ITEM_FIELDS} FROM search CROSS JOIN items ON items.id = search.rowid CROSS JOIN feeds ON feeds.id = feedId
     WHERE search MATCH ? AND search.rowid < CAST(? AS INTEGER) AND ${NOT_DELETED} ORDER BY search.rowid DESC LIMIT ${SEARCH_PAGE_SIZE}`,
    [match, cursor?.id ?? String(Number.MAX_SAFE_INTEGER)]
  )
  return pageOf(rows, SEARCH_PAGE_SIZE)
}

const UNFINISHED = `${SELECT_ITEMS} WHERE ${NOT_DELETED}
  AND items.id IN (SELECT id FROM items WHERE playPositionSec > 0 UNION ALL SELECT id FROM items WHERE readProgress > 0)`

/** Half-played episodes and half-read articles, the latest first. */
export function listUnfinished(db: Db): Promise<Item[]> {
  return db.query(`${UNFINISHED} ORDER BY leftOffAt DESC`)
}

export function countUnfinished(db: Db): Promise<number> {
  return queryNumber(db, `SELECT count(*) FROM (${UNFINISHED})`)
}

/** Those of the items that are no longer stored. */
export function missingIds(db: Db, ids: string[]): Promise<string[]> {
  return queryIds(db, 'SELECT value FROM json_each(?) WHERE NOT EXISTS (SELECT 1 FROM items WHERE items.id = CAST(value AS INTEGER))', [
    ids
  ])
}

export function countStarred(db: Db): Promise<number> {
  return queryNumber(db, 'SELECT count(*) FROM items WHERE starred = 1')
}

/** When the newest stored item arrived. A list keeps this, to tell later what is new to it. */
export function lastArrival(db: Db): Promise<number> {
  return queryNumber(db, 'SELECT max(fetchedAt) FROM items')
}

export function countArrivedAfter(db: Db, list: ListQuery, time: number): Promise<number> {
  const { from, params } = itemsOf(list, undefined, 'items_by_arrival')
  return queryNumber(db, `SELECT count(*) ${from} AND fetchedAt > ?`, [...params, time])
}

export function unreadIds(db: Db, list: ListQuery, arrivedBy: number, publishedBefore: number): Promise<string[]> {
  const { from, params } = itemsOf({ ...list, sort: 'dateDesc' }, [0])
  return queryIds(db, `SELECT id ${from} AND id <= ? AND id NOT IN (SELECT id FROM items WHERE fetchedAt > ?)`, [
    ...params,
    String(idBefore(publishedBefore)),
    arrivedBy
  ])
}
