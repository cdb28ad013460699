import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/src/components/EmptyState'
import { ItemList } from '@/src/components/items/ItemList'
import { ListScreen } from '@/src/components/items/ListScreen'
import { NothingListed } from '@/src/components/items/NothingListed'
import { useListOptions } from '@/src/components/items/useListOptions'
import { useReloadOnReturn } from '@/src/hooks/useItemList'

export function StarredScreen(): ReactNode {
  const { t } = useTranslation()
  const options = useListOptions({ kind: 'starred' })
  const { list, filters, sort } = options
  useReloadOnReturn(list)
  return (
    <ListScreen isTab list={list} name={t('starred.title')} filters={filters} filterActions={[sort]}>
      <ItemList
        list={list}
        empty={
          <NothingListed options={options}>
            <EmptyState icon="star-outline" title={t('starred.empty')} hint={t('starred.emptyHint')} />
          </NothingListed>
        }
      />
    </ListScreen>
  )
}
