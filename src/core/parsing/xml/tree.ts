import { XMLParser } from 'fast-xml-parser'

import { decodeEntities } from '../text'

/** Names are in lower case, and values are decoded. */
export type Attributes = Partial<Record<string, string>>

/** The parser's ordered form: the children stand under the tag's name. */
export type XmlNode = Record<string, XmlNode[]> & { ':@'?: Attributes }

const ignore = (): void => {}

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  transformAttributeName: attributeName,
  attributeValueProcessor: (_name, value) => (value.includes('&') ? decodeEntities(value) : undefined),
  // Entities that a DOCTYPE declares are never expanded, so they cannot multiply.
  processEntities: false,
  // Without a decoder, the parser builds one of its own for every entry.
  entityDecoder: { decode: decodeEntities, reset: ignore, setXmlVersion: ignore, addInputEntities: ignore, setExternalEntities: ignore },
  maxNestedTags: Infinity,
  strictReservedNames: false,
  jPath: false
})

function attributeName(written: string): string {
  const name = written.toLowerCase()
  // The parser throws at these.
  return name === '__proto__' || name === 'constructor' || name === 'prototype' ? 'reserved' : name
}

export function parseTree(xml: string): XmlNode[] {
  return parser.parse(xml)
}
