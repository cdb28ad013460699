import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { layout } from '@/src/theme/layout'

import { OutsideText, Text } from './Text'

/** A toolbar's title, with a line of facts under it. */
export function BarTitle({ title, subtitle, mark }: { title: string; subtitle?: string; mark?: ReactNode }): ReactNode {
  return (
    <View>
      <View style={layout.row}>
        <OutsideText
          role="heading"
          variant="titleLarge"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={[layout.shrink, !!mark && styles.name]}>
          {title}
        </OutsideText>
        {mark}
      </View>
      {!!subtitle && (
        <Text variant="bodySmall" tone="onSurfaceVariant" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.facts}>
          {subtitle}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ name: { fontSize: 19, lineHeight: 24 }, facts: { letterSpacing: 0 } })
