import { type ErrorBoundaryProps, usePathname } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/src/components/controls/buttons'
import { EmptyState } from '@/src/components/EmptyState'
import { useFormat } from '@/src/context/Interface'
import { closeOverlay } from '@/src/context/overlays'
import { useGoHome } from '@/src/hooks/useGoHome'
import { problemOf } from '@/src/utils/failure'

function Failed({ title, error, retry, children }: ErrorBoundaryProps & { title: string; children?: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const problem = problemOf(error)
  const hint = [problem.code !== 'unexpected' && format.reason(problem), t('startup.nothingLost')].filter(Boolean).join('\n')
  return (
    <View style={styles.screen}>
      <EmptyState icon="alert-circle-outline" title={title} hint={hint}>
        <Button mode="contained" icon="refresh" label={t('common.retry')} onPress={retry} />
        {children}
      </EmptyState>
    </View>
  )
}

export function StartupFailedScreen(props: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation()
  return <Failed {...props} title={t('startup.failed')} />
}

/** Takes the place of a screen that threw, while the rest of the app carries on. */
export function CrashedScreen(props: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation()
  const goHome = useGoHome()
  const isHome = usePathname() === '/'
  return (
    <Failed {...props} title={t('problems.unexpected')}>
      {!isHome && <Button mode="outlined" icon="rss" label={t('feeds.title')} onPress={goHome} />}
    </Failed>
  )
}

/** Takes the place of everything when something outside the screens throws, such as a sheet. */
export function AppCrashedScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation()
  return (
    <Failed
      error={error}
      retry={() => {
        closeOverlay()
        return retry()
      }}
      title={t('problems.unexpected')}
    />
  )
}

const styles = StyleSheet.create({ screen: { flex: 1, paddingTop: 96 } })
