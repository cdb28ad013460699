import type { ReactNode } from 'react'
import { Text as PaperText, type TextProps, useTheme } from 'react-native-paper'

import { directionOf } from '@/src/articles/direction'
import { useDirection } from '@/src/context/Interface'

export type Tone = 'onSurface' | 'onSurfaceVariant' | 'primary' | 'error' | 'onSecondaryContainer' | 'onErrorContainer' | 'inverseOnSurface'

interface Props extends TextProps<never> {
  tone?: Tone
}

/** Text in the interface's language. */
export function Text({ tone = 'onSurface', variant = 'bodyMedium', style, ...props }: Props): ReactNode {
  const { colors } = useTheme()
  return <PaperText {...props} variant={variant} style={[{ color: colors[tone], writingDirection: useDirection() }, style]} />
}

/** Text from a feed or a user, which runs in its own direction. Give `text` where the children are not a string. */
export function OutsideText({ text, style, ...props }: Props & { text?: string }): ReactNode {
  return <Text {...props} style={[{ writingDirection: directionOf(text ?? String(props.children)) ?? 'ltr' }, style]} />
}
