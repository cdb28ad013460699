import { addMissingMutes, addMissingSort, reserveFeedId } from '@/src/core/db/backups'
import type { Db } from '@/src/core/db/database'
import { requestDownloads } from '@/src/core/db/downloads'
import { articlesAmong } from '@/src/core/db/enclosures'
import { forgetPrunedEntries } from '@/src/core/db/entries'
import { findFeed, getFeed, insertFeed, type StoredFeed, updateFeeds } from '@/src/core/db/feeds'
import { listFolders, updateFolder } from '@/src/core/db/folders'
import { formerOwner, rememberAddresses } from '@/src/core/db/formerAddresses'
import { addFormerLinks, formerStarTimes, linksByHash } from '@/src/core/db/formerStars'
import { mergeHighlight } from '@/src/core/db/highlights'
import { readNote, writeNote } from '@/src/core/db/notes'
import { ensureFolders } from '@/src/core/feeds/folders'
import type { Ingest } from '@/src/core/feeds/ingest'
import type { Logins } from '@/src/core/settings/logins'
import type { SettingsService } from '@/src/core/settings/settings'
import type { PickedFile } from '@/src/types/device'
import { PRIORITY } from '@/src/types/downloads'

import { type MergedItem, mergeItems, mergeUpNext } from '../merge'
import { type DownloadParts, restoreDownload } from './downloads'
import type { BackupFeed, BackupHeader, BackupItem } from './format'
import { readBackup } from './read'

export interface RestorerParts extends DownloadParts {
  settings: SettingsService
  ingest: Ingest
  logins: Logins
}

export interface Terms {
  withSettings: boolean
  /** This device made the file, so what it says of logins and files is believed. */
  isOwn: boolean
  onProgress(share: number): void
}

/** The feed may have moved since the backup was made, or only on the phone that made it. */
async function findSameFeed(db: Db, { url, formerUrls }: BackupFeed): Promise<StoredFeed | null> {
  let found = await findFeed(db, url)
  const movedId = found ? null : await formerOwner(db, url)
  if (movedId) found = await getFeed(db, movedId)
  for (const former of formerUrls) found ??= await findFeed(db, former)
  return found
}

/** A feed that is subscribed keeps its own options, and only gains a name or folder where it has none. */
async function mergeSubscription(db: Db, feed: BackupFeed, folderId: string | null, now: number): Promise<string> {
  const present = await findSameFeed(db, feed)
  if (present && (!present.deleted || feed.deleted)) {
    // What went with a deleted feed was not pruned, and must not pass for read.
    if (present.deleted) await forgetPrunedEntries(db, present.id)
    await updateFeeds(db, [present.id], { customTitle: present.customTitle ?? feed.customTitle, folderId: present.folderId ?? folderId })
    return present.id
  }
  if (!present && feed.onDevice) await reserveFeedId(db, feed.onDevice.id, feed.url)
  const id = await insertFeed(db, present?.url ?? feed.url, { ...feed, folderId }, now)
  if (!id) throw new Error('A feed that was not found is subscribed')
  return id
}

/** Gives the folders' ids by the names that the backup has for them. */
async function mergeFolders(db: Db, folders: BackupHeader['folders']): Promise<Map<string | null, string>> {
  const ownIds = new Set((await listFolders(db)).map(({ id }) => id))
  const names = folders.map(({ name }) => name)
  const ids = (await ensureFolders(db, names)).map(({ id }) => id)
  for (const [index, id] of ids.entries()) {
    if (folders[index].collapsed && !ownIds.has(id)) await updateFolder(db, id, { collapsed: true })
    await addMissingSort(db, 'folders', id, folders[index].sort)
  }
  return new Map(names.map((name, index) => [name, ids[index]]))
}

/** Leaves out the stars of items that have been deleted here since, and the items too unless they have highlights. */
async function withoutFormerStars(db: Db, feedId: string | null, items: BackupItem[]): Promise<BackupItem[]> {
  const times = await formerStarTimes(
    db,
    !feedId,
    items.filter(({ state }) => state.starred)
  )
  return items.map((item) =>
    (times.get(item.guid) ?? -Infinity) < (item.state.starredAt ?? 0)
      ? item
      : { ...item, state: { ...item.state, starred: false, starredAt: 0 }, content: item.highlights?.length ? item.content : undefined }
  )
}

/** A link without content was removed, and has a hash for its guid. If this phone still has the link, it gets its guid back. */
async function noteRemovedLinks(db: Db, links: BackupItem[]): Promise<BackupItem[]> {
  const removed = links.flatMap(({ guid, content, state: { starredAt = 0 } }) => (content ? [] : { hash: guid, starredAt }))
  if (removed.length === 0) return links
  await addFormerLinks(db, removed)
  const guids = await linksByHash(db)
  return links.map((link) => (link.content ? link : { ...link, guid: guids.get(link.guid) ?? link.guid }))
}

async function mergeBackupItems(db: Db, feedId: string | null, given: BackupItem[], now: number): Promise<MergedItem[]> {
  const items = feedId ? given : await noteRemovedLinks(db, given)
  const incoming = (await withoutFormerStars(db, feedId, items)).map((item) =>
    item.highlights?.length ? { ...item, overridesPruning: true } : item
  )
  const merged = await mergeItems(db, feedId, incoming, now)
  for (const [index, { id }] of merged.entries()) {
    if (id) for (const highlight of items[index].highlights ?? []) await mergeHighlight(db, id, highlight)
  }
  // Imported links can be thousands, and go on waiting to be asked for.
  const starredIds = merged.flatMap(({ id, gainedStar }, index) => (id && gainedStar && (feedId || items[index].wasQueued) ? id : []))
  await requestDownloads(db, await articlesAmong(db, starredIds), { priority: PRIORITY.starred, now })
  return merged
}

/** Merges a backup into the library, a step at a time. Restoring it again changes nothing more, so an interrupted run can be repeated. */
export function restoreBackup(parts: RestorerParts, file: PickedFile, { withSettings, isOwn, onProgress }: Terms): Promise<void> {
  const { db, settings, ingest, logins, clock } = parts
  const upNext: { id: string; state: BackupItem['state']; position: number }[] = []
  let folderIds = new Map<string | null, string>()
  let feed: BackupFeed | null = null

  const inForce = (mutes: BackupFeed['mutes']): BackupFeed['mutes'] => mutes.filter(({ endsAt }) => (endsAt ?? Infinity) > clock.now())
  const subscribe = (tx: Db, source: BackupFeed): Promise<string> =>
    mergeSubscription(tx, source, folderIds.get(source.folder) ?? null, clock.now())

  async function restoreHeader(header: BackupHeader): Promise<void> {
    // The settings go first, so that nothing which arrives is pruned or evicted by this phone's own.
    if (withSettings) await settings.update(header.settings)
    await db.transaction(async (tx) => {
      folderIds = await mergeFolders(tx, header.folders)
      await writeNote(tx, 'sorts', { ...header.sorts, ...(await readNote(tx, 'sorts')) })
      await addMissingMutes(tx, null, inForce(header.mutes))
    })
  }

  async function restoreFeed(source: BackupFeed): Promise<void> {
    feed = source
    const feedId = await db.transaction(async (tx) => {
      const id = await subscribe(tx, source)
      await rememberAddresses(tx, id, source.formerUrls)
      await addMissingSort(tx, 'feeds', id, source.sort)
      await addMissingMutes(tx, id, inForce(source.mutes))
      return id
    })
    if (!source.onDevice?.hasLogin || source.onDevice.id !== feedId) return
    await updateFeeds(db, [feedId], { hasLogin: true })
    if (!(await logins.of(feedId))) await updateFeeds(db, [feedId], { hasLogin: false })
  }

  async function restoreItems(items: BackupItem[]): Promise<void> {
    if (items.length === 0) return
    // The feed is looked up each time, since a deleted one is dropped whenever it is found to have no items.
    const merged = await db.transaction(async (tx) => mergeBackupItems(tx, feed && (await subscribe(tx, feed)), items, clock.now()))
    for (const [index, item] of items.entries()) {
      const { id } = merged[index]
      if (id && typeof item.upNextPosition === 'number') upNext.push({ id, state: item.state, position: item.upNextPosition })
      if (id && (item.fullHtml || item.onDevice)) await restoreDownload(parts, id, item).then(clock.yieldToScreen)
    }
  }

  // No refresh gets in between, which would bring a feed's items before their marks.
  return ingest.withLock(async () => {
    for await (const { records, share } of readBackup(file)) {
      const items: BackupItem[] = []
      for (const record of records) {
        if (record.type !== 'header' && !isOwn) record.onDevice = undefined
        // Items of one date keep their order when each step has its newest first, and later steps are newer.
        if (record.type === 'item') items.unshift(record)
        else {
          await restoreItems(items.splice(0))
          await (record.type === 'feed' ? restoreFeed(record) : restoreHeader(record)).then(clock.yieldToScreen)
        }
      }
      await restoreItems(items).then(clock.yieldToScreen)
      onProgress(share)
    }
    upNext.sort((one, other) => one.position - other.position)
    await mergeUpNext(db, upNext)
  })
}
