import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import config from '@/app.json'
import { BarTitle } from '@/src/components/BarTitle'
import type { Action } from '@/src/components/controls/action'
import { Button, IconAction } from '@/src/components/controls/buttons'
import { NameDialog } from '@/src/components/overlays/dialogs'
import { ActionSheet } from '@/src/components/overlays/Sheet'
import { Progress } from '@/src/components/Progress'
import { Text } from '@/src/components/Text'
import { useFormat } from '@/src/context/Interface'
import { showOverlay } from '@/src/context/overlays'
import { useRefreshProgress } from '@/src/hooks/useRefreshProgress'
import { useFolderCommands } from '@/src/hooks/organizing'
import { useNow } from '@/src/hooks/useNow'
import { factLine } from '@/src/locales/format'
import { layout } from '@/src/theme/layout'
import type { Feed, Folder } from '@/src/types/records'
import { MINUTE } from '@/src/utils/time'

/** The app's name, over how fresh the library is. */
export function HomeTitle({ feeds }: { feeds: Feed[] }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow()
  const progress = useRefreshProgress()
  const updatedAt = feeds.reduce((latest, { lastFetchedAt }) => Math.max(latest, lastFetchedAt ?? 0), 0)

  function status(): string | undefined {
    if (progress) {
      return factLine(
        t('feeds.refreshing'),
        t('units.partOf', { part: format.number(progress.done), whole: format.number(progress.total) })
      )
    }
    if (updatedAt === 0) return undefined
    return now - updatedAt < MINUTE ? t('feeds.updatedJustNow') : t('feeds.updated', { time: format.ago(updatedAt, now) })
  }

  return <BarTitle title={config.expo.name} subtitle={status()} />
}

/** Lies over the top of the list, so that no row moves when a refresh starts. */
export function RefreshLine(): ReactNode {
  const { t } = useTranslation()
  const progress = useRefreshProgress()
  return (
    <View style={styles.line}>{progress && <Progress label={t('feeds.refreshing')} share={progress.done / (progress.total || 1)} />}</View>
  )
}

/** Heads the folders and feeds. With every shown folder collapsed, it offers to expand them all. */
export function FeedsHeading({ folders, shown, actions }: { folders: Folder[]; shown: Folder[]; actions: Action[] }): ReactNode {
  const { t } = useTranslation()
  const commands = useFolderCommands()
  const hasOpen = shown.some(({ collapsed }) => !collapsed)
  const ids = folders.map(({ id }) => id)
  const newFolder: Action = {
    icon: 'folder-plus-outline',
    label: t('folders.create'),
    onPress: () => showOverlay(<NameDialog title={t('folders.create')} onSave={(name) => commands.name(null, name)} />)
  }
  return (
    <View style={[layout.row, styles.heading]}>
      <Text role="heading" variant="titleSmall" tone="primary" style={styles.title}>
        {t('feeds.title')}
      </Text>
      {shown.length > 0 && (
        <Button
          label={t(hasOpen ? 'folders.collapseAll' : 'folders.expandAll')}
          onPress={() => commands.collapse(ids, hasOpen)}
          style={layout.shrink}
        />
      )}
      <IconAction
        icon="dots-vertical"
        size={20}
        label={t('common.more')}
        onPress={() => showOverlay(<ActionSheet title={t('feeds.title')} actions={[...actions, newFolder]} />)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  line: { position: 'absolute', width: '100%' },
  heading: { paddingStart: 16, paddingEnd: 4 },
  title: { flexGrow: 1 }
})
