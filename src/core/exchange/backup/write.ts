import { is, parse } from 'valibot'

import { isRicher } from '@/src/core/articles/teaser'
import * as stored from '@/src/core/db/backups'
import type { Db } from '@/src/core/db/database'
import { prunedState } from '@/src/core/db/entries'
import { listFolders } from '@/src/core/db/folders'
import { formerAddresses } from '@/src/core/db/formerAddresses'
import { type FormerLink, formerLinks } from '@/src/core/db/formerStars'
import { highlightsOf } from '@/src/core/db/highlights'
import { touchedFields } from '@/src/core/db/mergeState'
import { readNote } from '@/src/core/db/notes'
import { storyOf } from '@/src/core/feeds/identity'
import type { SettingsService } from '@/src/core/settings/settings'
import type { Device } from '@/src/types/device'
import type { Highlight } from '@/src/types/highlights'
import { chunks } from '@/src/utils/chunks'
import { groupBy } from '@/src/utils/groupBy'

import * as format from './format'

const CHARACTERS_PER_WRITE = 256 * 1024
const ITEMS_PER_QUERY = 50
const MOST_BYTES_OF_SHORT_TEXT = 32 * 1024
const LINKS_PER_STEP = 500

export interface Contents {
  /** The items that are written whole. Of the others there are only marks. */
  whole: stored.WholeItems
  /** The text of those items. */
  texts: boolean
  /** The marks of items that their feeds no longer list. They count only in a library that has those items too. */
  pastMarks: boolean
  /** Where this device keeps logins and downloads. */
  onDevice: boolean
}

export interface WriterParts extends Pick<Device, 'files' | 'clock'> {
  db: Db
  settings: SettingsService
}

interface StoredItem {
  item: stored.WholeItem
  downloaded: stored.DownloadedFile[]
  highlights: Highlight[]
}

/** Reads many items at once, with their files and highlights. One that is long, or shares a query that meets damage, is read by itself. */
async function* storedItems(db: Db, itemIds: string[]): AsyncGenerator<StoredItem> {
  for (const ids of chunks(itemIds, ITEMS_PER_QUERY)) {
    const short = groupBy(await stored.wholeItems(db, ids, MOST_BYTES_OF_SHORT_TEXT), ({ id }) => id)
    const files = groupBy(await stored.downloadedFiles(db, ids), ({ itemId }) => itemId)
    const highlights = groupBy(await highlightsOf(db, ids), ({ itemId }) => itemId)
    for (const id of ids) {
      const [item] = short.get(id) ?? (await stored.wholeItems(db, [id]))
      if (item) yield { item, downloaded: files.get(id) ?? [], highlights: highlights.get(id) ?? [] }
    }
  }
}

async function wholeRecord(
  { db, files }: WriterParts,
  { item, downloaded, highlights }: StoredItem,
  contents: Contents
): Promise<format.BackupItem> {
  const textPath = downloaded.find(({ role }) => role === 'text')?.path
  const isFromPage = !!textPath && (await stored.hasFullText(db, item.id))
  // The device has the downloaded text already, but the system's backup leaves that file behind.
  const needsCopy = contents.texts && (!contents.onDevice || item.starred || highlights.length > 0)
  // A file can have vanished, or be evicted while the backup is written.
  const saved = needsCopy && textPath ? await files.readText(textPath).catch(() => null) : null
  return parse(format.ItemSchema, {
    ...item,
    type: 'item',
    story: item.story ?? storyOf(item),
    state: touchedFields(item),
    content: { ...item, contentHtml: contents.texts ? item.contentHtml : null },
    fullHtml: saved && (isFromPage || isRicher(saved, item.contentHtml)) ? saved : null,
    wasQueued: item.wasQueued ?? undefined,
    highlights,
    onDevice: contents.onDevice && downloaded.length > 0 ? { priority: downloaded[0].priority, isFromPage, files: downloaded } : undefined
  })
}

function markRecord(entry: stored.MarkedEntry): format.BackupItem {
  const { id, guid, story, listedDate, awaitedState } = entry
  const state = id ? touchedFields(entry) : awaitedState
  return parse(format.ItemSchema, {
    type: 'item',
    guid,
    story,
    listedDate,
    state: state ?? prunedState(entry),
    pruned: state ? undefined : true
  })
}

function formerLinkRecord({ hash, starredAt }: FormerLink): format.BackupItem {
  return { type: 'item', guid: hash, story: '', listedDate: null, state: { starred: false, starredAt } }
}

async function* recordsOf(parts: WriterParts, contents: Contents): AsyncGenerator<format.BackupRecord[]> {
  const { db, clock } = parts
  const folders = await listFolders(db)
  const settings = Object.fromEntries(
    Object.entries(parts.settings.get()).filter(([name, value]) => is(format.NamedSettings, { [name]: value }))
  )
  const header = { format: format.FORMAT, version: format.VERSION, type: 'header', madeAt: clock.now(), sorts: await readNote(db, 'sorts') }
  yield [parse(format.HeaderSchema, { ...header, settings, folders, mutes: await stored.mutesOf(db, null) })]

  for (const links of chunks(await formerLinks(db), LINKS_PER_STEP)) yield links.map(formerLinkRecord)

  const folderNames = new Map<string | null, string>(folders.map(({ id, name }) => [id, name]))
  for (const feed of [null, ...(await stored.feedRows(db))]) {
    if (feed) {
      const more = { formerUrls: await formerAddresses(db, feed.id), mutes: await stored.mutesOf(db, feed.id) }
      const folder = folderNames.get(feed.folderId) ?? null
      yield [parse(format.FeedSchema, { ...feed, ...more, type: 'feed', folder, onDevice: contents.onDevice ? feed : undefined })]
    }
    const wholeIds = new Set<string | null>()
    for await (const whole of storedItems(db, await stored.wholeItemIds(db, feed?.id ?? null, contents.whole))) {
      wholeIds.add(whole.item.id)
      yield [await wholeRecord(parts, whole, contents)]
    }
    for (let after = feed && !feed.deleted ? '' : undefined; feed && after !== undefined;) {
      const entries = await stored.markedEntries(db, feed.id, after, { onlyCurrent: !contents.pastMarks })
      yield entries.filter(({ id }) => !wholeIds.has(id)).map(markRecord)
      after = entries.at(-1)?.guid
    }
  }
}

/** An item that is too long to be read back goes without its downloaded text, and if need be without the feed's. */
function lineOf(record: format.BackupRecord): string {
  const line = JSON.stringify(record)
  if (line.length <= format.LONGEST_RECORD) return line
  if (record.type === 'item' && record.fullHtml) return lineOf({ ...record, fullHtml: null })
  if (record.type === 'item' && record.content?.contentHtml) return lineOf({ ...record, content: { ...record.content, contentHtml: null } })
  throw new Error(`A backup's ${record.type} has ${line.length} characters`)
}

/** The library as the text of a backup, in pieces, so that it is never in memory whole. */
export async function* writeBackup(parts: WriterParts, contents: Contents): AsyncGenerator<string> {
  let [text, checksum] = ['', '']
  for await (const records of recordsOf(parts, contents)) {
    for (const line of records.map(lineOf)) {
      checksum = format.nextChecksum(checksum, line)
      text += `${line}\n`
    }
    if (text.length >= CHARACTERS_PER_WRITE) {
      yield text
      text = ''
    }
    await parts.clock.yieldToScreen()
  }
  yield `${text}${format.lastLine(checksum)}\n`
}
