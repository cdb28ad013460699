import { useServices } from '@/src/context/Services'

import { useObserved } from './observed'

/** Null while no refresh is running. */
export function useRefreshProgress(): { done: number; total: number } | null {
  return useObserved(useServices().scheduler.refreshProgress)
}
