import { useServices } from '@/src/context/Services'
import { type FeedContents, feedContents } from '@/src/core/db/feeds'
import { collapseFolders, deleteFolder } from '@/src/core/db/folders'
import { moveFolder, nameFolder } from '@/src/core/feeds/folders'

import { useAttempt } from './useAttempt'

interface FolderCommands {
  /** Renames a folder, or without an id makes one. Gives its id. */
  name(id: string | null, name: string): Promise<string>
  move(id: string, places: number): void
  collapse(ids: string[], collapsed: boolean): void
  remove(id: string): void
}

export function useFolderCommands(): FolderCommands {
  const { db } = useServices()
  const attempt = useAttempt()
  return {
    name: (id, name) => nameFolder(db, id, name),
    move: (id, places) => attempt(moveFolder(db, id, places)),
    collapse: (ids, collapsed) => attempt(collapseFolders(db, ids, collapsed)),
    remove: (id) => attempt(deleteFolder(db, id))
  }
}

interface FeedCommands {
  /** An empty name gives the feed its own back. */
  rename(name: string): Promise<void>
  setHidden(hidden: boolean): Promise<void>
  contents(): Promise<FeedContents>
  remove(): Promise<void>
}

export function useFeedCommands(feedId: string): FeedCommands {
  const { db, subscriptions, cleanUp } = useServices()
  return {
    rename: (name) => subscriptions.configure([feedId], { customTitle: name || null }),
    setHidden: (hidden) => subscriptions.configure([feedId], { hidden }),
    contents: () => feedContents(db, feedId),
    remove: () => cleanUp.deleteFeed(feedId)
  }
}
