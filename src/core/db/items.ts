import { PRIORITY } from '@/src/types/downloads'
import type { Item, ItemBody } from '@/src/types/records'
import { siteName } from '@/src/utils/address'
import { kindOf } from '@/src/utils/kindOf'

import { hasFile } from './conditions'
import type { Db } from './database'
import { findDuplicates, linkKeyOf } from './duplicates'
import type { IdSupply } from './itemIds'
import { judgeItems, loadMuteTest } from './mutes'
import { sharedDownload } from './sharedDownloads'
import { IDS, insertRows, queryNumber, queryOne, storedPicture, updateRows } from './statements'
import { type ItemState, STATE_COLUMNS, UNTOUCHED } from './states'
import { addToIndex, BODY_COLUMNS, reindex, wordsOf } from './texts'

/** The columns that a feed supplies, and may change later. */
export const CONTENT_COLUMNS = [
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

/** A caller with many items works out their `words` for the search index beforehand, a few at a time. */
export type ItemContent = Pick<Item, (typeof CONTENT_COLUMNS)[number]> & ItemBody & { words?: string }
export type NewItem = ItemContent & Pick<Item, 'publishedAt'> & Partial<ItemState>

const PICTURE = "coalesce(items.imageUrl, iif(states.kind = 'episode', feeds.imageUrl, NULL))"

const SHARED_STATE = sharedDownload('state', 'states.id')
// Nobody asked for what is cached by being viewed, so a row speaks of it only once it is whole.
const CACHED_STATE = `coalesce(${SHARED_STATE}, iif(downloads.state = 'cached' OR priority > ${PRIORITY.viewed}, downloads.state, 'none'))`
const HAS_MEDIA = `(${hasFile('media')} OR (states.kind = 'episode' AND ${SHARED_STATE} NOT NULL))`

/** Follows `items` in a FROM clause. */
export const ITEM_JOINS = `CROSS JOIN states ON states.id = items.id
  LEFT JOIN feeds ON feeds.id = items.feedId LEFT JOIN downloads ON downloads.itemId = items.id`

export const SOURCE_NAME = 'coalesce(customTitle, feeds.title, site)'

// At 230 words a minute, of six characters each.
export const READING_SEC = 'max(textLength, coalesce((SELECT octet_length(fullText) FROM extras WHERE extras.itemId = items.id), 0)) / 23'

export const ITEM_FIELDS = `
  items.id, items.feedId, states.kind, ${SOURCE_NAME} AS sourceName, guid, items.title, link, author, publishedAt, fetchedAt, season, episode,
  (SELECT summary FROM bodies WHERE bodies.itemId = items.id) AS summary,
  read, starred, played, states.openedAt, playPositionSec, readProgress, readPlace, leftOffAt, ${READING_SEC} AS readingSec,
  ${CACHED_STATE} AS cachedState, ${HAS_MEDIA} AS hasMedia,
  enclosureUrl, enclosureType, enclosureBytes, coalesce(fileDurationSec, durationSec) AS durationSec,
  ${PICTURE} AS imageUrl, ${storedPicture(PICTURE)} AS imagePath`

export const SELECT_ITEMS = `SELECT ${ITEM_FIELDS} FROM items ${ITEM_JOINS}`

export function getItems(db: Db, ids: string[]): Promise<Item[]> {
  return db.query(`${SELECT_ITEMS} WHERE items.id IN ${IDS}`, [ids])
}

export function getItem(db: Db, id: string): Promise<Item | null> {
  return queryOne(db, `${SELECT_ITEMS} WHERE items.id = ?`, [id])
}

export async function oldestDateIn(db: Db, feedId: string): Promise<number | null> {
  const sql = 'SELECT publishedAt FROM items WHERE id = (SELECT min(id) FROM states INDEXED BY states_by_feed WHERE feedId = ?)'
  return (await queryOne<Pick<Item, 'publishedAt'>>(db, sql, [feedId]))?.publishedAt ?? null
}

interface Derived extends Pick<Item, 'kind'> {
  words: string
  textLength: number
  linkKey: string | null
}

export function itemsDated(
  db: Db,
  feedId: string,
  dates: number[]
): Promise<Pick<Item, 'guid' | 'title' | 'enclosureUrl' | 'publishedAt'>[]> {
  return db.query(`SELECT guid, title, enclosureUrl, publishedAt FROM items WHERE feedId = ? AND publishedAt IN ${IDS}`, [feedId, dates])
}

function withDerived<Content extends ItemContent>(item: Content): Content & Derived {
  const words = item.words ?? wordsOf(item)
  const kind = kindOf(item)
  return { ...item, words, kind, textLength: words.length, linkKey: linkKeyOf({ link: item.link, kind }) }
}

/** Call inside a transaction. Gives the new ids, in order. */
export async function insertItems(db: Db, feedId: string | null, items: NewItem[], supplyIds: IdSupply, now: number): Promise<string[]> {
  if (items.length === 0) return []
  const dates = items.map(({ publishedAt }) => publishedAt)
  const ids = await supplyIds(db, dates)
  // Lists tell what is new to them by this, so it rises even when the clock stands still or is set back.
  const fetchedAt = Math.max(now, await queryNumber(db, 'SELECT max(fetchedAt) + 1 FROM items'))
  const isMuted = await loadMuteTest(db)
  const rows = items.map((item, index) => {
    const muted = isMuted({ feedId, title: item.title, summary: item.summary })
    const site = feedId ? null : siteName(item.link ?? item.baseUrl)
    return { ...UNTOUCHED, ...withDerived(item), id: ids[index], itemId: ids[index], feedId, site, muted, fetchedAt }
  })
  await insertRows(db, 'items', ['id', 'feedId', 'site', 'publishedAt', 'fetchedAt', 'textLength', 'linkKey', ...CONTENT_COLUMNS], rows)
  await insertRows(db, 'states', ['id', 'feedId', 'kind', 'muted', ...STATE_COLUMNS], rows)
  await insertRows(db, 'bodies', ['itemId', ...BODY_COLUMNS], rows)
  await addToIndex(db, rows)
  await findDuplicates(db, ids)
  db.announce('arrivals', 'unread')
  return ids
}

/** Call inside a transaction. The date stays as first seen, so that an edit never moves an item. */
export async function updateContents(db: Db, items: (ItemContent & { id: string })[]): Promise<void> {
  if (items.length === 0) return
  for (const item of items.map(withDerived)) {
    await db.query(
      `UPDATE states SET kind = ?3, titleRank = iif(title = ?2, titleRank, NULL)
       FROM items WHERE states.id = ?1 AND items.id = ?1 AND (title <> ?2 OR kind <> ?3)`,
      [item.id, item.title, item.kind]
    )
    await updateRows(db, 'items', [item.id], [...CONTENT_COLUMNS, 'textLength', 'linkKey'], item)
    await updateRows(db, 'bodies', [item.id], BODY_COLUMNS, item)
  }
  const ids = items.map(({ id }) => id)
  await reindex(db, ids)
  await findDuplicates(db, ids)
  await judgeItems(db, ids)
  db.announce('items')
}
