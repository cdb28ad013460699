import { useIsFocused } from 'expo-router'
import { type ReactNode, use, useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Chip } from '@/src/components/controls/Chips'
import { SelectionContext } from '@/src/components/items/ListScreen'
import { useArrivedCount } from '@/src/hooks/lists'
import { useRefreshProgress } from '@/src/hooks/useRefreshProgress'
import type { ItemListState } from '@/src/hooks/useItemList'
import { TARGET_SIZE } from '@/src/theme/layout'

/** Offers the items that arrive during a visit. They come in by themselves only where no row would move from under the reader. */
export function NewItemsChip({ list, isAtTop }: { list: ItemListState; isAtTop: boolean }): ReactNode {
  const { t } = useTranslation()
  const isFocused = useIsFocused()
  const isSelecting = !!use(SelectionContext)?.ids
  const isRefreshing = !!useRefreshProgress()
  const count = useArrivedCount(list)

  const isEmpty = list.items?.length === 0
  const isReady = count > 0 && (!isRefreshing || isEmpty)
  const takeIn = useEffectEvent(() => (isEmpty || (isAtTop && isFocused && !isSelecting)) && list.restart())
  useEffect(() => void (isReady && takeIn()), [isReady])

  if (count === 0 || isSelecting) return null
  return (
    <View style={styles.place}>
      <Chip elevated mode="flat" icon="arrow-up" label={t('notifications.newItems', { count })} onPress={list.restart} />
    </View>
  )
}

const styles = StyleSheet.create({ place: { position: 'absolute', top: TARGET_SIZE + 12, alignSelf: 'center' } })
