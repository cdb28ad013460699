import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { KeepUnreadRow } from '@/src/components/settings/KeepUnreadRow'
import { Text } from '@/src/components/Text'
import { useFormat } from '@/src/context/Interface'
import { useLibraryBytes, useStorageUsed } from '@/src/hooks/downloads'
import { useSettings } from '@/src/hooks/observed'
import { factLine } from '@/src/locales/format'
import { layout } from '@/src/theme/layout'
import { MEGABYTE } from '@/src/utils/limits'

const LARGE_LIBRARY = 200 * MEGABYTE

export function StorageBar(): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const format = useFormat()
  const [{ cacheLimitMb }] = useSettings()
  const storage = useStorageUsed()
  const libraryBytes = useLibraryBytes()
  if (!storage || libraryBytes === undefined) return null

  const { articleBytes, episodeBytes, totalBytes } = storage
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
        <Text tone="onSurfaceVariant">{factLine(t('downloads.library'), format.bytes(libraryBytes))}</Text>
      </View>
      {libraryBytes > LARGE_LIBRARY && (
        <View style={styles.offer}>
          <KeepUnreadRow />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: 24, padding: 16, gap: 12 },
  bar: { flexDirection: 'row', height: 10, borderRadius: 5, overflow: 'hidden', gap: 2 },
  part: { minWidth: 6 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, rowGap: 4 },
  offer: { marginHorizontal: -16, marginBottom: -8 },
  entry: { gap: 8 },
  dot: { width: 10, height: 10, borderRadius: 5 }
})
