import type { FeedScope } from '@/src/types/lists'
import { type Item, PRIORITY } from '@/src/types/records'

import type { Db } from './database'
import { OWN_JOB } from './downloads'
import { feedsIn } from './feeds'
import { idBefore } from './itemIds'
import { queryIds } from './statements'

export type Candidate = Pick<Item, 'id' | 'cachedState' | 'enclosureUrl' | 'enclosureBytes' | 'durationSec'>

const CANDIDATE = 'items.id, cachedState, enclosureUrl, enclosureBytes, durationSec'

/** Of each feed in a scope, its newest items that meet a condition. */
function newestOfEachFeed(db: Db, scope: FeedScope, condition: string, count: number): Promise<Candidate[]> {
  const { where, params } = feedsIn(scope)
  return db.query(
    `SELECT ${CANDIDATE} FROM feeds CROSS JOIN items ON items.id IN (
       SELECT id FROM items INDEXED BY items_by_feed WHERE feedId = feeds.id AND ${condition} ORDER BY id DESC LIMIT ${count})
     WHERE ${where} ORDER BY items.id DESC`,
    params
  )
}

export function newestUnreadArticles(db: Db, scope: FeedScope, perFeed: number, since = -Infinity): Promise<Candidate[]> {
  return newestOfEachFeed(db, scope, `read = 0 AND enclosureUrl IS NULL AND id > ${idBefore(since)}`, perFeed)
}

/** A show's latest episode may be read only because its notes were opened. An older one that is marked read has been dealt with. */
export function newestUnplayedEpisodes(db: Db, scope: FeedScope): Promise<Candidate[]> {
  const isEpisode = 'read IN (0, 1) AND enclosureUrl IS NOT NULL'
  const latest = `(SELECT id FROM items INDEXED BY items_by_feed WHERE feedId = feeds.id AND ${isEpisode} ORDER BY id DESC LIMIT 1)`
  return newestOfEachFeed(db, scope, `kind = 'podcast' AND ${isEpisode} AND played = 0 AND (read = 0 OR id = ${latest})`, 1)
}

/** Up next belongs to the whole library, hidden shows included; a narrower scope takes only its own episodes. */
export function upNextIn(db: Db, scope: FeedScope): Promise<Candidate[]> {
  const { where, params } = scope.kind === 'all' ? { where: '1', params: [] } : feedsIn(scope)
  return db.query(
    `SELECT ${CANDIDATE} FROM up_next CROSS JOIN items ON items.id = itemId CROSS JOIN feeds ON feeds.id = feedId WHERE ${where} ORDER BY position`,
    params
  )
}

/**
 * Episodes past their show's limit, in which played ones count last. A file stays until enough newer ones have arrived,
 * and one that was asked for by hand stays for good.
 */
export function surplusEpisodes(db: Db): Promise<string[]> {
  return queryIds(
    db,
    `SELECT itemId FROM (
       SELECT itemId, starred, priority, keepEpisodes, iif(state = 'done', sum(state = 'done') OVER newer, count(*) OVER newer) AS place
       FROM feeds CROSS JOIN items INDEXED BY items_by_feed ON feedId = feeds.id CROSS JOIN downloads ON itemId = items.id AND ${OWN_JOB}
       WHERE keepEpisodes > 0 AND type = 'episode' AND +state IN ('queued', 'active', 'done')
       WINDOW newer AS (PARTITION BY feedId ORDER BY played, itemId DESC))
     WHERE place > keepEpisodes AND starred = 0 AND priority < ${PRIORITY.manual} AND itemId NOT IN items_in_use`
  )
}
