import { useQueryClient } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'

import { useServices } from '@/src/context/Services'
import { updateFeeds } from '@/src/core/db/feeds'
import { listSorts, saveListSort } from '@/src/core/db/listSorts'
import { countArrivedAfter, countItems, listFacts, listPage } from '@/src/core/db/lists'
import { readNote, writeNote } from '@/src/core/db/notes'
import { countUnread, quietNewFeeds } from '@/src/core/db/unreadCounts'
import { type FeedScope, type KindCounts, type ListFacts, type ListQuery, NO_ITEMS, type Scope } from '@/src/types/lists'
import type { Feed, Item } from '@/src/types/records'
import type { Sort } from '@/src/types/settings'
import { isFeedScope, keyOfScope, scopeOfKey } from '@/src/utils/scopeKey'
import { HOUR } from '@/src/utils/time'

import { useSettings } from './observed'
import { useAttempt } from './useAttempt'
import type { ItemListState } from './useItemList'
import { useStored } from './useStored'

const NEW_FOR = HOUR

/** Gives the unread rows of any feed or folder, or of All items. Undefined until they are known. */
export function useUnreadCounts(): ((scope: FeedScope) => KindCounts) | undefined {
  const counts = useStored(['unreadByList'], ['unread', 'removals', 'feeds'], countUnread)
  return counts && ((scope) => counts[keyOfScope(scope)] ?? NO_ITEMS)
}

/** A list's unread rows, as its chips narrow it. */
export function useNumberLeft(list: ListQuery & { scope: FeedScope }): KindCounts | undefined {
  const isNarrowed = !!(list.state?.downloaded || list.state?.muted)
  const whole = useUnreadCounts()?.(list.scope)
  const narrowed = useStored(['numberLeft', isNarrowed && list], isNarrowed ? ['items', 'arrivals', 'removals'] : [], async (db) => {
    const count = (kind: Item['kind']): Promise<number> => countItems(db, { ...list, kind, state: { ...list.state, unread: true } })
    return isNarrowed ? { article: await count('article'), episode: await count('episode') } : null
  })
  const counts = (isNarrowed ? narrowed : whole) ?? undefined
  return counts && list.kind ? { ...NO_ITEMS, [list.kind]: counts[list.kind] } : counts
}

export function useListFacts(list: ListQuery): ListFacts | undefined {
  return useStored(['listFacts', { ...list, sort: null }], ['unread', 'removals'], (db) => listFacts(db, list))
}

/** A list's own sort, or the default until it has one. Undefined while it loads. */
export function useListSort(scope: Scope, fallback?: Sort): [Sort | undefined, (sort: Sort) => void] {
  const { db } = useServices()
  const attempt = useAttempt()
  const [{ defaultSort }] = useSettings()
  const client = useQueryClient()
  const sorts = useStored(['listSorts'], ['feeds'], listSorts)

  function choose(sort: Sort): void {
    client.setQueryData(['listSorts'], { ...sorts, [keyOfScope(scope)]: sort })
    attempt(saveListSort(db, scope, sort))
  }

  return [sorts && (sorts[keyOfScope(scope)] ?? fallback ?? defaultSort), choose]
}

/** How many items have arrived for a list during the present visit. */
export function useArrivedCount({ key, source, items, arrivedBy, isOutdated }: ItemListState): number {
  const arrived = useStored(['arrived', key, arrivedBy, !!items], ['arrivals', 'unread'], async (db) => ({
    key,
    count: items ? await countArrivedAfter(db, source, arrivedBy) : 0
  }))
  return arrived?.key === key && !isOutdated ? arrived.count : 0
}

/** The first page of Continue, kept up to date. */
export function useBegunItems(): Item[] | undefined {
  const list: ListQuery = { scope: { kind: 'continue' }, sort: 'dateDesc' }
  return useStored(['begun'], ['positions', 'items', 'removals'], async (db) => (await listPage(db, list, null)).items)
}

/** The ids of feeds that were just added and came with nothing unread. */
export function useQuietNewFeeds(): string[] | undefined {
  const { clock } = useServices()
  return useStored(['quietNewFeeds'], ['feeds', 'unread'], (db) => quietNewFeeds(db, clock.now() - NEW_FOR))
}

/** Remembers a list as the last, and its feed as a recent one. A hidden feed is not refreshed on schedule, so it is now. */
export function useListOpening(scope: FeedScope, feed: Feed | undefined): void {
  const { db, scheduler, clock, errors } = useServices()
  const key = keyOfScope(scope)
  const { id, hidden } = feed ?? {}
  useEffect(() => void writeNote(db, 'lastList', key).catch(errors.emit), [key, db, errors])
  useEffect(() => {
    if (id) updateFeeds(db, [id], { openedAt: clock.now() }).catch(errors.emit)
    if (id && hidden) scheduler.refresh({ kind: 'feed', id }).catch(errors.emit)
  }, [id, hidden, db, scheduler, clock, errors])
}

/** Calls back once with the list that was open last, if the settings ask to start there. */
export function useLastListAtStart(open: (scope: FeedScope) => void): void {
  const { db, settings, errors } = useServices()
  const onRead = useEffectEvent((scope: Scope | null) => scope && isFeedScope(scope) && open(scope))
  useEffect(() => {
    if (settings.get().opensLastList) readNote(db, 'lastList').then((key) => onRead(scopeOfKey(key)), errors.emit)
  }, [db, settings, errors])
}
