import type { Feed, Folder } from '@/src/types/records'

export type OutlineRow =
  | { key: string; kind: 'folder'; folder: Folder; unread: number; isFailing: boolean }
  | { key: string; kind: 'feed'; feed: Feed }
  | { key: string; kind: 'heading'; title: 'folders.none' | 'feeds.hidden' }

/** Hide-read spares a feed that is failing or has yet to be fetched, so that it stays within reach. */
export function isCaughtUp({ unread, lastError, lastFetchedAt }: Feed): boolean {
  return unread === 0 && !lastError && lastFetchedAt !== null
}

export function unreadIn(feeds: Feed[]): number {
  return feeds.reduce((sum, { unread, hidden }) => sum + (hidden ? 0 : unread), 0)
}

/** The rows of the home screen: folders with their feeds, then feeds in no folder, then hidden ones. */
export function outlineOf(feeds: Feed[], folders: Folder[], hideRead: boolean): OutlineRow[] {
  const rowsOf = (some: Feed[]): OutlineRow[] => some.map((feed) => ({ key: `feed ${feed.id}`, kind: 'feed', feed }))
  const headed = (title: 'folders.none' | 'feeds.hidden', rows: OutlineRow[]): OutlineRow[] =>
    rows.length > 0 ? [{ key: title, kind: 'heading', title }, ...rows] : []
  const membersOf = (folderId: string | null): Feed[] => feeds.filter((feed) => !feed.hidden && feed.folderId === folderId)
  const shown = (some: Feed[]): OutlineRow[] => rowsOf(some.filter((feed) => !hideRead || !isCaughtUp(feed)))

  const filed = folders.flatMap((folder): OutlineRow[] => {
    const members = membersOf(folder.id)
    const rows = shown(members)
    if (members.length > 0 && rows.length === 0) return []
    const isFailing = folder.collapsed && members.some(({ lastError }) => lastError)
    return [{ key: `folder ${folder.id}`, kind: 'folder', folder, unread: unreadIn(members), isFailing }, ...(folder.collapsed ? [] : rows)]
  })
  const loose = shown(membersOf(null))
  return [
    ...filed,
    ...(filed.length > 0 ? headed('folders.none', loose) : loose),
    ...headed('feeds.hidden', rowsOf(feeds.filter(({ hidden }) => hidden)))
  ]
}
