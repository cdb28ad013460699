import { createContext } from 'react'

import type { Runtime } from '@/src/core/services'

import { useProvided } from './useProvided'

/** What there is of the app even when its services could not start. */
export const RuntimeContext = createContext<Runtime | null>(null)

export const useRuntime = (): Runtime => useProvided(RuntimeContext)
