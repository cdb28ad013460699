import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Action } from '@/src/components/controls/action'
import { Button } from '@/src/components/controls/buttons'
import { EmptyState } from '@/src/components/EmptyState'
import type { ListQuery } from '@/src/types/lists'

export function NoEpisodes({ query, clearFilters, refresh }: { query: ListQuery; clearFilters(): void; refresh: Action }): ReactNode {
  const { t } = useTranslation()
  const { downloaded, unplayed } = query.state ?? {}
  const showAll = { label: t('list.showEverything'), onPress: clearFilters }
  const [icon, title, hint, { label, onPress }] = downloaded
    ? (['arrow-down-circle-outline', 'list.empty', t('list.noDownloadsHint'), showAll] as const)
    : unplayed
      ? (['check-all', 'podcasts.allPlayed', undefined, showAll] as const)
      : (['inbox-outline', 'list.empty', t('list.emptyHint'), refresh] as const)
  return (
    <EmptyState icon={icon} title={t(title)} hint={hint}>
      <Button mode="outlined" label={label} onPress={onPress} />
    </EmptyState>
  )
}
