import { DefaultTheme, LocaleProvider, router, ThemeProvider, usePathname } from 'expo-router'
import { Fragment, type ReactNode, useEffect, useEffectEvent } from 'react'
import { useTheme } from 'react-native-paper'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'

import { DownloadWatch } from '@/src/components/downloads/DownloadWatch'
import { KeepAwake } from '@/src/components/KeepAwake'
import { useDirection, useFormat } from '@/src/context/Interface'
import { closeOverlay, currentOverlay, showNotice } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import { useObserved } from '@/src/hooks/observed'
import { useNowPlaying } from '@/src/hooks/playback'
import { useGoHome } from '@/src/hooks/useGoHome'
import { layout } from '@/src/theme/layout'
import { problemOf } from '@/src/utils/failure'

import { ScreenStack } from './stacks'

export function RootLayout(): ReactNode {
  const { colors, dark } = useTheme()
  const format = useFormat()
  const { errors, notifier, gestures } = useServices()
  const overlay = useObserved(currentOverlay)
  const isSpeaking = useNowPlaying((now) => !!now?.isSpoken && now.state === 'playing')
  const pathname = usePathname()
  const goHome = useGoHome()
  const openAllItems = useEffectEvent(() => {
    closeOverlay()
    // A tap that starts the app finds it at home, with the navigators not yet ready to be unwound.
    if (pathname !== '/') goHome()
    router.push('/list')
  })

  useEffect(() => errors.subscribe((error) => showNotice(format.reason(problemOf(error)))), [errors, format])
  useEffect(() => notifier.onOpen(() => openAllItems()), [notifier])
  // A link or a notification can change the screen under an open sheet.
  useEffect(() => closeOverlay, [pathname])

  return (
    <ThemeProvider value={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.background } }}>
      <LocaleProvider direction={useDirection()}>
        <SafeAreaView
          edges={['left', 'right']}
          style={layout.fill}
          importantForAccessibility={overlay ? 'no-hide-descendants' : 'auto'}
          accessibilityElementsHidden={!!overlay}
          onTouchStart={gestures.notice}
          onTouchMove={gestures.notice}>
          {/* Measured afresh, so that no screen keeps clear of the sides a second time. */}
          <SafeAreaProvider>
            <ScreenStack />
          </SafeAreaProvider>
        </SafeAreaView>
        <DownloadWatch />
        {/* The voice cannot be relied on once the screen sleeps. */}
        {isSpeaking && <KeepAwake />}
        <Fragment key={overlay?.key}>{overlay?.content}</Fragment>
      </LocaleProvider>
    </ThemeProvider>
  )
}
