// Hermes has no plural rules, and without them i18next would give every language the English ones.
import 'intl-pluralrules'

import { createInstance } from 'i18next'

import type english from './en.json'
import { LANGUAGES } from './languages'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english }
  }
}

export const i18n = createInstance()
// Text is escaped where it enters a page, not here.
void i18n.init({ resources: {}, fallbackLng: false, load: 'currentOnly', initAsync: false, interpolation: { escapeValue: false } })

export function applyLanguage(tag: string): void {
  if (i18n.language === tag) return
  i18n.addResourceBundle(tag, 'translation', LANGUAGES[tag].load())
  void i18n.changeLanguage(tag)
}
