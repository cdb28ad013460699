import { directionOf } from '@/src/utils/direction'
import type { Steps } from '@/src/utils/steps'

import { isFootnoteMark } from '../cleaning/links'
import { element, elementsOf, type HtmlElement, type HtmlNode, replaceInSteps, textOf } from '../tree'

/** A cell with more than this gets room for several words a line. */
const LONGEST_FIGURE = 50
const TYPED_RULE = /^\s*[-_=*~—–]{10,}\s*$/

/** Lets wide blocks scroll sideways, also by keyboard, draws a row of dashes as a rule, and tells the marks of footnotes from other links. */
export function withReadingAids(nodes: HtmlNode[]): Steps<HtmlNode[]> {
  return replaceInSteps(nodes, aided, (node) => [node.tag === 'table' ? scroller(node, 'div') : node])
}

function aided(node: HtmlElement): HtmlNode[] | null {
  const { tag, attributes, children } = node
  if (tag === 'pre') return [element(tag, { ...attributes, class: 'wide', tabindex: '0' }, children)]
  if (tag === 'math') return [attributes.display === 'block' ? scroller(node, 'span') : node]
  if (tag === 'p' && TYPED_RULE.test(textOf(children)) && elementsOf(children, 'img').length === 0) return [element('hr', attributes)]
  if (tag === 'td' && textOf(children).length > LONGEST_FIGURE) attributes.class = 'prose'
  if (attributes['data-p'] && !attributes.dir) attributes.dir = directionOf(textOf(children).slice(0, 500))
  if (isFootnoteMark(node)) attributes.class = 'note-mark'
  return null
}

function scroller(node: HtmlElement, tag: string): HtmlElement {
  return element(tag, { class: 'wide', tabindex: '0', dir: node.attributes.dir }, [node])
}
