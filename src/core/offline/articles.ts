import { Mutex } from 'async-mutex'

import { type Article, sanitizeArticle } from '@/src/core/articles/sanitize'
import { DetailsOnly, fetchLinkedPage, fetchStory, type PageSource, shapeOf } from '@/src/core/articles/story'
import { isReadable } from '@/src/core/db/candidates'
import type { Db } from '@/src/core/db/database'
import { changeDownloads, requestDownloads, withoutMedia } from '@/src/core/db/downloads'
import { getFeed } from '@/src/core/db/feeds'
import { attachFile, forgetTextTransfers, pathOf } from '@/src/core/db/files'
import { getItem, type ItemContent, updateContents } from '@/src/core/db/items'
import { getBody, saveExtras } from '@/src/core/db/texts'
import { addParts, finishTransfer, type WantedPart } from '@/src/core/db/transfers'
import type { Http } from '@/src/core/http/client'
import { PAGE_REQUEST } from '@/src/core/http/documents'
import { htmlToText } from '@/src/core/parsing/text'
import type { Logins } from '@/src/core/settings/logins'
import type { Device } from '@/src/types/device'
import { PRIORITY, type Priority, type Transfer } from '@/src/types/downloads'
import type { Item, ItemBody } from '@/src/types/records'
import { problemOf } from '@/src/utils/failure'
import type { Gestures } from '@/src/utils/gestures'
import { hashText } from '@/src/utils/hash'
import { LIMITS } from '@/src/utils/limits'

import type { Cache } from './cache'
import { detailsFrom, recordingAt } from './linkDetails'

/** A saved link's text comes with its item, as the page describes that. */
type Text = Article & { described?: ItemContent & Item }

export interface ArticleDownloads {
  /** Stores the feed's text if it is whole, and queues the item's other parts. */
  runText(transfer: Transfer, item: Item): Promise<void>
  runPage(transfer: Transfer, item: Item, signal: AbortSignal): Promise<void>
  /** Fetches and saves the page's text at once, for someone who is waiting to read it. False when the page holds no more than the feed gave. */
  loadFullText(item: Item): Promise<boolean>
  saveFullText(item: Item, article: Article, priority?: Priority): Promise<void>
}

interface Parts extends Pick<Device, 'files' | 'clock'> {
  db: Db
  http: Http
  logins: Logins
  cache: Cache
  gestures: Gestures
}

const feedTextOf = ({ contentHtml, baseUrl }: ItemBody): Article => sanitizeArticle(contentHtml ?? '', baseUrl)

/** It is a saved link, of which only its page can tell. */
const isBareLink = ({ feedId, contentHtml }: Item & ItemBody): boolean => feedId === null && !contentHtml

/** The page that an item's text has to come from, if the feed's is not whole. */
function pageOf(post: Item & ItemBody, { priority }: Transfer): WantedPart | null {
  const { kind, pageUrl } = shapeOf(post)
  if (!pageUrl) return kind === 'teaser' ? { part: 'page', url: '', error: { code: 'noPage' } } : null
  if (kind === 'video') return { part: 'page', url: pageUrl, error: isBareLink(post) ? undefined : { code: 'videoElsewhere' } }
  // Reading a summary is not asking for its page.
  return { part: 'page', url: pageUrl, error: priority === PRIORITY.viewed ? { code: 'noPage' } : undefined }
}

/** The pictures that an item needs offline: its row's, those in its text, and its feed's artwork. */
async function picturesOf(db: Db, item: Item, { imageUrls }: Article): Promise<WantedPart[]> {
  const artwork = (await getFeed(db, item.feedId))?.imageUrl
  const limit = LIMITS.imagesPerArticle
  const parts: (WantedPart | false)[] = [
    !!item.imageUrl && item.imageUrl !== artwork && { part: 'picture', url: item.imageUrl },
    ...imageUrls.slice(0, limit).map((url): WantedPart => ({ part: 'picture', url })),
    imageUrls.length > limit && { part: 'picture', url: imageUrls[limit], error: { code: 'tooManyImages', value: limit } },
    !!artwork && { part: 'artwork', url: artwork }
  ]
  return parts.filter((part) => !!part)
}

function guidesOf({ chaptersUrl, transcriptUrl }: ItemBody): WantedPart[] {
  const parts: (WantedPart | false)[] = [
    !!chaptersUrl && { part: 'chapters', url: chaptersUrl },
    !!transcriptUrl && { part: 'transcript', url: transcriptUrl }
  ]
  return parts.filter((part) => !!part)
}

export function createArticleDownloads({ db, http, logins, files, clock, cache, gestures }: Parts): ArticleDownloads {
  const blocking = new Mutex()

  /** Extracting and sanitizing cannot yield, so they go one at a time, when no finger would feel it. */
  function whenIdle<Result>(work: () => Result): Promise<Result> {
    return blocking.runExclusive(() => clock.yieldToScreen().then(gestures.whenStill).then(work))
  }

  async function storyOf(item: Item, body: ItemBody, pageUrl: string, signal?: AbortSignal): Promise<Text | null> {
    const login = await logins.of(item.feedId)
    const source: PageSource = { whenIdle, get: (url) => http.get(url, { ...PAGE_REQUEST, login, signal }) }
    const post = { ...item, ...body }
    if (!isBareLink(post)) return fetchStory(post, pageUrl, source)
    try {
      const page = await fetchLinkedPage(pageUrl, source)
      return { ...page.article, described: { ...post, ...detailsFrom(page, item) } }
    } catch (error) {
      if (error instanceof DetailsOnly) await db.transaction((tx) => updateContents(tx, [{ ...post, ...detailsFrom(error.details, item) }]))
      throw error
    }
  }

  /** Makes a saved link an episode, if its site says that it is audio or video. */
  async function takeAsRecording(transfer: Transfer, link: Item & ItemBody, signal: AbortSignal): Promise<boolean> {
    const type = await http.stream(transfer.url, { signal }, async ({ headers }) => headers.get('content-type') ?? '')
    const recording = recordingAt(transfer.url, type)
    if (!recording) return false
    await finishTransfer(db, transfer, async (tx) => {
      await updateContents(tx, [{ ...link, ...recording }])
      await requestDownloads(tx, [link.id], { priority: transfer.priority, now: clock.now() })
    })
    return true
  }

  /** `ifWanted` runs the step that gives the text to the item, unless its download was cancelled meanwhile. */
  function save(
    item: Item,
    article: Text,
    isFromPage: boolean,
    ifWanted: (db: Db, attach: () => Promise<void>) => Promise<void>
  ): Promise<void> {
    const content = new TextEncoder().encode(article.html)
    const name = `${item.id}-${hashText(article.html)}.html`
    return cache.add({ role: 'text', name, bytes: content.length, write: (path) => files.write(path, content) }, (tx, path) =>
      ifWanted(tx, async () => {
        await attachFile(tx, item.id, 'text', path)
        await forgetTextTransfers(tx, item.id)
        if (article.described) await updateContents(tx, [article.described])
        await addParts(tx, item.id, await picturesOf(tx, article.described ?? item, article))
        if (isFromPage) await saveExtras(tx, item.id, { fullText: htmlToText(article.html) })
      })
    )
  }

  function saveFullText(item: Item, article: Article, priority: Priority = PRIORITY.manual): Promise<void> {
    return save(item, article, true, async (tx, attach) => {
      await requestDownloads(tx, [item.id], { priority, now: clock.now(), textOnlyIds: [item.id] })
      await changeDownloads(tx, [item.id], attach)
    })
  }

  return {
    saveFullText,

    async runText(transfer, item) {
      const body = await getBody(db, item.id)
      if (!body) return
      const storedPath = await pathOf(db, item.id, 'text')
      const stored = storedPath && (await files.readText(storedPath).catch(() => null))
      // An episode's notes are read from the library, so only a post's text becomes a file.
      const needsText = stored === null && (item.kind === 'article' || (await isReadable(db, item.id)))
      const page = needsText ? pageOf({ ...item, ...body }, transfer) : null
      // The page's own text will say which pictures are needed.
      const text = page && !page.error ? null : await whenIdle(() => feedTextOf({ ...body, contentHtml: stored ?? body.contentHtml }))
      const guides = item.kind === 'episode' && (await withoutMedia(db, [item.id])).length === 0 ? guidesOf(body) : []
      const finish = (tx: Db, record: (db: Db) => Promise<void>): Promise<void> =>
        finishTransfer(tx, transfer, (inner) => record(inner).then(() => addParts(inner, item.id, guides)))

      if (text && needsText && !page) return save(item, text, false, finish)
      const parts = [page ?? [], text ? await picturesOf(db, item, text) : []].flat()
      await finish(db, (tx) => addParts(tx, item.id, parts))
    },

    async runPage(transfer, item, signal) {
      const body = await getBody(db, item.id)
      if (!body) return
      try {
        const story = await storyOf(item, body, transfer.url, signal)
        await save(item, story ?? feedTextOf(body), !!story, (tx, attach) => finishTransfer(tx, transfer, attach))
      } catch (error) {
        const isNoPage = ['noArticle', 'tooLarge'].includes(problemOf(error).code)
        if (item.feedId === null && isNoPage && (await takeAsRecording(transfer, { ...item, ...body }, signal))) return
        // The summary is still worth its pictures.
        const pictures = signal.aborted ? [] : await picturesOf(db, (await getItem(db, item.id)) ?? item, feedTextOf(body))
        await changeDownloads(db, [item.id], (tx) => addParts(tx, item.id, pictures))
        throw error
      }
    },

    async loadFullText(item) {
      const body = await getBody(db, item.id)
      const pageUrl = body && (shapeOf({ ...item, ...body }).pageUrl ?? item.link)
      const article = body && pageUrl && (await storyOf(item, body, pageUrl))
      if (article) await saveFullText(item, article)
      return !!article
    }
  }
}
