import type { Db } from '@/src/core/db/database'
import { queueDownloads } from '@/src/core/db/downloads'
import { getItems, setItemState } from '@/src/core/db/items'
import { listPage, listUnfinished, searchPage, unreadIds } from '@/src/core/db/lists'
import { termPatterns } from '@/src/core/db/searchTerms'
import { searchableItems } from '@/src/core/db/texts'
import type { Clock } from '@/src/types/device'
import type { Cursor, ItemPage, ItemSource, ListQuery } from '@/src/types/lists'
import { type Item, PRIORITY } from '@/src/types/records'
import { chunks } from '@/src/utils/chunks'
import { DAY } from '@/src/utils/time'

import { excerptOf } from './excerpt'
import { createTitleOrder } from './titleOrder'

// Each write rewrites most pages of the indexes by feed and by title, so they are few and large.
const MARKS_PER_WRITE = 10_000

export interface Marked {
  count: number
  undo(): Promise<void>
}

export interface Library {
  page(source: ItemSource, cursor?: Cursor | null): Promise<ItemPage>
  /** An episode that is marked unread counts as unplayed again. */
  setRead(itemIds: string[], read: boolean): Promise<void>
  /** A starred article is also queued for download. */
  setStarred(item: Item, starred: boolean): Promise<void>
  /** Marks those of the items that are unread. */
  markRead(itemIds: string[]): Promise<Marked>
  /** Marks a list's items, leaving alone those that arrived after `arrivedBy`, which the user has not seen. */
  markListRead(list: ListQuery, arrivedBy: number, olderThanDays?: number): Promise<Marked>
  /** When items were last marked in bulk. */
  lastMarkedAt(): number
}

export function createLibrary({ db, clock }: { db: Db; clock: Clock }): Library {
  const rankTitles = createTitleOrder(db, clock)
  let lastMarkedAt = -Infinity

  async function search(typed: string, cursor: Cursor | null): Promise<ItemPage> {
    const { items, next } = await searchPage(db, typed, cursor)
    const patterns = termPatterns(typed)
    const ids = items.map(({ id }) => id)
    const excerpts = new Map((await searchableItems(db, ids)).map((texts) => [texts.id, excerptOf(texts, patterns)]))
    return { items: items.map((item) => ({ ...item, excerpt: excerpts.get(item.id) })), next }
  }

  async function setRead(itemIds: string[], read: boolean): Promise<void> {
    for (const part of chunks(itemIds, MARKS_PER_WRITE)) await setItemState(db, part, read ? { read } : { read, played: false })
  }

  async function markUnreadItems(ids: string[]): Promise<Marked> {
    lastMarkedAt = clock.now()
    await setRead(ids, true)
    return { count: ids.length, undo: () => setRead(ids, false) }
  }

  return {
    setRead,
    lastMarkedAt: () => lastMarkedAt,

    async page(source, cursor = null) {
      if ('search' in source) return search(source.search, cursor)
      if ('unfinished' in source) return { items: await listUnfinished(db), next: null }
      // Ranking for a later page could move the ranks under its cursor.
      if (source.list.sort === 'title' && !cursor) await rankTitles(source.list)
      return listPage(db, source.list, cursor)
    },

    setStarred: (item, starred) =>
      db.transaction(async (tx) => {
        await setItemState(tx, [item.id], { starred })
        if (starred && !item.enclosureUrl) await queueDownloads(tx, [item.id], PRIORITY.automatic)
      }),

    markRead: async (itemIds) => markUnreadItems((await getItems(db, itemIds)).filter(({ read }) => !read).map(({ id }) => id)),

    markListRead: async (list, arrivedBy, olderThanDays) =>
      markUnreadItems(await unreadIds(db, list, arrivedBy, olderThanDays ? clock.now() - olderThanDays * DAY : Infinity))
  }
}
