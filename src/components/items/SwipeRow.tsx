import { selectionAsync } from 'expo-haptics'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { Icon, useTheme } from 'react-native-paper'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { useDirection } from '@/src/context/Interface'
import { layout } from '@/src/theme/layout'

import type { Action } from '../controls/action'

const TRIGGER_DISTANCE = 80

interface Props {
  /** Uncovered at the leading edge, by a swipe in the reading direction. */
  leading: Action
  trailing: Action
  isEnabled?: boolean
  /** Told whether a swipe is going on, whose end must not count as a tap. */
  children(isSwiping: boolean): ReactNode
}

export function SwipeRow({ leading, trailing, isEnabled = true, children }: Props): ReactNode {
  const { colors } = useTheme()
  const forwards = useDirection() === 'rtl' ? -1 : 1
  const offset = useSharedValue(0)
  const [isSwiping, setSwiping] = useState(false)

  function trigger(distance: number): void {
    if (Math.abs(distance) < TRIGGER_DISTANCE) return
    void selectionAsync()
    const action = distance * forwards > 0 ? leading : trailing
    action.onPress()
  }

  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX([-16, 16])
    .failOffsetY([-12, 12])
    .onStart(() => scheduleOnRN(setSwiping, true))
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, wasReleased) => {
      if (wasReleased) scheduleOnRN(trigger, translationX)
      offset.set(withTiming(0, { duration: 180 }, () => scheduleOnRN(setSwiping, false)))
    })
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))
  const readiness = useAnimatedStyle(() => ({ opacity: Math.abs(offset.get()) < TRIGGER_DISTANCE ? 0.45 : 1 }))

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View style={styles.row}>
        {isSwiping && (
          <Animated.View style={[StyleSheet.absoluteFill, layout.row, styles.beneath, { backgroundColor: colors.primary }, readiness]}>
            <Icon source={leading.icon} size={28} color={colors.onPrimary} />
            <Icon source={trailing.icon} size={28} color={colors.onPrimary} />
          </Animated.View>
        )}
        <Animated.View style={[{ backgroundColor: colors.background }, slide]}>{children(isSwiping)}</Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  beneath: { justifyContent: 'space-between', paddingHorizontal: 26 }
})
