import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Text as Span, StyleSheet, View } from 'react-native'
import { type ChipProps, Icon, Chip as PaperChip, useTheme } from 'react-native-paper'

import { type IconName, useDirection, useFormat } from '@/src/context/Interface'
import { factLine } from '@/src/locales/format'

import { OutsideText } from '../Text'
import { singleTap } from './singleTap'

const CHIPS_PER_UNFOLDING = 60
// A chip has one line, and would cut off its count first.
const LONGEST_COUNTED_LABEL = 26

export interface Choice<Value> {
  value: Value
  label: string
  /** A chip shows this after its label, unless it is 0. */
  count?: number
}

interface Props extends Omit<ChipProps, 'children' | 'icon' | 'onPress'> {
  label: string
  count?: number
  icon?: IconName
  onPress?(): void
}

export function Chip({ label, count, icon, onPress, ...props }: Props): ReactNode {
  const { colors } = useTheme()
  const format = useFormat()
  const direction = useDirection()
  const source = icon ?? (props.selected ? 'check' : undefined)
  // Paper spaces the icon by left and right, which the app's own mirroring does not swap.
  const isMirrored = !!source && direction === 'rtl'
  return (
    <PaperChip
      compact
      mode={props.selected ? 'flat' : 'outlined'}
      hitSlop={6}
      accessibilityLabel={count ? `${label}, ${format.number(count)}` : undefined}
      icon={
        source &&
        ((look) => (
          <View style={isMirrored && styles.mirroredIcon}>
            <Icon {...look} source={source} />
          </View>
        ))
      }
      {...props}
      onPress={onPress && singleTap({ onPress })}
      style={[styles.chip, props.style]}
      textStyle={[styles.label, isMirrored && styles.mirroredLabel, { writingDirection: direction }]}>
      {count
        ? factLine(label.length > LONGEST_COUNTED_LABEL ? `${[...label].slice(0, LONGEST_COUNTED_LABEL - 1).join('')}…` : label)
        : label}
      {!!count && <Span style={!props.selected && { color: colors.primary }}>{`\u2002${format.number(count)}`}</Span>}
    </PaperChip>
  )
}

interface ChipGroupProps<Value> {
  title?: string
  choices: Choice<Value>[]
  /** Shows this many, and a chip that brings more. */
  foldAfter?: number
  isSelected?(value: Value): boolean
  onSelect(value: Value): void
}

export function ChipGroup<Value>({ title, choices, foldAfter = Infinity, isSelected, onSelect }: ChipGroupProps<Value>): ReactNode {
  const { t } = useTranslation()
  const [unfolded, setUnfolded] = useState(0)
  const shown = choices.slice(0, foldAfter + unfolded)
  if (choices.length === 0) return null
  return (
    <View role="group" aria-label={title} style={styles.group}>
      {title && <OutsideText variant="titleMedium">{title}</OutsideText>}
      <View style={styles.chips}>
        {shown.map(({ value, label, count }, index) => (
          <Chip key={index} label={label} count={count} selected={isSelected?.(value)} onPress={() => onSelect(value)} />
        ))}
        {shown.length < choices.length && (
          <Chip mode="flat" icon="chevron-down" label={t('common.showMore')} onPress={() => setUnfolded(unfolded + CHIPS_PER_UNFOLDING)} />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: 16, paddingVertical: 10, gap: 10 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 10 },
  chip: { maxWidth: '100%' },
  label: { marginVertical: 8, flexShrink: 1 },
  mirroredIcon: { marginRight: 8 },
  mirroredLabel: { marginLeft: 12, marginRight: 0 }
})
