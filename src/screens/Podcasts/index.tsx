import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { router } from 'expo-router'
import { useScrollToTop } from 'expo-router/react-navigation'
import { type ReactNode, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Action } from '@/src/components/controls/action'
import { Button } from '@/src/components/controls/buttons'
import { EmptyState } from '@/src/components/EmptyState'
import { SkeletonRows } from '@/src/components/items/SkeletonRows'
import { useSearchAction } from '@/src/components/items/useSearchAction'
import { Screen } from '@/src/components/Screen'
import { Text } from '@/src/components/Text'
import { useRefresh } from '@/src/components/useRefresh'
import { useLatestOfShows, useShows } from '@/src/hooks/shows'
import { layout, TARGET_SIZE } from '@/src/theme/layout'
import type { Feed } from '@/src/types/records'
import { chunks } from '@/src/utils/chunks'

import { RefreshLine } from '../Feeds/headings'
import { CoverRow, useGrid } from './covers'
import { EpisodeRow } from './EpisodeRow'
import { PlayingCard } from './PlayingCard'

// Any more would push the covers off the first screen.
const LATEST_SHOWN = 3

function SectionHeading({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View style={[layout.row, styles.heading]}>
      <Text role="heading" variant="titleSmall" tone="primary">
        {title}
      </Text>
      {children}
    </View>
  )
}

export function PodcastsScreen(): ReactNode {
  const { t } = useTranslation()
  const shows = useShows()
  const latest = useLatestOfShows(LATEST_SHOWN)
  const refresh = useRefresh({ kind: 'all' })
  const search = useSearchAction({ kind: 'shows' })
  const { columns, coverSize } = useGrid()
  const view = useRef<FlashListRef<Feed[]>>(null)
  useScrollToTop(view)
  const find: Action = { icon: 'plus', label: t('podcasts.find'), onPress: () => router.navigate('/add?shelf=podcasts') }

  function content(): ReactNode {
    if (!shows || !latest) return <SkeletonRows />
    if (shows.length === 0) {
      return (
        <>
          <PlayingCard />
          <EmptyState icon="podcast" title={t('podcasts.empty')} hint={t('podcasts.emptyHint')}>
            <Button mode="contained" {...find} />
          </EmptyState>
        </>
      )
    }
    return (
      <FlashList
        ref={view}
        data={[...chunks(shows, columns)]}
        keyExtractor={([{ id }]) => id}
        renderItem={({ item }) => <CoverRow shows={item} size={coverSize} />}
        refreshControl={refresh.pullControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <PlayingCard />
            {latest.length > 0 && (
              <SectionHeading title={t('podcasts.latest')}>
                <Button label={t('common.showMore')} onPress={() => router.navigate('/podcasts/latest')} />
              </SectionHeading>
            )}
            {latest.map((episode) => (
              <EpisodeRow key={episode.id} listed={episode} />
            ))}
            <SectionHeading title={t('podcasts.shows')} />
          </>
        }
      />
    )
  }

  return (
    <Screen isTab title={t('add.podcasts')} actions={shows?.length ? [search, refresh.action, find] : []}>
      {content()}
      <RefreshLine />
    </Screen>
  )
}

const styles = StyleSheet.create({
  heading: {
    minHeight: TARGET_SIZE,
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingStart: 16,
    paddingEnd: 4
  },
  // Room for a snackbar.
  list: { paddingBottom: 64 }
})
