import { tagSet } from '../tree'
import { figureOf, isProse, type Line, lowerTextOf } from './lines'
import { shareFound, shareOnSubject } from './overlap'

const CONTAINERS = tagSet('article div main section')
const STORY_PART = /paragraph|faq|accordion/i
const LEAST_STORY_SHARE = 0.5
const LEAST_SHARED = 0.55
const LARGEST_EDGE = { share: 0.25, length: 1000, sections: 1 }

/**
 * Most of a story is in containers of one class. What comes after the last of them in a style and on a subject of its own is a
 * biography, a pitch or small print. Sentences before the first may be the story's opening, so there only labels count.
 */
export function outsiders(lines: Line[]): Line[] {
  const lengths = new Map<string, number>()
  for (const line of lines) lengths.set(placeOf(line), (lengths.get(placeOf(line)) ?? 0) + lengthOf([line]))
  const total = lengthOf(lines)
  const [home] = [...lengths].find(([, length]) => length > total * LEAST_STORY_SHARE) ?? []
  if (!home) return []

  const isInside = ({ around }: Line): boolean => around.some(({ attributes }) => attributes.class === home)
  // The first sentences may be a standfirst, but by the second the story has begun.
  const secondProse = lines.filter(isProse).at(1)
  const [start, end] = [
    lines.findIndex((line) => line === secondProse || isInside(line)),
    lines.findLastIndex((line) => placeOf(line) === home) + 1
  ]
  const styles = new Set(lines.slice(start, end).map(styleOf))
  const isOutsider = (line: Line): boolean =>
    (line.kind === 'text' || line.kind === 'heading') &&
    !figureOf(line) &&
    !STORY_PART.test(placeOf(line)) &&
    !styles.has(styleOf(line)) &&
    shareFound(home.split(/\s+/), placeOf(line).split(/\s+/)) < 0.5
  const isSmall = (edge: Line[]): boolean =>
    lengthOf(edge) < Math.min(total * LARGEST_EDGE.share, LARGEST_EDGE.length) &&
    edge.slice(1).filter((line, before) => edge[before].kind === 'heading' && isProse(line)).length <= LARGEST_EDGE.sections
  const before = lines.slice(0, start).filter((line) => isOutsider(line) && !isProse({ ...line, kind: 'text' }))
  const after = lines.slice(end).filter(isOutsider)
  const strangers = [before, after].filter(isSmall).flat()
  if (strangers.length === 0) return []
  const story = lowerTextOf(lines.slice(start, end))
  return strangers.filter(({ text }) => shareOnSubject(text, story) <= LEAST_SHARED)
}

function placeOf({ around }: Line): string {
  return around.findLast(({ tag, attributes }) => CONTAINERS.has(tag) && attributes.class)?.attributes.class ?? ''
}

function styleOf(line: Line): string {
  return `${line.node.tag} ${line.node.attributes.class ?? placeOf(line)}`
}

function lengthOf(lines: Line[]): number {
  return lines.reduce((sum, { kind, text }) => sum + (kind === 'caption' ? 0 : text.length), 0)
}
