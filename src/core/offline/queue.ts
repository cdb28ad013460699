import { Mutex } from 'async-mutex'

import type { Database, Topic } from '@/src/core/db/database'
import { hasQueuedDownloads } from '@/src/core/db/downloadLists'
import { readNote } from '@/src/core/db/notes'
import { type Conditions, nextRetryAt, nextTransfers, waitingTransfers } from '@/src/core/db/transfers'
import type { SettingsService } from '@/src/core/settings/settings'
import type { Device, Observable, Unsubscribe } from '@/src/types/device'
import { type NetworkWait, PRIORITY, type Transfer, type TransferProgress, type WaitReason } from '@/src/types/downloads'
import { coalesce } from '@/src/utils/coalesce'
import { Failure } from '@/src/utils/failure'
import { createEmitter, createStore } from '@/src/utils/observable'

import type { Cache } from './cache'
import type { FetchPart } from './parts'
import { createRetries } from './retries'
import { mustWait, networkWait, NoRoom } from './rules'
import { AT_ONCE, hasSlot, PER_SITE, takenSlots } from './slots'

const PROGRESS_EVERY_MS = 200

export interface Queue {
  /** Why downloads are queued with none running. */
  waitingFor: Observable<WaitReason | null>
  /** Of each episode that is arriving, by its item's id. */
  progress: Observable<ReadonlyMap<string, TransferProgress>>
  activeIds(): string[]
  /** Tells once of items that the user asked for and the cache limit has no room for. */
  onNoRoom(listener: (itemIds: string[]) => void): Unsubscribe
  /** The queue starts nothing before `open` or after `close`; what is running goes on. */
  open(): void
  close(): void
  /** Looks again for what may start or be evicted, since time alone can change that. */
  wake(): void
  /** Resolves when nothing is running or can start. */
  whenIdle(): Promise<void>
}

interface Parts extends Pick<Device, 'network' | 'clock'> {
  db: Database
  settings: SettingsService
  cache: Cache
  fetchPart: FetchPart
  report(error: unknown): void
}

interface Running {
  transfer: Transfer
  controller: AbortController
  allowsCellular: boolean
  reservedBytes: number
  takesSlot: boolean
  ended?: Promise<void>
}

/** The stored transfers say what should happen, and the queue follows them: to add or cancel one, change its row. */
export function createQueue({ db, settings, cache, fetchPart, network, clock, report }: Parts): Queue {
  const waitingFor = createStore<WaitReason | null>(null)
  const progress = createStore<ReadonlyMap<string, TransferProgress>>(new Map())
  const noRoom = createEmitter<string[]>()
  const retries = createRetries(db, clock)
  const running = new Set<Running>()
  const toldOfNoRoom = new Set<string>()
  const reserving = new Mutex()
  let isOpen = false
  let isOverLimit = false
  let retryAt = 0
  let cancelRetryTimer: Unsubscribe | undefined

  const currentWait = (): NetworkWait | null => networkWait(network.get(), settings.get())
  const allowsCellular = ({ anyNetwork }: Transfer): boolean => anyNetwork || !settings.get().wifiOnly
  const reservedBytes = (): number => [...running].reduce((sum, each) => sum + each.reservedBytes, 0)
  const inSlots = (): Transfer[] => [...running].flatMap(({ transfer, takesSlot }) => (takesSlot ? transfer : []))

  function tellOfNoRoom(transfers: Transfer[]): void {
    const untold = transfers.filter(({ id, priority }) => priority === PRIORITY.manual && !toldOfNoRoom.has(id))
    untold.forEach(({ id }) => toldOfNoRoom.add(id))
    if (untold.length > 0) noRoom.emit([...new Set(untold.map(({ itemId }) => itemId))])
  }

  async function reserve(own: Running, bytes: number): Promise<boolean> {
    const needed = reservedBytes() - own.reservedBytes + bytes
    const fits = needed <= (await cache.freeBytes()) || (needed <= (await cache.reachableBytes()) && (await cache.makeRoom(needed)))
    if (fits || own.transfer.anySize) own.reservedBytes = bytes
    return fits || own.transfer.anySize
  }

  async function run(own: Running): Promise<void> {
    const { transfer, controller } = own
    let [gainedBytes, shownAt, reasonToGiveUp]: [number, number, unknown] = [0, -Infinity, undefined]
    try {
      await fetchPart(transfer, {
        signal: controller.signal,
        allowsCellular: own.allowsCellular,
        reserve: (bytes) => reserving.runExclusive(() => reserve(own, bytes)),
        onGain: (bytes) => (gainedBytes = bytes),
        giveUp(reason) {
          if (!controller.signal.aborted) reasonToGiveUp = reason
          controller.abort()
        },
        onProgress(now) {
          if (controller.signal.aborted || Math.abs(clock.now() - shownAt) < PROGRESS_EVERY_MS) return
          shownAt = clock.now()
          progress.set(new Map(progress.get()).set(transfer.itemId, now))
        },
        onHandedOver() {
          own.takesSlot = false
          void advance()
        }
      })
      retries.recordSuccess(transfer)
    } catch (thrown) {
      const error = reasonToGiveUp ?? thrown
      // What the user or the network stopped stays queued at no cost.
      const wasStopped = (controller.signal.aborted && !reasonToGiveUp) || mustWait(currentWait(), own.transfer)
      if (error instanceof NoRoom) tellOfNoRoom([own.transfer])
      else if (!wasStopped) await retries.recordFailure(transfer, error, gainedBytes)
      if (!wasStopped && !(error instanceof Failure || error instanceof NoRoom)) report(error)
    } finally {
      controller.abort()
      running.delete(own)
      if (transfer.part === 'media') progress.set(new Map([...progress.get()].filter(([itemId]) => itemId !== transfer.itemId)))
      db.announce('transfers')
    }
    void advance()
  }

  /** Stops what may no longer run. */
  async function followRows(isPaused: boolean): Promise<void> {
    const started = [...running]
    const rows =
      started.length > 0 && !isPaused
        ? await waitingTransfers(
            db,
            started.map(({ transfer }) => transfer.id)
          )
        : []
    for (const own of started) {
      const row = rows.find(({ id }) => id === own.transfer.id)
      own.transfer = row ?? own.transfer
      // A transfer that the system runs has to start again when its permission for mobile data changes.
      const hasNewTerms = !own.takesSlot && own.allowsCellular !== allowsCellular(own.transfer)
      if (!row || hasNewTerms || mustWait(currentWait(), row)) own.controller.abort()
    }
  }

  function startable(more: Pick<Conditions, 'now' | 'roomBytes'>): Promise<Transfer[]> {
    const wait = currentWait()
    const conditions: Conditions = {
      network: wait === null ? 'free' : wait === 'offline' ? 'none' : 'allowed',
      running: [...running].map(({ transfer }) => transfer),
      ...takenSlots(inSlots()),
      now: clock.now(),
      ...more
    }
    return nextTransfers(db, conditions, PER_SITE, AT_ONCE)
  }

  /** Weighing what could be evicted is slow, so an episode that needs it waits until nothing else is running. */
  async function startableWithinLimit(): Promise<Transfer[]> {
    const roomBytes = (await cache.freeBytes()) - reservedBytes()
    const small = await startable({ roomBytes: Math.max(roomBytes, 1) })
    if (small.length > 0) return roomBytes > 0 || (await cache.makeRoom(reservedBytes() + 1)) ? small : startable({ roomBytes: 0 })
    return running.size > 0 || (await startable({})).length === 0 ? [] : startable({ roomBytes: await cache.reachableBytes() })
  }

  async function startMore(): Promise<void> {
    const transfers = await startableWithinLimit()
    // A change of network is missed while the app is suspended.
    if (transfers.length > 0) await network.check().catch(report)
    for (const transfer of transfers) {
      const isTwin = transfer.url !== '' && [...running].some((other) => other.transfer.url === transfer.url)
      if (!isOpen || isTwin || mustWait(currentWait(), transfer) || !hasSlot(transfer, inSlots())) continue
      const own: Running = {
        transfer,
        controller: new AbortController(),
        allowsCellular: allowsCellular(transfer),
        reservedBytes: 0,
        takesSlot: true
      }
      running.add(own)
      own.ended = run(own).catch(report)
    }
    if (transfers.length > 0) db.announce('transfers')
  }

  async function whyWaiting(isPaused: boolean): Promise<WaitReason | null> {
    if (running.size > 0 || !(await hasQueuedDownloads(db))) return null
    if (isPaused) return 'paused'
    if ((await startable({ now: undefined })).length === 0) return currentWait()
    const due = isOpen ? await startable({}) : []
    if (due.length === 0) return 'retry'
    if ((await startable({ roomBytes: await cache.reachableBytes() })).length > 0) return null
    tellOfNoRoom(due)
    return 'space'
  }

  async function step(): Promise<void> {
    const isPaused = await readNote(db, 'downloadsPaused')
    await followRows(isPaused)
    await cache.sweep()
    isOverLimit = !(await cache.makeRoom(0))
    // Read before transfers are chosen, or a retry that fell due in between would be neither started nor waited for.
    retryAt = await nextRetryAt(db, clock.now())
    cancelRetryTimer?.()
    cancelRetryTimer = isOpen && retryAt > 0 ? clock.after(retryAt - clock.now(), wake) : undefined
    if (isOpen && !isPaused) await startMore()
    waitingFor.set(await whyWaiting(isPaused))
  }

  const advance = coalesce(() => step().catch(report))
  const wake = (): void => void advance()

  function followNetwork(): void {
    for (const { transfer, controller } of running) if (mustWait(currentWait(), transfer)) controller.abort()
    wake()
  }

  function concernsQueue(topic: Topic): boolean {
    // Android stops the retry timer off screen, where any other event has to do instead.
    if (topic === 'downloads' || (retryAt > 0 && retryAt <= clock.now())) return true
    // An item that is read, unstarred or taken out of Up next may now be evicted.
    return (isOverLimit || waitingFor.get() === 'space') && (topic === 'items' || topic === 'upNext')
  }

  db.onChange((topics) => topics.some(concernsQueue) && wake())
  network.subscribe(followNetwork)
  settings.subscribe(followNetwork)

  return {
    waitingFor,
    progress,
    wake,
    onNoRoom: noRoom.subscribe,
    activeIds: () => [...running].map(({ transfer }) => transfer.itemId),
    open() {
      isOpen = true
      wake()
    },
    close() {
      isOpen = false
    },
    async whenIdle() {
      await advance()
      while (running.size > 0) {
        await Promise.race([...running].map(({ ended }) => ended))
        await advance()
      }
    }
  }
}
