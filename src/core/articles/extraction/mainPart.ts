import { element, elementsOf, type HtmlElement, type HtmlNode, pathTo, tagSet } from '../tree'
import { headlinesAmong } from './metadata'
import { holdsParagraphs, proseCounter } from './prose'

const CONTAINERS = tagSet('article center div form main section')
const LEAST_MAIN_SHARE = 0.9
/** Sites also mark teasers and standfirsts as articles. */
const LEAST_MARKED = { length: 500, share: 0.3, paragraphs: 3 }

/** The part of a page's body that the article must be in. */
export function mainPartOf(body: HtmlNode[], title: string): HtmlNode[] {
  const proseIn = proseCounter()
  const leastMarked = Math.max(LEAST_MARKED.length, proseIn(element('', {}, body)) * LEAST_MARKED.share)
  const elements = elementsOf(body)
  const bodies = elements.filter(({ attributes }) => attributes.itemprop?.includes('articleBody'))
  const isLarge = (node: HtmlElement): boolean => proseIn(node) > leastMarked
  const marked =
    bodies.find((node) => bodies.length === 1 && isLarge(node)) ??
    headedArticles(body, elements, title).find((node) => isLarge(node) || holdsParagraphs(node, LEAST_MARKED.paragraphs, proseIn))
  let part = marked ? [marked] : body

  const least = proseIn(element('', {}, part)) * LEAST_MAIN_SHARE
  const isMain = (node: HtmlNode): node is HtmlElement => typeof node !== 'string' && CONTAINERS.has(node.tag) && proseIn(node) > least
  // The innermost container with nearly all of the prose keeps its neighbours, which may hold the story's first lines.
  for (let outer = part.find(isMain); outer?.children.some(isMain); outer = outer.children.find(isMain)) {
    if (outer.children.filter((node) => typeof node !== 'string').length > 1) part = [outer]
  }
  return part
}

/** The articles around the headline, the narrowest first. Where stories follow each other, each has a headline in the same style. */
function headedArticles(body: HtmlNode[], elements: HtmlElement[], title: string): HtmlElement[] {
  const headlines = headlinesAmong(elements, title)
  const style = headlines.find(({ tag }) => tag === 'h1')?.attributes.class
  const other = elements.find((node) => style && node.tag === 'h1' && node.attributes.class === style && !headlines.includes(node))
  const shared = new Set(other && pathTo(other, body))
  return headlines.flatMap((headline) => {
    const own = pathTo(headline, body).filter((node) => !shared.has(node))
    return own.filter((node) => node.tag === 'article' || (other && node === own.at(-1)))
  })
}
