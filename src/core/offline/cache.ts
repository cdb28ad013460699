import { Semaphore } from 'async-mutex'

import type { Db } from '@/src/core/db/database'
import { removeDownloads } from '@/src/core/db/downloads'
import { filesOnlyOf, forgetFiles, listFiles, registerFile, storageUsed, unregisterFiles } from '@/src/core/db/files'
import { evictableBytes, nextToEvict } from '@/src/core/db/retention'
import type { SettingsService } from '@/src/core/settings/settings'
import type { CheckedClock } from '@/src/types/clock'
import type { Files } from '@/src/types/device'
import type { FileRole } from '@/src/types/downloads'
import { chunks } from '@/src/utils/chunks'
import { problemOf } from '@/src/utils/failure'
import { MEGABYTE } from '@/src/utils/limits'

const FOLDERS: Record<FileRole, string> = { text: 'articles', media: 'episodes', picture: 'images' }
export const PARTIAL_FOLDER = 'partial'
const FILES_PER_STEP = 50
const WRITES_AT_ONCE = 16

export interface NewFile {
  role: FileRole
  name: string
  bytes: number
  /** Puts the whole file at its path. */
  write(path: string): Promise<void>
}

export interface Cache {
  /** Adds a file, and has `attach` give it to a download. One that is given to none goes in the next sweep. */
  add(file: NewFile, attach: (db: Db, path: string) => Promise<void>): Promise<void>
  /** Deletes items' downloads, on a full disk too. */
  remove(itemIds: string[]): Promise<void>
  /** Deletes the files that no download uses. */
  sweep(): Promise<void>
  /** Compares the disk with the database, for files that vanished or that a killed app left unrecorded. */
  reconcile(): Promise<void>
  /** Negative when the cache is over its limit. */
  freeBytes(): Promise<number>
  /** The room that there would be after evicting all that may go, these items apart. */
  reachableBytes(sparedIds?: string[]): Promise<number>
  /** Evicts the oldest read downloads that are not held until this much is free. False when too little may go. */
  makeRoom(bytes: number): Promise<boolean>
}

interface Parts {
  db: Db
  files: Files
  settings: SettingsService
  clock: CheckedClock
}

export function createCache({ db, files, settings, clock }: Parts): Cache {
  const writes = new Semaphore(WRITES_AT_ONCE)
  /** Keeps a sweep from taking a file that has been written but not yet attached. */
  const betweenWrites = (work: () => Promise<void>): Promise<void> => writes.runExclusive(work, WRITES_AT_ONCE)
  /** Files that are gone, though their rows may not be. */
  let unrecorded: string[] = []

  const freeBytes = async (): Promise<number> => settings.get().cacheLimitMb * MEGABYTE - (await storageUsed(db)).totalBytes

  async function sweep(): Promise<void> {
    if (unrecorded.length > 0) await forgetFiles(db, unrecorded).then(() => (unrecorded = []))
    if ((await listFiles(db, 'unused')).length === 0) return
    await betweenWrites(async () => {
      for (const paths of chunks(await listFiles(db, 'unused'), FILES_PER_STEP)) {
        for (const path of paths) await files.remove(path)
        await unregisterFiles(db, paths)
      }
    })
  }

  return {
    sweep,
    freeBytes,
    reachableBytes: async (sparedIds = []) => (await freeBytes()) + (await evictableBytes(db, clock.trustedNow(), sparedIds)),

    add: ({ role, name, bytes, write }, attach) =>
      writes.runExclusive(async () => {
        const path = `${FOLDERS[role]}/${name}`
        // A text or a picture is named by its content or address, and another download may be using it.
        const isNew = role === 'media' || (await files.size(path)) !== bytes
        try {
          if (isNew) await write(path)
          await db.transaction((tx) => registerFile(tx, { path, role, bytes }).then(() => attach(tx, path)))
        } catch (error) {
          if (isNew) await files.remove(path)
          throw error
        }
      }),

    async remove(itemIds) {
      await removeDownloads(db, itemIds).catch(async (error) => {
        if (problemOf(error).code !== 'diskFull') throw error
        // The database cannot be written until the files have made room.
        unrecorded = unrecorded.concat(await filesOnlyOf(db, itemIds))
        for (const path of unrecorded) await files.remove(path)
        await removeDownloads(db, itemIds)
      })
      await sweep()
    },

    reconcile: () =>
      betweenWrites(async () => {
        const partials = await files.list(PARTIAL_FOLDER)
        const onDisk = new Set([partials, ...(await Promise.all(Object.values(FOLDERS).map((folder) => files.list(folder))))].flat())
        const used = new Set(await listFiles(db, 'used'))
        for (const path of onDisk) if (!used.has(path)) await files.remove(path)
        for (const path of partials)
          if (used.has(path)) await registerFile(db, { path, role: 'media', bytes: (await files.size(path)) ?? 0 })
        const vanished = [...used].filter((path) => !onDisk.has(path))
        await forgetFiles(db, vanished)
      }),

    async makeRoom(bytes) {
      while ((await freeBytes()) < bytes) {
        const evicted = await db.transaction(async (tx) => {
          const itemId = await nextToEvict(tx, clock.trustedNow())
          if (itemId) await removeDownloads(tx, [itemId])
          return itemId
        })
        if (!evicted) return false
        await sweep()
      }
      return true
    }
  }
}
