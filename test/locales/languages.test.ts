import { readdirSync } from 'node:fs'

import { chooseLanguage } from '@/src/locales/chooseLanguage'
import { i18n } from '@/src/locales/i18n'
import { LANGUAGES } from '@/src/locales/languages'

import { createFakeDevice } from '../fakes/device'
import { startApp } from '../support/app'

test('offers 40 languages, one for each translation file', () => {
  const files = readdirSync('src/locales').filter((file) => file.endsWith('.json'))
  expect(files).toHaveLength(40)
  expect(
    Object.keys(LANGUAGES)
      .map((tag) => `${tag}.json`)
      .sort()
  ).toEqual(files.sort())
})

test('mirrors Arabic, Persian, Hebrew and Urdu', () => {
  expect(Object.keys(LANGUAGES).filter((tag) => i18n.dir(tag) === 'rtl')).toEqual(['ar', 'fa', 'he', 'ur'])
})

test.each([
  [['de-AT'], 'de'],
  [['cy-GB', 'fr-FR'], 'fr'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['pt-AO'], 'pt-PT'],
  [['pt'], 'pt-BR'],
  [['iw-IL'], 'he'],
  [['nn-NO'], 'nb'],
  [['cy-GB'], 'en']
])('a system set to %j gets %s', (systemTags, tag) => expect(chooseLanguage('system', systemTags)).toBe(tag))

test('loads only the language in use, and applies a change at once', async () => {
  const app = await startApp(createFakeDevice({ systemLanguages: () => ['de-DE'] }))
  expect(Object.keys(i18n.store.data)).toEqual(['de'])
  expect(i18n.t('settings.title')).toBe('Einstellungen')

  void app.settings.update({ language: 'en' })
  expect([1, 1200].map((count) => i18n.t('notifications.newItems', { count }))).toEqual(['1 new item', '1,200 new items'])
})

test.each(Object.keys(LANGUAGES))('%s has a wording for every kind of count', async (language) => {
  const app = await startApp()
  await app.settings.update({ language })
  const { notifications } = LANGUAGES[language].load()
  for (const count of [0, 1, 2, 3, 5, 11, 21, 100, 1_000_000]) {
    const wording = notifications[`newItems_${new Intl.PluralRules(language).select(count)}`]
    expect(i18n.t('notifications.newItems', { count })).toBe(wording.replace('{{count, number}}', count.toLocaleString(language)))
  }
})
