import { Mutex } from 'async-mutex'

import type { Db } from '@/src/core/db/database'
import { articlesAmong, followEnclosures, withHeldEnclosures } from '@/src/core/db/enclosures'
import { deleteEntries, departedEntriesUnder, insertEntries, listedEntries, listsMostlyEpisodes, markLeftFeed } from '@/src/core/db/entries'
import { type FeedFields, getFeed, updateFeeds } from '@/src/core/db/feeds'
import { createIdSupply, type IdSupply } from '@/src/core/db/itemIds'
import { insertItems, oldestDateIn, updateContents } from '@/src/core/db/items'
import { noteFirstPage, notePageLoaded } from '@/src/core/db/pages'
import { wordsOf } from '@/src/core/db/texts'
import { addUnseen } from '@/src/core/db/unseen'
import type { Reply } from '@/src/core/http/client'
import { isWantedOnArrival, queueAutomatically, queueLatest } from '@/src/core/offline/automatic'
import { parseFeed } from '@/src/core/parsing/feed'
import type { CheckedClock } from '@/src/types/clock'
import type { Sha256 } from '@/src/types/device'
import type { KnownEntry, ParsedFeed, ParsedItem } from '@/src/types/parsed'
import type { Feed } from '@/src/types/records'
import { addressKey } from '@/src/utils/address'
import { kindOf } from '@/src/utils/kindOf'
import { SECOND } from '@/src/utils/time'

import { archiveIn } from './archive'
import { hashDocument } from './documentHash'
import { withTiesByNumber } from './episodeOrder'
import { type Arrival, compareKeys, type Match, matchEntries, withFingerprints } from './identity'
import { postGapAfter } from './schedule'

const FULL_BATCH = { items: 200, characters: 500_000 }

export interface Ingest {
  /** Stores what a feed's document adds or changes, and gives the address that the document says the feed has moved to. */
  store(feedId: string, reply: Reply): Promise<string | null>
  /** Stores the older page that was asked for at `url`, and gives the number of items that it added. */
  storeOlderPage(feedId: string, url: string, reply: Reply): Promise<number>
  /** Parses a document without storing it. Call inside `withLock`. */
  read(reply: Reply): Promise<ParsedFeed>
  /** Runs other work that parses a feed or adds items, in turn with this. */
  withLock<Result>(work: () => Promise<Result>): Promise<Result>
}

/** What holds for every batch of one document. */
interface Terms {
  supplyIds: IdSupply
  /** The date for an item that has none of its own. */
  dateFor(item: ParsedItem): number
  /** Null for the entries that the feed lists on its first page. */
  leftFeedAt: number | null
}

type AddedItem = ParsedItem & { id: string; read: boolean }

export function successAt(now: number): FeedFields {
  return { lastAttemptAt: now, lastFetchedAt: now, lastError: null, failures: 0, restUntil: null }
}

/** A transaction costs much the same for few items as for many, so the parser's short steps are gathered into larger batches. */
async function* batchesOf(parsed: ParsedFeed): AsyncGenerator<Arrival[]> {
  const batch: Arrival[] = []
  for await (const items of parsed.changedItems()) {
    batch.push(...items.map((item) => ({ ...item, words: wordsOf(item) })))
    const characters = batch.reduce((sum, { contentHtml }) => sum + (contentHtml?.length ?? 0), 0)
    if (batch.length >= FULL_BATCH.items || characters >= FULL_BATCH.characters) yield batch.splice(0)
  }
  if (batch.length > 0) yield batch
}

async function storeEdits(tx: Db, feed: Feed, matches: Match[], now: number): Promise<void> {
  const edited = matches.flatMap(({ item, entry }) => (entry?.itemId ? { ...item, id: entry.itemId } : []))
  const ids = edited.map(({ id }) => id)
  const episodeIds = edited.flatMap((item) => (kindOf(item) === 'episode' ? item.id : []))
  const gainsEpisode = isWantedOnArrival(feed, 'episode') && (await articlesAmong(tx, episodeIds)).length > 0
  await updateContents(tx, await withHeldEnclosures(tx, edited, now))
  await followEnclosures(tx, ids)
  // Only the newest, since a publisher can give a whole archive audio at once.
  if (gainsEpisode) await queueLatest(tx, feed.id, 'episodes', now)
}

async function takeAsNews(tx: Db, feed: Feed, news: AddedItem[], now: number): Promise<void> {
  const wanted = news.filter((item) => isWantedOnArrival(feed, kindOf(item)))
  await queueAutomatically(tx, wanted, now)
  if (feed.notify) await addUnseen(tx, news)
}

export function createIngest({ db, clock, sha256 }: { db: Db; clock: CheckedClock; sha256: Sha256 }): Ingest {
  // Parsing holds the only thread, so documents take turns however many were fetched side by side.
  const lock = new Mutex()
  const { yieldToScreen } = clock
  const parsing = { sha256, yieldToScreen }
  const thisSecond = (): number => Math.floor(clock.likeliestNow() / SECOND) * SECOND

  async function parse(feedId: string, reply: Reply): Promise<{ known: KnownEntry[]; parsed: ParsedFeed }> {
    const known = await withFingerprints(db, feedId, await listedEntries(db, feedId))
    const findDeparted = async (bases: string[]): Promise<KnownEntry[]> =>
      withFingerprints(db, feedId, await departedEntriesUnder(db, feedId, bases))
    // An item's own date is believed if any clock says that it has passed.
    const now = Math.max(clock.now(), clock.likeliestNow())
    return { known, parsed: await parseFeed(reply, { ...parsing, now, known, findDeparted }) }
  }

  async function dateBeforeAll(feedId: string): Promise<number> {
    return ((await oldestDateIn(db, feedId)) ?? thisSecond()) - SECOND
  }

  async function storeMatches(tx: Db, feed: Feed, matches: Match[], { supplyIds, dateFor, leftFeedAt }: Terms): Promise<AddedItem[]> {
    const replacedGuids = matches.flatMap(({ entry }) => entry?.guid ?? [])
    const entries = matches.map(({ item, story, entry }) => ({
      ...item,
      story,
      leftFeedAt,
      awaitedState: null,
      unstarredAt: entry?.unstarredAt ?? null
    }))
    await deleteEntries(tx, feed.id, replacedGuids)
    await insertEntries(tx, feed.id, entries)
    if (feed.kind === 'article' && matches.some(({ item }) => kindOf(item) === 'episode'))
      await updateFeeds(tx, [feed.id], { kind: 'podcast' })
    await storeEdits(tx, feed, matches, clock.trustedNow())

    // An entry with no item was pruned, and stays away.
    const arrived = matches
      .filter(({ entry }) => !entry || (entry.awaitedState && !entry.itemId))
      .map(({ item, entry }) => ({
        ...item,
        publishedAt: item.publishedAt ?? dateFor(item),
        read: (item.publishedAt ?? Infinity) < (feed.readBefore ?? -Infinity),
        ...entry?.awaitedState
      }))
    const added = withTiesByNumber(arrived)
    const ids = await insertItems(tx, feed.id, added, supplyIds, clock.trustedNow())
    return added.map((item, index) => Object.assign(item, { id: ids[index] }))
  }

  /** The feed may be deleted or changed between two batches. */
  function whileSubscribed(feedId: string, work: (tx: Db, feed: Feed) => Promise<void>): Promise<void> {
    return db.transaction(async (tx) => {
      const feed = await getFeed(tx, feedId)
      if (feed && !feed.deleted) await work(tx, feed)
    })
  }

  async function store(feedId: string, reply: Reply): Promise<ParsedFeed['movedTo']> {
    const now = clock.now()
    const { etag, lastModified } = reply
    const received = { ...successAt(now), etag, lastModified, documentHash: await hashDocument(reply, parsing), lastReceivedAt: now }
    const before = await getFeed(db, feedId)
    const lastReceivedAt = before?.lastReceivedAt ?? null
    if (before?.documentHash === received.documentHash && before.postGapMs !== null && lastReceivedAt !== null) {
      await updateFeeds(db, [feedId], { ...received, postGapMs: postGapAfter(before, reply, [], false, now) })
      return null
    }

    const seenAt = thisSecond()
    const { known, parsed } = await parse(feedId, reply)
    const keys = await compareKeys(db, feedId, known, parsed.entries, yieldToScreen)
    const isFirstFetch = lastReceivedAt === null
    const archive = isFirstFetch ? new Set() : archiveIn(parsed.entries, known, lastReceivedAt)
    const archiveDate = archive.size > 0 ? await dateBeforeAll(feedId) : seenAt
    const dateFor = ({ guid }: ParsedItem): number => (archive.has(guid) ? archiveDate : seenAt)
    const terms = { supplyIds: createIdSupply(keys.newCount), dateFor, leftFeedAt: null }

    let hasChanged = false
    for await (const items of batchesOf(parsed)) {
      hasChanged = true
      await whileSubscribed(feedId, async (tx, feed) => {
        const added = await storeMatches(tx, feed, await matchEntries(tx, feedId, items, keys), terms)
        const news = isFirstFetch ? [] : added.filter(({ guid, read }) => !read && !archive.has(guid))
        if (news.length > 0) await takeAsNews(tx, feed, news, clock.now())
      })
    }

    // Validators go last: saved any earlier, a 304 would hide the items that an interrupted run never stored.
    await whileSubscribed(feedId, async (tx, feed) => {
      const gone = known.filter(({ guid }) => !keys.listed.has(guid)).map(({ guid }) => guid)
      // An empty document is most often a slip, so it says nothing of what has left the feed.
      if (keys.listed.size > 0) {
        await markLeftFeed(tx, feedId, gone, seenAt)
        // Between two documents that have no entry in common there may be items that only the older pages hold.
        await noteFirstPage(tx, feed, parsed.olderUrl, isFirstFetch || gone.length === known.length)
      }
      const { details, hasBadEncoding } = parsed
      const isShow = hasChanged && feed.kind === 'podcast' ? await listsMostlyEpisodes(tx, feedId) : undefined
      const postGapMs = postGapAfter(feed, reply, parsed.entries, keys.newCount > 0, now)
      // A move that could not be followed has to be heard of again.
      const documentHash = parsed.movedTo && addressKey(parsed.movedTo) !== addressKey(feed.url) ? null : received.documentHash
      await updateFeeds(tx, [feedId], { ...details, ...received, documentHash, postGapMs, isShow, hasBadEncoding })
      if (feed.lastFetchedAt === null) await queueLatest(tx, feedId, feed.autoDownload, now)
    })
    return parsed.movedTo
  }

  async function storeOlderPage(feedId: string, url: string, reply: Reply): Promise<number> {
    const { known, parsed } = await parse(feedId, reply)
    // Pages overlap as a feed grows, and the first page has the last word on what it lists.
    const onFirstPage = new Set(known.map(({ guid }) => guid))
    const isOlder = ({ guid }: KnownEntry): boolean => !onFirstPage.has(guid)
    const keys = await compareKeys(db, feedId, known, known.concat(parsed.entries.filter(isOlder)), yieldToScreen)
    const date = await dateBeforeAll(feedId)
    const terms = { supplyIds: createIdSupply(keys.newCount), dateFor: () => date, leftFeedAt: thisSecond() }

    let count = 0
    for await (const items of batchesOf(parsed)) {
      await whileSubscribed(feedId, async (tx, feed) => {
        count += (await storeMatches(tx, feed, await matchEntries(tx, feedId, items.filter(isOlder), keys), terms)).length
      })
    }
    // Some servers give every page a next one, and end with an empty page.
    await whileSubscribed(feedId, (tx, feed) => notePageLoaded(tx, feed, url, parsed.entries.length > 0 ? parsed.olderUrl : null))
    return count
  }

  // Someone is waiting for such work, so it goes ahead of a refresh.
  const withLock: Ingest['withLock'] = (work) => lock.runExclusive(work, 1)

  return {
    store: (feedId, reply) => lock.runExclusive(() => store(feedId, reply)),
    storeOlderPage: (feedId, url, reply) => withLock(() => storeOlderPage(feedId, url, reply)),
    read: (reply) => parseFeed(reply, { ...parsing, now: clock.now() }),
    withLock
  }
}
