import type { Db } from '@/src/db/database'
import { type Entry, findEntries, insertEntries, type StoredEntry } from '@/src/db/entries'
import { findFeed, insertFeed, updateFeeds } from '@/src/db/feeds'
import { createIdSupply } from '@/src/db/itemIds'
import { getItem, insertItems, setItemState } from '@/src/db/items'
import { ensureFolder } from '@/src/feeds/folders'
import { storyOf } from '@/src/feeds/identity'

import type { BackupFeed, BackupItem } from './format'

type Key = Pick<Entry, 'guid' | 'story'>
export type RestoredItem = BackupItem & { id: string }

/** The entry for each key: under its guid, or else the only one with its story, since guids can change after a backup is made. */
async function entriesFor(db: Db, feedId: string, keys: Key[]): Promise<(StoredEntry | undefined)[]> {
  const guids = keys.map(({ guid }) => guid)
  const byGuid = new Map((await findEntries(db, feedId, 'guid', guids)).map((entry) => [entry.guid, entry]))
  const stories = keys.filter(({ guid }) => !byGuid.has(guid)).map(({ story }) => story)
  const byStory = new Map<string, StoredEntry | undefined>()
  for (const entry of await findEntries(db, feedId, 'story', stories)) {
    byStory.set(entry.story, byStory.has(entry.story) || byGuid.has(entry.guid) ? undefined : entry)
  }
  return keys.map(({ guid, story }) => {
    const entry = byGuid.get(guid) ?? byStory.get(story)
    byStory.delete(story)
    return entry
  })
}

/** An entry for what the feed has yet to be seen listing. */
function unlistedEntry({ guid, story }: Key, restoredAs: Entry['restoredAs'], now: number): Entry {
  return { guid, story, restoredAs, fingerprint: '', publishedAt: null, leftFeedAt: now }
}

/** A feed that is subscribed keeps its own options, and only gains a name or folder where it has none. */
async function mergeSubscription(db: Db, { url, folder, ...fields }: BackupFeed, now: number): Promise<string | null> {
  const folderId = folder === null ? null : (await ensureFolder(db, folder)).id
  const present = await findFeed(db, url)
  if (!present || (present.deleted && !fields.deleted)) return insertFeed(db, url, { ...fields, folderId }, now)
  await updateFeeds(db, [present.id], { customTitle: present.customTitle ?? fields.customTitle, folderId: present.folderId ?? folderId })
  return present.id
}

async function mergeItems(db: Db, feedId: string, listed: BackupItem[], now: number): Promise<RestoredItem[]> {
  const items = [...new Map(listed.map((item) => [item.guid, { ...item, story: storyOf(item) }])).values()]
  const entries = await entriesFor(db, feedId, items)
  const supplyIds = createIdSupply(items.length)
  const restored: RestoredItem[] = []
  for (const [index, saved] of items.entries()) {
    const item = { ...saved, guid: entries[index]?.guid ?? saved.guid }
    await insertEntries(db, feedId, [unlistedEntry(item, null, now)])
    const id = entries[index]?.itemId ?? (await insertItems(db, feedId, [item], supplyIds, now))[0]
    const present = await getItem(db, id)
    const hasOwnPlace = !!present && (present.playPositionSec > 0 || present.readProgress > 0 || (present.played && !item.played))
    const { playPositionSec, readProgress, leftOffAt } = item
    await setItemState(db, [id], {
      read: item.read || !!present?.read,
      starred: item.starred || !!present?.starred,
      played: item.played || !!present?.played,
      ...(hasOwnPlace ? {} : { playPositionSec, readProgress, leftOffAt })
    })
    restored.push({ ...item, id })
  }
  return restored
}

async function mergeReadMarks(db: Db, feedId: string, read: BackupFeed['read'], now: number): Promise<void> {
  const keys = read.map(([guid, story, played]) => ({ guid, story, played }))
  const entries = await entriesFor(db, feedId, keys)
  const idsOf = (test: (played: boolean) => boolean): string[] =>
    keys.flatMap(({ played }, index) => (test(played) ? (entries[index]?.itemId ?? []) : []))
  const [readIds, playedIds] = [idsOf(() => true), idsOf((played) => played)]
  await setItemState(db, readIds, { read: true })
  await setItemState(db, playedIds, { played: true })
  const awaited = keys.filter((_, index) => !entries[index]).map((key) => unlistedEntry(key, key.played ? 'played' : 'read', now))
  await insertEntries(db, feedId, awaited)
}

/** Adds what a backup holds of one feed, and takes nothing away: a mark set on either side stays set. */
export function mergeFeed(db: Db, feed: BackupFeed, now: number): Promise<RestoredItem[]> {
  return db.transaction(async (tx) => {
    const feedId = await mergeSubscription(tx, feed, now)
    if (!feedId) return []
    const restored = await mergeItems(tx, feedId, feed.items, now)
    await mergeReadMarks(tx, feedId, feed.read, now)
    return restored
  })
}
