import { Semaphore } from 'async-mutex'

import type { Db } from '@/src/core/db/database'
import { getFeed, isSubscribed, moveFeed, updateFeeds } from '@/src/core/db/feeds'
import { AskedToWait, type Http, Refusal, retryWithoutBlame } from '@/src/core/http/client'
import { FEED_REQUEST } from '@/src/core/http/documents'
import { parseFeed } from '@/src/core/parsing/feed'
import type { Logins } from '@/src/core/settings/logins'
import type { Clock, Network, Observable } from '@/src/types/device'
import type { Feed } from '@/src/types/records'
import { addressKey } from '@/src/utils/address'
import { problemOf } from '@/src/utils/failure'
import { createHostLimit } from '@/src/core/http/hostLimit'
import { createStore } from '@/src/utils/observable'

import { type Ingest, successAt } from './ingest'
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
  logins: Logins
  clock: Clock
  network: Network
}

export function createRefresher({ db, http, ingest, logins, clock, network }: Parts): Refresher {
  const progress = createStore<RefreshProgress | null>(null)
  const running = new Map<string, Promise<void>>()
  // A feed waits for its host before it takes a slot, and gives the slot up if a redirect makes it wait again,
  // so that one slow host cannot hold them all.
  const withHostSlot = createHostLimit()
  const slots = new Semaphore(FEEDS_AT_ONCE)
  let deadline = Infinity

  /** The user can give a feed another address while the old one is still being asked. */
  const wasReaddressed = async (feed: Feed): Promise<boolean> => (await getFeed(db, feed.id))?.url !== feed.url

  async function fetchFeed(feed: Feed, onWait: () => void): Promise<void> {
    const options = { ...FEED_REQUEST, login: feed.hasLogin ? await logins.of(feed.id) : null, onWait }
    let reply = await http.get(feed.url, { ...options, validators: validatorsOf(feed, clock.now()) })
    // A new address has to prove that it is a feed, which a 304 does not.
    const mayMove = reply.permanentUrl !== feed.url && !(await isSubscribed(db, reply.permanentUrl, feed.id))
    if (reply.notModified && mayMove) reply = await http.get(feed.url, options)
    if (await wasReaddressed(feed)) return
    if (reply.notModified) return updateFeeds(db, [feed.id], successAt(clock.now()))

    const movedTo = await ingest.store(feed.id, reply).catch((error) => explainNotFeed(http, feed.url, reply, error))
    if (reply.permanentUrl !== feed.url) await moveFeed(db, feed.id, reply.permanentUrl)
    const here = [reply.permanentUrl, reply.url].map(addressKey)
    if (!movedTo || here.includes(addressKey(movedTo)) || (await isSubscribed(db, movedTo, feed.id))) return

    try {
      const moved = await http.get(movedTo, options)
      const parsed = await ingest.withLock(() => parseFeed(moved, { now: clock.now(), yieldToScreen: clock.yieldToScreen }))
      const leadsBack = [moved.url, parsed.movedTo].some((url) => url && here.includes(addressKey(url)))
      if (!leadsBack && (await moveFeed(db, feed.id, moved.permanentUrl))) await ingest.store(feed.id, moved)
    } catch {
      // The announced address is not a feed yet, and the old one has just worked.
    }
  }

  async function recordFailure(feed: Feed, error: unknown): Promise<void> {
    // Noted on the feed, which would otherwise stay due and show a next try that has passed.
    if (error instanceof AskedToWait) return updateFeeds(db, [feed.id], { restUntil: error.until })
    if (retryWithoutBlame(error) !== null || (await wasReaddressed(feed))) return
    const now = clock.now()
    const restUntil = error instanceof Refusal ? http.retryAfter(error.url) : null
    await updateFeeds(db, [feed.id], { lastAttemptAt: now, lastError: problemOf(error), failures: feed.failures + 1, restUntil })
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
