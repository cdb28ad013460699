import { DefaultTheme, LocaleProvider, router, ThemeProvider, usePathname } from 'expo-router'
import { Fragment, type ReactNode, useEffect } from 'react'
import { useTheme } from 'react-native-paper'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'

import { DownloadWatch } from '@/src/components/downloads/DownloadWatch'
import { KeepAwake } from '@/src/components/KeepAwake'
import { useDirection } from '@/src/context/Interface'
import { closeOverlay, currentOverlay } from '@/src/context/overlays'
import { useErrorNotices, useNoticeGesture, useNotificationTap } from '@/src/hooks/appEvents'
import { useObserved } from '@/src/hooks/observed'
import { useNowPlaying } from '@/src/hooks/playback'
import { useGoHome } from '@/src/hooks/useGoHome'
import { layout } from '@/src/theme/layout'

import { ScreenStack } from './stacks'

export function RootLayout(): ReactNode {
  const { colors, dark } = useTheme()
  const noticeTouch = useNoticeGesture()
  const overlay = useObserved(currentOverlay)
  const isSpeaking = useNowPlaying((now) => !!now?.isSpoken && now.state === 'playing')
  const pathname = usePathname()
  const goHome = useGoHome()

  useErrorNotices()
  useNotificationTap(() => {
    closeOverlay()
    // A tap that starts the app finds it at home, with the navigators not yet ready to be unwound.
    if (pathname !== '/') goHome()
    router.push('/list')
  })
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
          onTouchStart={noticeTouch}
          onTouchMove={noticeTouch}>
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
