import { FadingView, ScalingView, type ScrollHeaderProps } from '@codeherence/react-native-header'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import type { Actions } from '@/src/components/controls/action'
import { ItemSheet } from '@/src/components/items/ItemSheet'
import { useMarkActions } from '@/src/components/items/useItemActions'
import { useItemFacts } from '@/src/components/items/useItemFacts'
import { ItemArtwork, Picture, usePicture } from '@/src/components/Picture'
import { Toolbar } from '@/src/components/Screen'
import { OutsideText, Text } from '@/src/components/Text'
import { useFormat } from '@/src/context/Interface'
import { showOverlay } from '@/src/context/overlays'
import { useServices, useViews } from '@/src/context/Services'
import { useObservedPart } from '@/src/hooks/observed'
import { useOpenLink } from '@/src/hooks/useOpenLink'
import { factLine } from '@/src/locales/format'
import { isVideo } from '@/src/core/playback/playback'
import { layout } from '@/src/theme/layout'
import type { Item } from '@/src/types/records'

type Props = ScrollHeaderProps & { item: Item }

export function PlayerToolbar({ item, showNavBar }: Props): ReactNode {
  const { t } = useTranslation()
  const { id, link } = item
  const openLink = useOpenLink(id)
  const elsewhere: Actions = [
    {
      icon: 'text-box-outline',
      label: t('player.openInReader'),
      onPress: () => router.replace({ pathname: '/reader/[id]', params: { id } })
    },
    !!link && { icon: 'open-in-new', label: t('reader.openOriginal'), onPress: () => openLink(link) }
  ]
  return (
    <Toolbar
      title={
        <FadingView aria-hidden opacity={showNavBar}>
          <OutsideText variant="titleSmall" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {item.title}
          </OutsideText>
        </FadingView>
      }
      actions={[
        useMarkActions(item).star,
        { icon: 'dots-vertical', label: t('common.more'), onPress: () => showOverlay(<ItemSheet item={item} extra={elsewhere} />) }
      ]}
    />
  )
}

/** Holds a still picture until the video starts, so that the controls do not move when it does. */
function VideoFrame({ item, label }: { item: Item; label: string }): ReactNode {
  const { colors } = useTheme()
  const { Video } = useViews()
  const still = usePicture(item)
  const state = useObservedPart(useServices().playback, (now) => (now?.itemId === item.id ? now.state : null))
  const [hasStarted, setStarted] = useState(false)
  if (state !== 'paused' && hasStarted !== !!state) setStarted(!!state)
  return (
    <View style={[styles.video, { backgroundColor: colors.scrim }]}>
      {hasStarted ? <Video label={label} /> : still && <Picture source={still} style={layout.fill} />}
    </View>
  )
}

/** The artwork or the video's picture, and the large title, which give way to the toolbar on scrolling. */
export function Cover({ item, scrollY }: Props): ReactNode {
  const format = useFormat()
  const { title, numbering } = useItemFacts(item)
  // This leaves room for the controls on a short screen.
  const artworkSize = Math.round(Math.min(useWindowDimensions().height * 0.27, 320))

  return (
    <View style={styles.cover}>
      {isVideo(item) ? (
        <VideoFrame item={item} label={title} />
      ) : (
        <ScalingView scrollY={scrollY} translationDirection="none">
          <ItemArtwork item={item} size={artworkSize} />
        </ScalingView>
      )}
      <OutsideText variant="titleSmall" tone="primary" style={[layout.centredText, styles.source]}>
        {item.sourceName}
      </OutsideText>
      <OutsideText role="heading" variant="headlineSmall" style={layout.centredText}>
        {title}
      </OutsideText>
      <Text tone="onSurfaceVariant" style={layout.centredText}>
        {factLine(numbering, format.date(item.publishedAt), !!item.durationSec && format.duration(item.durationSec))}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', paddingHorizontal: 16, paddingBottom: 16, gap: 2 },
  video: { width: '100%', aspectRatio: 16 / 9, borderRadius: 16, overflow: 'hidden' },
  source: { marginTop: 14 }
})
