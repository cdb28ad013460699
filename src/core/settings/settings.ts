import { Mutex } from 'async-mutex'
import * as v from 'valibot'

import { chooseLanguage } from '@/src/locales/chooseLanguage'
import { applyLanguage } from '@/src/locales/i18n'
import { LANGUAGES } from '@/src/locales/languages'
import type { Device, Observable } from '@/src/types/device'
import {
  ACCENTS,
  KEEP_READ_DAYS,
  READER_FONTS,
  READER_TEXT_SIZES,
  REFRESH_MINUTES,
  type Settings,
  SORTS,
  THEMES
} from '@/src/types/settings'
import { createStore } from '@/src/utils/observable'

/** Each setting's rule and default. A missing or damaged value falls back alone. */
export const SettingsSchema = v.object({
  theme: v.fallback(v.picklist(THEMES), 'system'),
  accent: v.fallback(v.picklist(ACCENTS), 'teal'),
  language: v.fallback(v.picklist(['system', ...Object.keys(LANGUAGES)]), 'system'),
  defaultSort: v.fallback(v.picklist(SORTS), 'dateDesc'),
  hideRead: v.fallback(v.boolean(), true),
  refreshMinutes: v.fallback(v.picklist(REFRESH_MINUTES), 60),
  wifiOnly: v.fallback(v.boolean(), true),
  trustUnknownNetwork: v.fallback(v.boolean(), false),
  cacheLimitMb: v.fallback(v.pipe(v.number(), v.integer(), v.minValue(1)), 2000),
  keepReadDays: v.fallback(v.picklist(KEEP_READ_DAYS), 30),
  readerTextSize: v.fallback(v.picklist(READER_TEXT_SIZES), 18),
  readerFont: v.fallback(v.picklist(READER_FONTS), 'sans'),
  keepScreenOn: v.fallback(v.boolean(), false)
})

const DEFAULTS = v.getFallbacks(SettingsSchema)
const StoredSettings = v.fallback(v.pipe(v.string(), v.parseJson(), SettingsSchema), DEFAULTS)
const KEY = 'settings'

export interface SettingsService extends Observable<Settings> {
  /** Applies at once, and resolves when it is stored. */
  update(change: Partial<Settings>): Promise<void>
}

export async function loadSettings(device: Pick<Device, 'settingsStore' | 'systemLanguages' | 'onScreen'>): Promise<SettingsService> {
  const settings = createStore<Settings>(v.parse(StoredSettings, await device.settingsStore.get(KEY).catch(() => null)))
  const saving = new Mutex()

  const followLanguage = (): void => applyLanguage(chooseLanguage(settings.get().language, device.systemLanguages()))
  followLanguage()
  settings.subscribe(followLanguage)
  // The system's language can change while the app is away.
  device.onScreen.subscribe(followLanguage)

  return {
    get: settings.get,
    subscribe: settings.subscribe,
    update(change) {
      settings.set({ ...settings.get(), ...change })
      return saving.runExclusive(() => device.settingsStore.set(KEY, JSON.stringify(settings.get())))
    }
  }
}
