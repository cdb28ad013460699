import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { IconAction } from '@/src/components/controls/buttons'
import { useDownloadAction } from '@/src/components/downloads/useDownloadAction'
import { Progress } from '@/src/components/Progress'
import { useDownloadProgress } from '@/src/hooks/downloads'
import type { Item } from '@/src/types/records'

export function DownloadButton({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const progress = useDownloadProgress(item.id)
  const iconColor = item.cachedState === 'failed' ? colors.error : item.hasMedia ? colors.primary : undefined
  return (
    <View>
      <IconAction {...useDownloadAction(item)} iconColor={iconColor} />
      {progress && (
        <View style={styles.progress}>
          <Progress label={t('downloads.state.active')} share={progress.share} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ progress: { position: 'absolute', bottom: 4, start: 10, end: 10, pointerEvents: 'none' } })
