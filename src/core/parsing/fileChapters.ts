import type { Chapter } from '@/src/types/records'
import { MEGABYTE } from '@/src/utils/limits'

import { inOrder, MOST_CHAPTERS } from './chapters'

/** The library asks for a few bytes at a time, and each read of a phone's file is slow. */
const BLOCK_BYTES = 64 * 1024
const OPTIONS = {
  includeChapters: true,
  skipCovers: true,
  skipPostHeaders: true,
  maxChapterCount: MOST_CHAPTERS,
  maxMemoryAllocation: 32 * MEGABYTE
}

export interface MediaFile {
  size: number
  read(start: number, count: number): Promise<Uint8Array>
}

/** The chapters inside an MP3 or MP4 file. A damaged file has none, and one that cannot be read fails. */
export async function readFileChapters({ size, read }: MediaFile): Promise<Chapter[]> {
  const { parseBlob } = await import('music-metadata')
  let block: { start: number; bytes: Uint8Array } = { start: 0, bytes: new Uint8Array() }
  let lastRead = Promise.resolve(block.bytes)

  async function readRange(start: number, end: number): Promise<ArrayBuffer> {
    if (start < block.start || end > block.start + block.bytes.length) {
      lastRead = lastRead.then(() =>
        start < size ? read(start, Math.min(Math.max(end - start, BLOCK_BYTES), size - start)) : new Uint8Array()
      )
      block = { start, bytes: await lastRead }
    }
    return new Uint8Array(block.bytes.subarray(start - block.start, end - block.start)).buffer
  }

  const blob = { size, type: '', slice: (start: number, end: number) => ({ arrayBuffer: () => readRange(start, end) }) }
  const parsed = await parseBlob(blob as Blob, OPTIONS).catch(() => null)
  await lastRead
  return inOrder(parsed?.format.chapters?.map(({ start, timeScale, title }) => ({ startSec: start / (timeScale || 1), title })) ?? [])
}
