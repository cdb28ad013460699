import { useServices } from '@/src/context/Services'
import { checkedFolderName } from '@/src/core/feeds/folders'
import type { ImportChoice, ImportPreview, ImportSummary } from '@/src/types/imports'
import type { SiteLogin } from '@/src/types/records'

import { useAttempt } from './useAttempt'
import { type LongTask, type Task, useLongTask, useTask } from './useTask'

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
export function useImport(): LongTask<ImportChoice, ImportSummary> {
  const { imports, scheduler } = useServices()
  const attempt = useAttempt()
  return useLongTask(async (choice: ImportChoice, onProgress) => {
    const summary = await imports.add(choice, onProgress)
    attempt(scheduler.refreshDue())
    return summary
  })
}
