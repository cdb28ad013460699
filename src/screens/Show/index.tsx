import { router, useFocusEffect, useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Action, Actions } from '@/src/components/controls/action'
import { FilterBar } from '@/src/components/items/FilterBar'
import { ItemList } from '@/src/components/items/ItemList'
import { ListScreen } from '@/src/components/items/ListScreen'
import { OlderItemsButton } from '@/src/components/items/OlderItemsButton'
import { usePackAction } from '@/src/components/pack/PackSheet'
import { useRefresh } from '@/src/components/useRefresh'
import { showOverlay } from '@/src/context/overlays'
import { useFeed } from '@/src/hooks/feeds'
import { usePlayedMarks } from '@/src/hooks/shows'
import { useOlderItems } from '@/src/hooks/useOlderItems'
import { FeedSheet, useFeedSettingsAction } from '@/src/navigation/FeedSheet'
import type { Feed, Item } from '@/src/types/records'

import { FeedTrouble } from '../ArticleList/FeedTrouble'
import { NewItemsChip } from '../ArticleList/NewItemsChip'
import { NoEpisodes } from './NoEpisodes'
import { COVER_SIZE, FadingName, ShowHeader } from './ShowHeader'
import { useShowList } from './useShowList'

interface Props {
  /** Takes the place of the show's name in the toolbar. */
  title?: ReactNode
}

function Episodes({ show, title }: Props & { show: Feed }): ReactNode {
  const { t } = useTranslation()
  const scope = { kind: 'feed', id: show.id } as const
  const { list, filters, sort, clearFilters } = useShowList(show)
  const older = useOlderItems(show, list)
  const [isAtTop, setAtTop] = useState(true)
  const refresh = useRefresh(scope, () => isAtTop && list.restart())
  // Where played rows stay in the list, so does the listener's place.
  const { markShow } = usePlayedMarks(list.source.state?.unplayed ? list.restart : undefined)
  const isOldestFirst = list.source.sort === 'dateAsc'

  const markAll: Action = { icon: 'check-all', label: t('podcasts.markAll'), onPress: () => markShow(show.id) }
  const more: Action = { icon: 'dots-horizontal', label: t('common.more'), onPress: () => showOverlay(<FeedSheet feed={show} />) }
  const markEarlier = ({ id }: Item): Actions => [{ ...markAll, label: t('podcasts.markEarlier'), onPress: () => markShow(show.id, id) }]

  return (
    <ListScreen
      list={list}
      mark="played"
      name={show.title}
      title={title ?? <FadingName name={show.title} isShown={!isAtTop} />}
      menu={[refresh.action, show.unplayed > 0 && markAll, usePackAction(scope), useFeedSettingsAction(show.id), more]}>
      <ItemList
        list={list}
        mark="played"
        header={
          <>
            <ShowHeader show={show} isFindingStart={show.isSerial && older.isLoading} />
            <FeedTrouble feed={show} />
            <FilterBar filters={filters} actions={[sort]} />
            {isOldestFirst && <OlderItemsButton {...older} />}
          </>
        }
        footer={<View style={styles.foot}>{!isOldestFirst && <OlderItemsButton {...older} />}</View>}
        empty={<NoEpisodes query={list.source} clearFilters={clearFilters} refresh={refresh.action} />}
        isBusy={refresh.isRefreshing}
        refreshControl={refresh.pullControl}
        extraActions={markEarlier}
        onScroll={(offset) => setAtTop(offset < COVER_SIZE * 0.7)}
      />
      {!older.isLoading && <NewItemsChip list={list} isAtTop={isAtTop} />}
    </ListScreen>
  )
}

/** A show's list, in whichever tab it was opened. */
export function Show({ id, title }: Props & { id: string }): ReactNode {
  const show = useFeed(id)
  return show?.id === id && <Episodes key={id} show={show} title={title} />
}

export function ShowScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const show = useFeed(id)
  return show === null || show?.deleted ? <Leave /> : <Show id={id} />
}

function Leave(): ReactNode {
  useFocusEffect(() => router.dismissTo('/podcasts'))
  return null
}

// The room below lets the last row be scrolled clear of a snackbar.
const styles = StyleSheet.create({ foot: { paddingBottom: 64 } })
