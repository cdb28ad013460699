import type { Db } from '@/src/core/db/database'
import { getFeed, updateFeeds } from '@/src/core/db/feeds'
import type { KeyValueStore } from '@/src/types/device'
import type { SiteLogin } from '@/src/types/records'

export interface Logins {
  of(feedId: string | null): Promise<SiteLogin | null>
  save(feedId: string, login: SiteLogin): Promise<void>
  remove(feedId: string): Promise<void>
}

/** Logins live in the device's secure storage. The database knows only which feeds have one, which spares the others a slow look-up. */
export function createLogins(db: Db, secrets: KeyValueStore): Logins {
  const keyOf = (feedId: string): string => `login.${feedId}`
  return {
    async of(feedId) {
      // A login that cannot be read counts as none, so that the site's refusal leads to asking for it again.
      const stored = feedId && (await getFeed(db, feedId))?.hasLogin ? await secrets.get(keyOf(feedId)).catch(() => null) : null
      return stored ? JSON.parse(stored) : null
    },
    async save(feedId, login) {
      await secrets.set(keyOf(feedId), JSON.stringify(login))
      await updateFeeds(db, [feedId], { hasLogin: true })
    },
    async remove(feedId) {
      await secrets.remove(keyOf(feedId))
      await updateFeeds(db, [feedId], { hasLogin: false })
    }
  }
}
