const FULL_WIDTH = /[\u2e80-\ud7af\uff00-\uff60]/gu
const MARK = /\p{Mn}/gu
// Tamil, Telugu, Kannada, Malayalam, Sinhala and Burmese.
const BROAD = /[\u0b80-\u0dff\u1000-\u109f]/
const LETTER_WIDTH = { usual: 0.54, broad: 0.8 }

/** About how wide a short text is at a font size of 1, for choosing a size at which it fits before it is drawn. */
export function widthInEms(text: string): number {
  const wide = text.match(FULL_WIDTH)?.length ?? 0
  return wide + (text.replace(MARK, '').length - wide) * LETTER_WIDTH[BROAD.test(text) ? 'broad' : 'usual']
}

/** The width of the longest run that a line cannot break inside. */
export function longestWordInEms(text: string): number {
  return Math.max(...text.replace(FULL_WIDTH, ' ').split(/[\s-]/).map(widthInEms))
}

const TITLE_SIZES = { leastOnOneLine: 17, onTwoLines: 16, least: 13 }
// A single word can be well wider than its letters are on average.
const WORD_MARGIN = 1.1

/** A toolbar's title shrinks a little to keep to one line. Past that it takes two, at a size that breaks none of its words. */
export function sizeOfTitle(title: string, room: number, usual: number): number {
  const unbroken = room / (longestWordInEms(title) * WORD_MARGIN)
  const onOneLine = Math.min(room / widthInEms(title), unbroken, usual)
  if (onOneLine >= Math.min(TITLE_SIZES.leastOnOneLine, usual)) return onOneLine
  return Math.max(Math.min(unbroken, TITLE_SIZES.onTwoLines), TITLE_SIZES.least)
}
