import { decode } from 'html-entities'

import { asSeen } from './asSeen'

const BLOCKS =
  'p|br|hr|div|h[1-6]|[uod]l|li|d[dt]|t[dhr]|table|caption|blockquote|pre|figure|figcaption|img|' +
  'section|article|aside|header|footer|main|nav|address|details|summary|center|option'

// Each pattern either runs to the end of the text or gives up at the next `<`, which keeps the time linear.
const UNSEEN = /<(?:!--[^]*?(?:-->|$)|(script|style)[\s>][^]*?(?:<\/\1\s*>|$))/gi
const TAG_END = `(?:[\\s/=](?:[^<>"]*(?:"[^<"]*"[^<>"]*){1,64}|[^<>]*))?>`
const BLOCK_TAG = new RegExp(`</?(?:${BLOCKS})${TAG_END}`, 'gi')
const OTHER_TAG = new RegExp(`<(?:/?[a-zA-Z][\\w:-]*${TAG_END}|[!?][^<>]*>)`, 'g')
const SURE_TAG = /<(?:\/[a-z][\w:-]*\s*>|(?:p|br|hr|li)\s*\/?>|[a-z][\w:-]*\s+[\w:-]+=)/i

const NOT_A_CHARACTER = /[\ud800-\udfff\ufffe\uffff]/gu
// Without the Unicode flag it also matches whole pairs, but runs ten times as fast.
const MAYBE_NOT_A_CHARACTER = new RegExp(NOT_A_CHARACTER.source)
const LONGEST_ENTITY = 34

/** The text as a page would show it. */
export function htmlToText(html: string): string {
  return withoutTags(html, asSeen)
}

/** Every character outside the tags. Stored keys hold hashes of titles that were read this way, so its results must not change. */
export function withoutTags(html: string, prepare: (html: string) => string = String): string {
  const text = html.includes('<') ? prepare(html.replace(UNSEEN, '')).replace(BLOCK_TAG, ' ').replace(OTHER_TAG, '') : html
  return oneLine(decode(text, { scope: 'attribute' }))
}

export function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;').replaceAll('"', '&quot;').replaceAll("'", '&#39;')
}

export function textToHtml(text: string): string {
  const escaped = escapeHtml(text.trim())
  if (!escaped.includes('\n') && !escaped.includes('\r')) return escaped && `<p>${escaped}</p>`
  const lines = escaped.split(/\r\n?|\n/).map((line) => line.trim())
  return `<p>${lines.join('<br>').replace(/(?:<br>){2,}/g, '</p><p>')}</p>`
}

/** For text whose type the feed does not state. `Vec<T>` and `the <dialog> element` are not HTML. */
export function guessHtml(text: string): string {
  return isHtml(text) ? text : textToHtml(decodeEntities(text))
}

/** The same guess as `guessHtml`, giving one line of plain text. */
export function guessText(text: string): string {
  return isHtml(text) ? withoutTags(text) : oneLine(decodeEntities(text))
}

function isHtml(text: string): boolean {
  return text.includes('<') && SURE_TAG.test(text)
}

/** Decodes only references that end in a semicolon, so `?a=1&copy=2` stays as it is. */
export function decodeEntities(text: string): string {
  if (!text.includes('&')) return text
  // Escaped HTML is mostly these three, and replacing them needs no call for each one.
  return decode(text.replaceAll('&lt;', '<').replaceAll('&gt;', '>').replaceAll('&quot;', '"'), { scope: 'strict' })
}

/** Drops lone surrogates, which SQLite and XML cannot hold. Decoding leaves none, but JSON escapes and cutting a text can. */
export function wellFormed(text: string): string {
  return MAYBE_NOT_A_CHARACTER.test(text) ? text.replace(NOT_A_CHARACTER, '') : text
}

/** Collapses white space and drops control characters. An interpreter runs these simple patterns far faster than `\s+`. */
export function oneLine(text: string): string {
  const line = text.replaceAll('\n', ' ')
  const plain = /[\0-\x1f]/.test(line) ? line.replace(/[\t-\r]+/g, ' ').replace(/[\0-\x1f]/g, '') : line
  const spaced = plain.replaceAll('\xa0', ' ').trim()
  return spaced.includes('  ') ? spaced.replace(/ {2,}/g, ' ') : spaced
}

/** The first words of some HTML as plain text, reading no more of it than they need. */
export function openingWords(html: string, length: number, toText = htmlToText): string {
  for (let end = length * 1.5; end < html.length; end *= 2) {
    const lastTag = html.lastIndexOf('<', end)
    const text = toText(html.slice(0, lastTag > html.lastIndexOf('>', end - 1) ? lastTag : end))
    if (text.length > length + LONGEST_ENTITY) return shorten(text, length)
  }
  return shorten(toText(html), length)
}

export function shorten(text: string, length: number): string {
  if (text.length <= length) return text
  const lastSpace = text.lastIndexOf(' ', length - 1)
  // Chinese, Japanese and Thai have no spaces to cut at.
  return `${lastSpace > length / 2 ? text.slice(0, lastSpace) : wellFormed(text.slice(0, length - 1))}…`
}
