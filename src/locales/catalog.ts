import { i18n } from './i18n'

export function categoryName(category: string): string {
  return category === 'Podcasts' ? i18n.t('add.podcasts') : i18n.t(`categories.${category}`, { defaultValue: category })
}

/** The catalog names languages by two letters, and files Bokmål under Norwegian. */
export function catalogLanguage(): string {
  return i18n.language.slice(0, 2).replace('nb', 'no')
}
