import { chooseLanguage } from '@/src/locales/chooseLanguage'
import { createRuntime } from '@/src/core/services'

import { createFakeDevice } from '../fakes/device'

const DEFAULTS = {
  theme: 'system',
  accent: 'teal',
  language: 'system',
  defaultSort: 'dateDesc',
  hideRead: true,
  listLayout: 'comfortable',
  markOnScroll: false,
  opensLastList: false,
  refreshMinutes: 60,
  wifiOnly: true,
  trustUnknownNetwork: false,
  cacheLimitMb: 2000,
  keepReadDays: 30,
  readerTextSize: 18,
  readerFont: 'sans',
  readerLineHeight: 1.6,
  stayAwake: false,
  speechSpeed: 1,
  keepUnreadDays: 0,
  packHours: 3,
  packContents: 'both',
  keepPacked: false
}
const SAFEST = { ...DEFAULTS, keepReadDays: 90, cacheLimitMb: 20_000 }

let device
beforeEach(() => void (device = createFakeDevice()))

async function start() {
  const { settings } = createRuntime(device)
  await settings.load()
  return settings
}

test('a fresh install has the defaults', async () => expect((await start()).get()).toEqual(DEFAULTS))

test('changes apply at once and survive a restart', async () => {
  const settings = await start()
  const saved = Promise.all([settings.update({ hideRead: false }), settings.update({ theme: 'dark' })])
  expect(settings.get()).toEqual({ ...DEFAULTS, hideRead: false, theme: 'dark' })
  await saved
  expect((await start()).get()).toEqual(settings.get())
})

test.each(['', '{"theme":"da', 'null', '7', '"dark"'])('the stored text %j gives the values that remove least', async (text) => {
  await device.settingsStore.set('settings', text)
  expect((await start()).get()).toEqual(SAFEST)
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
  expect((await start()).get()).toEqual({ ...SAFEST, theme: 'dark' })
})

test('the settings that version 1 stored are all kept', async () => {
  const look = {
    theme: 'dark',
    accent: 'rose',
    language: 'de',
    defaultSort: 'title',
    hideRead: false,
    readerTextSize: 22,
    readerFont: 'serif'
  }
  const rules = { refreshMinutes: 15, wifiOnly: false, trustUnknownNetwork: true, cacheLimitMb: 500, keepReadDays: 7 }
  await device.settingsStore.set('settings', JSON.stringify({ ...look, ...rules, keepScreenOn: true }))
  expect((await start()).get()).toEqual({ ...DEFAULTS, ...look, ...rules, stayAwake: true })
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
