import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { IconAction } from '@/src/components/controls/buttons'
import { Row } from '@/src/components/controls/Row'
import { useEpisodeProgress } from '@/src/components/items/DownloadButton'
import { useDownloadAction } from '@/src/components/items/useItemActions'
import { useItemFacts } from '@/src/components/items/useItemFacts'
import { ItemArtwork } from '@/src/components/Picture'
import { Progress } from '@/src/components/Progress'
import { Text } from '@/src/components/Text'
import { useFormat } from '@/src/context/Interface'
import { useServices } from '@/src/context/Services'
import type { JobSummary } from '@/src/core/db/queue'
import { useAttempt } from '@/src/hooks/useAttempt'
import { factLine } from '@/src/locales/format'

export function JobRow({ job }: { job: JobSummary }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const { downloads } = useServices()
  const attempt = useAttempt()
  const transfer = useEpisodeProgress(job.id)
  const action = useDownloadAction(job)
  const { id, state, error, imageCount, imagesDone, imagesMissing } = job

  const isFetchingImages = state === 'done' && job.cachedState === 'queued'
  const partOf = (part: string, whole: string): string => t('units.partOf', { part, whole })
  const bytes = state === 'done' ? job.bytesDone : (transfer?.bytesDone ?? job.bytesTotal)
  const amount = isFetchingImages
    ? factLine(t('downloads.pictures'), partOf(format.number(imagesDone), format.number(imageCount)))
    : transfer?.bytesTotal
      ? partOf(format.bytes(transfer.bytesDone), format.bytes(transfer.bytesTotal))
      : factLine(job.sourceName, !!bytes && format.bytes(bytes))
  const trouble = imagesMissing > 0 ? t('downloads.picturesMissing', { count: imagesMissing }) : error && format.reason(error)

  return (
    <View role="article">
      <Row
        label={useItemFacts(job).title}
        labelLines={2}
        description={amount}
        leading={<ItemArtwork item={job} size={48} />}
        onPress={() => router.navigate({ pathname: job.enclosureUrl ? '/player/[id]' : '/reader/[id]', params: { id } })}
        buttons={
          <>
            {imagesMissing > 0 && (
              <IconAction icon="refresh" label={t('downloads.retry')} onPress={() => attempt(downloads.request([id]))} />
            )}
            <IconAction {...action} icon={state === 'failed' ? 'refresh' : job.cachedState === 'cached' ? 'delete-outline' : 'close'} />
            {state === 'failed' && (
              <IconAction icon="close" label={t('downloads.cancel')} onPress={() => attempt(downloads.remove([id]))} />
            )}
          </>
        }>
        {trouble && <Text tone="error">{trouble}</Text>}
        {(state === 'active' || isFetchingImages) && (
          <View style={styles.progress}>
            <Progress label={t('downloads.state.active')} share={isFetchingImages ? imagesDone / imageCount : transfer?.share} />
          </View>
        )}
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({ progress: { marginTop: 6 } })
