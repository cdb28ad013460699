import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Action } from '@/src/components/controls/action'
import { Button } from '@/src/components/controls/buttons'
import { EmptyState, ErrorState } from '@/src/components/EmptyState'
import { NothingListed } from '@/src/components/items/NothingListed'
import type { ListOptions } from '@/src/components/items/useListOptions'
import { Text } from '@/src/components/Text'
import { useFeeds, useFolders } from '@/src/hooks/feeds'
import { useUnreadCounts } from '@/src/hooks/lists'
import { useScopeName } from '@/src/hooks/useScopeName'
import { useFeedSettingsAction } from '@/src/navigation/FeedSheet'
import { changeList } from '@/src/navigation/openList'
import type { FeedScope } from '@/src/types/lists'
import type { Feed } from '@/src/types/records'

import { nextWithUnread } from './nextList'

function NextButton({ after }: { after: FeedScope }): ReactNode {
  const { t } = useTranslation()
  const [feeds, folders, unreadIn] = [useFeeds(), useFolders(), useUnreadCounts()]
  const next = feeds && folders && unreadIn && nextWithUnread(after, feeds, folders, unreadIn)
  const name = useScopeName(next ?? after)
  return next && <Button mode="contained" label={t('list.next', { name })} onPress={() => changeList(next)} />
}

/** Under the last row: a way to be done with this list, and then the way on to the next. */
export function ListEnd({ scope, markAll }: { scope: FeedScope; markAll: Action | null }): ReactNode {
  const { t } = useTranslation()
  return (
    <View style={styles.end}>
      {markAll ? <Button mode="outlined" {...markAll} /> : <Text tone="onSurfaceVariant">{t('list.caughtUp')}</Text>}
      {!markAll && <NextButton after={scope} />}
    </View>
  )
}

interface Props {
  scope: FeedScope
  options: ListOptions
  refresh: Action
  feed: Feed | undefined
}

/** Says why a list has no rows, and offers the way to some. */
export function EmptyList({ scope, options, refresh, feed }: Props): ReactNode {
  const { t } = useTranslation()
  const feedSettings = useFeedSettingsAction(feed?.id ?? '')
  if (feed?.lastError && feed.lastFetchedAt === null) {
    return (
      <ErrorState problem={feed.lastError} onRetry={refresh.onPress}>
        <Button mode="outlined" {...feedSettings} />
      </ErrorState>
    )
  }

  return (
    <NothingListed options={options}>
      {options.query.state?.unread && feed?.lastFetchedAt !== null ? (
        <EmptyState icon="check-all" title={t('list.caughtUp')} hint={t('list.caughtUpHint')}>
          <NextButton after={scope} />
          <Button mode="outlined" label={options.hideRead.label} onPress={options.hideRead.onPress} />
        </EmptyState>
      ) : (
        <EmptyState icon="inbox-outline" title={t('list.empty')} hint={t('list.emptyHint')}>
          <Button mode="outlined" label={refresh.label} onPress={refresh.onPress} />
        </EmptyState>
      )}
    </NothingListed>
  )
}

// The room below keeps its button clear of a snackbar.
const styles = StyleSheet.create({ end: { alignItems: 'center', padding: 24, paddingBottom: 80, gap: 12 } })
