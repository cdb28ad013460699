import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator, ProgressBar } from 'react-native-paper'

import { useDirection, useFormat } from '@/src/context/Interface'
import { useRefreshProgress } from '@/src/hooks/useRefreshProgress'
import { factLine } from '@/src/locales/format'

import { Text } from './Text'

/** Without a share, the bar only shows that work is going on. */
export function Progress({ label, share }: { label: string; share?: number }): ReactNode {
  return (
    <View style={useDirection() === 'rtl' && styles.mirrored}>
      <ProgressBar aria-label={label} indeterminate={share === undefined} progress={share} style={styles.bar} />
    </View>
  )
}

export function CountedProgress({ label, done, total }: { label: string; done: number; total: number }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <View style={styles.counted}>
      <Text tone="onSurfaceVariant">{factLine(label, t('units.partOf', { part: format.number(done), whole: format.number(total) }))}</Text>
      <Progress label={label} share={total && done / total} />
    </View>
  )
}

/** Shows the refresh that is running. */
export function RefreshProgress(): ReactNode {
  const { t } = useTranslation()
  const progress = useRefreshProgress()
  return progress && <CountedProgress label={t('feeds.refreshing')} {...progress} />
}

export function Spinner(): ReactNode {
  const { t } = useTranslation()
  return <ActivityIndicator aria-label={t('common.loading')} />
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  bar: { borderRadius: 2 },
  counted: { gap: 6, alignSelf: 'stretch' }
})
