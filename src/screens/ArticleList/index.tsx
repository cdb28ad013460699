import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Action, Actions } from '@/src/components/controls/action'
import { ItemList } from '@/src/components/items/ItemList'
import { ListScreen } from '@/src/components/items/ListScreen'
import { OlderItemsButton } from '@/src/components/items/OlderItemsButton'
import { useListOptions } from '@/src/components/items/useListOptions'
import { ActionSheet } from '@/src/components/overlays/Sheet'
import { usePackAction } from '@/src/components/pack/PackSheet'
import { useRefresh } from '@/src/components/useRefresh'
import { showOverlay } from '@/src/context/overlays'
import { useFeeds, useFolders } from '@/src/hooks/feeds'
import { useListOpening, useNumberLeft } from '@/src/hooks/lists'
import { useBulkMarks } from '@/src/hooks/marks'
import { useOlderItems } from '@/src/hooks/useOlderItems'
import { useScopeName } from '@/src/hooks/useScopeName'
import { factLine } from '@/src/locales/format'
import { FeedSheet, useFeedSettingsAction } from '@/src/navigation/FeedSheet'
import { FolderSheet } from '@/src/navigation/FolderSheet'
import { useListScope } from '@/src/navigation/openList'
import { GoHome } from '@/src/navigation/stacks'
import { type FeedScope, totalOf } from '@/src/types/lists'
import type { Feed, Item } from '@/src/types/records'
import { keyOfScope } from '@/src/utils/scopeKey'

import { Show } from '../Show'
import { EmptyList, ListEnd } from './endings'
import { FeedTrouble } from './FeedTrouble'
import { NewItemsChip } from './NewItemsChip'
import { ScopeTitle } from './ScopeTitle'

const NEAR_TOP = 24
const MARKINGS = [
  { icon: 'check-all', label: 'list.markAll', days: undefined },
  { icon: 'calendar-today', label: 'list.markOlderThanDay', days: 1 },
  { icon: 'calendar-week', label: 'list.markOlderThanWeek', days: 7 },
  { icon: 'calendar-month', label: 'list.markOlderThanMonth', days: 30 }
] as const

function ArticleList({ scope, name, feed }: { scope: FeedScope; name: string; feed: Feed | undefined }): ReactNode {
  const { t } = useTranslation()
  const folder = useFolders()?.find(({ id }) => scope.kind === 'folder' && id === scope.id)
  const options = useListOptions(scope)
  const { list, query, mutedCount } = options
  const left = useNumberLeft({ ...query, scope })
  const older = useOlderItems(feed, list)
  const [isAtTop, setAtTop] = useState(true)
  const refresh = useRefresh(scope, () => isAtTop && list.restart())
  // Where read rows stay in the list, so does the reader's place.
  const marks = useBulkMarks(query.state?.unread ? list.restart : undefined)
  const feedSettings = useFeedSettingsAction(feed?.id ?? '')
  const ownSheet = feed ? <FeedSheet feed={feed} /> : folder && <FolderSheet folder={folder} />

  // The menu keeps the actions that it opened with, perhaps before the rows that they are for had loaded.
  const arrivedBy = list.items && !list.isOutdated ? list.arrivedBy : undefined
  const [markAll, ...markings] = MARKINGS.map(({ icon, label, days }): Action => ({
    icon,
    label: t(label),
    onPress: () => marks.markListRead(query, { arrivedBy, olderThanDays: days })
  }))
  const markOlder: Action = {
    icon: 'calendar-check-outline',
    label: t('import.markOlder'),
    onPress: () => showOverlay(<ActionSheet title={name} actions={markings} />)
  }
  const unread = query.state?.muted ? undefined : left
  const counts = factLine(
    !!unread?.article && t('feeds.unread', { count: unread.article }),
    !!unread?.episode && t('units.episodes', { count: unread.episode }),
    mutedCount > 0 && t('mutes.count', { count: mutedCount })
  )

  function markAbove(item: Item): Actions {
    const ids = list.items?.map(({ id }) => id) ?? []
    const above = ids.slice(0, ids.indexOf(item.id))
    return [above.length > 0 && { icon: 'arrow-collapse-up', label: t('list.markAbove'), onPress: () => marks.setRead(above, true) }]
  }

  return (
    <ListScreen
      list={list}
      name={name}
      title={<ScopeTitle scope={scope} title={name} subtitle={counts} />}
      filters={options.filters}
      filterActions={[options.hideRead, options.sort]}
      menu={[
        refresh.action,
        markAll,
        markOlder,
        usePackAction(scope),
        feed && feedSettings,
        ownSheet && { icon: 'dots-horizontal', label: t('common.more'), onPress: () => showOverlay(ownSheet) }
      ]}>
      <ItemList
        list={list}
        header={feed?.lastFetchedAt ? <FeedTrouble feed={feed} /> : null}
        footer={
          <>
            <OlderItemsButton {...older} />
            {left && <ListEnd scope={scope} markAll={totalOf(left) > 0 ? markAll : null} />}
          </>
        }
        empty={<EmptyList scope={scope} options={options} refresh={refresh.action} feed={feed} />}
        isBusy={refresh.isRefreshing || marks.isMarking}
        refreshControl={refresh.pullControl}
        extraActions={markAbove}
        onScroll={(offset) => setAtTop(offset < NEAR_TOP)}
      />
      {!older.isLoading && <NewItemsChip list={list} isAtTop={isAtTop} />}
    </ListScreen>
  )
}

export function ArticleListScreen(): ReactNode {
  const scope = useListScope()
  const name = useScopeName(scope)
  const feed = useFeeds()?.find(({ id }) => scope.kind === 'feed' && id === scope.id)
  useListOpening(scope, feed)
  if (name === null) return <GoHome />
  if (feed?.isShow) return <Show id={feed.id} title={<ScopeTitle scope={scope} title={feed.title} />} />
  return <ArticleList key={keyOfScope(scope)} scope={scope} name={name ?? ''} feed={feed} />
}
