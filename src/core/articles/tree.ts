import { Parser } from 'htmlparser2'

import { escapeHtml } from '@/src/core/parsing/text'
import { runAtOnce, type Steps } from '@/src/utils/steps'

import { withoutBase64 } from './base64'

export type Attributes = Partial<Record<string, string>>

export interface HtmlElement {
  tag: string
  attributes: Attributes
  children: HtmlNode[]
}

export type HtmlNode = HtmlElement | string

export function tagSet(names: string): ReadonlySet<string> {
  return new Set(names.trim().split(/\s+/))
}

export const BLOCKS = tagSet(`
  address article aside blockquote caption center dd details div dl dt fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6 header hr
  li main nav ol p pre section summary table tbody td tfoot th thead tr ul`)
const VOID = tagSet('area base br col embed hr img input link meta param source track wbr')
const NEVER_READ = tagSet('annotation annotation-xml noembed noframes script select style template textarea')
const DEEPEST = 100
const PARSED_AT_ONCE = 32_000
const VISITED_AT_ONCE = 2000
const TAG_OR_SPACE = /[< ]/g

export function element(tag: string, attributes: Attributes = {}, children: HtmlNode[] = []): HtmlElement {
  return { tag, attributes, children }
}

/** Text that follows text joins it, so that no word is split between two nodes. */
export function append(nodes: HtmlNode[], node: HtmlNode): HtmlNode[] {
  nodes.push(typeof node === 'string' && typeof nodes.at(-1) === 'string' ? `${nodes.pop()}${node}` : node)
  return nodes
}

/**
 * Leaves out code and controls. A drawing keeps its markup in the attribute `source`, and a script that holds TeX becomes text.
 * The tree is shallow enough to walk by recursion, however the markup nests.
 */
export function parseHtml(html: string): HtmlNode[] {
  return runAtOnce(parseInSteps(html))
}

export function* parseInSteps(whole: string): Steps<HtmlNode[]> {
  const root = element('')
  const { html, restore } = withoutBase64(whole)
  for (let rest = html; rest;) rest = yield* parseUntilTooDeep(rest, root, restore)
  return root.children
}

/** The parser slows with every open tag, so at the depth limit it stops and hands back the rest for a fresh start. */
function* parseUntilTooDeep(html: string, root: HtmlElement, restore: (text: string) => string): Steps<string> {
  const open = [root]
  const drawingStarts: number[] = []
  let rest = ''
  const parser = new Parser({
    onopentag(tag, attributes) {
      if (attributes.src) attributes.src = restore(attributes.src)
      const child = element(tag, attributes)
      if (open.length > DEEPEST) {
        rest = html.slice(parser.startIndex)
        parser.pause()
      } else if (!NEVER_READ.has(tag)) open[open.length - 1].children.push(child)
      if (tag === 'svg') drawingStarts.push(parser.startIndex)
      open.push(child)
    },
    onclosetag(tag) {
      const closed = open[open.length - 1]
      if (closed.tag !== tag) return
      open.pop()
      if (tag === 'script' && closed.attributes.type?.startsWith('math/tex')) append(open[open.length - 1].children, delimitedTex(closed))
      if (tag !== 'svg') return
      const start = drawingStarts.pop()
      if (drawingStarts.length === 0) closed.attributes.source = restore(html.slice(start, parser.endIndex + 1))
      closed.children = []
    },
    ontext: (text) => append(open[open.length - 1].children, restore(text))
  })
  for (let start = 0; start < html.length && !rest;) {
    TAG_OR_SPACE.lastIndex = start + PARSED_AT_ONCE
    const end = TAG_OR_SPACE.exec(html)?.index ?? html.length
    parser.write(html.slice(start, end))
    start = end
    yield
  }
  if (!rest) parser.end()
  return rest
}

function delimitedTex({ attributes: { type }, children }: HtmlElement): string {
  return type?.includes('display') ? `\\[${textOf(children)}\\]` : `\\(${textOf(children)}\\)`
}

export function renderHtml(nodes: HtmlNode[]): string {
  return nodes.map((node) => (typeof node === 'string' ? escapeHtml(node) : renderElement(node))).join('')
}

function renderElement({ tag, attributes, children }: HtmlElement): string {
  const written = Object.entries(attributes).map(([name, value]) => (value === undefined ? '' : ` ${name}="${escapeHtml(value)}"`))
  return `<${tag}${written.join('')}>${VOID.has(tag) ? '' : `${renderHtml(children)}</${tag}>`}`
}

/** Every element at any depth, in document order. */
export function elementsOf(nodes: HtmlNode[], tag?: string): HtmlElement[] {
  const found: HtmlElement[] = []
  const visit = (node: HtmlNode): void => {
    if (typeof node === 'string') return
    if (!tag || node.tag === tag) found.push(node)
    node.children.forEach(visit)
  }
  nodes.forEach(visit)
  return found
}

/** An element and those around it, the innermost first. Empty when it is not there. */
export function pathTo(wanted: HtmlElement, nodes: HtmlNode[]): HtmlElement[] {
  for (const node of nodes) {
    if (typeof node === 'string') continue
    if (node === wanted) return [node]
    const inner = pathTo(wanted, node.children)
    if (inner.length > 0) return [...inner, node]
  }
  return []
}

export function textOf(nodes: HtmlNode[]): string {
  let text = ''
  for (const node of nodes) text += typeof node === 'string' ? node : textOf(node.children)
  return text
}

/** White space or a line break. */
export function isBlank(node: HtmlNode): boolean {
  return typeof node === 'string' ? !node.trim() : node.tag === 'br'
}

type Replace = (node: HtmlElement) => HtmlNode[] | HtmlElement | null

export function replaceElements(nodes: HtmlNode[], replace: Replace): HtmlNode[] {
  return runAtOnce(replaceInSteps(nodes, replace))
}

/**
 * Puts the list that `replace` gives in an element's place. Where it gives null, or another element to stand for this one,
 * the children are offered in turn, and `finish` has the last word on the copy that holds them.
 */
export function* replaceInSteps(nodes: HtmlNode[], replace: Replace, finish?: (copy: HtmlElement) => HtmlNode[]): Steps<HtmlNode[]> {
  // A stack, since a generator for each element would double the time.
  let level = { copy: element(''), rest: nodes, index: 0 }
  const outer: (typeof level)[] = []
  for (let visits = 1; ; visits++) {
    if (visits % VISITED_AT_ONCE === 0) yield
    const { copy } = level
    const node = level.rest[level.index++]
    if (typeof node === 'string') append(copy.children, node)
    else if (node) {
      const given = replace(node) ?? node
      if (Array.isArray(given)) given.reduce(append, copy.children)
      else {
        outer.push(level)
        level = { copy: element(given.tag, given.attributes), rest: given.children, index: 0 }
      }
    } else {
      const parent = outer.pop()
      if (!parent) return copy.children
      if (finish) finish(copy).reduce(append, parent.copy.children)
      else parent.copy.children.push(copy)
      level = parent
    }
  }
}
