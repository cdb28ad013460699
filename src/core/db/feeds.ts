import { shorten } from '@/src/core/parsing/text'
import type { FeedScope } from '@/src/types/lists'
import type { Feed } from '@/src/types/records'
import { addressKey } from '@/src/utils/address'
import { LIMITS } from '@/src/utils/limits'

import { IS_DOWNLOADED, IS_STARRED_OR_HIGHLIGHTED } from './conditions'
import type { Db } from './database'
import { forgetPrunedEntries } from './entries'
import { rememberAddresses } from './formerAddresses'
import { queryIds, queryOne, storedPicture, updateRows } from './statements'
import type { Param } from './values'

const DEFAULT_OPTIONS = {
  customTitle: null,
  folderId: null,
  hidden: false,
  notify: false,
  autoDownload: 'off',
  keepEpisodes: 0,
  deleteWhenPlayed: false,
  speed: 1,
  skipStartSec: 0,
  skipEndSec: 0,
  opensFullArticle: false
} as const

/** What a feed starts with, also when it was deleted and comes back. */
const FRESH = {
  ...DEFAULT_OPTIONS,
  deleted: false,
  readBefore: null,
  olderUrl: null,
  hasBadEncoding: false,
  hasLogin: false,
  etag: null,
  lastModified: null,
  documentHash: null,
  lastReceivedAt: null,
  postGapMs: null,
  lastFetchedAt: null,
  lastAttemptAt: null,
  lastError: null,
  failures: 0,
  restUntil: null,
  openedAt: null
} as const

const COLUMNS = [
  ...(Object.keys(FRESH) as (keyof typeof FRESH)[]),
  'title',
  'siteUrl',
  'description',
  'imageUrl',
  'language',
  'kind',
  'isShow',
  'isSerial'
] as const

export interface StoredFeed extends Feed {
  ownTitle: string
  deleted: boolean
}

export type FeedFields = Partial<Pick<StoredFeed, (typeof COLUMNS)[number]>>

const SELECT_FEEDS = `
  SELECT id, url, unread, unplayed, createdAt, ${COLUMNS.filter((column) => column !== 'title').join()},
    coalesce(customTitle, title) AS title, title AS ownTitle, ${storedPicture('feeds.imageUrl')} AS imagePath
  FROM feeds`

/** A condition on the feeds table. A hidden feed belongs to no scope but its own. */
export function feedsIn(scope: FeedScope): { where: string; params: Param[] } {
  if (scope.kind === 'all') return { where: 'deleted = 0 AND hidden = 0', params: [] }
  return { where: `deleted = 0 AND ${scope.kind === 'feed' ? 'feeds.id = ?' : 'hidden = 0 AND folderId = ?'}`, params: [scope.id] }
}

/** The subscribed feeds of a scope, or without one all of them, hidden ones too. */
export function listFeeds(db: Db, scope?: FeedScope): Promise<Feed[]> {
  const { where, params } = scope ? feedsIn(scope) : { where: 'deleted = 0', params: [] }
  return db.query(`${SELECT_FEEDS} WHERE ${where}`, params)
}

export function notifyingFeedIds(db: Db): Promise<string[]> {
  return queryIds(db, 'SELECT id FROM feeds WHERE notify AND NOT deleted')
}

export function getFeed(db: Db, id: string | null): Promise<StoredFeed | null> {
  return queryOne(db, `${SELECT_FEEDS} WHERE id = ?`, [id])
}

export async function hasAddress(db: Db, { id, url }: Pick<Feed, 'id' | 'url'>): Promise<boolean> {
  return !!(await queryOne(db, 'SELECT 1 FROM feeds WHERE id = ? AND url = ?', [id, url]))
}

export function findFeed(db: Db, url: string): Promise<StoredFeed | null> {
  return queryOne(db, `${SELECT_FEEDS} WHERE urlKey = ?`, [addressKey(url)])
}

export async function subscriptionAt(db: Db, url: string, exceptFeedId?: string): Promise<StoredFeed | null> {
  const feed = await findFeed(db, url)
  return feed && !feed.deleted && feed.id !== exceptFeedId ? feed : null
}

/** The options that the user has changed. */
export function chosenOptions(feed: Feed): FeedFields {
  const names = Object.keys(DEFAULT_OPTIONS) as (keyof typeof DEFAULT_OPTIONS)[]
  return Object.fromEntries(names.filter((name) => feed[name] !== DEFAULT_OPTIONS[name]).map((name) => [name, feed[name]]))
}

/** Gives the feed's id, or null when it is subscribed already. */
export function insertFeed(db: Db, url: string, fields: FeedFields & { title: string }, now: number): Promise<string | null> {
  return db.transaction(async (tx) => {
    const added = await queryOne<{ id: string }>(
      tx,
      `INSERT INTO feeds (url, urlKey, title, createdAt) VALUES (?, ?, ?, ?)
       ON CONFLICT (urlKey) DO UPDATE SET url = excluded.url, createdAt = excluded.createdAt WHERE deleted = 1
       RETURNING id`,
      [url, addressKey(url), fields.title, now]
    )
    if (!added) return null
    await forgetPrunedEntries(tx, added.id)
    await updateFeeds(tx, [added.id], { ...FRESH, ...fields })
    return added.id
  })
}

export async function updateFeeds(db: Db, ids: string[], fields: FeedFields): Promise<void> {
  // A name can come from a feed, an imported file, a backup or the keyboard.
  const [title, customTitle] = [fields.title, fields.customTitle].map((name) => name && shorten(name, LIMITS.nameLength))
  await updateRows(db, 'feeds', ids, COLUMNS, { ...fields, title, customTitle })
  db.announce('feeds')
  if ((fields.deleted ?? fields.hidden ?? fields.notify) !== undefined) db.announce('subscriptions')
  if (fields.customTitle !== undefined) db.announce('items')
}

/** No other feed may have the address. Call inside a transaction. */
export async function setFeedAddress(db: Db, feed: Feed, url: string): Promise<void> {
  await db.query('UPDATE feeds SET url = ?, urlKey = ? WHERE id = ?', [url, addressKey(url), feed.id])
  if (addressKey(feed.url) !== addressKey(url)) await rememberAddresses(db, feed.id, [feed.url])
  db.announce('feeds')
}

export interface FeedContents {
  /** Items and downloads that would go with the feed. */
  itemCount: number
  downloadCount: number
  starredCount: number
}

export async function feedContents(db: Db, id: string): Promise<FeedContents> {
  const goes = `NOT ${IS_STARRED_OR_HIGHLIGHTED}`
  const [contents] = await db.query<FeedContents>(
    `SELECT total(${goes}) AS itemCount, total(${goes} AND ${IS_DOWNLOADED}) AS downloadCount, total(starred) AS starredCount
     FROM states LEFT JOIN downloads ON itemId = id WHERE feedId = ?`,
    [id]
  )
  return contents
}

export async function dropEmptyDeletedFeeds(db: Db): Promise<void> {
  await db.query('DELETE FROM feeds WHERE deleted = 1 AND NOT EXISTS (SELECT 1 FROM items WHERE feedId = feeds.id)')
}
