import { resolveLink } from '../links'
import { declarePrefixes, usualName, type Names } from './namespaces'
import { closingTag, gapAt, nextTag } from './tags'
import { parseTree, type Attributes, type XmlNode } from './tree'

/** What an element hands down to the ones inside it. */
interface Scope {
  names: Names
  documentUrl: string
  /** The `xml:base` in force, as an absolute address. */
  base: string | null
}

export interface Element {
  /** In lower case, under its usual prefix. */
  name: string
  attributes: Attributes
  /** What stands between its tags, as written. */
  content: string
  children: Partial<Record<string, Element[]>>
  scope: Scope
}

/** Well-formed XML of nothing but `<e>` tags with attributes, and the element that each stands for, in document order. */
interface Skeleton {
  xml: string
  elements: Element[]
}

const PARENTS = new Set(['channel', 'image', 'author', 'media:group', 'media:content', 'psc:chapters'])
const USED = new Set([
  ...PARENTS,
  ...`title link guid id name url language description subtitle tagline summary content content:encoded enclosure logo icon comments itunes:type
    pubdate published issued created updated modified
    dc:title dc:creator dc:description dc:language dc:date dc:issued dc:created dc:modified
    itunes:title itunes:author itunes:summary itunes:subtitle itunes:image itunes:duration itunes:season itunes:episode itunes:new-feed-url
    media:title media:description media:thumbnail
    podcast:chapters podcast:transcript podcast:season podcast:episode psc:chapter`.split(/\s+/)
])

// Far beyond any real entry. They bound the work that a hostile one can cause.
const MOST_LEVELS = 4
const MOST_TAGS = 5000

const NO_ATTRIBUTES: Attributes = {}

/**
 * Parses one element. The XML parser reads text a character at a time and loses its place at a stray `<br>`, so text, tags that
 * hold nothing else, and elements that the app does not use are all lifted out before it gets there.
 */
export function parseElement(written: string, outer: Scope): Element {
  // XML reads every kind of line end as a line feed.
  const text = written.includes('\r') ? written.replace(/\r\n?/g, '\n') : written
  const { attributes = '', end = 0 } = nextTag(text, 0) ?? {}
  const root = createElement('root', text.slice(end), innerScope(outer, attributes))
  const skeleton: Skeleton = { xml: '', elements: [] }
  lift(root, attributes, skeleton, 0)
  if (skeleton.xml) fillIn(parseTree(skeleton.xml), skeleton.elements.reverse(), outer.base)
  return root
}

/** The first value that is not empty, trying the names in turn. */
export function firstValue<Value>({ children }: Element, names: string[], read: (child: Element) => Value): Value | null {
  // This runs some twenty times for each entry, and an interpreter pays dearly for iterators.
  for (let choice = 0; choice < names.length; choice++) {
    const candidates = children[names[choice]]
    for (let index = 0; candidates && index < candidates.length; index++) {
      const value = read(candidates[index])
      if (value) return value
    }
  }
  return null
}

function lift(element: Element, attributes: string, skeleton: Skeleton, level: number): void {
  const isParent = level === 0 || (level < MOST_LEVELS && PARENTS.has(element.name) && element.content.includes('<'))
  if (attributes) {
    skeleton.elements.push(element)
    skeleton.xml += isParent ? `<e${attributes}>` : `<e${attributes}/>`
  }
  if (!isParent) return
  liftChildren(element, skeleton, level + 1)
  if (attributes) skeleton.xml += '</e>'
}

function liftChildren(parent: Element, skeleton: Skeleton, level: number): void {
  const xml = parent.content
  const hasLink = xml.includes('<link>http')
  const unclosed: string[] = []
  for (let tag, position = 0, count = 0; skeleton.elements.length + count++ < MOST_TAGS && (tag = nextTag(xml, position));) {
    position = tag.end
    if (tag.kind === 'close') continue
    const scope = innerScope(parent.scope, tag.attributes)
    const name = usualName(tag.name, scope.names)
    // A channel is read before its end has arrived, and RSS 1.0 puts its image after that end.
    const closing = name === 'channel' ? gapAt(xml.length) : closingTag(xml, tag, unclosed)
    position = closing.end
    if (!USED.has(name)) continue

    const child = createElement(name, xml.slice(tag.end, closing.start), scope)
    // A guid's attribute says only whether it can stand in for a missing link.
    lift(child, name === 'guid' && hasLink ? '' : tag.attributes, skeleton, level)
    adopt(parent, child)
  }
}

/** Gives each element of a skeleton what the parser found in its tag. `waiting` holds them last to first. */
function fillIn(nodes: XmlNode[], waiting: Element[], outerBase: string | null): void {
  for (const node of nodes) {
    const element = waiting.pop()
    if (!element) return
    const { scope } = element
    element.attributes = node[':@'] ?? NO_ATTRIBUTES
    const ownBase = element.attributes['xml:base']
    scope.base = (ownBase && resolveLink(ownBase, outerBase ?? scope.documentUrl)) || outerBase
    if (node.e.length > 0) fillIn(node.e, waiting, scope.base)
  }
}

function createElement(name: string, content: string, scope: Scope): Element {
  return { name, attributes: NO_ATTRIBUTES, content, children: {}, scope }
}

/** An element without attributes shares its parent's scope, and so gets the base that is later filled in there. */
function innerScope(outer: Scope, attributes: string): Scope {
  return attributes ? { names: declarePrefixes(attributes, outer.names), documentUrl: outer.documentUrl, base: outer.base } : outer
}

function adopt(parent: Element, child: Element): void {
  const siblings = parent.children[child.name]
  if (siblings) siblings.push(child)
  else parent.children[child.name] = [child]
  // Media RSS lets its elements stand in the entry, in a group, or inside one another, all to the same effect.
  if (child.name === 'media:group' || child.name === 'media:content') {
    Object.values(child.children).forEach((nested) => nested?.forEach((element) => adopt(parent, element)))
  }
}
