import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { SearchField } from '@/src/components/controls/fields'
import { EmptyState } from '@/src/components/EmptyState'
import { ItemList } from '@/src/components/items/ItemList'
import { Screen } from '@/src/components/Screen'
import { useItemList, useReloadOnReturn } from '@/src/hooks/useItemList'
import { useSettledText } from '@/src/hooks/useSettledText'

function Results({ search }: { search: string }): ReactNode {
  const { t } = useTranslation()
  const list = useItemList({ scope: { kind: 'library' }, text: search, sort: 'dateDesc' })
  useReloadOnReturn(list)
  return <ItemList list={list} empty={<EmptyState icon="magnify-close" title={t('search.empty')} hint={t('search.emptyHint')} />} />
}

export function SearchScreen(): ReactNode {
  const { t } = useTranslation()
  const [typed, setTyped] = useState('')
  const search = useSettledText(typed)
  return (
    <Screen isTab title={t('search.title')}>
      <SearchField label={t('search.field')} value={typed} onChangeText={setTyped} />
      {search.trim() ? <Results search={search} /> : <EmptyState icon="magnify" title={t('search.start')} hint={t('search.startHint')} />}
    </Screen>
  )
}
