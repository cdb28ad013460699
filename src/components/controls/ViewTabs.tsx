import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple, useTheme } from 'react-native-paper'

import { layout, TARGET_SIZE } from '@/src/theme/layout'

import { Text } from '../Text'
import type { Choice } from './Chips'

interface Props<Value> {
  choices: Choice<Value>[]
  value: Value
  onChange(value: Value): void
}

/** Material's tabs, which Paper lacks, for the views of one screen. */
export function ViewTabs<Value>({ choices, value: chosen, onChange }: Props<Value>): ReactNode {
  const { colors } = useTheme()
  return (
    <View role="tablist" style={[styles.tabs, { borderColor: colors.outlineVariant }]}>
      {choices.map(({ value, label }) => (
        <TouchableRipple key={label} role="tab" aria-selected={value === chosen} onPress={() => onChange(value)} style={styles.tab}>
          <View style={styles.label}>
            <Text variant="titleSmall" tone={value === chosen ? 'primary' : 'onSurfaceVariant'} style={layout.centredText}>
              {label}
            </Text>
            {value === chosen && <View style={[styles.indicator, { backgroundColor: colors.primary }]} />}
          </View>
        </TouchableRipple>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', paddingHorizontal: 8 },
  label: { flexGrow: 1, minHeight: TARGET_SIZE, justifyContent: 'center', paddingVertical: 6 },
  indicator: { position: 'absolute', bottom: 0, width: '100%', height: 3, borderTopLeftRadius: 3, borderTopRightRadius: 3 }
})
