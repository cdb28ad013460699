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
  /** Lies over a pressed fill: dark on a light one, light on a dark one. */
  fillRipple: string
}

/** Android 12 and later make a palette from the wallpaper. */
export const HAS_WALLPAPER_COLORS = isDynamicThemeSupported

/** Behind dialogs, to match the sheets. */
export const BACKDROP = 'rgba(0, 0, 0, 0.5)'

/** Under controls that lie over a picture. */
export const OVER_PICTURE = 'rgba(0, 0, 0, 0.72)'
/** What a picture with no ground of its own was drawn for. */
export const PAPER = '#ffffff'

const BLACK = '#000000'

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
  const fillRipple = isDark || bright ? 'rgba(0, 0, 0, 0.16)' : 'rgba(255, 255, 255, 0.2)'
  return { ...scheme, dimmed, fillRipple, fill: bright || scheme.primary, onFill: bright ? scheme.onSurface : scheme.onPrimary }
}

/** The dark palette on a ground that an OLED screen leaves unlit. Bars, sheets and cards are darker to match. */
export function blackPaletteOf(accent: Settings['accent']): Palette {
  const dark = paletteOf(accent, true)
  const { level0, level1, level2, level3 } = dark.elevation
  const elevation = { level0, level1: dark.surface, level2: dark.surface, level3: level1, level4: level2, level5: level3 }
  return { ...dark, background: BLACK, surface: BLACK, elevation }
}

/** A marker pen's yellow, whatever the accent. */
export function highlightColor(isDark: boolean): string {
  return paletteOf('amber', isDark).primaryContainer
}
