import { useInfiniteQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useEffect, useState } from 'react'

import { useServices } from '@/src/context/Services'
import { createStore } from '@/src/utils/observable'

import { type ItemListState, pagesOf } from './useItemList'

const LOOK_AHEAD = 25

interface Order extends Pick<ItemListState, 'key' | 'source' | 'pageCount'> {
  ids: string[]
}

const NO_LIST: Order = { ids: [], key: '', source: { scope: { kind: 'all' }, sort: 'dateDesc' }, pageCount: 0 }

// A list's order is too long for a route's parameters.
let handedOver = NO_LIST

/** The item that the Reader has been swiped on to, for its list to return to. */
export const swipedTo = createStore<{ listKey: string; itemId: string } | null>(null)

export function openReader(itemId: string, { items = [], key, source, pageCount }: ItemListState): void {
  handedOver = { ids: items.map(({ id }) => id), key, source, pageCount }
  router.navigate({ pathname: '/reader/[id]', params: { id: itemId } })
}

/** Opens an item by itself, at one of its highlights or else where it was left. */
export function openReaderAt(itemId: string, highlight?: string): void {
  handedOver = NO_LIST
  router.navigate({ pathname: '/reader/[id]', params: { id: itemId, highlight } })
}

/** The ids that the Reader swipes through: its list as it stood, going on into later pages as the end comes near. */
export function useReaderOrder(openedId: string, currentId: string): string[] {
  const [start] = useState(() => (handedOver.ids.includes(openedId) ? handedOver : { ...NO_LIST, ids: [openedId] }))
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({ ...pagesOf(useServices(), start.key, start.source), enabled: false })
  const later = data?.pages.slice(start.pageCount).flatMap(({ items }) => items.map(({ id }) => id)) ?? []
  const ids = [...new Set([...start.ids, ...later])]
  const needsMore = hasNextPage && ids.length - ids.indexOf(currentId) < LOOK_AHEAD
  useEffect(() => void (needsMore && fetchNextPage({ cancelRefetch: false })), [needsMore, fetchNextPage, data])
  useEffect(() => swipedTo.set(currentId === openedId ? null : { listKey: start.key, itemId: currentId }), [start, openedId, currentId])
  return ids
}
