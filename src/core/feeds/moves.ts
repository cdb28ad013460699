import type { Db } from '@/src/core/db/database'
import { listedEntries } from '@/src/core/db/entries'
import { findFeed, getFeed, setFeedAddress, type StoredFeed } from '@/src/core/db/feeds'
import type { Logins } from '@/src/core/settings/logins'
import type { Clock } from '@/src/types/device'
import type { KnownEntry } from '@/src/types/parsed'
import { joinLogins } from '@/src/utils/logins'

import { compareKeys, withFingerprints } from './identity'
import type { Ingest } from './ingest'
import { mergeFeeds } from './mergeFeeds'

export interface Moves {
  /** Whether a document from another address is plainly this feed: it has its title, and some of its stories. */
  isSameFeed(feed: StoredFeed, document: { title: string; entries: KnownEntry[] }): Promise<boolean>
  /** Gives a feed a new address, and joins it with any feed that is there. Gives the id of the feed that remains, or null if nothing changed. */
  move(feedId: string, url: string): Promise<string | null>
}

export function createMoves({ db, ingest, logins, clock }: { db: Db; ingest: Ingest; logins: Logins; clock: Clock }): Moves {
  async function move(tx: Db, feedId: string, url: string): Promise<{ keptId: string; droppedId?: string } | null> {
    const [feed, holder] = [await getFeed(tx, feedId), await findFeed(tx, url)]
    if (!feed || feed.deleted) return null
    if (!holder || holder.id === feedId) return setFeedAddress(tx, feed, url).then(() => ({ keptId: feedId }))

    const [kept, dropped] = holder.deleted || feed.createdAt < holder.createdAt ? [feed, holder] : [holder, feed]
    const [ownLogin, holdersLogin] = [await logins.of(feed.id, tx), await logins.of(holder.id, tx)]
    if (!(await mergeFeeds(tx, kept, dropped, clock.yieldToScreen))) return null
    await setFeedAddress(tx, kept, !holder.deleted && holder.url.startsWith('https:') ? holder.url : url)
    const login = holdersLogin ? joinLogins(holdersLogin, ownLogin) : ownLogin
    if (login) await logins.save(kept.id, login, tx)
    return { keptId: kept.id, droppedId: dropped.id }
  }

  return {
    async isSameFeed(feed, { title, entries }) {
      if (feed.ownTitle !== title) return false
      const known = await withFingerprints(db, feed.id, await listedEntries(db, feed.id))
      const { newCount, former } = await compareKeys(db, feed.id, known, entries, clock.yieldToScreen)
      return known.length === 0 || newCount - former.size < entries.length
    },

    async move(feedId, url) {
      const moved = await ingest.withLock(() => db.transaction((tx) => move(tx, feedId, url)))
      if (moved?.droppedId) await logins.remove(moved.droppedId)
      return moved?.keptId ?? null
    }
  }
}
