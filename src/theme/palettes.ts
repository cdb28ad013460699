import { createMaterial3Theme, type Material3Scheme, type Material3Theme } from '@pchmn/expo-material3-theme'

import type { Accent } from '@/src/types/settings'

const SEEDS: Record<Accent, string> = {
  teal: '#00696e',
  blue: '#1b62c4',
  violet: '#7047c2',
  rose: '#b8296f',
  red: '#c0261f',
  orange: '#e06a00',
  amber: '#d9a800',
  green: '#2e7d32'
}

/** Behind dialogs, to match the sheets. */
export const BACKDROP = 'rgba(0, 0, 0, 0.5)'

const made: Partial<Record<Accent, Material3Theme>> = {}

export function paletteOf(accent: Accent, isDark: boolean): Material3Scheme {
  return (made[accent] ??= createMaterial3Theme(SEEDS[accent]))[isDark ? 'dark' : 'light']
}
