import { pictureKey } from '@/src/core/parsing/pictureKey'
import { htmlToText } from '@/src/core/parsing/text'
import type { RawDocument } from '@/src/types/parsed'
import type { Problem, ProblemCode } from '@/src/types/records'
import { Failure } from '@/src/utils/failure'
import { LIMITS } from '@/src/utils/limits'
import { runWithPauses, type Steps } from '@/src/utils/steps'

import type { ExtractedPage } from './extract'
import { isSamePage, wasTurnedAway } from './extraction/addresses'
import { isSameArticle, isWithheld, refusalOf, verdictOn } from './extraction/verdict'
import { type Article, sanitizeArticle } from './sanitize'
import { isVideoPage, type Post, shapeOf } from './shape'
import { standfirstHtml } from './standfirst'
import { picturesOf } from './teaser'
import { element, parseHtml, renderHtml } from './tree'

export { type Post, type PostShape, shapeOf } from './shape'

export interface PageSource {
  get(url: string): Promise<RawDocument>
  /** Runs work that blocks the thread: one piece at a time, and not during a gesture. */
  whenIdle<Result>(work: () => Result): Promise<Result>
}

export type PageDetails = Pick<ExtractedPage, 'title' | 'description' | 'author' | 'imageUrl'>

/** What a saved link leads to. `url` is where the request ended, and the title is empty when the page has none. */
export type LinkedPage = PageDetails & Pick<ExtractedPage, 'url' | 'publishedAt'> & { article: Article }

/** A page gave no story to keep, and still said what it is, as a paywall or a video's page does. */
export class DetailsOnly extends Failure {
  readonly details: PageDetails

  constructor({ code, value }: Problem, details: PageDetails) {
    super(code, value)
    this.details = details
  }
}

/** The page came, and did not give the story. Asking again at once would bring the same. */
export const PAGE_REFUSALS: ProblemCode[] = ['noArticle', 'otherPage', 'lockedPage', 'tooManyPages', 'videoElsewhere']

const PICTURE_FILE = /\.(jpe?g|png|gif|webp)(\?|$)/i

/** The story from its page. Null when the feed's text is all there is. Fails when there should be more, and the page does not give it. */
export async function fetchStory(post: Post, pageUrl: string, source: PageSource): Promise<Article | null> {
  const { kind } = shapeOf(post)
  if (kind === 'link' && PICTURE_FILE.test(pageUrl)) return pictureAlone(pageUrl)
  const page = await extract(await receive(pageUrl, source), 1, source)
  const verdict = verdictOn(page, post, kind, pageUrl)
  if (verdict !== 'fuller' && verdict !== 'same') throw new Failure(verdict)
  const pages = await withLaterPages(page, source)
  if (verdict === 'same' && pages.length === 1) return null
  return joined(page.standfirst, kind === 'link' ? pages : [...lostPicture(post, page), ...pages])
}

/** The page of a link that came with no title or summary. Fails when it is plainly a wall, a portal or an empty shell. */
export async function fetchLinkedPage(pageUrl: string, source: PageSource): Promise<LinkedPage> {
  if (PICTURE_FILE.test(pageUrl)) {
    return { url: pageUrl, title: '', description: '', author: null, publishedAt: null, imageUrl: pageUrl, article: pictureAlone(pageUrl) }
  }
  const received = await receive(pageUrl, source)
  try {
    return await linkedPageIn(received, pageUrl, source)
  } catch (error) {
    if (!(error instanceof Failure) || !PAGE_REFUSALS.includes(error.problem.code)) throw error
    const { parsePage } = await import('./extract')
    const metadata = (await runWhenIdle(parsePage(received), source))?.metadata
    throw metadata?.hasPreview || (metadata?.isArticle && error.problem.code !== 'noArticle')
      ? new DetailsOnly(error.problem, metadata)
      : error
  }
}

async function linkedPageIn(received: RawDocument, pageUrl: string, source: PageSource): Promise<LinkedPage> {
  if (isVideoPage(pageUrl)) throw new Failure('videoElsewhere')
  const page = await extract(received, 1, source)
  const refusal = refusalOf(page, pageUrl)
  if (refusal) throw new Failure(refusal)
  const article = joined(page.standfirst, await withLaterPages(page, source))
  const { url, title, description, author, publishedAt, imageUrl } = page
  return { url, title, description, author, publishedAt, imageUrl: imageUrl ?? article.imageUrls[0] ?? null, article }
}

function pictureAlone(url: string): Article {
  return sanitizeArticle(renderHtml([element('img', { src: url })]), url)
}

function runWhenIdle<Result>(steps: Steps<Result>, source: PageSource): Promise<Result> {
  return runWithPauses(steps, () => source.whenIdle(() => undefined))
}

async function receive(url: string, source: PageSource): Promise<RawDocument> {
  const received = await source.get(url)
  if (wasTurnedAway(url, received.url)) throw new Failure('otherPage')
  return received
}

async function extract(received: RawDocument, pageNumber: number, source: PageSource): Promise<ExtractedPage> {
  const { extractInSteps } = await import('./extract')
  const page = await runWhenIdle(extractInSteps(received, pageNumber), source)
  if (!page) throw new Failure('noArticle')
  return page
}

/** Part of a story must not pass for all of it, so a page that cannot be had fails the whole. */
async function withLaterPages(first: ExtractedPage, source: PageSource): Promise<ExtractedPage[]> {
  const pages = [first]
  for (let next = first.nextPage; next;) {
    if (pages.length === LIMITS.pagesPerArticle) throw new Failure('tooManyPages', LIMITS.pagesPerArticle)
    const page = await extract(await receive(next.url, source), pages.length + 1, source)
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

function joined(standfirst: string | null, parts: Article[]): Article {
  return {
    html: standfirstHtml(standfirst) + parts.map(({ html }) => html).join(''),
    imageUrls: [...new Set(parts.flatMap(({ imageUrls }) => imageUrls))]
  }
}
