import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/src/components/EmptyState'
import { ItemList } from '@/src/components/items/ItemList'
import { useListOptions } from '@/src/components/items/useListOptions'
import { Screen } from '@/src/components/Screen'
import { useItemList, useReloadOnReturn } from '@/src/hooks/useItemList'

export function StarredScreen(): ReactNode {
  const { t } = useTranslation()
  const { query, sort, downloadedOnly, filterChip } = useListOptions({ kind: 'starred' })
  const list = useItemList(query)
  useReloadOnReturn(list)
  const empty = query.state?.downloaded
    ? { title: t('list.empty'), hint: t('list.noDownloadsHint') }
    : { title: t('starred.empty'), hint: t('starred.emptyHint') }

  return (
    <Screen isTab title={t('starred.title')} actions={[downloadedOnly, sort]}>
      {filterChip}
      <ItemList list={list} empty={<EmptyState icon="star-outline" {...empty} />} />
    </Screen>
  )
}
