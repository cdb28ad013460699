import type { Db } from '@/src/core/db/database'
import { requestUndoably } from '@/src/core/db/downloads'
import { articlesAmong } from '@/src/core/db/enclosures'
import { isByTitle, listIds, listPage } from '@/src/core/db/lists'
import { setPlayed } from '@/src/core/db/played'
import { termPatterns } from '@/src/core/db/searchTerms'
import { holdForUndo, type Mark, setItemState, setMark } from '@/src/core/db/states'
import { searchableItems } from '@/src/core/db/texts'
import { takeFromUpNext } from '@/src/core/db/upNext'
import type { Clock } from '@/src/types/device'
import { PRIORITY } from '@/src/types/downloads'
import type { Cursor, ItemPage, ListQuery } from '@/src/types/lists'
import type { Marked } from '@/src/types/marks'
import type { Item } from '@/src/types/records'
import { chunks } from '@/src/utils/chunks'
import { DAY } from '@/src/utils/time'

import { excerptOf } from './excerpt'
import { createTitleOrder } from './titleOrder'

// Each write rewrites most pages of the indexes by feed and by title, so they are few and large.
const MARKS_PER_WRITE = 10_000

export interface Library {
  page(list: ListQuery, cursor?: Cursor | null): Promise<ItemPage>
  setRead(itemIds: string[], read: boolean): Promise<Marked>
  /** A played episode is also read, loses its place and leaves Up next, as when it is heard to its end. */
  setPlayed(itemIds: string[], played: boolean): Promise<Marked>
  /** A starred article is also queued for download. */
  setStarred(itemIds: string[], starred: boolean): Promise<Marked>
  /** Marks a list's items, leaving alone those that arrived after `arrivedBy`, which the user has not seen. */
  markListRead(list: ListQuery, arrivedBy: number, olderThanDays?: number): Promise<Marked>
  /** Takes an item out of Continue. */
  forgetPlace(item: Item): Promise<Marked>
}

/** An article that gains a star is queued for download. Undo takes that back too, and queues nothing itself. */
export function markItems(db: Db, clock: Clock, itemIds: string[], name: Mark, value: boolean): Promise<Marked> {
  return db.transaction(async (tx) => {
    const now = clock.now()
    const ids = await setMark(tx, itemIds, name, value, now)
    const withdraw =
      name === 'starred' && value ? await requestUndoably(tx, await articlesAmong(tx, ids), { priority: PRIORITY.starred, now }) : null
    const undo = (): Promise<void> =>
      db.transaction((later) => setMark(later, ids, name, !value, clock.now()).then(() => withdraw?.(later)))
    return { count: ids.length, undo }
  })
}

export function createLibrary({ db, clock }: { db: Db; clock: Clock }): Library {
  const rankTitles = createTitleOrder(db, clock)

  async function withExcerpts({ items, next }: ItemPage, typed: string): Promise<ItemPage> {
    const patterns = termPatterns(typed)
    const ids = items.map(({ id }) => id)
    const excerpts = new Map((await searchableItems(db, ids)).map((texts) => [texts.id, excerptOf(texts, patterns)]))
    return { items: items.map((item) => ({ ...item, excerpt: excerpts.get(item.id) })), next }
  }

  async function mark(itemIds: string[], name: Mark, value: boolean): Promise<Marked> {
    const writes: Marked[] = []
    for (const part of chunks(itemIds, MARKS_PER_WRITE)) writes.push(await markItems(db, clock, part, name, value))
    return { count: writes.reduce((sum, { count }) => sum + count, 0), undo: () => Promise.all(writes.map(({ undo }) => undo())) }
  }

  return {
    setRead: (itemIds, read) => mark(itemIds, 'read', read),
    setStarred: (itemIds, starred) => mark(itemIds, 'starred', starred),

    async setPlayed(itemIds, played) {
      const { ids, undo } = await setPlayed(db, itemIds, played, clock.now())
      const queueAgain = played ? await takeFromUpNext(db, ids, clock.now()) : null
      return { count: ids.length, undo: () => undo().then(queueAgain) }
    },

    async markListRead(list, arrivedBy, olderThanDays) {
      const unread = { ...list, state: { ...list.state, unread: true } }
      return mark(await listIds(db, unread, arrivedBy, olderThanDays ? clock.now() - olderThanDays * DAY : Infinity), 'read', true)
    },

    async page(list, cursor = null) {
      if (list.text !== undefined) return withExcerpts(await listPage(db, list, cursor), list.text)
      // Ranking for a later page could move the ranks under its cursor.
      if (isByTitle(list) && !cursor) await rankTitles(list)
      return listPage(db, list, cursor)
    },

    async forgetPlace({ id, playPositionSec, readProgress, readPlace }) {
      await holdForUndo(db, [id], clock.now())
      await setItemState(db, [id], { playPositionSec: 0, readProgress: 0, readPlace: 0 })
      return { count: 1, undo: () => setItemState(db, [id], { playPositionSec, readProgress, readPlace }) }
    }
  }
}
