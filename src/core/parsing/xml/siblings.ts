import { XMLParser } from 'fast-xml-parser'

import { LIMITS } from '@/src/utils/limits'

import { decodeEntities } from '../text'
import { lighten } from './lighten'
import { repair, unreserved } from './repair'

/** Names are in lower case, and values are decoded. */
export type Attributes = Partial<Record<string, string>>

/** The parser's ordered form: what stands between an element's tags is found under its name. */
export type XmlNode = Record<string, [{ '#text': string }]> & { ':@'?: Attributes }

const ignore = (): void => {}
let elementCount = 0

const parser = new XMLParser({
  preserveOrder: true,
  // Feeds put unescaped HTML anywhere, and a stray <br> would swallow the elements after it. So each one is kept as written.
  stopNodes: ['*'],
  ignoreAttributes: false,
  attributeNamePrefix: '',
  transformAttributeName: (name) => unreserved(name.toLowerCase()),
  attributeValueProcessor: (_name, value) => (value.includes('&') ? decodeEntities(value) : undefined),
  parseTagValue: false,
  // Entities that a DOCTYPE declares are never expanded, so they cannot multiply.
  processEntities: false,
  // Without a decoder, the parser builds one of its own for every entry.
  entityDecoder: { decode: decodeEntities, reset: ignore, setXmlVersion: ignore, addInputEntities: ignore, setExternalEntities: ignore },
  strictReservedNames: false,
  jPath: false,
  updateTag: () => ++elementCount <= LIMITS.elementsPerItem
})

/** The elements that stand side by side in some XML, ill-formed or not. Those past the limit on their number are left out. */
export function parseSiblings(xml: string): XmlNode[] {
  return tryToParse(lighten(xml)) ?? tryToParse(repair(xml)) ?? []
}

function tryToParse(xml: string): XmlNode[] | null {
  elementCount = 0
  try {
    return parser.parse(xml)
  } catch {
    return null
  }
}
