const WORDS_PER_MINUTE = 230

/** Scripts written without spaces, and how many of their characters take as long to read as an English word. */
const UNSPACED = [
  { runs: /\p{Script=Han}+/gu, perWord: 1.4 },
  { runs: /[\p{Script=Hiragana}\p{Script=Katakana}ー]+/gu, perWord: 3 },
  { runs: /[\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}\p{Script=Tibetan}]+/gu, perWord: 5 }
]
/** Much quicker to look for than the scripts themselves. */
const MAY_BE_UNSPACED = /[\u0e00-\u19ff\u2e80-\uffff]/

export function readingMinutes(words: number): number {
  return Math.round(words / WORDS_PER_MINUTE)
}

/** A length that means the same in every script. */
export function lengthInWords(text: string): number {
  let words = 0
  let spaced = text
  for (const { runs, perWord } of MAY_BE_UNSPACED.test(text) ? UNSPACED : []) {
    words += (spaced.match(runs) ?? []).join('').length / perWord
    spaced = spaced.replace(runs, ' ')
  }
  return words + (spaced.match(/[\p{L}\p{N}]\S*/gu)?.length ?? 0)
}
