import type { FeedScope } from '@/src/types/lists'
import type { Feed, Item } from '@/src/types/records'

import { hasFile, IS_BEGUN, IS_FINISHED, IS_PACKED_AND_UNFINISHED, IS_READABLE, WAS_HEARD } from './conditions'
import type { Db } from './database'
import { feedsIn } from './feeds'
import { idBefore } from './itemIds'
import { ITEM_JOINS, READING_SEC, SOURCE_NAME } from './items'
import { queryNumber } from './statements'
import type { Param } from './values'

type Facts = 'id' | 'feedId' | 'kind' | 'title' | 'link' | 'sourceName' | 'publishedAt' | 'enclosureBytes' | 'durationSec'
type Standing = 'read' | 'playPositionSec' | 'readProgress' | 'readingSec' | 'cachedState' | 'hasMedia'

/** An item that could be downloaded, with what is needed to weigh it. */
export interface Candidate extends Pick<Item, Facts | Standing> {
  isReadable: boolean
  isSerial: boolean
  hasText: boolean
  /** Its audio or video is on its way. */
  awaitsMedia: boolean
  wasQueued: boolean
  /** Set when another feed has the same story. */
  storyKey: string | null
}

const SELECT = `
  SELECT items.id, items.feedId, states.kind, items.title, link, ${SOURCE_NAME} AS sourceName, publishedAt, enclosureBytes,
    coalesce(fileDurationSec, durationSec) AS durationSec, read, playPositionSec, readProgress, ${READING_SEC} AS readingSec, wasQueued,
    coalesce(downloads.state, 'none') AS cachedState, ${hasFile('media')} AS hasMedia, ${hasFile('text')} AS hasText,
    EXISTS (SELECT 1 FROM transfers WHERE transfers.itemId = items.id AND part = 'media' AND NOT failed AND cancelledAt IS NULL) AS awaitsMedia,
    ${IS_READABLE} AS isReadable, isSerial IS 1 AS isSerial, (SELECT storyKey FROM duplicates WHERE itemId = items.id) AS storyKey`

export async function isReadable(db: Db, itemId: string): Promise<boolean> {
  return (await queryNumber(db, `SELECT ${IS_READABLE} FROM items ${ITEM_JOINS} WHERE items.id = ?`, [itemId])) === 1
}

/** Of each feed in a scope, the items that a query picks. It can refer to the feed as `source`. */
function ofEachFeed(db: Db, scope: FeedScope, feedCondition: string, picks: string, order: string): Promise<Candidate[]> {
  const { where, params } = feedsIn(scope)
  return db.query(
    `${SELECT} FROM (SELECT id FROM feeds WHERE ${where} AND ${feedCondition}) AS source
     CROSS JOIN items ON items.id IN (${picks}) ${ITEM_JOINS} ORDER BY ${order}`,
    params
  )
}

const newest = (from: string, perFeed: number, since: number): string =>
  `SELECT * FROM (SELECT id ${from} ORDER BY id DESC LIMIT ${perFeed}) UNION SELECT id ${from} AND id > ${idBefore(since)}`

/** Each feed's newest unread articles, and beyond those all that were published since a time. */
export function newestUnreadArticles(db: Db, scope: FeedScope, perFeed: number, since = Infinity): Promise<Candidate[]> {
  const unread = "FROM states INDEXED BY states_by_feed WHERE feedId = source.id AND muted = 0 AND read = 0 AND kind = 'article'"
  return ofEachFeed(db, scope, '1', newest(unread, perFeed, since), 'items.id DESC')
}

const UNPLAYED = "FROM states INDEXED BY states_unplayed WHERE feedId = source.id AND kind = 'episode' AND played = 0 AND muted = 0"

/** The same for unplayed episodes, of feeds that are not serials. */
export function newestUnplayedEpisodes(db: Db, scope: FeedScope, perFeed: number, since = Infinity): Promise<Candidate[]> {
  return ofEachFeed(db, scope, 'NOT isSerial AND unplayed > 0', newest(UNPLAYED, perFeed, since), 'items.id DESC')
}

/** Each serial's next unplayed episodes, in order, going on from the one that was heard last. The serial heard latest is first. */
export function nextOfSerials(db: Db, scope: FeedScope, perFeed: number): Promise<Candidate[]> {
  const lastPlayed = `SELECT id FROM states WHERE feedId = source.id AND ${WAS_HEARD} ORDER BY playedAt DESC, id DESC LIMIT 1`
  const picks = `SELECT id ${UNPLAYED} AND id > coalesce((${lastPlayed}), ${idBefore(-Infinity)}) ORDER BY id LIMIT ${perFeed}`
  return ofEachFeed(db, scope, 'isSerial', picks, '(SELECT max(playedAt) FROM states WHERE feedId = source.id) DESC, items.id')
}

export function serialsToDownload(db: Db): Promise<Pick<Feed, 'id' | 'keepEpisodes'>[]> {
  return db.query(
    `SELECT id, keepEpisodes FROM feeds WHERE ${feedsIn({ kind: 'all' }).where} AND isSerial AND autoDownload IN ('episodes', 'both')`
  )
}

/** What the user chose belongs to the whole library, hidden feeds and saved links included. A narrower scope takes only its own. */
function chosenIn(db: Db, scope: FeedScope, from: string, order: string): Promise<Candidate[]> {
  const { where, params }: { where: string; params: Param[] } = scope.kind === 'all' ? { where: '1', params: [] } : feedsIn(scope)
  return db.query(
    `${SELECT} FROM (${from}) AS chosen CROSS JOIN items ON items.id = chosen.id ${ITEM_JOINS} WHERE ${where} ORDER BY ${order}`,
    params
  )
}

export function upNextIn(db: Db, scope: FeedScope): Promise<Candidate[]> {
  return chosenIn(db, scope, 'SELECT itemId AS id, position FROM up_next', 'position')
}

export function begunIn(db: Db, scope: FeedScope, since: number): Promise<Candidate[]> {
  return chosenIn(db, scope, `SELECT id FROM states WHERE ${IS_BEGUN} AND leftOffAt > ${since}`, 'leftOffAt DESC')
}

export function unfinishedStarsIn(db: Db, scope: FeedScope): Promise<Candidate[]> {
  return chosenIn(db, scope, `SELECT id FROM states WHERE starred = 1 AND NOT ${IS_FINISHED}`, 'starredAt DESC, items.id DESC')
}

export function stillPackedIn(db: Db, scope: FeedScope): Promise<Candidate[]> {
  return chosenIn(
    db,
    scope,
    `SELECT id FROM pack CROSS JOIN states ON id = itemId WHERE ${IS_PACKED_AND_UNFINISHED} AND (withMedia OR kind = 'article')`,
    'downloads.place'
  )
}
