import { DefaultTheme, LocaleProvider, router, ThemeProvider, usePathname } from 'expo-router'
import { Fragment, type ReactNode, useEffect } from 'react'
import { View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useDirection, useFormat } from '@/src/context/Interface'
import { closeOverlay, currentOverlay, showNotice } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import { useObserved } from '@/src/hooks/observed'
import { layout } from '@/src/theme/layout'
import { problemOf } from '@/src/utils/failure'

import { ScreenStack } from './stacks'

function openAllItems(): void {
  router.dismissTo('/')
  router.push('/list')
}

export function RootLayout(): ReactNode {
  const { colors, dark } = useTheme()
  const format = useFormat()
  const { errors, notifier, gestures } = useServices()
  const overlay = useObserved(currentOverlay)
  const pathname = usePathname()

  useEffect(() => errors.subscribe((error) => showNotice(format.reason(problemOf(error)))), [errors, format])
  useEffect(() => notifier.onOpen(openAllItems), [notifier])
  // A link or a notification can change the screen under an open sheet.
  useEffect(() => closeOverlay, [pathname])

  return (
    <ThemeProvider value={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.background } }}>
      <LocaleProvider direction={useDirection()}>
        <View
          style={layout.fill}
          importantForAccessibility={overlay ? 'no-hide-descendants' : 'auto'}
          onTouchStart={gestures.notice}
          onTouchMove={gestures.notice}>
          <ScreenStack />
        </View>
        <Fragment key={overlay?.key}>{overlay?.content}</Fragment>
      </LocaleProvider>
    </ThemeProvider>
  )
}
