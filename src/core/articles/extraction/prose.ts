import { elementsOf, type HtmlElement, type HtmlNode } from '../tree'

const SHORTEST_SENTENCE = 40
const SHORTEST_PARAGRAPH = 80

type ProseIn = (node: HtmlNode) => number

/** Counts the characters of sentences outside links, so that menus weigh nothing. Each element is counted once. */
export function proseCounter(): ProseIn {
  const counted = new Map<HtmlElement, number>()
  return function proseIn(node): number {
    if (typeof node === 'string') {
      const { length } = node.trim()
      return length > SHORTEST_SENTENCE ? length : 0
    }
    let sum = counted.get(node)
    if (sum === undefined)
      counted.set(node, (sum = node.tag === 'a' ? 0 : node.children.reduce((total, child) => total + proseIn(child), 0)))
    return sum
  }
}

/** How many of an element's children are full paragraphs. */
export function paragraphCount({ children }: HtmlElement, proseIn: ProseIn): number {
  return children.filter((node) => typeof node !== 'string' && node.tag === 'p' && proseIn(node) > SHORTEST_PARAGRAPH).length
}

/** Whether that many paragraphs stand side by side somewhere in it. A story's do, and those of comments and teasers do not. */
export function holdsParagraphs(node: HtmlElement, count: number, proseIn: ProseIn): boolean {
  return elementsOf([node]).some((inner) => paragraphCount(inner, proseIn) >= count)
}
