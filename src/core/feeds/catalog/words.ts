import type { CatalogQuery, CatalogTerm } from '@/src/core/db/catalog'
import { categoryName } from '@/src/locales/catalog'
import type { CatalogSource } from '@/src/types/device/catalog'
import { siteName, typedAddress } from '@/src/utils/address'
import { fold } from '@/src/utils/fold'

const OTHER_WORDS_FOR: Partial<Record<string, string>> = {
  Books: 'literature reading',
  Business: 'economy economics markets',
  Cars: 'auto motoring',
  Comedy: 'funny humor humour',
  Cryptocurrency: 'bitcoin',
  Cybersecurity: 'security infosec',
  Education: 'learning',
  Environment: 'climate',
  Fiction: 'audio drama stories',
  Food: 'cooking recipes baking',
  Football: 'soccer',
  Gaming: 'video games',
  Health: 'medicine fitness',
  Humour: 'funny humor comedy comics',
  Kids: 'children family',
  Movies: 'films cinema',
  Nature: 'wildlife animals',
  'Personal finance': 'money investing',
  Programming: 'coding software developers',
  Religion: 'faith',
  Space: 'astronomy',
  Tech: 'technology gadgets computers',
  Television: 'tv'
}

const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}+#]*/gu
const APOSTROPHE = /['’]/g
// In other scripts a word can stand inside a longer run: Japanese has no spaces, and Arabic joins its article on.
const LATIN_GREEK_OR_CYRILLIC = /^[\0-\u052f]/
// Shorter beginnings find too many hosting sites: "art" would bring every show at art19.com.
const SHORTEST_BEGINNING = { ofDomain: 5, ofCategory: 4 }
const MOST_WORDS = 20

const split = (text: string): string[] => fold(text).match(WORD) ?? []
const wordsOf = (text: string): string[] => split(text.replace(APOSTROPHE, ''))

/** The same for an English noun and its plural, though not always a word itself. */
function singular(word: string): string {
  return word === 'news' ? word : word.replace(/(?<=ch|sh|ss|x)es$|(?<=..[^s])s$/, '').replace(/(?<=..)ie$/, 'y')
}

/** The same for "The Daily", "daily" and "The Daily Podcast". */
function nameOf(title: string): string {
  const spaced = wordsOf(title).join(' ')
  return `=${spaced.replace(/^the | podcast$| /g, '')}=`
}

/** A source as it is searched, as in `=moth= the moth podcast .themoth.org.` */
export function searchableWords({ title, url, kind }: CatalogSource): string {
  const words = [...wordsOf(title), ...split(title), ...(kind === 'podcast' ? [kind] : [])]
  return `${nameOf(title)} ${[...new Set([...words, ...words.map(singular)])].join(' ')} .${siteName(url)}.`
}

function isNamedBy(category: string, typed: string): boolean {
  const isBeginning = (word: string): boolean => typed.length >= SHORTEST_BEGINNING.ofCategory && word.startsWith(typed)
  const words = wordsOf(`${category} ${categoryName(category)} ${OTHER_WORDS_FOR[category] ?? ''}`)
  return words.some((word) => singular(word) === singular(typed) || isBeginning(word))
}

function termOf(word: string, categories: string[]): CatalogTerm {
  return {
    whole: [` ${singular(word)} `, `.${word}.`, ...(isNamedBy('Podcasts', word) ? [' podcast '] : [])],
    beginnings: [
      LATIN_GREEK_OR_CYRILLIC.test(word) ? ` ${word}` : word,
      ...(word.length >= SHORTEST_BEGINNING.ofDomain ? [`.${word}`] : [])
    ],
    categories: categories.filter((category) => isNamedBy(category, word))
  }
}

/** Null when no word was typed. */
export function queryOf(typed: string, categories: string[]): CatalogQuery | null {
  const name = nameOf(typed)
  const address = typedAddress(typed)
  if (address) return { name, terms: [{ whole: [`.${siteName(address)}.`, name], beginnings: [`.${siteName(address)}`], categories: [] }] }
  const words = wordsOf(typed).slice(0, MOST_WORDS)
  return words.length > 0 ? { name, terms: words.map((word) => termOf(word, categories)) } : null
}
