import { type ErrorBoundaryProps, usePathname } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/src/components/controls/buttons'
import { EmptyState } from '@/src/components/EmptyState'
import { Dialog } from '@/src/components/overlays/dialogs'
import { ProblemText } from '@/src/components/Problem'
import { Progress } from '@/src/components/Progress'
import { useFormat } from '@/src/context/Interface'
import { closeOverlay } from '@/src/context/overlays'
import { useBackupTime, useExportErrorLog, useRepair } from '@/src/hooks/trouble'
import { useGoHome } from '@/src/hooks/useGoHome'
import type { Recovery } from '@/src/types/records'
import { problemOf } from '@/src/utils/failure'

/** Says what a library that is rebuilt may lack. */
function useLossWarning(backupAt: number | null | undefined): string | false {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    backupAt !== undefined &&
    (backupAt === null ? t('startup.noBackup') : t('startup.mayBeMissing', { date: format.dateAndTime(backupAt) }))
  )
}

function Failed({ title, error, retry, children }: ErrorBoundaryProps & { title: string; children?: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const [repair, exportErrorLog] = [useRepair(), useExportErrorLog()]
  // There may be no snackbar to show it in.
  const [ownError, setOwnError] = useState<unknown>()
  const problem = problemOf(error)
  const isDamaged = problem.code === 'damagedDatabase'
  const backupAt = useBackupTime()
  const warning = useLossWarning(backupAt)
  const texts = isDamaged
    ? { title: format.reason(problem), hint: [backupAt && t('startup.repairHint'), warning].filter(Boolean).join('\n') }
    : { title, hint: [problem.code !== 'unexpected' && format.reason(problem), t('startup.nothingLost')].filter(Boolean).join('\n') }
  return (
    <View style={styles.screen}>
      <EmptyState icon="alert-circle-outline" {...texts}>
        {isDamaged && (
          <Button mode="contained" icon="wrench-outline" label={t('startup.repair')} onPress={() => repair().catch(setOwnError)} />
        )}
        <Button mode={isDamaged ? 'outlined' : 'contained'} icon="refresh" label={t('common.retry')} onPress={retry} />
        {children}
        <Button label={t('about.errorLog')} onPress={() => exportErrorLog().catch(setOwnError)} />
        {!!ownError && <ProblemText error={ownError} />}
      </EmptyState>
    </View>
  )
}

export function StartupFailedScreen(props: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation()
  return <Failed {...props} title={t('startup.failed')} />
}

export function RecoveringScreen({ share }: { share: number }): ReactNode {
  const { t } = useTranslation()
  return (
    <View style={styles.screen}>
      <EmptyState icon="backup-restore" title={t('startup.restoring')}>
        <Progress label={t('startup.restoring')} share={share || undefined} />
      </EmptyState>
    </View>
  )
}

export function RecoveredDialog({ isWhole, backupAt }: Recovery): ReactNode {
  const { t } = useTranslation()
  const message = [!isWhole && t('startup.restoredInPart'), useLossWarning(backupAt)].filter(Boolean).join('\n')
  return <Dialog title={t('startup.rebuilt')} message={message} closeLabel={t('common.done')} />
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

const styles = StyleSheet.create({ screen: { flex: 1, paddingTop: 48 } })
