import { fold } from '@/src/utils/fold'

// Thai, Lao, Burmese, Khmer, Japanese, Chinese and Korean, where a word does not end at a space.
const UNSPACED = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/g
// SQLite's tables predate most emoji, and would take them for letters.
const EMOJI = /[\ud83c-\ud83e][\udc00-\udfff]/g
const TOKEN = /[\p{L}\p{N}\p{M}]+/gu
const SHORTEST_PREFIX = 3

/** Text as the index holds it. Unspaced scripts go in a character at a time, and are found again as phrases. */
export function indexedForm(text: string): string {
  return fold(text).normalize('NFC').replace(EMOJI, ' ').replace(UNSPACED, ' $& ').replace(/\+\+/g, ' plusplus ')
}

/** An FTS query in which every typed word must occur, and the one still being typed may be a beginning. Null when there is no word. */
export function matchExpression(typed: string): string | null {
  const terms = typed.split(/\s+/).map((term) => indexedForm(term).match(TOKEN) ?? [])
  const isUnfinished = (terms.at(-1)?.at(-1)?.length ?? 0) >= SHORTEST_PREFIX
  const phrases = terms.filter((tokens) => tokens.length > 0).map((tokens) => `"${tokens.join(' ')}"`)
  return phrases.length > 0 ? phrases.join(' ') + (isUnfinished ? '*' : '') : null
}

/** For each typed word, a pattern that finds it in folded text. */
export function termPatterns(typed: string): RegExp[] {
  return typed.split(/\s+/).flatMap((term) => {
    const tokens = fold(term).match(TOKEN)
    if (!tokens) return []
    const startOfWord = term.match(UNSPACED) ? '' : '(?<![0-9a-z\\u00c0-\\u024f\\u0370-\\u052f\\u05d0-\\u05ea\\u0620-\\u064a])'
    return new RegExp(startOfWord + tokens.join('[^\\p{L}\\p{N}]+') + (term.endsWith('++') ? '\\+\\+' : ''), 'u')
  })
}
