import { type SearchableItem, writtenTexts } from '@/src/core/db/texts'
import type { Excerpt } from '@/src/types/lists'
import { fold } from '@/src/utils/fold'

const LENGTH_BEFORE = 30
const LENGTH_AFTER = 120

/** Moves an offset that falls between the two halves of a character, such as an emoji. */
function edgeAt(text: string, offset: number, direction: 1 | -1): number {
  return (text.codePointAt(offset - 1) ?? 0) > 0xffff ? offset + direction : offset
}

/** The offset in a text at which its folded form has reached a length. Marks that fold away stay with the letter before them. */
function unfoldOffset(text: string, foldedLength: number): number {
  let offset = 0
  let left = foldedLength
  for (const stride of [2048, 64, 1]) {
    while (offset < text.length) {
      const end = edgeAt(text, offset + stride, 1)
      const { length } = fold(text.slice(offset, end))
      if (length > left) break
      offset = end
      left -= length
    }
  }
  return Math.min(offset, text.length)
}

function excerptIn(text: string, pattern: RegExp, spokenAtSec: number | null): Excerpt | null {
  const found = pattern.exec(fold(text))
  if (!found) return null
  const start = unfoldOffset(text, found.index)
  const end = start + unfoldOffset(text.slice(start), found[0].length)
  const [from, to] = [edgeAt(text, start - LENGTH_BEFORE, 1), edgeAt(text, end + LENGTH_AFTER, -1)]
  const before = from <= 0 ? text.slice(0, start) : `…${text.slice(from, start).replace(/^\S*\s/, '')}`
  return { before, match: text.slice(start, end), after: text.slice(end, to), spokenAtSec }
}

/** The passage that shows why an item was found. What was said comes first, since it can be played. */
export function excerptOf(item: SearchableItem, patterns: RegExp[]): Excerpt | undefined {
  let best: { excerpt: Excerpt | null; termCount: number } = { excerpt: null, termCount: 0 }
  for (const { text, startSec } of item.cues ?? []) {
    const folded = fold(text)
    const matching = patterns.filter((pattern) => pattern.test(folded))
    if (matching.length > best.termCount) best = { excerpt: excerptIn(text, matching[0], startSec), termCount: matching.length }
    if (best.termCount === patterns.length) break
  }
  if (best.excerpt) return best.excerpt

  for (const text of [item.comments ?? '', ...writtenTexts(item), item.title, item.author ?? '']) {
    for (const pattern of patterns) {
      const excerpt = excerptIn(text, pattern, null)
      if (excerpt) return excerpt
    }
  }
  return undefined
}
