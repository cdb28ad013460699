import { useQuery } from '@tanstack/react-query'

import { useServices } from '@/src/context/Services'
import { downloadSummaries } from '@/src/core/db/downloadLists'
import { packedIds, type PackStatus, packStatus } from '@/src/core/db/pack'
import type { Packer } from '@/src/core/offline/packer'
import type { DownloadSummary, PackPlan } from '@/src/types/downloads'
import type { FeedScope } from '@/src/types/lists'

import { useSettings } from './observed'
import { useStored } from './useStored'

/** How the last pack stands now. Null when nothing of it is left. */
export function usePackStatus(): PackStatus | null | undefined {
  return useStored(['pack'], ['items', 'removals'], packStatus)
}

/** Refreshes a scope and plans a pack of it. There is a plan at once, and another when the refresh has ended. */
export function usePackPlan(scope: FeedScope): { plan: PackPlan | undefined; isRefreshing: boolean } {
  const { packer } = useServices()
  const [{ packHours, packContents }] = useSettings()
  const isRefreshing = useQuery({ queryKey: ['packRefresh', scope], queryFn: () => packer.refresh(scope).then(() => null) }).isPending
  return { isRefreshing, plan: useStored(['packPlan', scope, packHours, packContents, isRefreshing], [], () => packer.plan(scope)) }
}

export function usePackCommands(): Pick<Packer, 'start' | 'retry' | 'stop' | 'dismissReport'> & { pendingIds(): Promise<string[]> } {
  const { db, packer } = useServices()
  return { ...packer, pendingIds: () => packedIds(db, ['pending']) }
}

/** The first of the pack's items that did not arrive whole. */
export function usePackShortfalls(limit: number): DownloadSummary[] {
  const shortfalls = useStored(['packShortfalls', limit], ['downloads'], async (db) =>
    downloadSummaries(db, (await packedIds(db, ['failed', 'summaryOnly', 'incomplete'])).slice(0, limit))
  )
  return shortfalls ?? []
}
