import { infiniteQueryOptions, keepPreviousData, type QueryClient, useInfiniteQuery } from '@tanstack/react-query'
import { useFocusEffect } from 'expo-router'
import { useCallback, useEffect, useId, useRef, useState } from 'react'

import { useServices } from '@/src/context/Services'
import { departedIds, lastArrival } from '@/src/core/db/lists'
import type { Services } from '@/src/core/services'
import type { Cursor, ListedItem, ListQuery } from '@/src/types/lists'

import { useStored } from './useStored'

/** One visit to a list. Its order is frozen, so rows that are read meanwhile stay where they are. */
export interface ItemListState {
  source: ListQuery
  /** Undefined until the first page has loaded. */
  items: ListedItem[] | undefined
  pageCount: number
  /** Null once the last page has loaded. */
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

/** A visit's pages. The Reader shares them, so the rows that it swipes on to are in the list afterwards. */
export const pagesOf = ({ db, library }: Services, key: string, source: ListQuery) =>
  infiniteQueryOptions({
    queryKey: ['list', key],
    queryFn: async ({ pageParam }) => ({ key, source, arrivedBy: await lastArrival(db), ...(await library.page(source, pageParam)) }),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.next
  })

/** Reloads each open list that has loaded rows since a time, and so lacks those that have now come back. */
export function reloadLists(client: QueryClient, loadedSince: number): Promise<void> {
  return client.invalidateQueries({ queryKey: ['list'], predicate: ({ state }) => state.dataUpdatedAt >= loadedSince })
}

/** Nothing is loaded until the source `isKnown`. */
export function useItemList(source: ListQuery, isKnown = true): ItemListState {
  const services = useServices()
  const [visit, setVisit] = useState(0)
  const key = JSON.stringify([useId(), visit, source])
  const { data, error, isPlaceholderData, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    ...pagesOf(services, key, source),
    enabled: isKnown,
    placeholderData: keepPreviousData
  })
  const shown = data?.pages[0] ?? { key, source, arrivedBy: 0 }
  // An item whose title is edited during the visit can come round again on a later page.
  const distinct = data && new Map(data.pages.flatMap(({ items }) => items.map((item) => [item.id, item] as const)))
  const departed = useStored(['departed', shown.key], ['removals', 'mutes'], async (db) => ({
    key: shown.key,
    ids: await departedIds(db, shown.source, [...(distinct?.keys() ?? [])])
  }))
  const gone = new Set(departed?.key === shown.key ? departed.ids : [])
  // A saved link that goes may have become its feed's item, which has to take its place.
  const lostLinks = [...gone].filter((id) => distinct?.get(id)?.feedId === null).join()
  useEffect(() => void (lostLinks && refetch()), [lostLinks, refetch])

  return {
    source: shown.source,
    key: shown.key,
    arrivedBy: shown.arrivedBy,
    items: distinct && [...distinct.values()].filter(({ id }) => !gone.has(id)),
    pageCount: data?.pages.length ?? 0,
    next: data?.pages.at(-1)?.next ?? null,
    isOutdated: isPlaceholderData,
    error,
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
    restart: () => setVisit((count) => count + 1),
    reload: refetch
  }
}

/** For lists whose members change on other screens. */
export function useReloadOnReturn({ reload }: ItemListState): void {
  const wasLeft = useRef(false)
  useFocusEffect(
    useCallback(() => {
      if (wasLeft.current) reload()
      return () => void (wasLeft.current = true)
    }, [reload])
  )
}
