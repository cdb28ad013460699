import type { Db } from './database'
import { queryIds } from './statements'

// A story is downloaded once. Each of its items, as `borrower`, opens from that download unless its audio is another.
const SHARED = `downloads JOIN duplicates AS lender USING (itemId) JOIN duplicates AS borrower USING (storyKey)
  WHERE +downloads.state IN ('cached', 'incomplete')
    AND (SELECT count(DISTINCT enclosureUrl) FROM items WHERE id IN (lender.itemId, borrower.itemId)) <= 1`

/** A query for the items that share a finished download. */
export const SHARING_IDS = `SELECT borrower.itemId FROM ${SHARED} AND lender.itemId IN (SELECT itemId FROM downloads)`

/** A column of the finished download that an item shares with its duplicates, which is its own if it has one. Null for most items. */
export function sharedDownload(column: 'itemId' | 'state', id: string): string {
  return `(SELECT downloads.${column} FROM ${SHARED} AND borrower.itemId = ${id} ORDER BY lender.itemId <> borrower.itemId LIMIT 1)`
}

/** The id of the item whose download stands for this one's. */
export function downloadOwner(id: string): string {
  return `coalesce(${sharedDownload('itemId', id)}, ${id})`
}

/** In the order given. */
export function downloadOwners(db: Db, itemIds: string[]): Promise<string[]> {
  return queryIds(db, `SELECT ${downloadOwner('CAST(value AS INTEGER)')} FROM json_each(?) ORDER BY key`, [itemIds])
}
