import {
  createMaterial3Theme,
  getMaterial3Theme,
  isDynamicThemeSupported,
  type Material3Scheme,
  type Material3Theme
} from '@pchmn/expo-material3-theme'

import type { Settings } from '@/src/types/settings'

import { ACCENT_COLORS } from './accents'

export interface Palette extends Material3Scheme {
  /** The faintest text that can still be read: rows that are read, and dates. */
  dimmed: string
  /** The accent at its truest, for filled buttons. */
  fill: string
  onFill: string
}

/** Android 12 and later make a palette from the wallpaper. */
export const HAS_WALLPAPER_COLORS = isDynamicThemeSupported

/** Behind dialogs, to match the sheets. */
export const BACKDROP = 'rgba(0, 0, 0, 0.5)'

const made: Partial<Record<Settings['accent'], Material3Theme>> = {}

function schemeOf(accent: Settings['accent'], mode: 'light' | 'dark'): Material3Scheme {
  if (accent === 'wallpaper') return (made[accent] ??= getMaterial3Theme(ACCENT_COLORS.teal.seed))[mode]
  const [primary, container] = ACCENT_COLORS[accent][mode]
  const scheme = (made[accent] ??= createMaterial3Theme(ACCENT_COLORS[accent].seed))[mode]
  return { ...scheme, primary, primaryContainer: container, secondaryContainer: container }
}

export function paletteOf(accent: Settings['accent'], isDark: boolean): Palette {
  const scheme = schemeOf(accent, isDark ? 'dark' : 'light')
  const bright = !isDark && accent !== 'wallpaper' && ACCENT_COLORS[accent].isBright && ACCENT_COLORS[accent].seed
  const dimmed = isDark ? '#a0a3a5' : '#626668'
  return { ...scheme, dimmed, fill: bright || scheme.primary, onFill: bright ? scheme.onSurface : scheme.onPrimary }
}
