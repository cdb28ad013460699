import type { FlashListRef } from '@shopify/flash-list'
import { type RefObject, useEffect, useRef } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

/** Keeps a list's current row in view as it moves on, unless the user has scrolled away from it. Null follows nothing. */
export function useFollowing(list: RefObject<FlashListRef<unknown> | null>, current: number | null): void {
  const animated = !useReducedMotion()
  const previous = useRef(current)

  useEffect(() => {
    const last = previous.current
    previous.current = current
    if (current === null || current === last || !list.current) return
    const { startIndex, endIndex } = list.current.computeVisibleIndices()
    const wasInView = last === null || (last >= startIndex && last <= endIndex)
    const isNearEdge = last === null ? current > 0 : current < startIndex || current >= endIndex - 1
    if (wasInView && isNearEdge) void list.current.scrollToIndex({ index: current, viewPosition: 0.4, animated })
  }, [list, current, animated])
}
