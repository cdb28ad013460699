import type { ReactNode } from 'react'
import { Pressable, ScrollView, StyleSheet, View } from 'react-native'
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

/** The second line of a list's toolbar. */
export function FilterBar({ filters, actions = [] }: { filters: Filter[]; actions?: Actions }): ReactNode {
  const { colors } = useTheme()
  const hasActionChips = filters.some(({ isOn }) => isOn === undefined)
  return (
    <View style={[layout.row, styles.bar, { borderColor: colors.outlineVariant }]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.chips, hasActionChips && styles.apart]}>
        {filters.map((filter, index) => (
          <QuietChip key={index} {...filter} />
        ))}
      </ScrollView>
      {presentActions(actions).map((action, index, { length }) => (
        <IconAction key={index} {...action} size={20} style={index === length - 1 && styles.last} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { minHeight: TARGET_SIZE + 1, borderBottomWidth: StyleSheet.hairlineWidth },
  chips: { flexGrow: 1, paddingHorizontal: 8 },
  apart: { gap: 8 },
  target: { minHeight: TARGET_SIZE, minWidth: 44, justifyContent: 'center' },
  chip: { alignItems: 'center', paddingHorizontal: 10, paddingVertical: 6, borderRadius: 8 },
  label: { letterSpacing: 0 },
  pressed: { opacity: 0.6 },
  last: { marginEnd: 4 }
})
