import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { Text } from '@/src/components/Text'
import { useFormat } from '@/src/context/Interface'
import { storageUsed } from '@/src/core/db/files'
import { useSettings } from '@/src/hooks/observed'
import { useStored } from '@/src/hooks/useStored'
import { factLine } from '@/src/locales/format'
import { layout } from '@/src/theme/layout'
import { MEGABYTE } from '@/src/utils/limits'

export function StorageBar(): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const format = useFormat()
  const [{ cacheLimitMb }] = useSettings()
  const { articleBytes = 0, episodeBytes = 0, totalBytes = 0 } = useStored(['storage'], ['downloads'], storageUsed) ?? {}
  const limit = cacheLimitMb * MEGABYTE
  const parts = [
    { label: t('downloads.articles'), bytes: articleBytes, backgroundColor: colors.primary },
    { label: t('downloads.episodes'), bytes: episodeBytes, backgroundColor: colors.tertiary }
  ]

  return (
    <View style={[styles.card, { backgroundColor: colors.elevation.level1 }]}>
      <View>
        <Text tone="onSurfaceVariant">{t('downloads.storage')}</Text>
        <Text variant="titleLarge">{t('units.partOf', { part: format.bytes(totalBytes), whole: format.bytes(limit) })}</Text>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
        {parts.map(
          ({ label, bytes, backgroundColor }) =>
            bytes > 0 && (
              <View key={label} style={[styles.part, { backgroundColor, width: `${(bytes / Math.max(limit, totalBytes)) * 100}%` }]} />
            )
        )}
      </View>
      <View style={styles.legend}>
        {parts.map(({ label, bytes, backgroundColor }) => (
          <View key={label} style={[layout.row, styles.entry]}>
            <View style={[styles.dot, { backgroundColor }]} />
            <Text tone="onSurfaceVariant">{factLine(label, format.bytes(bytes))}</Text>
          </View>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: 20, padding: 16, gap: 12 },
  bar: { flexDirection: 'row', height: 10, borderRadius: 5, overflow: 'hidden', gap: 2 },
  part: { minWidth: 6 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, rowGap: 4 },
  entry: { gap: 8 },
  dot: { width: 10, height: 10, borderRadius: 5 }
})
