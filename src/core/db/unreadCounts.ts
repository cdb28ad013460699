import type { UnreadCounts } from '@/src/types/lists'

import type { Db } from './database'
import { feedsIn } from './feeds'
import { queryIds } from './statements'

const IS_VISIBLE = feedsIn({ kind: 'all' }).where

/** For each list that can show a story twice, how many fewer rows it has for showing it once. */
const duplicateCorrection = (list: string): string =>
  `SELECT ${list}, (kind = 'article') * (1 - count(*)), (kind = 'episode') * (1 - count(*)) FROM repeated GROUP BY 1, storyKey`

/** The unread rows of each feed and folder and of All items, by the keys of their scopes. Triggers keep the feeds' own counts. */
export async function countUnread(db: Db): Promise<UnreadCounts> {
  const [{ counts }] = await db.query<{ counts: string }>(
    `WITH repeated AS MATERIALIZED (
       SELECT storyKey, states.kind, folderId FROM duplicates CROSS JOIN states ON states.id = itemId CROSS JOIN feeds ON feeds.id = feedId
       WHERE NOT read AND NOT muted AND ${IS_VISIBLE}),
     parts (list, articles, episodes) AS (
       SELECT 'feed-' || id, unread - unreadEpisodes, unreadEpisodes FROM feeds WHERE deleted = 0
       UNION ALL SELECT 'folder-' || folderId, unread - unreadEpisodes, unreadEpisodes FROM feeds WHERE ${IS_VISIBLE}
       UNION ALL SELECT 'all', unread - unreadEpisodes, unreadEpisodes FROM feeds WHERE ${IS_VISIBLE}
       UNION ALL ${duplicateCorrection("'folder-' || folderId")}
       UNION ALL ${duplicateCorrection("'all'")})
     SELECT json_group_object(list, json_object('article', articles, 'episode', episodes)) AS counts
     FROM (SELECT list, sum(articles) AS articles, sum(episodes) AS episodes FROM parts WHERE list IS NOT NULL GROUP BY list)`
  )
  return JSON.parse(counts)
}

/** Feeds that were added since a time and have nothing unread, though the user has marked nothing in them. */
export function quietNewFeeds(db: Db, since: number): Promise<string[]> {
  return queryIds(
    db,
    `SELECT id FROM feeds WHERE createdAt >= ? AND unread = 0
       AND NOT EXISTS (SELECT 1 FROM states WHERE feedId = feeds.id AND read AND readAt >= createdAt)`,
    [since]
  )
}
