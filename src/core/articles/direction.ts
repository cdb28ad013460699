import { countWords, directionBy, RIGHT_TO_LEFT, type WordCount } from '@/src/utils/direction'

import { BLOCKS, type HtmlNode, textOf } from './tree'

/** Gives every block the direction of its own text. */
export function markDirections(nodes: HtmlNode[]): void {
  // Counting words is slow, and in most articles any letter settles it.
  markBlocks(nodes, RIGHT_TO_LEFT.test(textOf(nodes)) ? countWords : (text) => ({ all: Number(/\p{L}/u.test(text)), rightToLeft: 0 }))
}

function markBlocks(nodes: HtmlNode[], countIn: (text: string) => WordCount): WordCount {
  const total = { all: 0, rightToLeft: 0 }
  for (const node of nodes) {
    const count = typeof node === 'string' ? countIn(node) : markBlocks(node.children, countIn)
    if (typeof node !== 'string' && BLOCKS.has(node.tag)) node.attributes.dir = directionBy(count)
    total.all += count.all
    total.rightToLeft += count.rightToLeft
  }
  return total
}
