import { type Layout, layOut } from '@/src/core/articles/page/layout'
import type { PagePicture } from '@/src/core/articles/page/pictures'
import { type Article, sanitizeInSteps } from '@/src/core/articles/sanitize'
import { type PostShape, shapeOf } from '@/src/core/articles/shape'
import { isRicher } from '@/src/core/articles/teaser'
import type { Db } from '@/src/core/db/database'
import { requestDownloads } from '@/src/core/db/downloads'
import { getFeed } from '@/src/core/db/feeds'
import { forgetFiles, storedPictures } from '@/src/core/db/files'
import { getItem } from '@/src/core/db/items'
import { setOpenItem } from '@/src/core/db/openItems'
import { downloadOwners } from '@/src/core/db/sharedDownloads'
import { recordOpened, setItemState, setMark } from '@/src/core/db/states'
import { getBody, getExtras } from '@/src/core/db/texts'
import { subtitleOf } from '@/src/core/parsing/subtitle'
import { escapeHtml } from '@/src/core/parsing/text'
import { presentFile } from '@/src/core/playback/sources'
import type { Device } from '@/src/types/device'
import { PRIORITY } from '@/src/types/downloads'
import type { Item } from '@/src/types/records'
import { runWithPauses } from '@/src/utils/steps'

/** An item's texts, as they were when asked for. */
export interface ReaderContent {
  item: Item
  summary: string
  subtitle: string | null
  language: string | null
  shape: PostShape
  feedText: Article
  /** The downloaded text, where it came from the page or holds more than the feed now gives. */
  fullText: Article | null
  isDownloaded: boolean
  /** It is a saved link, or its feed is set to open the full article, and that has yet to be fetched. */
  opensFullArticle: boolean
}

/** One of an item's texts, ready for the Reader's page. */
export interface ShownText extends Omit<ReaderContent, 'feedText' | 'fullText' | 'summary'>, Pick<Article, 'imageUrls'> {
  layout: Layout
  isFull: boolean
  hasFullText: boolean
}

export interface Reader {
  contentOf(itemId: string): Promise<ReaderContent | null>
  /** The full text if it is stored, unless the feed's is asked for. */
  textToShow(itemId: string, which?: 'feed'): Promise<ShownText | null>
  /** The stored picture as data, since a page given to an iPhone as a string cannot load files. Else its address, or offline null. */
  pictureForPage(picture: PagePicture): Promise<string | null>
  /** The same, with a stored picture as its file. */
  pictureForViewer(picture: PagePicture): Promise<string | null>
  /** Marks an item read, and spares it from pruning and eviction until the next is opened or the Reader closes. */
  open(itemId: string): Promise<void>
  close(): Promise<void>
  isOpen(): boolean
  /** Queues an article that has held the user's attention. */
  keep(item: Item): Promise<void>
  /** With a progress between 0 and 1, the article is begun and not finished. */
  saveProgress(itemId: string, progress: number, paragraph?: number): Promise<void>
}

export function createReader({ db, files, clock, network }: { db: Db } & Pick<Device, 'files' | 'clock' | 'network'>): Reader {
  let isOpen = false
  const sanitize = (html: string, baseUrl: string): Promise<Article> => runWithPauses(sanitizeInSteps(html, baseUrl), clock.yieldToScreen)

  async function contentOf(itemId: string): Promise<ReaderContent | null> {
    const path = await presentFile({ db, files }, itemId, 'text')
    const isDownloaded = !!(path ?? (await presentFile({ db, files }, itemId, 'media')))
    const [item, body] = await Promise.all([getItem(db, itemId), getBody(db, itemId)])
    if (!item || !body) return null
    const shape = shapeOf({ ...item, ...body })
    const feed = await getFeed(db, item.feedId)
    const feedText = await sanitize(body.contentHtml ?? escapeHtml(body.summary), body.baseUrl)
    // Here and below, a download can be deleted or evicted while it is being read.
    const saved = path ? await files.readText(path).catch(() => feedText.html) : feedText.html
    const isFuller = saved !== feedText.html && (!!(await getExtras(db, itemId))?.fullText || isRicher(saved, body.contentHtml))
    const fullText = isFuller ? await sanitize(saved, body.baseUrl) : null
    const hasUntriedPage = item.kind === 'article' && shape.kind !== 'video' && (shape.pageUrl ? !isDownloaded : !!item.link && !fullText)
    return {
      ...{ item, shape, feedText, fullText, isDownloaded },
      summary: body.summary,
      subtitle: body.subtitle,
      language: feed?.language ?? null,
      opensFullArticle: (feed?.opensFullArticle ?? true) && hasUntriedPage
    }
  }

  async function sourceOf(addresses: PagePicture, read: (path: string) => Promise<string>): Promise<string | null> {
    if (addresses[0]?.startsWith('data:')) return addresses[0]
    const stored = await storedPictures(db, addresses)
    for (const { path } of addresses.flatMap((address) => stored.filter(({ url }) => url === address))) {
      if ((await files.size(path)) === null) await forgetFiles(db, [path])
      else return read(path).catch(() => null)
    }
    return network.get() === 'offline' ? null : (addresses[0] ?? null)
  }

  async function asData(path: string): Promise<string> {
    const subtype = path.slice(path.lastIndexOf('.') + 1).replace('svg', 'svg+xml')
    return `data:image/${subtype};base64,${await files.readBase64(path)}`
  }

  return {
    contentOf,

    async textToShow(itemId, which) {
      const content = await contentOf(itemId)
      if (!content) return null
      const { feedText, fullText, summary, ...facts } = content
      const { title, imageUrl, kind, durationSec, link, enclosureUrl } = content.item
      const article = (which !== 'feed' && fullText) || feedText
      const episode = kind === 'episode' ? { durationSec, ownUrls: [link, enclosureUrl] } : undefined
      const layout = await layOut({ title, pictureUrl: imageUrl, article, shape: content.shape, episode }, clock.yieldToScreen)
      // A complete summary that the full text does not open with is its standfirst.
      const isSummedUp = article === fullText && (facts.shape.kind === 'short' || facts.shape.kind === 'empty')
      const subtitle = facts.subtitle ?? (isSummedUp ? subtitleOf(summary, title, article.html) : null)
      return { ...facts, subtitle, layout, imageUrls: article.imageUrls, isFull: article === fullText, hasFullText: !!fullText }
    },

    pictureForPage: (picture) => sourceOf(picture, asData),
    pictureForViewer: (picture) => sourceOf(picture, files.uri),

    open(itemId) {
      isOpen = true
      return db.transaction(async (tx) => {
        await setOpenItem(tx, 'reader', itemId)
        await setMark(tx, [itemId], 'read', true, clock.now())
        await recordOpened(tx, itemId, clock.now())
      })
    },

    close() {
      isOpen = false
      return setOpenItem(db, 'reader', null)
    },

    isOpen: () => isOpen,

    keep: async ({ id, kind }) =>
      kind === 'article'
        ? requestDownloads(db, await downloadOwners(db, [id]), { priority: PRIORITY.viewed, now: clock.now() })
        : undefined,

    saveProgress: (itemId, progress, paragraph = 0) =>
      setItemState(db, [itemId], { readProgress: progress < 1 ? progress : 0, readPlace: paragraph, leftOffAt: clock.now() })
  }
}
