import type { Db } from '@/src/core/db/database'
import { getFeed } from '@/src/core/db/feeds'
import { notePageLoaded } from '@/src/core/db/pages'
import type { Http } from '@/src/core/http/client'
import { FEED_REQUEST } from '@/src/core/http/documents'
import type { Logins } from '@/src/core/settings/logins'
import type { Feed } from '@/src/types/records'
import { problemOf } from '@/src/utils/failure'

import type { Ingest } from './ingest'
import { explainNotFeed } from './notFeed'

const PAGES_PER_CALL = 10
/** How blog engines answer for the page after their last. */
const NO_SUCH_PAGE = [404, 410]

export interface OlderPages {
  /** Loads a feed's older pages until one adds items, and gives their number. A call made meanwhile joins that one. */
  loadOlder(feedId: string): Promise<number>
  /** The same for a serial, which goes on towards the last page, where its story begins. */
  loadBeginning(feedId: string): Promise<number>
}

export function createOlderPages({ db, http, ingest, logins }: { db: Db; http: Http; ingest: Ingest; logins: Logins }): OlderPages {
  const running = new Map<string, Promise<number>>()

  async function loadPage(feed: Feed, url: string): Promise<number> {
    try {
      const reply = await http.get(url, { ...FEED_REQUEST, login: await logins.of(feed.id) })
      return await ingest.storeOlderPage(feed.id, url, reply).catch((error) => explainNotFeed(http, url, reply, error))
    } catch (error) {
      const { code, value = 0 } = problemOf(error)
      if (code !== 'status' || !NO_SUCH_PAGE.includes(value)) throw error
      await db.transaction((tx) => notePageLoaded(tx, feed, url, null))
      return 0
    }
  }

  async function load(feedId: string, wanted: number): Promise<number> {
    let count = 0
    for (let page = 0; page < PAGES_PER_CALL && count < wanted; page++) {
      const feed = await getFeed(db, feedId)
      if (!feed?.olderUrl || feed.deleted) break
      count = await loadPage(feed, feed.olderUrl)
    }
    return count
  }

  function loadOnce(feedId: string, wanted: number): Promise<number> {
    const work = running.get(feedId) ?? load(feedId, wanted).finally(() => running.delete(feedId))
    running.set(feedId, work)
    return work
  }

  return { loadOlder: (feedId) => loadOnce(feedId, 1), loadBeginning: (feedId) => loadOnce(feedId, Infinity) }
}
