import { Semaphore } from 'async-mutex'

import type { Db } from '@/src/db/database'
import { getFeed, listFeeds, moveFeed, updateFeeds } from '@/src/db/feeds'
import { type Http, Refusal } from '@/src/http'
import { parseFeed } from '@/src/parsing/feed'
import type { Logins } from '@/src/settings/logins'
import type { Clock, Network, Observable } from '@/src/types/device'
import type { Feed } from '@/src/types/records'
import { addressKey } from '@/src/utils/address'
import { problemOf } from '@/src/utils/failure'
import { createHostGate } from '@/src/utils/hostGate'
import { LIMITS } from '@/src/utils/limits'
import { createStore } from '@/src/utils/observable'

import { type Ingest, successAt } from './ingest'
import { isResting, restEnd, validatorsOf } from './schedule'

const FEEDS_AT_ONCE = 20

export interface RefreshProgress {
  done: number
  total: number
}

export interface Refresher {
  /** Null when no refresh is running. */
  progress: Observable<RefreshProgress | null>
  /** Fetches feeds in the order given, and starts none after the deadline. A call during a refresh joins it. */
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
  const hostRests = new Map<string, number>()
  // A feed waits for its host before it takes a slot, so that one slow host cannot hold them all.
  const hostTurn = createHostGate()
  const slots = new Semaphore(FEEDS_AT_ONCE)
  const hostOf = (feed: Feed): string => new URL(feed.url).host

  async function fetchFeed(feed: Feed): Promise<void> {
    const options = { limitMb: LIMITS.feedMb, login: feed.hasLogin ? await logins.of(feed.id) : null }
    let reply = await http.get(feed.url, { ...options, validators: validatorsOf(feed, clock.now()) })
    // A new address has to prove that it is a feed, which a 304 does not.
    if (reply.notModified && reply.permanentUrl !== feed.url) reply = await http.get(feed.url, options)
    if (reply.notModified) return updateFeeds(db, [feed.id], successAt(clock.now()))

    const movedTo = await ingest.store(feed.id, reply)
    if (reply.permanentUrl !== feed.url) await moveFeed(db, feed.id, reply.permanentUrl)
    const here = [reply.permanentUrl, reply.url].map(addressKey)
    if (!movedTo || here.includes(addressKey(movedTo))) return

    try {
      const moved = await http.get(movedTo, options)
      const parsed = await ingest.inTurn(() => parseFeed(moved, { now: clock.now(), breathe: clock.breathe }))
      const leadsBack = [moved.url, parsed.movedTo].some((url) => url && here.includes(addressKey(url)))
      if (!leadsBack && (await moveFeed(db, feed.id, moved.permanentUrl))) await ingest.store(feed.id, moved)
    } catch {
      // The announced address is not a feed yet, and the old one has just worked.
    }
  }

  async function recordFailure(feed: Feed, error: unknown): Promise<void> {
    // Losing the signal is not the feed's fault.
    await network.check()
    if (network.get() === 'offline') return
    const now = clock.now()
    const restUntil = error instanceof Refusal ? restEnd(error.retryAfter, now) : null
    if (restUntil) hostRests.set(hostOf(feed), restUntil)
    await updateFeeds(db, [feed.id], { lastAttemptAt: now, lastError: problemOf(error), failures: feed.failures + 1, restUntil })
  }

  async function refreshOne(id: string, deadline: number): Promise<void> {
    if (network.get() === 'offline' || clock.now() >= deadline) return
    const feed = await getFeed(db, id)
    if (!feed || feed.deleted || isResting(hostRests.get(hostOf(feed)), clock.now())) return
    await fetchFeed(feed).catch((error) => recordFailure(feed, error))
  }

  function start(feed: Feed, place: number, deadline: number): void {
    const work = hostTurn(feed.url, () => slots.runExclusive(() => refreshOne(feed.id, deadline), 1, -place)).finally(() => {
      running.delete(feed.id)
      const total = progress.get()?.total ?? 0
      progress.set(running.size > 0 ? { done: total - running.size, total } : null)
    })
    running.set(feed.id, work)
  }

  async function refresh(feeds: Feed[], deadline = Infinity): Promise<void> {
    if (feeds.length === 0 || network.get() === 'offline') return
    for (const feed of await listFeeds(db)) {
      if (feed.restUntil && isResting(feed.restUntil, clock.now())) hostRests.set(hostOf(feed), feed.restUntil)
    }
    feeds.filter(({ id }) => !running.has(id)).forEach((feed, place) => start(feed, place, deadline))
    const done = progress.get()?.done ?? 0
    progress.set({ done, total: done + running.size })
    const outcomes = await Promise.allSettled(feeds.map(({ id }) => running.get(id)))
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason
  }

  return { progress, refresh }
}
