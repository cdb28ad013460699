import { lengthInWords } from '../readingTime'
import { elementsOf, tagSet } from '../tree'
import { isProse, type Line } from './lines'

const NOT_LETTERS = /[\s!-/:-@«»\u2010-\u2027]+/g
const PULL_QUOTE = /pull|quote/i
const STRESSED = tagSet('a b strong')
const LONGEST_REFRAIN_WORDS = 3
const SHORTEST_QUOTATION = 40
/** Enough of a caption to know it again when it has been shortened. */
const COMPARED_LETTERS = 150

/** Pull quotes and captions that say again what the story says, and the copies of captions that a gallery shows by script. */
export function repeats(lines: Line[]): Line[] {
  const isLifted = ({ kind, node, around }: Line): boolean =>
    kind === 'caption' || kind === 'quote' || [node, ...around.slice(-2)].some(({ attributes }) => PULL_QUOTE.test(attributes.class ?? ''))
  const lifted = lines.filter(isLifted)
  if (lifted.length === 0) return []
  const copies = new Set(lines.slice(1).filter(({ text }, before) => lines[before].kind === 'caption' && text === lines[before].text))
  const story = lettersOf(
    lines
      .filter((line) => line.kind === 'text' && !isLifted(line) && !copies.has(line))
      .map(({ text }) => text)
      .join('')
  )
  const captions = new Set<string>()
  const isRepeat = ({ kind, text }: Line): boolean => {
    const letters = lettersOf(text)
    if (letters.length >= SHORTEST_QUOTATION && story.includes(letters)) return true
    if (kind !== 'caption') return false
    const known = captions.size
    return captions.add(letters.slice(0, COMPARED_LETTERS)).size === known
  }
  return [...copies, ...lifted.filter(isRepeat)]
}

/** One label that keeps coming between paragraphs marks where advertisements were. Several are the speakers of an interview. */
export function refrains(lines: Line[]): Line[] {
  const isLabel = ({ node, kind, text }: Line): boolean =>
    kind === 'text' &&
    /^[^.:!?]{3,30}$/.test(text) &&
    /\p{L}/u.test(text) &&
    lengthInWords(text) <= LONGEST_REFRAIN_WORDS &&
    !elementsOf([node]).some(({ tag }) => STRESSED.has(tag) || tag === 'li')
  const labels = lines.slice(1).filter((line, before) => isLabel(line) && isProse(lines[before]))
  const texts = labels.map(({ text }) => text).sort()
  const repeated = new Set(texts.filter((text, index) => text === texts[index - 1]))
  return repeated.size === 1 ? labels.filter(({ text }) => repeated.has(text)) : []
}

function lettersOf(text: string): string {
  return text.toLowerCase().replace(NOT_LETTERS, '')
}
