import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Action } from '@/src/components/controls/action'
import { Button } from '@/src/components/controls/buttons'
import { EmptyState, ErrorState } from '@/src/components/EmptyState'
import type { ListOptions } from '@/src/components/items/useListOptions'
import { useFeedSettingsAction } from '@/src/navigation/FeedSheet'
import type { Feed } from '@/src/types/records'

interface Props {
  options: ListOptions
  refresh: Action
  feed: Feed | undefined
}

/** Says why a list has no rows, and offers the way to some. */
export function EmptyList({ options: { query, hideRead, downloadedOnly }, refresh, feed }: Props): ReactNode {
  const { t } = useTranslation()
  const feedSettings = useFeedSettingsAction(feed?.id ?? '')
  if (feed?.lastError && feed.lastFetchedAt === null) {
    return (
      <ErrorState problem={feed.lastError} onRetry={refresh.onPress}>
        <Button mode="outlined" {...feedSettings} />
      </ErrorState>
    )
  }

  const [icon, title, hint, action] = query.state?.downloaded
    ? (['arrow-down-circle-outline', 'list.empty', 'list.noDownloadsHint', downloadedOnly] as const)
    : query.state?.unread && feed?.lastFetchedAt !== null
      ? (['check-all', 'list.caughtUp', 'list.caughtUpHint', hideRead] as const)
      : (['inbox-outline', 'list.empty', 'list.emptyHint', refresh] as const)
  return (
    <EmptyState icon={icon} title={t(title)} hint={t(hint)}>
      <Button mode="outlined" label={action.label} onPress={action.onPress} />
    </EmptyState>
  )
}
