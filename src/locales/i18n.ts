// Hermes has no plural rules, and without them i18next would give every language the English ones.
import 'intl-pluralrules'

import { createInstance } from 'i18next'

import type { Strings } from '@/src/types/strings'

import { LANGUAGES } from './languages'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings }
  }
}

export const i18n = createInstance()
// Text is escaped where it enters a page, not here.
void i18n.init({ resources: {}, fallbackLng: false, load: 'currentOnly', initAsync: false, interpolation: { escapeValue: false } })

// The built-in format keeps a formatter for each different number, and each is costly on Android.
const numberFormats: Record<string, Intl.NumberFormat> = {}
i18n.services.formatter?.add('number', (value, tag = 'en') => (numberFormats[tag] ??= new Intl.NumberFormat(tag)).format(value))

export function applyLanguage(tag: string): void {
  if (i18n.language === tag) return
  i18n.addResourceBundle(tag, 'translation', LANGUAGES[tag].load())
  void i18n.changeLanguage(tag)
}
