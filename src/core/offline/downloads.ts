import { Mutex } from 'async-mutex'

import type { Db } from '@/src/core/db/database'
import { allowDownloads, requestDownloads, setCancelled, withoutMedia } from '@/src/core/db/downloads'
import { readNote, writeNote } from '@/src/core/db/notes'
import { downloadOwners } from '@/src/core/db/sharedDownloads'
import type { SettingsService } from '@/src/core/settings/settings'
import type { Device } from '@/src/types/device'
import { PRIORITY, type WaitReason } from '@/src/types/downloads'

import type { Cache } from './cache'
import type { Queue } from './queue'
import { networkWait } from './rules'

/** What the user can ask of the download queue. */
export interface Downloads extends Pick<Queue, 'waitingFor' | 'progress' | 'activeIds' | 'onNoRoom' | 'whenIdle'> {
  /** Downloads items by hand. */
  request(itemIds: string[], options?: { anyNetwork: boolean }): Promise<void>
  /** Asks again for the parts that downloads lack. */
  retry(itemIds: string[]): Promise<void>
  /** What a new request would have to wait for. */
  reasonToWait(): Promise<WaitReason | null>
  /** Cancels what has yet to arrive, and keeps the rest. Gives the function that undoes it. */
  cancel(itemIds: string[]): Promise<() => Promise<void>>
  /** Deletes downloads, whole or not. */
  remove(itemIds: string[]): Promise<void>
  /** Lets these downloads, or with null all that wait now, use the present network. For an unidentified one the answer is remembered. */
  allowNetwork(itemIds: string[] | null): Promise<void>
  allowOverLimit(itemIds: string[] | null): Promise<void>
  setPaused(paused: boolean): Promise<void>
}

interface Parts extends Pick<Device, 'network' | 'clock'> {
  db: Db
  queue: Queue
  cache: Cache
  settings: SettingsService
}

export function createDownloads({ db, queue, cache, settings, network, clock }: Parts): Downloads {
  const { waitingFor, progress, activeIds, onNoRoom, whenIdle } = queue
  // Deleting takes several steps, and must not take along what is asked for meanwhile.
  const deleting = new Mutex()
  return {
    ...{ waitingFor, progress, activeIds, onNoRoom, whenIdle },

    async request(itemIds, options) {
      await deleting.waitForUnlock()
      await db.transaction(async (tx) => {
        const ids = await downloadOwners(tx, itemIds)
        await requestDownloads(tx, ids, { priority: PRIORITY.manual, now: clock.now() })
        if (options?.anyNetwork) await allowDownloads(tx, ids, 'anyNetwork')
      })
    },

    retry: async (itemIds) =>
      requestDownloads(db, itemIds, { priority: PRIORITY.manual, now: clock.now(), textOnlyIds: await withoutMedia(db, itemIds) }),

    reasonToWait: async () => ((await readNote(db, 'downloadsPaused')) ? 'paused' : networkWait(network.get(), settings.get())),

    async cancel(itemIds) {
      await setCancelled(db, itemIds, clock.now())
      return () => setCancelled(db, itemIds, null)
    },

    remove: (itemIds) => deleting.runExclusive(async () => cache.remove(await downloadOwners(db, itemIds))),

    allowNetwork: (itemIds) =>
      network.get() === 'unknown' ? settings.update({ trustUnknownNetwork: true }) : allowDownloads(db, itemIds, 'anyNetwork'),

    allowOverLimit: (itemIds) => allowDownloads(db, itemIds, 'anySize'),

    async setPaused(paused) {
      await writeNote(db, 'downloadsPaused', paused)
      db.announce('downloads')
    }
  }
}
