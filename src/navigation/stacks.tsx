import { Stack, useFocusEffect } from 'expo-router'
import type { ReactNode } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

import { useGoHome } from '@/src/hooks/useGoHome'

export function ScreenStack(): ReactNode {
  const animation = useReducedMotion() ? 'none' : 'default'
  // iOS goes back only from the edge, since rows and pages have sideways swipes of their own.
  return <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false, animation }} />
}

export function GoHome(): ReactNode {
  useFocusEffect(useGoHome())
  return null
}
