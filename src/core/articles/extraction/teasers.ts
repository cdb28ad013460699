import { element, type HtmlElement, type HtmlNode, tagSet, textOf } from '../tree'
import { HEADINGS } from './lines'
import { leadsToOtherStory } from './pointers'
import { proseCounter } from './prose'

const CARDS = tagSet('a article div li section')
const FEWEST_CARDS = 3
const LONGEST_EXCERPT = 300
const SHORTEST_STORY = 500

/** Without the rows of cards for the site's other stories. Beside a short story, Readability takes their excerpts for more of it. */
export function withoutTeasers(body: HtmlNode[], pageUrl: string): HtmlNode[] {
  const proseIn = proseCounter()
  const isCard = (node: HtmlElement): boolean => {
    const links = headlinesIn(node)
    return links.length === 1 && leadsToOtherStory(links[0], pageUrl)
  }
  function kept(nodes: HtmlNode[]): HtmlNode[] {
    const boxes = nodes.filter(
      (node): node is HtmlElement => typeof node !== 'string' && CARDS.has(node.tag) && proseIn(node) <= LONGEST_EXCERPT
    )
    // Cards among paragraphs are the entries of a round-up.
    const isRow = boxes.length >= FEWEST_CARDS && !nodes.some((node) => typeof node !== 'string' && node.tag === 'p' && proseIn(node) > 0)
    const cards = new Set<HtmlNode>(isRow ? boxes.filter(isCard) : [])
    return (cards.size >= FEWEST_CARDS ? nodes.filter((node) => !cards.has(node)) : nodes).map((node) =>
      typeof node === 'string' || node.tag === 'p' || node.tag === 'table' ? node : element(node.tag, node.attributes, kept(node.children))
    )
  }
  const cleaned = kept(body)
  return proseIn(element('', {}, cleaned)) >= SHORTEST_STORY ? cleaned : body
}

/** The links that hold a heading, or are all of one. */
function headlinesIn(node: HtmlNode, link?: HtmlElement, heading?: HtmlElement): HtmlElement[] {
  if (typeof node === 'string') return []
  if (node.tag === 'a') link = node
  if (HEADINGS.has(node.tag)) heading = node
  if (link && heading) return textOf([link]).trim().length >= textOf([heading]).trim().length * 0.8 ? [link] : []
  return node.children.flatMap((child) => headlinesIn(child, link, heading))
}
