import { useLocalSearchParams } from 'expo-router'
import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Action, Actions } from '@/src/components/controls/action'
import { ItemList } from '@/src/components/items/ItemList'
import { useListOptions } from '@/src/components/items/useListOptions'
import { ActionSheet } from '@/src/components/overlays/Sheet'
import { Screen } from '@/src/components/Screen'
import { useRefresh } from '@/src/components/useRefresh'
import { showOverlay } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import { updateFeeds } from '@/src/core/db/feeds'
import { useFeeds, useFolders } from '@/src/hooks/feeds'
import { useItemList } from '@/src/hooks/useItemList'
import { useMarkRead } from '@/src/hooks/useMarkRead'
import { useFeedSettingsAction } from '@/src/navigation/FeedSheet'
import { usePackAction } from '@/src/components/pack/PackSheet'
import { GoHome } from '@/src/navigation/stacks'
import type { FeedScope } from '@/src/types/lists'
import type { Feed, Item } from '@/src/types/records'

import { EmptyList } from './EmptyList'
import { FeedHeader } from './FeedHeader'
import { NewItemsChip } from './NewItemsChip'
import { ScopeTitle } from './ScopeTitle'

const NEAR_TOP = 24
const MARKINGS = [
  { icon: 'check-all', label: 'list.markAll', days: undefined },
  { icon: 'calendar-today', label: 'list.markOlderThanDay', days: 1 },
  { icon: 'calendar-week', label: 'list.markOlderThanWeek', days: 7 },
  { icon: 'calendar-month', label: 'list.markOlderThanMonth', days: 30 }
] as const

/** Puts the feed among the recent ones. A hidden feed is not refreshed on schedule, so it is now. */
function useOpening(feed: Feed | undefined): void {
  const { db, scheduler, clock, errors } = useServices()
  const { id, hidden } = feed ?? {}
  useEffect(() => {
    if (id) updateFeeds(db, [id], { openedAt: clock.now() }).catch(errors.emit)
    if (id && hidden) scheduler.refresh({ kind: 'feed', id }).catch(errors.emit)
  }, [id, hidden, db, scheduler, clock, errors])
}

export function ArticleListScreen(): ReactNode {
  const { t } = useTranslation()
  const { library } = useServices()
  const params = useLocalSearchParams<{ feed?: string; folder?: string }>()
  const scope: FeedScope = params.feed
    ? { kind: 'feed', id: params.feed }
    : params.folder
      ? { kind: 'folder', id: params.folder }
      : { kind: 'all' }
  const [feeds, folders] = [useFeeds(), useFolders()]
  const feed = feeds?.find(({ id }) => id === params.feed)
  const folder = folders?.find(({ id }) => id === params.folder)
  useOpening(feed)

  const options = useListOptions(scope)
  const list = useItemList(options.query)
  const [isAtTop, setAtTop] = useState(true)
  const refresh = useRefresh(scope, () => isAtTop && list.restart())
  // Where read rows stay in the list, so does the reader's place.
  const { markRead, isMarking } = useMarkRead(options.query.state?.unread ? list.restart : undefined)
  const feedSettings = useFeedSettingsAction(params.feed ?? '')
  const title = scope.kind === 'all' ? t('feeds.allItems') : (feed?.title ?? folder?.name ?? '')

  const markings = MARKINGS.map(({ icon, label, days }): Action => ({
    icon,
    label: t(label),
    onPress: () => markRead(library.markListRead(options.query, list.arrivedBy, days))
  }))
  const sheetActions = [refresh.action, ...markings, options.downloadedOnly, usePackAction(scope), feed && feedSettings]
  const more: Action = {
    icon: 'dots-vertical',
    label: t('common.moreFor', { name: title }),
    onPress: () => showOverlay(<ActionSheet title={title} actions={sheetActions} />)
  }

  function markAbove(item: Item): Actions {
    const ids = list.items?.map(({ id }) => id) ?? []
    const above = ids.slice(0, ids.indexOf(item.id))
    return [
      above.length > 0 && { icon: 'arrow-collapse-up', label: t('list.markAbove'), onPress: () => markRead(library.setRead(above, true)) }
    ]
  }

  if (feeds && folders && scope.kind !== 'all' && !feed && !folder) return <GoHome />
  return (
    <Screen title={<ScopeTitle scope={scope} title={title} />} actions={[options.hideRead, options.sort, more]}>
      {options.filterChip}
      <ItemList
        list={list}
        header={feed?.lastFetchedAt ? <FeedHeader feed={feed} /> : null}
        empty={<EmptyList options={options} refresh={refresh.action} feed={feed} />}
        isBusy={refresh.isRefreshing || isMarking}
        refreshControl={refresh.pullControl}
        extraActions={markAbove}
        onScroll={(offset) => setAtTop(offset < NEAR_TOP)}
      />
      <NewItemsChip list={list} isAtTop={isAtTop} />
    </Screen>
  )
}
