import { useIsFocused } from 'expo-router'
import { type ReactNode, useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Chip } from '@/src/components/controls/Chips'
import { useServices } from '@/src/context/Services'
import { countArrivedAfter } from '@/src/core/db/lists'
import { useObservedPart } from '@/src/hooks/observed'
import type { ItemListState } from '@/src/hooks/useItemList'
import { useStored } from '@/src/hooks/useStored'

/** Offers the items that arrive during a visit. They come in by themselves only where no row would move from under the reader. */
export function NewItemsChip({ list, isAtTop }: { list: ItemListState; isAtTop: boolean }): ReactNode {
  const { t } = useTranslation()
  const isFocused = useIsFocused()
  const isRefreshing = useObservedPart(useServices().scheduler.refreshProgress, Boolean)
  const { key, source, items, arrivedBy } = list
  const arrived = useStored(['arrived', key, !!items], ['arrivals'], async (db) => ({
    key,
    count: items ? await countArrivedAfter(db, source, arrivedBy) : 0
  }))
  const count = arrived?.key === key && !list.isOutdated ? arrived.count : 0

  const isEmpty = items?.length === 0
  const isReady = count > 0 && (!isRefreshing || isEmpty)
  const takeIn = useEffectEvent(() => (isEmpty || (isAtTop && isFocused)) && list.restart())
  useEffect(() => void (isReady && takeIn()), [isReady])

  if (count === 0) return null
  return (
    <View style={styles.place}>
      <Chip elevated mode="flat" icon="arrow-up" label={t('notifications.newItems', { count })} onPress={list.restart} />
    </View>
  )
}

const styles = StyleSheet.create({ place: { position: 'absolute', top: 12, alignSelf: 'center' } })
