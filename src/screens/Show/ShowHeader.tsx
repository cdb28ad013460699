import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { BarTitle } from '@/src/components/BarTitle'
import { Button } from '@/src/components/controls/buttons'
import { usePlayAction } from '@/src/components/items/useItemActions'
import { useItemFacts } from '@/src/components/items/useItemFacts'
import { Artwork } from '@/src/components/Picture'
import { OutsideText, Text } from '@/src/components/Text'
import { useLines } from '@/src/components/useLines'
import { useItem } from '@/src/hooks/items'
import { useNowPlaying, useStartOfShow } from '@/src/hooks/playback'
import { factLine } from '@/src/locales/format'
import { layout, TARGET_SIZE } from '@/src/theme/layout'
import type { Feed, Item } from '@/src/types/records'

export const COVER_SIZE = 112

export function FadingName({ name, isShown }: { name: string; isShown: boolean }): ReactNode {
  const fade = useAnimatedStyle(() => ({ opacity: withTiming(isShown ? 1 : 0) }))
  return (
    <Animated.View aria-hidden={!isShown} style={fade}>
      <BarTitle title={name} />
    </Animated.View>
  )
}

/** Play, beside the episode that it would play. While one of the show's episodes is in the player, it stands for that one. */
function PlayLine({ start, isLoading }: { start: Item; isLoading: boolean }): ReactNode {
  const playingId = useNowPlaying((now) => (now?.feedId === start.feedId && !now.isSpoken ? now.itemId : null))
  const episode = useItem(playingId ?? start.id) ?? start
  const titleLines = useLines(1)
  const { title, numbering, listeningTime } = useItemFacts(episode)
  return (
    <View style={[layout.row, styles.play]}>
      <Button mode="contained" {...usePlayAction(episode.id)} loading={isLoading && !playingId} style={styles.button} />
      <View style={styles.episode}>
        <OutsideText variant="titleSmall" numberOfLines={titleLines}>
          {title}
        </OutsideText>
        <Text variant="bodySmall" tone="onSurfaceVariant">
          {factLine(numbering, listeningTime)}
        </Text>
      </View>
    </View>
  )
}

export function ShowHeader({ show, isFindingStart }: { show: Feed; isFindingStart: boolean }): ReactNode {
  const { t } = useTranslation()
  const [isExpanded, setExpanded] = useState(false)
  const start = useStartOfShow(show.id)
  return (
    <View>
      <View style={[layout.row, styles.name]}>
        <Artwork of={show} name={show.title} size={COVER_SIZE} />
        <View style={layout.fill}>
          <OutsideText role="heading" variant="titleLarge" numberOfLines={3} maxFontSizeMultiplier={1.3}>
            {show.title}
          </OutsideText>
          <Text tone="onSurfaceVariant">
            {show.unplayed > 0 ? t('podcasts.unplayed', { count: show.unplayed }) : t('podcasts.allPlayed')}
          </Text>
        </View>
      </View>
      {start === undefined ? <View style={styles.play} /> : start && <PlayLine start={start} isLoading={isFindingStart} />}
      {!!show.description && (
        <TouchableRipple role="button" aria-expanded={isExpanded} onPress={() => setExpanded(!isExpanded)} style={styles.description}>
          <OutsideText isParagraph tone="onSurfaceVariant" numberOfLines={isExpanded ? undefined : 2}>
            {show.description}
          </OutsideText>
        </TouchableRipple>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  name: { gap: 16, paddingHorizontal: 16, paddingVertical: 8 },
  play: { minHeight: TARGET_SIZE + 8, flexWrap: 'wrap', columnGap: 16, rowGap: 4, paddingHorizontal: 16, paddingVertical: 4 },
  button: { minWidth: COVER_SIZE },
  episode: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  description: { minHeight: TARGET_SIZE, justifyContent: 'center', paddingHorizontal: 16, paddingVertical: 6 }
})
