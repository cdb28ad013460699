import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/src/components/controls/buttons'
import { EmptyState } from '@/src/components/EmptyState'
import { ItemList } from '@/src/components/items/ItemList'
import { ListScreen } from '@/src/components/items/ListScreen'
import { useListOptions } from '@/src/components/items/useListOptions'
import { usePackAction } from '@/src/components/pack/PackSheet'

export function ReadyScreen(): ReactNode {
  const { t } = useTranslation()
  const { list, filters, sort } = useListOptions({ kind: 'ready' })
  const pack = usePackAction({ kind: 'all' })
  return (
    <ListScreen isCovering list={list} name={t('ready.title')} filters={filters.length > 1 ? filters : undefined} menu={[sort]}>
      <ItemList
        list={list}
        empty={
          <EmptyState icon="bag-personal-outline" title={t('ready.nothing')} hint={t('downloads.emptyHint')}>
            <Button mode="contained" {...pack} />
          </EmptyState>
        }
      />
    </ListScreen>
  )
}
