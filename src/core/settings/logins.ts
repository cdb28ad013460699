import type { Db } from '@/src/core/db/database'
import { getFeed, updateFeeds } from '@/src/core/db/feeds'
import type { KeyValueStore } from '@/src/types/device'
import type { SiteLogin } from '@/src/types/records'

export interface Logins {
  of(feedId: string | null, tx?: Db): Promise<SiteLogin | null>
  /** The login is stored before a transaction that is given commits, so no feed is left without it. */
  save(feedId: string, login: SiteLogin, tx?: Db): Promise<void>
  remove(feedId: string): Promise<void>
}

/** Logins live in the device's secure storage. The database knows only which feeds have one, which spares the others a slow look-up. */
export function createLogins(db: Db, secrets: KeyValueStore): Logins {
  const keyOf = (feedId: string): string => `login.${feedId}`
  return {
    async of(feedId, tx = db) {
      // A login that cannot be read counts as none, so that the site's refusal leads to asking for it again.
      const stored = feedId && (await getFeed(tx, feedId))?.hasLogin ? await secrets.get(keyOf(feedId)).catch(() => null) : null
      return stored ? JSON.parse(stored) : null
    },
    async save(feedId, login, tx = db) {
      await secrets.set(keyOf(feedId), JSON.stringify(login))
      await updateFeeds(tx, [feedId], { hasLogin: true })
      tx.announce('logins')
    },
    async remove(feedId) {
      await secrets.remove(keyOf(feedId))
      await updateFeeds(db, [feedId], { hasLogin: false })
      db.announce('logins')
    }
  }
}
