import { decodeEntities } from '../text'

export const CDATA_START = '<![CDATA['
export const CDATA_END = ']]>'
/** What looks like a tag inside one of these sections is none. */
export const SECTION_ENDS: Record<string, string> = { [CDATA_START]: CDATA_END, '<!--': '-->' }

const BODIES = '(?!media:content)(?:[\\w.-]+:)?(?:content|encoded|description|summary|subtitle)'
const ATTRIBUTES = `(?:\\s+[\\w:]+=(?:"[^"<]*"|'[^'<]*')){0,8}`
const SECTION_OR_BODY = new RegExp(`<(?:!\\[CDATA\\[|!--|(${BODIES})(?:${ATTRIBUTES}>)?)`, 'gi')

/** The same XML with its escaped bodies written as CDATA, which the parser takes in one search and not a character at a time. */
export function withBodiesAsCdata(xml: string): string {
  let rewritten = ''
  let copiedUpTo = 0
  SECTION_OR_BODY.lastIndex = 0
  for (let tag; (tag = SECTION_OR_BODY.exec(xml));) {
    const name = tag[1]
    const start = SECTION_OR_BODY.lastIndex
    const end = xml.indexOf(name ? '<' : SECTION_ENDS[tag[0]], start)
    if (end < 0) break
    SECTION_OR_BODY.lastIndex = end
    if (!name || xml.startsWith(CDATA_START, end)) continue
    // What follows may be unescaped HTML, whose own <summary> must keep its entities.
    if (!tag[0].endsWith('>') || !xml.startsWith(`</${name}>`, end)) break
    rewritten += xml.slice(copiedUpTo, start) + asCdata(xml.slice(start, end))
    copiedUpTo = end
  }
  return rewritten + xml.slice(copiedUpTo)
}

/** CDATA can hold neither its own end nor a carriage return. */
function asCdata(escaped: string): string {
  const text = decodeEntities(escaped)
  return text.includes(CDATA_END) || text.includes('\r') ? escaped : CDATA_START + text + CDATA_END
}
