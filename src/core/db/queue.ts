import { type Download, type DownloadState, type Item, PRIORITY, type Priority, type Problem } from '@/src/types/records'

import type { Db } from './database'
import { OWN_JOB } from './downloads'
import { ITEM_FIELDS } from './items'
import { IDS, queryIds, queryNumber, queryOne } from './statements'

const TEXT_TURNS = Object.values(PRIORITY).flatMap((priority) => [-3 * priority, 1 - 3 * priority])

export interface Conditions {
  now: number
  /** Whether the network may be used without the user's leave. */
  networkAllowed: boolean
  episodesAllowed: boolean
  roomBytes: number
}

export function nextJob(db: Db, { now, networkAllowed, episodesAllowed, roomBytes }: Conditions): Promise<Download | null> {
  return queryOne(
    db,
    `SELECT * FROM downloads INDEXED BY downloads_by_turn
     WHERE state = 'queued' ${episodesAllowed ? '' : `AND turn IN (${TEXT_TURNS.join()})`}
       AND retryAt <= ? AND (? OR anyNetwork) AND (anySize OR coalesce(bytesTotal, 0) < ?)
     ORDER BY turn, id LIMIT 1`,
    [now, networkAllowed, roomBytes]
  )
}

export function activeJobs(db: Db): Promise<Download[]> {
  return db.query("SELECT * FROM downloads WHERE state = 'active'")
}

export async function hasQueuedJobs(db: Db): Promise<boolean> {
  return (await queryNumber(db, "SELECT 1 FROM downloads WHERE state = 'queued'")) === 1
}

/** 0 when no retry is waiting. */
export function nextRetryAt(db: Db, now: number): Promise<number> {
  return queryNumber(
    db,
    "SELECT min(retryAt) FROM downloads INDEXED BY downloads_retrying WHERE state = 'queued' AND retryAt > 0 AND retryAt > ?",
    [now]
  )
}

export const JOB_GROUPS = ['active', 'failed', 'queued', 'done'] as const satisfies DownloadState[]
export type JobGroup = (typeof JOB_GROUPS)[number]

/** An item's download, with its pictures counted in. */
export interface JobSummary extends Item {
  state: JobGroup
  priority: Priority
  error: Problem | null
  bytesDone: number
  bytesTotal: number | null
  imageCount: number
  imagesDone: number
  imagesMissing: number
}

const ofImages = (sum: string): string => `(SELECT total(${sum}) FROM downloads AS image WHERE itemId = items.id AND type = 'image')`

const SELECT_SUMMARIES = `
  SELECT ${ITEM_FIELDS}, state, priority, error, bytesTotal, bytesDone + ${ofImages('bytesDone')} AS bytesDone, ${ofImages('1')} AS imageCount,
    ${ofImages("state = 'done'")} AS imagesDone, ${ofImages("state = 'failed' OR (state <> 'done' AND attempts > 0)")} AS imagesMissing
  FROM downloads CROSS JOIN items ON items.id = itemId CROSS JOIN feeds ON feeds.id = feedId`

// An item is not done while its pictures are still to come. One that has failed once holds nothing up.
const RUNNING = "(SELECT itemId FROM downloads WHERE state = 'active')"
const WAITING = `(SELECT itemId FROM downloads WHERE state = 'queued' AND (attempts = 0 OR ${OWN_JOB}))`
const IN_GROUP: Record<JobGroup, string> = {
  active: `+state <> 'cancelled' AND itemId IN ${RUNNING}`,
  failed: `state = 'failed' AND itemId NOT IN ${RUNNING}`,
  queued: `+state IN ('queued', 'done') AND itemId IN ${WAITING} AND itemId NOT IN ${RUNNING}`,
  done: `state = 'done' AND itemId NOT IN ${WAITING} AND itemId NOT IN ${RUNNING}`
}
const jobsIn = (group: JobGroup): string => `FROM downloads WHERE ${OWN_JOB} AND ${IN_GROUP[group]}`

/** Waiting jobs in the order that they will run, and others with the latest first. */
export function listJobs(db: Db, group: JobGroup, limit: number): Promise<JobSummary[]> {
  const order = group === 'queued' ? 'turn, downloads.id' : 'downloads.id DESC'
  return db.query(
    `${SELECT_SUMMARIES} WHERE downloads.id IN (SELECT id ${jobsIn(group)} ORDER BY ${order} LIMIT ${limit}) ORDER BY ${order}`
  )
}

export function jobsOfItems(db: Db, itemIds: string[]): Promise<JobSummary[]> {
  return db.query(`${SELECT_SUMMARIES} WHERE itemId IN ${IDS} AND ${OWN_JOB} AND state <> 'cancelled'`, [itemIds])
}

export function countJobs(db: Db, group: JobGroup): Promise<number> {
  return queryNumber(db, `SELECT count(*) ${jobsIn(group)}`)
}

export function itemsInGroup(db: Db, group: JobGroup): Promise<string[]> {
  return queryIds(db, `SELECT itemId ${jobsIn(group)} ORDER BY id`)
}

export interface Tally {
  articlesReady: number
  episodesReady: number
  pending: number
  imagesMissing: number
  failedIds: string[]
}

export async function tallyDownloads(db: Db, itemIds: string[]): Promise<Tally> {
  const [counts] = await db.query<Omit<Tally, 'failedIds'>>(
    `SELECT total(cachedState = 'cached' AND enclosureUrl IS NULL) AS articlesReady,
       total(cachedState = 'cached' AND enclosureUrl IS NOT NULL) AS episodesReady, total(cachedState = 'queued') AS pending,
       total(iif(cachedState = 'cached', ${ofImages("state <> 'done'")}, 0)) AS imagesMissing
     FROM items WHERE id IN ${IDS}`,
    [itemIds]
  )
  return { ...counts, failedIds: await queryIds(db, `SELECT id FROM items WHERE id IN ${IDS} AND cachedState = 'failed'`, [itemIds]) }
}
