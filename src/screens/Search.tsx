import { useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { SearchField } from '@/src/components/controls/fields'
import { EmptyState } from '@/src/components/EmptyState'
import { ItemList } from '@/src/components/items/ItemList'
import { CoveringScreen } from '@/src/components/Screen'
import { useItemList, useReloadOnReturn } from '@/src/hooks/useItemList'
import { useSettledText } from '@/src/hooks/useSettledText'
import type { Scope } from '@/src/types/lists'
import { scopeOfKey } from '@/src/utils/scopeKey'

function Results({ scope, search }: { scope: Scope; search: string }): ReactNode {
  const { t } = useTranslation()
  const list = useItemList({ scope, text: search, sort: 'dateDesc' })
  useReloadOnReturn(list)
  return <ItemList list={list} empty={<EmptyState icon="magnify-close" title={t('search.empty')} hint={t('search.emptyHint')} />} />
}

export function SearchScreen(): ReactNode {
  const { t } = useTranslation()
  const scope = scopeOfKey(useLocalSearchParams<{ within?: string }>().within) ?? { kind: 'library' }
  const [typed, setTyped] = useState('')
  const search = useSettledText(typed)
  return (
    <CoveringScreen title={t('search.title')}>
      <SearchField autoFocus label={t('search.field')} value={typed} onChangeText={setTyped} />
      {search.trim() ? (
        <Results scope={scope} search={search} />
      ) : (
        <EmptyState icon="magnify" title={t('search.start')} hint={t('search.startHint')} />
      )}
    </CoveringScreen>
  )
}
