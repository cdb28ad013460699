import { pictureKey } from '@/src/core/parsing/pictureKey'
import { htmlToText } from '@/src/core/parsing/text'
import type { RawDocument } from '@/src/types/parsed'
import type { ProblemCode } from '@/src/types/records'
import { Failure } from '@/src/utils/failure'
import { LIMITS } from '@/src/utils/limits'
import { runWithPauses } from '@/src/utils/steps'

import type { ExtractedPage } from './extract'
import { isSamePage, wasTurnedAway } from './extraction/addresses'
import { isSameArticle, isWithheld, refusalOf, verdictOn } from './extraction/verdict'
import { type Article, sanitizeArticle } from './sanitize'
import { type Post, shapeOf } from './shape'
import { picturesOf } from './teaser'
import { element, parseHtml, renderHtml } from './tree'

export { type Post, type PostShape, shapeOf } from './shape'

export interface PageSource {
  get(url: string): Promise<RawDocument>
  /** Runs work that blocks the thread: one piece at a time, and not during a gesture. */
  whenIdle<Result>(work: () => Result): Promise<Result>
}

/** What a saved link leads to. `url` is where the request ended, and the title is empty when the page has none. */
export type LinkedPage = Pick<ExtractedPage, 'url' | 'title' | 'description' | 'author' | 'publishedAt' | 'imageUrl'> & { article: Article }

/** The page came, and did not give the story. Asking again at once would bring the same. */
export const PAGE_REFUSALS: ProblemCode[] = ['noArticle', 'otherPage', 'lockedPage', 'tooManyPages']

const PICTURE_FILE = /\.(jpe?g|png|gif|webp)(\?|$)/i

/** The story from its page. Null when the feed's text is all there is. Fails when there should be more, and the page does not give it. */
export async function fetchStory(post: Post, pageUrl: string, source: PageSource): Promise<Article | null> {
  const { kind } = shapeOf(post)
  if (kind === 'link' && PICTURE_FILE.test(pageUrl)) return pictureAlone(pageUrl)
  const page = await fetchPage(pageUrl, 1, source)
  const verdict = verdictOn(page, post, kind, pageUrl)
  if (verdict !== 'fuller' && verdict !== 'same') throw new Failure(verdict)
  const pages = await withLaterPages(page, source)
  if (verdict === 'same' && pages.length === 1) return null
  return joined(kind === 'link' ? pages : [...lostPicture(post, page), ...pages])
}

/** The page of a link that came with no title or summary. Fails when it is plainly a wall, a portal or an empty shell. */
export async function fetchLinkedPage(pageUrl: string, source: PageSource): Promise<LinkedPage> {
  if (PICTURE_FILE.test(pageUrl)) {
    return { url: pageUrl, title: '', description: '', author: null, publishedAt: null, imageUrl: pageUrl, article: pictureAlone(pageUrl) }
  }
  const page = await fetchPage(pageUrl, 1, source)
  const refusal = refusalOf(page, pageUrl)
  if (refusal) throw new Failure(refusal)
  const article = joined(await withLaterPages(page, source))
  const { url, title, description, author, publishedAt, imageUrl } = page
  return { url, title, description, author, publishedAt, imageUrl: imageUrl ?? article.imageUrls[0] ?? null, article }
}

function pictureAlone(url: string): Article {
  return sanitizeArticle(renderHtml([element('img', { src: url })]), url)
}

async function fetchPage(url: string, pageNumber: number, source: PageSource): Promise<ExtractedPage> {
  const received = await source.get(url)
  if (wasTurnedAway(url, received.url)) throw new Failure('otherPage')
  const { extractInSteps } = await import('./extract')
  const page = await runWithPauses(extractInSteps(received, pageNumber), () => source.whenIdle(() => undefined))
  if (!page) throw new Failure('noArticle')
  return page
}

/** Part of a story must not pass for all of it, so a page that cannot be had fails the whole. */
async function withLaterPages(first: ExtractedPage, source: PageSource): Promise<ExtractedPage[]> {
  const pages = [first]
  for (let next = first.nextPage; next;) {
    if (pages.length === LIMITS.pagesPerArticle) throw new Failure('tooManyPages', LIMITS.pagesPerArticle)
    const page = await fetchPage(next.url, pages.length + 1, source)
    // Pages of comments repeat the story above them.
    if (pages.some(({ html }) => htmlToText(html) === htmlToText(page.html))) break
    const belongs = isSameArticle(first, page)
    if (!belongs && !next.isNumbered && isSamePage(next.url, page.url)) break
    if (!belongs || isWithheld(page)) throw new Failure(belongs ? 'lockedPage' : 'otherPage')
    pages.push(page)
    next = page.nextPage
  }
  return pages
}

/** A comic's page sets the drawing apart from the text below it, where extraction misses it. */
function lostPicture({ contentHtml, baseUrl }: Post, { imageUrls }: Article): Article[] {
  const html = contentHtml ?? ''
  const [picture] = picturesOf(parseHtml(html), baseUrl)
  if (!picture || picture.isPreview || htmlToText(html.slice(0, html.search(/<img/i)))) return []
  const isShown = htmlToText(html) ? imageUrls.length > 0 : imageUrls.some((url) => pictureKey(url) === pictureKey(picture.url))
  return isShown ? [] : [sanitizeArticle(renderHtml([picture.image]), baseUrl)]
}

function joined(parts: Article[]): Article {
  return { html: parts.map(({ html }) => html).join(''), imageUrls: [...new Set(parts.flatMap(({ imageUrls }) => imageUrls))] }
}
