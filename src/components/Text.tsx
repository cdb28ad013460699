import type { ReactNode } from 'react'
import { Text as PaperText, type TextProps, useTheme } from 'react-native-paper'

import { directionOf } from '@/src/utils/direction'
import { useDirection } from '@/src/context/Interface'
import type { Palette } from '@/src/theme/palettes'

export type Tone =
  'onSurface' | 'onSurfaceVariant' | 'dimmed' | 'primary' | 'error' | 'onSecondaryContainer' | 'onErrorContainer' | 'inverseOnSurface'

interface Props extends TextProps<never> {
  tone?: Tone
}

/** Text in the interface's language. */
export function Text({ tone = 'onSurface', variant = 'bodyMedium', style, ...props }: Props): ReactNode {
  const { colors } = useTheme<{ colors: Palette }>()
  return <PaperText {...props} variant={variant} style={[{ color: colors[tone], writingDirection: useDirection() }, style]} />
}

interface OutsideProps extends Props {
  /** The words, where the children are not a string. */
  text?: string
  /** Running text starts on its own side. A title lines up with the rest of its row. */
  isParagraph?: boolean
}

/** Text from a feed or a user, which runs in its own direction. */
export function OutsideText({ text, isParagraph, style, ...props }: OutsideProps): ReactNode {
  const writingDirection = directionOf(text ?? String(props.children)) ?? 'ltr'
  const isAgainstLayout = writingDirection !== useDirection()
  // In a mirrored layout too, `right` is the far side.
  return <Text {...props} style={[{ writingDirection }, isParagraph && isAgainstLayout && { textAlign: 'right' }, style]} />
}
