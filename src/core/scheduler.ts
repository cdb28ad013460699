import type { Database } from './db/database'
import { listFeeds } from './db/feeds'
import { upgradeItems } from './db/upgrade'
import type { Backups } from './exchange/backup/backups'
import { followShowOptions } from './offline/automatic'
import type { Cache } from './offline/cache'
import type { Packer } from './offline/packer'
import type { Queue } from './offline/queue'
import type { OlderPages } from './feeds/olderPages'
import type { Refresher } from './feeds/refresh'
import { isDue, nextFetchAt } from './feeds/schedule'
import type { SettingsService } from './settings/settings'
import type { CheckedClock } from '@/src/types/clock'
import type { Device, Unsubscribe } from '@/src/types/device'
import type { FeedScope } from '@/src/types/lists'
import type { Feed, Problem } from '@/src/types/records'
import { originOf } from '@/src/utils/address'
import { MINUTE } from '@/src/utils/time'

import type { Notifications } from './feeds/notifications'
import type { CleanUp } from './library/cleanUp'

// Android allows a background run ten minutes, and iOS does not say, so news comes first and downloads take what is left.
const BACKGROUND_REFRESH_TIME = 2 * MINUTE
const BACKGROUND_TIME = 8 * MINUTE
const CHECK_EVERY = MINUTE

export interface Scheduler {
  refreshProgress: Refresher['progress']
  /** Fetches every feed of a scope now, whatever its backoff. */
  refresh(scope: FeedScope): Promise<void>
  /** The same, for someone who is watching. Gives the reason if feeds could not be asked at all, and without a network leaves them due. */
  refreshByHand(scope: FeedScope): Promise<Problem | null>
  refreshDue(): Promise<void>
  /** Keeps feeds fresh and downloads going for as long as the interface is mounted. */
  runInForeground(): Unsubscribe
  /** One whole run of the system's background task. */
  runInBackground(): Promise<void>
}

interface Parts extends Pick<Device, 'network' | 'onScreen' | 'background'> {
  db: Database
  /** Unlike `network`, this is not offline on a network that leads nowhere. */
  systemNetwork: Device['network']
  settings: SettingsService
  refresher: Refresher
  notifications: Notifications
  olderPages: OlderPages
  queue: Queue
  cache: Cache
  cleanUp: CleanUp
  packer: Packer
  backups: Backups
  joinSavedLinks(): Promise<void>
  clock: CheckedClock
  report(error: unknown): void
}

export function createScheduler(parts: Parts): Scheduler {
  const { db, settings, refresher, notifications, queue, cache, cleanUp, packer, backups, clock, network, onScreen, background, report } =
    parts
  let hasInterface = false
  /** The feeds of a refresh by hand that found no network. */
  const owed = new Set<string>()
  let recovery: Promise<void> | undefined

  /** Tidies up after the last run of the app, which may have been killed. */
  const recover = (): Promise<void> => (recovery ??= cache.reconcile().then(cleanUp.finishDeletions).catch(report))
  const announce = (): Promise<void> => notifications.announce().catch(report)

  async function refreshFeeds(feeds: Feed[], deadline?: number): Promise<void> {
    const dueAt = (feed: Feed): number => nextFetchAt(feed, settings.get(), network.get())
    feeds.sort((one, other) => dueAt(one) - dueAt(other))
    await refresher.refresh(feeds, deadline)
    if (network.get() !== 'offline') feeds.forEach(({ id }) => owed.delete(id))
    // A call that joined a longer refresh leaves the one notification to that.
    if (!refresher.progress.get()) await parts.joinSavedLinks().catch(report).then(announce)
    // A page that fails is tried again at the next refresh, and the show's list gives the reason.
    for (const { id, isSerial } of feeds) if (isSerial) await parts.olderPages.loadBeginning(id).catch(() => 0)
    if (feeds.length > 0) await followShowOptions(db, clock.trustedNow())
  }

  async function refreshDue(deadline?: number): Promise<void> {
    const feeds = await listFeeds(db, { kind: 'all' })
    const due = feeds.filter((feed) => owed.has(feed.id) || isDue(feed, settings.get(), network.get(), clock.now()))
    await refreshFeeds(due, deadline)
    await packer.topUp()
  }

  async function refreshByHand(scope: FeedScope): Promise<Problem | null> {
    if (network.get() === 'offline') await network.check()
    const feeds = await listFeeds(db, scope)
    await refreshFeeds(feeds)
    if (network.get() === 'offline') {
      feeds.forEach(({ id }) => owed.add(id))
      return { code: parts.systemNetwork.get() === 'offline' ? 'offline' : 'noInternet' }
    }
    const waiting = (await listFeeds(db, scope)).find(({ restUntil }) => (restUntil ?? 0) > clock.now())
    return waiting?.restUntil ? { code: 'askedToWait', value: waiting.restUntil, origin: originOf(waiting.url) } : null
  }

  function runInForeground(): Unsubscribe {
    let cancelTimer: Unsubscribe | undefined
    let scheduledMinutes = 0

    function catchUp(): void {
      cancelTimer?.()
      if (!hasInterface || !onScreen.get()) return
      cancelTimer = clock.after(CHECK_EVERY, catchUp)
      refreshDue().catch(report)
      void cleanUp.pruneIfDue().then(queue.wake, report).then(backups.saveIfDue)
    }

    function resumeOnScreen(): void {
      if (!onScreen.get()) return
      queue.open()
      void network.check().catch(report).then(catchUp)
    }

    function schedule(): void {
      if (settings.get().refreshMinutes === scheduledMinutes) return
      scheduledMinutes = settings.get().refreshMinutes
      background.runEvery(scheduledMinutes).catch(report)
    }

    hasInterface = true
    const subscriptions = [
      onScreen.subscribe(resumeOnScreen),
      network.subscribe(catchUp),
      settings.subscribe(schedule),
      notifications.watch()
    ]
    schedule()
    resumeOnScreen()
    void recover()
    upgradeItems(db, () => clock.yieldToScreen().then(() => hasInterface)).catch(report)
    return () => {
      hasInterface = false
      cancelTimer?.()
      subscriptions.forEach((unsubscribe) => unsubscribe())
    }
  }

  /** Waits for work, but not past a time. */
  function waitUntil(time: number, work: Promise<void>): Promise<void> {
    return new Promise((resolve, reject) => void work.then(resolve, reject).finally(clock.after(time - clock.now(), resolve)))
  }

  async function runInBackground(): Promise<void> {
    const startedAt = clock.now()
    try {
      await network.check()
      const refreshed = refreshDue(startedAt + BACKGROUND_REFRESH_TIME).catch(report)
      // A feed that is still coming in by then holds up neither the others' news nor their downloads.
      await waitUntil(startedAt + BACKGROUND_REFRESH_TIME, refreshed)
      await announce()
      await recover()
      await cleanUp.pruneIfDue()
      queue.open()
      await waitUntil(startedAt + BACKGROUND_TIME, refreshed.then(queue.whenIdle))
      await backups.saveIfDue()
    } finally {
      // The system is about to end the process, which must not find a transaction open.
      if (!hasInterface) queue.close()
      await db.drain()
    }
  }

  db.onChange((topics) => topics.includes('played') && followShowOptions(db, clock.trustedNow()).catch(report))

  return {
    refreshProgress: refresher.progress,
    refresh: async (scope) => refreshFeeds(await listFeeds(db, scope)),
    refreshByHand,
    refreshDue: () => refreshDue(),
    runInForeground,
    runInBackground
  }
}
