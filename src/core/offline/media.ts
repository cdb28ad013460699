import { sanitizeArticle } from '@/src/core/articles/sanitize'
import type { Db } from '@/src/core/db/database'
import { finishDownload, storedImages } from '@/src/core/db/downloads'
import { getBody } from '@/src/core/db/texts'
import { type Http, requestFor } from '@/src/core/http/client'
import type { EpisodeExtras } from '@/src/core/playback/extras'
import type { Logins } from '@/src/core/settings/logins'
import type { Device, Transfer } from '@/src/types/device'
import type { Download, Item } from '@/src/types/records'
import { Failure } from '@/src/utils/failure'
import { hashText } from '@/src/utils/hash'
import { LIMITS, MEGABYTE } from '@/src/utils/limits'

import { picturesFor } from './articles'
import { trimEpisodes } from './automatic'
import type { Cache } from './cache'
import { BYTES_TO_JUDGE, imageExtension, mediaExtension } from './fileTypes'

export interface MediaDownloads {
  runImage(job: Download, item: Item, signal: AbortSignal): Promise<void>
  runEpisode(job: Download, item: Item, signal: AbortSignal, onProgress: Transfer['onProgress']): Promise<void>
}

interface Parts extends Pick<Device, 'downloader' | 'files' | 'clock'> {
  db: Db
  http: Http
  logins: Logins
  cache: Cache
  extras: EpisodeExtras
}

interface Streaming extends Pick<Transfer, 'url' | 'path' | 'signal'>, Partial<Pick<Transfer, 'onProgress'>> {
  limitMb: number
}

export function createMediaDownloads({ db, http, logins, cache, extras, downloader, files }: Parts): MediaDownloads {
  /** Streams a file to disk, and gives its first bytes. */
  async function stream(item: Item, { url, path, signal, limitMb, onProgress }: Streaming): Promise<Uint8Array> {
    const request = requestFor(url, await logins.of(item.feedId))
    let promisedBytes = 0
    await http.supervise(request.url, signal, (watch) =>
      downloader.download({
        ...request,
        path,
        signal: watch.signal,
        onProgress(bytesDone, bytesTotal) {
          watch.heard()
          promisedBytes = bytesTotal ?? 0
          if (Math.max(bytesDone, promisedBytes) > limitMb * MEGABYTE) watch.giveUp(new Failure('tooLarge', limitMb))
          onProgress?.(bytesDone, bytesTotal)
        }
      })
    )
    if (((await files.size(path)) ?? 0) < promisedBytes) throw new Failure('cutShort')
    return files.readFirstBytes(path, BYTES_TO_JUDGE)
  }

  function named(stem: string, extension: string | null): string {
    if (!extension) throw new Failure('wrongFileType')
    return `${stem}.${extension}`
  }

  /** Takes the file of another download that has the same picture. */
  async function shareImage(job: Download): Promise<boolean> {
    const [stored] = await storedImages(db, [job.url])
    if (!stored || (await files.size(stored.path)) === null) return false
    return db.transaction(async (tx) => (await storedImages(tx, [job.url])).length > 0 && finishDownload(tx, job, stored))
  }

  return {
    async runImage(job, item, signal) {
      if (await shareImage(job)) return
      await cache.add(
        'image',
        async (path) =>
          named(hashText(job.url), imageExtension(await stream(item, { url: job.url, path, signal, limitMb: LIMITS.imageMb }))),
        async (path) => void (await finishDownload(db, job, { path }))
      )
    },

    async runEpisode(job, item, signal, onProgress) {
      const body = await getBody(db, item.id)
      if (!body) return
      const pictures = await picturesFor(db, item, sanitizeArticle(body.contentHtml ?? '', body.baseUrl))
      await cache.add(
        'episode',
        async (path) => {
          await extras.load(item, signal)
          const head = await stream(item, { url: item.enclosureUrl ?? '', path, signal, onProgress, limitMb: Infinity })
          return named(item.id, mediaExtension(head, item.enclosureType ?? ''))
        },
        (path) =>
          db.transaction(async (tx) => {
            await finishDownload(tx, job, { path, ...pictures })
            await trimEpisodes(tx)
          })
      )
    }
  }
}
