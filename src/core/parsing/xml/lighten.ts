import { decodeEntities } from '../text'
import { CDATA_END, CDATA_START, SECTION_ENDS } from './cdata'

/** Common elements that the app never reads. HTML has none of these names. */
const UNUSED = [
  'category|copyright|rights|generator|docs|ttl|lastBuildDate|managingEditor|webMaster|uri|email',
  'itunes:(?:explicit|keywords|episodeType|category|block|name|email)',
  'media:(?:category|keywords|credit|copyright|rating|statistics|starRating)',
  'podcast:(?:person|funding|locked|soundbite|source|valueRecipient)',
  'dc:(?:subject|rights)',
  '(?:sy|slash|wfw|feedburner|googleplay):\\w+'
].join('|')
const BODIES = '(?!media:content)(?:[\\w.-]+:)?(?:content|encoded|description|summary|subtitle)'
const ATTRIBUTES = `(?:\\s+[\\w:]+=(?:"[^"<]*"|'[^'<]*')){0,8}`
const UNUSED_ELEMENT = `(${UNUSED})${ATTRIBUTES}\\s*(?:/>|>(?:<!\\[CDATA\\[[^\\]]{0,200}]]>|[^<]*)</\\1>)\\s*`
const NEXT_STOP = new RegExp(`<(?!/)(?:!\\[CDATA\\[|!--|${UNUSED_ELEMENT}|(${BODIES})(?:${ATTRIBUTES}>)?)`, 'gi')

/**
 * The same XML with less for the parser to do. Unused elements are left out, and escaped bodies are written as CDATA,
 * which it takes in one search and not a character at a time.
 */
export function lighten(xml: string): string {
  let rewritten = ''
  let copiedUpTo = 0
  NEXT_STOP.lastIndex = 0
  for (let tag; (tag = NEXT_STOP.exec(xml));) {
    const start = NEXT_STOP.lastIndex
    if (tag[1]) {
      rewritten += xml.slice(copiedUpTo, tag.index)
      copiedUpTo = start
      continue
    }
    const body = tag[2]
    const end = xml.indexOf(body ? '<' : SECTION_ENDS[tag[0]], start)
    if (end < 0) break
    NEXT_STOP.lastIndex = end
    if (!body || xml.startsWith(CDATA_START, end)) continue
    // What follows may be unescaped HTML, whose own <summary> must keep its entities.
    if (!tag[0].endsWith('>') || !xml.startsWith(`</${body}>`, end)) break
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
