import type { Feed, Item, ItemBody } from '@/src/types/records'

import { TIME_TO_UNDO } from './conditions'
import type { Db } from './database'
import { IDS, queryOne, TEXTS } from './statements'

export interface LinkedItem
  extends
    Pick<Item, 'id' | 'guid' | 'title' | 'link' | 'enclosureUrl'>,
    Pick<ItemBody, 'summary' | 'contentHtml' | 'baseUrl' | 'commentsUrl'> {
  feedId: string
  linkKey: string | null
  /** Its feed's site, or else the feed itself. */
  homeUrl: Feed['url']
}

/** The feeds' items that have these keys or files, with starred ones first. One that a feed gives to several items names none of them. */
export async function linkedItems(db: Db, column: 'linkKey' | 'enclosureUrl', values: string[]): Promise<LinkedItem[]> {
  if (values.length === 0) return []
  return db.query(
    `SELECT items.id, items.feedId, guid, items.title, link, linkKey, enclosureUrl, summary, contentHtml, baseUrl, commentsUrl,
       coalesce(siteUrl, feeds.url) AS homeUrl
     FROM (SELECT min(id) AS id FROM items WHERE ${column} IN ${TEXTS} GROUP BY ${column}, +feedId HAVING count(*) = 1)
     CROSS JOIN items USING (id) CROSS JOIN states USING (id) CROSS JOIN feeds ON feeds.id = items.feedId CROSS JOIN bodies ON itemId = items.id
     ORDER BY starred DESC, deleted, fetchedAt`,
    [values]
  )
}

export type Link = Pick<Item, 'link' | 'enclosureUrl'> & Pick<ItemBody, 'contentHtml'>

/** The saved links whose page or recording is in a feed too. */
export function linksInFeeds(db: Db): Promise<(Link & { id: string })[]> {
  return db.query(
    `SELECT id, link, enclosureUrl, contentHtml FROM items CROSS JOIN bodies ON itemId = id WHERE feedId IS NULL AND CASE
       WHEN enclosureUrl IS NULL THEN EXISTS (SELECT 1 FROM items AS other WHERE other.linkKey = items.linkKey AND +other.feedId NOT NULL)
       ELSE enclosureUrl IN (SELECT enclosureUrl FROM items WHERE +feedId NOT NULL AND enclosureUrl NOT NULL) END`
  )
}

/** Whether one of the items is open, has a change that can still be undone, or is a saved link that is being downloaded. */
export async function areInUse(db: Db, itemIds: string[], now: number): Promise<boolean> {
  const isInUse = `id IN (SELECT itemId FROM open_items) OR abs(changedAt - ?) < ${TIME_TO_UNDO}
    OR (feedId IS NULL AND EXISTS (SELECT 1 FROM transfers WHERE itemId = states.id AND NOT failed))`
  return !!(await queryOne(db, `SELECT 1 FROM states WHERE id IN ${IDS} AND (${isInUse})`, [itemIds, now]))
}
