import { router, useLocalSearchParams } from 'expo-router'

import type { FeedScope } from '@/src/types/lists'

type Params = Partial<Record<'feed' | 'folder', string>>

const paramsOf = (scope: FeedScope): Params => (scope.kind === 'all' ? {} : { [scope.kind]: scope.id })

export function openList(scope: FeedScope): void {
  router.navigate({ pathname: '/list', params: paramsOf(scope) })
}

/** Shows another feed in the open list, without adding to the way back. */
export function changeList(scope: FeedScope): void {
  router.setParams({ feed: undefined, folder: undefined, ...paramsOf(scope) })
}

export function useListScope(): FeedScope {
  const { feed, folder } = useLocalSearchParams<Params>()
  return feed ? { kind: 'feed', id: feed } : folder ? { kind: 'folder', id: folder } : { kind: 'all' }
}
