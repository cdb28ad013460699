import type { RawDocument } from '@/src/types/parsed'
import type { Item, ItemBody } from '@/src/types/records'
import { Failure } from '@/src/utils/failure'

import { extractArticle } from './extract'
import type { Article } from './sanitize'
import { isCutOff, isRicher, isSameStory, isTeaser } from './teaser'

/** What a feed gave of an item. */
export type Post = Pick<Item, 'title' | 'link'> & Pick<ItemBody, 'summary' | 'contentHtml' | 'baseUrl' | 'commentsUrl'>

export interface PostShape {
  /**
   * `whole`: plainly all of it. `social`: a whole short post with no headline. `short`: only its page can tell. `teaser`: it breaks off.
   * `empty`: no text. `link`: it points to a story elsewhere. `video`: a video that plays on another site.
   */
  kind: 'whole' | 'social' | 'short' | 'teaser' | 'empty' | 'link' | 'video'
  /** The page that may hold more of the story, or for a video the page that plays it. */
  pageUrl: string | null
  commentsUrl: string | null
}

export interface PageSource {
  get(url: string): Promise<RawDocument>
  /** Runs work that blocks the thread: one piece at a time, and not during a gesture. */
  whenIdle<Result>(work: () => Result): Promise<Result>
}

export function shapeOf({ link, contentHtml, commentsUrl }: Post): PostShape {
  if (!isTeaser(contentHtml)) return { kind: 'whole', pageUrl: null, commentsUrl }
  return { kind: !contentHtml ? 'empty' : isCutOff(contentHtml) ? 'teaser' : 'short', pageUrl: link, commentsUrl }
}

/** The story from its page. Null when the feed's text is all there is. Fails when there should be more, and the page does not give it. */
export async function fetchStory(post: Post, pageUrl: string, source: PageSource): Promise<Article | null> {
  const page = await source.get(pageUrl)
  const article = await source.whenIdle(() => extractArticle(page))
  if (article && isRicher(article.html, post.contentHtml)) return article
  if (isCutOff(post.contentHtml) && !(article && isSameStory(article.html, post.contentHtml))) throw new Failure('noArticle')
  return null
}
