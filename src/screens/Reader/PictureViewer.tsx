import { Image } from 'expo-image'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { ThemeProvider, useTheme } from 'react-native-paper'
import { SafeAreaView } from 'react-native-safe-area-context'
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit'

import { IconAction } from '@/src/components/controls/buttons'
import { OutsideText } from '@/src/components/Text'
import { useCloseOwnOverlay } from '@/src/context/overlays'
import { useSettings } from '@/src/hooks/observed'
import { useBackPress } from '@/src/hooks/useBackPress'
import { layout } from '@/src/theme/layout'
import { blackPaletteOf, OVER_PICTURE, PAPER } from '@/src/theme/palettes'
import type { TappedPicture } from '@/src/types/page'

const ZOOM_STEP = 2
const LEAST_MAXIMUM_ZOOM = 4

interface Props extends TappedPicture {
  uri: string
  onOpenLink(url: string): void
}

/** A picture on black over the whole screen. Show it with `showOverlay`. */
export function PictureViewer({ uri, width, height, caption, link, onOpenLink }: Props): ReactNode {
  const { t } = useTranslation()
  const theme = useTheme()
  const [screen, setScreen] = useState<{ width: number; height: number }>(useWindowDimensions())
  const close = useCloseOwnOverlay()
  const zoom = useRef<ResumableZoomRefType>(null)
  const colors = blackPaletteOf(useSettings()[0].accent)
  const size = fitContainer(width / height || 1, screen)
  // A tall comic or a wide panorama can be enlarged until its short side fills the screen twice.
  const maxScale = Math.max(LEAST_MAXIMUM_ZOOM, (2 * screen.width) / size.width, (2 * screen.height) / size.height)
  const zoomBy = (factor: number): void => zoom.current?.zoom(Math.min(Math.max(zoom.current.getState().scale * factor, 1), maxScale))
  useBackPress(close)

  return (
    <ThemeProvider theme={{ ...theme, dark: true, colors }}>
      <View
        role="dialog"
        aria-modal
        aria-label={t('reader.picture')}
        onLayout={({ nativeEvent }) => setScreen(nativeEvent.layout)}
        onAccessibilityEscape={close}
        style={[StyleSheet.absoluteFill, styles.viewer, { backgroundColor: colors.background }]}>
        <StatusBar style="light" />
        <View style={[StyleSheet.absoluteFill, { direction: 'ltr' }]}>
          <ResumableZoom ref={zoom} extendGestures maxScale={maxScale}>
            <Image source={uri} alt={caption || t('reader.picture')} allowDownscaling={false} style={[size, styles.picture]} />
          </ResumableZoom>
        </View>
        <SafeAreaView edges={['top', 'left', 'right']} style={[layout.row, styles.bar]}>
          <IconAction icon="close" label={t('common.close')} onPress={close} />
          <View style={layout.fill} />
          {!!link && <IconAction icon="open-in-new" label={t('reader.openLink')} onPress={() => onOpenLink(link)} />}
          <IconAction repeats icon="magnify-minus-outline" label={t('reader.zoomOut')} onPress={() => zoomBy(1 / ZOOM_STEP)} />
          <IconAction repeats icon="magnify-plus-outline" label={t('reader.zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
        </SafeAreaView>
        {!!caption && (
          <SafeAreaView edges={['bottom', 'left', 'right']} style={[styles.bar, styles.caption]}>
            <ScrollView tabIndex={0} contentContainerStyle={[layout.column, styles.words]}>
              <OutsideText isParagraph>{caption}</OutsideText>
            </ScrollView>
          </SafeAreaView>
        )}
      </View>
    </ThemeProvider>
  )
}

const styles = StyleSheet.create({
  viewer: { justifyContent: 'space-between', overflow: 'hidden' },
  picture: { backgroundColor: PAPER, pointerEvents: 'none' },
  bar: { padding: 4, backgroundColor: OVER_PICTURE },
  caption: { maxHeight: '22%' },
  words: { padding: 12 }
})
