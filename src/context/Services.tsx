import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { createContext, type ReactNode, useEffect, useState } from 'react'

import type { Services } from '@/src/core/services'

import { invalidateOnChange } from './invalidation'
import { useProvided } from './useProvided'

const ServicesContext = createContext<Services | null>(null)

export const useServices = (): Services => useProvided(ServicesContext)

// Queries read the local database, so they neither wait for a network nor go stale with time.
const defaultOptions = {
  queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
  mutations: { networkMode: 'always', gcTime: 0 }
} as const

export function ServicesProvider({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  const [client] = useState(() => new QueryClient({ defaultOptions }))
  useEffect(() => invalidateOnChange(services, client), [services, client])
  useEffect(() => services.scheduler.runInForeground(), [services])

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </ServicesContext>
  )
}
