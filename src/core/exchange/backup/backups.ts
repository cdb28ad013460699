import type { PickedFile, Sharing } from '@/src/types/device'
import { Failure } from '@/src/utils/failure'
import { LIMITS, MEGABYTE } from '@/src/utils/limits'

import { type AutomaticBackup, type AutomaticParts, createAutomaticBackup } from './automatic'
import { readBackup } from './read'
import { restoreBackup } from './restore'
import { automaticBackupTime, openAutomatic } from './stored'
import { type Contents, writeBackup } from './write'

const FOR_ANY_DEVICE: Contents = { whole: 'held', texts: true, pastMarks: true, onDevice: false }

type OnProgress = (share: number) => void

/** A file that has been read to its end and found sound. */
export interface CheckedBackup {
  file: PickedFile
  /** Version 1 does not say. */
  madeAt: number | null
}

export interface Backups extends Pick<AutomaticBackup, 'saveIfDue' | 'recover' | 'forgetRecovery'> {
  exportAll(): Promise<void>
  /** Checks a file that the user picks; null for none. */
  pick(onProgress?: OnProgress): Promise<CheckedBackup | null>
  restore(backup: CheckedBackup, onProgress?: OnProgress): Promise<void>
  /** When the automatic backup was made, if there is one. */
  automaticTime(): Promise<number | null>
  restoreAutomatic(onProgress?: OnProgress): Promise<void>
}

/** So that no file is handed out which would be refused later. */
async function* withinLimit(texts: AsyncIterable<string>): AsyncGenerator<string> {
  const encoder = new TextEncoder()
  let bytes = 0
  for await (const text of texts) {
    bytes += encoder.encode(text).length
    if (bytes > LIMITS.backupMb * MEGABYTE) throw new Failure('tooLarge', LIMITS.backupMb)
    yield text
  }
}

export function createBackups(parts: AutomaticParts & { sharing: Sharing }): Backups {
  const { sharing, documents, clock } = parts
  const { whileUnchanged, ...automatic } = createAutomaticBackup(parts)

  /** Reads the whole file, so that a damaged one is refused before anything changes. */
  async function check(file: PickedFile, onProgress?: OnProgress): Promise<CheckedBackup> {
    let madeAt: number | null = null
    for await (const { records, share } of readBackup(file)) {
      if (records[0]?.type === 'header') madeAt = records[0].madeAt
      onProgress?.(share)
      await clock.yieldToScreen()
    }
    return { file, madeAt }
  }

  return {
    ...automatic,
    automaticTime: () => automaticBackupTime(documents),

    exportAll: () =>
      sharing.exportFile({
        name: `haversack-backup-${new Date(clock.now()).toISOString().slice(0, 10)}.jsonl`,
        mimeType: 'application/octet-stream',
        parts: withinLimit(writeBackup(parts, FOR_ANY_DEVICE))
      }),

    async pick(onProgress) {
      const file = await sharing.pickFile()
      if (file && file.size > LIMITS.backupMb * MEGABYTE) throw new Failure('tooLarge', LIMITS.backupMb)
      return file && check(file, onProgress)
    },

    restore: ({ file }, onProgress = () => {}) => restoreBackup(parts, file, { withSettings: true, isOwn: false, onProgress }),

    restoreAutomatic: (onProgress = () => {}) =>
      whileUnchanged(async () => {
        const file = await openAutomatic(documents)
        if (!file) throw new Failure('notBackup')
        await check(file)
        await restoreBackup(parts, file, { withSettings: true, isOwn: true, onProgress })
      })
  }
}
