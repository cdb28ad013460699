import { pageKey, siteName, webAddress } from '@/src/utils/address'

import { lengthInWords } from '../readingTime'
import { element, elementsOf, type HtmlElement, type HtmlNode, tagSet, textOf } from '../tree'
import { HEADINGS } from './lines'

const LISTS = tagSet('ol ul')
const LINES = tagSet('blockquote div h2 h3 h4 h5 h6 p section')
const BOXES = tagSet('a article div figure li section')
const LEFT_WHOLE = tagSet('figcaption pre table')
const NOT_A_STORY = /#|\.(pdf|zip|gz|mp3|jpe?g|png)$/i
const SHORTEST_HEADLINE_WORDS = 4
const LONGEST_LABEL_WORDS = 5
const LONGEST_TEASER = 400
/** Past this share of the text, the links are the point of the article, as in a weekly digest. */
const LARGEST_POINTER_SHARE = 0.25

/** Without the lines, lists and boxes that lead to the site's other stories. */
export function withoutPointers(article: HtmlNode[], pageUrl: string): HtmlNode[] {
  const headlines = new Set<HtmlNode>(
    elementsOf(article, 'a').filter((link) => wordsIn([link]) >= SHORTEST_HEADLINE_WORDS && leadsToOtherStory(link, pageUrl))
  )
  if (headlines.size === 0) return article
  const holdsHeadline = (node: HtmlNode): node is HtmlElement =>
    typeof node !== 'string' && !LEFT_WHOLE.has(node.tag) && (headlines.has(node) || node.children.some(holdsHeadline))

  function kept(nodes: HtmlNode[]): HtmlNode[] {
    const result: HtmlNode[] = []
    for (const node of nodes) {
      if (!holdsHeadline(node)) result.push(node)
      else if (!isPointer(node, headlines)) result.push(element(node.tag, node.attributes, kept(node.children)))
      else {
        const before = result.findLastIndex((other) => typeof other !== 'string' || other.trim())
        if (isLabelOf(node, result[before])) result.length = before
      }
    }
    return result
  }
  const cleaned = kept(article)
  return textOf(cleaned).length >= textOf(article).length * (1 - LARGEST_POINTER_SHARE) ? cleaned : article
}

export function leadsToOtherStory({ attributes: { href } }: HtmlElement, pageUrl: string): boolean {
  const address = href && !NOT_A_STORY.test(href) && webAddress(href, pageUrl)
  // What lies under the page's own address is one of its chapters.
  return !!address && isSameSite(siteName(address), siteName(pageUrl)) && !`${pageKey(address)}/`.startsWith(`${pageKey(pageUrl)}/`)
}

/** One site may go by several hosts, such as news.harbour.com and harbour.co.uk. Two subdomains may be two writers' blogs. */
function isSameSite(one: string, other: string): boolean {
  const [brand, otherBrand] = [one, other].map((host) => /([^.]+)(\.(co|com|org|net|ac|gov|ne|or))?\.[^.]+$/.exec(host)?.[1])
  return one === other || (brand === otherBrand && [one, other].some((host) => host.startsWith(`${brand}.`)))
}

/** Headlines, with at most a label such as "Read also:". */
function isPointer(node: HtmlElement, headlines: Set<HtmlNode>): boolean {
  const unlinked = (part: HtmlNode): string =>
    typeof part === 'string' ? part : headlines.has(part) ? '' : part.children.map(unlinked).join('')
  const text = textOf([node]).trim()
  const rest = unlinked(node)
  if (LISTS.has(node.tag)) {
    const links = elementsOf([node], 'a').filter((link) => headlines.has(link))
    return links.length >= elementsOf([node], 'li').length * 0.75 && lengthInWords(rest) < lengthInWords(text) * 0.6
  }
  if (text.length > LONGEST_TEASER || elementsOf([node], 'figcaption').length > 0) return false
  if (BOXES.has(node.tag) && opensWithHeadline(node, headlines, unlinked)) return true
  if (!LINES.has(node.tag) || lengthInWords(rest) > LONGEST_LABEL_WORDS) return false
  // A link that ends in a full stop is the author's own sentence.
  return /[:：|]/.test(rest) || (!/\p{L}/u.test(rest) && !text.endsWith('.'))
}

/** A teaser has a linked heading, under at most a label. */
function opensWithHeadline(box: HtmlElement, headlines: Set<HtmlNode>, unlinked: (part: HtmlNode) => string): boolean {
  const isHeading = ({ tag }: HtmlElement): boolean => HEADINGS.has(tag)
  const headline = elementsOf([box]).find((part) =>
    headlines.has(part) ? elementsOf(part.children).some(isHeading) : isHeading(part) && wordsIn([part]) > 0 && !unlinked(part).trim()
  )
  return !!headline && lengthInWords(textOf([box]).split(textOf([headline]), 1)[0]) <= LONGEST_LABEL_WORDS
}

function isLabelOf(pointer: HtmlElement, node?: HtmlNode): boolean {
  if (typeof node !== 'object' || wordsIn([node]) > LONGEST_LABEL_WORDS || elementsOf([node], 'img').length > 0) return false
  return LISTS.has(pointer.tag) || /[:：]\s*$/.test(textOf([node]))
}

function wordsIn(nodes: HtmlNode[]): number {
  return lengthInWords(textOf(nodes))
}
