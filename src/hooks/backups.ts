import { useState } from 'react'

import { useServices } from '@/src/context/Services'
import type { CheckedBackup } from '@/src/core/exchange/backup/backups'

import { useStored } from './useStored'
import { type Task, useTask } from './useTask'

const PROGRESS_STEPS = 50

type LongTask<Input, Result> = Task<Input, Result> & { share: number }

/** If the work fails, a snackbar says why. */
function useLongTask<Input, Result>(work: (input: Input, onProgress: (share: number) => void) => Promise<Result>): LongTask<Input, Result> {
  const { errors } = useServices()
  const [share, setShare] = useState(0)
  const task = useTask((input: Input) => {
    setShare(0)
    const result = work(input, (exact) => setShare(Math.floor(exact * PROGRESS_STEPS) / PROGRESS_STEPS))
    result.catch(errors.emit)
    return result
  })
  return { ...task, share }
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
  return useLongTask((_, onProgress) => backups.pick(onProgress))
}

/** Merges a backup, and then starts to fetch the new feeds. */
export function useRestore(): LongTask<CheckedBackup | 'automatic', void> {
  const { backups, scheduler, errors } = useServices()
  return useLongTask(async (backup, onProgress) => {
    await (backup === 'automatic' ? backups.restoreAutomatic(onProgress) : backups.restore(backup, onProgress))
    scheduler.refreshDue().catch(errors.emit)
  })
}

/** Null when there is no automatic backup. */
export function useAutomaticBackupTime(): number | null | undefined {
  return useStored(['automaticBackup'], ['backup'], useServices().backups.automaticTime)
}
