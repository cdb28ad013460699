import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { BackupContents } from '@/src/core/exchange/backup/format'
import { Row } from '@/src/components/controls/Row'
import { ConfirmDialog } from '@/src/components/overlays/dialogs'
import { Section, TaskRow } from '@/src/components/settings/rows'
import { showNotice, showOverlay } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'

export function DataSection(): ReactNode {
  const { t, i18n } = useTranslation()
  const { opml, backups, scheduler, errors } = useServices()
  const restoring = useMutation({
    async mutationFn(backup: BackupContents) {
      await backups.restore(backup)
      // The backup may have changed the language since this was rendered.
      showNotice(i18n.t('settings.restored'))
      scheduler.refreshDue().catch(errors.emit)
    },
    onError: errors.emit
  })

  async function pickBackup(): Promise<void> {
    const backup = await backups.pick()
    if (!backup) return
    showOverlay(
      <ConfirmDialog
        title={t('settings.restoreTitle')}
        message={t('settings.restoreWarning')}
        label={t('settings.restore')}
        onConfirm={() => restoring.mutate(backup)}
      />
    )
  }

  return (
    <Section title={t('settings.data')}>
      <Row label={t('settings.importOpml')} description={t('settings.importOpmlHint')} onPress={() => router.navigate('/import')} />
      <TaskRow label={t('settings.exportOpml')} description={t('settings.exportOpmlHint')} task={opml.exportAll} />
      <TaskRow label={t('settings.backup')} description={t('settings.backupHint')} task={backups.exportAll} />
      <TaskRow label={t('settings.restore')} description={t('settings.restoreHint')} task={pickBackup} isBusy={restoring.isPending} />
    </Section>
  )
}
