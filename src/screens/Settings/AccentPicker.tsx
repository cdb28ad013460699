import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, TouchableRipple, useTheme } from 'react-native-paper'

import { Row } from '@/src/components/controls/Row'
import { useSettings } from '@/src/hooks/observed'
import { TARGET_SIZE } from '@/src/theme/layout'
import { HAS_WALLPAPER_COLORS, paletteOf } from '@/src/theme/palettes'
import { ACCENTS } from '@/src/types/settings'

const CHOICES = HAS_WALLPAPER_COLORS ? ([...ACCENTS, 'wallpaper'] as const) : ACCENTS

export function AccentPicker(): ReactNode {
  const { t } = useTranslation()
  const { dark } = useTheme()
  const [{ accent: chosen }, update] = useSettings()
  return (
    <>
      <Row label={t('settings.accent')} description={t(`settings.accents.${chosen}`)} />
      <View role="radiogroup" aria-label={t('settings.accent')} style={styles.swatches}>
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
              style={[styles.swatch, { backgroundColor: fill }]}>
              <View>{icon && <Icon source={icon} size={24} color={onFill} />}</View>
            </TouchableRipple>
          )
        })}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: 16, paddingBottom: 12 },
  swatch: { flexGrow: 1, width: '20%', height: TARGET_SIZE, borderRadius: 16, alignItems: 'center', justifyContent: 'center' }
})
