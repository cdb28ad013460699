import type { ListQuery, Scope } from '@/src/types/lists'
import { isFeedScope } from '@/src/utils/scopeKey'

import { HAS_NO_FEED, IS_BEGUN, IS_DOWNLOADED, IS_READY, IS_STARRED_OR_HIGHLIGHTED } from './conditions'
import type { Db } from './database'
import { isListedDuplicate } from './duplicates'
import { feedsIn } from './feeds'
import { readNote } from './notes'
import { feedToken, MATCHES_NOTHING, matchExpression } from './searchTerms'
import { SHARING_IDS } from './sharedDownloads'
import { queryOne } from './statements'
import type { Param } from './values'

export interface ListSql {
  /** The FROM and WHERE clauses, which always include `states`. */
  from: string
  params: Param[]
  /** The items' ids, as the table that is read first has them in order. */
  id: string
}

const MOST_FEED_TOKENS = 50
const DOWNLOADED_IDS = `(SELECT itemId FROM downloads WHERE ${IS_DOWNLOADED} UNION ${SHARING_IDS})`

const OWN_LISTS: Partial<Record<Scope['kind'], { condition: string; index?: string }>> = {
  starred: { condition: 'starred = 1', index: 'states_starred' },
  history: { condition: 'states.openedAt > 0', index: 'states_opened' },
  continue: { condition: IS_BEGUN, index: 'states_begun' },
  ready: { condition: `+${IS_READY}` }
}

function feedsOf(scope: Scope): { where: string; params: Param[] } | null {
  if (scope.kind === 'shows') return { where: `${feedsIn({ kind: 'all' }).where} AND isShow`, params: [] }
  return isFeedScope(scope) ? feedsIn(scope) : null
}

/** What the user has starred, opened or searched for is shown whether or not it is muted. */
export function mutedStatesOf({ scope, text, state }: ListQuery): number[] {
  return feedsOf(scope) && text === undefined ? [Number(!!state?.muted)] : [0, 1]
}

/** Left to itself the planner sorts whole scopes, so each list names the table or index that has its page at one end. */
function startOf({ scope, sort, text, state = {} }: ListQuery): { table: string; id: string } | string {
  if (text !== undefined) return { table: 'search', id: 'search.rowid' }
  if (scope.kind === 'ready') return { table: 'downloads', id: 'downloads.itemId' }
  if (state.downloaded) return { table: `${DOWNLOADED_IDS} AS downloaded`, id: 'downloaded.itemId' }
  if (scope.kind === 'starred' && sort === 'title') return 'states_starred_by_title'
  const own = OWN_LISTS[scope.kind]?.index
  if (own) return own
  if (state.unplayed) return 'states_unplayed'
  if (scope.kind === 'all' || scope.kind === 'library') return sort === 'title' ? 'states_by_title' : 'states_by_date'
  return sort === 'title' ? 'states_by_feed_title' : 'states_by_feed'
}

interface PreparedList extends ListQuery {
  /** The search as a query of the index. Without this it goes by the items' own words, and not their feeds' names. */
  match?: string
  /** Has every item of a story, and not just the one that is listed. */
  withDuplicates?: boolean
  withMuted?: boolean
  /** The list has nothing older, so a search can stop there. */
  oldestId?: string
}

async function oldestIdOf(db: Db, list: ListQuery): Promise<string | undefined> {
  const { from, params, id } = itemsOf({ ...list, text: undefined, withDuplicates: true, withMuted: true })
  return (await queryOne<{ id: string }>(db, `SELECT ${id} AS id ${from} ORDER BY ${id} LIMIT 1`, params))?.id
}

export async function prepare(db: Db, list: ListQuery): Promise<PreparedList> {
  const { scope, text, state } = list
  if (text === undefined) return list
  // Downloads are few, so a search among them may never fill its page, and would read the index to its end.
  const oldestId = state?.downloaded ? await oldestIdOf(db, list) : undefined
  if (state?.downloaded && !oldestId) return { ...list, match: MATCHES_NOTHING }
  const { where, params } = feedsOf(scope) ?? { where: '1', params: [] }
  const feeds = await db.query<{ id: string; title: string }>(
    `SELECT id, coalesce(customTitle, title) AS title FROM feeds WHERE ${where}`,
    params
  )
  // Within one feed, its name would find every item.
  const match = matchExpression(text, scope.kind === 'feed' ? [] : feeds)
  // The index skips other feeds' items faster than a filter does, once every item in it has its feed's token.
  const canSkip = 'id' in scope && feeds.length > 0 && feeds.length <= MOST_FEED_TOKENS && (await readNote(db, 'upgradeFromId')) === null
  return { ...list, oldestId, match: canSkip ? `${match} AND (${feeds.map(({ id }) => `"${feedToken(id)}"`).join(' OR ')})` : match }
}

export function itemsOf(list: PreparedList, start = startOf(list), readStates = list.state?.unread ? [0] : [0, 1]): ListSql {
  const { scope, kind, season, text, state = {} } = list
  const feeds = feedsOf(scope)
  const storiesOnce = text === undefined && scope.kind !== 'feed' && !list.withDuplicates ? feeds : null
  const isIndex = typeof start === 'string'
  // The plus keeps feedId a filter, where it is not what the index is entered by.
  const feedId = isIndex && /feed|unplayed/.test(start) ? 'states.feedId' : '+states.feedId'
  const joinsDownloads = scope.kind === 'ready' && (isIndex || start.table !== 'downloads')
  const id = isIndex ? 'states.id' : start.id

  const tables = [
    isIndex ? `states INDEXED BY ${start}` : `${start.table} CROSS JOIN states ON states.id = ${start.id}`,
    joinsDownloads && 'downloads ON downloads.itemId = states.id',
    text !== undefined && (isIndex || start.table !== 'search') && 'search ON search.rowid = states.id'
  ]
  const conditions = [
    // Naming every value lets SQLite enter an index past these columns.
    `muted IN (${list.withMuted ? '0, 1' : mutedStatesOf(list).join()})`,
    `read IN (${readStates.join()})`,
    `states.kind IN (${kind ? `'${kind}'` : "'article', 'episode'"})`,
    feeds ? `${feedId} IN (SELECT id FROM feeds WHERE ${feeds.where})` : `(NOT ${HAS_NO_FEED} OR ${IS_STARRED_OR_HIGHLIGHTED})`,
    OWN_LISTS[scope.kind]?.condition,
    season !== undefined && `(SELECT season FROM items AS numbered WHERE numbered.id = states.id) = ${Number(season)}`,
    state.unplayed && "states.kind = 'episode' AND played = 0",
    state.downloaded && id !== 'downloaded.itemId' && `+${id} IN ${DOWNLOADED_IDS}`,
    list.oldestId && `${id} >= ${Number(list.oldestId)}`,
    storiesOnce && isListedDuplicate(`other.muted = states.muted AND other.feedId IN (SELECT id FROM feeds WHERE ${storiesOnce.where})`),
    text !== undefined && 'search MATCH ?'
  ]
  return {
    from: `FROM ${tables.filter(Boolean).join(' CROSS JOIN ')} WHERE ${conditions.filter(Boolean).join(' AND ')}`,
    params: [
      ...(feeds?.params ?? []),
      ...(storiesOnce?.params ?? []),
      ...(text === undefined ? [] : [list.match ?? matchExpression(text, [])])
    ],
    id
  }
}
