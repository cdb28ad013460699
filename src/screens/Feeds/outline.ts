import { type FeedScope, type KindCounts, totalOf } from '@/src/types/lists'
import type { Feed, Folder } from '@/src/types/records'
import { groupBy } from '@/src/utils/groupBy'

export type OutlineRow =
  | { key: string; kind: 'folder'; folder: Folder; unread: KindCounts; isFailing: boolean; neighbours: Neighbours }
  | { key: string; kind: 'feed'; feed: Feed; unread: KindCounts }
  | { key: string; kind: 'heading'; title: 'folders.none' | 'feeds.hidden' }

/** The folders that are shown on either side of one. */
export type Neighbours = Partial<Record<'above' | 'below', Folder>>

export interface Subscriptions {
  feeds: Feed[]
  folders: Folder[]
  unreadIn(scope: FeedScope): KindCounts
  /** Feeds that were just added and came with nothing unread. */
  quietIds: ReadonlySet<string>
}

/** Hide-read spares a feed that is failing, has yet to be fetched or was just added, so that it stays within reach. */
export function isCaughtUp({ id, lastError, lastFetchedAt }: Feed, { unreadIn, quietIds }: Subscriptions): boolean {
  return totalOf(unreadIn({ kind: 'feed', id })) === 0 && !lastError && lastFetchedAt !== null && !quietIds.has(id)
}

/** The rows of the home screen: folders with their feeds, then feeds in no folder, then hidden ones. */
export function outlineOf(subscriptions: Subscriptions, hideRead: boolean): OutlineRow[] {
  const { feeds, folders, unreadIn } = subscriptions
  const groups = groupBy(feeds, ({ folderId, hidden }) => (hidden ? 'hidden' : folderId))
  const membersOf = (group: string | null): Feed[] => groups.get(group) ?? []
  const shownIn = (group: string | null): Feed[] => membersOf(group).filter((feed) => !hideRead || !isCaughtUp(feed, subscriptions))
  const rowOf = (feed: Feed): OutlineRow => ({
    key: `feed ${feed.id}`,
    kind: 'feed',
    feed,
    unread: unreadIn({ kind: 'feed', id: feed.id })
  })
  const headed = (title: 'folders.none' | 'feeds.hidden', rows: OutlineRow[]): OutlineRow[] =>
    rows.length > 0 ? [{ key: title, kind: 'heading', title }, ...rows] : []

  const filed = folders
    .filter(({ id }) => membersOf(id).length === 0 || shownIn(id).length > 0)
    .flatMap((folder, place, shown): OutlineRow[] => {
      const { id, collapsed } = folder
      const isFailing = collapsed && membersOf(id).some(({ lastError }) => lastError)
      const neighbours = { above: shown[place - 1], below: shown[place + 1] }
      const row: OutlineRow = {
        key: `folder ${id}`,
        kind: 'folder',
        folder,
        unread: unreadIn({ kind: 'folder', id }),
        isFailing,
        neighbours
      }
      return [row, ...(collapsed ? [] : shownIn(id).map(rowOf))]
    })
  const loose = shownIn(null).map(rowOf)
  return [
    ...filed,
    ...(filed.length > 0 ? headed('folders.none', loose) : loose),
    ...headed('feeds.hidden', membersOf('hidden').map(rowOf))
  ]
}
