import type { Steps } from '@/src/utils/steps'

import { BLOCKS, element, elementsOf, type HtmlElement, type HtmlNode, isBlank, replaceInSteps, tagSet } from '../tree'
import { ALLOWED_TAGS } from './allowlist'
import { asFlowingText, isLayoutTable } from './tables'

const MEANINGFUL_WHEN_EMPTY = tagSet('br hr img mi mo mprescripts mrow mspace mtd mtext none td th wbr')
const NEAREST_ALLOWED = new Map(Object.entries({ h1: 'h2', aside: 'blockquote', dfn: 'em', menclose: 'mrow', strike: 's', tt: 'code' }))
const CAPTION_CLASS = /(^|[\s_-])caption(-text)?(\s|$)/

/** Leaves only allowed tags, and drops what is empty. */
export function simplify(nodes: HtmlNode[]): Steps<HtmlNode[]> {
  return replaceInSteps(nodes, (node) => (isLayoutTable(node) ? asFlowingText(node) : null), simplifyElement)
}

function simplifyElement(node: HtmlElement): HtmlNode[] {
  const { children } = node
  const id = node.attributes.id || (node.tag === 'a' ? node.attributes.name : undefined)
  if (!id && !MEANINGFUL_WHEN_EMPTY.has(node.tag) && children.every(isBlank)) return BLOCKS.has(node.tag) ? ['\n'] : children
  const tag = allowedTag(node, children)
  // Word processors and syntax highlighters wrap every few words, which means nothing without their styles.
  if (tag === 'span' && !id && !node.attributes.lang && !node.attributes.dir && children.every(isText)) return children
  return [element(tag, id ? { ...node.attributes, id } : node.attributes, children)]
}

/** Unknown tags are renamed, since without them their children could be parsed differently next time. */
function allowedTag({ tag, attributes }: HtmlElement, children: HtmlNode[]): string {
  if (!ALLOWED_TAGS.has(tag)) return NEAREST_ALLOWED.get(tag) ?? (BLOCKS.has(tag) ? 'div' : 'span')
  if (tag !== 'p' && tag !== 'div') return tag
  if (CAPTION_CLASS.test(attributes.class ?? '')) return elementsOf(children, 'img').length > 0 ? 'figure' : 'figcaption'
  return children.some((child) => !isText(child) && BLOCKS.has(child.tag)) ? 'div' : tag
}

function isText(node: HtmlNode): node is string {
  return typeof node === 'string'
}
