import { createContext, type ReactNode, use } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Icon } from 'react-native-paper'

import { layout } from '@/src/theme/layout'
import { sizeOfTitle, widthInEms } from '@/src/theme/textWidth'

import { OutsideText, Text } from './Text'

const LARGEST_SCALE = 1.3
const ARROW_SIZE = 24

/** The width that a toolbar's buttons leave for its title. */
export const TitleRoom = createContext(Infinity)

/** A toolbar's title, with a line of facts under it. An arrow says that a tap changes it. */
export function BarTitle({ title, subtitle, hasArrow }: { title: string; subtitle?: string; hasArrow?: boolean }): ReactNode {
  const scale = Math.min(useWindowDimensions().fontScale, LARGEST_SCALE)
  const room = use(TitleRoom) - (hasArrow ? ARROW_SIZE : 0)
  const fontSize = sizeOfTitle(title, room, (hasArrow ? 19 : 22) * scale) / scale
  // The bar is three lines high.
  const factLines = Math.floor(fontSize * scale * widthInEms(title)) > room ? 1 : 2
  return (
    <View>
      <View style={layout.row}>
        <OutsideText
          role="heading"
          variant="titleLarge"
          numberOfLines={2}
          maxFontSizeMultiplier={LARGEST_SCALE}
          style={[layout.shrink, { fontSize, lineHeight: Math.round(fontSize * 1.27) }]}>
          {title}
        </OutsideText>
        {hasArrow && <Icon source="menu-down" size={ARROW_SIZE} />}
      </View>
      {!!subtitle && (
        <Text
          variant="bodySmall"
          tone="onSurfaceVariant"
          numberOfLines={factLines}
          maxFontSizeMultiplier={LARGEST_SCALE}
          style={styles.facts}>
          {subtitle}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ facts: { letterSpacing: 0, lineHeight: 14 } })
