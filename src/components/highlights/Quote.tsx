import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, useTheme } from 'react-native-paper'

import { useFormat } from '@/src/context/Interface'
import { layout } from '@/src/theme/layout'
import type { Highlight } from '@/src/types/highlights'

import { OutsideText, Text } from '../Text'

export function Quote({ highlight: { quote, atSec }, lines }: { highlight: Highlight; lines?: number }): ReactNode {
  const { colors } = useTheme()
  const format = useFormat()
  return (
    <View style={styles.quote}>
      <View style={[styles.rule, { backgroundColor: colors.primary }]} />
      <View style={[layout.fill, styles.words]}>
        {atSec !== null && (
          <View style={[layout.row, styles.moment]}>
            <Icon source="play" size={18} color={colors.primary} />
            <Text variant="labelLarge" tone="primary">
              {format.timer(atSec)}
            </Text>
          </View>
        )}
        {!!quote && (
          <OutsideText isParagraph variant="bodyLarge" numberOfLines={lines}>
            {quote}
          </OutsideText>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  quote: { flexDirection: 'row', gap: 12 },
  rule: { width: 3, borderRadius: 2 },
  words: { gap: 2 },
  moment: { minHeight: 24, gap: 2, marginStart: -4 }
})
