import { resolveLink } from '../links'
import { declarePrefixes, usualName, type Names } from './namespaces'
import { parseSiblings, type Attributes, type XmlNode } from './siblings'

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

/** The elements whose children are read. Any other holds text or HTML. */
const PARENTS = new Set(['image', 'author', 'media:group', 'media:content', 'psc:chapters'])
const MOST_LEVELS = 3

const NO_ATTRIBUTES: Attributes = {}
const NO_CHILDREN: Element['children'] = {}

/** Parses an element whose end may be missing, as a channel's is while its entries are read. */
export function parseElement(xml: string, outer: Scope): Element {
  const tagEnd = xml.indexOf('>')
  const tag = xml.slice(0, tagEnd)
  const attributes = (tag.includes('=') && parseSiblings(`${tag}/>`)[0]?.[':@']) || NO_ATTRIBUTES
  const scope = innerScope(outer, attributes)
  const content = xml.slice(tagEnd + 1)
  return { name: '', attributes, content, children: parseChildren(content, scope, 1), scope }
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

function parseChildren(xml: string, outer: Scope, level: number): Element['children'] {
  const children: Element['children'] = Object.create(null)
  const nodes = parseSiblings(xml)
  for (let index = 0; index < nodes.length; index++) {
    const child = elementOf(nodes[index], outer, level)
    ;(children[child.name] ??= []).push(child)
  }
  return children
}

function elementOf(node: XmlNode, outer: Scope, level: number): Element {
  const written = Object.keys(node)[0]
  const attributes = node[':@'] ?? NO_ATTRIBUTES
  const scope = attributes === NO_ATTRIBUTES ? outer : innerScope(outer, attributes)
  const name = usualName(written, scope.names)
  const content = node[written][0]?.['#text'] ?? ''
  const isParent = level < MOST_LEVELS && PARENTS.has(name) && content.includes('<')
  return { name, attributes, content, children: isParent ? parseChildren(content, scope, level + 1) : NO_CHILDREN, scope }
}

function innerScope({ names, documentUrl, base }: Scope, attributes: Attributes): Scope {
  const ownBase = attributes['xml:base'] && resolveLink(attributes['xml:base'], base ?? documentUrl)
  return { names: declarePrefixes(attributes, names), documentUrl, base: ownBase || base }
}
