import type { Db } from '@/src/core/db/database'
import { requestDownloads } from '@/src/core/db/downloads'
import { createIdSupply } from '@/src/core/db/itemIds'
import { findSavedLink, insertItems, type NewItem } from '@/src/core/db/items'
import { setMark } from '@/src/core/db/states'
import type { CheckedClock } from '@/src/types/clock'
import { PRIORITY } from '@/src/types/downloads'
import { siteName, splitLogin, typedAddress } from '@/src/utils/address'
import { Failure } from '@/src/utils/failure'

export interface SavedLinks {
  /** Saves an address as a starred item with no feed, and queues it for download. Saving it again gives the same item's id. */
  save(address: string, title?: string): Promise<string>
}

/** An item of which nothing is known but its address. */
export function linkItem(url: string, title: string | undefined, savedAt: number): NewItem {
  const episode = { enclosureUrl: null, enclosureType: null, enclosureBytes: null, durationSec: null, season: null, episode: null }
  const body = { summary: '', subtitle: null, commentsUrl: null, contentHtml: null, chapters: [], chaptersUrl: null, transcriptUrl: null }
  const facts = { guid: url, link: url, baseUrl: url, title: title || siteName(url), author: null, imageUrl: null }
  return { ...episode, ...body, ...facts, publishedAt: savedAt }
}

export function createSavedLinks({ db, clock }: { db: Db; clock: CheckedClock }): SavedLinks {
  return {
    async save(address, title) {
      const typed = typedAddress(address)
      if (!typed) throw new Failure('badAddress')
      const { url } = splitLogin(typed)
      const now = clock.now()
      return db.transaction(async (tx) => {
        const known = await findSavedLink(tx, url)
        const ids = known ? [known] : await insertItems(tx, null, [linkItem(url, title, clock.trustedNow())], createIdSupply(1), now)
        await setMark(tx, ids, 'starred', true, now)
        await requestDownloads(tx, ids, { priority: PRIORITY.starred, now })
        return ids[0]
      })
    }
  }
}
