import type { Part, Transfer } from '@/src/types/downloads'
import type { Problem } from '@/src/types/records'
import { MINUTE } from '@/src/utils/time'

import type { Db } from './database'
import { changeDownloads } from './downloads'
import { IDS, queryIds, queryNumber, TEXTS } from './statements'

/** No transfer is put off for longer, so a later time means that the clock has been set back. */
export const LONGEST_WAIT = MINUTE

const FIELDS = 'transfers.id, itemId, part, url, transfers.origin, attempts, bytesTotal, validator, priority, anyNetwork, anySize'
const WAITING = 'failed = 0 AND cancelledAt IS NULL'
const BYTES_TO_COME = 'max(coalesce(bytesTotal, 0) - coalesce((SELECT bytes FROM files WHERE path = partialPath), 0), 1)'

export const IS_PICTURE = "part IN ('picture', 'artwork')"

export interface Conditions {
  /** Leave it out to count those that wait for a retry too. */
  now?: number
  /** `allowed` is a network that may be used only by downloads that the user has allowed on any network. */
  network: 'free' | 'allowed' | 'none'
  roomBytes?: number
  /** Neither these nor others for the same addresses may start. */
  running?: Transfer[]
  /** Sites that take no more transfers now, and those that take no more episodes. With `all`, none takes an episode. */
  fullOrigins?: string[]
  mediaOrigins?: string[] | 'all'
}

/** The transfers that may start, in order, and no more than a few for each site. */
export function nextTransfers(db: Db, conditions: Conditions, perOrigin: number, limit: number): Promise<Transfer[]> {
  const { now, network, roomBytes, running = [], fullOrigins = [], mediaOrigins = [] } = conditions
  const mayStart = [
    WAITING,
    now !== undefined && `retryAt NOT BETWEEN ${now + 1} AND ${now + LONGEST_WAIT}`,
    network !== 'free' && `(url = '' OR ${network === 'allowed' ? 'anyNetwork' : '0'})`,
    roomBytes !== undefined && `(anySize OR ${BYTES_TO_COME} <= ${roomBytes})`,
    mediaOrigins === 'all' && "part <> 'media'"
  ]
  // Steps from site to site in the index, so that the cost does not grow with the queue.
  return db.query(
    `WITH RECURSIVE sites (site) AS (
       SELECT min(origin) FROM transfers WHERE failed = 0
       UNION ALL SELECT (SELECT min(origin) FROM transfers WHERE failed = 0 AND origin > site) FROM sites WHERE site IS NOT NULL)
     SELECT ${FIELDS} FROM sites CROSS JOIN transfers ON transfers.id IN (
       SELECT id FROM transfers INDEXED BY transfers_queued CROSS JOIN downloads USING (itemId)
       WHERE origin = site AND ${mayStart.filter(Boolean).join(' AND ')} AND id NOT IN ${IDS} AND url NOT IN ${TEXTS}
         AND (part <> 'media' OR site NOT IN ${TEXTS})
       ORDER BY transfers.place, id LIMIT ${perOrigin})
     CROSS JOIN downloads USING (itemId) WHERE site NOT IN ${TEXTS} ORDER BY transfers.place, transfers.id LIMIT ${limit}`,
    [running.map(({ id }) => id), running.flatMap(({ url }) => url || []), mediaOrigins === 'all' ? [] : mediaOrigins, fullOrigins]
  )
}

/** Those of the transfers that are still wanted, as they are now. */
export function waitingTransfers(db: Db, ids: string[]): Promise<Transfer[]> {
  return db.query(`SELECT ${FIELDS} FROM transfers CROSS JOIN downloads USING (itemId) WHERE id IN ${IDS} AND +${WAITING}`, [ids])
}

/** 0 when no retry is waiting. */
export function nextRetryAt(db: Db, now: number): Promise<number> {
  return queryNumber(db, 'SELECT min(retryAt) FROM transfers WHERE failed = 0 AND retryAt > 0 AND retryAt BETWEEN ? AND ?', [
    now + 1,
    now + LONGEST_WAIT
  ])
}

export interface WantedPart {
  part: Part
  url: string
  /** For a part that is known to be out of reach. */
  error?: Problem
}

/** Adds parts to an item's download. A picture that another item has stored is shared at once. Call inside `changeDownloads`. */
export async function addParts(db: Db, itemId: string, parts: WantedPart[]): Promise<void> {
  if (parts.length === 0) return
  const wanted = `(SELECT key, value ->> 'part' AS part, value ->> 'url' AS wantedUrl, value -> 'error' AS error FROM json_each(?2))
    CROSS JOIN downloads ON downloads.itemId = ?1`
  const storedPath = '(SELECT path FROM item_files WHERE url = wantedUrl)'
  await db.query(
    `INSERT OR IGNORE INTO item_files SELECT itemId, 'picture', wantedUrl, ${storedPath} FROM ${wanted} WHERE ${IS_PICTURE} AND error IS NULL`,
    [itemId, parts]
  )
  await db.query(
    `INSERT OR IGNORE INTO transfers (itemId, part, url, place, failed, error)
     SELECT itemId, part, wantedUrl, place, error IS NOT NULL, error FROM ${wanted}
     WHERE NOT ${IS_PICTURE} OR error IS NOT NULL OR ${storedPath} IS NULL ORDER BY key`,
    [itemId, parts]
  )
}

/** Ends a transfer, unless it was cancelled meanwhile, and records what came of it. */
export function finishTransfer(db: Db, { id, itemId }: Transfer, record?: (db: Db) => Promise<unknown>): Promise<void> {
  return changeDownloads(db, [itemId], async (tx) => {
    if ((await tx.query('DELETE FROM transfers WHERE id = ? RETURNING 1', [id])).length > 0) await record?.(tx)
  })
}

export interface RetryState {
  failed: boolean
  attempts: number
  error: Problem | null
  retryAt: number
}

/** A picture's failure counts for every item that waits for it, and that of a site which is down for all that wait for the site. */
export function saveRetryState(db: Db, { id, part, url, origin }: Transfer, retry: RetryState, isSiteDown: boolean): Promise<void> {
  const { failed, attempts, error, retryAt } = retry
  const own = part === 'picture' || part === 'artwork' ? [`url = ? AND ${IS_PICTURE}`, url] : ['id = ?', id]
  const [affected, key] = isSiteDown ? ['origin = ?', origin] : own
  return db.transaction(async (tx) =>
    changeDownloads(tx, await queryIds(tx, `SELECT itemId FROM transfers WHERE ${affected} AND failed = 0`, [key]), () =>
      tx.query(`UPDATE transfers SET (failed, attempts, error, retryAt) = (?, ?, ?, ?) WHERE ${affected} AND failed = 0`, [
        failed,
        attempts,
        error,
        retryAt,
        key
      ])
    )
  )
}

export async function postponeSite(db: Db, origin: string, retryAt: number): Promise<void> {
  await db.query('UPDATE transfers SET retryAt = ? WHERE failed = 0 AND origin = ?', [retryAt, origin])
  db.announce('downloads')
}

/** Records which file an episode's partial file is the start of, and how much of it is there. */
export function recordPartial(
  db: Db,
  id: string,
  path: string,
  bytes: number,
  file: Pick<Transfer, 'bytesTotal' | 'validator'>
): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.query("INSERT INTO files (path, role, bytes) VALUES (?, 'media', ?) ON CONFLICT DO UPDATE SET bytes = excluded.bytes", [
      path,
      bytes
    ])
    await tx.query('UPDATE transfers SET partialPath = ?, bytesTotal = ?, validator = ? WHERE id = ?', [
      path,
      file.bytesTotal,
      file.validator,
      id
    ])
    tx.announce('downloads')
  })
}
