import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { type ButtonProps, IconButton, type IconButtonProps, Button as PaperButton, useTheme } from 'react-native-paper'

import { useDirection } from '@/src/context/Interface'
import { TARGET_SIZE } from '@/src/theme/layout'
import type { Palette } from '@/src/theme/palettes'

import type { Action } from './action'
import { singleTap } from './singleTap'

export function Button({
  label,
  onPress,
  repeats,
  style,
  ...props
}: Omit<ButtonProps, 'children' | 'onPress'> & Omit<Action, 'icon'>): ReactNode {
  const direction = useDirection()
  const { colors } = useTheme<{ colors: Palette }>()
  return (
    <PaperButton
      {...(props.mode === 'contained' && { buttonColor: colors.fill, textColor: colors.onFill })}
      {...props}
      // The label has only one line.
      maxFontSizeMultiplier={1.5}
      onPress={singleTap({ repeats, onPress: () => props.loading || onPress() })}
      style={[styles.button, style]}
      // Paper spaces the icon by left and right, and swaps those only for a reversed row.
      contentStyle={[styles.content, direction === 'rtl' && { direction: 'ltr', flexDirection: 'row-reverse' }]}
      labelStyle={[styles.label, { writingDirection: direction }]}>
      {label}
    </PaperButton>
  )
}

type IconActionProps = Action & Pick<IconButtonProps, 'disabled' | 'iconColor' | 'mode' | 'containerColor' | 'size' | 'style'>

export function IconAction({ label, onPress, repeats, style, ...props }: IconActionProps): ReactNode {
  return (
    <IconButton {...props} accessibilityLabel={label} onPress={singleTap({ onPress, repeats })} hitSlop={0} style={[styles.icon, style]} />
  )
}

const styles = StyleSheet.create({
  button: { borderRadius: TARGET_SIZE / 2, maxWidth: '100%' },
  content: { minHeight: TARGET_SIZE },
  label: { flexShrink: 1 },
  icon: { width: TARGET_SIZE, height: TARGET_SIZE, borderRadius: TARGET_SIZE / 2, margin: 0 }
})
