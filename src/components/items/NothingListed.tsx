import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../controls/buttons'
import { EmptyState } from '../EmptyState'
import type { ListOptions } from './useListOptions'

/** A list's own empty state, unless it is a chip that has left it without rows. */
export function NothingListed({ options: { query, clearFilters }, children }: { options: ListOptions; children: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const { kind, state = {} } = query
  if (!state.downloaded && !state.muted && (!kind || state.unread)) return children
  return (
    <EmptyState icon="filter-outline" title={t('list.empty')} hint={state.downloaded ? t('list.noDownloadsHint') : undefined}>
      <Button mode="outlined" label={t('list.showEverything')} onPress={clearFilters} />
    </EmptyState>
  )
}
