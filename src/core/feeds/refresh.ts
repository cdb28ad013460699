import { Semaphore } from 'async-mutex'

import type { Db } from '@/src/core/db/database'
import { getFeed, hasAddress, subscriptionAt, updateFeeds } from '@/src/core/db/feeds'
import { AskedToWait, type Http, Refusal, type Reply, retryWithoutBlame } from '@/src/core/http/client'
import { FEED_REQUEST } from '@/src/core/http/documents'
import { createHostLimit } from '@/src/core/http/hostLimit'
import type { Logins } from '@/src/core/settings/logins'
import type { Clock, Network, Observable } from '@/src/types/device'
import type { ParsedFeed } from '@/src/types/parsed'
import type { Feed, Problem } from '@/src/types/records'
import { addressKey, originOf, splitLogin } from '@/src/utils/address'
import { mayNeedLogin, problemOf } from '@/src/utils/failure'
import { loginFor } from '@/src/utils/logins'
import { createStore } from '@/src/utils/observable'

import { type Ingest, successAt } from './ingest'
import type { Moves } from './moves'
import { explainNotFeed } from './notFeed'
import { validatorsOf } from './schedule'

const FEEDS_AT_ONCE = 20

interface RefreshProgress {
  done: number
  total: number
}

export interface Refresher {
  /** Null when no refresh is running. */
  progress: Observable<RefreshProgress | null>
  /** Fetches feeds in the order given, and starts none after the deadline. A call during a refresh joins it, and the later deadline holds. */
  refresh(feeds: Feed[], deadline?: number): Promise<void>
}

interface Parts {
  db: Db
  http: Http
  ingest: Ingest
  moves: Moves
  logins: Logins
  clock: Clock
  network: Network
}

export function createRefresher({ db, http, ingest, moves, logins, clock, network }: Parts): Refresher {
  const progress = createStore<RefreshProgress | null>(null)
  const running = new Map<string, Promise<void>>()
  // A feed waits for its host before it takes a slot, and gives the slot up if a redirect makes it wait again,
  // so that one slow host cannot hold them all.
  const withHostSlot = createHostLimit()
  const slots = new Semaphore(FEEDS_AT_ONCE)
  let deadline = Infinity

  /** The user can give a feed another address while the old one is still being asked. */
  const wasReaddressed = async (feed: Feed): Promise<boolean> => !(await hasAddress(db, feed))

  const read = (reply: Reply): Promise<ParsedFeed> => ingest.withLock(() => ingest.read(reply))

  /** Like a typed address, an imported one is a duplicate whatever kind of redirect leads from it to a subscription. */
  async function addressAfter(feed: Feed, { url, permanentUrl }: Reply): Promise<string> {
    return feed.lastFetchedAt === null && url !== feed.url && (await subscriptionAt(db, url, feed.id)) ? url : permanentUrl
  }

  async function followAnnouncement(feedId: string, from: Reply, announced: string, get: (url: string) => Promise<Reply>): Promise<void> {
    const isHere = (url: string | null): boolean =>
      !!url && [from.permanentUrl, from.url].some((own) => addressKey(own) === addressKey(url))
    if (isHere(announced) || splitLogin(announced).login) return
    // The address can hold a token, which must not travel in the clear.
    const moved = await get(from.permanentUrl.startsWith('https:') ? announced.replace(/^http:/, 'https:') : announced)
    const { details, entries, movedTo } = await read(moved)
    if (isHere(moved.url) || isHere(movedTo)) return
    // Publishers copy this tag from one show to the next.
    const holder = await subscriptionAt(db, moved.permanentUrl, feedId)
    const feed = await getFeed(db, feedId)
    if (!feed || (holder && !(await moves.isSameFeed(feed, { title: details.title, entries })))) return
    const keptId = await moves.move(feedId, moved.permanentUrl)
    if (keptId) await ingest.store(keptId, moved)
  }

  async function fetchFeed(feed: Feed, onWait: () => void): Promise<void> {
    const options = { ...FEED_REQUEST, login: feed.hasLogin ? await logins.of(feed.id) : null, onWait }
    let reply = await http.get(feed.url, { ...options, validators: validatorsOf(feed, clock.now()) })
    // A new address has to prove that it is a feed, which a 304 does not.
    if (reply.notModified && reply.permanentUrl !== feed.url) reply = await http.get(feed.url, options)
    if (await wasReaddressed(feed)) return
    if (reply.notModified) return updateFeeds(db, [feed.id], { ...successAt(clock.now()), postGapMs: null })

    const explain = (error: unknown): Promise<never> => explainNotFeed(http, feed.url, reply, error)
    const address = await addressAfter(feed, reply)
    const feedId = address === feed.url ? feed.id : ((await read(reply).then(() => moves.move(feed.id, address), explain)) ?? feed.id)
    const announced = await ingest.store(feedId, reply).catch(explain)
    // The old address has just worked, so it is no fault if the announced one is not a feed yet.
    if (announced) await followAnnouncement(feedId, reply, announced, (url) => http.get(url, options)).catch(() => {})
  }

  /** Names the site that wants a login, when the feed has none for it. */
  async function problemWith(feed: Feed, error: unknown): Promise<Problem> {
    if (!(error instanceof Refusal) || !mayNeedLogin(error.problem)) return problemOf(error)
    const login = await logins.of(feed.id)
    const isExpected = login ? loginFor(error.url, login) === login : originOf(error.url) === originOf(feed.url)
    return isExpected ? error.problem : { ...error.problem, origin: originOf(error.url) }
  }

  async function recordFailure(feed: Feed, error: unknown): Promise<void> {
    // Noted on the feed, which would otherwise stay due and show a next try that has passed.
    if (error instanceof AskedToWait) return updateFeeds(db, [feed.id], { restUntil: error.until })
    if (retryWithoutBlame(error) !== null || (await wasReaddressed(feed))) return
    const now = clock.now()
    const restUntil = error instanceof Refusal ? http.retryAfter(error.url) : null
    await updateFeeds(db, [feed.id], {
      lastAttemptAt: now,
      lastError: await problemWith(feed, error),
      failures: feed.failures + 1,
      restUntil
    })
  }

  async function refreshOne(id: string, freeSlot: () => void): Promise<void> {
    if (network.get() === 'offline' || clock.now() >= deadline) return
    const feed = await getFeed(db, id)
    if (!feed || feed.deleted) return
    await fetchFeed(feed, freeSlot).catch((error) => recordFailure(feed, error))
  }

  function start(feed: Feed, place: number): void {
    const work = withHostSlot(feed.url, async () => {
      const [, freeSlot] = await slots.acquire(1, -place)
      await refreshOne(feed.id, freeSlot).finally(freeSlot)
    }).finally(() => {
      running.delete(feed.id)
      const total = progress.get()?.total ?? 0
      progress.set(running.size > 0 ? { done: total - running.size, total } : null)
    })
    running.set(feed.id, work)
  }

  async function refresh(feeds: Feed[], until = Infinity): Promise<void> {
    if (feeds.length === 0 || network.get() === 'offline') return
    deadline = running.size > 0 ? Math.max(deadline, until) : until
    feeds.filter(({ id }) => !running.has(id)).forEach(start)
    const done = progress.get()?.done ?? 0
    progress.set({ done, total: done + running.size })
    const outcomes = await Promise.allSettled(feeds.map(({ id }) => running.get(id)))
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason
  }

  return { progress, refresh }
}
