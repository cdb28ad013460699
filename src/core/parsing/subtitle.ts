import { openingWords } from './text'

export const LONGEST_SUBTITLE = 300
const COMPARED_LETTERS = 24
/** Far enough to get past a caption or a byline. */
const OPENING_LENGTH = 600
const CUT_OFF = /(?:…|\.\.\.)\]?$/
const NOT_LETTERS = /[\s!-/:-@\u2010-\u2027]+/g

/** A short description beside a full text is a subtitle, unless it only repeats the title or the text's first words. */
export function subtitleOf(description: string, title: string, contentHtml: string): string | null {
  if (!description || description.length > LONGEST_SUBTITLE || CUT_OFF.test(description.slice(-4))) return null
  if (description === title || contentHtml.includes(description.slice(0, 2 * COMPARED_LETTERS))) return null
  const opening = lettersOf(description).slice(0, COMPARED_LETTERS)
  return lettersOf(openingWords(contentHtml, OPENING_LENGTH)).includes(opening) ? null : description
}

function lettersOf(text: string): string {
  return text.toLowerCase().replace(NOT_LETTERS, '')
}
