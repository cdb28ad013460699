import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { ROW_PICTURE } from './ItemRow'

const LINE_WIDTHS = ['92%', '70%', '36%'] as const

export function SkeletonRows(): ReactNode {
  const { t } = useTranslation()
  const shade = { backgroundColor: useTheme().colors.elevation.level2 }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.rows}>
      {Array.from({ length: 8 }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[ROW_PICTURE, shade]} />
          <View style={styles.lines}>
            {LINE_WIDTHS.map((width) => (
              <View key={width} style={[styles.line, { width }, shade]} />
            ))}
          </View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  rows: { flex: 1, gap: 1, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  lines: { flex: 1, padding: 14, gap: 12 },
  line: { height: 14, borderRadius: 7 }
})
