import { paletteOf } from '@/src/theme/palettes'
import { ACCENTS } from '@/src/types/settings'

const HUES = { teal: 183, blue: 215, violet: 261, rose: 329, red: 359, orange: 28, amber: 45, green: 133 }
const channelsOf = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)

function contrast(...colors) {
  const [dark, light] = colors
    .map((hex) => channelsOf(hex).map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4)))
    .map(([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05)
    .sort((one, other) => one - other)
  return light / dark
}

describe.each([false, true])('dark: %s', (isDark) => {
  test.each([...ACCENTS, 'wallpaper'])('text in %s can be read on every ground', (accent) => {
    const colors = paletteOf(accent, isDark)
    const grounds = [colors.background, colors.elevation.level1, colors.elevation.level3]
    const pairs = [
      ...grounds.flatMap((ground) => [colors.primary, colors.dimmed].map((text) => [text, ground])),
      [colors.primary, colors.secondaryContainer],
      [colors.onFill, colors.fill],
      [colors.onPrimary, colors.primary],
      [colors.onPrimaryContainer, colors.primaryContainer],
      [colors.onSecondaryContainer, colors.secondaryContainer]
    ]
    expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([])
  })

  test.each(ACCENTS)('a filled button in %s changes when it is pressed', (accent) => {
    const { fill, fillRipple } = paletteOf(accent, isDark)
    const [red, green, blue, alpha] = fillRipple.match(/[\d.]+/g).map(Number)
    const pressed = channelsOf(fill).map((part, at) => Math.round(part * 255 * (1 - alpha) + [red, green, blue][at] * alpha))
    expect(contrast(fill, `#${Buffer.from(pressed).toString('hex')}`)).toBeGreaterThan(1.25)
  })

  test.each(ACCENTS)('%s has the hue of its name, and is not washed out', (accent) => {
    const [red, green, blue] = channelsOf(paletteOf(accent, isDark).fill)
    const hue = (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI
    expect(Math.abs(((hue - HUES[accent] + 900) % 360) - 180)).toBeLessThan(10)
    expect(Math.max(red, green, blue) - Math.min(red, green, blue)).toBeGreaterThan(0.33)
  })
})
