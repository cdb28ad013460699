import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { layout, TARGET_SIZE } from '@/src/theme/layout'

import { type Actions, presentActions } from '../controls/action'
import { IconAction } from '../controls/buttons'
import { singleTap } from '../controls/singleTap'
import { Text } from '../Text'

export interface Filter {
  label: string
  /** Left out for a chip that acts at once. */
  isOn?: boolean
  onPress(): void
}

/** Lighter and narrower than Paper's chip, so that four fit beside a list's buttons. */
function QuietChip({ label, isOn, onPress }: Filter): ReactNode {
  const { colors } = useTheme()
  const isFilled = isOn !== false
  return (
    <Pressable role={isOn === undefined ? 'button' : 'checkbox'} aria-checked={isOn} onPress={singleTap({ onPress })} style={styles.target}>
      {({ pressed }) => (
        <View style={[styles.chip, (isFilled || pressed) && { backgroundColor: colors.secondaryContainer }, pressed && styles.pressed]}>
          <Text
            variant="labelLarge"
            tone={isFilled ? 'onSecondaryContainer' : 'onSurfaceVariant'}
            maxFontSizeMultiplier={1.5}
            style={styles.label}>
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  )
}

/** The second line of a list's toolbar. Chips that do not fit on it wait behind an arrow, which unfolds them. */
export function FilterBar({ filters, actions = [] }: { filters: Filter[]; actions?: Actions }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  // The arrow takes room itself, so other chips or another width are tried without it first.
  const arrangement = [useWindowDimensions().width, ...filters.map(({ label }) => label)].join()
  const [overflowing, setOverflowing] = useState<string | null>(null)
  const [wasUnfolded, setUnfolded] = useState(false)
  // A chosen chip must stay in view, and only the first is sure to fit.
  const isUnfolded = wasUnfolded || filters.slice(1).some(({ isOn }) => isOn)
  const hasActionChips = filters.some(({ isOn }) => isOn === undefined)
  return (
    <View style={[styles.bar, { borderColor: colors.outlineVariant }]}>
      <View style={[layout.fill, !isUnfolded && styles.folded]}>
        <View
          // Mounted anew, it reports its height even if that has not changed.
          key={arrangement}
          onLayout={({ nativeEvent }) => setOverflowing(nativeEvent.layout.height > TARGET_SIZE * 1.5 ? arrangement : null)}
          style={[styles.chips, hasActionChips && styles.apart]}>
          {filters.map((filter, index) => (
            <QuietChip key={index} {...filter} />
          ))}
        </View>
      </View>
      {overflowing === arrangement && !isUnfolded && (
        <IconAction icon="chevron-down" size={20} label={t('common.showMore')} onPress={() => setUnfolded(true)} style={styles.button} />
      )}
      {presentActions(actions).map((action, index) => (
        <IconAction key={index} {...action} size={20} style={styles.button} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', minHeight: TARGET_SIZE + 1, paddingStart: 8, paddingEnd: 6, borderBottomWidth: StyleSheet.hairlineWidth },
  folded: { height: TARGET_SIZE, overflow: 'hidden' },
  chips: { flexDirection: 'row', flexWrap: 'wrap' },
  apart: { columnGap: 8 },
  target: { minHeight: TARGET_SIZE, minWidth: 44, maxWidth: '100%', justifyContent: 'center' },
  chip: { alignItems: 'center', paddingHorizontal: 9, paddingVertical: 6, borderRadius: 8 },
  label: { letterSpacing: 0 },
  pressed: { opacity: 0.6 },
  button: { width: 44 }
})
