import { BLOCKS, type HtmlNode, textOf } from './tree'

type Direction = 'ltr' | 'rtl'

interface WordCount {
  all: number
  rightToLeft: number
}

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/
/** Under half, because right-to-left text quotes Latin names far more often than the reverse. */
const RIGHT_TO_LEFT_SHARE = 0.4

/** Goes by most of the words, where `dir="auto"` would be misled by a first word such as "iPhone". Undefined without letters. */
export function directionOf(text: string): Direction | undefined {
  return directionBy(countWords(text))
}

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

function countWords(text: string): WordCount {
  const words = text.match(/\p{L}\S*/gu) ?? []
  return { all: words.length, rightToLeft: RIGHT_TO_LEFT.test(text) ? words.filter((word) => RIGHT_TO_LEFT.test(word)).length : 0 }
}

function directionBy({ all, rightToLeft }: WordCount): Direction | undefined {
  if (all === 0) return undefined
  return rightToLeft >= all * RIGHT_TO_LEFT_SHARE ? 'rtl' : 'ltr'
}
