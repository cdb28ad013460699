import { type Download, type DownloadType, PRIORITY, type Priority, type Problem } from '@/src/types/records'

import type { Db } from './database'
import { IDS, queryIds, queryNumber, queryOne, TEXTS, updateRows } from './statements'
import { deleteExtras } from './texts'

/** An item has one job of its own, for its text or its episode, and one for each of its pictures. */
export const OWN_JOB = "downloads.url = ''"
/** An episode's own job is its audio, so any text that was downloaded for it is kept in a job with this in place of an address. */
export const TEXT_ASIDE = "'text'"
const PENDING = "state IN ('queued', 'active')"
const CANCELLED = "state = 'cancelled', localPath = NULL, bytesDone = 0, error = NULL"
const AFRESH = "state = 'queued', attempts = 0, error = NULL, retryAt = 0, localPath = NULL, bytesDone = 0"

/** Runs a change to some items' jobs, and brings their `cachedState` in line. A picture that has failed once holds nothing up. */
export function changeJobs(db: Db, itemIds: string[], change: (db: Db) => Promise<unknown>): Promise<void> {
  if (itemIds.length === 0) return Promise.resolve()
  return db.transaction(async (tx) => {
    await change(tx)
    const wanted = `coalesce((
      SELECT CASE state WHEN 'cancelled' THEN 'none' WHEN 'failed' THEN 'failed' ELSE iif(
        state = 'done' AND NOT EXISTS (SELECT 1 FROM downloads WHERE itemId = items.id AND +${PENDING} AND attempts = 0), 'cached', 'queued') END
      FROM downloads WHERE itemId = items.id AND ${OWN_JOB}), 'none')`
    const changed = await tx.query(`UPDATE items SET cachedState = ${wanted} WHERE id IN ${IDS} AND cachedState <> ${wanted} RETURNING 1`, [
      itemIds
    ])
    tx.announce('downloads')
    if (changed.length > 0) tx.announce('items')
  })
}

/** Queues items in the order given. An automatic request leaves alone any item that has had a job; others also retry what failed. */
export function queueDownloads(db: Db, itemIds: string[], priority: Priority): Promise<void> {
  return changeJobs(db, itemIds, async (tx) => {
    const isAsked = priority !== PRIORITY.automatic
    const outdated = `${OWN_JOB} AND +state IN ('failed', 'cancelled')`
    if (isAsked) await tx.query(`DELETE FROM downloads WHERE itemId IN ${IDS} AND ${outdated}`, [itemIds])
    await tx.query(
      `INSERT OR IGNORE INTO downloads (itemId, type, bytesTotal, priority)
       SELECT items.id, iif(enclosureUrl IS NULL, 'article', 'episode'), enclosureBytes, ?
       FROM json_each(?) CROSS JOIN items ON items.id = CAST(value AS INTEGER) ORDER BY key`,
      [priority, itemIds]
    )
    if (!isAsked) return
    await tx.query(`UPDATE downloads SET ${AFRESH}, anyNetwork = 0 WHERE itemId IN ${IDS} AND +state = 'failed'`, [itemIds])
    await tx.query(`UPDATE downloads SET priority = max(priority, ?), retryAt = 0 WHERE itemId IN ${IDS}`, [priority, itemIds])
  })
}

/** Cancels or deletes, whichever applies. The files go when the cache is next swept. */
export function cancelDownloads(db: Db, itemIds: string[]): Promise<void> {
  return changeJobs(db, itemIds, async (tx) => {
    await tx.query(`DELETE FROM downloads WHERE itemId IN ${IDS} AND NOT ${OWN_JOB}`, [itemIds])
    await tx.query(`UPDATE downloads SET ${CANCELLED} WHERE itemId IN ${IDS}`, [itemIds])
    await deleteExtras(tx, itemIds)
  })
}

/** The same, except that a text which was set aside stays, with its pictures. */
export function cancelOwnJobs(db: Db, itemIds: string[]): Promise<void> {
  return changeJobs(db, itemIds, async (tx) => {
    const withText = await queryIds(tx, `SELECT itemId FROM downloads WHERE itemId IN ${IDS} AND url = ${TEXT_ASIDE}`, [itemIds])
    const others = itemIds.filter((id) => !withText.includes(id))
    await tx.query(`UPDATE downloads SET ${CANCELLED} WHERE itemId IN ${IDS} AND ${OWN_JOB}`, [withText])
    await cancelDownloads(tx, others)
  })
}

/** Cancels what has yet to arrive and keeps the rest, whose pictures then count as missing. Jobs of a higher priority go on. */
export function stopDownloads(db: Db, itemIds: string[], priority: Priority): Promise<void> {
  const unfinished = `itemId IN ${IDS} AND +${PENDING} AND priority <= ${priority}`
  return changeJobs(db, itemIds, async (tx) => {
    await cancelOwnJobs(tx, await queryIds(tx, `SELECT itemId FROM downloads WHERE ${unfinished} AND ${OWN_JOB}`, [itemIds]))
    await tx.query(`UPDATE downloads SET state = 'failed' WHERE ${unfinished}`, [itemIds])
  })
}

/** The job for an item's text, queued by hand. Call inside a transaction. */
export async function requestText(db: Db, itemId: string): Promise<Download | null> {
  if (await queryNumber(db, 'SELECT enclosureUrl IS NOT NULL FROM items WHERE id = ?', [itemId])) {
    const job = `?, 'article', ${TEXT_ASIDE}, ${PRIORITY.manual}`
    await db.query(`INSERT OR IGNORE INTO downloads (itemId, type, url, priority) VALUES (${job})`, [itemId])
  } else await queueDownloads(db, [itemId], PRIORITY.manual)
  return jobFor(db, itemId, 'article')
}

/** Queues pictures on the same terms as a job, unless that has been cancelled. */
export function queuePictures(db: Db, job: Download, urls: string[]): Promise<void> {
  return changeJobs(db, urls.length > 0 ? [job.itemId] : [], (tx) =>
    tx.query(
      `INSERT OR IGNORE INTO downloads (itemId, type, url, priority, anyNetwork, anySize)
       SELECT itemId, 'image', value, priority, anyNetwork, anySize FROM downloads, json_each(?)
       WHERE downloads.id = ? AND state <> 'cancelled' ORDER BY key`,
      [urls, job.id]
    )
  )
}

export interface Outcome {
  path: string
  /** The pictures to fetch next. */
  imageUrls?: string[]
  remark?: Problem
}

/** False when the job was cancelled meanwhile, or finished another way. */
export async function finishDownload(db: Db, job: Download, { path, imageUrls = [], remark }: Outcome): Promise<boolean> {
  let isWanted = false
  await changeJobs(db, [job.itemId], async (tx) => {
    const finished = await tx.query(
      `UPDATE downloads SET state = 'done', localPath = path, bytesDone = bytes, bytesTotal = bytes, error = ?
       FROM files WHERE path = ? AND id = ? AND state = ? RETURNING 1`,
      [remark ?? null, path, job.id, job.state]
    )
    isWanted = finished.length > 0
    if (!isWanted || job.type === 'image') return
    await queuePictures(tx, job, imageUrls)
    // An unread item is safe from eviction until it has been read.
    if (!(await queryNumber(tx, 'SELECT read FROM items WHERE id = ?', [job.itemId]))) await allowEviction(tx, job.itemId)
  })
  return isWanted
}

/** Changes a job only if it is still in the state that the caller saw, and says whether it was. */
export async function moveDownload(
  db: Db,
  job: Download,
  fields: Partial<Pick<Download, 'state' | 'attempts' | 'error' | 'retryAt'>>
): Promise<boolean> {
  let isUnchanged = false
  await changeJobs(db, [job.itemId], async (tx) => {
    const ids = await queryIds(tx, 'SELECT id FROM downloads WHERE id = ? AND state = ?', [job.id, job.state])
    isUnchanged = ids.length > 0
    await updateRows(tx, 'downloads', ids, ['state', 'attempts', 'error', 'retryAt'], fields)
  })
  return isUnchanged
}

/** Lifts a restriction for some items' pending jobs, or with null for all that are pending now. */
export async function allowDownloads(db: Db, itemIds: string[] | null, permission: 'anyNetwork' | 'anySize'): Promise<void> {
  await db.query(
    `UPDATE downloads SET ${permission} = 1 WHERE ${PENDING} ${itemIds ? `AND itemId IN ${IDS}` : ''}`,
    itemIds ? [itemIds] : []
  )
  db.announce('downloads')
}

/** Ends the leave that a download had to exceed the cache limit. */
export async function allowEviction(db: Db, itemId: string): Promise<void> {
  await db.query(`UPDATE downloads SET anySize = 0 WHERE itemId = ? AND ${OWN_JOB} AND +state = 'done'`, [itemId])
}

/** An item whose own file is gone is no longer downloaded; a picture that is gone counts as missing, and can be retried. */
export function forgetFiles(db: Db, paths: string[]): Promise<void> {
  return db.transaction(async (tx) => {
    await cancelOwnJobs(tx, await queryIds(tx, `SELECT itemId FROM downloads WHERE localPath IN ${TEXTS} AND +${OWN_JOB}`, [paths]))
    await changeJobs(tx, await queryIds(tx, `SELECT itemId FROM downloads WHERE localPath IN ${TEXTS}`, [paths]), () =>
      tx.query(`UPDATE downloads SET state = 'failed', localPath = NULL, bytesDone = 0 WHERE localPath IN ${TEXTS}`, [paths])
    )
  })
}

export type ContentType = Exclude<DownloadType, 'image'>

/** A text that was set aside goes before an own job that was cancelled while the item was still an article. */
export function jobFor(db: Db, itemId: string, type: ContentType): Promise<Download | null> {
  return queryOne(db, `SELECT * FROM downloads WHERE itemId = ? AND url IN ('', ${TEXT_ASIDE}) AND type = ? ORDER BY url DESC`, [
    itemId,
    type
  ])
}

export interface StoredImage {
  url: string
  path: string
}

/** Those of the pictures that any download has, in the order given. */
export function storedImages(db: Db, urls: string[]): Promise<StoredImage[]> {
  return db.query(
    `SELECT url, path FROM (
       SELECT key, value AS url, (SELECT localPath FROM downloads WHERE url = value AND localPath IS NOT NULL) AS path FROM json_each(?))
     WHERE path IS NOT NULL ORDER BY key`,
    [urls]
  )
}
