import { Mutex } from 'async-mutex'
import * as v from 'valibot'

import { chooseLanguage } from '@/src/locales/chooseLanguage'
import { applyLanguage } from '@/src/locales/i18n'
import { LANGUAGES } from '@/src/locales/languages'
import type { Device, Observable } from '@/src/types/device'
import * as choices from '@/src/types/settings'
import { createStore } from '@/src/utils/observable'

type Settings = choices.Settings

/** Each setting's rule, and its default. */
export const SettingsSchema = v.object({
  theme: v.optional(v.picklist(choices.THEMES), 'system'),
  accent: v.optional(v.picklist([...choices.ACCENTS, 'wallpaper']), 'teal'),
  language: v.optional(v.picklist(['system', ...Object.keys(LANGUAGES)]), 'system'),
  defaultSort: v.optional(v.picklist(choices.SORTS), 'dateDesc'),
  hideRead: v.optional(v.boolean(), true),
  listLayout: v.optional(v.picklist(choices.LIST_LAYOUTS), 'comfortable'),
  markOnScroll: v.optional(v.boolean(), false),
  opensLastList: v.optional(v.boolean(), false),
  refreshMinutes: v.optional(v.picklist(choices.REFRESH_MINUTES), 60),
  wifiOnly: v.optional(v.boolean(), true),
  trustUnknownNetwork: v.optional(v.boolean(), false),
  cacheLimitMb: v.optional(v.pipe(v.number(), v.integer(), v.minValue(1)), 2000),
  keepReadDays: v.optional(v.picklist(choices.KEEP_READ_DAYS), 30),
  keepUnreadDays: v.optional(v.picklist(choices.KEEP_UNREAD_DAYS), 0),
  readerTextSize: v.optional(v.picklist(choices.READER_TEXT_SIZES), 18),
  readerFont: v.optional(v.picklist(choices.READER_FONTS), 'sans'),
  readerLineHeight: v.optional(v.picklist(choices.READER_LINE_HEIGHTS), 1.6),
  stayAwake: v.optional(v.boolean(), false),
  speechSpeed: v.optional(v.pipe(v.number(), v.minValue(0.5), v.maxValue(2)), 1),
  packHours: v.optional(v.picklist(choices.PACK_HOURS), 3),
  packContents: v.optional(v.picklist(choices.PACK_CONTENTS), 'both'),
  keepPacked: v.optional(v.boolean(), false)
})

const DEFAULTS: Settings = v.parse(SettingsSchema, {})
// A damaged value may have been any choice, so it becomes the one that removes least.
const SAFEST: Settings = {
  ...DEFAULTS,
  keepReadDays: Math.max(...choices.KEEP_READ_DAYS),
  cacheLimitMb: Math.max(...choices.CACHE_LIMITS_MB)
}
const StoredObject = v.pipe(v.string(), v.parseJson(), v.looseObject({}))
const KEY = 'settings'

/** Gives the settings of version 1, stored or in a backup, their present names. */
export function upgradeSettings(stored: Record<string, unknown>): Record<string, unknown> {
  return { stayAwake: stored.keepScreenOn, ...stored }
}

function readSettings(text: string): Settings {
  const parsed = v.safeParse(StoredObject, text)
  if (!parsed.success) return SAFEST
  const stored = upgradeSettings(parsed.output)
  const sound = Object.entries(SettingsSchema.entries).flatMap(([name, rule]) => {
    const { success, output } = v.safeParse(rule, stored[name])
    return success ? [[name, output]] : []
  })
  return { ...SAFEST, ...Object.fromEntries(sound) }
}

export interface SettingsService extends Observable<Settings> {
  /** Until this has succeeded the values are the defaults, which are fit only for drawing a screen. */
  load(): Promise<void>
  /** Applies at once, and resolves when it is stored. */
  update(change: Partial<Settings>): Promise<void>
}

export function createSettings(device: Pick<Device, 'settingsStore' | 'systemLanguages' | 'onScreen'>): SettingsService {
  const settings = createStore(DEFAULTS)
  const saving = new Mutex()

  const followLanguage = (): void => applyLanguage(chooseLanguage(settings.get().language, device.systemLanguages()))
  followLanguage()
  settings.subscribe(followLanguage)
  // The system's language can change while the app is away.
  device.onScreen.subscribe(followLanguage)

  return {
    get: settings.get,
    subscribe: settings.subscribe,
    load: async () => settings.set(readSettings((await device.settingsStore.get(KEY)) ?? '{}')),
    update(change) {
      settings.set({ ...settings.get(), ...change })
      return saving.runExclusive(() => device.settingsStore.set(KEY, JSON.stringify(settings.get())))
    }
  }
}
