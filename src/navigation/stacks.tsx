import { Redirect, Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

export function ScreenStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false, animation: useReducedMotion() ? 'none' : 'default' }} />
}

export function GoHome(): ReactNode {
  return <Redirect href="/" />
}
