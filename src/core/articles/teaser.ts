import { pictureKey } from '@/src/core/parsing/pictureKey'
import { htmlToText } from '@/src/core/parsing/text'
import { webAddress } from '@/src/utils/address'

import { withPlainImages } from './images'
import { blocksOf, type NoteBlock } from './blocks'
import { isSamePage } from './extraction/addresses'
import { lengthInWords } from './readingTime'
import { elementsOf, type HtmlElement, type HtmlNode, parseHtml } from './tree'

const SHORTEST_WHOLE_WORDS = 120
const LONGEST_TEASER_WORDS = 600
const LONGEST_CAPTION_WORDS = 15
const LONGEST_NOTICE_WORDS = 300
const WORDS_PER_WALL_WORD = 30
const OPENING_LENGTH = 500

const LONGEST_LABEL_WORDS = 6
const NARROWEST_FULL_PICTURE = 300

const CUT_MARK = /[[(](…|\.\.\.)[\])]$/
const ELLIPSIS = /(…|\.\.\.)[\])]?$/
const THUMBNAIL = /thumb|[-_/=][12]?\d\dx\d{2,3}\b/i
const READ_ON = /[→»›>]$|\b(more|continue|full|weiter\w*|mehr|suite|más|mais|leggi|verder)\b|далее|дальше|全文|続き|더 ?보기|المزيد|ادامه/i
const WALL = /cookie|consent|javascript|captcha|ad.?block|password|subscri|abonn|\b(log|sign).?(in|up)\b/gi

interface Measures {
  text: string
  words: number
  wallWords: number
  pictures: string[]
}

/** Whether the feed seems to give only part of the article. A short text counts, since only its page can tell. */
export function isTeaser(contentHtml: string | null): boolean {
  return lengthInWords(htmlToText(contentHtml ?? '')) < SHORTEST_WHOLE_WORDS || isCutOff(contentHtml)
}

/** Whether the feed's text is plainly not the whole: it is missing, or it breaks off. */
export function isCutOff(contentHtml: string | null): boolean {
  if (!contentHtml) return true
  // Feeds often add a line of their own after the place where the text breaks off.
  return lengthInWords(htmlToText(contentHtml)) <= LONGEST_TEASER_WORDS && endingOf(parseHtml(contentHtml), null) !== 'closed'
}

/** Whether a page gave more of the story than the feed did, and not a login wall, a cookie notice or the site's small print. */
export function isRicher(extractedHtml: string, feedHtml: string | null): boolean {
  const [page, feed] = [extractedHtml, feedHtml ?? ''].map(measure)
  const addsText = page.words > feed.words * 1.1
  const addsPictures = page.pictures.length > feed.pictures.length && page.words >= feed.words * 0.9
  if (!addsText && !addsPictures) return false

  if (sharesOpening(feed.text, page.text)) return !addsWall(page, feed) || page.words - feed.words > LONGEST_NOTICE_WORDS
  if (addsWall(page, feed)) return false
  // A summary may be written apart from its story, so a long page needs no words in common with it.
  if (page.words > LONGEST_NOTICE_WORDS) return feed.words < SHORTEST_WHOLE_WORDS
  // A short page with other words can only improve on next to nothing, and must not cost a comic its picture.
  const shown = new Set(page.pictures)
  return feed.words <= LONGEST_CAPTION_WORDS && feed.pictures.every((picture) => shown.has(picture))
}

/** Whether a page shows the feed's text and holds nothing back. A post may simply end in an ellipsis. */
export function isSameStory(extractedHtml: string, feedHtml: string | null): boolean {
  const [page, feed] = [extractedHtml, feedHtml ?? ''].map(measure)
  return sharesOpening(feed.text, page.text) && !addsWall(page, feed)
}

function addsWall(page: Measures, feed: Measures): boolean {
  return (page.wallWords - feed.wallWords) * WORDS_PER_WALL_WORD > Math.max(0, page.words - feed.words)
}

function measure(html: string): Measures {
  const text = htmlToText(html)
  // Pictures are only compared here, so any base will do for those with relative addresses.
  const images = elementsOf(withPlainImages(parseHtml(html), 'https://base.invalid/'), 'img')
  const pictures = images.flatMap(({ attributes }) => (attributes.class === 'emoji' ? [] : pictureKey(attributes.src ?? '')))
  return { text, words: lengthInWords(text), wallWords: text.match(WALL)?.length ?? 0, pictures }
}

/** Whether most of a text's opening is found in another. It compares short runs of letters, since not every script has spaces. */
function sharesOpening(text: string, other: string): boolean {
  const opening = text.slice(0, OPENING_LENGTH).toLowerCase()
  const pieces = opening.match(/[\p{Script=Han}\p{Script=Hangul}]{2}|[\p{L}\p{M}]{4}/gu) ?? []
  const searched = other.toLowerCase()
  return pieces.filter((piece) => searched.includes(piece)).length > pieces.length / 2
}

/**
 * How a feed's text ends. `readOn`: with a link to the rest on its own page. `cut`: with another mark that software leaves.
 * `ellipsis`: with dots, which may be the author's own.
 */
export type Ending = 'readOn' | 'cut' | 'ellipsis' | 'closed'

interface Picture {
  url: string
  image: HtmlElement
  /** A small copy of a picture that is on the page. */
  isPreview: boolean
}

export function endingOf(nodes: HtmlNode[], link: string | null, baseUrl?: string): Ending {
  const all = blocksOf(nodes)
  const blocks = all.slice(-2)
  // Feeds often add a line of their own after the place where the text breaks off. It has a link, or follows a lone paragraph.
  const endsInOwnLine = all.length === 2 || all.at(-1)?.spans.some(({ href }) => href)
  const endings = blocks
    .map((block) => endingOfBlock(block, link, baseUrl))
    .filter((ending, index) => ending !== 'ellipsis' || endsInOwnLine || index === blocks.length - 1)
  return (['readOn', 'cut', 'ellipsis'] as const).find((ending) => endings.includes(ending)) ?? 'closed'
}

export function trailsOff(text: string): boolean {
  return ELLIPSIS.test(text)
}

export function paragraphsOf(nodes: HtmlNode[]): string[] {
  return blocksOf(nodes).map(({ spans }) => textIn(spans))
}

export function picturesOf(nodes: HtmlNode[], baseUrl: string): Picture[] {
  return elementsOf(withPlainImages(nodes, baseUrl), 'img').flatMap((image) => {
    const { src: url = '', width, class: name } = image.attributes
    return name === 'emoji' ? [] : { url, image, isPreview: Number(width) < NARROWEST_FULL_PICTURE || THUMBNAIL.test(url) }
  })
}

function endingOfBlock({ spans }: NoteBlock, link: string | null, baseUrl?: string): Ending {
  const linkEnd = spans.findLastIndex(({ href }) => href) + 1
  const href = lengthInWords(textIn(spans.slice(linkEnd))) <= 2 ? spans[linkEnd - 1]?.href : undefined
  const linkStart = href ? spans.findLastIndex((span, index) => index < linkEnd && span.href !== href) + 1 : spans.length
  const [prose, label] = [textIn(spans.slice(0, linkStart)), textIn(spans.slice(linkStart, linkEnd))]
  if (href && (READ_ON.test(label) || trailsOff(label) || /#more\b/.test(href))) {
    const target = webAddress(href, baseUrl)
    if (link && target && isSamePage(target, link) && !/#(comment|respond)/.test(href)) return 'readOn'
    // The item's own link may go through a counter. A label with a slash is an address that was shortened.
    if (linkEnd === spans.length && lengthInWords(label) <= LONGEST_LABEL_WORDS && !label.includes('/')) return 'cut'
  }
  const lastWords = /(?:…|\.\.\.)([^.…]{1,25})$/.exec(prose)?.[1] ?? ''
  if ([prose, textIn(spans)].some((text) => CUT_MARK.test(text)) || READ_ON.test(lastWords)) return 'cut'
  return trailsOff(prose) || trailsOff(textIn(spans.slice(linkEnd))) ? 'ellipsis' : 'closed'
}

function textIn(spans: NoteBlock['spans']): string {
  return spans
    .map(({ text }) => text)
    .join('')
    .trim()
}
