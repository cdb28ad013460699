import type { HtmlElement, HtmlNode } from '../tree'

const SHORTEST_SENTENCE = 40

/** Counts the characters of sentences outside links, so that menus weigh nothing. Each element is counted once. */
export function proseCounter(): (node: HtmlNode) => number {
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
