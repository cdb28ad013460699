import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Icon, TouchableRipple, useTheme } from 'react-native-paper'

import { useItem } from '@/src/hooks/items'
import { layout, TARGET_SIZE } from '@/src/theme/layout'
import type { ListedItem } from '@/src/types/lists'
import type { Item } from '@/src/types/records'

import { type Action, screenReaderActions } from '../controls/action'
import { IconAction } from '../controls/buttons'
import { singleTap } from '../controls/singleTap'
import { Picture, usePicture } from '../Picture'
import { DownloadButton } from './DownloadButton'
import { CompactSummary, ItemSummary, type RowLook, useRowLabel } from './ItemSummary'
import { PlayButton } from './PlayButton'
import { SwipeRow } from './SwipeRow'
import { useMarkActions } from './useItemActions'
import { shareDoneOf } from './useItemFacts'

export const ROW_PICTURE = { width: 108, minHeight: 92 }
const STACKED_FROM_FONT_SCALE = 1.5

interface Props extends RowLook {
  listed: ListedItem
  isCompact: boolean
  /** Whether the row fades once it is read or played. */
  dims: boolean
  /** Undefined unless the user is selecting. */
  isSelected?: boolean
  onOpen(item: Item): void
  onMore(item: Item): void
}

export function ItemRow(props: Props): ReactNode {
  const item = useItem(props.listed.id, props.listed)
  // In History a row keeps the time that it is listed under.
  return (
    item && (
      <PresentRow
        {...props}
        mark={item.kind === 'episode' ? props.mark : 'read'}
        item={{ ...props.listed, ...item, openedAt: props.listed.openedAt }}
      />
    )
  )
}

function PresentRow({
  item,
  isOwnFeed,
  dating,
  mark,
  isCompact,
  dims,
  isSelected,
  onOpen,
  onMore
}: Props & { item: ListedItem }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const isStacked = useWindowDimensions().fontScale > STACKED_FROM_FONT_SCALE
  const picture = usePicture(isCompact || (isOwnFeed && (mark === 'played' || !item.hasOwnPicture)) ? {} : item)
  const label = useRowLabel(item, { dating, mark })
  const { [mark]: finish, star } = useMarkActions(item)
  const more: Action = { icon: 'dots-vertical', label: t('common.more'), onPress: () => onMore(item) }
  const isSelecting = isSelected !== undefined
  // A result needs room to show why it was found, and large text the whole width.
  const isSlim = isCompact && !item.excerpt && !isStacked
  const plays = item.kind === 'episode' && !isSlim
  const summary = { item, isOwnFeed, dating, mark, isDimmed: dims && item[mark] }
  const share = shareDoneOf(item)
  const tick = isSelecting && (
    <Icon source={isSelected ? 'check-circle' : 'circle-outline'} size={22} color={isSelected ? colors.primary : colors.outline} />
  )

  const content = isSlim ? (
    <CompactSummary {...summary} trailing={tick} />
  ) : (
    <View style={!isStacked && styles.sideBySide}>
      {picture && <Picture source={picture} style={[isStacked ? styles.widePicture : ROW_PICTURE, summary.isDimmed && styles.faded]} />}
      <View style={[styles.texts, !isStacked && layout.fill, plays && { paddingBottom: TARGET_SIZE * (isStacked ? 1.4 : 1) }]}>
        <ItemSummary {...summary} />
      </View>
      <View style={styles.tick}>{tick}</View>
    </View>
  )

  return (
    <SwipeRow leading={finish} trailing={star} isEnabled={!isSelecting}>
      {(isSwiping) => (
        <View
          role="article"
          style={[styles.row, { borderColor: colors.elevation.level5 }, isSelected && { backgroundColor: colors.elevation.level2 }]}>
          <TouchableRipple
            role={isSelecting ? 'checkbox' : 'button'}
            aria-checked={isSelected}
            aria-label={label}
            {...screenReaderActions([finish, star, more])}
            onPress={singleTap({ onPress: () => isSwiping || onOpen(item) })}
            onLongPress={() => isSwiping || (isSelecting ? onOpen : onMore)(item)}>
            {content}
          </TouchableRipple>
          {!isSlim && (
            <View style={[layout.row, styles.buttons, picture && !isStacked && { start: ROW_PICTURE.width }]}>
              <View style={styles.play}>{plays && <PlayButton item={item} fromSec={item.excerpt?.spokenAtSec ?? null} />}</View>
              {plays && isOwnFeed && !item.excerpt && !isSelecting && <DownloadButton item={item} />}
              {!isSelecting && <IconAction {...more} size={16} iconColor={colors.outline} style={!plays && styles.besideFacts} />}
            </View>
          )}
          {share > 0 && (
            <View style={[styles.share, { width: `${share * 100}%`, backgroundColor: colors.primary, borderColor: colors.background }]} />
          )}
        </View>
      )}
    </SwipeRow>
  )
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: StyleSheet.hairlineWidth },
  sideBySide: { flexDirection: 'row' },
  widePicture: { width: '100%', height: 180 },
  faded: { opacity: 0.45 },
  texts: { paddingStart: 16, paddingEnd: 12, paddingTop: 10, paddingBottom: 10, gap: 2 },
  tick: { position: 'absolute', bottom: 8, end: 13 },
  buttons: { position: 'absolute', bottom: 0, start: 0, end: 0, pointerEvents: 'box-none' },
  besideFacts: { marginBottom: -4 },
  play: { flex: 1, alignItems: 'flex-start', paddingStart: 16, pointerEvents: 'box-none' },
  // The border sets it off from a picture of the same colour.
  share: { position: 'absolute', bottom: 0, start: 0, height: 5, borderTopWidth: 2, zIndex: 1 }
})
