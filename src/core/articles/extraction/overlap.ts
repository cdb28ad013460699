const UNSPACED = '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af'
const WORD = new RegExp(`[${UNSPACED}]|(?:(?![${UNSPACED}])[\\p{L}\\p{M}\\p{N}])+`, 'gu')
const SYLLABLE = new RegExp(`[${UNSPACED}]`)
const SHORTEST_KEYWORD = 4
const STEM_LENGTH = 5
const FEWEST_TELLING = 4

/** In scripts that are written without spaces, and in Korean, each character counts as a word. */
export function wordsOf(text: string): string[] {
  return text.toLowerCase().match(WORD) ?? []
}

/** Every run of three words. Texts that share most of these are the same text. */
export function phrasesOf(words: string[]): string[] {
  return words.slice(2).map((word, index) => `${words[index]} ${words[index + 1]} ${word}`)
}

/** The stems of the longer words. Texts that share many of these are on one subject. */
export function keywordsOf(words: string[]): string[] {
  const keywords = words.flatMap((word, index) => {
    if (word.length >= SHORTEST_KEYWORD) return word.slice(0, STEM_LENGTH)
    return SYLLABLE.test(word) && SYLLABLE.test(words[index + 1] ?? '') ? word + words[index + 1] : []
  })
  return [...new Set(keywords)]
}

/** The share of a line's keywords that a story has too, or 0 when they are too few to tell. The story is given in lower case. */
export function shareOnSubject(line: string, story: string): number {
  const keywords = keywordsOf(wordsOf(line))
  return keywords.length < FEWEST_TELLING ? 0 : keywords.filter((keyword) => story.includes(keyword)).length / keywords.length
}

/** From 0 to 1, and 0 when there is nothing to look for. */
export function shareFound(wanted: string[], among: string[]): number {
  const present = new Set(among)
  return wanted.filter((piece) => present.has(piece)).length / (wanted.length || 1)
}
