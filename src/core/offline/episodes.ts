import type { Db } from '@/src/core/db/database'
import { attachFile } from '@/src/core/db/files'
import { finishTransfer, recordPartial } from '@/src/core/db/transfers'
import { type Answer, type Http, requestFor } from '@/src/core/http/client'
import { type FileVersion, isSameFile, nameOfVersion, rangeOf, readAtLeast } from '@/src/core/http/ranges'
import type { Logins } from '@/src/core/settings/logins'
import type { CheckedClock } from '@/src/types/clock'
import type { Device } from '@/src/types/device'
import type { Transfer, TransferProgress } from '@/src/types/downloads'
import type { Item } from '@/src/types/records'
import { Failure, problemOf } from '@/src/utils/failure'
import { hashText } from '@/src/utils/hash'
import { LIMITS, MEGABYTE } from '@/src/utils/limits'

import { createAppender } from './appender'
import { followShowOptions } from './automatic'
import { type Cache, PARTIAL_FOLDER } from './cache'
import { BYTES_TO_JUDGE, mediaExtension } from './fileTypes'
import { watchPace } from './pace'
import { NoRoom } from './rules'

// Shows that insert adverts can serve two files under one validator, so the end of a partial file is fetched again and compared.
const OVERLAP = 512
// A file of unknown length is given room in steps.
const ROOM_STEP = MEGABYTE / 2

/** What the queue lets one attempt do, and wants to hear from it. */
export interface Attempt {
  signal: AbortSignal
  allowsCellular: boolean
  giveUp(error: unknown): void
  /** Sets room aside for all that this attempt adds. False when the cache limit does not allow it. */
  reserve(bytes: number): Promise<boolean>
  onProgress(progress: TransferProgress): void
  /** Reports how many bytes a failed attempt added to the partial file. */
  onGain(bytes: number): void
  /** The system has taken the transfer over, and schedules it itself. */
  onHandedOver(): void
}

export interface EpisodeParts extends Pick<Device, 'downloader' | 'files' | 'onScreen'> {
  db: Db
  clock: CheckedClock
  http: Http
  logins: Logins
  cache: Cache
}

/**
 * One attempt at an episode's file. The first goes through the system's downloader, which lasts off screen. Our own client takes
 * over to resume, which the system would do without checking the file, and for a login, which it might carry to another host.
 */
export async function downloadEpisode(parts: EpisodeParts, transfer: Transfer, item: Item, attempt: Attempt): Promise<void> {
  const { db, http, logins, cache, downloader, files, clock } = parts
  const { signal } = attempt
  const path = `${PARTIAL_FOLDER}/${transfer.id}`
  const login = await logins.of(item.feedId)
  const bytesOnDisk = async (): Promise<number> => (await files.size(path)) ?? 0
  const bytesBefore = await bytesOnDisk()
  let version: FileVersion = transfer
  let isRestarted = false
  /** What this attempt has brought. Null until the server has answered. */
  let bytesDone: number | null = null
  let roomFor = 0
  const writer = createAppender(files, path)

  function extensionOf(head: Uint8Array): string {
    const extension = mediaExtension(head.subarray(0, BYTES_TO_JUDGE), item.enclosureType ?? '')
    if (!extension) throw new Failure('wrongFileType')
    return extension
  }

  async function makeRoomFor(bytes: number): Promise<void> {
    roomFor = bytes
    if (bytes > LIMITS.episodeMb * MEGABYTE) throw new Failure('tooLarge', LIMITS.episodeMb)
    if (await attempt.reserve(bytes - (isRestarted ? 0 : bytesBefore))) return
    // The queue passes over it until there is this much room.
    if (bytes !== version.bytesTotal) version = { bytesTotal: bytes, validator: null }
    throw new NoRoom()
  }

  async function startAfresh(found: FileVersion): Promise<void> {
    await files.remove(path)
    isRestarted = bytesBefore > 0
    version = found
    await recordPartial(db, transfer.id, path, 0, version)
  }

  function onProgress(bytes: number): void {
    bytesDone = bytes - (isRestarted ? 0 : bytesBefore)
    if (bytes > roomFor) makeRoomFor(bytes + ROOM_STEP).catch(attempt.giveUp)
    attempt.onProgress({ bytesDone: bytes, bytesTotal: version.bytesTotal })
  }

  async function throughSystem(): Promise<void> {
    const probe = await http.stream(transfer.url, { headers: { Range: 'bytes=0-0' }, signal }, async (answer) => answer)
    await startAfresh(rangeOf(probe))
    await makeRoomFor(version.bytesTotal ?? 0)
    const download = (watch: { signal: AbortSignal; heard?(): void }): Promise<void> =>
      downloader.download({
        ...requestFor(probe.url),
        path,
        version: nameOfVersion(version),
        signal: watch.signal,
        allowsCellular: attempt.allowsCellular,
        onProgress(bytes, bytesTotal) {
          watch.heard?.()
          if (bytesTotal && bytesTotal !== version.bytesTotal) version = { bytesTotal, validator: null }
          onProgress(bytes)
        }
      })
    if (!downloader.runsWhileSuspended) return http.supervise(probe.url, signal, download)
    attempt.onHandedOver()
    await download({ signal })
  }

  async function receive(answer: Answer, start: number): Promise<void> {
    const range = rangeOf(answer)
    bytesDone = 0
    const head = await readAtLeast(answer, range.start === 0 ? BYTES_TO_JUDGE : OVERLAP)
    if (range.start === 0) {
      // Judged first, so that a login page does not cost the partial file.
      extensionOf(head)
      await startAfresh(range)
    } else {
      const tail = range.start === start && isSameFile(range, version) ? await files.readBytes(path, start, OVERLAP) : null
      if (!tail?.every((byte, index) => byte === head[index])) throw new Failure('fileChanged')
    }
    await makeRoomFor(version.bytesTotal ?? 0)
    let received = range.start && bytesBefore
    for (let part: Uint8Array | null = head.subarray(range.start && OVERLAP); part; part = await answer.next()) {
      await writer.append(part)
      onProgress((received += part.length))
    }
  }

  async function throughClient(): Promise<void> {
    const start = version.validator ? Math.max(0, bytesBefore - OVERLAP) : 0
    const headers = start > 0 && version.validator ? { Range: `bytes=${start}-`, 'If-Range': version.validator } : undefined
    await http.stream(transfer.url, { headers, login, signal }, (answer) => receive(answer, start)).finally(writer.close)
  }

  const stopWatching = watchPace(parts, () => bytesDone, attempt.giveUp)
  try {
    const hasLogin = 'Authorization' in requestFor(transfer.url, login).headers
    await (hasLogin || bytesBefore > 0 || transfer.attempts > 0 ? throughClient() : throughSystem())
    const bytes = await bytesOnDisk()
    if (bytes === 0 || bytes < (version.bytesTotal ?? 0)) throw new Failure('cutShort')
    // After a repair the item that had this id may go by another, and still have its file.
    const name = `${item.id}-${hashText(transfer.url)}.${extensionOf(await files.readBytes(path, 0, BYTES_TO_JUDGE))}`
    await makeRoomFor(bytes)
    await cache.add({ role: 'media', name, bytes, write: (finalPath) => files.move(path, finalPath) }, async (tx, finalPath) => {
      await finishTransfer(tx, transfer, () => attachFile(tx, item.id, 'media', finalPath))
      await followShowOptions(tx, clock.trustedNow())
    })
  } catch (error) {
    const { code, value } = problemOf(error)
    const isWorthless =
      ['fileChanged', 'tooLarge', 'diskFull'].includes(code) ||
      (code === 'status' && value === 416) ||
      (code === 'wrongFileType' && !!bytesDone)
    if (isWorthless) version = { bytesTotal: null, validator: null }
    if (!nameOfVersion(version)) await files.remove(path)
    const bytes = await bytesOnDisk()
    if (!isRestarted) attempt.onGain(bytes - bytesBefore)
    await recordPartial(db, transfer.id, path, bytes, version)
    throw error
  } finally {
    stopWatching()
  }
}
