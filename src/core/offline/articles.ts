import { Mutex } from 'async-mutex'

import { extractArticle } from '@/src/core/articles/extract'
import { type Article, sanitizeArticle } from '@/src/core/articles/sanitize'
import { isCutOff, isRicher, isSameStory, isTeaser } from '@/src/core/articles/teaser'
import type { Db } from '@/src/core/db/database'
import { finishDownload, type Outcome, queuePictures, requestText } from '@/src/core/db/downloads'
import { getFeed } from '@/src/core/db/feeds'
import { getBody, saveExtras } from '@/src/core/db/texts'
import type { Http } from '@/src/core/http/client'
import { htmlToText } from '@/src/core/parsing/text'
import type { Logins } from '@/src/core/settings/logins'
import type { Files } from '@/src/types/device'
import type { Download, Item } from '@/src/types/records'
import { Failure } from '@/src/utils/failure'
import type { Gestures } from '@/src/utils/gestures'
import { hashText } from '@/src/utils/hash'
import { LIMITS } from '@/src/utils/limits'

import type { Cache } from './cache'

export interface ArticleDownloads {
  /** Saves the feed's text if it is whole, and otherwise the page's. */
  run(job: Download, item: Item, signal: AbortSignal): Promise<void>
  /** Fetches and saves the page's text at once, for someone who is waiting to read it. Its pictures join the queue. */
  loadFullText(item: Item): Promise<void>
  saveFullText(item: Item, article: Article): Promise<void>
}

interface Parts {
  db: Db
  http: Http
  logins: Logins
  files: Files
  cache: Cache
  gestures: Gestures
}

/** The pictures that an item needs offline: those in its text, its row's, and its feed's artwork. */
export async function picturesFor(db: Db, item: Item, { imageUrls }: Article): Promise<Omit<Outcome, 'path'>> {
  const artwork = (await getFeed(db, item.feedId))?.imageUrl
  return {
    imageUrls: [item.imageUrl, ...imageUrls.slice(0, LIMITS.imagesPerArticle), artwork].flatMap((url) => url ?? []),
    remark: imageUrls.length > LIMITS.imagesPerArticle ? { code: 'tooManyImages', value: LIMITS.imagesPerArticle } : undefined
  }
}

export function createArticleDownloads({ db, http, logins, files, cache, gestures }: Parts): ArticleDownloads {
  const extracting = new Mutex()

  /** Null when the feed's text is all there is. Fails when there should be more, and the page does not give it. */
  async function fetchFullText(item: Item, feedHtml: string | null, signal?: AbortSignal): Promise<Article | null> {
    if (!item.link) return null
    const page = await http.get(item.link, { limitMb: LIMITS.pageMb, login: await logins.of(item.feedId), signal })
    // Readability cannot yield, so it waits until no finger would feel it.
    const article = await extracting.runExclusive(() => gestures.whenStill().then(() => extractArticle(page)))
    if (article && isRicher(article.html, feedHtml)) return article
    if (isCutOff(feedHtml) && !(article && isSameStory(article.html, feedHtml))) throw new Failure('noArticle')
    return null
  }

  function save(item: Item, article: Article, isExtracted: boolean, findJob: (tx: Db) => Promise<Download | null>): Promise<void> {
    return cache.add(
      'article',
      (partialPath) => files.writeText(partialPath, article.html).then(() => `${item.id}-${hashText(article.html)}.html`),
      (path) =>
        db.transaction(async (tx) => {
          const job = await findJob(tx)
          const isKept = job && (await finishDownload(tx, job, { path, ...(await picturesFor(tx, item, article)) }))
          if (isKept && isExtracted) await saveExtras(tx, item.id, { fullText: htmlToText(article.html) })
        })
    )
  }

  function saveFullText(item: Item, article: Article): Promise<void> {
    return save(item, article, true, (tx) => requestText(tx, item.id))
  }

  return {
    saveFullText,

    async run(job, item, signal) {
      const body = await getBody(db, item.id)
      if (!body) return
      const feedText = sanitizeArticle(body.contentHtml ?? '', body.baseUrl)
      let extracted: Article | null = null
      try {
        if (isTeaser(body.contentHtml)) extracted = await fetchFullText(item, body.contentHtml, signal)
      } catch (error) {
        // The feed's text may be all there is, as with a comic, so its pictures do not wait for the page.
        if (!signal.aborted) await queuePictures(db, job, feedText.imageUrls.slice(0, LIMITS.imagesPerArticle))
        throw error
      }
      await save(item, extracted ?? feedText, !!extracted, async () => job)
    },

    async loadFullText(item) {
      const article = await fetchFullText(item, (await getBody(db, item.id))?.contentHtml ?? null)
      if (!article) throw new Failure('noArticle')
      await saveFullText(item, article)
    }
  }
}
