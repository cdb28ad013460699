import { htmlToText } from '@/src/core/parsing/text'
import { webAddress } from '@/src/utils/address'
import { runAtOnce } from '@/src/utils/steps'

import { withPlainImages } from './images'
import { blocksOf, type NoteBlock } from './blocks'
import { isSamePage } from './extraction/addresses'
import { lengthInWords } from './readingTime'
import { elementsOf, type HtmlElement, type HtmlNode } from './tree'

const LONGEST_LABEL_WORDS = 6
const NARROWEST_FULL_PICTURE = 300

const CUT_MARK = /[[(](…|\.\.\.)[\])]$/
const ELLIPSIS = /(…|\.\.\.)[\])]?$/
const THUMBNAIL = /thumb|[-_/=][12]?\d\dx\d{2,3}\b/i
const READ_ON = /[→»›>]$|\b(more|continue|full|weiter\w*|mehr|suite|más|mais|leggi|verder)\b|далее|дальше|全文|続き|더 ?보기|المزيد|ادامه/i

/** Whether a saved text holds more than the feed gives now. */
export function isRicher(savedHtml: string, feedHtml: string | null): boolean {
  return wordsIn(savedHtml) > wordsIn(feedHtml) * 1.1
}

function wordsIn(html: string | null): number {
  return lengthInWords(htmlToText(html ?? ''))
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

export function paragraphTextsOf(nodes: HtmlNode[]): string[] {
  return blocksOf(nodes).map(({ spans }) => textIn(spans))
}

export function picturesOf(nodes: HtmlNode[], baseUrl: string): Picture[] {
  return elementsOf(runAtOnce(withPlainImages(nodes, baseUrl)), 'img').flatMap((image) => {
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
