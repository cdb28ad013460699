import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import type { Article } from '@/src/core/articles/sanitize'
import { useServices } from '@/src/context/Services'
import type { ReaderContent } from '@/src/core/library/reading'

export interface ShownText {
  content: ReaderContent
  /** The full text or the feed's. */
  article: Article
  wasOnline: boolean
}

interface TextChoice {
  /** Undefined while loading, and null when the item is gone. */
  shown: ShownText | null | undefined
  isLoadingFull: boolean
  showFull(): void
  showFeedText(): void
}

/** An item's text for the Reader. It is read once and changes only on request, never because a download has finished. */
export function useShownText(itemId: string, isWanted = true): TextChoice {
  const { reader, articles, network, errors } = useServices()
  const client = useQueryClient()
  const queryKey = ['shownText', itemId]

  async function read(): Promise<ShownText | null> {
    const content = await reader.contentOf(itemId)
    return content && { content, article: content.fullText ?? content.feedText, wasOnline: network.get() !== 'offline' }
  }

  const shown = useQuery({ queryKey, queryFn: read, enabled: isWanted, structuralSharing: false, throwOnError: true }).data
  const loadFull = useMutation({
    async mutationFn() {
      const stored = await read()
      return !stored || stored.content.fullText ? stored : articles.loadFullText(stored.content.item).then(read)
    },
    onSuccess: (text) => client.setQueryData(queryKey, text),
    onError: errors.emit
  })

  return {
    shown,
    isLoadingFull: loadFull.isPending,
    showFull: loadFull.mutate,
    showFeedText: () => client.setQueryData(queryKey, shown && { ...shown, article: shown.content.feedText })
  }
}
