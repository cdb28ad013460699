import { lengthInWords } from './readingTime'

const SAMPLE_LENGTH = 2000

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
