import { resolveLink } from '../links'
import { lift } from './lift'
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
  children: Element[]
}

/** Parses one element, keeping the descendants that `lift` lists. */
export function parseElement(text: string, outer: Scope): Element {
  const { xml, lifted } = lift(text, outer.prefixes)
  const { documentUrl } = outer
  let position = 0

  function toElement(node: XmlNode, outerBase: string | null): Element {
    const name = Object.keys(node)[0]
    const attributes = node[':@'] ?? {}
    const { content, prefixes } = lifted[position++]
    const base = resolveLink(attributes['xml:base'], outerBase ?? documentUrl) ?? outerBase
    return { name, attributes, content, prefixes, documentUrl, base, children: node[name].map((child) => toElement(child, base)) }
  }

  return toElement(parseTree(xml)[0], outer.base)
}

export function childrenNamed(parent: Pick<Element, 'children'>, name: string): Element[] {
  return parent.children.filter((child) => child.name === name)
}

/** The first value that is not empty, trying the names in turn. */
export function firstValue<Value>(parent: Pick<Element, 'children'>, names: string[], read: (child: Element) => Value): Value | null {
  for (const name of names) {
    for (const child of parent.children) {
      const value = child.name === name && read(child)
      if (value) return value
    }
  }
  return null
}
