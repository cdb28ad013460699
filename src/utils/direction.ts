type Direction = 'ltr' | 'rtl'

export interface WordCount {
  all: number
  rightToLeft: number
}

export const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/
/** Under half, because right-to-left text quotes Latin names far more often than the reverse. */
const RIGHT_TO_LEFT_SHARE = 0.4

/** Goes by most of the words, where `dir="auto"` would be misled by a first word such as "iPhone". Undefined without letters. */
export function directionOf(text: string): Direction | undefined {
  return directionBy(countWords(text))
}

export function countWords(text: string): WordCount {
  const words = text.match(/\p{L}\S*/gu) ?? []
  return { all: words.length, rightToLeft: RIGHT_TO_LEFT.test(text) ? words.filter((word) => RIGHT_TO_LEFT.test(word)).length : 0 }
}

export function directionBy({ all, rightToLeft }: WordCount): Direction | undefined {
  if (all === 0) return undefined
  return rightToLeft >= all * RIGHT_TO_LEFT_SHARE ? 'rtl' : 'ltr'
}
