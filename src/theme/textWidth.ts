const FULL_WIDTH = /[\u2e80-\ud7af\uff00-\uff60]/gu
const MARK = /\p{Mn}/gu
const LETTER_WIDTH = 0.54

/** About how wide a short text is at a font size of 1, for choosing a size at which it fits before it is drawn. */
export function widthInEms(text: string): number {
  const wide = text.match(FULL_WIDTH)?.length ?? 0
  return wide + (text.replace(MARK, '').length - wide) * LETTER_WIDTH
}

/** The width of the longest run that a line cannot break inside. */
export function longestWordInEms(text: string): number {
  return Math.max(...text.replace(FULL_WIDTH, ' ').split(/[\s-]/).map(widthInEms))
}
