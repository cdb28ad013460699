import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { type ComponentType, createContext, type ReactNode, useEffect, useState } from 'react'

import type { Services } from '@/src/core/services'
import type { PageViewProps, VideoViewProps } from '@/src/types/views'

import { invalidateOnChange } from './invalidation'
import { useProvided } from './useProvided'

/** The parts of the device that draw. */
export interface Views {
  Page: ComponentType<PageViewProps>
  Video: ComponentType<VideoViewProps>
}

const ServicesContext = createContext<{ services: Services; views: Views } | null>(null)

export const useServices = (): Services => useProvided(ServicesContext).services
export const useViews = (): Views => useProvided(ServicesContext).views

// Queries read the local database, so they neither wait for a network nor go stale with time.
const defaultOptions = {
  queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
  mutations: { networkMode: 'always', gcTime: 0 }
} as const

export function ServicesProvider({ services, views, children }: { services: Services; views: Views; children: ReactNode }): ReactNode {
  const [client] = useState(() => new QueryClient({ defaultOptions }))
  useEffect(() => invalidateOnChange(services, client), [services, client])
  useEffect(() => services.scheduler.runInForeground(), [services])

  return (
    <ServicesContext value={{ services, views }}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </ServicesContext>
  )
}
