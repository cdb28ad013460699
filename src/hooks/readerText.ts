import { useQuery, useQueryClient } from '@tanstack/react-query'

import { useServices } from '@/src/context/Services'
import { storedPictures } from '@/src/core/db/files'
import type { ShownText } from '@/src/core/library/reading'
import { type TextStatus, textStatus } from '@/src/core/library/textStatus'
import { Failure, problemOf } from '@/src/utils/failure'

import { useDownloadSummary } from './downloads'
import { useIsOffline } from './observed'
import { useAttempt } from './useAttempt'
import { useStored } from './useStored'

interface TextChoice {
  status: TextStatus
  isLoadingFull: boolean
  showFull(): void
  showFeedText(): void
}

const keyOf = (itemId: string): string[] => ['shownText', itemId]

/**
 * An item's text for the Reader: undefined while loading, and null when the item is gone.
 * It is read once and changes only on request, never because a download has finished.
 */
export function useShownText(itemId: string): ShownText | null | undefined {
  const { reader } = useServices()
  return useQuery({ queryKey: keyOf(itemId), queryFn: () => reader.textToShow(itemId), structuralSharing: false, throwOnError: true }).data
}

/** The choice between the feed's text and the full article, which a feed's setting can make at once. */
export function useTextChoice(shown: ShownText, isCurrent = true): TextChoice {
  const { reader, articles } = useServices()
  const client = useQueryClient()
  const attempt = useAttempt()
  const isOffline = useIsOffline()
  const { item, shape, opensFullArticle, isDownloaded } = shown
  const download = useDownloadSummary(item.id)
  const show = (text: ShownText | null): void => void client.setQueryData(keyOf(item.id), text)

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['fullText', item.id],
    // Opening a saved link asks for its page, and not for its neighbours'.
    enabled: opensFullArticle && !isOffline && (isCurrent || item.feedId !== null),
    async queryFn() {
      const stored = await reader.textToShow(item.id)
      const isSettled = !stored || stored.isFull || (stored.isDownloaded && !isDownloaded && !!shape.pageUrl)
      const text = !isSettled && (await articles.loadFullText(item)) ? await reader.textToShow(item.id) : stored
      if (text?.isFull !== false) show(text)
      return { isAllThereIs: !text?.isFull }
    }
  })
  const loadProblem = error && problemOf(error)
  const status = textStatus(shown, { isOffline, download, loadProblem, isLoading: isFetching, isAllThereIs: !!data?.isAllThereIs })

  /** Under a text that looks whole the page says nothing, so there a snackbar tells the outcome. */
  async function loadFull(): Promise<void> {
    const needsSnackbar = status.kind === 'whole'
    const result = await refetch({ cancelRefetch: false, throwOnError: needsSnackbar })
    if (needsSnackbar && result.data?.isAllThereIs) throw new Failure('noArticle')
  }

  return {
    status,
    isLoadingFull: isFetching,
    showFull: () => attempt(loadFull()),
    showFeedText: () => attempt(reader.textToShow(item.id, 'feed').then(show))
  }
}

/** How many of the pictures in a text are not on the device. */
export function useMissingPictures({ item, isFull, imageUrls }: ShownText): number {
  const stored = useStored(['storedPictures', item.id, isFull], ['downloads'], async (db) => {
    return imageUrls.length - (imageUrls.length && (await storedPictures(db, imageUrls)).length)
  })
  return stored ?? 0
}
