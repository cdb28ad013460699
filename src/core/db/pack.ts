import { type PackPick, type PackTerms, PRIORITY } from '@/src/types/downloads'
import type { FeedScope } from '@/src/types/lists'

import { hasFile, IS_PACKED_AND_UNFINISHED } from './conditions'
import type { Db } from './database'
import { dropUnfinished } from './downloads'
import { feedsIn } from './feeds'
import { readNote } from './notes'
import { IDS, insertRows, queryIds, queryNumber } from './statements'

/** A packed item's present state. `absent` has been cancelled or deleted since. */
export type PackedState = 'ready' | 'pending' | 'incomplete' | 'summaryOnly' | 'failed' | 'absent'

// The audio of a post that was packed for its text is no part of the pack, whoever else has asked for it.
const lacksPart = (condition: string): string => `EXISTS (
  SELECT 1 FROM transfers WHERE transfers.itemId = states.id AND iif(withMedia, part <> 'artwork', part IN ('text', 'page', 'picture')) AND ${condition})`

const PACKED_STATES = `
  SELECT states.id, place, withMedia, CASE
    WHEN state = 'queued' AND ${lacksPart('NOT failed')} THEN 'pending'
    WHEN iif(withMedia, ${hasFile('media')}, ${hasFile('text')}) THEN iif(${lacksPart('1')}, 'incomplete', 'ready')
    WHEN state IN ('summaryOnly', 'failed') THEN state
    ELSE 'absent' END AS packedState
  FROM pack CROSS JOIN states ON states.id = pack.itemId LEFT JOIN downloads USING (itemId) WHERE ${IS_PACKED_AND_UNFINISHED}`

/** Counts of the pack's items that have yet to be read or played. */
export interface PackStatus extends Omit<PackTerms, 'untickedIds'> {
  phase: 'packing' | 'ready' | 'partly'
  total: number
  pending: number
  /** Those that are on the device whole. */
  articles: number
  episodes: number
  /** Those that did not arrive whole, and those that have been cancelled or deleted. */
  lacking: number
  absent: number
}

/** How many more times the pack may replace picks that could not be had. */
export const refillsOf = ({ isReportSeen, refillsLeft = 0 }: PackTerms): number => (isReportSeen ? 0 : refillsLeft)

export async function packStatus(db: Db): Promise<PackStatus | null> {
  const terms = await readNote(db, 'pack')
  const [counts] = await db.query<Omit<PackStatus, keyof PackTerms | 'phase'>>(
    `SELECT count(*) AS total, total(packedState = 'pending') AS pending, total(packedState = 'absent') AS absent,
       total(packedState = 'ready' AND NOT withMedia) AS articles, total(packedState = 'ready' AND withMedia) AS episodes,
       total(packedState IN ('incomplete', 'summaryOnly', 'failed')) AS lacking
     FROM (${PACKED_STATES} LIMIT -1)`
  )
  if (!terms || counts.total === 0) return null
  const isWhole = counts.lacking + counts.absent + terms.leftOut + terms.staleFeeds.length === 0
  const isBetweenRounds = async (): Promise<boolean> => counts.lacking > 0 && refillsOf(terms) > 0 && !(await isPacking(db))
  const isGoingOn = counts.pending > 0 || (await isBetweenRounds())
  return { ...terms, ...counts, phase: isGoingOn ? 'packing' : isWhole ? 'ready' : 'partly' }
}

export function packedIds(db: Db, wanted: PackedState[]): Promise<string[]> {
  return queryIds(db, `SELECT id FROM (${PACKED_STATES}) WHERE packedState IN (SELECT value FROM json_each(?)) ORDER BY place`, [wanted])
}

export async function isPacking(db: Db): Promise<boolean> {
  return (await queryNumber(db, "SELECT 1 FROM downloads WHERE state = 'queued' AND +itemId IN (SELECT itemId FROM pack)")) === 1
}

export function textOnlyIdsOfPack(db: Db): Promise<string[]> {
  return queryIds(db, 'SELECT itemId FROM pack WHERE NOT withMedia')
}

export async function addToPack(db: Db, picks: Pick<PackPick, 'id' | 'withMedia'>[]): Promise<void> {
  const items = picks.map(({ id, withMedia }) => ({ itemId: id, withMedia }))
  await insertRows(db, 'pack', ['itemId', 'withMedia'], items, 'ON CONFLICT DO UPDATE SET withMedia = withMedia OR excluded.withMedia')
  db.announce('downloads', 'items')
}

export async function unpack(db: Db, itemIds: string[]): Promise<void> {
  await db.query(`DELETE FROM pack WHERE itemId IN ${IDS}`, [itemIds])
  db.announce('downloads', 'items')
}

/** Takes a scope's items out of the pack. Their downloads stay. */
export async function emptyPack(db: Db, scope: FeedScope): Promise<void> {
  const { where, params } = feedsIn(scope)
  if (scope.kind === 'all') await db.query('DELETE FROM pack')
  else
    await db.query(`DELETE FROM pack WHERE (SELECT feedId FROM states WHERE id = itemId) IN (SELECT id FROM feeds WHERE ${where})`, params)
  db.announce('downloads', 'items')
}

/** Gives up what only a pack asked for and has yet to arrive: all of it, or only what has left the pack. */
export async function stopPacking(db: Db, which: 'all' | 'unpacked'): Promise<void> {
  const pending = `state = 'queued' AND priority = ${PRIORITY.pack} ${which === 'all' ? '' : 'AND itemId NOT IN (SELECT itemId FROM pack)'}`
  const isStarredArticle = "EXISTS (SELECT 1 FROM states WHERE id = itemId AND starred AND kind = 'article')"
  await dropUnfinished(db, await queryIds(db, `SELECT itemId FROM downloads WHERE ${pending} AND NOT ${isStarredArticle}`))
  // A star asks for its article too, but not for the pack's leave to use mobile data or to pass the limit.
  await db.query(`UPDATE downloads SET anyNetwork = 0, anySize = 0 WHERE ${pending}`)
  db.announce('downloads')
}
