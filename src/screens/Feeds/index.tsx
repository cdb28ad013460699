import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { router, useIsFocused } from 'expo-router'
import { useScrollToTop } from 'expo-router/react-navigation'
import { type ReactNode, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import config from '@/app.json'
import type { Action } from '@/src/components/controls/action'
import { Button } from '@/src/components/controls/buttons'
import { Row } from '@/src/components/controls/Row'
import { useSearchAction } from '@/src/components/items/useSearchAction'
import { RoundIcon } from '@/src/components/RoundIcon'
import { Screen } from '@/src/components/Screen'
import { useRefresh } from '@/src/components/useRefresh'
import { useFeeds, useFolders } from '@/src/hooks/feeds'
import { useLastListAtStart, useQuietNewFeeds, useUnreadCounts } from '@/src/hooks/lists'
import { useSettings } from '@/src/hooks/observed'
import { openList } from '@/src/navigation/openList'

import { FeedsHeading, HomeTitle, RefreshLine } from './headings'
import { NoFeeds } from './NoFeeds'
import { isCaughtUp, outlineOf, type OutlineRow, type Subscriptions } from './outline'
import { Overview } from './Overview'
import { ARTWORK_SIZE, OutlineLine } from './rows'

const ALL = { kind: 'all' } as const
// Rows beyond the screen's edge would hold up the app's first frame, so they follow it.
const ROWS_AHEAD = { distance: 500, afterMs: 150 }

function Home({ subscriptions, add, importFeeds }: { subscriptions: Subscriptions; add: Action; importFeeds: Action }): ReactNode {
  const { t } = useTranslation()
  const { feeds, folders, unreadIn } = subscriptions
  const [{ hideRead }] = useSettings()
  const [showsRead, setShowsRead] = useState(false)
  const [drawDistance, setDrawDistance] = useState(0)
  const refresh = useRefresh(ALL)
  const search = useSearchAction()
  const view = useRef<FlashListRef<OutlineRow>>(null)
  useScrollToTop(view)

  const isHiding = hideRead && !showsRead
  const caughtUp = feeds.flatMap((feed) => (feed.hidden ? [] : isCaughtUp(feed, subscriptions)))
  const rows = outlineOf(subscriptions, isHiding)
  return (
    <Screen isTab title={<HomeTitle feeds={feeds} />} actions={[search, refresh.action, add]}>
      <FlashList
        ref={view}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <OutlineLine row={item} />}
        drawDistance={drawDistance}
        onLoad={() => setTimeout(() => setDrawDistance(ROWS_AHEAD.distance), ROWS_AHEAD.afterMs)}
        refreshControl={refresh.pullControl}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <Overview unread={unreadIn(ALL)} />
            <FeedsHeading
              folders={folders}
              shown={rows.flatMap((row) => (row.kind === 'folder' ? row.folder : []))}
              actions={[add, importFeeds]}
            />
            {isHiding && caughtUp.every(Boolean) && (
              <Row
                leading={<RoundIcon icon="check-all" size={ARTWORK_SIZE} />}
                label={t('list.caughtUp')}
                description={t('list.caughtUpHint')}
              />
            )}
          </>
        }
        ListFooterComponent={
          <View style={styles.foot}>
            {hideRead && caughtUp.includes(true) && (
              <Button label={t(showsRead ? 'feeds.hideRead' : 'feeds.showRead')} onPress={() => setShowsRead(!showsRead)} />
            )}
          </View>
        }
      />
      <RefreshLine />
    </Screen>
  )
}

export function FeedsScreen(): ReactNode {
  const { t } = useTranslation()
  const [feeds, folders, unreadIn, quiet] = [useFeeds(), useFolders(), useUnreadCounts(), useQuietNewFeeds()]
  const isFocused = useIsFocused()
  // A link or a notification that started the app has led elsewhere by then.
  useLastListAtStart((scope) => isFocused && openList(scope))

  const add: Action = { icon: 'plus', label: t('add.title'), onPress: () => router.navigate('/add') }
  const importFeeds: Action = { icon: 'import', label: t('import.title'), onPress: () => router.navigate('/import') }
  if (feeds?.length && folders && unreadIn && quiet) {
    return <Home subscriptions={{ feeds, folders, unreadIn, quietIds: new Set(quiet) }} add={add} importFeeds={importFeeds} />
  }
  return (
    <Screen isTab title={config.expo.name}>
      {feeds?.length === 0 && <NoFeeds add={add} importFeeds={importFeeds} />}
    </Screen>
  )
}

// The room below lets the last row be scrolled clear of a snackbar.
const styles = StyleSheet.create({ foot: { alignItems: 'center', paddingTop: 8, paddingBottom: 64 } })
