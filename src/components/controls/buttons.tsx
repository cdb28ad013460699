import type { ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { ActivityIndicator, Icon, IconButton, type IconButtonProps, TouchableRipple, useTheme } from 'react-native-paper'

import type { IconName } from '@/src/context/Interface'
import { layout, TARGET_SIZE } from '@/src/theme/layout'
import type { Palette } from '@/src/theme/palettes'

import { Text, type Tone } from '../Text'
import type { Action } from './action'
import { singleTap } from './singleTap'

const ICON_SIZE = 18
const FILLS = {
  contained: { ground: 'fill', ink: 'onFill' },
  'contained-tonal': { ground: 'secondaryContainer', ink: 'onSecondaryContainer' }
} as const

interface ButtonProps extends Omit<Action, 'icon'> {
  icon?: IconName
  mode?: 'text' | 'outlined' | keyof typeof FILLS
  /** The label's, on a button with no fill. */
  tone?: Tone
  loading?: boolean
  disabled?: boolean
  style?: StyleProp<ViewStyle>
}

/** Material's button, with a label that wraps. Paper's own cuts a long one off. */
export function Button({
  label,
  icon,
  mode = 'text',
  tone = 'primary',
  loading,
  disabled,
  style,
  repeats,
  onPress
}: ButtonProps): ReactNode {
  const { colors } = useTheme<{ colors: Palette }>()
  const fill = mode === 'text' || mode === 'outlined' ? undefined : FILLS[mode]
  const color = colors[disabled ? 'onSurfaceDisabled' : (fill?.ink ?? tone)]
  const backgroundColor = fill && colors[disabled ? 'surfaceDisabled' : fill.ground]
  return (
    <TouchableRipple
      borderless
      role="button"
      disabled={disabled}
      rippleColor={mode === 'contained' ? colors.fillRipple : undefined}
      onPress={singleTap({ repeats, onPress: () => loading || onPress() })}
      style={[styles.button, { backgroundColor }, mode === 'outlined' && { borderWidth: 1, borderColor: colors.outline }, style]}>
      <View style={[layout.row, styles.content, mode !== 'text' && styles.roomy]}>
        {loading ? (
          <ActivityIndicator aria-hidden size={ICON_SIZE} color={color} />
        ) : (
          icon && <Icon source={icon} size={ICON_SIZE} color={color} />
        )}
        <Text variant="labelLarge" selectable={false} maxFontSizeMultiplier={1.5} style={[layout.shrink, layout.centredText, { color }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  )
}

type IconActionProps = Action & Pick<IconButtonProps, 'disabled' | 'iconColor' | 'mode' | 'containerColor' | 'size' | 'style'>

export function IconAction({ label, onPress, repeats, style, ...props }: IconActionProps): ReactNode {
  return (
    <IconButton {...props} accessibilityLabel={label} onPress={singleTap({ onPress, repeats })} hitSlop={0} style={[styles.icon, style]} />
  )
}

const styles = StyleSheet.create({
  button: { minWidth: 64, maxWidth: '100%', borderRadius: TARGET_SIZE / 2 },
  content: { minHeight: TARGET_SIZE, justifyContent: 'center', gap: 8, paddingHorizontal: 12, paddingVertical: 4 },
  roomy: { paddingHorizontal: 20 },
  icon: { width: TARGET_SIZE, height: TARGET_SIZE, borderRadius: TARGET_SIZE / 2, margin: 0 }
})
