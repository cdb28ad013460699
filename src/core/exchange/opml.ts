import type { Db } from '@/src/core/db/database'
import { listFeeds } from '@/src/core/db/feeds'
import { listFolders } from '@/src/core/db/folders'
import { writeOpml } from '@/src/core/parsing/writeOpml'
import type { Sharing } from '@/src/types/device'

export interface Opml {
  exportAll(): Promise<void>
}

export function createOpml(db: Db, sharing: Sharing): Opml {
  return {
    async exportAll() {
      const folders = new Map<string | null, string>((await listFolders(db)).map(({ id, name }) => [id, name]))
      const feeds = (await listFeeds(db)).map((feed) => ({ ...feed, folder: folders.get(feed.folderId) ?? null }))
      await sharing.exportFile({ name: 'haversack.opml', mimeType: 'text/x-opml', parts: [writeOpml([...folders.values()], feeds)] })
    }
  }
}
