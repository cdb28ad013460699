import { addMark, mergePlace } from '@/src/core/db/backups'
import type { Db } from '@/src/core/db/database'
import { forgetPrunedEntries, insertEntries } from '@/src/core/db/entries'
import { findFeed, getFeed, insertFeed, type StoredFeed, updateFeeds } from '@/src/core/db/feeds'
import { formerOwner, rememberAddresses } from '@/src/core/db/formerAddresses'
import { createIdSupply } from '@/src/core/db/itemIds'
import { getItem, insertItems } from '@/src/core/db/items'
import { ensureFolder } from '@/src/core/feeds/folders'

import type { BackupFeed, BackupItem } from './format'
import { entriesFor, unlistedEntry } from './keys'

export type RestoredItem = BackupItem & { id: string }

/** The feed may have moved since the backup was made, or only on the phone that made it. */
async function findSameFeed(db: Db, { url, formerUrls }: BackupFeed): Promise<StoredFeed | null> {
  let found = await findFeed(db, url)
  const movedId = found ? null : await formerOwner(db, url)
  if (movedId) found = await getFeed(db, movedId)
  for (const former of formerUrls) found ??= await findFeed(db, former)
  return found
}

/** A feed that is subscribed keeps its own options, and only gains a name or folder where it has none. */
async function mergeSubscription(db: Db, feed: BackupFeed, now: number): Promise<string | null> {
  const folderId = feed.folder === null ? null : (await ensureFolder(db, feed.folder)).id
  const present = await findSameFeed(db, feed)
  if (!present || (present.deleted && !feed.deleted)) return insertFeed(db, present?.url ?? feed.url, { ...feed, folderId }, now)
  // What went with a deleted feed was not pruned, and must not pass for read.
  if (present.deleted) await forgetPrunedEntries(db, present.id)
  await updateFeeds(db, [present.id], { customTitle: present.customTitle ?? feed.customTitle, folderId: present.folderId ?? folderId })
  return present.id
}

async function mergeItems(db: Db, feedId: string, listed: BackupItem[], now: number): Promise<RestoredItem[]> {
  const items = [...new Map(listed.map((item) => [item.guid, item])).values()]
  const keys = items.map(({ guid, story, listedDate }) => ({ guid, story, publishedAt: listedDate }))
  const entries = await entriesFor(db, feedId, keys)
  const supplyIds = createIdSupply(items.length)
  const restored: RestoredItem[] = []
  for (const [index, saved] of items.entries()) {
    const entry = entries[index]
    if (!entry) await insertEntries(db, feedId, [unlistedEntry(keys[index], null, now)])
    // An entry with no item stands for one that has been read.
    const read = saved.read || (!!entry && !entry.itemId)
    const item = { ...saved, guid: entry?.guid ?? saved.guid, read, played: saved.played || !!entry?.awaitedState?.played }
    const id = entry?.itemId ?? (await insertItems(db, feedId, [item], supplyIds, now))[0]
    const isFinishedSince = saved.upNextPosition !== null && !saved.played && (await getItem(db, id))?.played
    await mergePlace(db, id, saved)
    restored.push({ ...item, id, upNextPosition: isFinishedSince ? null : saved.upNextPosition })
  }
  for (const mark of ['read', 'starred', 'played'] as const) {
    const ids = restored.flatMap(({ id }, index) => (items[index][mark] ? id : []))
    await addMark(db, ids, mark)
  }
  return restored
}

async function mergeReadMarks(db: Db, feedId: string, read: BackupFeed['read'], now: number): Promise<void> {
  const keys = read.map(([guid, story, publishedAt, played]) => ({ guid, story, publishedAt, played }))
  const entries = await entriesFor(db, feedId, keys)
  const idsOf = (test: (played: boolean) => boolean): string[] =>
    keys.flatMap(({ played }, index) => (test(played) ? (entries[index]?.itemId ?? []) : []))
  const [readIds, playedIds] = [idsOf(() => true), idsOf((played) => played)]
  await addMark(db, readIds, 'read')
  await addMark(db, playedIds, 'played')
  const awaited = keys.filter((_, index) => !entries[index]).map((key) => unlistedEntry(key, { read: true, played: key.played }, now))
  await insertEntries(db, feedId, awaited)
}

/** Adds what a backup holds of one feed, and takes nothing away. */
export function mergeFeed(db: Db, feed: BackupFeed, now: number): Promise<RestoredItem[]> {
  return db.transaction(async (tx) => {
    const feedId = await mergeSubscription(tx, feed, now)
    if (!feedId) return []
    await rememberAddresses(tx, feedId, feed.formerUrls)
    const restored = await mergeItems(tx, feedId, feed.items, now)
    await mergeReadMarks(tx, feedId, feed.read, now)
    return restored
  })
}
