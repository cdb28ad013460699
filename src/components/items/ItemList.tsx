import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { type RefreshControlProps, StyleSheet, View } from 'react-native'

import { showOverlay } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import { useMarkListed } from '@/src/hooks/notifications'
import type { ItemListState } from '@/src/hooks/useItemList'
import { openReader } from '@/src/hooks/useReaderOrder'
import { layout } from '@/src/theme/layout'
import type { Item } from '@/src/types/records'
import { problemOf } from '@/src/utils/failure'

import type { Actions } from '../controls/action'
import { ErrorState } from '../EmptyState'
import { Progress } from '../Progress'
import { ItemRow } from './ItemRow'
import { ItemSheet } from './ItemSheet'
import { openPlayer } from './openPlayer'
import { SkeletonRows } from './SkeletonRows'

interface Props {
  list: ItemListState
  empty: ReactElement
  header?: ReactElement | null
  isBusy?: boolean
  refreshControl?: ReactElement<RefreshControlProps>
  /** What this list adds to a row's sheet. */
  extraActions?(item: Item): Actions
  onScroll?(offset: number): void
}

export function ItemList({ list, empty, header, isBusy, refreshControl, extraActions, onScroll }: Props): ReactNode {
  const { t } = useTranslation()
  const { gestures } = useServices()
  const { source, items, error } = list
  useMarkListed(list)
  if (error) return <ErrorState problem={problemOf(error)} onRetry={list.restart} />
  if (!items || (items.length === 0 && list.isOutdated)) return <SkeletonRows />

  const isOwnFeed = source.scope.kind === 'feed'
  const open = (item: Item): void =>
    item.kind === 'episode' && item.cachedState !== 'textOnly' && source.text === undefined
      ? openPlayer(item.id)
      : openReader(item.id, list)
  const showMore = (item: Item): void => showOverlay(<ItemSheet item={item} extra={extraActions?.(item)} />)

  return (
    <View style={layout.fill}>
      <FlashList
        key={list.key}
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <ItemRow listed={item} isOwnFeed={isOwnFeed} onOpen={open} onMore={showMore} />}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        refreshControl={refreshControl}
        onLoad={() => onScroll?.(0)}
        onEndReached={list.loadMore}
        onEndReachedThreshold={2}
        onScroll={({ nativeEvent }) => {
          gestures.notice()
          onScroll?.(nativeEvent.contentOffset.y)
        }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      <View style={styles.busy}>{(isBusy || list.isOutdated) && <Progress label={t('common.loading')} />}</View>
    </View>
  )
}

const styles = StyleSheet.create({ busy: { position: 'absolute', width: '100%' } })
