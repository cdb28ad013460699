import type { DownloadSummary } from '@/src/types/downloads'
import type { Problem } from '@/src/types/records'

import type { ShownText } from './reading'

/** What there is beyond the text that the Reader shows. */
export type TextStatus =
  /** Nothing, as far as is known. */
  | { kind: 'whole' }
  | { kind: 'fullIsStored' }
  | { kind: 'fullCanLoad' }
  | { kind: 'notDownloaded' }
  /** The page was asked, and has no more. */
  | { kind: 'nothingMore' }
  | { kind: 'summaryOnly'; problem: Problem | null }

interface Circumstances {
  isOffline: boolean
  isLoading: boolean
  /** Why the last try from the Reader failed. */
  loadProblem: Problem | null
  /** That try found the story on its page, and no longer than in the feed. */
  isAllThereIs: boolean
  download: Pick<DownloadSummary, 'cachedState' | 'error'> | null
}

export function textStatus(shown: ShownText, { isOffline, isLoading, loadProblem, isAllThereIs, download }: Circumstances): TextStatus {
  const { kind, pageUrl } = shown.shape
  if (shown.isFull) return { kind: 'whole' }
  if (shown.hasFullText) return { kind: 'fullIsStored' }
  if (isLoading) return { kind: 'fullCanLoad' }
  if (shown.isDownloaded || shown.item.kind === 'episode' || kind === 'video' || (!pageUrl && kind !== 'teaser')) return { kind: 'whole' }
  if (isAllThereIs) return { kind: 'nothingMore' }
  if (download?.cachedState === 'cached' || download?.cachedState === 'incomplete') return { kind: 'fullIsStored' }
  if (isOffline) return { kind: 'notDownloaded' }
  if (!pageUrl) return { kind: 'summaryOnly', problem: null }
  const problem = loadProblem ?? (download?.cachedState === 'summaryOnly' ? download.error : null)
  // A summary that was kept because it was read has never had its page tried.
  return problem && problem.code !== 'noPage' ? { kind: 'summaryOnly', problem } : { kind: 'fullCanLoad' }
}
