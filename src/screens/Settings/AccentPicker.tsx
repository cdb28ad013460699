import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, TouchableRipple, useTheme } from 'react-native-paper'

import { Row } from '@/src/components/controls/Row'
import { useSettings } from '@/src/hooks/observed'
import { TARGET_SIZE } from '@/src/theme/layout'
import { paletteOf } from '@/src/theme/palettes'
import { ACCENTS } from '@/src/types/settings'

export function AccentPicker(): ReactNode {
  const { t } = useTranslation()
  const { dark } = useTheme()
  const [{ accent: chosen }, update] = useSettings()
  return (
    <>
      <Row label={t('settings.accent')} description={t(`settings.accents.${chosen}`)} />
      <View role="radiogroup" aria-label={t('settings.accent')} style={styles.swatches}>
        {ACCENTS.map((accent) => {
          const { primary, onPrimary } = paletteOf(accent, dark)
          return (
            <TouchableRipple
              key={accent}
              borderless
              role="radio"
              aria-label={t(`settings.accents.${accent}`)}
              aria-checked={accent === chosen}
              onPress={() => update({ accent })}
              style={[styles.swatch, { backgroundColor: primary }]}>
              <View>{accent === chosen && <Icon source="check" size={24} color={onPrimary} />}</View>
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
