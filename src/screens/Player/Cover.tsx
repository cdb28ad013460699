import { ScalingView, type ScrollHeaderProps } from '@codeherence/react-native-header'
import { type ReactNode, useState } from 'react'
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useItemFacts } from '@/src/components/items/useItemFacts'
import { ItemArtwork } from '@/src/components/Picture'
import { OutsideText, Text } from '@/src/components/Text'
import { useFormat } from '@/src/context/Interface'
import { factLine } from '@/src/locales/format'
import { layout } from '@/src/theme/layout'
import { isVideo } from '@/src/utils/listening'

import type { Playable } from './playable'
import { VideoFrame } from './video'

/** What the toolbar, the title and the controls need of the screen's height. The picture gets the rest, within bounds. */
const ROOM_FOR_THE_REST = 530
const ARTWORK = { least: 104, most: 320 }

/** The artwork or the video's picture, and the large title, which give way to the toolbar on scrolling. */
export function Cover({ item, scrollY, isBesideControls }: ScrollHeaderProps & { item: Playable; isBesideControls: boolean }): ReactNode {
  const format = useFormat()
  const { title, numbering } = useItemFacts(item)
  const { top, bottom } = useSafeAreaInsets()
  const { width, height, fontScale } = useWindowDimensions()
  const [isWholeTitle, setWholeTitle] = useState(false)
  const room = (height - top - bottom - ROOM_FOR_THE_REST) / fontScale
  const isCramped = room < ARTWORK.least
  const artworkSize = Math.round(Math.min(Math.max(room, ARTWORK.least), ARTWORK.most, width - 32))

  return (
    <View style={styles.cover}>
      {isVideo(item) && !item.isSpoken ? (
        <VideoFrame item={item} maxHeight={height * (isBesideControls ? 0.45 : isCramped ? 0.26 : 0.4)} />
      ) : (
        <ScalingView scrollY={scrollY} translationDirection="none">
          <ItemArtwork item={item} size={artworkSize} />
        </ScalingView>
      )}
      <OutsideText
        variant="titleSmall"
        tone="primary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={[layout.centredText, styles.source]}>
        {item.sourceName}
      </OutsideText>
      {/* A long title is cut, to keep Pause in view, until it is tapped. Screen readers get all of it anyway. */}
      <Pressable accessible={false} tabIndex={-1} onPress={() => setWholeTitle(!isWholeTitle)} style={styles.title}>
        <OutsideText
          role="heading"
          variant={isCramped ? 'titleMedium' : title.length > 50 ? 'titleLarge' : 'headlineSmall'}
          numberOfLines={isWholeTitle ? undefined : 3}
          maxFontSizeMultiplier={1.5}
          style={layout.centredText}>
          {title}
        </OutsideText>
      </Pressable>
      <Text tone="onSurfaceVariant" maxFontSizeMultiplier={1.5} style={layout.centredText}>
        {factLine(numbering, format.date(item.publishedAt), !!item.durationSec && format.duration(item.durationSec))}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', gap: 2 },
  source: { marginTop: 12 },
  title: { alignSelf: 'stretch' }
})
