import { oneLine } from '@/src/core/parsing/text'

import { element, elementsOf, type HtmlElement, type HtmlNode, tagSet, textOf } from '../tree'
import { proseCounter } from './prose'

const CONTAINERS = tagSet('article center div form main section')
const LEAST_MAIN_SHARE = 0.85
/** Sites also mark teasers and standfirsts as articles. */
const LEAST_MARKED = { length: 500, share: 0.3 }

/** The part of a page's body that the article must be in. */
export function mainPartOf(body: HtmlNode[], title: string): HtmlNode[] {
  const proseIn = proseCounter()
  const leastMarked = Math.max(LEAST_MARKED.length, proseIn(element('', {}, body)) * LEAST_MARKED.share)
  const marked = markedAsArticle(body, title).find((node) => proseIn(node) > leastMarked)
  let part = marked ? [marked] : body

  const least = proseIn(element('', {}, part)) * LEAST_MAIN_SHARE
  const isMain = (node: HtmlNode): node is HtmlElement => typeof node !== 'string' && CONTAINERS.has(node.tag) && proseIn(node) > least
  // The innermost container with nearly all of the prose keeps its neighbours, which may hold the story's first lines.
  for (let outer = part.find(isMain); outer?.children.some(isMain); outer = outer.children.find(isMain)) {
    if (outer.children.filter((node) => typeof node !== 'string').length > 1) part = [outer]
  }
  return part
}

/** What the page itself calls its article, the narrowest first. */
function markedAsArticle(body: HtmlNode[], title: string): HtmlElement[] {
  const elements = elementsOf(body)
  const bodies = elements.filter(({ attributes }) => attributes.itemprop?.includes('articleBody'))
  const isHeadline = ({ tag, children }: HtmlElement): boolean => (tag === 'h1' || tag === 'h2') && oneLine(textOf(children)) === title
  const headed = elements.filter(({ tag, children }) => tag === 'article' && elementsOf(children).some(isHeadline))
  return [...(bodies.length === 1 ? bodies : []), ...headed.reverse()]
}
