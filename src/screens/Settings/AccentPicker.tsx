import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Icon, TouchableRipple, useTheme } from 'react-native-paper'

import { Row } from '@/src/components/controls/Row'
import { useSettings } from '@/src/hooks/observed'
import { TARGET_SIZE } from '@/src/theme/layout'
import { HAS_WALLPAPER_COLORS, paletteOf } from '@/src/theme/palettes'
import { ACCENTS } from '@/src/types/settings'

const CHOICES = HAS_WALLPAPER_COLORS ? ([...ACCENTS, 'wallpaper'] as const) : ACCENTS
const CELL = { least: 44, usual: 52 }
const MARGIN = 4

export function AccentPicker(): ReactNode {
  const { t } = useTranslation()
  const { dark } = useTheme()
  const [{ accent: chosen }, update] = useSettings()
  // Where one line would leave too little for a thumb, there are two of the same length.
  const onOneLine = Math.floor((useWindowDimensions().width - 2 * MARGIN) / CHOICES.length)
  const [width, lines] = onOneLine >= CELL.least ? [Math.min(onOneLine, CELL.usual), 1] : [CELL.usual, 2]
  return (
    <>
      <Row label={t('settings.accent')} description={t(`settings.accents.${chosen}`)} />
      <View
        role="radiogroup"
        aria-label={t('settings.accent')}
        style={[styles.swatches, { width: width * Math.ceil(CHOICES.length / lines) }]}>
        {CHOICES.map((accent) => {
          const { fill, onFill } = paletteOf(accent, dark)
          const icon = accent === chosen ? 'check' : accent === 'wallpaper' && 'wallpaper'
          return (
            <TouchableRipple
              key={accent}
              borderless
              role="radio"
              aria-label={t(`settings.accents.${accent}`)}
              aria-checked={accent === chosen}
              onPress={() => update({ accent })}
              style={[styles.target, { width }]}>
              <View style={[styles.swatch, { backgroundColor: fill }]}>{icon && <Icon source={icon} size={18} color={onFill} />}</View>
            </TouchableRipple>
          )
        })}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: MARGIN, marginTop: -6 },
  target: { height: TARGET_SIZE, borderRadius: TARGET_SIZE / 2, alignItems: 'center', justifyContent: 'center' },
  swatch: { width: 28, height: 28, borderRadius: 14, alignItems: 'center', justifyContent: 'center' }
})
