import { type DownloadGroup, type DownloadSummary, PRIORITY, type ReadyTally } from '@/src/types/downloads'

import { hasFile, IS_DOWNLOADED, IS_READY, LACKS_PARTS } from './conditions'
import type { Db } from './database'
import { ITEM_FIELDS, ITEM_JOINS } from './items'
import { IDS, queryIds, queryNumber } from './statements'

const ofTransfers = (field: string, rest = ''): string =>
  `(SELECT ${field} FROM transfers WHERE transfers.itemId = items.id AND part <> 'artwork' ${rest})`

const SELECT_SUMMARIES = `
  SELECT ${ITEM_FIELDS}, downloads.state AS cachedState, ${ofTransfers('json_group_array(part)')} AS missing,
    ${ofTransfers('error', "AND error IS NOT NULL ORDER BY part <> 'media', part <> 'page', id")} AS error,
    ${ofTransfers('bytesTotal', "AND part = 'media'")} AS bytesTotal,
    (SELECT total(bytes) FROM files WHERE path IN (
      SELECT path FROM item_files WHERE item_files.itemId = items.id UNION ALL SELECT partialPath FROM transfers WHERE transfers.itemId = items.id)
    ) AS bytesDone
  FROM items ${ITEM_JOINS}`

const IN_GROUP: Record<DownloadGroup, string> = {
  active: "state = 'queued' AND itemId IN running",
  queued: "state = 'queued' AND itemId NOT IN running",
  failed: "state = 'failed'",
  done: IS_DOWNLOADED,
  summaryOnly: `state = 'summaryOnly' AND (priority > ${PRIORITY.viewed} OR itemId IN (SELECT itemId FROM item_files))`
}

const fromGroup = (fields: string, group: DownloadGroup): string =>
  `WITH running AS ${IDS} SELECT ${fields} FROM downloads WHERE ${IN_GROUP[group]}`

/** Waiting downloads in the order that they will run, and others with the latest first. `activeIds` are the items with a transfer running. */
export function itemsInGroup(db: Db, group: DownloadGroup, activeIds: string[], limit = -1): Promise<string[]> {
  const order = group === 'queued' || group === 'active' ? 'place' : 'requestedAt DESC, place'
  return queryIds(db, `${fromGroup('itemId', group)} ORDER BY ${order} LIMIT ${limit}`, [activeIds])
}

export function countInGroup(db: Db, group: DownloadGroup, activeIds: string[]): Promise<number> {
  return queryNumber(db, fromGroup('count(*)', group), [activeIds])
}

export async function hasQueuedDownloads(db: Db): Promise<boolean> {
  return (await queryNumber(db, "SELECT 1 FROM downloads WHERE state = 'queued'")) === 1
}

/** In the order given. Items with no download are left out. */
export async function downloadSummaries(db: Db, itemIds: string[]): Promise<DownloadSummary[]> {
  const found = await db.query<DownloadSummary>(`${SELECT_SUMMARIES} WHERE items.id IN ${IDS} AND +downloads.state <> 'none'`, [itemIds])
  const byId = new Map(found.map((summary) => [summary.id, summary]))
  return itemIds.flatMap((id) => byId.get(id) ?? [])
}

export async function tallyReady(db: Db): Promise<ReadyTally> {
  const [tally] = await db.query<ReadyTally>(
    `SELECT total(isWhole AND NOT plays) AS articles, total(isWhole AND plays) AS episodes, total(NOT isWhole) AS incomplete,
       total(iif(isWhole AND plays, max(secondsLeft, 0), 0)) AS listeningSec
     FROM (
       SELECT NOT ${LACKS_PARTS} AS isWhole, ${hasFile('media')} AS plays, coalesce(fileDurationSec, durationSec) - playPositionSec AS secondsLeft
       FROM downloads CROSS JOIN states ON states.id = itemId CROSS JOIN items ON items.id = itemId WHERE ${IS_READY})`
  )
  return tally
}
