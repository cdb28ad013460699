import { chooseLanguage } from '@/src/locales/chooseLanguage'
import { createRuntime } from '@/src/core/services'

import { createFakeDevice } from '../fakes/device'

const DEFAULTS = {
  theme: 'system',
  accent: 'teal',
  language: 'system',
  defaultSort: 'dateDesc',
  hideRead: true,
  refreshMinutes: 60,
  wifiOnly: true,
  trustUnknownNetwork: false,
  cacheLimitMb: 2000,
  keepReadDays: 30,
  readerTextSize: 18,
  readerFont: 'sans',
  keepScreenOn: false
}

let device
beforeEach(() => void (device = createFakeDevice()))

const start = () => createRuntime(device).settings()

test('a fresh install has the defaults', async () => expect((await start()).get()).toEqual(DEFAULTS))

test('changes apply at once and survive a restart', async () => {
  const settings = await start()
  const saved = Promise.all([settings.update({ hideRead: false }), settings.update({ theme: 'dark' })])
  expect(settings.get()).toEqual({ ...DEFAULTS, hideRead: false, theme: 'dark' })
  await saved
  expect((await start()).get()).toEqual(settings.get())
})

test.each(['', '{"theme":"da', 'null', '[]', '7', '"dark"'])('the stored text %j gives the defaults', async (text) => {
  await device.settingsStore.set('settings', text)
  expect((await start()).get()).toEqual(DEFAULTS)
})

test('a damaged or unknown value falls back alone', async () => {
  const damaged = {
    accent: 'plaid',
    language: 'constructor',
    hideRead: 'no',
    refreshMinutes: 0,
    cacheLimitMb: -1,
    keepReadDays: null,
    old: 1
  }
  await device.settingsStore.set('settings', JSON.stringify({ ...damaged, theme: 'dark' }))
  expect((await start()).get()).toEqual({ ...DEFAULTS, theme: 'dark' })
})

test('storage that cannot be read gives the defaults', async () => {
  device.settingsStore.get = () => Promise.reject(new Error('Unreadable'))
  expect((await start()).get()).toEqual(DEFAULTS)
})

test('a failed save is told to the caller, and the next save includes it', async () => {
  const settings = await start()
  jest.spyOn(device.settingsStore, 'set').mockRejectedValueOnce(new Error('Disk full'))
  await expect(settings.update({ theme: 'dark' })).rejects.toThrow('Disk full')
  await settings.update({ accent: 'rose' })
  expect((await start()).get()).toEqual({ ...DEFAULTS, theme: 'dark', accent: 'rose' })
})

test.each([[['en_AU']], [['tlh', 'en-GB']], [['tlh']], [[]]])('the system languages %j give English', (tags) => {
  expect(chooseLanguage('system', tags)).toBe('en')
})
