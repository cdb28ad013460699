import type { Item } from '@/src/types/records'
import { pageKey } from '@/src/utils/address'
import { hashText } from '@/src/utils/hash'

import { IS_DOWNLOADED } from './conditions'
import type { Db } from './database'
import { IDS, queryIds, queryNumber, TEXTS } from './statements'

const MOST_DUPLICATES = 8
// Other fragments tell apart the posts of one page.
const TRACKING_FRAGMENT = /^(\.|(atom|rss|feed)\b|(utm_\w+|xtor|ref|source)=|$)/i

/** The same for items that link to one page. Null for a site's front page, which feeds give when an item has no page of its own. */
export function linkKeyOf({ link, kind }: Pick<Item, 'link' | 'kind'>): string | null {
  const page = link && pageKey(link)
  if (!page || !/[/?]/.test(page)) return null
  const [, fragment = ''] = link.split('#')
  // A post about an episode must not stand in for the episode.
  return hashText(`${kind} ${page}#${TRACKING_FRAGMENT.test(fragment) ? '' : fragment}`)
}

/** A query for the ids of an item and its duplicates. It is empty for most items, which have none. */
export function duplicatesOf(id: string): string {
  return `(SELECT same.itemId FROM duplicates AS own CROSS JOIN duplicates AS same USING (storyKey) WHERE own.itemId = ${id})`
}

/** How many rows some items make where a story is listed once. */
export function countStories(db: Db, itemIds: string[]): Promise<number> {
  const from = 'FROM json_each(?) LEFT JOIN duplicates ON itemId = CAST(value AS INTEGER)'
  return queryNumber(db, `SELECT count(DISTINCT coalesce(storyKey, value)) ${from}`, [itemIds])
}

/**
 * Needs `states`. Of a story's items that meet a condition on `other`, this is the one to list:
 * the first to arrive, or one that has been downloaded.
 */
export function isListedDuplicate(condition: string): string {
  return `(states.id NOT IN (SELECT itemId FROM duplicates) OR states.id = (
    SELECT other.id FROM states AS other NOT INDEXED CROSS JOIN items USING (id) LEFT JOIN downloads ON downloads.itemId = other.id
    WHERE other.id IN ${duplicatesOf('states.id')} AND ${condition}
    ORDER BY (${IS_DOWNLOADED}) IS NOT 1, fetchedAt, other.id LIMIT 1))`
}

/**
 * Works out afresh which others tell the same story as these new or edited items. A link proves nothing when many items have it,
 * or two of one feed. Shows often link to their network's page, so episodes must also agree in title or audio.
 */
export async function findDuplicates(db: Db, itemIds: string[]): Promise<void> {
  const keys = await queryIds(
    db,
    `SELECT linkKey FROM items WHERE id IN ${IDS} UNION SELECT storyKey FROM duplicates WHERE itemId IN ${IDS}`,
    [itemIds, itemIds]
  )
  if (keys.length === 0) return
  const dropped = await db.query(`DELETE FROM duplicates WHERE storyKey IN ${TEXTS} RETURNING 1`, [keys])
  const found = await db.query(
    `INSERT INTO duplicates SELECT items.id, linkKey FROM json_each(?) CROSS JOIN items ON linkKey = value WHERE +feedId NOT NULL AND (
       SELECT count(*) BETWEEN 2 AND ${MOST_DUPLICATES} AND count(DISTINCT feedId) = count(*)
         AND min(count(DISTINCT title), count(DISTINCT enclosureUrl)) <= 1
       FROM (SELECT feedId, title, enclosureUrl FROM items AS linked WHERE linked.linkKey = value AND +linked.feedId NOT NULL LIMIT ${MOST_DUPLICATES + 1}))
     RETURNING 1`,
    [keys]
  )
  if (found.length > 0) {
    await db.query(
      `UPDATE states SET read = story.read, readAt = story.readAt, played = story.played, playedAt = story.playedAt FROM (
         SELECT min(id) AS id, max(read) AS read, max(readAt) AS readAt, max(played) AS played, max(playedAt) AS playedAt
         FROM duplicates CROSS JOIN states ON id = itemId WHERE storyKey IN ${TEXTS}
         GROUP BY storyKey HAVING min(read) < max(read) OR min(played) < max(played)) AS story
       WHERE states.id = story.id`,
      [keys]
    )
  }
  if (dropped.length + found.length > 0) db.announce('items', 'unread')
}
