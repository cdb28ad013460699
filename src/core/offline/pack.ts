import { Mutex } from 'async-mutex'

import type { Database, Topic } from '@/src/core/db/database'
import { type Candidate, newestUnplayedEpisodes, newestUnreadArticles, upNextIn } from '@/src/core/db/downloadChoices'
import { queueDownloads, stopDownloads } from '@/src/core/db/downloads'
import { listFeeds } from '@/src/core/db/feeds'
import { type Tally, tallyDownloads } from '@/src/core/db/queue'
import type { Cache } from './cache'
import type { Queue } from './queue'
import type { Device, Observable } from '@/src/types/device'
import type { FeedScope } from '@/src/types/lists'
import { type Feed, PRIORITY } from '@/src/types/records'
import { coalesce } from '@/src/utils/coalesce'
import { Failure } from '@/src/utils/failure'
import { MEGABYTE } from '@/src/utils/limits'
import { createStore } from '@/src/utils/observable'
import { DAY, SECOND } from '@/src/utils/time'

import type { Scheduler } from '@/src/core/scheduler'

const RECENT = 30 * DAY
const ARTICLES_PER_FEED = 25
const REST_PER_COUNTING_TIME = 20
const TYPICAL = { articleBytes: 0.3 * MEGABYTE, episodeSec: 45 * 60, bytesPerSec: 16_000 }
// Feeds that do not know an episode's size give 0, 1 or the like.
const SMALLEST_EPISODE_BYTES = 10_000

export interface PackPlan {
  /** All that the pack holds, what is downloaded already included. */
  itemIds: string[]
  /** What is still to be fetched. */
  articles: number
  episodes: number
  bytes: number
  /** How many items the cache limit has no room for. */
  leftOut: number
  /** The feeds whose newest items are unknown, since they could not be refreshed. */
  failedFeeds: Feed[]
}

export interface PackRun extends Tally {
  plan: PackPlan
  /** Nothing more will happen: every job has ended, or those still pending have no room. */
  isOver: boolean
}

export interface Packer extends Observable<PackRun | null> {
  /** Refreshes a scope and works out what packing it would fetch. */
  plan(scope: FeedScope): Promise<PackPlan>
  start(plan: PackPlan): Promise<void>
  /** Cancels what has not been downloaded yet. */
  stop(): Promise<void>
  /** Forgets the report. */
  dismiss(): void
}

interface Parts extends Pick<Device, 'clock' | 'network'> {
  db: Database
  scheduler: Scheduler
  queue: Queue
  cache: Cache
  report(error: unknown): void
}

function estimatedBytes({ enclosureUrl, enclosureBytes, durationSec }: Candidate): number {
  if (!enclosureUrl) return TYPICAL.articleBytes
  return enclosureBytes && enclosureBytes > SMALLEST_EPISODE_BYTES
    ? enclosureBytes
    : (durationSec ?? TYPICAL.episodeSec) * TYPICAL.bytesPerSec
}

/** Takes candidates in order for as long as they fit. */
function planWithin(roomBytes: number, candidates: Candidate[], failedFeeds: Feed[]): PackPlan {
  const plan: PackPlan = { itemIds: [], articles: 0, episodes: 0, bytes: 0, leftOut: 0, failedFeeds }
  for (const item of new Map(candidates.map((candidate) => [candidate.id, candidate])).values()) {
    if (item.cachedState !== 'cached') {
      if (plan.bytes + estimatedBytes(item) > roomBytes) {
        plan.leftOut++
        continue
      }
      plan.bytes += estimatedBytes(item)
      plan[item.enclosureUrl ? 'episodes' : 'articles']++
    }
    plan.itemIds.push(item.id)
  }
  return plan
}

export function createPacker({ db, scheduler, queue, cache, clock, network, report }: Parts): Packer {
  const run = createStore<PackRun | null>(null)
  const commands = new Mutex()
  let current: PackPlan | null = null

  async function recount(): Promise<void> {
    const plan = current
    if (!plan) return
    const tally = await tallyDownloads(db, plan.itemIds)
    if (plan === current) run.set({ ...tally, plan, isOver: tally.pending === 0 || queue.waitingFor.get() === 'space' })
  }
  const follow = coalesce(async () => {
    const startedAt = clock.now()
    await recount().catch(report)
    // A count goes through the whole pack, so a large one is not counted for every item that arrives.
    const restMs = Math.min((clock.now() - startedAt) * REST_PER_COUNTING_TIME, SECOND)
    if (restMs > 0) await new Promise<void>((resolve) => clock.after(restMs, resolve))
  })
  // Pictures are still being retried when the report appears.
  const changesTally = (topic: Topic): boolean =>
    topic === 'items' || topic === 'removals' || (topic === 'downloads' && !!run.get()?.isOver)
  db.onChange((topics) => topics.some(changesTally) && void follow())
  queue.waitingFor.subscribe(follow)

  function dismiss(): void {
    current = null
    run.set(null)
  }

  return {
    get: run.get,
    subscribe: run.subscribe,

    async plan(scope) {
      if (network.get() === 'offline') throw new Failure('offline')
      await scheduler.refresh(scope)
      const candidates = [
        ...(await upNextIn(db, scope)),
        ...(await newestUnreadArticles(db, scope, ARTICLES_PER_FEED, clock.now() - RECENT)),
        ...(await newestUnplayedEpisodes(db, scope))
      ]
      const failedFeeds = (await listFeeds(db, scope)).filter(({ lastError }) => lastError)
      return planWithin(await cache.reachableBytes(candidates.map(({ id }) => id)), candidates, failedFeeds)
    },

    start: (plan) =>
      commands.runExclusive(async () => {
        await queueDownloads(db, plan.itemIds, PRIORITY.pack)
        // Until then, the queue's reason for waiting is about other jobs.
        await queue.advance()
        current = plan
        await recount()
      }),

    stop: () => commands.runExclusive(() => stopDownloads(db, current?.itemIds ?? [], PRIORITY.pack).then(dismiss)),
    dismiss
  }
}
