import { READ_META } from './metadata'
import { partOf } from './parts'

type Range = [start: number, end: number]

const UNREAD = /<(?:!--|(script|style|select|template|svg|link|meta)(?=[\s>])([^<>]*)>)/g
const WHOLE_VALUES = /^(\s*[\w:-]+="[^"]*")*\s*\/?$/
const DECORATION = /icon|logo|aria-hidden|display:\s*none/i
const CONTAINER = /<(\/?)(div|ul|ol|section|nav|aside|footer|header)(?=[\s>])([^<>]*)>/g
const CLASS = /\sclass=["']([^"']*)/
const ID = /\sid=["']([^"']*)/
const SENTENCE = />[^<>]{80}/g
/** The story, or a link to its next page. */
const LANDMARK = /<(h1|main)[\s>]|rel=.?next|pag(er|ina)/
/** What comes before the first top heading is the site's masthead, unless it holds any of these. */
const WRITING = /<(article|br|p)[\s/>]/
const LONG_TAG = /<(?:a|article|button|div|figure|li|p|section|span)\s[^<>]{60,}>/g
const SCRIPT_ATTRIBUTE = /\s(?:data-[\w-]+|on[a-z]+|target|tabindex)=(?:"[^"]*"|'[^'"]*')/g
/** Each container is searched apart from those around it, so only the outer ones are. */
const DEEPEST_SEARCHED = 12
const SHORTEST_WORTH_SKIPPING = 600
const LARGEST_MARGIN_SHARE = 0.2

/**
 * Cuts code, menus and comments out of a page before it is parsed. They are most of it, and a pattern passes over them many times
 * faster than the parser. Whatever is in doubt stays, for the later steps to judge.
 */
export function skim(html: string): { markup: string; linkedData: string[] } {
  const { code, linkedData } = codeIn(html)
  const markup = without(html, code)
  return { markup: trimmed(without(markup, marginsIn(markup))), linkedData }
}

/** Without the page's indentation, and the attributes that only its scripts read. Those of pictures and frames may hold addresses. */
function trimmed(markup: string): string {
  const short = markup.replace(LONG_TAG, (tag) => tag.replace(SCRIPT_ATTRIBUTE, ''))
  return /<(pre|code|table)/i.test(short) ? short : short.replace(/\n[ \t\r\n]+/g, '\n')
}

function codeIn(html: string): { code: Range[]; linkedData: string[] } {
  const code: Range[] = []
  const linkedData: string[] = []
  const opening = new RegExp(UNREAD)
  for (let found = opening.exec(html); found; found = opening.exec(html)) {
    const [, tag, attributes = ''] = found
    if (isRead(tag, attributes)) continue
    if (tag !== 'link' && tag !== 'meta') {
      const closing = html.indexOf(tag ? `</${tag}` : '-->', found.index)
      if (closing < 0) break
      if (attributes.includes('ld+json')) linkedData.push(html.slice(opening.lastIndex, closing))
      opening.lastIndex = html.indexOf('>', closing) + 1 || html.length
    }
    code.push([found.index, opening.lastIndex])
  }
  return { code, linkedData }
}

function isRead(tag: string | undefined, attributes: string): boolean {
  // A tag that seems to end anywhere but after a value may have a ">" in it.
  if (tag === 'meta') return READ_META.test(attributes) || !WHOLE_VALUES.test(attributes)
  if (tag === 'svg') return attributes.endsWith('/') || !DECORATION.test(attributes)
  return attributes.includes(tag === 'link' ? 'next' : 'math/tex') && !attributes.includes('/_next/')
}

function marginsIn(markup: string): Range[] {
  const margins: Range[] = []
  const open: Partial<Record<string, RegExpExecArray[]>> = {}
  const mostSentences = sentenceCount(markup) * LARGEST_MARGIN_SHARE
  const headlineStart = markup.indexOf('<h1')
  for (const found of markup.matchAll(CONTAINER)) {
    const stack = (open[found[2]] ??= [])
    const opening = found[1] ? stack.pop() : void stack.push(found)
    const end = found.index + found[0].length
    if (!opening || stack.length > DEEPEST_SEARCHED || end - opening.index < SHORTEST_WORTH_SKIPPING) continue

    const { 2: tag, 3: attributes, index: start } = opening
    const part = partOf(tag, { class: CLASS.exec(attributes)?.[1], id: ID.exec(attributes)?.[1] })
    if (part !== 'comments') {
      if (part !== 'margin' && end > headlineStart) continue
      const inside = markup.slice(start, end)
      if (LANDMARK.test(inside) || (part !== 'margin' && WRITING.test(inside)) || sentenceCount(inside) > mostSentences) continue
    }
    while ((margins.at(-1)?.[0] ?? -1) > start) margins.pop()
    // Tags that close out of order give ranges that overlap.
    margins.push([Math.max(start, margins.at(-1)?.[1] ?? 0), end])
  }
  return margins
}

function sentenceCount(markup: string): number {
  return markup.match(SENTENCE)?.filter((text) => text.slice(1).trim().length > 40).length ?? 0
}

function without(text: string, ranges: Range[]): string {
  return [...ranges, [text.length]].map(([start], index) => text.slice(ranges[index - 1]?.[1] ?? 0, start)).join('')
}
