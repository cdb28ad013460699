import { FlashList } from '@shopify/flash-list'
import { useIsFocused } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Action } from '@/src/components/controls/action'
import { Button } from '@/src/components/controls/buttons'
import { QueueWait } from '@/src/components/downloads/QueueWait'
import { EmptyState } from '@/src/components/EmptyState'
import { ReadyCard } from '@/src/components/pack/ReadyCard'
import { Screen } from '@/src/components/Screen'
import { type DownloadSection, useDownloadCommands, useDownloadSections, useDownloadsPaused } from '@/src/hooks/downloads'
import { useFeeds } from '@/src/hooks/feeds'
import { useAttempt } from '@/src/hooks/useAttempt'
import type { DownloadGroup, DownloadSummary } from '@/src/types/downloads'

import { DownloadRow } from './DownloadRow'
import { GroupHeading } from './GroupHeading'
import { StorageBar } from './StorageBar'

const FIRST_LIMITS: Record<DownloadGroup, number> = { active: 5, failed: 10, queued: 5, done: 50, summaryOnly: 10 }

type Line = { key: string; group: DownloadGroup } & (
  { kind: 'download'; download: DownloadSummary } | { kind: 'heading' | 'more'; count: number }
)

function linesOf({ group, count, downloads }: DownloadSection): Line[] {
  return [
    { kind: 'heading', key: group, group, count },
    ...downloads.map((download): Line => ({ kind: 'download', key: download.id, group, download })),
    ...(count > downloads.length ? [{ kind: 'more', key: `more ${group}`, group, count } as const] : [])
  ]
}

export function DownloadsScreen(): ReactNode {
  const { t } = useTranslation()
  const { setPaused } = useDownloadCommands()
  const attempt = useAttempt()
  const [limits, setLimits] = useState(FIRST_LIMITS)
  // A tab stays mounted, and should not follow a busy queue from behind another.
  const sections = useDownloadSections(limits, useIsFocused())
  const isPaused = useDownloadsPaused()
  const hasLibrary = !!useFeeds()?.length || !!sections?.length
  const hasQueue = sections?.some(({ group }) => group === 'active' || group === 'queued')
  const pause: Action = {
    icon: isPaused ? 'play' : 'pause',
    label: t(isPaused ? 'downloads.resume' : 'downloads.pauseAll'),
    onPress: () => attempt(setPaused(!isPaused))
  }

  return (
    <Screen isTab title={t('downloads.title')} actions={[(isPaused || hasQueue) && pause]}>
      <FlashList
        data={sections?.flatMap(linesOf)}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: line }) => {
          if (line.kind === 'download') return <DownloadRow download={line.download} isActive={line.group === 'active'} />
          if (line.kind === 'heading') return <GroupHeading group={line.group} count={line.count} />
          return <Button label={t('common.showMore')} onPress={() => setLimits({ ...limits, [line.group]: limits[line.group] * 4 })} />
        }}
        ListHeaderComponent={
          <View style={styles.summary}>
            {hasLibrary && <ReadyCard />}
            <QueueWait itemIds={async () => null} />
            <StorageBar />
          </View>
        }
        ListEmptyComponent={
          sections && <EmptyState icon="arrow-down-circle-outline" title={t('downloads.empty')} hint={t('downloads.emptyHint')} />
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: 16, paddingVertical: 8, gap: 12 } })
