import { LANGUAGES } from './languages'

const OLD_CODES: Record<string, string> = { iw: 'he', in: 'id', no: 'nb', nn: 'nb' }

function nearestTag(systemTag: string): string {
  const [code, ...subtags] = systemTag.toLowerCase().split(/[-_]/)
  const has = (...wanted: string[]): boolean => wanted.some((subtag) => subtags.includes(subtag))
  if (code === 'zh') return !has('hans') && has('hant', 'tw', 'hk', 'mo') ? 'zh-Hant' : 'zh-Hans'
  if (code === 'pt') return subtags.length === 0 || has('br') ? 'pt-BR' : 'pt-PT'
  return OLD_CODES[code] ?? code
}

/** The chosen language, else the first of the system's that the app has. */
export function chooseLanguage(setting: string, systemTags: string[]): string {
  return [setting, ...systemTags.map(nearestTag)].find((tag) => Object.hasOwn(LANGUAGES, tag)) ?? 'en'
}
