import type { FlashListRef } from '@shopify/flash-list'
import { useIsFocused } from 'expo-router'
import { useScrollToTop } from 'expo-router/react-navigation'
import { type RefObject, useEffect, useEffectEvent, useRef } from 'react'

import { useMarks } from '@/src/hooks/marks'
import { useSettings } from '@/src/hooks/observed'
import type { ItemListState } from '@/src/hooks/useItemList'
import { swipedTo } from '@/src/hooks/useReaderOrder'
import { isFeedScope } from '@/src/utils/scopeKey'

import { isItem, type Line } from './lines'

type View = RefObject<FlashListRef<Line> | null>

/** Brings into view the row that the Reader was swiped on to, and rows that a reload puts ahead of the rest. */
export function useListPlace(view: View, { key, items }: ItemListState, lines: Line[]): void {
  useScrollToTop(view)

  const isFocused = useIsFocused()
  const followReader = useEffectEvent(() => {
    const place = swipedTo.get()
    if (place?.listKey !== key || !view.current) return
    swipedTo.set(null)
    const index = lines.findIndex(({ id }) => id === place.itemId)
    const { startIndex, endIndex } = view.current.computeVisibleIndices()
    if (index <= startIndex || index >= endIndex) void view.current.scrollToIndex({ index, viewPosition: 0.3 })
  })
  useEffect(() => void (isFocused && followReader()), [isFocused])

  const before = useRef({ key, items })
  useEffect(() => {
    const earlier = before.current.key === key ? before.current.items : undefined
    before.current = { key, items }
    if (earlier?.length && items?.length && !earlier.some(({ id }) => id === items[0].id)) {
      void view.current?.scrollToIndex({ index: 0, viewOffset: -view.current.getFirstItemOffset() })
    }
  }, [view, key, items])
}

/** Gives a function to call on scrolling. A row is marked once, so one that is then marked unread stays so. */
export function useMarkOnScroll(view: View, { key, source }: ItemListState, lines: Line[]): () => void {
  const [{ markOnScroll }] = useSettings()
  const { setRead } = useMarks()
  const passed = useRef({ key, ids: new Set<string>() })

  return () => {
    if (!markOnScroll || !isFeedScope(source.scope) || source.text !== undefined) return
    if (passed.current.key !== key) passed.current = { key, ids: new Set() }
    const { ids } = passed.current
    const above = lines.slice(0, Math.max(view.current?.getFirstVisibleIndex() ?? 0, 0))
    const fresh = above.flatMap((line) => (isItem(line) && !ids.has(line.id) ? line.id : []))
    fresh.forEach((id) => ids.add(id))
    if (fresh.length > 0) setRead(fresh, true)
  }
}
