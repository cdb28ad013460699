import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query'
import { useFocusEffect } from 'expo-router'
import { useCallback, useId, useState } from 'react'

import { useServices } from '@/src/context/Services'
import { departedIds, lastArrival } from '@/src/core/db/lists'
import type { Cursor, ListedItem, ListQuery } from '@/src/types/lists'

import { useStored } from './useStored'

/** One visit to a list. Its order is frozen, so rows that are read meanwhile stay where they are. */
export interface ItemListState {
  source: ListQuery
  /** Undefined until the first page has loaded. */
  items: ListedItem[] | undefined
  next: Cursor | null
  /** Differs for each visit and source. */
  key: string
  /** Items that arrived after this are not in the list. */
  arrivedBy: number
  /** The items are still those of the last source or visit. */
  isOutdated: boolean
  error: Error | null
  loadMore(): void
  /** Starts a new visit, from the top. */
  restart(): void
  /** Loads the same pages again, keeping the scroll position. */
  reload(): unknown
}

export function useItemList(source: ListQuery): ItemListState {
  const { db, library } = useServices()
  const [visit, setVisit] = useState(0)
  const key = JSON.stringify([useId(), visit, source])
  const { data, error, isPlaceholderData, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['list', key],
    queryFn: async ({ pageParam }) => ({ key, source, arrivedBy: await lastArrival(db), ...(await library.page(source, pageParam)) }),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData
  })
  const first = data?.pages[0]
  // An item that is read during the visit can come round again on a later page.
  const distinct = data && new Map(data.pages.flatMap(({ items }) => items.map((item) => [item.id, item] as const)))
  const removed = useStored(['removed', key], ['removals', 'mutes'], () => departedIds(db, source, [...(distinct?.keys() ?? [])]))
  const removedIds = new Set(removed)

  return {
    source: first?.source ?? source,
    items: distinct && [...distinct.values()].filter(({ id }) => !removedIds.has(id)),
    next: data?.pages.at(-1)?.next ?? null,
    key: first?.key ?? key,
    arrivedBy: first?.arrivedBy ?? 0,
    isOutdated: isPlaceholderData,
    error,
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
    restart: () => setVisit((count) => count + 1),
    reload: refetch
  }
}

/** For lists whose members change on other screens. */
export function useReloadOnReturn({ reload }: ItemListState): void {
  useFocusEffect(useCallback(() => void reload(), [reload]))
}
