import * as v from 'valibot'

import { createDecoder } from '@/src/core/parsing/decode'
import type { PickedFile } from '@/src/types/device'
import { Failure } from '@/src/utils/failure'

import * as format from './format'

const BYTES_PER_STEP = 128 * 1024
const OPENING = new RegExp(`^\\s*\\{\\s*"format"\\s*:\\s*"${format.FORMAT}"\\s*,\\s*"version"\\s*:\\s*(\\d+)`)

const FirstLine = v.pipe(v.string(), v.parseJson(), format.HeaderSchema)
const LaterLine = v.pipe(v.string(), v.parseJson(), v.variant('type', [format.ItemSchema, format.FeedSchema]))

/** Takes a file's text in pieces, and adds each record that they complete to its list. */
export type RecordReader = (text: string, isLast: boolean) => void

function createLineReader(records: format.BackupRecord[]): RecordReader {
  let [unfinished, checksum, hasEnded] = ['', '', false]
  return (text, isLast) => {
    const lines = text.split(/[\r\n]/)
    lines[0] = unfinished + lines[0]
    if (lines[0].length > format.LONGEST_RECORD) throw new Failure('notBackup')
    unfinished = isLast ? '' : (lines.pop() ?? '')
    for (const line of lines.filter(Boolean)) {
      if (hasEnded) throw new Failure('notBackup')
      hasEnded = line.startsWith('{"type":"end"') && line === format.lastLine(checksum)
      if (!hasEnded) records.push(checksum ? format.checked(LaterLine, line) : format.checked(FirstLine, line))
      checksum = format.nextChecksum(checksum, line)
    }
    if (isLast && !hasEnded) throw new Failure('notBackup')
  }
}

async function readerFor(opening: string, records: format.BackupRecord[]): Promise<RecordReader> {
  const version = Number(OPENING.exec(opening)?.[1])
  if (version === format.VERSION) return createLineReader(records)
  if (version === 1) return (await import('./version1')).createVersion1Reader(records)
  throw new Failure(version > format.VERSION ? 'newerBackup' : 'notBackup')
}

/** A backup of any version, a few records at a time, with the share of the file that has been read. It is sound only if this ends. */
export async function* readBackup(file: PickedFile): AsyncGenerator<{ records: format.BackupRecord[]; share: number }> {
  const first = await file.bytes(0, BYTES_PER_STEP)
  const decode = createDecoder({ bytes: first, charset: 'utf-8' })
  const records: format.BackupRecord[] = []
  let read: RecordReader | undefined
  for (let start = 0, isLast = false; !isLast; start += BYTES_PER_STEP) {
    isLast = start + BYTES_PER_STEP >= file.size
    const text = decode(start === 0 ? first : await file.bytes(start, BYTES_PER_STEP), isLast)
    read ??= await readerFor(text, records)
    try {
      read(text, isLast)
    } finally {
      // The records ahead of any damage are given before it is reported.
      yield { records: records.splice(0), share: isLast ? 1 : (start + BYTES_PER_STEP) / file.size }
    }
  }
}
