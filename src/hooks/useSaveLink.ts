import { useServices } from '@/src/context/Services'
import type { SavedLinks } from '@/src/core/library/savedLinks'

export function useSaveLink(): SavedLinks['save'] {
  return useServices().savedLinks.save
}
