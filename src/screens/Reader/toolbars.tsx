import type { ComponentProps, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { IconAction } from '@/src/components/controls/buttons'
import { ItemSheet } from '@/src/components/items/ItemSheet'
import { useMarkActions } from '@/src/components/items/useItemActions'
import { useShareActions } from '@/src/components/items/useShareActions'
import { Sheet } from '@/src/components/overlays/Sheet'
import { Toolbar } from '@/src/components/Screen'
import { TextOptions } from '@/src/components/settings/TextOptions'
import { OutsideText } from '@/src/components/Text'
import { showOverlay } from '@/src/context/overlays'
import type { ShownText } from '@/src/core/library/reading'
import { usePlayer } from '@/src/hooks/playback'
import { useShownText, useTextChoice } from '@/src/hooks/readerText'
import { useOpenLink } from '@/src/hooks/useOpenLink'
import { layout, TARGET_SIZE } from '@/src/theme/layout'
import type { Item } from '@/src/types/records'

const PADDING = 4

/** Material's, without the status bar. */
export const TOP_BAR_HEIGHT = 64
export const BOTTOM_BAR_HEIGHT = TARGET_SIZE + 2 * PADDING

function MoreSheet({ item, shown }: { item: Item; shown: ShownText }): ReactNode {
  const { t } = useTranslation()
  const { status, showFull, showFeedText } = useTextChoice(shown)
  const { isFull, shape } = shown
  // A text that looks whole may still be an excerpt.
  const mayHaveMore = !isFull && status.kind === 'whole' && !!item.link && shape.kind !== 'social' && shape.kind !== 'video'
  return (
    <ItemSheet
      item={item}
      extra={[
        isFull && !!item.feedId && { icon: 'text-short', label: t('reader.showFeedText'), onPress: showFeedText },
        mayHaveMore && { icon: 'text-long', label: t('reader.loadFull'), onPress: showFull }
      ]}
    />
  )
}

/** The title fades in once the page's own headline has scrolled away. */
export function TopBar({ item, showsTitle }: { item: Item; showsTitle: boolean }): ReactNode {
  const { t } = useTranslation()
  const shown = useShownText(item.id)
  const fade = useAnimatedStyle(() => ({ opacity: withTiming(showsTitle ? 1 : 0) }))
  const showMore = (): void => showOverlay(shown ? <MoreSheet item={item} shown={shown} /> : <ItemSheet item={item} />)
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
        { icon: 'dots-vertical', label: t('common.more'), onPress: showMore }
      ]}
    />
  )
}

/** A little narrower than other buttons, so that seven fit on a screen of 320 points. */
function BarButton(props: ComponentProps<typeof IconAction>): ReactNode {
  return <IconAction {...props} style={styles.button} />
}

function ItemButtons({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation()
  const { readAloud } = usePlayer()
  const openLink = useOpenLink(item.id)
  const shape = useShownText(item.id)?.shape
  // A link post's own page is behind its Comments button.
  const original = shape?.kind === 'link' ? shape.pageUrl : item.link
  return (
    <>
      <BarButton icon="account-voice" label={t('reader.readAloud')} onPress={() => readAloud(item.id)} />
      <BarButton {...useShareActions(item).email} />
      <BarButton icon="open-in-new" label={t('reader.openOriginal')} disabled={!original} onPress={() => openLink(original ?? '')} />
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
  const textOptions = (
    <Sheet title={t('reader.textOptions')}>
      <TextOptions />
    </Sheet>
  )
  return (
    <View role="toolbar" style={[layout.row, layout.column, styles.bar]}>
      <BarButton repeats icon="chevron-left" label={t('reader.previous')} disabled={isFirst} onPress={() => onTurn(-1)} />
      <BarButton icon="format-size" label={t('reader.textOptions')} onPress={() => showOverlay(textOptions)} />
      {item && <ItemButtons item={item} />}
      <BarButton icon="fullscreen" label={t('reader.fullScreen')} onPress={onFullScreen} />
      <BarButton repeats icon="chevron-right" label={t('reader.next')} disabled={isLast} onPress={() => onTurn(1)} />
    </View>
  )
}

const styles = StyleSheet.create({ bar: { justifyContent: 'space-between', padding: PADDING }, button: { width: 44 } })
