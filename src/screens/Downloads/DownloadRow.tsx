import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { IconAction } from '@/src/components/controls/buttons'
import { Row } from '@/src/components/controls/Row'
import { useDownloadActions } from '@/src/components/downloads/useDownloadAction'
import { canRetry, useShortfall } from '@/src/components/downloads/useShortfall'
import { useItemFacts } from '@/src/components/items/useItemFacts'
import { ItemArtwork } from '@/src/components/Picture'
import { Progress } from '@/src/components/Progress'
import { Text } from '@/src/components/Text'
import { useFormat } from '@/src/context/Interface'
import { useDownloadProgress } from '@/src/hooks/downloads'
import { factLine } from '@/src/locales/format'
import type { DownloadSummary } from '@/src/types/downloads'

export function DownloadRow({ download, isActive }: { download: DownloadSummary; isActive: boolean }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const { id, kind, cachedState, sourceName } = download
  const progress = useDownloadProgress(id)
  const { retry, cancel, remove } = useDownloadActions([id])
  const shortfall = useShortfall()(download)
  const { bytesDone, bytesTotal } = progress ?? download
  const isUnfinished = cachedState === 'queued' || cachedState === 'failed'
  const size = bytesTotal
    ? t('units.partOf', { part: format.bytes(bytesDone), whole: format.bytes(bytesTotal) })
    : bytesDone > 0 && format.bytes(bytesDone)
  const plays = kind === 'episode' && (download.hasMedia || isUnfinished)

  return (
    <View role="article">
      <Row
        label={useItemFacts(download).title}
        labelLines={2}
        description={factLine(sourceName, size, cachedState === 'textOnly' && t('downloads.state.textOnly'))}
        leading={<ItemArtwork item={download} size={48} />}
        onPress={() => router.navigate({ pathname: plays ? '/player/[id]' : '/reader/[id]', params: { id } })}
        buttons={
          <>
            {canRetry(download) && <IconAction {...retry} icon="refresh" />}
            {isUnfinished ? <IconAction {...cancel} icon="close" /> : <IconAction {...remove} icon="delete-outline" />}
          </>
        }>
        {!!shortfall && <Text tone={cachedState === 'failed' ? 'error' : 'onSurfaceVariant'}>{shortfall}</Text>}
        {isActive && (
          <View style={styles.progress}>
            <Progress label={t('downloads.state.active')} share={progress?.share} />
          </View>
        )}
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({ progress: { marginTop: 6 } })
