import { type Article, sanitizeArticle } from '@/src/core/articles/sanitize'
import { isRicher, isTeaser } from '@/src/core/articles/teaser'
import type { Db } from '@/src/core/db/database'
import { requestDownloads } from '@/src/core/db/downloads'
import { getFeed } from '@/src/core/db/feeds'
import { forgetFiles, storedPictures } from '@/src/core/db/files'
import { getItem } from '@/src/core/db/items'
import { setOpenItem } from '@/src/core/db/openItems'
import { recordOpened, setItemState, setMark } from '@/src/core/db/states'
import { getBody, getExtras } from '@/src/core/db/texts'
import { escapeHtml } from '@/src/core/parsing/text'
import { presentFile } from '@/src/core/playback/sources'
import type { Device } from '@/src/types/device'
import { PRIORITY } from '@/src/types/downloads'
import type { Item } from '@/src/types/records'
import { MEGABYTE } from '@/src/utils/limits'

// A page given to an iPhone as a string cannot load files, so pictures go into it as data, up to what a page can bear.
const INLINE_BUDGET = 32 * MEGABYTE
const HALF_READ = { from: 0.1, to: 0.9 }

/** Everything that the Reader shows of an item, as it was when asked for. */
export interface ReaderContent {
  item: Item
  language: string | null
  feedText: Article
  /** The downloaded text, where it came from the page or holds more than the feed now gives. */
  fullText: Article | null
  isTeaser: boolean
  isDownloaded: boolean
  /** A `data:` URI for each picture that is stored. */
  localImages: ReadonlyMap<string, string>
}

export interface Reader {
  contentOf(itemId: string): Promise<ReaderContent | null>
  /** Marks an item read, and spares it from pruning and eviction until the next is opened or the Reader closes. */
  open(itemId: string): Promise<void>
  close(): Promise<void>
  /** Queues an article that has held the user's attention. */
  keep(item: Item): Promise<void>
  saveProgress(itemId: string, progress: number): Promise<void>
}

export function createReader({ db, files, clock }: { db: Db } & Pick<Device, 'files' | 'clock'>): Reader {
  async function inlineImages(urls: string[]): Promise<Map<string, string>> {
    const inlined = new Map<string, string>()
    let budget = INLINE_BUDGET
    for (const { url, path } of await storedPictures(db, [...new Set(urls)])) {
      const bytes = await files.size(path)
      if (bytes === null) await forgetFiles(db, [path])
      if (bytes === null || bytes > budget) continue
      budget -= bytes
      const subtype = path.slice(path.lastIndexOf('.') + 1).replace('svg', 'svg+xml')
      // Here and below, a download can be deleted or evicted while it is being read.
      const data = await files.readBase64(path).catch(() => null)
      if (data) inlined.set(url, `data:image/${subtype};base64,${data}`)
    }
    return inlined
  }

  return {
    async contentOf(itemId) {
      const path = await presentFile({ db, files }, itemId, 'text')
      const isDownloaded = !!(path ?? (await presentFile({ db, files }, itemId, 'media')))
      const [item, body] = await Promise.all([getItem(db, itemId), getBody(db, itemId)])
      if (!item || !body) return null
      const feedText = sanitizeArticle(body.contentHtml ?? escapeHtml(body.summary), body.baseUrl)
      const saved = path ? await files.readText(path).catch(() => feedText.html) : feedText.html
      const isFuller = saved !== feedText.html && (!!(await getExtras(db, itemId))?.fullText || isRicher(saved, body.contentHtml))
      const fullText = isFuller ? sanitizeArticle(saved, body.baseUrl) : null
      return {
        item,
        feedText,
        fullText,
        language: (await getFeed(db, item.feedId))?.language ?? null,
        isTeaser: isTeaser(body.contentHtml),
        isDownloaded,
        localImages: await inlineImages([item.imageUrl ?? [], fullText?.imageUrls ?? [], feedText.imageUrls].flat())
      }
    },

    open: (itemId) =>
      db.transaction(async (tx) => {
        await setOpenItem(tx, 'reader', itemId)
        await setMark(tx, [itemId], 'read', true, clock.now())
        await recordOpened(tx, itemId, clock.now())
      }),

    close: () => setOpenItem(db, 'reader', null),

    keep: async ({ id, kind }) =>
      kind === 'article' ? requestDownloads(db, [id], { priority: PRIORITY.viewed, now: clock.now() }) : undefined,

    saveProgress: (itemId, progress) =>
      setItemState(db, [itemId], {
        readProgress: progress > HALF_READ.from && progress < HALF_READ.to ? progress : 0,
        leftOffAt: clock.now()
      })
  }
}
