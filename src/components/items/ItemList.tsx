import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { type ReactElement, type ReactNode, use, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { type RefreshControlProps, StyleSheet, View } from 'react-native'

import { useFormat } from '@/src/context/Interface'
import { showOverlay } from '@/src/context/overlays'
import { useNoticeGesture } from '@/src/hooks/appEvents'
import { useMarkListed } from '@/src/hooks/notifications'
import { useSettings } from '@/src/hooks/observed'
import type { ItemListState } from '@/src/hooks/useItemList'
import { useNow } from '@/src/hooks/useNow'
import { openReader } from '@/src/hooks/useReaderOrder'
import { layout } from '@/src/theme/layout'
import type { RowMark } from '@/src/types/lists'
import type { Item } from '@/src/types/records'
import { problemOf } from '@/src/utils/failure'

import type { Actions } from '../controls/action'
import { ErrorState } from '../EmptyState'
import { Progress } from '../Progress'
import { Text } from '../Text'
import { ItemRow } from './ItemRow'
import { ItemSheet } from './ItemSheet'
import { type DateHeading, datingOf, isItem, type Line, linesOf } from './lines'
import { SelectionContext } from './ListScreen'
import { openPlayer, opensInPlayer } from './openPlayer'
import { SkeletonRows } from './SkeletonRows'
import { useListPlace, useMarkOnScroll } from './useListScroll'

interface Props {
  list: ItemListState
  mark?: RowMark
  empty: ReactElement
  header?: ReactElement | null
  /** Shown under the last row, once that has loaded. */
  footer?: ReactElement | null
  isBusy?: boolean
  refreshControl?: ReactElement<RefreshControlProps>
  /** What this list adds to a row's sheet. */
  extraActions?(item: Item): Actions
  onScroll?(offset: number): void
}

function DateLine({ kind, time }: DateHeading): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <Text role="heading" variant="labelMedium" tone="primary" style={styles.heading}>
      {kind === 'day' || kind === 'month' ? format[kind](time) : t(`list.${kind}`)}
    </Text>
  )
}

export function ItemList({ list, mark = 'read', empty, header, footer, isBusy, refreshControl, extraActions, onScroll }: Props): ReactNode {
  const { t } = useTranslation()
  const [{ listLayout }] = useSettings()
  const selection = use(SelectionContext)
  const noticeScroll = useNoticeGesture()
  const view = useRef<FlashListRef<Line>>(null)
  const { source, items, error, loadMore } = list
  const lines = linesOf(items ?? [], source, useNow())
  const markPassed = useMarkOnScroll(view, list, lines)
  useListPlace(view, list, lines)
  useMarkListed(list)
  // A mute can take every row that has been loaded.
  const needsNextPage = items?.length === 0 && !!list.next
  useEffect(() => void (needsNextPage && loadMore()), [needsNextPage, loadMore])

  if (error) return <ErrorState problem={problemOf(error)} onRetry={list.restart} />
  if (!items || needsNextPage || (items.length === 0 && list.isOutdated)) return <SkeletonRows />

  const look = {
    mark,
    isOwnFeed: source.scope.kind === 'feed',
    isCompact: listLayout === 'compact',
    // Nearly all that is in these has been read, and dimming it all would say nothing.
    dims: source.scope.kind !== 'history' && source.scope.kind !== 'starred',
    dating: datingOf(source) ?? 'publishedAt'
  }

  function open(item: Item): void {
    if (selection?.ids) selection.toggle(item.id)
    else if (opensInPlayer(item) && source.text === undefined) openPlayer(item.id)
    else openReader(item.id, list)
  }

  function showMore(item: Item): void {
    const select: Actions = [
      selection && { icon: 'checkbox-multiple-marked-outline', label: t('list.select'), onPress: () => selection.start([item.id]) }
    ]
    showOverlay(<ItemSheet item={item} mark={mark} extra={[...select, ...(extraActions?.(item) ?? [])]} />)
  }

  return (
    <View style={layout.fill}>
      <FlashList
        key={list.key}
        ref={view}
        data={lines}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={({ item: line }) =>
          isItem(line) ? (
            <ItemRow listed={line} {...look} isSelected={selection?.ids?.has(line.id)} onOpen={open} onMore={showMore} />
          ) : (
            <DateLine {...line} />
          )
        }
        ListHeaderComponent={header}
        ListFooterComponent={items.length > 0 && !list.next ? footer : null}
        ListEmptyComponent={empty}
        refreshControl={refreshControl}
        onLoad={() => onScroll?.(0)}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        onScroll={({ nativeEvent }) => {
          noticeScroll()
          if (!selection?.ids && mark === 'read') markPassed()
          onScroll?.(nativeEvent.contentOffset.y)
        }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      <View style={styles.busy}>{(isBusy || list.isOutdated) && <Progress label={t('common.loading')} />}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  busy: { position: 'absolute', width: '100%' },
  heading: { paddingHorizontal: 16, paddingTop: 10, paddingBottom: 6 }
})
