import { PRIORITY } from '@/src/types/downloads'
import type { Mute } from '@/src/types/lists'
import type { Item } from '@/src/types/records'
import { chunks } from '@/src/utils/chunks'

import { IS_MUTED_AND_UNWANTED } from './conditions'
import type { Db } from './database'
import { phraseFinder, phrasesExpression } from './searchTerms'
import { IDS, queryIds } from './statements'

const ITEMS_PER_STEP = 200

type Judged = Pick<Item, 'id' | 'feedId' | 'title' | 'summary'>

/** The latest first. */
export function listMutes(db: Db): Promise<Mute[]> {
  return db.query(
    `SELECT mutes.*, coalesce(customTitle, title) AS feedTitle FROM mutes LEFT JOIN feeds ON feeds.id = feedId
     WHERE deleted IS NOT 1 ORDER BY mutes.id DESC`
  )
}

export async function insertMute(db: Db, { phrase, feedId, endsAt }: Omit<Mute, 'id' | 'feedTitle'>): Promise<string> {
  const sql = 'INSERT INTO mutes (phrase, feedId, endsAt) VALUES (?, ?, ?) RETURNING id'
  return (await db.query<{ id: string }>(sql, [phrase, feedId, endsAt]))[0].id
}

/** Gives a function that says whether the stored mutes hide an item. */
export async function loadMuteTest(db: Db): Promise<(item: Omit<Judged, 'id'>) => boolean> {
  const mutes = await listMutes(db)
  if (mutes.length === 0) return () => false
  const mutesIn = phraseFinder(mutes)
  return ({ feedId, title, summary }) => mutesIn([title, summary]).some((mute) => mute.feedId === null || mute.feedId === feedId)
}

/** Checks items against the stored mutes, and gives the ids of those that are newly muted. */
export async function judgeItems(db: Db, itemIds: string[]): Promise<string[]> {
  const isMuted = await loadMuteTest(db)
  const changed: Record<'muted' | 'unmuted', string[]> = { muted: [], unmuted: [] }
  for (const ids of chunks(itemIds, ITEMS_PER_STEP)) {
    const items = await db.query<Judged & { muted: boolean }>(
      `SELECT id, items.feedId, title, summary, muted FROM items CROSS JOIN states USING (id) CROSS JOIN bodies ON itemId = id WHERE id IN ${IDS}`,
      [ids]
    )
    for (const item of items) if (isMuted(item) !== item.muted) changed[item.muted ? 'unmuted' : 'muted'].push(item.id)
  }
  const ids = [...changed.muted, ...changed.unmuted]
  if (ids.length > 0) {
    await db.query(`UPDATE states SET muted = NOT muted WHERE id IN ${IDS}`, [ids])
    db.announce('mutes', 'items', 'unread')
  }
  return changed.muted
}

function findItems(db: Db, expression: string, muted: boolean): Promise<string[]> {
  return queryIds(db, 'SELECT id FROM search CROSS JOIN states ON id = search.rowid WHERE search MATCH ? AND muted = ?', [
    expression,
    muted
  ])
}

/**
 * Call in the transaction that adds mutes, with their phrases; without them every mute is applied.
 * Lists read only the result, so they cost the same however many mutes there are. Gives the ids of the newly muted items.
 */
export async function applyMutes(db: Db, addedPhrases?: string[]): Promise<string[]> {
  const phrases = addedPhrases ?? (await listMutes(db)).map(({ phrase }) => phrase)
  db.announce('mutes')
  return judgeItems(db, await findItems(db, phrasesExpression(phrases), false))
}

/** Also shows again the items that no other mute hides. Call inside a transaction. */
export async function deleteMutes(db: Db, ids: string[]): Promise<void> {
  if (ids.length === 0) return
  const deleted = await db.query<Pick<Mute, 'phrase'>>(`DELETE FROM mutes WHERE id IN ${IDS} RETURNING phrase`, [ids])
  const phrases = deleted.map(({ phrase }) => phrase)
  db.announce('mutes')
  // A summary can end inside a word, which the index has only whole.
  await judgeItems(db, await findItems(db, phrasesExpression(phrases, { isUnfinished: true }), true))
}

/** Those of some muted items whose downloads the app queued by itself, and have yet to arrive. */
export function queuedAutomatically(db: Db, itemIds: string[]): Promise<string[]> {
  return queryIds(
    db,
    `SELECT id FROM downloads CROSS JOIN states ON id = itemId
     WHERE state = 'queued' AND priority IN (${PRIORITY.automatic}, ${PRIORITY.pack}) AND ${IS_MUTED_AND_UNWANTED} AND +id IN ${IDS}`,
    [itemIds]
  )
}
