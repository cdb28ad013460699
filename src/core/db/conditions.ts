import { type FileRole, PRIORITY } from '@/src/types/downloads'
import { DAY, MINUTE } from '@/src/utils/time'

import { downloadOwner } from './sharedDownloads'

// Conditions that several queries share. Each needs the `states` table, and names any other that it needs.

const LATELY = 30 * DAY
export const TIME_TO_UNDO = MINUTE
// About 800 words, which show notes seldom reach.
const LENGTH_OF_A_POST = 5000
const LENGTH_OF_A_NOTE = 500

export const IS_BEGUN = 'playPositionSec + readProgress > 0'

/** It was played here, and not just marked so to skip it. */
export const WAS_HEARD = '(played AND states.openedAt > 0)'

/** There is nothing left of it to read or play. */
export const IS_FINISHED = `(iif(states.kind = 'episode', played, read) AND NOT ${IS_BEGUN})`

/** It is muted, and the user has not chosen it all the same. */
export const IS_MUTED_AND_UNWANTED = `(muted AND NOT starred AND NOT ${IS_BEGUN} AND states.id NOT IN (SELECT itemId FROM up_next))`

/** Needs `pack`. An episode that was packed for its text alone is finished once it is read. */
export const IS_PACKED_AND_UNFINISHED = `NOT (${IS_FINISHED} OR (NOT withMedia AND read AND NOT ${IS_BEGUN}) OR ${IS_MUTED_AND_UNWANTED})`

/** Its feed's last document listed it. */
export const IS_LISTED = `EXISTS (
  SELECT 1 FROM items AS own JOIN entries AS listed USING (feedId, guid) WHERE own.id = states.id AND listed.leftFeedAt IS NULL)`

/** Its feed still offers it. What leaves the first page of a feed in several pages moves on to the next. */
export const IS_OFFERED = `(${IS_LISTED} OR states.feedId IN (SELECT id FROM feeds WHERE olderUrl IS NOT NULL UNION SELECT feedId FROM loaded_pages)) IS 1`

/** It belongs to no subscription: its feed was deleted, or it is a saved link. */
export const HAS_NO_FEED = '(states.feedId IS NULL OR states.feedId IN (SELECT id FROM feeds WHERE deleted = 1))'

/** Needs `downloads`. */
export const IS_DOWNLOADED = "downloads.state IN ('cached', 'incomplete', 'textOnly')"

/** Needs `downloads`. It is on the device, and has yet to be read or played. An episode plays while its lesser parts are awaited. */
export const IS_READY = `(${IS_DOWNLOADED} OR (downloads.state = 'queued' AND ${hasFile('media')}))
  AND NOT ${IS_FINISHED} AND NOT ${IS_MUTED_AND_UNWANTED} AND (downloads.state <> 'textOnly' OR NOT read OR readProgress > 0)`

/** Needs `downloads`. The feed's artwork is not part of the item. */
export const LACKS_PARTS = "EXISTS (SELECT 1 FROM transfers WHERE transfers.itemId = downloads.itemId AND part <> 'artwork')"

/** Needs `items` and `feeds`. It is an article, or a post that comes with audio. */
export const IS_READABLE = `(states.kind = 'article' OR (isShow IS 0 AND (link IS NOT NULL OR textLength > ${LENGTH_OF_A_NOTE})) OR textLength > ${LENGTH_OF_A_POST})`

export function hasFile(role: FileRole): string {
  return `EXISTS (SELECT 1 FROM item_files WHERE item_files.itemId = states.id AND role = '${role}')`
}

/** It outlives its feed. */
export const IS_STARRED_OR_HIGHLIGHTED = '(starred = 1 OR states.id IN (SELECT itemId FROM highlights))'

/** The one definition of what the user cares about. Nothing removes such an item or its files unasked, and a backup holds it whole. */
export function isHeld(now: number): string {
  // Being old and read, it would be the first to go, perhaps as it arrives.
  const isWantedAgain = `(asked.priority = ${PRIORITY.manual} AND read AND asked.requestedAt > max(${now - DAY}, readAt, playedAt, states.openedAt))`
  return `(${IS_STARRED_OR_HIGHLIGHTED}
    OR (${IS_BEGUN} AND leftOffAt > ${now - LATELY})
    OR states.id IN (SELECT itemId FROM open_items)
    OR states.id IN (SELECT itemId FROM up_next)
    OR EXISTS (SELECT 1 FROM pack WHERE pack.itemId = states.id AND ${IS_PACKED_AND_UNFINISHED})
    OR EXISTS (SELECT 1 FROM downloads AS asked WHERE asked.itemId = states.id AND (asked.anySize OR ${isWantedAgain})))`
}

/** Not held, not the download that a held duplicate opens from, and not changed so lately that the user may still undo it. */
export function isRemovable(now: number): string {
  const lent = `SELECT ${downloadOwner('states.id')} FROM duplicates CROSS JOIN states ON states.id = duplicates.itemId WHERE ${isHeld(now)}`
  const isLent = `(states.id IN (SELECT itemId FROM duplicates) AND states.id IN (${lent}))`
  return `(NOT ${isHeld(now)} AND NOT ${isLent} AND changedAt <= ${now - TIME_TO_UNDO})`
}
