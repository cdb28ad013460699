import { lengthInWords } from '../readingTime'
import { elementsOf, textOf } from '../tree'
import { isProse, type Line, lowerTextOf } from './lines'
import type { Metadata } from './metadata'
import { shareOnSubject } from './overlap'
import { leadsToOtherStory } from './pointers'

const CONTACT = /^mailto:|\/\/(www\.)?(twitter|x|facebook|instagram)\.com\/@?[\w.]+\/?(\?|$)/i
const HANDLE = /@\w{3}/
const QUOTATION = /^["“„«—–]/
const LONGEST_WORDS = { label: 10, contact: 35, note: 90 }
const MOST_ON_SUBJECT = 0.6
const MOST_SIGN_OFFS = 5
const FEWEST_PARAGRAPHS = 2

/** A closing list in which nearly every item links within the site, under a label. */
export function furtherReading(lines: Line[], _: Metadata, pageUrl: string): Line[] {
  const start = lines.findLastIndex((line) => !isListed(line)) + 1
  const items = lines.slice(start)
  const leading = items.filter(({ node }) => elementsOf([node], 'a').some((link) => leadsToOtherStory(link, pageUrl)))
  const isBrief = items.every(({ text }) => lengthInWords(text) <= LONGEST_WORDS.contact) && !items.every(isProse)
  if (items.length < 2 || items.length > start || !isBrief || leading.length < items.length * 0.75) return []
  const label = lines[start - 1]
  if (label.kind === 'heading') return items
  return label.kind === 'text' && lengthInWords(label.text) <= LONGEST_WORDS.label && !isProse(label) ? [label, ...items] : []
}

/** The last lines, where they are about the writer or the site, or announce something that is gone. */
export function signOffs(lines: Line[], { author }: Metadata): Line[] {
  const end = lines.findLastIndex((line, index) => lines.length - index > MOST_SIGN_OFFS + 1 || !isSignOff(line, author, lines)) + 1
  const isAfterStory = lines.slice(0, end).filter(isProse).length >= FEWEST_PARAGRAPHS
  return isAfterStory && lines.length - end <= MOST_SIGN_OFFS ? lines.slice(end) : []
}

function isSignOff(line: Line, author: string | null, lines: Line[]): boolean {
  const { node, kind, text } = line
  const words = lengthInWords(text)
  if (kind === 'heading' || (kind === 'text' && /[:：]$/.test(text))) return words <= LONGEST_WORDS.label
  if (kind !== 'text' || words > LONGEST_WORDS.note || isListed(line) || QUOTATION.test(text)) return false
  if (words === 0 || (author?.includes(' ') && text.startsWith(author))) return true
  const links = elementsOf([node], 'a')
  const isContact =
    words <= LONGEST_WORDS.contact && (HANDLE.test(text) || links.some(({ attributes }) => CONTACT.test(attributes.href ?? '')))
  // A correction is also set in italics, but leads nowhere.
  const isPitch = links.length > 0 && textOf([...elementsOf([node], 'em'), ...elementsOf([node], 'i')]).length > text.length * 0.85
  return (isContact || isPitch) && shareOnSubject(text, lowerTextOf(lines.slice(0, lines.indexOf(line)))) <= MOST_ON_SUBJECT
}

function isListed({ node, around }: Line): boolean {
  return node.tag === 'li' || around.at(-1)?.tag === 'li'
}
