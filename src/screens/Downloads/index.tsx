import { FlashList } from '@shopify/flash-list'
import { useIsFocused } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Action } from '@/src/components/controls/action'
import { Button } from '@/src/components/controls/buttons'
import { EmptyState } from '@/src/components/EmptyState'
import { QueueWait } from '@/src/components/items/QueueWait'
import { Screen } from '@/src/components/Screen'
import { useServices } from '@/src/context/Services'
import type { Db } from '@/src/core/db/database'
import { readNote } from '@/src/core/db/notes'
import { countJobs, JOB_GROUPS, type JobGroup, type JobSummary, listJobs } from '@/src/core/db/queue'
import { useFeeds } from '@/src/hooks/feeds'
import { useAttempt } from '@/src/hooks/useAttempt'
import { useStored } from '@/src/hooks/useStored'
import { usePackAction } from '@/src/navigation/PackSheet'

import { GroupHeading } from './GroupHeading'
import { JobRow } from './JobRow'
import { StorageBar } from './StorageBar'

const FIRST_LIMITS: Record<JobGroup, number> = { active: 10, failed: 10, queued: 10, done: 50 }

type Line = { kind: 'job'; job: JobSummary } | { kind: 'heading' | 'more'; group: JobGroup; count: number }

async function linesOf(db: Db, limits: Record<JobGroup, number>): Promise<Line[]> {
  const lines: Line[] = []
  for (const group of JOB_GROUPS) {
    const count = await countJobs(db, group)
    if (count === 0) continue
    lines.push({ kind: 'heading', group, count })
    for (const job of await listJobs(db, group, limits[group])) lines.push({ kind: 'job', job })
    if (count > limits[group]) lines.push({ kind: 'more', group, count })
  }
  return lines
}

function keyOf(line: Line): string {
  return line.kind === 'job' ? line.job.id : line.kind + line.group
}

export function DownloadsScreen(): ReactNode {
  const { t } = useTranslation()
  const { downloads } = useServices()
  const attempt = useAttempt()
  const [limits, setLimits] = useState(FIRST_LIMITS)
  // A tab stays mounted, and should not follow a busy queue from behind another.
  const isFocused = useIsFocused()
  const lines = useStored(['jobs', limits, isFocused], isFocused ? ['downloads'] : [], (db) =>
    // In one go, or a job that changed group meanwhile would show twice.
    db.transaction((tx) => linesOf(tx, limits))
  )
  const isPaused = useStored(['downloadsPaused'], ['downloads'], (db) => readNote(db, 'downloadsPaused'))
  const hasFeeds = !!useFeeds()?.length
  const pack = usePackAction({ kind: 'all' })
  const pause: Action = {
    icon: isPaused ? 'play' : 'pause',
    label: t(isPaused ? 'downloads.resume' : 'downloads.pauseAll'),
    onPress: () => attempt(downloads.setPaused(!isPaused))
  }

  return (
    <Screen isTab title={t('downloads.title')} actions={[(isPaused || !!lines?.length) && pause, hasFeeds && pack]}>
      <FlashList
        data={lines}
        keyExtractor={keyOf}
        getItemType={({ kind }) => kind}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: line }) => {
          if (line.kind === 'job') return <JobRow job={line.job} />
          if (line.kind === 'heading') return <GroupHeading {...line} />
          return <Button label={t('common.showMore')} onPress={() => setLimits({ ...limits, [line.group]: limits[line.group] * 4 })} />
        }}
        ListHeaderComponent={
          <View style={styles.summary}>
            <StorageBar />
            <QueueWait />
          </View>
        }
        ListEmptyComponent={
          lines && (
            <EmptyState icon="arrow-down-circle-outline" title={t('downloads.empty')} hint={t('downloads.emptyHint')}>
              {hasFeeds && <Button mode="contained" {...pack} />}
            </EmptyState>
          )
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: 16, paddingVertical: 8, gap: 12 } })
