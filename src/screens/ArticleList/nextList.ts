import { type FeedScope, type KindCounts, totalOf } from '@/src/types/lists'
import type { Feed, Folder } from '@/src/types/records'
import { groupBy } from '@/src/utils/groupBy'
import { keyOfScope } from '@/src/utils/scopeKey'

/**
 * Goes round in the order of the home screen: from a feed to the next feed, and from a folder to the next folder or loose feed.
 * Lists with something to read come before those that have only episodes.
 */
export function nextWithUnread(
  after: FeedScope,
  feeds: Feed[],
  folders: Folder[],
  unreadIn: (scope: FeedScope) => KindCounts
): FeedScope | undefined {
  if (after.kind === 'all') return undefined
  const members = groupBy(feeds, ({ folderId, hidden }) => (hidden ? 'hidden' : folderId))
  const feedsIn = (folderId: string | null): FeedScope[] => members.get(folderId)?.map(({ id }) => ({ kind: 'feed', id })) ?? []
  const order = [...folders.flatMap(({ id }) => (after.kind === 'folder' ? [{ kind: after.kind, id }] : feedsIn(id))), ...feedsIn(null)]
  const place = order.findIndex((scope) => keyOfScope(scope) === keyOfScope(after))
  const others = [...order.slice(place + 1), ...order.slice(0, Math.max(place, 0))]
  return others.find((scope) => unreadIn(scope).article > 0) ?? others.find((scope) => totalOf(unreadIn(scope)) > 0)
}
