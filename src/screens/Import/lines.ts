import type { ImportPreview, ListedLink, OfferedFeed } from '@/src/types/imports'
import { groupBy } from '@/src/utils/groupBy'

/** What can be ticked. A string is the name of an empty folder. */
export type Entry = OfferedFeed | ListedLink | string

export type Line =
  | { kind: 'all'; entries: Entry[] }
  | { kind: 'folder'; name: string | null; entries: Entry[] }
  | { kind: 'feed'; feed: OfferedFeed }
  | { kind: 'link'; link: ListedLink }

/** A subscribed feed still has something to give if the file holds marks for its episodes. */
export const canImport = ({ isSubscribed, episodes }: OfferedFeed): boolean => !isSubscribed || episodes.length > 0

export function entriesOf({ feeds, links, emptyFolders }: ImportPreview): Entry[] {
  return [...feeds.filter(canImport), ...links, ...emptyFolders]
}

export function linesOf(preview: ImportPreview): Line[] {
  const lines: Line[] = [{ kind: 'all', entries: entriesOf(preview) }]
  const folders = groupBy(preview.feeds, ({ folder }) => folder)
  for (const [name, feeds] of folders) {
    if (name !== null || folders.size > 1) lines.push({ kind: 'folder', name, entries: feeds.filter(canImport) })
    for (const feed of feeds) lines.push({ kind: 'feed', feed })
  }
  for (const name of preview.emptyFolders) lines.push({ kind: 'folder', name, entries: [name] })
  for (const link of preview.links) lines.push({ kind: 'link', link })
  return lines
}
