import { Mutex } from 'async-mutex'

import type { Db } from '@/src/core/db/database'
import { cancelDownloads, forgetFiles } from '@/src/core/db/downloads'
import { evictableBytes, listFiles, nextToEvict, registerFile, storageUsed, unregisterFiles } from '@/src/core/db/files'
import type { SettingsService } from '@/src/core/settings/settings'
import type { Files } from '@/src/types/device'
import type { DownloadType } from '@/src/types/records'
import { chunks } from '@/src/utils/chunks'
import { MEGABYTE } from '@/src/utils/limits'

const FOLDERS: Record<DownloadType, string> = { article: 'articles', episode: 'episodes', image: 'images' }
const PARTIAL_FOLDER = 'partial'
const FILES_PER_STEP = 50

export interface Cache {
  /**
   * Adds a file. `write` fills a temporary file and gives its final name; only then is the file moved into place,
   * and `claim` called to attach it to a download. A file that nothing claims goes in the next sweep.
   */
  add(type: DownloadType, write: (partialPath: string) => Promise<string>, claim: (path: string) => Promise<void>): Promise<void>
  /** Deletes the files that no download uses. */
  sweep(): Promise<void>
  /** Compares the disk with the database, for files that vanished or that a killed app left half written. */
  reconcile(): Promise<void>
  /** Negative when the cache is over its limit. */
  freeBytes(): Promise<number>
  /** The room that there would be after evicting all that may go, these items apart. */
  reachableBytes(sparedIds?: string[]): Promise<number>
  /** Evicts the oldest read, unstarred downloads until this much is free. False when too little may go. */
  makeRoom(bytes: number): Promise<boolean>
}

export function createCache({ db, files, settings }: { db: Db; files: Files; settings: SettingsService }): Cache {
  // Keeps a sweep from taking a file that has been moved into place but not yet claimed.
  const disk = new Mutex()
  const beingWritten = new Set<string>()
  let partialCount = 0

  const freeBytes = async (): Promise<number> => settings.get().cacheLimitMb * MEGABYTE - (await storageUsed(db)).totalBytes

  function sweep(): Promise<void> {
    return disk.runExclusive(async () => {
      for (const paths of chunks(await listFiles(db, 'unused'), FILES_PER_STEP)) {
        for (const path of paths) await files.remove(path)
        await unregisterFiles(db, paths)
      }
    })
  }

  return {
    sweep,
    freeBytes,
    reachableBytes: async (sparedIds = []) => (await freeBytes()) + (await evictableBytes(db, sparedIds)),

    async add(type, write, claim) {
      const partialPath = `${PARTIAL_FOLDER}/${++partialCount}`
      beingWritten.add(partialPath)
      try {
        await files.remove(partialPath)
        const path = `${FOLDERS[type]}/${await write(partialPath)}`
        await disk.runExclusive(async () => {
          await registerFile(db, { path, type, bytes: (await files.size(partialPath)) ?? 0 })
          await files.move(partialPath, path)
          await claim(path)
        })
      } finally {
        await files.remove(partialPath)
        beingWritten.delete(partialPath)
      }
    },

    reconcile: () =>
      disk.runExclusive(async () => {
        const used = new Set(await listFiles(db, 'used'))
        const onDisk = new Set((await Promise.all([PARTIAL_FOLDER, ...Object.values(FOLDERS)].map((folder) => files.list(folder)))).flat())
        for (const path of onDisk) if (!used.has(path) && !beingWritten.has(path)) await files.remove(path)
        const vanished = [...used].filter((path) => !onDisk.has(path))
        await forgetFiles(db, vanished)
      }),

    async makeRoom(bytes) {
      while ((await freeBytes()) < bytes) {
        const evicted = await db.transaction(async (tx) => {
          const itemId = await nextToEvict(tx)
          if (itemId) await cancelDownloads(tx, [itemId])
          return itemId
        })
        if (!evicted) return false
        await sweep()
      }
      return true
    }
  }
}
