import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/src/components/EmptyState'
import { ItemList } from '@/src/components/items/ItemList'
import { ListScreen } from '@/src/components/items/ListScreen'
import { NothingListed } from '@/src/components/items/NothingListed'
import { useListOptions } from '@/src/components/items/useListOptions'

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation()
  const options = useListOptions({ kind: 'history' })
  return (
    <ListScreen list={options.list} name={t('history.title')} filters={options.filters}>
      <ItemList
        list={options.list}
        empty={
          <NothingListed options={options}>
            <EmptyState icon="history" title={t('ready.nothing')} hint={t('history.emptyHint')} />
          </NothingListed>
        }
      />
    </ListScreen>
  )
}
