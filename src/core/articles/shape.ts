import { htmlToText } from '@/src/core/parsing/text'
import type { Item, ItemBody } from '@/src/types/records'
import { webAddress } from '@/src/utils/address'

import { withoutBase64 } from './base64'
import { isSamePage } from './extraction/addresses'
import { lengthInWords } from './readingTime'
import { endingOf, picturesOf } from './teaser'
import { elementsOf, type HtmlNode, parseHtml, textOf } from './tree'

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

interface Link {
  url: string
  label: string
}

interface Content {
  nodes: HtmlNode[]
  text: string
  words: number
  links: Link[]
}

export const LONGEST_CAPTION_WORDS = 15
const SHORTEST_WHOLE_WORDS = 120
const LONGEST_SOCIAL_WORDS = 300
const LONGEST_TEASER_WORDS = 600
const LONGEST_PICTURE_TITLE_WORDS = 4
/** Of a longer post only the end is read, which is where it would break off. */
const MOST_HTML_READ = 30_000
const LONGEST_EXCERPT_HTML = 200_000

/** Paths come before hosts here, since PeerTube and YouTube's mirrors run on any host. */
const VIDEO_PAGES = [
  /\/watch\?(.*&)?v=[\w-]+|\/shorts\/[\w-]{11}([?#]|$)|\/videos\/watch\/[\w-]+|\/w\/(?=[a-z]*\d)[a-z\d]{22}([?#]|$)/i,
  /\/videos?\/(?=[a-z]*\d)[a-z\d]{6,}\/?([?#]|$)|\.(gifv|mp4|webm)([?#]|$)/i,
  /[/.](youtu\.be\/|youtube\.com\/(live|embed)\/|v\.redd\.it\/|vimeo\.com\/\d|nebula\.tv\/videos\/|ted\.com\/talks\/)/i
]
const PERMALINK_SIGN = /^[★☆✪∞¶⌘◆#]$/
const STATUS_PAGE = /\/(@[^/]+|status(es)?|profile\/[^/]+\/post)\/[a-z]*\d\w*\/?([?#]|$)/i

export function isVideoPage(url: string): boolean {
  return VIDEO_PAGES.some((page) => page.test(url))
}

export function shapeOf(post: Post): PostShape {
  if (withoutBase64(post.contentHtml ?? '').html.length > LONGEST_EXCERPT_HTML)
    return { kind: 'whole', pageUrl: null, commentsUrl: post.commentsUrl }
  const content = contentOf(post)
  const { storyUrl, commentsUrl } = discussionOf(post, content) ?? { storyUrl: undefined, commentsUrl: post.commentsUrl }
  const pageUrl = storyUrl === undefined ? post.link : storyUrl
  if (pageUrl && isVideoPage(pageUrl) && !isWrittenOut(content)) return { kind: 'video', pageUrl, commentsUrl }
  if (storyUrl !== undefined) return { kind: storyUrl ? 'link' : 'whole', pageUrl, commentsUrl }
  const kind = kindOfText(post, content)
  return { kind, pageUrl: kind === 'whole' || kind === 'social' ? null : pageUrl, commentsUrl }
}

function contentOf({ contentHtml, baseUrl }: Post): Content {
  const whole = contentHtml ?? ''
  const end = whole.slice(Math.max(0, whole.indexOf('<', whole.length - MOST_HTML_READ)))
  const html = whole.length > MOST_HTML_READ && lengthInWords(htmlToText(end)) > LONGEST_TEASER_WORDS ? end : whole
  const [nodes, text] = [parseHtml(html), htmlToText(html)]
  const links = elementsOf(nodes, 'a').flatMap(({ attributes, children }) => {
    const url = webAddress(attributes.href, baseUrl)
    return url ? { url, label: textOf(children).trim() } : []
  })
  return { nodes, text, words: lengthInWords(text), links }
}

/** For a post on a link site: its discussion, and the story that it points to, which is null when the post is its own text. */
function discussionOf({ link, commentsUrl }: Post, content: Content): { storyUrl: string | null; commentsUrl: string } | null {
  // Reddit closes every post with these two links, and in any language labels them alike.
  const [story, thread] = content.links.slice(-2)
  if (story?.label === '[link]' && thread)
    return { storyUrl: isSamePage(story.url, thread.url) ? null : story.url, commentsUrl: thread.url }

  const discussion = content.links.find(({ url, label }) => label && (url === commentsUrl || label === 'Comments'))
  if (!link || !discussion || content.words - linkedWords(content) > LONGEST_CAPTION_WORDS) return null
  return isSamePage(link, discussion.url) && content.text !== discussion.label ? null : { storyUrl: link, commentsUrl: discussion.url }
}

function kindOfText(post: Post, content: Content): PostShape['kind'] {
  const { link, title, baseUrl } = post
  const { nodes, text, words, links } = content
  const pictures = words <= LONGEST_CAPTION_WORDS ? picturesOf(nodes, baseUrl) : []
  if (!text.replace(/[.…]/g, '') && pictures.length === 0) return 'empty'
  const isStatus = !!link && STATUS_PAGE.test(link)
  if (isStatus && words <= LONGEST_SOCIAL_WORDS && (!text || opensWithTitle(post))) return 'social'

  const ending = endingOf(nodes, link, baseUrl)
  const mayBeCut = ending === 'cut' || (ending === 'ellipsis' && !isWrittenOut(content))
  if (ending === 'readOn' || (mayBeCut && words <= LONGEST_TEASER_WORDS)) return 'teaser'
  // A news search gives headlines that link to their stories, and nothing else.
  if (link && linkedWords(content) > words * 0.7 && links.some(({ url, label }) => label && url === link)) return 'link'
  if (words <= LONGEST_SOCIAL_WORDS && isUntitled(post)) return 'social'
  // A picture under a whole sentence of a headline is more likely to illustrate a story than to be a comic.
  const isComic = pictures.some(({ isPreview }) => !isPreview) && lengthInWords(title) <= LONGEST_PICTURE_TITLE_WORDS
  return !link || isComic || words >= SHORTEST_WHOLE_WORDS || isWrittenOut(content) ? 'whole' : 'short'
}

/** A post with no title is given its first words as one. A headline that is repeated as the text has no stop at its end. */
function isUntitled(post: Post): boolean {
  const { title, summary, link } = post
  if (!opensWithTitle(post)) return false
  return !title || title.endsWith('…') || (title === summary && (!link || /[.!。！\p{So}]\ufe0f?$/u.test(title)))
}

function opensWithTitle({ title, summary }: Post): boolean {
  return summary.startsWith(title.replace(/…$/, ''))
}

/** Summaries are plain, so a quotation or a piece of code marks the post itself. So does the sign that closes a link blog's remark. */
function isWrittenOut({ nodes, text, links }: Content): boolean {
  const label = links.at(-1)?.label ?? ''
  return (PERMALINK_SIGN.test(label) && text.endsWith(label)) || elementsOf(nodes).some(({ tag }) => tag === 'blockquote' || tag === 'pre')
}

function linkedWords({ links }: Content): number {
  return lengthInWords(links.map(({ label }) => label).join(' '))
}
