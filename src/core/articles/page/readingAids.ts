import { directionOf } from '@/src/utils/direction'
import type { Steps } from '@/src/utils/steps'

import { holdsCode, isBareListing } from '../cleaning/code'
import { isFootnoteMark } from '../cleaning/links'
import { element, elementsOf, type HtmlElement, type HtmlNode, replaceInSteps, textOf } from '../tree'

const LONGEST_FIGURE = 20
const LONGEST_LABEL = 50
const TYPED_RULE = /^\s*[-_=*~—–]{10,}\s*$/

/** Lets wide blocks scroll sideways, also by keyboard, draws a row of dashes as a rule, and tells the marks of footnotes from other links. */
export function withReadingAids(nodes: HtmlNode[]): Steps<HtmlNode[]> {
  return replaceInSteps(nodes, aided, (node) => [node.tag === 'table' ? scroller(node, 'div') : node])
}

function aided(node: HtmlElement): HtmlNode[] | null {
  const { tag, attributes, children } = node
  if (tag === 'pre' || isBareListing(node))
    return [element('pre', { ...attributes, class: holdsCode(node) ? 'wide code' : 'wide', tabindex: '0' }, children)]
  if (tag === 'math') return [attributes.display === 'block' ? scroller(node, 'span') : node]
  if (tag === 'p' && TYPED_RULE.test(textOf(children)) && elementsOf(children, 'img').length === 0) return [element('hr', attributes)]
  if (tag === 'td') attributes.class = kindOfCell(textOf(children).trim())
  if (attributes['data-p'] && !attributes.dir) attributes.dir = directionOf(textOf(children).slice(0, 500))
  if (tag === 'p' && children.length === 1 && isNoteNumber(children[0])) attributes.class = 'note-number'
  if (isFootnoteMark(node)) attributes.class = 'note-mark'
  return null
}

/** A sum or a date stays on one line, and prose gets room for several words a line. */
function kindOfCell(text: string): 'figure' | 'prose' | undefined {
  if (text.length > LONGEST_LABEL) return 'prose'
  return text.length <= LONGEST_FIGURE && /\p{N}/u.test(text) ? 'figure' : undefined
}

/** Some sites put a footnote's number in a block of its own, and leave it to their styles to set it beside the note. */
function isNoteNumber(node: HtmlNode): boolean {
  return typeof node !== 'string' && !!node.attributes.id && isFootnoteMark(node) && /^\d+$/.test(textOf([node]))
}

function scroller(node: HtmlElement, tag: string): HtmlElement {
  return element(tag, { class: 'wide', tabindex: '0', dir: node.attributes.dir }, [node])
}
