import { webAddress } from '@/src/utils/address'

import { ALLOWED_TAGS, keepAllowed } from './allowlist'
import { markDirections } from './direction'
import { withPlainImages } from './images'
import { embedLink, EMBEDS, resolveLinks } from './links'
import {
  append,
  BLOCKS,
  element,
  elementsOf,
  type HtmlElement,
  type HtmlNode,
  parseHtml,
  renderHtml,
  replaceElements,
  tagSet
} from './tree'

export interface Article {
  html: string
  /** Distinct, absolute http(s), in order. */
  imageUrls: string[]
}

const NOT_CONTENT = tagSet('button canvas dialog head title')
const MEANINGFUL_WHEN_EMPTY = tagSet('br hr img mrow mtd td th wbr')
const NEAREST_ALLOWED = new Map(Object.entries({ h1: 'h2', dfn: 'em', strike: 's', tt: 'code' }))

/** Makes a feed's or a page's markup safe and plain. Sanitizing the result again changes nothing. */
export function sanitizeArticle(html: string, baseUrl: string): Article {
  const base = webAddress(baseUrl) ?? undefined
  const content = replaceElements(parseHtml(html), (node) => {
    if (NOT_CONTENT.has(node.tag) || isHidden(node)) return []
    return EMBEDS.has(node.tag) ? embedLink(node, base) : null
  })
  const nodes = simplify(withPlainImages(content, base))
  resolveLinks(nodes, base)
  markDirections(nodes)
  const sources = elementsOf(nodes, 'img').flatMap(({ attributes: { src } }) => (src?.startsWith('http') ? src : []))
  return { html: keepAllowed(renderHtml(nodes)), imageUrls: [...new Set(sources)] }
}

function isHidden({ attributes }: HtmlElement): boolean {
  return attributes.hidden !== undefined || /display:\s*none/i.test(attributes.style ?? '')
}

function simplify(nodes: HtmlNode[]): HtmlNode[] {
  return nodes.flatMap((node) => (typeof node === 'string' ? node : simplifyElement(node))).reduce(append, [])
}

/** Drops what is empty. Unknown tags are renamed, since without them their children could be parsed differently next time. */
function simplifyElement(node: HtmlElement): HtmlNode[] {
  const children = simplify(node.children)
  const id = node.attributes.id || (node.tag === 'a' ? node.attributes.name : undefined)
  const isBlock = BLOCKS.has(node.tag)
  if (!id && !MEANINGFUL_WHEN_EMPTY.has(node.tag) && children.every(isBlank)) return isBlock ? ['\n'] : children
  const tag = ALLOWED_TAGS.has(node.tag) ? node.tag : (NEAREST_ALLOWED.get(node.tag) ?? (isBlock ? 'div' : 'span'))
  const holdsBlocks = children.some((child) => typeof child !== 'string' && BLOCKS.has(child.tag))
  return [element(tag === 'p' && holdsBlocks ? 'div' : tag, id ? { ...node.attributes, id } : node.attributes, children)]
}

function isBlank(node: HtmlNode): boolean {
  return typeof node === 'string' ? !node.trim() : node.tag === 'br'
}
