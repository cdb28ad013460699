import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { SafeAreaView } from 'react-native-safe-area-context'

import { IconAction } from '@/src/components/controls/buttons'
import { ItemSheet } from '@/src/components/items/ItemSheet'
import { useMarkActions } from '@/src/components/items/useItemActions'
import { useShareActions } from '@/src/components/items/useShareActions'
import { Sheet } from '@/src/components/overlays/Sheet'
import { Toolbar } from '@/src/components/Screen'
import { TextOptions } from '@/src/components/settings/TextOptions'
import { OutsideText } from '@/src/components/Text'
import { showOverlay } from '@/src/context/overlays'
import { usePlayer } from '@/src/hooks/playback'
import { useOpenLink } from '@/src/hooks/useOpenLink'
import { layout } from '@/src/theme/layout'
import type { Item } from '@/src/types/records'

import { useShownText } from './useShownText'

function MoreSheet({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation()
  const { shown, showFull, showFeedText } = useShownText(item.id)
  const isFull = !!shown && shown.article === shown.content.fullText
  // Under an episode's notes, Play has the place of this offer.
  const hasPage = !isFull && !!item.enclosureUrl && !!item.link && shown?.content.isTeaser
  return (
    <ItemSheet
      item={item}
      extra={[
        isFull && { icon: 'text-short', label: t('reader.showFeedText'), onPress: showFeedText },
        hasPage && { icon: 'text-long', label: t('reader.loadFull'), onPress: showFull }
      ]}
    />
  )
}

/** The title fades in once the page's own headline has scrolled away. */
export function TopBar({ item, showsTitle }: { item: Item; showsTitle: boolean }): ReactNode {
  const { t } = useTranslation()
  const fade = useAnimatedStyle(() => ({ opacity: withTiming(showsTitle ? 1 : 0) }))
  return (
    <Toolbar
      title={
        <Animated.View aria-hidden style={fade}>
          <OutsideText variant="titleSmall" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {item.title}
          </OutsideText>
        </Animated.View>
      }
      actions={[
        useMarkActions(item).star,
        useShareActions(item).share,
        { icon: 'dots-vertical', label: t('common.more'), onPress: () => showOverlay(<MoreSheet item={item} />) }
      ]}
    />
  )
}

function ItemButtons({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation()
  const { readAloud } = usePlayer()
  const openLink = useOpenLink(item.id)

  return (
    <>
      <IconAction icon="account-voice" label={t('reader.readAloud')} onPress={() => readAloud(item.id)} />
      <IconAction {...useShareActions(item).email} />
      <IconAction icon="open-in-new" label={t('reader.openOriginal')} disabled={!item.link} onPress={() => openLink(item.link ?? '')} />
    </>
  )
}

interface BottomBarProps {
  item: Item | null
  isFirst: boolean
  isLast: boolean
  onTurn(pages: 1 | -1): void
  onFullScreen(): void
}

export function BottomBar({ item, isFirst, isLast, onTurn, onFullScreen }: BottomBarProps): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const textOptions = (
    <Sheet title={t('reader.textOptions')}>
      <TextOptions />
    </Sheet>
  )

  return (
    <SafeAreaView edges={['bottom']} style={{ backgroundColor: colors.elevation.level2 }}>
      <View role="toolbar" style={[layout.row, layout.column, styles.bar]}>
        <IconAction repeats icon="chevron-left" label={t('reader.previous')} disabled={isFirst} onPress={() => onTurn(-1)} />
        <IconAction icon="format-size" label={t('reader.textOptions')} onPress={() => showOverlay(textOptions)} />
        {item && <ItemButtons item={item} />}
        <IconAction icon="fullscreen" label={t('reader.fullScreen')} onPress={onFullScreen} />
        <IconAction repeats icon="chevron-right" label={t('reader.next')} disabled={isLast} onPress={() => onTurn(1)} />
      </View>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({ bar: { justifyContent: 'space-between', padding: 4 } })
