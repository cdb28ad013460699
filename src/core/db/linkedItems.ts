import type { Feed, Item, ItemBody } from '@/src/types/records'

import type { Db } from './database'
import { TEXTS } from './statements'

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
