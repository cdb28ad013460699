import { getLocales } from 'expo-localization'

export function systemLanguages(): string[] {
  return getLocales().map((locale) => locale.languageTag)
}
