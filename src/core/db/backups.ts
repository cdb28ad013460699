import type { FileRole, Priority } from '@/src/types/downloads'
import type { Mute } from '@/src/types/lists'
import type { Sort } from '@/src/types/settings'
import { addressKey } from '@/src/utils/address'
import { MEGABYTE } from '@/src/utils/limits'

import { IS_DOWNLOADED, isHeld } from './conditions'
import type { Database, Db } from './database'
import type { Entry } from './entries'
import type { StoredFeed } from './feeds'
import { CONTENT_COLUMNS, type NewItem } from './items'
import { applyMutes } from './mutes'
import { libraryBytes } from './space'
import { IDS, queryNumber, queryOne } from './statements'
import { type ItemState, STATE_COLUMNS } from './states'
import { BODY_COLUMNS } from './texts'

// A backup is also taken from a damaged database, where a query that fails gives no rows. So each reads as few tables as it can.

const MOST_BYTES_CHECKED_WHOLE = 50 * MEGABYTE

type MutedPhrase = Pick<Mute, 'phrase' | 'endsAt'>
type Key = Pick<Entry, 'guid' | 'story'> & { listedDate: number | null }

/** The state's fields are null where there is no item. */
export type MarkedEntry = Key & Pick<Entry, 'awaitedState' | 'unstarredAt'> & ItemState & { id: string | null }
export type WholeItem = NewItem &
  ItemState & { id: string; story: string | null; listedDate: number | null; upNextPosition: number | null; wasQueued: boolean | null }

export interface DownloadedFile {
  itemId: string
  priority: Priority
  role: FileRole
  url: string
  path: string
}

/** Deleted ones too, each with its own title. */
export function feedRows(db: Db): Promise<Omit<StoredFeed, 'ownTitle' | 'imagePath'>[]> {
  return db.query('SELECT * FROM feeds ORDER BY id')
}

/** Without a feed, those that hold everywhere. */
export function mutesOf(db: Db, feedId: string | null): Promise<MutedPhrase[]> {
  return db.query('SELECT phrase, endsAt FROM mutes WHERE feedId IS ? ORDER BY id', [feedId])
}

// What was begun counts as held, however long ago that was.
const WHOLE_ITEMS = {
  held: isHeld(0),
  heldOrDownloaded: `(${isHeld(0)} OR EXISTS (SELECT 1 FROM item_files WHERE itemId = id))`,
  all: 'TRUE'
}

export type WholeItems = keyof typeof WHOLE_ITEMS

/** Oldest first. */
export async function wholeItemIds(db: Db, feedId: string | null, which: WholeItems): Promise<string[]> {
  const rows = await db.query<{ id: string }>(`SELECT id FROM states WHERE feedId IS ? AND ${WHOLE_ITEMS[which]} ORDER BY id`, [feedId])
  return rows.map(({ id }) => id)
}

/** Leaves out those whose text is longer than `mostBytes`. */
export function wholeItems(db: Db, ids: string[], mostBytes = Number.MAX_SAFE_INTEGER): Promise<WholeItem[]> {
  return db.query(
    `SELECT id, items.publishedAt, ${[...CONTENT_COLUMNS.map((column) => `items.${column}`), ...BODY_COLUMNS, ...STATE_COLUMNS].join()},
       story, entries.publishedAt AS listedDate, position AS upNextPosition, iif(items.feedId IS NULL, wasQueued, NULL) AS wasQueued
     FROM items CROSS JOIN states USING (id) CROSS JOIN bodies ON bodies.itemId = id LEFT JOIN up_next ON up_next.itemId = id
     LEFT JOIN entries ON entries.feedId = items.feedId AND entries.guid = items.guid
     WHERE id IN ${IDS} AND coalesce(octet_length(contentHtml), 0) <= ?`,
    [ids, mostBytes]
  )
}

export function downloadedFiles(db: Db, itemIds: string[]): Promise<DownloadedFile[]> {
  return db.query(`SELECT itemId, priority, role, url, path FROM item_files CROSS JOIN downloads USING (itemId) WHERE itemId IN ${IDS}`, [
    itemIds
  ])
}

/** Whether an item's downloaded text came from its page. */
export async function hasFullText(db: Db, itemId: string): Promise<boolean> {
  return !!(await queryOne(db, 'SELECT 1 FROM extras WHERE itemId = ? AND fullText IS NOT NULL', [itemId]))
}

/**
 * The next of a feed's entries whose items were marked, opened or pruned. `onlyCurrent` leaves out those that the feed has dropped,
 * except played episodes, which its older pages may hold, and what an older backup may have starred.
 */
export function markedEntries(db: Db, feedId: string, afterGuid: string, { onlyCurrent = false }): Promise<MarkedEntry[]> {
  return db.query(
    `SELECT id, guid, story, entries.publishedAt AS listedDate, awaitedState, unstarredAt, ${STATE_COLUMNS.join()}
     FROM entries LEFT JOIN items USING (feedId, guid) LEFT JOIN states USING (id)
     WHERE entries.feedId = ? AND guid > ? AND (id IS NULL OR ${STATE_COLUMNS.join(' OR ')})
       AND (NOT ? OR leftFeedAt IS NULL OR fingerprint = '' OR awaitedState IS NOT NULL OR played OR coalesce(starredAt, unstarredAt))
     ORDER BY guid LIMIT 500`,
    [feedId, afterGuid, onlyCurrent]
  )
}

/** Damage can make rows vanish with no error. A large library's texts are passed over, since reading them would hold up every screen. */
export async function checkTables(db: Database, between: () => Promise<void>): Promise<void> {
  const tables = await db.query<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND rootpage > 0 AND (? OR name NOT IN ('bodies', 'extras', 'search_data'))`,
    [(await libraryBytes(db)) <= MOST_BYTES_CHECKED_WHOLE]
  )
  for (const { name } of tables) await db.check(name).then(between)
}

/** How many feeds, stars, highlights and downloads there are. */
export function countUserData(db: Db): Promise<number> {
  const sources = ['feeds', 'states WHERE starred = 1', 'highlights', `downloads WHERE ${IS_DOWNLOADED}`]
  return queryNumber(db, `SELECT ${sources.map((source) => `(SELECT count(*) FROM ${source})`).join(' + ')}`)
}

/** Has the feed that is next added at an address take an id, if that is free. Call inside a transaction. */
export async function reserveFeedId(db: Db, id: string, url: string): Promise<void> {
  const sql = "INSERT OR IGNORE INTO feeds (id, url, urlKey, title, deleted, createdAt) VALUES (?, ?, ?, '', 1, 0)"
  await db.query(sql, [id, url, addressKey(url)])
}

/** Call inside `changeDownloads`. */
export async function attachStoredFile(
  db: Db,
  itemId: string,
  { role, url, path }: Omit<DownloadedFile, 'itemId' | 'priority'>
): Promise<void> {
  await db.query('INSERT OR IGNORE INTO item_files SELECT itemId, ?, ?, ? FROM downloads WHERE itemId = ?', [role, url, path, itemId])
}

/** A phrase that is muted here already keeps its own end. Call inside a transaction. */
export async function addMissingMutes(db: Db, feedId: string | null, mutes: MutedPhrase[]): Promise<void> {
  if (mutes.length === 0) return
  const added = await db.query<MutedPhrase>(
    `INSERT INTO mutes (phrase, feedId, endsAt) SELECT value ->> 'phrase', ?1, value ->> 'endsAt' FROM json_each(?2)
     WHERE NOT EXISTS (SELECT 1 FROM mutes WHERE phrase = value ->> 'phrase' COLLATE NOCASE AND feedId IS ?1) RETURNING phrase`,
    [feedId, mutes]
  )
  const phrases = added.map(({ phrase }) => phrase)
  if (phrases.length > 0) await applyMutes(db, phrases)
}

/** Leaves alone a feed or folder whose sort was chosen here. */
export async function addMissingSort(db: Db, table: 'feeds' | 'folders', id: string, sort: Sort | null): Promise<void> {
  if (sort) await db.query(`UPDATE ${table} SET sort = ? WHERE id = ? AND sort IS NULL`, [sort, id])
}
