import type { Database, Topic } from '@/src/core/db/database'
import { moveDownload } from '@/src/core/db/downloads'
import { getItem } from '@/src/core/db/items'
import { readNote } from '@/src/core/db/notes'
import { activeJobs, type Conditions, hasQueuedJobs, nextJob, nextRetryAt } from '@/src/core/db/queue'
import type { SettingsService } from '@/src/core/settings/settings'
import type { Device, Observable, Unsubscribe } from '@/src/types/device'
import type { Download } from '@/src/types/records'
import { coalesce } from '@/src/utils/coalesce'
import { problemOf } from '@/src/utils/failure'
import { createStore } from '@/src/utils/observable'

import type { ArticleDownloads } from './articles'
import type { Cache } from './cache'
import type { MediaDownloads } from './media'
import { afterFailure, isHeldBy, networkWait, type NetworkWait, type WaitReason } from './rules'

const JOBS_AT_ONCE = 3
const PROGRESS_EVERY_MS = 200
const UNLIMITED = Number.MAX_SAFE_INTEGER

export interface EpisodeProgress {
  itemId: string
  bytesDone: number
  bytesTotal: number | null
}

export interface Queue {
  /** Why jobs are queued with none running. */
  waitingFor: Observable<WaitReason | null>
  /** Of the one episode that is downloading. It is not stored, since an interrupted download starts again from zero. */
  progress: Observable<EpisodeProgress | null>
  /** The queue starts no job before `open` or after `close`; those that are running go on. */
  open(): void
  close(): void
  /** Resolves once the queue has acted on every change so far, however busy later ones keep it. */
  advance(): Promise<void>
  /** Resolves when nothing is running or can start. */
  whenIdle(): Promise<void>
}

interface Parts extends Pick<Device, 'network' | 'clock'> {
  db: Database
  settings: SettingsService
  cache: Cache
  articles: ArticleDownloads
  media: MediaDownloads
  report(error: unknown): void
}

/** The stored rows say what should happen, and the queue follows them: to add or cancel a job, change its row. */
export function createQueue({ db, settings, cache, articles, media, network, clock, report }: Parts): Queue {
  const waitingFor = createStore<WaitReason | null>(null)
  const progress = createStore<EpisodeProgress | null>(null)
  const running = new Map<string, { job: Download; controller: AbortController; ended: Promise<void> }>()
  const currentWait = (): NetworkWait | null => networkWait(network.get(), settings.get())
  const awaitingStep: (() => void)[] = []
  let isOpen = false
  let isOverLimit = false
  let retryAt = 0
  let cancelRetryTimer: Unsubscribe | undefined

  async function perform(job: Download, signal: AbortSignal): Promise<void> {
    const item = await getItem(db, job.itemId)
    if (!item) return
    if (job.type === 'article') return articles.run(job, item, signal)
    if (job.type === 'image') return media.runImage(job, item, signal)
    let shownAt = -Infinity
    return media.runEpisode(job, item, signal, (bytesDone, bytesTotal) => {
      if (signal.aborted || Math.abs(clock.now() - shownAt) < PROGRESS_EVERY_MS) return
      shownAt = clock.now()
      progress.set({ itemId: item.id, bytesDone, bytesTotal })
    })
  }

  async function run(job: Download, controller: AbortController): Promise<void> {
    try {
      await perform(job, controller.signal)
    } catch (error) {
      // A job that was stopped, or that lost its network, is left active and so is queued again at no cost.
      await network.check().catch(report)
      const wasInterrupted = controller.signal.aborted || isHeldBy(currentWait(), job)
      if (!wasInterrupted) await moveDownload(db, job, afterFailure(job, problemOf(error), clock.now()))
    } finally {
      controller.abort()
      running.delete(job.id)
      if (job.type === 'episode') progress.set(null)
    }
    void advance()
  }

  /** Stops what may no longer run, and queues again what is marked active but is not, as after a restart. */
  async function followRows(isPaused: boolean): Promise<void> {
    const active = await activeJobs(db)
    for (const [id, { controller }] of running) {
      const row = active.find((job) => job.id === id)
      if (!row || isPaused || isHeldBy(currentWait(), row)) controller.abort()
    }
    for (const job of active) if (!running.has(job.id)) await moveDownload(db, job, { state: 'queued' })
  }

  function conditions(roomBytes: number): Conditions {
    const episodesAllowed = [...running.values()].every(({ job }) => job.type !== 'episode')
    return { now: clock.now(), networkAllowed: currentWait() === null, episodesAllowed, roomBytes }
  }

  /** The next job that may run, with room made for it. */
  async function takeNext(): Promise<Download | null> {
    const reserved = [...running.values()].reduce((sum, { job }) => sum + (job.bytesTotal ?? 0), 0)
    const needs = (job: Download): number => reserved + (job.bytesTotal ?? 0) + 1
    const first = await nextJob(db, conditions(UNLIMITED))
    if (!first || needs(first) <= (await cache.freeBytes())) return first
    const reachable = await cache.reachableBytes()
    const fitting = await nextJob(db, conditions(reachable - reserved))
    if (fitting && needs(fitting) <= reachable) await cache.makeRoom(needs(fitting))
    return fitting
  }

  async function start(queued: Download): Promise<void> {
    // A change of network is missed while the app is suspended.
    await network.check().catch(report)
    if (!(await moveDownload(db, queued, { state: 'active' })) || !isOpen || isHeldBy(currentWait(), queued)) return
    const job: Download = { ...queued, state: 'active' }
    const controller = new AbortController()
    running.set(job.id, { job, controller, ended: run(job, controller).catch(report) })
  }

  async function whyWaiting(isPaused: boolean): Promise<WaitReason | null> {
    if (running.size > 0 || !(await hasQueuedJobs(db))) return null
    if (isPaused) return 'paused'
    const inTime = (roomBytes: number): Promise<Download | null> => nextJob(db, { ...conditions(roomBytes), now: UNLIMITED })
    if (network.get() === 'offline' || !(await inTime(UNLIMITED))) return currentWait()
    const fitting = await inTime(await cache.reachableBytes())
    if (!fitting) return 'space'
    return fitting.retryAt > 0 ? 'retry' : null
  }

  async function step(): Promise<void> {
    const isPaused = await readNote(db, 'downloadsPaused')
    await followRows(isPaused)
    await cache.sweep()
    isOverLimit = !(await cache.makeRoom(0))
    // Read before jobs are chosen, or a retry that fell due in between would be neither started nor waited for.
    retryAt = await nextRetryAt(db, clock.now())
    cancelRetryTimer?.()
    cancelRetryTimer = isOpen && retryAt > 0 ? clock.after(retryAt - clock.now(), () => void advance()) : undefined

    // A place that comes free meanwhile is left to the next step, so that quick jobs cannot keep this one from ending.
    for (let places = JOBS_AT_ONCE - running.size; places > 0 && isOpen && !isPaused && network.get() !== 'offline'; places--) {
      const queued = await takeNext()
      if (!queued) break
      await start(queued)
    }
    waitingFor.set(await whyWaiting(isPaused))
  }

  const advance = coalesce(async () => {
    const answered = awaitingStep.splice(0)
    await step().catch(report)
    answered.forEach((resolve) => resolve())
  })

  function stopHeldJobs(): void {
    for (const { job, controller } of running.values()) if (isHeldBy(currentWait(), job)) controller.abort()
    void advance()
  }

  function concernsQueue(topic: Topic): boolean {
    // Android stops the retry timer off screen, where any other event has to do instead.
    if (topic === 'downloads' || (retryAt > 0 && retryAt <= clock.now())) return true
    // An item that is read, unstarred or taken out of Up next may now be evicted.
    return (isOverLimit || waitingFor.get() === 'space') && (topic === 'items' || topic === 'upNext')
  }

  db.onChange((topics) => topics.some(concernsQueue) && void advance())
  network.subscribe(stopHeldJobs)
  settings.subscribe(stopHeldJobs)

  return {
    waitingFor,
    progress,
    advance() {
      void advance()
      return new Promise((resolve) => awaitingStep.push(resolve))
    },
    open() {
      isOpen = true
      void advance()
    },
    close() {
      isOpen = false
    },
    async whenIdle() {
      await advance()
      while (running.size > 0) {
        await Promise.race([...running.values()].map(({ ended }) => ended))
        await advance()
      }
    }
  }
}
