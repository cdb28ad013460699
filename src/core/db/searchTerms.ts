import type { Feed } from '@/src/types/records'
import { fold } from '@/src/utils/fold'
import { groupBy } from '@/src/utils/groupBy'

// Thai, Lao, Burmese, Khmer, Japanese, Chinese and Korean, where a word does not end at a space.
const UNSPACED = /[\u0e00-\u0eff\u1000-\u109f\u1100-\u11ff\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/g
const GAP_IN_UNSPACED = new RegExp(`(${UNSPACED.source})[^a-z\\d+#\\x80-\\uffff]+(?=${UNSPACED.source})`, 'g')
// SQLite's own Unicode tables are old and take newer signs and emoji for letters, so it is left to judge only ASCII.
const NOT_ASCII = /[^\0-\x7f]+/g
const SEPARATOR = /[^\p{L}\p{N}\p{M}]/gu
// The ends of C++ and C# are words. Elsewhere these signs are punctuation.
const SIGN = /(\+\+|#(?<=[a-z]#))|[+#]/g
const TOKEN = /[\p{L}\p{N}\p{M}+#]+/gu
// Phone keyboards curl the quotation marks as they are typed.
const QUOTES = /["“”„«»「」]/
const SHORTEST_PREFIX = 3
// A whole page can be pasted in, which would hold the database for seconds. Its opening finds it as well.
const MOST_WORDS = 32
const LONGEST_HIGHLIGHT = 100

export const MATCHES_NOTHING = '""'

const WORD_LETTER = `(?!${UNSPACED.source})[\\p{L}\\p{N}\\p{M}]`
// Folding takes a Korean syllable or a voiced kana apart, and a match must not end inside one.
const END_OF_CHARACTER = '(?![\\u1160-\\u11ff\\u3099\\u309a])\\p{M}*'

const combinations = (...choices: string[][]): string[] =>
  choices.reduce((starts, ends) => starts.flatMap((start) => ['', ...ends].map((end) => start + end)), [''])

// Arabic and Hebrew join "and", prepositions and "the" to the next word.
const JOINED_WORDS = [
  { script: /^[\u0621-\u064a]{3}/, prefixes: combinations(['و', 'ف'], ['ب', 'ل', 'ك'], ['ال']) },
  { script: /^[\u05d0-\u05ea]{3}/, prefixes: combinations(['ו', 'ש'], ['ב', 'ל', 'כ', 'מ', 'ה', 'מה']) }
]

/** What was typed between two spaces, or between quotation marks. */
interface Term {
  tokens: string[]
  /** It is still being typed, so its last token may be a beginning. */
  isUnfinished: boolean
}

/** Unspaced scripts go in a character at a time, and are found again as phrases. A sign marks each gap, so that none runs across one. */
function spaced(text: string): string {
  // A pattern of Unicode classes is slow over a whole article, so it is given only what it has to judge.
  const words = fold(text)
    .normalize('NFC')
    .replace(NOT_ASCII, (run) => run.replace(SEPARATOR, ' '))
    .replace(SIGN, ' $1 ')
  return words.search(UNSPACED) < 0 ? words : words.replace(GAP_IN_UNSPACED, '$1#').replace(UNSPACED, ' $& ')
}

export function tokensOf(text: string): string[] {
  return spaced(text).match(TOKEN) ?? []
}

/** Texts as the index holds them. No query has a lone plus sign, so no phrase runs from one text into the next. */
export function indexedForm(texts: string[]): string {
  return texts.filter(Boolean).map(spaced).join(' + ')
}

/** Stands for an item's feed in the index, whatever the feed comes to be called. It cannot be typed. */
export function feedToken(feedId: string): string {
  return `#${feedId}`
}

/** A word, and the ways in which it is written with others joined to its front. */
function formsOf(token: string): string[] {
  const prefixes = JOINED_WORDS.find(({ script }) => script.test(token))?.prefixes ?? ['']
  return prefixes.flatMap((prefix) => {
    if (prefix.endsWith('ال') && token.startsWith('ال')) return []
    // "To" and "the" lose a letter between them.
    return prefix ? (prefix + token).replace(/^([وف]?ل)ا(?=ل)/, '$1') : token
  })
}

function termsOf(typed: string): Term[] {
  const parts = typed.split(QUOTES).flatMap((part, index) => (index % 2 === 1 ? part : part.split(/\s+/)))
  const terms: Term[] = []
  for (let index = 0; index < parts.length && terms.length < MOST_WORDS; index++) {
    const tokens = tokensOf(parts[index]).slice(0, MOST_WORDS)
    const last = tokens.at(-1)
    if (last) terms.push({ tokens, isUnfinished: index === parts.length - 1 && last.length >= SHORTEST_PREFIX })
  }
  return terms
}

function expressionOf({ tokens: [first = '', ...rest], isUnfinished }: Term): string {
  return formsOf(first)
    .map((form) => `"${[form, ...rest].join(' ')}"${isUnfinished ? '*' : ''}`)
    .join(' OR ')
}

/** An FTS query for any of some phrases. */
export function phrasesExpression(phrases: string[], { isUnfinished = false } = {}): string {
  return phrases.map((phrase) => expressionOf({ tokens: tokensOf(phrase), isUnfinished })).join(' OR ') || MATCHES_NOTHING
}

/** An FTS query in which each typed word or phrase must occur, in an item or in the name of its feed. With no word it matches nothing. */
export function matchExpression(typed: string, feeds: Pick<Feed, 'id' | 'title'>[]): string {
  const names = feeds.map(({ id, title }) => ({ token: feedToken(id), words: ` ${tokensOf(title).join(' ')} ` }))
  const parts = termsOf(typed).map((term) => {
    const forms = formsOf(term.tokens[0]).map((form) => ` ${[form, ...term.tokens.slice(1)].join(' ')}${term.isUnfinished ? '' : ' '}`)
    const named = names.filter(({ words }) => forms.some((form) => words.includes(form)))
    return `(${[expressionOf(term), ...named.map(({ token }) => `"${token}"`)].join(' OR ')})`
  })
  return parts.join(' AND ') || MATCHES_NOTHING
}

/** Gives a function that finds which of the phrases some texts hold, as whole words. Its time does not grow with their number. */
export function phraseFinder<Entry extends { phrase: string }>(entries: Entry[]): (texts: string[]) => Entry[] {
  const phrases = entries.flatMap((entry) => {
    const [first, ...rest] = tokensOf(entry.phrase)
    return first ? formsOf(first).map((form) => ({ form, rest, entry })) : []
  })
  const byFirstWord = groupBy(phrases, ({ form }) => form)
  return (texts) => {
    const tokens = indexedForm(texts).match(TOKEN) ?? []
    const found: Entry[] = []
    tokens.forEach((token, start) =>
      byFirstWord.get(token)?.forEach(({ rest, entry }) => {
        if (rest.every((next, step) => tokens[start + 1 + step] === next)) found.push(entry)
      })
    )
    return found
  }
}

function patternOf({ tokens, isUnfinished }: Term): RegExp {
  const letter = new RegExp(WORD_LETTER, 'u')
  const words = tokens.filter((token, index) => token !== '#' || /[a-z]$/.test(tokens[index - 1] ?? ''))
  const parts = words.map((word, index) => (index > 0 ? [word] : formsOf(word)).map(fold).join('|').replaceAll('+', '\\+'))
  const start = letter.test(words[0]) ? `(?=${parts[0]})(?<!${WORD_LETTER})` : ''
  const endOfWord = isUnfinished ? `(?:${WORD_LETTER})*` : `(?!${WORD_LETTER})`
  const end = letter.test(words[words.length - 1]) ? endOfWord : END_OF_CHARACTER
  const isOneRun = tokens.every((token) => token.search(UNSPACED) === 0)
  return new RegExp(start + parts.map((part) => `(?:${part})`).join(isOneRun ? '' : '[^\\p{L}\\p{N}]*') + end, 'u')
}

/** For each typed word or phrase, a pattern that finds in folded text what the index found. */
export function termPatterns(typed: string): RegExp[] {
  return termsOf(typed.slice(0, LONGEST_HIGHLIGHT)).map(patternOf)
}
