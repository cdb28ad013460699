import { useState } from 'react'

import { useServices } from '@/src/context/Services'
import { checkedFolderName } from '@/src/core/feeds/folders'
import type { ImportChoice, ImportPreview, ImportSummary } from '@/src/types/imports'
import type { SiteLogin } from '@/src/types/records'

import { useAttempt } from './useAttempt'
import { type Task, useTask } from './useTask'

const PROGRESS_STEPS = 50

/** Gives null when the user picks nothing. */
export function usePickImportFile(): Task<void, ImportPreview | null> {
  return useTask(useServices().imports.previewFile)
}

export function useFetchImportFile(address: string): Task<SiteLogin | undefined, ImportPreview> {
  const { imports } = useServices()
  return useTask((login: SiteLogin | undefined) => imports.previewAddress(address, login))
}

/** Gives a function that tidies the name of a folder yet to be made, and throws at one that will not do. */
export function useFolderName(): (typed: string) => string {
  return checkedFolderName
}

/** Stores what was ticked, and then starts to fetch the new feeds. */
export function useImport(): Task<ImportChoice, ImportSummary> & { share: number } {
  const { imports, scheduler } = useServices()
  const attempt = useAttempt()
  const [share, setShare] = useState(0)
  const task = useTask(async (choice: ImportChoice) => {
    const summary = await imports.add(choice, (exact) => setShare(Math.floor(exact * PROGRESS_STEPS) / PROGRESS_STEPS))
    attempt(scheduler.refreshDue())
    return summary
  })
  return { ...task, share }
}
