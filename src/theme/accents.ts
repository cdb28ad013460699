import type { Accent } from '@/src/types/settings'

/** The accent as text, and as the ground of chips and pills. */
type Shades = [primary: string, container: string]

interface AccentColors {
  /** Material makes the grounds and greys from this. */
  seed: string
  light: Shades
  dark: Shades
  /** Orange and amber turn brown when dark enough for text, so in the light theme their buttons are filled with the seed. */
  isBright?: boolean
}

// Material's own shades are olive for amber, and one pale pink for rose, red and orange in the dark.
export const ACCENT_COLORS: Record<Accent, AccentColors> = {
  teal: { seed: '#00696e', light: ['#00696e', '#c2ebec'], dark: ['#4cd9e0', '#1d4e51'] },
  blue: { seed: '#1b62c4', light: ['#0b57d0', '#d3e3fd'], dark: ['#74b2ff', '#1d4272'] },
  violet: { seed: '#7047c2', light: ['#6d35d4', '#e7d9ff'], dark: ['#bd9bff', '#48327c'] },
  rose: { seed: '#b8296f', light: ['#b8146a', '#ffd5e8'], dark: ['#ff8cc8', '#702652'] },
  red: { seed: '#c0261f', light: ['#c00d19', '#ffd3d0'], dark: ['#ff736e', '#661a18'] },
  orange: { seed: '#ff8419', light: ['#ad3a00', '#ffd5af'], dark: ['#ff9a3c', '#6e3500'], isBright: true },
  amber: { seed: '#ffc107', light: ['#8f5700', '#ffdf7e'], dark: ['#ffcd38', '#664600'], isBright: true },
  green: { seed: '#2e7d32', light: ['#146c2e', '#c8efc4'], dark: ['#6fdc7d', '#215128'] }
}
