import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useServices } from '@/src/context/Services'
import type { EpisodeProgress } from '@/src/core/offline/queue'
import { useObservedPart } from '@/src/hooks/observed'
import type { Item } from '@/src/types/records'

import { IconAction } from '../controls/buttons'
import { Progress } from '../Progress'
import { useDownloadAction } from './useItemActions'

export function useEpisodeProgress(itemId: string): (EpisodeProgress & { share: number | undefined }) | null {
  const progress = useObservedPart(useServices().downloads.progress, (current) => (current?.itemId === itemId ? current : null))
  return progress && { ...progress, share: progress.bytesTotal ? progress.bytesDone / progress.bytesTotal : undefined }
}

export function DownloadButton({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const progress = useEpisodeProgress(item.id)
  const iconColors = { none: undefined, queued: undefined, cached: colors.primary, failed: colors.error }
  return (
    <View>
      <IconAction {...useDownloadAction(item)} iconColor={iconColors[item.cachedState]} />
      {progress && (
        <View style={styles.progress}>
          <Progress label={t('downloads.state.active')} share={progress.share} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ progress: { position: 'absolute', bottom: 4, start: 10, end: 10, pointerEvents: 'none' } })
