import type { KnownEntry } from '@/src/types/parsed'

import { IS_LISTED } from './conditions'
import type { Db } from './database'
import type { ItemState } from './states'
import { IDS, insertRows, queryNumber, TEXTS } from './statements'

/** A key that a feed has listed, whether or not its item is stored. */
export interface Entry {
  guid: string
  /** Empty until a document has shown the entry. */
  fingerprint: string
  /** The same for one story under any guid. */
  story: string
  /** The date as the feed gave it. */
  publishedAt: number | null
  leftFeedAt: number | null
  /** What a backup or an import says of an item that has yet to arrive. */
  awaitedState: Partial<ItemState> | null
  /** When the star was taken off an item that has been pruned since. */
  unstarredAt: number | null
}

export interface StoredEntry extends Entry {
  itemId: string | null
}

type Description = Pick<Entry, 'guid' | 'publishedAt'> & Record<'title' | 'link' | 'enclosureUrl', string | null>

const LATEST_DEPARTED = 'AND leftFeedAt IS NOT NULL ORDER BY leftFeedAt DESC LIMIT 1000'
const COLUMNS = ['feedId', 'guid', 'fingerprint', 'story', 'publishedAt', 'leftFeedAt', 'awaitedState', 'unstarredAt'] as const
const ITEM_ID = '(SELECT id FROM items WHERE items.feedId = entries.feedId AND items.guid = entries.guid)'

/** The entries of the feed's last document. */
export async function listedEntries(db: Db, feedId: string): Promise<KnownEntry[]> {
  const [{ pairs }] = await db.query<{ pairs: string }>(
    `SELECT json_group_array(json_object('guid', guid, 'fingerprint', fingerprint)) AS pairs
     FROM entries INDEXED BY entries_listed WHERE feedId = ? AND leftFeedAt IS NULL`,
    [feedId]
  )
  return JSON.parse(pairs)
}

/** Entries that have left the feed, whose keys are or begin with the given lines. The latest come first. */
export function departedEntriesUnder(db: Db, feedId: string, bases: string[]): Promise<KnownEntry[]> {
  return db.query(
    `SELECT guid, fingerprint FROM json_each(?) CROSS JOIN entries
     WHERE feedId = ? AND guid >= value AND guid < value || char(11) ${LATEST_DEPARTED}`,
    [bases, feedId]
  )
}

/** The same for entries with one of the given dates, in seconds. Null stands for no date. */
export function departedEntriesDated(db: Db, feedId: string, seconds: (number | null)[]): Promise<KnownEntry[]> {
  return db.query(
    `SELECT guid, fingerprint FROM json_each(?) CROSS JOIN entries INDEXED BY entries_departed
     WHERE feedId = ? AND publishedAt / 1000 IS value ${LATEST_DEPARTED}`,
    [seconds, feedId]
  )
}

/** What their items say of some entries. An entry without an item has only its date. */
export function describeEntries(db: Db, feedId: string, guids: string[]): Promise<Description[]> {
  return db.query(
    `SELECT guid, entries.publishedAt, title, link, enclosureUrl FROM entries LEFT JOIN items USING (feedId, guid)
     WHERE feedId = ? AND guid IN ${TEXTS}`,
    [feedId, guids]
  )
}

export function findEntries(db: Db, feedId: string, column: 'guid' | 'story', values: string[]): Promise<StoredEntry[]> {
  const index = column === 'story' ? 'INDEXED BY entries_by_story' : ''
  return db.query(`SELECT *, ${ITEM_ID} AS itemId FROM entries ${index} WHERE feedId = ? AND ${column} IN ${TEXTS}`, [feedId, values])
}

/** Leaves alone the entries that exist. */
export async function insertEntries(db: Db, feedId: string, entries: Entry[]): Promise<void> {
  const rows = entries.map((entry) => ({ ...entry, feedId }))
  await insertRows(db, 'entries', COLUMNS, rows, 'ON CONFLICT DO NOTHING')
}

export async function deleteEntries(db: Db, feedId: string, guids: string[]): Promise<void> {
  if (guids.length > 0) await db.query(`DELETE FROM entries WHERE feedId = ? AND guid IN ${TEXTS}`, [feedId, guids])
}

export async function markLeftFeed(db: Db, feedId: string, guids: string[], now: number): Promise<void> {
  if (guids.length > 0) await db.query(`UPDATE entries SET leftFeedAt = ? WHERE feedId = ? AND guid IN ${TEXTS}`, [now, feedId, guids])
}

/** Call before items are pruned. */
export async function rememberUnstarring(db: Db, itemIds: string[]): Promise<void> {
  await db.query(
    `WITH unstarred AS MATERIALIZED (SELECT items.feedId, guid, starredAt FROM states CROSS JOIN items USING (id) WHERE id IN ${IDS} AND starredAt > 0)
     UPDATE entries SET unstarredAt = starredAt FROM unstarred WHERE entries.feedId = unstarred.feedId AND entries.guid = unstarred.guid`,
    [itemIds]
  )
}

/** What is known of a pruned item's state. */
export function prunedState({ unstarredAt }: Pick<Entry, 'unstarredAt'>): Partial<ItemState> {
  return unstarredAt ? { read: true, starred: false, starredAt: unstarredAt } : { read: true }
}

/** How many pruned items the feed still lists. */
export function countRestorable(db: Db, feedId: string): Promise<number> {
  return queryNumber(db, `SELECT count(*) FROM entries WHERE feedId = ? AND leftFeedAt IS NULL AND ${ITEM_ID} IS NULL`, [feedId])
}

export async function forgetPrunedEntries(db: Db, feedId: string): Promise<void> {
  await db.query(`DELETE FROM entries WHERE feedId = ? AND ${ITEM_ID} IS NULL`, [feedId])
}

export async function forgetEntriesGoneSince(db: Db, time: number): Promise<void> {
  await db.query(`DELETE FROM entries WHERE leftFeedAt < ? AND unstarredAt IS NULL AND ${ITEM_ID} IS NULL`, [time])
}

/** Whether most of what a feed lists are episodes. */
export async function listsMostlyEpisodes(db: Db, feedId: string): Promise<boolean> {
  const share = await queryNumber(
    db,
    `SELECT (SELECT total(1) FROM states WHERE feedId = ?1 AND kind = 'episode' AND ${IS_LISTED}) / count(*)
     FROM entries WHERE feedId = ?1 AND leftFeedAt IS NULL`,
    [feedId]
  )
  return share > 0.5
}
