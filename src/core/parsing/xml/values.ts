import { resolveLink } from '../links'
import { decodeEntities, escapeHtml, guessHtml, guessText, oneLine, textToHtml, withoutTags } from '../text'
import { CDATA_END, CDATA_START } from './cdata'
import type { Element } from './element'

const COMMENT = /<!--[^]*?(?:-->|$)/g
const FIRST_MARKUP = /<!\[CDATA\[|&lt;[a-z]|(<[a-z]\w*[\s/>])/i
const XHTML_TAG = /<(\/?)(?:[\w.-]+:)?([a-zA-Z][\w-]*)((?:[\s/][^<>]*)?)>/g
const VOID_TAG = /^(?:area|br|col|embed|hr|img|input|link|meta|source|track|wbr)$/i

/** The element's characters, with CDATA unwrapped and entities decoded. */
export function stringOf({ content }: Element): string {
  return (content.includes('<') ? joinSections(content, decodeEntities, asWritten) : decodeEntities(content)).trim()
}

/** One line of plain text. */
export function textOf(element: Element): string {
  const type = typeOf(element)
  if (type === 'xhtml') return withoutTags(htmlOf(element))
  return type === 'text' ? oneLine(stringOf(element)) : guessText(stringOf(element))
}

export function htmlOf(element: Element): string {
  const type = typeOf(element)
  if (type === 'xhtml') return joinSections(element.content, xhtmlToHtml, escapeHtml).trim()
  if (type === 'text') return textToHtml(stringOf(element))
  if (holdsUnescapedHtml(element.content)) return joinSections(element.content, asWritten, asWritten).trim()
  return type === 'html' ? stringOf(element) : guessHtml(stringOf(element))
}

/** The address that an element gives, in an attribute or as its text. */
export function addressOf(element: Element): string | null {
  const { attributes } = element
  const reference = attributes.href || attributes.url || attributes['rdf:resource'] || attributes.resource || stringOf(element)
  return reference.startsWith('<') ? null : resolveLink(reference, element.scope.base ?? element.scope.documentUrl)
}

function typeOf({ attributes: { type, mode } }: Element): 'text' | 'html' | 'xhtml' | null {
  if (!type) return null
  if (type.includes('xhtml') && mode !== 'escaped') return 'xhtml'
  if (type.includes('html')) return 'html'
  return type === 'text' || type.endsWith('plain') ? 'text' : null
}

/** True when a real tag comes ahead of any CDATA or escaped tag. Its entities are then already those of the HTML. */
function holdsUnescapedHtml(content: string): boolean {
  return content.includes('<') && FIRST_MARKUP.exec(content)?.[1] !== undefined
}

/** HTML knows no prefixes, and takes `<a/>` for a link that never ends. */
function xhtmlToHtml(xhtml: string): string {
  return xhtml.replace(XHTML_TAG, (_tag, slash: string, name: string, rest: string) =>
    rest.endsWith('/') && !VOID_TAG.test(name) ? `<${name}${rest.slice(0, -1)}></${name}>` : `<${slash}${name}${rest}>`
  )
}

/** Reads the stretches outside and inside CDATA each in its own way, leaving out comments. */
function joinSections(content: string, outside: (text: string) => string, inside: (text: string) => string): string {
  let joined = ''
  for (let position = 0; position < content.length;) {
    const start = indexOrEnd(content, CDATA_START, position)
    const end = indexOrEnd(content, CDATA_END, start)
    if (start > position) joined += outside(content.slice(position, start).replace(COMMENT, ''))
    joined += inside(content.slice(start + CDATA_START.length, end))
    position = end + CDATA_END.length
  }
  return joined
}

function indexOrEnd(text: string, sought: string, from: number): number {
  const index = text.indexOf(sought, from)
  return index < 0 ? text.length : index
}

function asWritten(text: string): string {
  return text
}
