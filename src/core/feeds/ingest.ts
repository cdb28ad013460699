import { Mutex } from 'async-mutex'

import type { Db } from '@/src/core/db/database'
import { articlesAmong, followEnclosures, withHeldEnclosures } from '@/src/core/db/enclosures'
import { deleteEntries, insertEntries, listedEntries, listsMostlyEpisodes, markLeftFeed } from '@/src/core/db/entries'
import { type FeedFields, getFeed, updateFeeds } from '@/src/core/db/feeds'
import { createIdSupply, type IdSupply } from '@/src/core/db/itemIds'
import { insertItems, updateContents } from '@/src/core/db/items'
import { readNote, writeNote } from '@/src/core/db/notes'
import { wordsOf } from '@/src/core/db/texts'
import { isWantedOnArrival, queueAutomatically, queueLatest } from '@/src/core/offline/automatic'
import type { Reply } from '@/src/core/http/client'
import { parseFeed } from '@/src/core/parsing/feed'
import type { CheckedClock } from '@/src/types/clock'
import type { ParsedFeed } from '@/src/types/parsed'
import type { Feed } from '@/src/types/records'
import { kindOf } from '@/src/utils/kindOf'
import { SECOND } from '@/src/utils/time'

import { type Arrival, type Match, matchEntries } from './identity'

const FULL_BATCH = { items: 200, characters: 500_000 }

export interface Ingest {
  /** Stores what a feed's document adds or changes, and gives the address that the document says the feed has moved to. */
  store(feedId: string, reply: Reply): Promise<string | null>
  /** Runs other work that parses a feed or adds items, in turn with this. */
  withLock<Result>(work: () => Promise<Result>): Promise<Result>
}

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

export function createIngest({ db, clock }: { db: Db; clock: CheckedClock }): Ingest {
  // Parsing holds the only thread, so documents take turns however many were fetched side by side.
  const lock = new Mutex()

  async function storeMatches(tx: Db, feed: Feed, matches: Match[], supplyIds: IdSupply, firstSeenAt: number): Promise<void> {
    const replacedGuids = matches.flatMap(({ entry }) => entry?.guid ?? [])
    const entries = matches.map(({ item, story }) => ({ ...item, story, leftFeedAt: null, awaitedState: null }))
    await deleteEntries(tx, feed.id, replacedGuids)
    await insertEntries(tx, feed.id, entries)
    if (feed.kind === 'article' && matches.some(({ item }) => kindOf(item) === 'episode'))
      await updateFeeds(tx, [feed.id], { kind: 'podcast' })
    await storeEdits(tx, feed, matches, firstSeenAt)

    // An entry with no item was pruned, and stays away.
    const added = matches
      .filter(({ entry }) => !entry || (entry.awaitedState && !entry.itemId))
      .map(({ item, entry }) => ({
        ...item,
        publishedAt: item.publishedAt ?? firstSeenAt,
        read: (item.publishedAt ?? Infinity) < (feed.readBefore ?? -Infinity),
        ...entry?.awaitedState
      }))
    const ids = await insertItems(tx, feed.id, added, supplyIds, clock.trustedNow())

    // What a first fetch brings is an archive, not news.
    if (feed.lastReceivedAt === null) return
    const wanted = added.flatMap((item, index) => (!item.read && isWantedOnArrival(feed, kindOf(item)) ? { id: ids[index] } : []))
    await queueAutomatically(tx, wanted, clock.now())
    if (feed.notify && !feed.hidden) {
      await writeNote(tx, 'unannounced', (await readNote(tx, 'unannounced')) + added.filter(({ read }) => !read).length)
    }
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
    const seenAt = clock.trustedNow()
    const known = await listedEntries(db, feedId)
    const parsed = await parseFeed(reply, { now, yieldToScreen: clock.yieldToScreen, known })
    const listedBefore = new Set(known.map(({ guid }) => guid))
    const listed = new Set(parsed.guids)
    const supplyIds = createIdSupply(parsed.guids.filter((guid) => !listedBefore.has(guid)).length)

    let hasChanged = false
    for await (const items of batchesOf(parsed)) {
      hasChanged = true
      await whileSubscribed(feedId, async (tx, feed) =>
        storeMatches(tx, feed, await matchEntries(tx, feedId, items, listed), supplyIds, seenAt - (seenAt % SECOND))
      )
    }

    // Validators go last: saved any earlier, a 304 would hide the items that an interrupted run never stored.
    await whileSubscribed(feedId, async (tx, feed) => {
      const gone = [...listedBefore].filter((guid) => !listed.has(guid))
      // An empty document is most often a slip, and entries that share a link or guid keep their keys only while they count as listed.
      if (listed.size > 0) await markLeftFeed(tx, feedId, gone, seenAt)
      const { etag, lastModified } = reply
      const isShow = hasChanged && feed.kind === 'podcast' ? await listsMostlyEpisodes(tx, feedId) : undefined
      await updateFeeds(tx, [feedId], { ...parsed.details, ...successAt(now), isShow, etag, lastModified, lastReceivedAt: now })
      if (feed.lastFetchedAt === null) await queueLatest(tx, feedId, feed.autoDownload, now)
    })
    return parsed.movedTo
  }

  return {
    store: (feedId, reply) => lock.runExclusive(() => store(feedId, reply)),
    // Someone is waiting for such work, so it goes ahead of a refresh.
    withLock: (work) => lock.runExclusive(work, 1)
  }
}
