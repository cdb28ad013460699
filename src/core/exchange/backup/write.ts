import { parse } from 'valibot'

import { isRicher } from '@/src/core/articles/teaser'
import { type KeptItem, keptItems } from '@/src/core/db/backups'
import type { Db } from '@/src/core/db/database'
import { findEntries, readEntries } from '@/src/core/db/entries'
import { listStoredFeeds, type StoredFeed } from '@/src/core/db/feeds'
import { pathOf } from '@/src/core/db/files'
import { listFolders } from '@/src/core/db/folders'
import { formerAddresses } from '@/src/core/db/formerAddresses'
import { getExtras } from '@/src/core/db/texts'
import { storyOf } from '@/src/core/feeds/identity'
import type { Files } from '@/src/types/device'
import type { Settings } from '@/src/types/settings'

import { BACKUP_HEADER, type BackupFeed, FeedSchema } from './format'

interface Parts {
  db: Db
  files: Files
}

async function fullHtmlOf(parts: Parts, { id, contentHtml }: KeptItem): Promise<string | null> {
  const path = await pathOf(parts.db, id, 'text')
  // A file can have vanished, or be evicted while the backup is written.
  const saved = path ? await parts.files.readText(path).catch(() => null) : null
  return saved && ((await getExtras(parts.db, id))?.fullText || isRicher(saved, contentHtml)) ? saved : null
}

async function backupOf(parts: Parts, feed: StoredFeed, folder: string | null): Promise<BackupFeed> {
  // Read in one go, since a refresh in between could change the guids.
  const { marks, kept, entries } = await parts.db.transaction(async (tx) => {
    const kept = await keptItems(tx, feed.id)
    const guids = kept.map(({ guid }) => guid)
    const entries = new Map((await findEntries(tx, feed.id, 'guid', guids)).map((entry) => [entry.guid, entry]))
    return { kept, entries, marks: feed.deleted ? [] : await readEntries(tx, feed.id) }
  })
  const read = marks.map(({ guid, story, publishedAt, played }) => [guid, story, publishedAt, played])
  const items = []
  for (const item of kept) {
    const { story = storyOf(item), publishedAt: listedDate = null } = entries.get(item.guid) ?? {}
    items.push({ ...item, story, listedDate, fullHtml: await fullHtmlOf(parts, item) })
  }
  return parse(FeedSchema, { ...feed, title: feed.ownTitle, formerUrls: await formerAddresses(parts.db, feed.id), folder, read, items })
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
