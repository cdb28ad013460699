import { fold } from '@/src/utils/fold'

// Thai, Lao, Burmese, Khmer, Japanese, Chinese and Korean, where a word does not end at a space.
const UNSPACED = /[\u0e00-\u0eff\u1000-\u109f\u1100-\u11ff\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/g
// SQLite's own Unicode tables are old and take newer signs and emoji for letters, so it is left to judge only ASCII.
const SEPARATOR = /[^\0-\x7f\p{L}\p{N}\p{M}]/gu
// The ends of C++ and C# are words. Elsewhere these signs are punctuation.
const SIGN = /(\+\+|#(?<=[a-z]#))|[+#]/g
const TOKEN = /[\p{L}\p{N}\p{M}+#]+/gu
const SHORTEST_PREFIX = 3
// A whole page can be pasted in, which would hold the database for seconds. Its opening finds it as well.
const MOST_WORDS = 32
const LONGEST_HIGHLIGHT = 100

const WORD_LETTER = `(?!${UNSPACED.source})[\\p{L}\\p{N}\\p{M}]`
// Folding takes a Korean syllable or a voiced kana apart, and a match must not end inside one.
const END_OF_CHARACTER = '(?![\\u1160-\\u11ff\\u3099\\u309a])\\p{M}*'

/** What was typed between two spaces. */
interface Term {
  tokens: string[]
  /** It is still being typed, so its last token may be a beginning. */
  isUnfinished: boolean
}

/** Unspaced scripts go in a character at a time, and are found again as phrases. */
function spaced(text: string): string {
  return fold(text).normalize('NFC').replace(SEPARATOR, ' ').replace(SIGN, ' $1 ').replace(UNSPACED, ' $& ')
}

/** Texts as the index holds them. No query has a lone plus sign, so no phrase runs from one text into the next. */
export function indexedForm(texts: string[]): string {
  return texts.filter(Boolean).map(spaced).join(' + ')
}

function termsOf(typed: string): Term[] {
  const words = typed.split(/\s+/)
  return words.slice(0, MOST_WORDS).flatMap((word, index) => {
    const tokens = spaced(word).match(TOKEN)?.slice(0, MOST_WORDS)
    return tokens ? { tokens, isUnfinished: index === words.length - 1 && tokens[tokens.length - 1].length >= SHORTEST_PREFIX } : []
  })
}

/** An FTS query in which every typed word must occur. Null when there is no word. */
export function matchExpression(typed: string): string | null {
  const phrases = termsOf(typed).map(({ tokens, isUnfinished }) => `"${tokens.join(' ')}"${isUnfinished ? '*' : ''}`)
  return phrases.join(' ') || null
}

function patternOf({ tokens, isUnfinished }: Term): RegExp {
  const letter = new RegExp(WORD_LETTER, 'u')
  const parts = tokens.map((token) => token.normalize('NFD').replaceAll('+', '\\+'))
  const start = letter.test(parts[0]) ? `(?=${parts[0]})(?<!${WORD_LETTER})` : ''
  const endOfWord = isUnfinished ? `(?:${WORD_LETTER})*` : `(?!${WORD_LETTER})`
  return new RegExp(start + parts.join('[^\\p{L}\\p{N}]*') + (letter.test(parts[parts.length - 1]) ? endOfWord : END_OF_CHARACTER), 'u')
}

/** For each typed word, a pattern that finds in folded text what the index found. */
export function termPatterns(typed: string): RegExp[] {
  return termsOf(typed.slice(0, LONGEST_HIGHLIGHT)).map(patternOf)
}
