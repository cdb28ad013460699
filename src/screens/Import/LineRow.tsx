import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, useTheme } from 'react-native-paper'

import { Row } from '@/src/components/controls/Row'
import { TickRow, type Ticks } from '@/src/components/controls/TickRow'
import { factLine } from '@/src/locales/format'
import { addressKey, siteName } from '@/src/utils/address'

import { canImport, type Entry, type Line } from './lines'

export function LineRow({ line, ticks }: { line: Line; ticks: Ticks<Entry> }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()

  if (line.kind === 'link') {
    const { title, url } = line.link
    return <TickRow label={title || url} labelLines={2} description={siteName(url)} values={[line.link]} ticks={ticks} />
  }

  if (line.kind === 'feed') {
    const { title, url, isSubscribed, episodes } = line.feed
    // Unnamed feeds of one site differ only in their addresses.
    const place = title === siteName(url) ? addressKey(url) : siteName(url)
    const source = isSubscribed ? t('problems.alreadySubscribed') : place
    const row = {
      label: title,
      labelLines: 2,
      description: episodes.length > 0 ? factLine(source, t('import.history', { count: episodes.length })) : source
    }
    return (
      <View style={styles.feed}>
        {canImport(line.feed) ? <TickRow {...row} values={[line.feed]} ticks={ticks} /> : <Row {...row} icon="check" />}
      </View>
    )
  }

  const label = line.kind === 'all' ? t('import.selectAll') : (line.name ?? t('folders.none'))
  const trailing = line.kind === 'folder' && line.name !== null && (
    <Icon source="folder-outline" size={20} color={colors.onSurfaceVariant} />
  )
  return (
    <View style={{ backgroundColor: colors.elevation.level1 }}>
      {line.entries.length > 0 ? (
        <TickRow label={label} trailing={trailing} values={line.entries} ticks={ticks} />
      ) : (
        <Row label={label} trailing={trailing} icon="check" />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ feed: { paddingStart: 16 } })
