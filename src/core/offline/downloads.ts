import type { Db } from '@/src/core/db/database'
import { allowDownloads, cancelDownloads, queueDownloads, stopDownloads } from '@/src/core/db/downloads'
import { readNote, writeNote } from '@/src/core/db/notes'
import type { SettingsService } from '@/src/core/settings/settings'
import type { Network } from '@/src/types/device'
import { type Item, PRIORITY } from '@/src/types/records'

import type { Cache } from './cache'
import type { Queue } from './queue'
import { networkWait, type WaitReason } from './rules'

/** What the user can ask of the download queue. */
export interface Downloads extends Pick<Queue, 'waitingFor' | 'progress' | 'whenIdle'> {
  /** False when the item would take the cache over its limit even after eviction, so that the user has to be asked. */
  hasRoomFor(item: Item): Promise<boolean>
  /** Downloads items by hand, or retries what failed of them. */
  request(itemIds: string[], options?: { overLimit: boolean }): Promise<void>
  /** What a new request would have to wait for. */
  holdUp(): Promise<WaitReason | null>
  /** Cancels jobs, and deletes what they have downloaded. */
  remove(itemIds: string[]): Promise<void>
  /** Cancels what has yet to arrive, and keeps the rest. */
  stop(itemIds: string[]): Promise<void>
  /** Lets these jobs, or with null all that are waiting, use the present network. For an unidentified one the answer is remembered. */
  allowNetwork(itemIds: string[] | null): Promise<void>
  allowOverLimit(itemIds: string[] | null): Promise<void>
  setPaused(paused: boolean): Promise<void>
}

interface Parts {
  db: Db
  queue: Queue
  cache: Cache
  settings: SettingsService
  network: Network
}

export function createDownloads({ db, queue, cache, settings, network }: Parts): Downloads {
  return {
    waitingFor: queue.waitingFor,
    progress: queue.progress,
    whenIdle: queue.whenIdle,

    async hasRoomFor({ enclosureBytes }) {
      const bytes = enclosureBytes ?? 0
      return bytes < (await cache.freeBytes()) || bytes < (await cache.reachableBytes())
    },

    request: (itemIds, options) =>
      db.transaction(async (tx) => {
        await queueDownloads(tx, itemIds, PRIORITY.manual)
        if (options?.overLimit) await allowDownloads(tx, itemIds, 'anySize')
      }),

    holdUp: async () => ((await readNote(db, 'downloadsPaused')) ? 'paused' : networkWait(network.get(), settings.get())),

    remove: (itemIds) => cancelDownloads(db, itemIds),

    stop: (itemIds) => stopDownloads(db, itemIds, PRIORITY.manual),

    allowNetwork: (itemIds) =>
      network.get() === 'unknown' ? settings.update({ trustUnknownNetwork: true }) : allowDownloads(db, itemIds, 'anyNetwork'),

    allowOverLimit: (itemIds) => allowDownloads(db, itemIds, 'anySize'),

    async setPaused(paused) {
      await writeNote(db, 'downloadsPaused', paused)
      db.announce('downloads')
    }
  }
}
