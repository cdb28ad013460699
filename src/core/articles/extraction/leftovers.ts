import { siteName, webAddress } from '@/src/utils/address'
import { runAtOnce, type Steps } from '@/src/utils/steps'

import { lengthInWords } from '../readingTime'
import { element, elementsOf, type HtmlElement, type HtmlNode, replaceElements, replaceInSteps, textOf } from '../tree'

const HEADING = /^h[1-6]$/
const SHORTEST_HEADLINE_WORDS = 4
const LONGEST_LABEL_WORDS = 5
/** Past this share of the text, the links are the point of the article, as in a weekly digest. */
const LARGEST_POINTER_SHARE = 0.25

/** Takes out what Readability leaves around a story: its headline, pointers to the site's other stories, and repeated captions. */
export function* withoutLeftovers(article: HtmlNode[], title: string, pageUrl: string): Steps<HtmlNode[]> {
  return yield* withoutRepeatedCaptions(yield* withoutPointers(yield* withoutHeadline(article, title), pageUrl))
}

function* withoutHeadline(article: HtmlNode[], title: string): Steps<HtmlNode[]> {
  const first = elementsOf(article).find(({ tag }) => HEADING.test(tag))
  // A page's title often goes on to name its site.
  const isHeadline = first && gist([title]).startsWith(gist([first])) && gist([first]).length * 2 > gist([title]).length
  return isHeadline ? yield* replaceInSteps(article, (node) => (node === first ? [] : null)) : article
}

function* withoutPointers(article: HtmlNode[], pageUrl: string): Steps<HtmlNode[]> {
  const kept = (nodes: HtmlNode[]): HtmlNode[] => {
    const pointers = new Set<HtmlNode>(
      nodes
        .filter((node) => typeof node !== 'string')
        .flatMap((node, index, siblings) => {
          if (!isPointer(node, pageUrl)) return []
          return node.tag === 'ul' && index > 0 && isLabel(siblings[index - 1]) ? [siblings[index - 1], node] : node
        })
    )
    return pointers.size > 0 ? nodes.filter((node) => !pointers.has(node)) : nodes
  }
  const cleaned = yield* replaceInSteps(kept(article), ({ tag, attributes, children }) => element(tag, attributes, kept(children)))
  return textOf(cleaned).length >= textOf(article).length * (1 - LARGEST_POINTER_SHARE) ? cleaned : article
}

/** A paragraph or list of headlines that link within the site, with at most a label such as "Read also:". */
function isPointer(node: HtmlElement, pageUrl: string): boolean {
  if (node.tag !== 'p' && node.tag !== 'ul') return false
  const headlines = new Set(elementsOf(node.children, 'a').filter((link) => isOtherStory(link, pageUrl)))
  if (headlines.size === 0) return false
  const rest = replaceElements(node.children, (child) => (headlines.has(child) ? [] : null))
  if (node.tag === 'ul') return headlines.size >= elementsOf([node], 'li').length * 0.75 && wordsIn(rest) < wordsIn([node]) * 0.6
  return !/[\p{L}.]/u.test(textOf(rest)) || (wordsIn(rest) <= LONGEST_LABEL_WORDS && /[:：]/.test(textOf(rest)))
}

function isLabel(node: HtmlElement): boolean {
  return wordsIn([node]) <= LONGEST_LABEL_WORDS && elementsOf([node], 'img').length === 0
}

function isOtherStory({ attributes: { href }, children }: HtmlElement, pageUrl: string): boolean {
  // A link that ends in a full stop is the author's own sentence.
  if (wordsIn(children) < SHORTEST_HEADLINE_WORDS || textOf(children).trim().endsWith('.')) return false
  const address = webAddress(href, pageUrl)
  return !!address && siteName(address) === siteName(pageUrl) && !/#|\.(pdf|zip|gz|mp3|jpe?g|png)$/i.test(address)
}

/** Galleries hold each caption two or three times over, and show one by script. */
function withoutRepeatedCaptions(nodes: HtmlNode[], seen = new Set<string>()): Steps<HtmlNode[]> {
  return replaceInSteps(nodes, (node) => {
    if (!/caption/i.test(`${node.tag} ${node.attributes.class}`) || elementsOf([node], 'img').length > 0) return null
    if (seen.has(gist([node]))) return []
    const children = runAtOnce(withoutRepeatedCaptions(node.children, seen))
    seen.add(gist([node]))
    return [{ ...node, children }]
  })
}

/** Enough of a text to know it again when it has been shortened or spaced differently. */
function gist(nodes: HtmlNode[]): string {
  return textOf(nodes).replace(/\s+/g, '').slice(0, 150)
}

function wordsIn(nodes: HtmlNode[]): number {
  return lengthInWords(textOf(nodes))
}
