import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { type ChipProps, Chip as PaperChip } from 'react-native-paper'

import { useDirection } from '@/src/context/Interface'

import { OutsideText } from '../Text'

export interface Choice<Value> {
  value: Value
  label: string
}

export function Chip({ label, ...props }: Omit<ChipProps, 'children'> & { label: string }): ReactNode {
  return (
    <PaperChip
      mode={props.selected ? 'flat' : 'outlined'}
      hitSlop={6}
      {...props}
      style={[styles.chip, props.style]}
      textStyle={[styles.label, { writingDirection: useDirection() }]}>
      {label}
    </PaperChip>
  )
}

interface ChipGroupProps<Value> {
  title?: string
  choices: Choice<Value>[]
  isSelected?(value: Value): boolean
  onSelect(value: Value): void
}

export function ChipGroup<Value>({ title, choices, isSelected, onSelect }: ChipGroupProps<Value>): ReactNode {
  if (choices.length === 0) return null
  return (
    <View role="group" aria-label={title} style={styles.group}>
      {title && <OutsideText variant="titleMedium">{title}</OutsideText>}
      <View style={styles.chips}>
        {choices.map(({ value, label }, index) => (
          <Chip key={index} label={label} selected={isSelected?.(value)} onPress={() => onSelect(value)} />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: 16, paddingVertical: 10, gap: 10 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 10 },
  chip: { maxWidth: '100%' },
  label: { marginVertical: 8, flexShrink: 1 }
})
