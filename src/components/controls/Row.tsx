import type { ReactNode } from 'react'
import { type AccessibilityProps, StyleSheet, View } from 'react-native'
import { Icon, TouchableRipple, useTheme } from 'react-native-paper'

import type { IconName } from '@/src/context/Interface'
import { layout, TARGET_SIZE } from '@/src/theme/layout'

import { OutsideText, Text, type Tone } from '../Text'
import { singleTap } from './singleTap'

export interface RowProps extends AccessibilityProps {
  label: string
  labelLines?: number
  /** No taller than a target has to be. */
  isDense?: boolean
  description?: string
  descriptionTone?: Tone
  icon?: IconName
  leading?: ReactNode
  trailing?: ReactNode
  /** Under the description. */
  children?: ReactNode
  /** Controls at the far end. They sit beside the row's own target, since screen readers cannot reach one inside another. */
  buttons?: ReactNode
  repeats?: boolean
  onPress?(): void
  onLongPress?(): void
}

/** A line of a list or a sheet, which grows with its text. */
export function Row({ repeats, isDense, onPress, onLongPress, ...props }: RowProps): ReactNode {
  const { label, labelLines, description, descriptionTone, icon, leading, trailing, children, buttons, ...access } = props
  const { colors } = useTheme()
  const content = (
    <View style={[layout.row, styles.content, isDense && styles.dense, !!buttons && styles.beforeButtons]}>
      {icon ? <Icon source={icon} size={24} color={colors.onSurfaceVariant} /> : leading}
      <View style={[layout.fill, styles.texts]}>
        <OutsideText variant="bodyLarge" numberOfLines={labelLines}>
          {label}
        </OutsideText>
        {!!description && <Text tone={descriptionTone ?? 'onSurfaceVariant'}>{description}</Text>}
        {children}
      </View>
      {trailing}
    </View>
  )

  return (
    <View style={layout.row}>
      {onPress ? (
        <TouchableRipple role="button" {...access} onPress={singleTap({ onPress, repeats })} onLongPress={onLongPress} style={layout.fill}>
          {content}
        </TouchableRipple>
      ) : (
        <View style={layout.fill}>{content}</View>
      )}
      {!!buttons && <View style={[layout.row, styles.buttons]}>{buttons}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  content: { minHeight: 56, paddingHorizontal: 16, paddingVertical: 10, gap: 16 },
  dense: { minHeight: TARGET_SIZE, paddingVertical: 6 },
  beforeButtons: { paddingEnd: 4 },
  texts: { gap: 1 },
  buttons: { paddingEnd: 4 }
})
