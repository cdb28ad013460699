import type { KnownSites } from '@/src/core/http/client'

import type { Db } from './database'
import { readNote, writeNote } from './notes'

export async function loadKnownSites(db: Db): Promise<KnownSites> {
  return {
    async workingAddresses() {
      const feeds = await db.query<{ url: string }>('SELECT url FROM feeds WHERE NOT deleted AND NOT hidden AND lastError IS NULL')
      return feeds.map(({ url }) => url)
    },
    retryAfter: { saved: await readNote(db, 'retryAfter'), save: (times) => writeNote(db, 'retryAfter', times) }
  }
}
