import { oneLine } from '@/src/core/parsing/text'

import { BLOCKS, elementsOf, type HtmlElement, type HtmlNode, textOf } from '../tree'
import { isProse, type Line } from './lines'
import type { Metadata } from './metadata'
import { shareFound, shareOnSubject, wordsOf } from './overlap'

const NAMES = /(\b|_)dec?k(\b|_)|standfirst|sub[-_]?(title|head)/i
/** These are also given to first paragraphs and to other stories' teasers. */
const LOOSE_NAMES = /excerpt|summary|desc|teaser|intro|lead|lede/i
const NOT_STANDFIRST = /author|caption|figure|image|img|media|photo|video/i
const LENGTH = { least: 30, most: 500 }
const ELEMENTS_UNDER_HEADLINE = 50
const LEAST_ON_SUBJECT = 0.4
const COMPARED_LETTERS = 40

/** The line that is set apart above the story, and is named as its standfirst or is the page's description. */
export function standfirstAmong(lines: Line[], { description }: Metadata): Line | undefined {
  const [first, ...story] = lines.filter(isProse)
  if (story.length === 0) return undefined
  return lines.slice(0, lines.indexOf(first) + 1).find((line) => {
    const { node, kind, text, around } = line
    if ((kind !== 'text' && kind !== 'heading') || !hasLength(text)) return false
    const own = [node, ...around].filter((outer) => !story.some((later) => later.around.includes(outer)))
    const isNamed = (names: RegExp): boolean => own.some(({ attributes }) => names.test(attributes.class ?? ''))
    const isInHeader = isProse({ ...line, kind: 'text' }) && own.some(({ tag }) => tag === 'header')
    if ((isInHeader || isNamed(NAMES)) && !lines.some((other) => other !== line && isStyledAlike(other.node, node))) return true
    const isApart = kind === 'heading' || isNamed(LOOSE_NAMES) || !story.some((later) => later.around.at(-1) === around.at(-1))
    return isApart && isDescription(text, description)
  })
}

/** Most pages keep it with the headline, outside the story's container. */
export function standfirstUnder(headline: HtmlElement, page: HtmlElement[], story: HtmlNode[], { description }: Metadata): string | null {
  const start = page.indexOf(headline) + elementsOf([headline]).length
  const told = oneLine(textOf(story)).toLowerCase()
  for (const { tag, attributes, children } of page.slice(start, start + ELEMENTS_UNDER_HEADLINE)) {
    if (!BLOCKS.has(tag) || elementsOf(children).filter((inner) => BLOCKS.has(inner.tag)).length > 1) continue
    const text = oneLine(textOf(children))
    if (!hasLength(text)) continue
    const isNamed = [NAMES, LOOSE_NAMES].some((names) => names.test(attributes.class ?? '')) && !NOT_STANDFIRST.test(attributes.class ?? '')
    if (isDescription(text, description) || (isNamed && shareOnSubject(text, told) > LEAST_ON_SUBJECT))
      return told.includes(text.slice(0, COMPARED_LETTERS).toLowerCase()) ? null : text
  }
  return null
}

function hasLength({ length }: string): boolean {
  return length >= LENGTH.least && length <= LENGTH.most
}

function isStyledAlike(one: HtmlElement, other: HtmlElement): boolean {
  return !!one.attributes.class && one.attributes.class === other.attributes.class
}

function isDescription(text: string, description: string): boolean {
  const [words, described] = [wordsOf(text), wordsOf(description)]
  // A description that breaks off is only the standfirst's beginning.
  const compared = /(…|\.\.\.)$/.test(description) ? words.slice(0, described.length) : words
  return Math.min(shareFound(compared, described), shareFound(described, compared)) > 0.8
}
