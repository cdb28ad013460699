import { parse } from 'valibot'

import type { Db } from '@/src/db/database'
import { readEntries } from '@/src/db/entries'
import { listStoredFeeds, type StoredFeed } from '@/src/db/feeds'
import { listFolders } from '@/src/db/folders'
import { keptItems } from '@/src/db/items'
import { getExtras } from '@/src/db/texts'
import { presentFile } from '@/src/playback/sources'
import type { Files } from '@/src/types/device'
import type { Settings } from '@/src/types/settings'

import { BACKUP_HEADER, type BackupFeed, FeedSchema } from './format'

interface Parts {
  db: Db
  files: Files
}

async function extractedHtml(parts: Parts, itemId: string): Promise<string | null> {
  const path = (await getExtras(parts.db, itemId))?.fullText ? await presentFile(parts, itemId, 'article') : null
  return path && parts.files.readText(path)
}

async function backupOf(parts: Parts, feed: StoredFeed, folder: string | null): Promise<BackupFeed> {
  const read = feed.deleted ? [] : (await readEntries(parts.db, feed.id)).map(({ guid, story, played }) => [guid, story, played])
  const items = []
  for (const item of await keptItems(parts.db, feed.id)) items.push({ ...item, fullHtml: await extractedHtml(parts, item.id) })
  return parse(FeedSchema, { ...feed, title: feed.ownTitle, folder, read, items })
}

/** One JSON document, a feed at a time, so that a large library is never in memory whole. */
export async function* writeBackup(parts: Parts, settings: Settings): AsyncGenerator<string> {
  const folders = await listFolders(parts.db)
  const head = JSON.stringify({ ...BACKUP_HEADER, settings, folders: folders.map(({ name }) => name) })
  yield `${head.slice(0, -1)},"feeds":[`
  for (const [index, feed] of (await listStoredFeeds(parts.db)).entries()) {
    const folder = folders.find(({ id }) => id === feed.folderId)?.name ?? null
    yield `${index > 0 ? ',' : ''}\n${JSON.stringify(await backupOf(parts, feed, folder))}`
  }
  yield '\n]}\n'
}
