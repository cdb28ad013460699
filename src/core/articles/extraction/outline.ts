import { escapeHtml, oneLine } from '@/src/core/parsing/text'

import { BLOCKS, element, elementsOf, type HtmlElement, type HtmlNode, tagSet, textOf } from '../tree'

interface Outline {
  html: string
  /** Readability reads each element again for every element around it. */
  effort: number
  /** Gives the page's own nodes for what Readability kept of the outline. */
  fill(kept: Node): HtmlNode[]
}

const TEXT_BLOCKS = tagSet('blockquote dd dt figcaption h1 h2 h3 h4 h5 h6 li p')
const NEVER_OPENED = tagSet('audio math pre svg video')
const WRAPPERS = tagSet('div section')
const VOID = tagSet('br embed hr img input')
const KEPT_EMPTY = tagSet('br embed hr iframe img input object td th')
const NOT_IN_LINE = tagSet('embed iframe img input object')
const JUDGED_ATTRIBUTES = ['class', 'id', 'role', 'rel', 'itemprop']
const EFFORT_AT_TOP = 10
const LONGEST_DIGEST = 2000
const FEWEST_DATA_ROWS = 10

/**
 * A page with only what Readability judges it by. A paragraph, a listing or a table of figures is one element with plain text, which
 * Readability keeps or drops whole. Each element carries the number of its original.
 */
export function outlineOf(page: HtmlNode[]): Outline {
  const originals: HtmlElement[] = []
  let effort = 0

  function write(given: HtmlNode, depth: number): string {
    if (typeof given === 'string') {
      // linkedom makes a node of each escaped character.
      effort += given.match(/[<>&"']/g)?.length ?? 0
      return given.trim() ? escapeHtml(given) : ' '
    }
    const node = unwrapped(given)
    const { tag, children } = node
    if (isHidden(node)) return ''
    const digest = digestOf(node)
    const inside = digest ?? children.map((child) => write(child, depth + 1)).join('')
    if (digest === null && !inside.trim() && !mayBeEmpty(node)) return BLOCKS.has(tag) ? ' ' : inside

    effort += EFFORT_AT_TOP + depth
    const attributes = ` ${digest === null ? 'open' : 'whole'}="${originals.push(node) - 1}"${judgedAttributes(node)}`
    // A summary tells Readability that a table holds data.
    if (tag === 'table' && digest !== null) return `<table summary="-"${attributes}><tr><td${attributes}>${digest}</td></tr></table>`
    return VOID.has(tag) ? `<${tag}${attributes}>` : `<${tag}${attributes}>${inside}</${tag}>`
  }

  function fill(kept: Node): HtmlNode[] {
    return [...kept.childNodes].map((node) => {
      if (node.nodeType === node.TEXT_NODE) return node.textContent ?? ''
      const outlined = node as Element
      const [whole, open] = [outlined.getAttribute('whole'), outlined.getAttribute('open')]
      if (whole) return originals[Number(whole)]
      return element(outlined.localName.toLowerCase(), open ? originals[Number(open)].attributes : {}, fill(node))
    })
  }

  const html = page.map((node) => write(node, 0)).join('')
  return { html, effort, fill }
}

/** Wrappers that hold only each other become one, under all their names. */
function unwrapped(node: HtmlElement): HtmlElement {
  const { tag, attributes, children } = node
  if (!WRAPPERS.has(tag) || attributes.role || isHidden(node)) return node
  const [only, ...others] = children.filter((child) => typeof child !== 'string' || child.trim())
  if (!only || others.length > 0 || typeof only === 'string' || !WRAPPERS.has(only.tag)) return node
  // Either id may be the target of a link.
  if (attributes.id && only.attributes.id) return node
  const names = `${attributes.class ?? ''} ${only.attributes.class ?? ''}`.trim()
  return unwrapped({ ...only, attributes: { ...attributes, ...only.attributes, class: names } })
}

function mayBeEmpty({ tag, attributes: { name, id } }: HtmlElement): boolean {
  return KEPT_EMPTY.has(tag) || (tag === 'a' && !!(name ?? id))
}

function judgedAttributes({ tag, attributes }: HtmlElement): string {
  let written = ''
  for (const name of JUDGED_ATTRIBUTES) if (attributes[name]) written += ` ${name}="${plain(attributes[name])}"`
  if (tag === 'a' && attributes.href?.startsWith('#')) return `${written} href="#-"`
  if (tag === 'img') return `${written} src="-"`
  return NOT_IN_LINE.has(tag) ? `${written} src="${plain(attributes['data-src'] ?? attributes.src ?? attributes.data ?? '')}"` : written
}

/** The text that stands for an element, with its linked words last. Null when Readability has to look inside. */
function digestOf(node: HtmlElement): string | null {
  const { tag, children } = node
  if (NEVER_OPENED.has(tag) || (tag === 'table' && isDataTable(node))) return plain(oneLine(textOf(children)).slice(0, LONGEST_DIGEST))
  if (!TEXT_BLOCKS.has(tag) || elementsOf(children).some((inner) => BLOCKS.has(inner.tag) || NOT_IN_LINE.has(inner.tag))) return null

  const text = { own: '', linked: '' }
  const read = (child: HtmlNode, kind: keyof typeof text): void => {
    if (typeof child === 'string') text[kind] += child
    else for (const inner of child.children) read(inner, child.tag === 'a' && !child.attributes.href?.startsWith('#') ? 'linked' : kind)
  }
  read(node, 'own')
  return plain(text.own) + (text.linked && `<a>${plain(text.linked)}</a>`)
}

function isDataTable({ attributes, children }: HtmlElement): boolean {
  const counts: Partial<Record<string, number>> = {}
  for (const { tag } of elementsOf(children)) counts[tag] = (counts[tag] ?? 0) + 1
  const { table, th, tr = 0, td = 0, p = 0 } = counts
  return attributes.role !== 'presentation' && !table && p <= td && (!!th || (tr >= FEWEST_DATA_ROWS && td > tr))
}

/** Wikipedia hides the pictures of its formulas from screen readers alone. */
function isHidden({ attributes }: HtmlElement): boolean {
  const { hidden, style, 'aria-hidden': isUnspoken, class: names } = attributes
  if (isUnspoken === 'true') return !names?.includes('fallback-image')
  return hidden !== undefined || (!!style && /display:\s*none|visibility:\s*hidden/.test(style))
}

/** This text is only weighed, so it can do without the characters that would need escaping. */
function plain(text: string): string {
  return text.replace(/[<&"]/g, ' ')
}
