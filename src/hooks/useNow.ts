import { useQuery } from '@tanstack/react-query'

import { useServices } from '@/src/context/Services'
import { MINUTE } from '@/src/utils/time'

/** The time, to the minute. */
export function useNow(): number {
  const { clock } = useServices()
  const read = (): number => Math.floor(clock.now() / MINUTE) * MINUTE
  return useQuery({
    queryKey: ['now'],
    meta: { topics: ['feeds', 'arrivals'] },
    queryFn: read,
    initialData: read,
    refetchInterval: MINUTE / 2
  }).data
}
