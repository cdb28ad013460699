import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/src/components/controls/buttons'
import { EmptyState } from '@/src/components/EmptyState'
import { useFormat } from '@/src/context/Interface'
import { closeOverlay } from '@/src/context/overlays'
import { problemOf } from '@/src/utils/failure'

function Failed({ title, error, retry }: ErrorBoundaryProps & { title: string }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const problem = problemOf(error)
  const hint = [problem.code !== 'unexpected' && format.reason(problem), t('startup.nothingLost')].filter(Boolean).join('\n')
  return (
    <View style={styles.screen}>
      <EmptyState icon="alert-circle-outline" title={title} hint={hint}>
        <Button mode="contained" icon="refresh" label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </View>
  )
}

export function StartupFailedScreen(props: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation()
  return <Failed {...props} title={t('startup.failed')} />
}

/** Takes the place of a screen that threw. */
export function CrashedScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation()
  return <Failed error={error} retry={() => (closeOverlay(), retry())} title={t('problems.unexpected')} />
}

const styles = StyleSheet.create({ screen: { flex: 1, paddingTop: 96 } })
