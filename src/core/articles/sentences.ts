import { blocksOf } from './blocks'
import { lengthInWords } from './readingTime'
import { type HtmlElement, parseHtml, replaceElements, textOf } from './tree'

const LONGEST_SENTENCE = 300
const SAMPLE_LENGTH = 2000

/** Latin stops need a space after them, and then no small letter. Other scripts' stops end a sentence as they stand. */
const SENTENCE_END = /[.!?…]["'”’“»)\]]{0,3}(?=\s[^\p{Ll}»])|[。！？؟۔।॥։።။។]+["”’»」』）)]{0,3}/gu
const ABBREVIATION = /(?:^|[\s.(])(?:\p{Lu}|Mrs?|Ms|Dr|Prof|Sra?|St|Mme|vs|e\.g|i\.e)\.$/u
const PAUSES = [/^.{100,}(?:[,;:–—]\s|[、，；：،؛])/u, /^.{100,}\s/u, /^.*[^\ud800-\udbff]/]

/** The languages written in each script, the most widely read first. */
const LANGUAGES_BY_SCRIPT = {
  Arabic: 'ar fa ur ps sd ug ckb ku pa',
  Armenian: 'hy',
  Bengali: 'bn as',
  Cyrillic: 'ru uk bg sr be mk kk ky mn tg tt uz',
  Devanagari: 'hi mr ne sa',
  Ethiopic: 'am ti',
  Georgian: 'ka',
  Greek: 'el',
  Gujarati: 'gu',
  Gurmukhi: 'pa',
  Han: 'zh yue ja',
  Hangul: 'ko',
  Hebrew: 'he iw yi',
  Kannada: 'kn',
  Khmer: 'km',
  Lao: 'lo',
  Malayalam: 'ml',
  Myanmar: 'my',
  Sinhala: 'si',
  Tamil: 'ta',
  Telugu: 'te',
  Thai: 'th'
}
const SCRIPTS = Object.entries(LANGUAGES_BY_SCRIPT).map(([script, languages]) => ({
  others: new RegExp(`[^\\p{Script=${script}}\\p{M}]+`, 'gu'),
  languages: languages.split(' ')
}))
const ALSO_IN_LATIN = ['sr', 'kk', 'ku', 'uz']
/** Letters that set a language apart from the others in its script. */
const OWN_LETTERS = Object.entries({ ur: /[ٹڈڑںے]/, fa: /[پچژگی]/, uk: /[їєґ]/ })

/** The text in pieces short enough for a voice to pause between. */
export function sentencesOf(html: string): string[] {
  return blocksOf(replaceElements(parseHtml(html), (node) => (isUnspoken(node) ? [] : null)))
    .map(({ spans }) => spans.map(({ text }) => text).join(''))
    .flatMap(splitAtStops)
    .flatMap(splitAtPauses)
    .map((sentence) => sentence.trim())
    .filter((sentence) => /[\p{L}\p{N}]/u.test(sentence))
}

/** The declared language, unless the text's script says otherwise: many feeds declare their publishing tool's default. */
export function spokenLanguage(text: string, declared: string | null, fallback: string): string {
  const possible = languagesWrittenLike(text.slice(0, SAMPLE_LENGTH))
  const fits = (tag: string): boolean => {
    const language = tag.split('-')[0].toLowerCase()
    return possible ? possible.includes(language) : !/[a-z]/i.test(text) || isWrittenInLatin(language)
  }
  const tags = [declared?.trim().replaceAll('_', '-') ?? '', fallback].filter((tag) => /^[a-z]{2,3}(-[a-z\d]+)*$/i.test(tag))
  return tags.find(fits) ?? possible?.[0] ?? 'en'
}

/** Null for the Latin script. A third of the words is enough, since text in other scripts is full of Latin names. */
function languagesWrittenLike(sample: string): string[] | null {
  const words = lengthInWords(sample)
  const shareWithout = (others: RegExp): number => lengthInWords(sample.replace(others, ' ')) / words
  if (shareWithout(/[^\p{Script=Hiragana}\p{Script=Katakana}]+/gu) > 1 / 10) return ['ja']
  const script = SCRIPTS.find(({ others }) => shareWithout(others) > 1 / 3)
  if (!script) return null
  const likeliest = OWN_LETTERS.filter(([language, letters]) => script.languages.includes(language) && letters.test(sample))
  return [...likeliest.map(([language]) => language), ...script.languages]
}

function isWrittenInLatin(language: string): boolean {
  return ALSO_IN_LATIN.includes(language) || !SCRIPTS.some(({ languages }) => languages.includes(language))
}

/** Pronunciation hints, footnote marks and the links that stand for players. */
function isUnspoken({ tag, attributes, children }: HtmlElement): boolean {
  if (tag !== 'a') return tag === 'rt' || tag === 'rp'
  const isFootnoteMark = Boolean(attributes.href?.startsWith('#')) && !/\p{L}{2}/u.test(textOf(children))
  return isFootnoteMark || attributes.class === 'player' || attributes.class === 'embed'
}

function splitAtStops(text: string): string[] {
  const followsAbbreviation = (index: number): boolean => ABBREVIATION.test(text.slice(Math.max(0, index - 6), index + 1))
  return text.replace(SENTENCE_END, (stop: string, index: number) => (followsAbbreviation(index) ? stop : `${stop}\n`)).split('\n')
}

function splitAtPauses(sentence: string): string[] {
  const parts: string[] = []
  for (let start = 0; start < sentence.length; start += parts[parts.length - 1].length) {
    const ahead = sentence.slice(start, start + LONGEST_SENTENCE)
    const isLast = start + ahead.length === sentence.length
    parts.push(isLast ? ahead : (PAUSES.map((pause) => pause.exec(ahead)?.[0]).find(Boolean) ?? ahead))
  }
  return parts
}
