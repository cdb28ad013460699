import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Divider, TouchableRipple, useTheme } from 'react-native-paper'

import { useItem } from '@/src/hooks/items'
import { layout, TARGET_SIZE } from '@/src/theme/layout'
import type { Excerpt, ListedItem } from '@/src/types/lists'
import type { Item } from '@/src/types/records'

import { type Action, screenReaderActions } from '../controls/action'
import { IconAction } from '../controls/buttons'
import { singleTap } from '../controls/singleTap'
import { Picture, usePicture } from '../Picture'
import { DownloadButton } from './DownloadButton'
import { ItemSummary, useRowLabel } from './ItemSummary'
import { PlayButton } from './PlayButton'
import { SwipeRow } from './SwipeRow'
import { useMarkActions } from './useItemActions'

export const ROW_PICTURE = { width: 116, minHeight: 108 }
const STACKED_FROM_FONT_SCALE = 1.5

interface Props {
  isOwnFeed: boolean
  onOpen(item: Item): void
  onMore(item: Item): void
}

export function ItemRow({ listed, ...props }: Props & { listed: ListedItem }): ReactNode {
  const item = useItem(listed.id, listed)
  return item && <PresentRow {...props} item={item} excerpt={listed.excerpt} />
}

function PresentRow({ item, excerpt, isOwnFeed, onOpen, onMore }: Props & { item: Item; excerpt?: Excerpt }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const isStacked = useWindowDimensions().fontScale > STACKED_FROM_FONT_SCALE
  const picture = usePicture(item)
  const label = useRowLabel(item)
  const { read, star } = useMarkActions(item)
  const more: Action = { icon: 'dots-vertical', label: t('common.more'), onPress: () => onMore(item) }
  const isEpisode = item.kind === 'episode'
  const share = isEpisode ? item.playPositionSec / (item.durationSec || Infinity) : item.readProgress

  return (
    <SwipeRow leading={read} trailing={star}>
      {(isSwiping) => (
        <View role="article">
          <TouchableRipple
            role="button"
            aria-label={label}
            {...screenReaderActions([read, star, more])}
            onPress={singleTap({ onPress: () => isSwiping || onOpen(item) })}
            onLongPress={() => isSwiping || onMore(item)}>
            <View style={!isStacked && styles.sideBySide}>
              {picture && <Picture source={picture} style={[isStacked ? styles.widePicture : ROW_PICTURE, item.read && styles.faded]} />}
              <View style={[styles.texts, !isStacked && layout.fill, isEpisode && { paddingBottom: TARGET_SIZE * (isStacked ? 1.4 : 1) }]}>
                <ItemSummary item={item} excerpt={excerpt} isOwnFeed={isOwnFeed} />
              </View>
            </View>
          </TouchableRipple>
          <View style={[layout.row, styles.buttons, picture && !isStacked && { start: ROW_PICTURE.width }]}>
            <View style={styles.play}>{isEpisode && <PlayButton item={item} fromSec={excerpt?.spokenAtSec ?? null} />}</View>
            {isEpisode && !excerpt && <DownloadButton item={item} />}
            <IconAction {...more} size={20} />
          </View>
          {share > 0 && <View style={[styles.share, { width: `${Math.min(share, 1) * 100}%`, backgroundColor: colors.primary }]} />}
          <Divider />
        </View>
      )}
    </SwipeRow>
  )
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  widePicture: { width: '100%', height: 180 },
  faded: { opacity: 0.5 },
  texts: { paddingStart: 14, paddingEnd: 12, paddingTop: 10, paddingBottom: 14, gap: 2 },
  buttons: { position: 'absolute', bottom: 1, start: 0, end: 0, pointerEvents: 'box-none' },
  play: { flex: 1, alignItems: 'flex-start', paddingStart: 14, pointerEvents: 'box-none' },
  share: { position: 'absolute', bottom: 0, start: 0, height: 3, zIndex: 1 }
})
