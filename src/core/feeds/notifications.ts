import { Mutex } from 'async-mutex'

import type { Database, Topic } from '@/src/core/db/database'
import { notifyingFeedIds } from '@/src/core/db/feeds'
import { readNote, writeNote } from '@/src/core/db/notes'
import { countAnnounced, dropStaleUnseen, markAnnounced, markSeen } from '@/src/core/db/unseen'
import type { Device, Observable, PermissionState, Unsubscribe } from '@/src/types/device'
import type { ListQuery } from '@/src/types/lists'
import { coalesce } from '@/src/utils/coalesce'
import { createStore } from '@/src/utils/observable'

const CAN_LOWER_COUNT: Topic[] = ['items', 'removals', 'subscriptions']

/** The one notification, which counts the new items that the user has not yet seen listed. */
export interface Notifications {
  /** Null until the system has said. */
  permission: Observable<PermissionState | null>
  requestPermission(): Promise<void>
  /** Sends it, if anything has arrived since it was last sent. */
  announce(): Promise<void>
  /** Call when a list is in front of the user. */
  markListed(list: ListQuery, arrivedBy: number): Promise<void>
  /** While the app is on screen, keeps the count true, and asks for permission when a feed comes to need it. */
  watch(): Unsubscribe
}

interface Parts extends Pick<Device, 'notifier' | 'onScreen'> {
  db: Database
  report(error: unknown): void
}

export function createNotifications({ db, notifier, onScreen, report }: Parts): Notifications {
  const permission = createStore<PermissionState | null>(null)
  const lock = new Mutex()
  let feedsAskedFor = new Set<string>()

  async function update(withArrivals: boolean): Promise<void> {
    const { count, hasNews, shown } = await db.transaction(async (tx) => {
      await dropStaleUnseen(tx)
      const [shown, earlier] = [await readNote(tx, 'announced'), await countAnnounced(tx)]
      const count = withArrivals ? await markAnnounced(tx).then(() => countAnnounced(tx)) : earlier
      // Noted before it is sent and lowered only afterwards, so that a killed app never forgets a notification.
      if (count > earlier) await writeNote(tx, 'announced', count)
      return { count, hasNews: count > earlier, shown }
    })
    if (hasNews) {
      if ((await notifier.permissionState()) === 'granted') await notifier.notifyNewItems(count)
    } else if (count < shown) {
      if (count === 0) await notifier.withdraw()
      // Off screen, a correction would sound like news.
      else if (!onScreen.get()) return
      else if (await notifier.isShowing()) await notifier.notifyNewItems(count)
      await writeNote(db, 'announced', count)
    }
  }

  const correct = coalesce(() => lock.runExclusive(async () => void ((await readNote(db, 'announced')) > 0 && (await update(false)))))
  const requestPermission = async (): Promise<void> => permission.set(await notifier.requestPermission())

  // A switch, a new subscription, a restored backup and a library that the system brought from another phone all end up here.
  const checkPermission = coalesce(async () => {
    const feedIds = await notifyingFeedIds(db)
    const isNewlyNeeded = feedIds.some((id) => !feedsAskedFor.has(id))
    feedsAskedFor = new Set(feedIds)
    permission.set(await notifier.permissionState())
    if (isNewlyNeeded && permission.get() === 'unasked') await requestPermission()
  })

  function follow(topics = CAN_LOWER_COUNT): void {
    if (!onScreen.get()) return
    if (topics.includes('subscriptions')) checkPermission().catch(report)
    if (topics.some((topic) => CAN_LOWER_COUNT.includes(topic))) correct().catch(report)
  }

  return {
    permission,
    requestPermission,
    announce: () => lock.runExclusive(() => update(true)),
    markListed: (list, arrivedBy) => markSeen(db, list, arrivedBy).then(correct),
    watch() {
      const subscriptions = [onScreen.subscribe(() => follow()), db.onChange(follow)]
      follow()
      return () => subscriptions.forEach((unsubscribe) => unsubscribe())
    }
  }
}
