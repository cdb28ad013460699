import type { Highlight } from '@/src/types/highlights'

import type { Db } from './database'
import { IDS, queryIds, queryOne } from './statements'
import { reindex } from './texts'

const COLUMNS = ['quote', 'prefix', 'suffix', 'atSec', 'comment', 'createdAt', 'editedAt'] as const

export type HighlightFields = Pick<Highlight, (typeof COLUMNS)[number]>

export function highlightsOf(db: Db, itemIds: string[]): Promise<Highlight[]> {
  return db.query(`SELECT * FROM highlights WHERE itemId IN ${IDS} ORDER BY atSec, createdAt, id`, [itemIds])
}

/** The one with the latest highlight comes first. */
export function highlightedItemIds(db: Db): Promise<string[]> {
  return queryIds(db, 'SELECT itemId FROM highlights GROUP BY itemId ORDER BY max(createdAt) DESC, max(id) DESC')
}

/** Adds a highlight. If the item has that passage or moment already, it keeps the note that was edited last. */
export function mergeHighlight(db: Db, itemId: string, fields: HighlightFields): Promise<Highlight> {
  const { quote, prefix, suffix, atSec, comment, editedAt } = fields
  return db.transaction(async (tx) => {
    const known = await queryOne<Highlight>(
      tx,
      'SELECT * FROM highlights WHERE itemId = ? AND atSec IS ? AND (atSec IS NOT NULL OR (quote, prefix, suffix) = (?, ?, ?))',
      [itemId, atSec, quote, prefix, suffix]
    )
    if (known && known.editedAt >= editedAt) return known
    if (known) return setComment(tx, known.id, comment, editedAt).then(() => ({ ...known, comment, editedAt }))
    const [added] = await tx.query<Highlight>(
      `INSERT INTO highlights (itemId, ${COLUMNS.join()}) VALUES (?, ${COLUMNS.map(() => '?').join()}) RETURNING *`,
      [itemId, ...COLUMNS.map((column) => fields[column])]
    )
    if (comment) await reindex(tx, [itemId])
    tx.announce('highlights')
    return added
  })
}

/** Of an item's highlights of one passage or moment, keeps the one that was edited last. */
export async function removeRepeatedHighlights(db: Db, itemIds: string[]): Promise<void> {
  await db.query(
    `DELETE FROM highlights WHERE id IN (SELECT id FROM (
       SELECT id, row_number() OVER (PARTITION BY itemId, coalesce(atSec, json_array(quote, prefix, suffix)) ORDER BY editedAt DESC, id) AS rank
       FROM highlights WHERE itemId IN ${IDS}) WHERE rank > 1)`,
    [itemIds]
  )
}

export function setComment(db: Db, id: string, comment: string, now: number): Promise<void> {
  return db.transaction(async (tx) => {
    const edited = await queryOne<Highlight>(tx, 'UPDATE highlights SET comment = ?, editedAt = ? WHERE id = ? RETURNING *', [
      comment,
      now,
      id
    ])
    if (edited) await reindex(tx, [edited.itemId])
    tx.announce('highlights')
  })
}

/** Gives the highlight as it was, or null if it had gone already. */
export function deleteHighlight(db: Db, id: string): Promise<Highlight | null> {
  return db.transaction(async (tx) => {
    const deleted = await queryOne<Highlight>(tx, 'DELETE FROM highlights WHERE id = ? RETURNING *', [id])
    if (deleted?.comment) await reindex(tx, [deleted.itemId])
    tx.announce('highlights')
    return deleted
  })
}
