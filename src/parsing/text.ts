import { decode, encode } from 'html-entities'

const BLOCKS =
  'p|br|hr|div|h[1-6]|[uod]l|li|d[dt]|t[dhr]|table|caption|blockquote|pre|figure|figcaption|img|section|article|aside|header|footer|main|nav|address|details|summary|center|option'

// Each pattern either runs to the end of the text or stops at the next `<`, so none is tried twice over the same stretch.
const UNSEEN = /<!--[^]*?(?:-->|$)|<(script|style)[\s>][^]*?(?:<\/\1\s*>|$)/gi
const TAG_END = `(?:[\\s/](?:[^<>"]*(?:"[^<"]*"[^<>"]*){1,64}|[^<>]*))?>`
const BLOCK_TAG = new RegExp(`</?(?:${BLOCKS})${TAG_END}`, 'gi')
const OTHER_TAG = new RegExp(`</?[a-zA-Z][\\w:-]*${TAG_END}|<[!?][^<>]*>`, 'g')

export function htmlToText(html: string): string {
  const text = html.includes('<') ? html.replace(UNSEEN, '').replace(BLOCK_TAG, ' ').replace(OTHER_TAG, '') : html
  return collapseSpaces(decode(text))
}

export function escapeHtml(text: string): string {
  return encode(text, { mode: 'specialChars', level: 'xml' })
}

export function collapseSpaces(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim()
}
