import type { Db } from '@/src/core/db/database'
import { requestDownloads } from '@/src/core/db/downloads'
import { createIdSupply } from '@/src/core/db/itemIds'
import { insertItems, type NewItem } from '@/src/core/db/items'
import { findSavedLinks } from '@/src/core/db/merging'
import { setMark } from '@/src/core/db/states'
import { recordingAt, titleFromAddress } from '@/src/core/offline/linkDetails'
import { resolveLink } from '@/src/core/parsing/links'
import type { CheckedClock } from '@/src/types/clock'
import { PRIORITY } from '@/src/types/downloads'
import { pageKey, typedAddress } from '@/src/utils/address'
import { Failure } from '@/src/utils/failure'

import { twinsInFeeds } from './linkTwins'

export interface SavedLinks {
  /** Makes an address an unread, starred item, and queues it for download. The item is new only if the library does not have that page. */
  save(address: string): Promise<string>
}

/** An item of which nothing is known but its address. */
export function linkItem(url: string, savedAt: number): NewItem {
  const episode = { enclosureUrl: null, enclosureType: null, enclosureBytes: null, durationSec: null, season: null, episode: null }
  const body = { summary: '', subtitle: null, commentsUrl: null, contentHtml: null, chapters: [], chaptersUrl: null, transcriptUrl: null }
  // On some sites the fragment names the page.
  const guid = pageKey(url) + (/#.+/.exec(url)?.[0] ?? '')
  const facts = { guid, link: url, baseUrl: url, title: titleFromAddress(url), author: null, imageUrl: null }
  return { ...episode, ...body, ...facts, ...recordingAt(url), publishedAt: savedAt }
}

export function createSavedLinks({ db, clock }: { db: Db; clock: CheckedClock }): SavedLinks {
  return {
    async save(address) {
      const url = resolveLink(typedAddress(address) ?? '')
      if (!url) throw new Failure('badAddress')
      const now = clock.now()
      const item = linkItem(url, clock.trustedNow())
      return db.transaction(async (tx) => {
        const [twin] = await twinsInFeeds(tx, [item])
        const known = twin?.id ?? (await findSavedLinks(tx, [item.guid])).at(0)?.itemId
        const ids = known ? [known] : await insertItems(tx, null, [item], createIdSupply(1), now)
        await setMark(tx, ids, 'starred', true, now)
        await setMark(tx, ids, 'read', false, now)
        await requestDownloads(tx, ids, { priority: PRIORITY.starred, now })
        return ids[0]
      })
    }
  }
}
