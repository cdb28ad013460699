import { resolveLink } from '../links'
import { lift, type Lifted } from './lift'
import type { Prefixes } from './namespaces'
import { parseTree, type Attributes, type XmlNode } from './tree'

/** What an element inherits from the ones around it. */
interface Scope {
  prefixes: Prefixes
  documentUrl: string
  /** The `xml:base` in force, as an absolute address. */
  base: string | null
}

export interface Element extends Scope {
  /** In lower case, under its usual prefix. */
  name: string
  attributes: Attributes
  /** What stands between its tags, as written. */
  content: string
  children: Children
}

type Children = Partial<Record<string, Element[]>>

const NO_ATTRIBUTES: Attributes = {}
const NO_CHILDREN: Children = {}

/** Parses one element, keeping the descendants that `lift` lists. */
export function parseElement(text: string, outer: Scope): Element {
  const { xml, lifted } = lift(text, outer.prefixes)
  return putBack(parseTree(xml)[0], lifted, outer)
}

function putBack(node: XmlNode, lifted: Lifted[], { documentUrl, base: outerBase }: Scope): Element {
  const { name, content, prefixes, texts } = lifted.shift()!
  const attributes = node[':@'] ?? NO_ATTRIBUTES
  const base = (attributes['xml:base'] && resolveLink(attributes['xml:base'], outerBase ?? documentUrl)) || outerBase
  const element: Element = { name, attributes, content, children: {}, prefixes, documentUrl, base }
  texts.forEach(({ name, content }) =>
    adopt(element, { name, attributes: NO_ATTRIBUTES, content, children: NO_CHILDREN, prefixes, documentUrl, base })
  )
  node[name].forEach((child) => adopt(element, putBack(child, lifted, element)))
  return element
}

function adopt(parent: Element, child: Element): void {
  const siblings = (parent.children[child.name] ??= [])
  siblings.push(child)
  // Media RSS lets its elements stand in the entry, in a group, or inside one another, all to the same effect.
  if (child.name === 'media:group' || child.name === 'media:content') {
    Object.values(child.children).forEach((nested) => nested?.forEach((element) => adopt(parent, element)))
  }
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
