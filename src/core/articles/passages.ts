import type { Passage } from '@/src/types/page'

const SHORTEST_TELLING_CONTEXT = 12

/** Markup and wrapping change the spaces between words, so passages are compared without any. */
export function withoutSpaces(text: string): string {
  return text.replace(/\s+/g, '')
}

/** Where a passage is in a text that has no spaces. If its own words were edited, it is what now stands between its neighbours. */
export function findPassage(text: string, passage: Passage): { start: number; end: number } | null {
  const [quote, prefix, suffix] = [passage.quote, passage.prefix, passage.suffix].map(withoutSpaces)
  if (!quote) return null
  const surroundings = [
    [prefix, suffix],
    [prefix, ''],
    ['', suffix]
  ].filter(([before, after]) => before || after)
  for (const [before, after] of [...surroundings, ['', '']]) {
    const index = text.indexOf(before + quote + after)
    if (index >= 0) return { start: index + before.length, end: index + before.length + quote.length }
  }
  if (Math.min(prefix.length, suffix.length) < SHORTEST_TELLING_CONTEXT || !text.includes(prefix)) return null
  const start = text.indexOf(prefix) + prefix.length
  const end = text.indexOf(suffix, start)
  return end > start && end - start <= 2 * quote.length ? { start, end } : null
}
