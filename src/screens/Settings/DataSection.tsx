import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Row } from '@/src/components/controls/Row'
import { ConfirmDialog } from '@/src/components/overlays/dialogs'
import { Progress } from '@/src/components/Progress'
import { Section, TaskRow } from '@/src/components/settings/rows'
import { useFormat } from '@/src/context/Interface'
import { showNotice, showOverlay } from '@/src/context/overlays'
import type { CheckedBackup } from '@/src/core/exchange/backup/backups'
import { useAutomaticBackupTime, useExportBackup, useExportOpml, usePickBackup, useRestore } from '@/src/hooks/backups'

export function DataSection(): ReactNode {
  const { t, i18n } = useTranslation()
  const format = useFormat()
  const [exportOpml, exportBackup] = [useExportOpml(), useExportBackup()]
  const [picking, restoring] = [usePickBackup(), useRestore()]
  const automaticTime = useAutomaticBackupTime()
  // The file is not being checked for as long as the picker is open.
  const running = restoring.isRunning ? restoring : picking.isRunning && picking.share > 0 && picking

  function confirm(backup: CheckedBackup | 'automatic', madeAt: number | null): void {
    const made = madeAt !== null && t('settings.backupMade', { date: format.date(madeAt) })
    showOverlay(
      <ConfirmDialog
        title={t('settings.restoreTitle')}
        message={[made, t('settings.restoreWarning')].filter(Boolean).join('\n\n')}
        label={t('settings.restore')}
        // The backup may have changed the language since this was rendered.
        onConfirm={() => restoring.start(backup, () => showNotice(i18n.t('settings.restored')))}
      />
    )
  }

  return (
    <Section title={t('settings.data')}>
      <Row label={t('settings.importOpml')} description={t('settings.importOpmlHint')} onPress={() => router.navigate('/import')} />
      <TaskRow label={t('settings.exportOpml')} description={t('settings.exportOpmlHint')} task={exportOpml} />
      <TaskRow label={t('settings.backup')} description={t('settings.backupHint')} task={exportBackup} />
      <Row
        label={t('settings.restore')}
        description={t('settings.restoreHint')}
        onPress={() => running || picking.start(undefined, (backup) => backup && confirm(backup, backup.madeAt))}
      />
      {!!automaticTime && (
        <Row
          label={t('settings.automaticBackup')}
          description={t('settings.automaticBackupHint', { date: format.dateAndTime(automaticTime) })}
          onPress={() => running || confirm('automatic', automaticTime)}
        />
      )}
      {running && (
        <View style={styles.progress}>
          <Progress label={t('settings.restore')} share={running.share} />
        </View>
      )}
    </Section>
  )
}

const styles = StyleSheet.create({ progress: { paddingHorizontal: 16, paddingVertical: 8 } })
