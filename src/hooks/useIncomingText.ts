import { useQuery } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'

import { useServices } from '@/src/context/Services'
import { textOfShare } from '@/src/core/exchange/incomingLinks'

/** The address or words that a link, or another app's share, has brought to Add Source. */
export function useIncomingText(): string {
  const { sharer } = useServices()
  const { url = '', share } = useLocalSearchParams<{ url?: string; share?: string }>()
  const { data } = useQuery({
    queryKey: ['share', share],
    queryFn: () => textOfShare(sharer.takeIncoming()),
    enabled: !!share,
    // A share can be taken only once.
    staleTime: 'static'
  })
  return data ?? url
}
