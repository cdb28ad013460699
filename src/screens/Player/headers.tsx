import { FadingView, ScalingView, type ScrollHeaderProps } from '@codeherence/react-native-header'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Actions } from '@/src/components/controls/action'
import { ItemSheet } from '@/src/components/items/ItemSheet'
import { useMarkActions } from '@/src/components/items/useItemActions'
import { useItemFacts } from '@/src/components/items/useItemFacts'
import { Artwork } from '@/src/components/Picture'
import { Toolbar } from '@/src/components/Screen'
import { OutsideText, Text } from '@/src/components/Text'
import { useFormat } from '@/src/context/Interface'
import { showOverlay } from '@/src/context/overlays'
import { useServices, useViews } from '@/src/context/Services'
import { useObservedPart } from '@/src/hooks/observed'
import { useOpenLink } from '@/src/hooks/useOpenLink'
import { factLine } from '@/src/locales/format'
import { isVideo } from '@/src/playback/playback'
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

/** The artwork or the video's picture, and the large title, which give way to the toolbar on scrolling. */
export function Cover({ item, scrollY }: Props): ReactNode {
  const format = useFormat()
  const { Video } = useViews()
  const { title, numbering } = useItemFacts(item)
  const showsVideo = useObservedPart(useServices().playback, (now) => now?.itemId === item.id) && isVideo(item)

  return (
    <View style={styles.cover}>
      {showsVideo ? (
        <View style={styles.video}>
          <Video label={title} />
        </View>
      ) : (
        <ScalingView scrollY={scrollY} translationDirection="none">
          <Artwork of={item} name={item.sourceName} size={232} />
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
