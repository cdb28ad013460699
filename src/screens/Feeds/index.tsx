import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { FAB, useTheme } from 'react-native-paper'

import config from '@/app.json'
import type { Action } from '@/src/components/controls/action'
import { Button } from '@/src/components/controls/buttons'
import { Row } from '@/src/components/controls/Row'
import { useSearchAction } from '@/src/components/items/useSearchAction'
import { NameDialog } from '@/src/components/overlays/dialogs'
import { ActionSheet } from '@/src/components/overlays/Sheet'
import { RoundIcon } from '@/src/components/RoundIcon'
import { Screen } from '@/src/components/Screen'
import { useRefresh } from '@/src/components/useRefresh'
import { showOverlay } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import { nameFolder } from '@/src/core/feeds/folders'
import { useFeeds, useFolders } from '@/src/hooks/feeds'
import { useSettings } from '@/src/hooks/observed'

import { NoFeeds } from './NoFeeds'
import { isCaughtUp, outlineOf } from './outline'
import { Overview } from './Overview'
import { OutlineLine } from './rows'

const ALL = { kind: 'all' } as const

export function FeedsScreen(): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { db } = useServices()
  const [feeds, folders] = [useFeeds(), useFolders()]
  const [{ hideRead }] = useSettings()
  const [showsRead, setShowsRead] = useState(false)
  const refresh = useRefresh(ALL)
  const search = useSearchAction()

  const add: Action = { icon: 'plus', label: t('add.title'), onPress: () => router.navigate('/add') }
  const importFeeds: Action = { icon: 'import', label: t('import.title'), onPress: () => router.navigate('/import') }
  const newFolder: Action = {
    icon: 'folder-plus-outline',
    label: t('folders.create'),
    onPress: () => showOverlay(<NameDialog title={t('folders.create')} onSave={(name) => nameFolder(db, null, name)} />)
  }
  const more: Action = {
    icon: 'dots-vertical',
    label: t('common.more'),
    onPress: () => showOverlay(<ActionSheet title={t('feeds.title')} actions={[add, importFeeds, newFolder]} />)
  }

  if (!feeds?.length || !folders) {
    return (
      <Screen isTab title={config.expo.name}>
        {feeds?.length === 0 && <NoFeeds add={add} importFeeds={importFeeds} />}
      </Screen>
    )
  }

  const visible = feeds.filter(({ hidden }) => !hidden)
  const isHiding = hideRead && !showsRead
  return (
    <Screen
      isTab
      title={config.expo.name}
      actions={[search, refresh.action, more]}
      floating={
        <FAB
          icon={add.icon}
          accessibilityLabel={add.label}
          onPress={add.onPress}
          color={colors.onPrimary}
          style={[styles.add, { backgroundColor: colors.primary }]}
        />
      }>
      <FlashList
        data={outlineOf(feeds, folders, isHiding)}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <OutlineLine row={item} />}
        refreshControl={refresh.pullControl}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <Overview feeds={feeds} />
            {isHiding && visible.every(isCaughtUp) && (
              <Row leading={<RoundIcon icon="check-all" />} label={t('list.caughtUp')} description={t('list.caughtUpHint')} />
            )}
          </>
        }
        ListFooterComponent={
          <View style={styles.foot}>
            {hideRead && visible.some(isCaughtUp) && (
              <Button label={t(showsRead ? 'feeds.hideRead' : 'feeds.showRead')} onPress={() => setShowsRead(!showsRead)} />
            )}
          </View>
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  add: { margin: 16 },
  foot: { alignItems: 'center', paddingTop: 8, paddingBottom: 88 }
})
