import type { Files, PickedFile } from '@/src/types/device'

import { readBackup } from './read'
import type { Contents } from './write'

/** The backups in the app's documents, in the order in which they are merged into a new database. The system's backup skips `local`. */
export const STORED = {
  /** What could still be read from a damaged database. */
  rescued: 'local/rescued.jsonl',
  /** The automatic backup, when it is too large for the system's. */
  large: 'local/automatic.jsonl',
  carried: 'backup/automatic.jsonl'
} as const

export const UNFINISHED = 'local/unfinished.jsonl'

export const FOR_THIS_DEVICE: Contents = { whole: 'heldOrDownloaded', texts: true, pastMarks: false, onDevice: true }

/** Writes a file under a name that nothing reads, and gives its size. */
export async function writeUnfinished(documents: Files, texts: AsyncIterable<string>): Promise<number> {
  const encoder = new TextEncoder()
  await documents.remove(UNFINISHED)
  try {
    for await (const text of texts) await documents.append(UNFINISHED, encoder.encode(text))
  } catch (error) {
    await documents.remove(UNFINISHED)
    throw error
  }
  return (await documents.size(UNFINISHED)) ?? 0
}

export async function openStored(documents: Files, path: string): Promise<PickedFile | null> {
  const size = await documents.size(path)
  return size === null ? null : { size, bytes: (start = 0, count = size) => documents.readBytes(path, start, count) }
}

export async function openAutomatic(documents: Files): Promise<PickedFile | null> {
  return (await openStored(documents, STORED.large)) ?? openStored(documents, STORED.carried)
}

/** When the automatic backup was made. Null when there is none that can be read. */
export async function automaticBackupTime(documents: Files): Promise<number | null> {
  try {
    const file = await openAutomatic(documents)
    if (file) for await (const { records } of readBackup(file)) if (records[0]?.type === 'header') return records[0].madeAt
    return null
  } catch {
    return null
  }
}
