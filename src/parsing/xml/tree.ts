import { XMLParser } from 'fast-xml-parser'

import { decodeEntities } from '../text'

/** Names are in lower case, and values are decoded. */
export type Attributes = Partial<Record<string, string>>

/** The parser's ordered form: the children stand under the tag's name, which is the first key. */
export type XmlNode = Record<string, XmlNode[]> & { ':@'?: Attributes }

const parser = new XMLParser({
  preserveOrder: true,
  // The parser throws at these names.
  ignoreAttributes: [/^(?:xmlns|__proto__$|constructor$|prototype$)/i],
  attributeNamePrefix: '',
  transformAttributeName: (name) => name.toLowerCase(),
  attributeValueProcessor: (_name, value) => decodeEntities(value),
  // Entities that a DOCTYPE declares are never expanded, so they cannot multiply.
  processEntities: false,
  maxNestedTags: Infinity,
  jPath: false
})

export function parseTree(xml: string): XmlNode[] {
  return parser.parse(xml)
}
