import { Mutex } from 'async-mutex'

import { checkTables, countUserData } from '@/src/core/db/backups'
import type { Database } from '@/src/core/db/database'
import { readNote, writeNote } from '@/src/core/db/notes'
import type { Files } from '@/src/types/device'
import type { Recovery } from '@/src/types/records'
import { problemOf } from '@/src/utils/failure'
import type { Gestures } from '@/src/utils/gestures'
import { MEGABYTE } from '@/src/utils/limits'
import { DAY, HOUR } from '@/src/utils/time'

import { restoreBackup, type RestorerParts } from './restore'
import { automaticBackupTime, FOR_THIS_DEVICE, openStored, STORED, UNFINISHED, writeUnfinished } from './stored'
import { type Contents, writeBackup } from './write'

// Android drops the whole backup of an app that holds over 25 MB.
const MOST_BYTES_CARRIED = 20 * MEGABYTE
const WITHOUT_TEXTS: Contents = { whole: 'held', texts: false, pastMarks: false, onDevice: false }
// After an import or a pack, a day would be too long to wait.
const GROWTH_WORTH_A_BACKUP = 1.1

export interface AutomaticBackup {
  /** Never fails: nobody asked for it, so an error is only logged, and it is tried again in an hour. */
  saveIfDue(): Promise<void>
  /** Fills a database that is new from the backups on the device. Gives the outcome at each start until it is forgotten, since this may run off screen. */
  recover(onProgress: (share: number) => void): Promise<Recovery | null>
  forgetRecovery(): Promise<void>
  /** Keeps the file as it is while it is read. */
  whileUnchanged<Result>(work: () => Promise<Result>): Promise<Result>
}

export interface AutomaticParts extends RestorerParts {
  db: Database
  documents: Files
  gestures: Gestures
  log(error: unknown): void
}

export function createAutomaticBackup(parts: AutomaticParts): AutomaticBackup {
  const { db, documents, clock, gestures, log } = parts
  // Nobody waits for this backup, so it leaves the database to whatever the user has just tapped.
  const unhurried = { ...parts, clock: { ...clock, yieldToScreen: gestures.whenStill } }
  const lock = new Mutex()
  let failedAt = -Infinity

  async function save(): Promise<void> {
    if ((await writeUnfinished(documents, writeBackup(unhurried, FOR_THIS_DEVICE))) > MOST_BYTES_CARRIED) {
      await documents.move(UNFINISHED, STORED.large)
      await writeUnfinished(documents, writeBackup(unhurried, WITHOUT_TEXTS))
      await documents.move(UNFINISHED, STORED.carried)
    } else {
      await documents.move(UNFINISHED, STORED.carried)
      await documents.remove(STORED.large)
    }
  }

  async function saveIfDue(): Promise<void> {
    const [now, last, count] = [clock.now(), await readNote(db, 'backup'), await countUserData(db)]
    const isDue = count > (last?.count ?? 0) * GROWTH_WORTH_A_BACKUP || (!!last && Math.abs(now - last.madeAt) >= DAY)
    if (!isDue || Math.abs(now - failedAt) < HOUR) return
    await checkTables(db, gestures.whenStill)
    await save()
    await writeNote(db, 'backup', { ...last, madeAt: now, count })
    db.announce('backup')
  }

  return {
    whileUnchanged: (work) => lock.runExclusive(work),

    saveIfDue: () =>
      lock.runExclusive(saveIfDue).catch((error) => {
        failedAt = clock.now()
        log(error)
      }),

    async recover(onProgress) {
      // Without the note, this database neither made the backups that are here, nor has it taken them in to the end.
      const last = await readNote(db, 'backup')
      if (last) return last.recovery ?? null
      const files = (await Promise.all(Object.values(STORED).map((path) => openStored(documents, path)))).filter((file) => !!file)
      if (files.length === 0) return null
      const recovery = { isWhole: true, backupAt: await automaticBackupTime(documents) }
      onProgress(0)
      for (const [index, file] of files.entries()) {
        const terms = { withSettings: false, isOwn: true, onProgress: (share: number) => onProgress((index + share) / files.length) }
        // There is nothing here to spoil, so a damaged file is taken as far as it can be read.
        await restoreBackup(parts, file, terms).catch((error) => {
          if (problemOf(error).code !== 'notBackup') throw error
          recovery.isWhole = false
          log(error)
        })
      }
      await writeNote(db, 'backup', { madeAt: 0, count: 0, recovery })
      await documents.remove(STORED.rescued)
      return recovery
    },

    forgetRecovery: () =>
      lock.runExclusive(async () => {
        const last = await readNote(db, 'backup')
        await writeNote(db, 'backup', last && { ...last, recovery: undefined })
      })
  }
}
