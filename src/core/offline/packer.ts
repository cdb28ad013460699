import { Mutex } from 'async-mutex'

import { shapeOf } from '@/src/core/articles/story'
import * as candidates from '@/src/core/db/candidates'
import type { Database, Db } from '@/src/core/db/database'
import { requestDownloads } from '@/src/core/db/downloads'
import { listFeeds } from '@/src/core/db/feeds'
import { readNote, writeNote } from '@/src/core/db/notes'
import { addToPack, emptyPack, isPacking, packedIds, refillsOf, stopPacking, textOnlyIdsOfPack, unpack } from '@/src/core/db/pack'
import type { SettingsService } from '@/src/core/settings/settings'
import type { Device } from '@/src/types/device'
import { type PackPick, type PackPlan, type PackTerms, PRIORITY } from '@/src/types/downloads'
import type { FeedScope } from '@/src/types/lists'
import { coalesce } from '@/src/utils/coalesce'
import { DAY, MINUTE } from '@/src/utils/time'

import type { Cache } from './cache'
import { fruitlessFeeds, hasFailed, type PackCandidates, pickForTrip, repeatsAmong, withinRoom } from './packPicks'
import { networkWait } from './rules'

const RECENT = 30 * DAY
const TOP_UP_EVERY = 15 * MINUTE
const MOST_REFILLS = 3
// Enough to fill the longest trip, however few feeds there are.
const CANDIDATES = { articles: 1200, episodes: 120, leastPerFeed: 6 }

export interface Packer {
  /** Refreshes a scope for packing. A plan names the feeds that this did not reach. */
  refresh(scope: FeedScope): Promise<void>
  /** Works out a pack from what is stored, for the length and contents in the settings. */
  plan(scope: FeedScope): Promise<PackPlan>
  /** Packs the plan, less the picks that the user unticked. If the refresh is still running, what it brings is packed too. */
  start(scope: FeedScope, untickedIds?: string[]): Promise<void>
  /** Asks again for whatever the pack lacks, and for the feeds that it could not refresh. */
  retry(): Promise<void>
  /** Gives up what has yet to arrive, and keeps the rest. */
  stop(): Promise<void>
  /** Takes what did not arrive out of the pack, once the user has seen it. */
  dismissReport(): Promise<void>
  /** With Keep packed on, replaces what has been read or played. */
  topUp(): Promise<void>
}

interface Parts extends Pick<Device, 'clock' | 'network'> {
  db: Database
  settings: SettingsService
  cache: Cache
  refreshFeeds(scope: FeedScope): Promise<unknown>
  report(error: unknown): void
}

type Order = Pick<PackPlan, 'scope' | 'trip'>

const keyOf = ({ id, withMedia }: PackPick): string => `${id} ${withMedia}`

function playsElsewhere({ kind, title, link }: candidates.Candidate): boolean {
  return (
    kind === 'article' &&
    !!link &&
    shapeOf({ title, link, baseUrl: link, summary: '', contentHtml: null, commentsUrl: null }).kind === 'video'
  )
}

export function createPacker({ db, settings, cache, clock, network, refreshFeeds, report }: Parts): Packer {
  const commands = new Mutex()
  let refreshStartedAt = 0
  let refreshing: Promise<unknown> | null = null
  let latestStart: object | null = null
  let toppedUpAt = -Infinity
  let mayRefill = true

  async function gather(
    { scope, trip }: Order,
    packed: candidates.Candidate[],
    isWanted: (item: candidates.Candidate) => boolean
  ): Promise<PackCandidates> {
    const recentSince = clock.now() - RECENT
    const since = trip.packHours === 0 ? recentSince : Infinity
    const feeds = await listFeeds(db, scope)
    const perFeed = (count: number, among: number): number => Math.max(CANDIDATES.leastPerFeed, Math.ceil(count / (among || 1)))
    const articles = perFeed(CANDIDATES.articles, feeds.filter(({ unread, isShow }) => unread > 0 && !isShow).length)
    const episodes = perFeed(CANDIDATES.episodes, feeds.filter(({ unplayed }) => unplayed > 0).length)
    const chosen = [...(await candidates.upNextIn(db, scope)), ...(await candidates.begunIn(db, scope, recentSince)), ...packed]
    const stars = await candidates.unfinishedStarsIn(db, scope)
    const serials = await candidates.nextOfSerials(db, scope, episodes)
    const newest = [
      ...(await candidates.newestUnreadArticles(db, scope, articles, since)),
      ...(await candidates.newestUnplayedEpisodes(db, scope, episodes, since))
    ]
    const repeats = repeatsAmong([chosen, stars, serials, newest].flat())
    const isTaken = (item: candidates.Candidate): boolean => !repeats.has(item.id) && isWanted(item) && !playsElsewhere(item)
    return {
      chosen: chosen.filter(isTaken),
      stars: stars.filter(isTaken),
      serials: serials.filter(isTaken),
      newest: newest.filter(isTaken).sort((one, other) => other.publishedAt - one.publishedAt),
      recentSince
    }
  }

  async function planFrom({ scope, trip }: Order, found: PackCandidates): Promise<PackPlan> {
    const wished = pickForTrip(found, trip)
    const picks = withinRoom(wished, await cache.reachableBytes(wished.map(({ id }) => id)))
    const stale = refreshing
      ? []
      : (await listFeeds(db, scope)).filter((feed) => feed.lastError || (feed.lastFetchedAt ?? 0) < refreshStartedAt)
    const staleFeeds = stale.map(({ id, title, lastError }) => ({ id, title, error: lastError }))
    return { scope, trip, picks, leftOut: wished.length - picks.length, staleFeeds }
  }

  const plan = async (order: Order): Promise<PackPlan> => planFrom(order, await gather(order, [], () => true))

  function orderFor(scope: FeedScope): Order {
    const { packHours, packContents } = settings.get()
    return { scope, trip: { packHours, packContents } }
  }

  async function request(tx: Db, itemIds: string[]): Promise<void> {
    await requestDownloads(tx, itemIds, { priority: PRIORITY.pack, now: clock.now(), textOnlyIds: await textOnlyIdsOfPack(tx) })
  }

  function pack(picks: PackPick[], toRequest: PackPick[], terms: PackTerms): Promise<void> {
    return db.transaction(async (tx) => {
      await emptyPack(tx, terms.scope)
      await addToPack(tx, picks)
      await stopPacking(tx, 'unpacked')
      await request(
        tx,
        toRequest.map(({ id }) => id)
      )
      await writeNote(tx, 'pack', terms)
    })
  }

  /** Asks only for the picks that are not yet in `requested`, since the user may have cancelled the others. */
  async function packPlan(order: Order, untickedIds: string[], requested: Set<string>): Promise<void> {
    const { picks: offered, ...terms } = await plan(order)
    const unticked = new Set(untickedIds)
    const picks = offered.filter(({ id }) => !unticked.has(id))
    toppedUpAt = clock.now()
    const fresh = picks.filter((pick) => !requested.has(keyOf(pick)))
    mayRefill = true
    await pack(picks, fresh, { ...terms, untickedIds, refillsLeft: MOST_REFILLS })
    for (const pick of fresh) requested.add(keyOf(pick))
  }

  /** The pack's terms, with what the user has cancelled or deleted from it counted as unticked. */
  async function termsNow(tx: Db): Promise<PackTerms | null> {
    const terms = await readNote(tx, 'pack')
    return terms && { ...terms, untickedIds: [...terms.untickedIds, ...(await packedIds(tx, ['absent']))] }
  }

  function dismissReport(tx: Db): Promise<void> {
    return tx.transaction(async (inner) => {
      const terms = await termsNow(inner)
      await unpack(inner, await packedIds(inner, ['pending', 'summaryOnly', 'failed', 'absent']))
      if (terms) await writeNote(inner, 'pack', { ...terms, leftOut: 0, staleFeeds: [], isReportSeen: true })
    })
  }

  async function topUp(): Promise<void> {
    const isOnWifi = networkWait(network.get(), { ...settings.get(), wifiOnly: true }) === null
    if (!settings.get().keepPacked || !isOnWifi || Math.abs(clock.now() - toppedUpAt) < TOP_UP_EVERY) return
    const terms = await termsNow(db)
    if (!terms) return
    toppedUpAt = clock.now()
    const unticked = new Set(terms.untickedIds)
    // As with auto-download, what was removed or could not be had is not asked for again. A serial must not skip what an earlier pack dropped.
    const isWanted = (item: candidates.Candidate): boolean =>
      !unticked.has(item.id) && (item.cachedState === 'none' ? item.isSerial || !item.wasQueued : !hasFailed(item))
    const { picks } = await planFrom(terms, await gather(terms, await candidates.stillPackedIn(db, terms.scope), isWanted))
    const missing = picks.filter(({ cachedState, withMedia }) => cachedState === 'none' || (withMedia && cachedState === 'textOnly'))
    if (missing.length > 0) await pack(picks, missing, { ...terms, leftOut: 0, staleFeeds: [], isReportSeen: true })
  }

  /** The further picks that fill the time of those which could not be had. What the user took out is not made up for. */
  async function replacements(terms: PackTerms): Promise<PackPick[]> {
    const packed = await candidates.stillPackedIn(db, terms.scope)
    if (!packed.some(hasFailed)) return []
    const [fruitless, decided] = [fruitlessFeeds(packed), new Set([...packed.map(({ id }) => id), ...terms.untickedIds])]
    const found = await gather(terms, packed, (item) => !hasFailed(item) && (decided.has(item.id) || !fruitless.has(item.feedId)))
    return (await planFrom(terms, found)).picks.filter(({ id }) => !decided.has(id))
  }

  /** Once all that was picked has been tried, packs others beside the failures, which stay for the report. */
  async function refill(): Promise<void> {
    if (!mayRefill || (await isPacking(db))) return
    const terms = await readNote(db, 'pack')
    mayRefill = !!terms && refillsOf(terms) > 0
    if (!terms || !mayRefill) return
    const picks = await replacements(terms)
    const ids = picks.map(({ id }) => id)
    await db.transaction(async (tx) => {
      await writeNote(tx, 'pack', { ...terms, refillsLeft: ids.length > 0 ? refillsOf(terms) - 1 : 0 })
      // Even with no picks, this announces the change, and so the report.
      await addToPack(tx, picks)
      await request(tx, ids)
    })
  }

  const refillInTurn = coalesce(() => commands.runExclusive(refill).catch(report))
  db.onChange((topics) => mayRefill && topics.includes('items') && refillInTurn())

  async function refresh(scope: FeedScope): Promise<void> {
    refreshStartedAt = clock.now()
    const own = (refreshing = refreshFeeds(scope).catch(report))
    await own
    if (refreshing === own) refreshing = null
  }

  function start(order: Order, untickedIds: string[]): Promise<void> {
    const requested = new Set<string>()
    const run = (): Promise<void> => commands.runExclusive(() => packPlan(order, untickedIds, requested))
    latestStart = run
    refreshing?.then(() => (latestStart === run ? run() : undefined)).catch(report)
    return run()
  }

  return {
    refresh,
    plan: (scope) => plan(orderFor(scope)),
    start: (scope, untickedIds = []) => start(orderFor(scope), untickedIds),

    async retry() {
      await commands.runExclusive(async () => request(db, await packedIds(db, ['incomplete', 'summaryOnly', 'failed', 'absent'])))
      const terms = await readNote(db, 'pack')
      if (!terms?.staleFeeds.length) return
      latestStart = terms
      await refresh(terms.scope)
      if (latestStart === terms) await start({ scope: terms.scope, trip: terms.trip }, terms.untickedIds)
    },

    async stop() {
      latestStart = null
      // Topping up would start again what the user has just stopped.
      await settings.update({ keepPacked: false })
      await commands.runExclusive(() => db.transaction((tx) => stopPacking(tx, 'all').then(() => dismissReport(tx))))
    },

    dismissReport: () => commands.runExclusive(() => dismissReport(db)),
    // The app may have been closed between two rounds.
    topUp: () => commands.runExclusive(() => refill().then(topUp))
  }
}
