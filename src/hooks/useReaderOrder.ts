import { useInfiniteQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useEffect, useId, useState } from 'react'

import { useServices } from '@/src/context/Services'
import type { Cursor, ListQuery } from '@/src/types/lists'

import type { ItemListState } from './useItemList'

const LOOK_AHEAD = 25

interface Order {
  ids: string[]
  next: Cursor | null
  source: ListQuery | null
}

// A list's order is too long for a route's parameters.
let handedOver: Order = { ids: [], next: null, source: null }

export function openReader(itemId: string, { items = [], next, source }: ItemListState): void {
  handedOver = { ids: items.map(({ id }) => id), next, source }
  router.navigate({ pathname: '/reader/[id]', params: { id: itemId } })
}

/** The ids that the Reader swipes through: its list as it stood, going on into later pages as the end comes near. */
export function useReaderOrder(openedId: string, currentId: string): string[] {
  const { library } = useServices()
  const [{ source, ...start }] = useState<Order>(() =>
    handedOver.ids.includes(openedId) ? handedOver : { ids: [openedId], next: null, source: null }
  )
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['readerOrder', useId()],
    async queryFn({ pageParam }) {
      const page = source && (await library.page(source, pageParam))
      return { ids: page?.items.map(({ id }) => id) ?? [], next: page?.next ?? null }
    },
    initialData: { pages: [start], pageParams: [null] },
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.next
  })
  const ids = [...new Set(data.pages.flatMap((page) => page.ids))]
  const needsMore = hasNextPage && ids.length - ids.indexOf(currentId) < LOOK_AHEAD
  useEffect(() => void (needsMore && fetchNextPage({ cancelRefetch: false })), [needsMore, fetchNextPage, data])
  return ids
}
