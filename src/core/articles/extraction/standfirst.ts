import { oneLine } from '@/src/core/parsing/text'

import { BLOCKS, elementsOf, type HtmlElement, type HtmlNode, tagSet, textOf } from '../tree'
import { isProse, type Line } from './lines'
import { headlinesAmong, type Metadata } from './metadata'
import { phrasesOf, shareFound, shareOnSubject, wordsOf } from './overlap'

const LINES = tagSet('div h2 h3 h4 p section span')
const NAMES = /(\b|_)dec?k(\b|_)|standfirst|sub[-_]?(title|head)/i
/** These are also given to first paragraphs and to other stories' teasers. */
const LOOSE_NAMES = /excerpt|summary|desc|teaser|intro|lead|lede|abstract|chapo|perex|ingress/i
const NOT_STANDFIRST = /author|figure|image|img|media|photo|video/i
const LENGTH = { least: 30, most: 500 }
/** In elements after the headline. */
const FARTHEST = { named: 50, described: 120 }
const LEAST_ON_SUBJECT = 0.4
const OPENING_LENGTH = 1000
const SAME_WORDS = 0.8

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
export function standfirstUnder(page: HtmlElement[], story: HtmlNode[], { title, titles, description }: Metadata): string | undefined {
  const headline = headlinesAmong(page, title).at(0) ?? page.find(({ tag }) => tag === 'h1')
  if (!headline) return undefined
  const start = page.indexOf(headline) + elementsOf([headline]).length
  const isOnSubject = (text: string): boolean => shareOnSubject(text, textOf(story).toLowerCase()) > LEAST_ON_SUBJECT
  const isTitle = (text: string): boolean => shareFound(wordsOf(text), wordsOf(titles.join(' '))) > SAME_WORDS
  for (const [distance, { tag, attributes, children }] of page.slice(start, start + FARTHEST.described).entries()) {
    const { class: classes = '' } = attributes
    if (!LINES.has(tag) || /caption/i.test(classes) || elementsOf(children).filter((inner) => BLOCKS.has(inner.tag)).length > 1) continue
    const text = oneLine(textOf(children))
    if (!hasLength(text) || text === title) continue
    const isNamed = distance < FARTHEST.named && (NAMES.test(classes) || LOOSE_NAMES.test(classes)) && !NOT_STANDFIRST.test(classes)
    if (isDescription(text, description) || (isNamed && !isTitle(text) && isOnSubject(text))) return text
  }
  return undefined
}

/** Many pages make their standfirst of the story's own words, which need showing only once. */
export function unlessRepeated(standfirst: string | undefined, story: HtmlNode[]): string | null {
  if (!standfirst) return null
  const told = oneLine(textOf(story))
  const opening = phrasesOf(wordsOf(told.slice(0, OPENING_LENGTH)))
  return told.includes(standfirst) || shareFound(phrasesOf(wordsOf(standfirst)), opening) > SAME_WORDS ? null : standfirst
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
  return Math.min(shareFound(compared, described), shareFound(described, compared)) > SAME_WORDS
}
