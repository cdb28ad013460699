import { type ComponentType, createContext } from 'react'

import type { PageViewProps, VideoViewProps } from '@/src/types/views'

import { useProvided } from './useProvided'

/** The parts of the device that draw. */
export interface Views {
  Page: ComponentType<PageViewProps>
  Video: ComponentType<VideoViewProps>
}

export const ViewsContext = createContext<Views | null>(null)

export const useViews = (): Views => useProvided(ViewsContext)
