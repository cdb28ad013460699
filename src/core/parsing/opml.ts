import type { ParsedOpml } from '@/src/types/parsed'
import { siteName, typedAddress } from '@/src/utils/address'
import { Failure } from '@/src/utils/failure'
import { LIMITS, MEGABYTE } from '@/src/utils/limits'

import { decodeText, type EncodedText } from './decode'
import { resolveLink } from './links'
import { oneLine, wellFormed } from './text'
import { parseTree, type XmlNode } from './xml/tree'

interface Outline {
  node: XmlNode
  folder: string | null
  /** Some podcast apps list a show's episodes below it. */
  isBelowFeed: boolean
}

const COMMENT = /<!--[^]*?(-->|$)/g
const BEFORE_TAG = /(?=<\/?(?:outline|body|opml)[\s/>])/i
// A value ends only at a quote that another attribute or the tag's end follows, since exporters leave quotes and HTML unescaped.
const ATTRIBUTE = /(?<![\w:-])([\w:-]+)\s*=\s*(["'])([^]*?)(?:\2(?=\s*(?:[\w:-]+\s*=\s*["']|\/?>)|\s+[\w:-]+=)|$)/g
const USED_ATTRIBUTE = /^(?:text|title|type|xmlurl|htmlurl|url)$/i
const FEED_TYPE = /^(?:rss|atom)$/i
const FOLDER_NAME = new RegExp(`^[^]{1,${LIMITS.folderNameLength}}`, 'u')

export function parseOpml(document: EncodedText): ParsedOpml {
  if (document.bytes.length > LIMITS.opmlMb * MEGABYTE) throw new Failure('tooLarge', LIMITS.opmlMb)
  const text = decodeText(document).replace(COMMENT, (comment, end: string) => (end ? '' : comment))
  // A file that was cut short would pass for the whole list.
  if (!/<opml[\s>]/i.test(text) || !/<\/(?:body|opml)\s*>/i.test(text)) throw new Failure('notOpml')

  const list: ParsedOpml = { feeds: [], invalid: 0 }
  // A stack of its own, because outlines that are never closed nest without limit.
  const waiting: Outline[] = parseTree(repairOutlines(text))
    .map((node) => ({ node, folder: null, isBelowFeed: false }))
    .reverse()
  for (let next; (next = waiting.pop());) {
    const { node, folder, isBelowFeed } = next
    const { text = '', title = '', type = '', xmlurl, htmlurl, url: otherUrl, leaf } = node[':@'] ?? {}
    const name = oneLine(text) || oneLine(title)
    const url = typedAddress(xmlurl || (FEED_TYPE.test(type) && otherUrl) || '')
    const isEntry = xmlurl !== undefined || FEED_TYPE.test(type) || (leaf !== undefined && !isBelowFeed)
    if (url) list.feeds.push({ url, title: name || siteName(resolveLink(htmlurl) ?? url), siteUrl: resolveLink(htmlurl), folder })
    else if (isEntry && node.outline.length === 0) list.invalid++

    const innerFolder = url ? folder : folderName(name) || folder
    for (const child of node.outline.toReversed())
      waiting.push({ node: child, folder: innerFolder, isBelowFeed: isBelowFeed || url !== null })
  }
  return list
}

function folderName(name: string): string {
  return wellFormed(FOLDER_NAME.exec(name)?.[0] ?? '').trim()
}

/** The outline tags alone, made well-formed. One that closes itself is marked `leaf`, which tells an entry from an empty folder. */
function repairOutlines(text: string): string {
  const tags = text.split(BEFORE_TAG).map((tag) => {
    if (/^<\/outline/i.test(tag)) return '</outline>'
    if (!/^<outline/i.test(tag)) return ''
    // The parser keeps the last of two attributes with one name, and a second one can only come from HTML inside a value.
    const attributes = [...tag.matchAll(ATTRIBUTE)]
      .filter(([, name]) => USED_ATTRIBUTE.test(name))
      .map(([, name, , value]) => ` ${name}="${value.replaceAll('"', '&quot;')}"`)
      .reverse()
    return `<outline${attributes.join('')}${tag[tag.lastIndexOf('>') - 1] === '/' ? ' leaf=""/' : ''}>`
  })
  return tags.join('')
}
