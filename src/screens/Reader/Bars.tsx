import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Floating } from '@/src/components/overlays/Floating'
import { layout } from '@/src/theme/layout'

const SLIDE = { duration: 200 }

interface Props {
  isTopAway: boolean
  isBottomAway: boolean
  top: ReactNode
  bottom: ReactNode
  /** Stays on the screen, above the bottom bar. */
  floating: ReactNode
  onBottomHeight(height: number): void
}

/** The Reader's bars lie over the page, so that the text stays where it is as they come and go. */
export function Bars({ isTopAway, isBottomAway, top, bottom, floating, onBottomHeight }: Props): ReactNode {
  const { colors } = useTheme()
  const safeArea = useSafeAreaInsets()
  const [topHeight, setTopHeight] = useState(0)
  const [bottomHeight, setBottomHeight] = useState(0)
  const topAway = useDerivedValue(() => withTiming(isTopAway ? 1 : 0, SLIDE))
  const bottomAway = useDerivedValue(() => withTiming(isBottomAway ? 1 : 0, SLIDE))
  const slideUp = useAnimatedStyle(() => ({ transform: [{ translateY: -topAway.get() * topHeight }] }))
  const slideDown = useAnimatedStyle(() => ({ transform: [{ translateY: bottomAway.get() * bottomHeight }] }))
  const follow = useAnimatedStyle(() => ({ transform: [{ translateY: bottomAway.get() * (bottomHeight - safeArea.bottom) }] }))

  return (
    <View style={[StyleSheet.absoluteFill, styles.clear]}>
      <Animated.View onLayout={({ nativeEvent }) => setTopHeight(nativeEvent.layout.height)} style={slideUp}>
        {top}
      </Animated.View>
      <Animated.View pointerEvents="box-none" style={[layout.fill, follow]}>
        <Floating>{floating}</Floating>
      </Animated.View>
      <Animated.View
        onLayout={({ nativeEvent }) => {
          setBottomHeight(nativeEvent.layout.height)
          onBottomHeight(nativeEvent.layout.height)
        }}
        style={[slideDown, { paddingBottom: safeArea.bottom }, !!bottom && { backgroundColor: colors.elevation.level2 }]}>
        {bottom}
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({ clear: { pointerEvents: 'box-none' } })
