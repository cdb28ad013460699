import { useServices } from '@/src/context/Services'
import type { CheckedBackup } from '@/src/core/exchange/backup/backups'

import { useAttempt } from './useAttempt'
import { useStored } from './useStored'
import { type LongTask, useLongTask } from './useTask'

/** If the work fails, a snackbar says why. */
function useReportedTask<Input, Result>(
  work: (input: Input, onProgress: (share: number) => void) => Promise<Result>
): LongTask<Input, Result> {
  const attempt = useAttempt()
  return useLongTask((input: Input, onProgress) => {
    const result = work(input, onProgress)
    attempt(result)
    return result
  })
}

export function useExportOpml(): () => Promise<void> {
  return useServices().opml.exportAll
}

export function useExportBackup(): () => Promise<void> {
  return useServices().backups.exportAll
}

/** Gives null when the user picks nothing. */
export function usePickBackup(): LongTask<void, CheckedBackup | null> {
  const { backups } = useServices()
  return useReportedTask((_, onProgress) => backups.pick(onProgress))
}

/** Merges a backup, and then starts to fetch the new feeds. */
export function useRestore(): LongTask<CheckedBackup | 'automatic', void> {
  const { backups, scheduler, errors } = useServices()
  return useReportedTask(async (backup, onProgress) => {
    await (backup === 'automatic' ? backups.restoreAutomatic(onProgress) : backups.restore(backup, onProgress))
    scheduler.refreshDue().catch(errors.emit)
  })
}

/** Null when there is no automatic backup. */
export function useAutomaticBackupTime(): number | null | undefined {
  return useStored(['automaticBackup'], ['backup'], useServices().backups.automaticTime)
}
