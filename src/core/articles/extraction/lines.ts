import { oneLine } from '@/src/core/parsing/text'

import { EMBEDS } from '../cleaning/embeds'
import { lengthInWords } from '../readingTime'
import { BLOCKS, element, type HtmlElement, type HtmlNode, tagSet, textOf } from '../tree'

/** A paragraph, or anything else that stands on its own in an article. */
export interface Line {
  node: HtmlElement
  /** `exhibit`: a picture, a player, a table or a listing. `loose`: part of a paragraph that an exhibit divides. */
  kind: 'text' | 'heading' | 'caption' | 'quote' | 'exhibit' | 'loose'
  text: string
  /** The elements around it, the innermost last. */
  around: HtmlElement[]
}

export const HEADINGS = tagSet('h1 h2 h3 h4 h5 h6')
const UNDIVIDED = tagSet('pre table')
const SENTENCE_END = /[.!?…。！？।؟։።][\s"'”’»“)\]」]*$/
const SHORTEST_SENTENCE_WORDS = 8
const LONGEST_LABEL = { words: 30, letters: 160 }

export function linesOf(article: HtmlNode[]): Line[] {
  const lines: Line[] = []
  const visit = (node: HtmlElement, around: HtmlElement[]): void => {
    if (isExhibit(node)) lines.push({ node, kind: 'exhibit', text: '', around })
    else if (node.children.some(node.tag === 'blockquote' ? holdsExhibit : holdsLines)) visitAll(node.children, [...around, node])
    else {
      const text = oneLine(textOf(node.children))
      if (text) lines.push({ node, kind: kindOf(node, around), text, around })
    }
  }
  const visitAll = (nodes: HtmlNode[], around: HtmlElement[]): void => {
    for (const node of nodes) visit(typeof node === 'string' ? element('', {}, [node]) : node, around)
  }
  visitAll(article, [])
  return lines
}

/** Whether it is written in sentences, unlike a date, a name or a label. */
export function isProse({ kind, text }: Line): boolean {
  if (kind !== 'text' && kind !== 'loose') return false
  if (text.length > LONGEST_LABEL.letters) return true
  return lengthInWords(text) >= (SENTENCE_END.test(text.slice(-5)) ? SHORTEST_SENTENCE_WORDS : LONGEST_LABEL.words)
}

export function lowerTextOf(lines: Line[]): string {
  return lines
    .map(({ text }) => text)
    .join(' ')
    .toLowerCase()
}

export function figureOf({ around }: Line): HtmlElement | undefined {
  return around.findLast(({ tag }) => tag === 'figure')
}

function kindOf({ tag }: HtmlElement, around: HtmlElement[]): Line['kind'] {
  if (tag === 'figcaption' || around.some((outer) => outer.tag === 'figcaption')) return 'caption'
  if (tag === 'blockquote') return 'quote'
  if (HEADINGS.has(tag)) return 'heading'
  return BLOCKS.has(tag) ? 'text' : 'loose'
}

/** An image with a class is an emoji or a formula. */
function isExhibit({ tag, attributes }: HtmlElement): boolean {
  return tag === 'img' ? !attributes.class : UNDIVIDED.has(tag) || EMBEDS.has(tag)
}

function holdsExhibit(node: HtmlNode): boolean {
  return typeof node !== 'string' && (isExhibit(node) || node.children.some(holdsExhibit))
}

function holdsLines(node: HtmlNode): boolean {
  return typeof node !== 'string' && (BLOCKS.has(node.tag) || isExhibit(node) || node.children.some(holdsLines))
}
