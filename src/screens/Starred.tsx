import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ViewTabs } from '@/src/components/controls/ViewTabs'
import { EmptyState } from '@/src/components/EmptyState'
import { ItemList } from '@/src/components/items/ItemList'
import { ListScreen } from '@/src/components/items/ListScreen'
import { NothingListed } from '@/src/components/items/NothingListed'
import { useListOptions } from '@/src/components/items/useListOptions'
import { useItemCount } from '@/src/hooks/items'
import { useReloadOnReturn } from '@/src/hooks/useItemList'

import { HighlightsView } from './Highlights'

function StarredItems({ tabs }: { tabs: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const options = useListOptions({ kind: 'starred' })
  const { list, filters, sort } = options
  useReloadOnReturn(list)
  const hasNone = useItemCount({ scope: { kind: 'starred' }, sort: 'dateDesc' }) === 0 && !list.items?.length
  return (
    <ListScreen isTab list={list} name={t('starred.title')} above={tabs} filters={hasNone ? undefined : filters} filterActions={[sort]}>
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

export function StarredScreen(): ReactNode {
  const { t } = useTranslation()
  const [showsHighlights, setShowsHighlights] = useState(false)
  const choices = [
    { value: false, label: t('starred.items') },
    { value: true, label: t('highlights.title') }
  ]
  const tabs = <ViewTabs choices={choices} value={showsHighlights} onChange={setShowsHighlights} />
  return showsHighlights ? <HighlightsView tabs={tabs} /> : <StarredItems tabs={tabs} />
}
