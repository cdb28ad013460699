import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { MD3DarkTheme, ThemeProvider, useTheme } from 'react-native-paper'
import { SafeAreaView } from 'react-native-safe-area-context'

import { IconAction } from '@/src/components/controls/buttons'
import { useItemFacts } from '@/src/components/items/useItemFacts'
import { Picture, usePicture } from '@/src/components/Picture'
import { OutsideText } from '@/src/components/Text'
import { closeOverlay, showOverlay } from '@/src/context/overlays'
import { useViews } from '@/src/context/Views'
import { useItem } from '@/src/hooks/items'
import { useObserved, useSettings } from '@/src/hooks/observed'
import { useItemPlaying } from '@/src/hooks/playback'
import { useBackPress } from '@/src/hooks/useBackPress'
import { layout } from '@/src/theme/layout'
import { BACKDROP, paletteOf } from '@/src/theme/palettes'
import { createStore } from '@/src/utils/observable'
import { SECOND } from '@/src/utils/time'

import type { Playable } from './playable'
import { Obstacle, Transport } from './TransportCard'

const HIDE_CONTROLS_AFTER = 4 * SECOND

/** Android shows a player's picture in one view at a time. */
const isFullScreen = createStore(false)

/** A still picture stands in until the video starts. */
function VideoOrStill({ item }: { item: Playable }): ReactNode {
  const { Video } = useViews()
  const { title } = useItemFacts(item)
  const still = usePicture(item)
  const hasStarted = useItemPlaying(item.id, ({ isLoaded }) => isLoaded)
  return hasStarted ? <Video label={title} /> : still && <Picture source={still} style={layout.fill} />
}

/** Controls over a picture are light on dark in every theme. */
function OverPicture({ children }: { children: ReactNode }): ReactNode {
  const [{ accent }] = useSettings()
  const { animation } = useTheme()
  return <ThemeProvider theme={{ ...MD3DarkTheme, animation, colors: paletteOf(accent, true) }}>{children}</ThemeProvider>
}

export function VideoFrame({ item, maxHeight }: { item: Playable; maxHeight: number }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const isElsewhere = useObserved(isFullScreen)
  return (
    <View style={[styles.frame, { maxWidth: (maxHeight * 16) / 9, backgroundColor: colors.scrim }]}>
      {!isElsewhere && <VideoOrStill item={item} />}
      <OverPicture>
        <IconAction
          icon="fullscreen"
          label={t('reader.fullScreen')}
          containerColor={BACKDROP}
          onPress={() => showOverlay(<FullScreenVideo item={item} />)}
          style={styles.enlarge}
        />
      </OverPicture>
    </View>
  )
}

function FullScreenVideo({ item: asOpened }: { item: Playable }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const item = { ...asOpened, ...useItem(asOpened.id) }
  const isPlaying = useItemPlaying(item.id, ({ state }) => state === 'playing')
  const [isIdle, setIdle] = useState(false)
  const [isTouched, setTouched] = useState(false)
  useBackPress(closeOverlay)

  useEffect(() => {
    isFullScreen.set(true)
    // Tablets in split view refuse, and the video then fills the window as it is.
    lockAsync(OrientationLock.LANDSCAPE).catch(() => {})
    return () => {
      isFullScreen.set(false)
      unlockAsync().catch(() => {})
    }
  }, [])

  useEffect(() => {
    if (!isPlaying || isIdle || isTouched) return
    const timer = setTimeout(() => setIdle(true), HIDE_CONTROLS_AFTER)
    return () => clearTimeout(timer)
  }, [isPlaying, isIdle, isTouched])

  return (
    <View role="dialog" aria-modal aria-label={item.title} style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}>
      <StatusBar hidden />
      <VideoOrStill item={item} />
      <Pressable
        role="button"
        aria-label={t('player.controls')}
        onPress={() => setIdle(!!isPlaying && !isIdle)}
        style={StyleSheet.absoluteFill}
      />
      {!(isIdle && isPlaying) && (
        <OverPicture>
          <SafeAreaView edges={['top', 'left', 'right']} style={[layout.row, styles.bar, styles.top]}>
            <OutsideText variant="titleMedium" numberOfLines={1} style={[layout.fill, styles.title]}>
              {item.title}
            </OutsideText>
            <IconAction icon="fullscreen-exit" label={t('reader.exitFullScreen')} onPress={closeOverlay} />
          </SafeAreaView>
          <SafeAreaView
            edges={['bottom', 'left', 'right']}
            onTouchStart={() => setTouched(true)}
            onTouchEnd={() => setTouched(false)}
            onTouchCancel={() => setTouched(false)}
            style={[styles.bar, styles.bottom]}>
            <View style={layout.column}>
              <Obstacle item={item} />
              <Transport item={item} />
            </View>
          </SafeAreaView>
        </OverPicture>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 16 / 9, borderRadius: 16, overflow: 'hidden' },
  enlarge: { position: 'absolute', bottom: 4, end: 4 },
  bar: { position: 'absolute', width: '100%', padding: 8, backgroundColor: BACKDROP },
  top: { top: 0 },
  bottom: { bottom: 0 },
  title: { paddingHorizontal: 8 }
})
