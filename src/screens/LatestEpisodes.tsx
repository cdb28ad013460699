import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/src/components/EmptyState'
import { ItemList } from '@/src/components/items/ItemList'
import { ListScreen } from '@/src/components/items/ListScreen'
import { NothingListed } from '@/src/components/items/NothingListed'
import { useListOptions } from '@/src/components/items/useListOptions'
import { useRefresh } from '@/src/components/useRefresh'

import { NewItemsChip } from './ArticleList/NewItemsChip'

/** The unplayed episodes of every show, the newest first. */
export function LatestEpisodesScreen(): ReactNode {
  const { t } = useTranslation()
  const options = useListOptions({ kind: 'shows' })
  const { list, filters } = options
  const refresh = useRefresh({ kind: 'all' })
  const [isAtTop, setAtTop] = useState(true)
  return (
    <ListScreen list={list} mark="played" name={t('podcasts.latest')} filters={filters} menu={[refresh.action]}>
      <ItemList
        list={list}
        mark="played"
        empty={
          <NothingListed options={options}>
            <EmptyState icon="check-all" title={t('podcasts.allPlayed')} hint={t('list.emptyHint')} />
          </NothingListed>
        }
        isBusy={refresh.isRefreshing}
        refreshControl={refresh.pullControl}
        onScroll={(offset) => setAtTop(offset <= 0)}
      />
      <NewItemsChip list={list} isAtTop={isAtTop} />
    </ListScreen>
  )
}
