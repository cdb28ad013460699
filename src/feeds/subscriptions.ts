import type { Db } from '@/src/db/database'
import { forgetPrunedEntries } from '@/src/db/entries'
import { findFeed, getFeed, insertFeed, moveFeed, updateFeeds } from '@/src/db/feeds'
import { queueLatest, trimEpisodes } from '@/src/downloads/automatic'
import type { Http } from '@/src/http'
import type { Logins } from '@/src/settings/logins'
import type { Clock } from '@/src/types/device'
import type { Feed, SiteLogin } from '@/src/types/records'
import { Failure } from '@/src/utils/failure'

import type { Ingest } from './ingest'
import { type Preview, previewFeed, type Target, targetOf } from './preview'

export type FeedOptions = Partial<
  Pick<Feed, 'customTitle' | 'folderId' | 'hidden' | 'notify' | 'autoDownload' | 'keepEpisodes' | 'deleteWhenPlayed'>
>

export interface Subscriptions {
  /** Fetches and reads an address as it was typed, and stores nothing. */
  preview(address: string, login?: SiteLogin): Promise<Preview>
  /** Gives the new feed's id. */
  subscribe(preview: Preview, options?: FeedOptions): Promise<string>
  configure(feedIds: string[], options: FeedOptions): Promise<void>
  /** Gives a feed another address or login, once these have proved to work. */
  reconnect(feedId: string, address: string, login?: SiteLogin): Promise<void>
  /** Brings back, as unread, the pruned items that the feed still lists. */
  restoreOlderItems(feed: Feed): Promise<void>
}

interface Parts {
  db: Db
  http: Http
  ingest: Ingest
  logins: Logins
  clock: Clock
}

export function createSubscriptions(parts: Parts): Subscriptions {
  const { db, ingest, logins, clock } = parts

  async function previewUnlessSubscribed(target: Target, exceptFeedId?: string): Promise<Preview> {
    async function refuseIfSubscribed(url: string): Promise<void> {
      const feed = await findFeed(db, url)
      if (feed && !feed.deleted && feed.id !== exceptFeedId) throw new Failure('alreadySubscribed')
    }
    await refuseIfSubscribed(target.url)
    const preview = await previewFeed(parts, target)
    await refuseIfSubscribed(preview.url)
    await refuseIfSubscribed(preview.reply.url)
    return preview
  }

  return {
    preview: async (address, login) => previewUnlessSubscribed(targetOf(address, login ?? null)),

    async subscribe({ url, title, login, reply }, options) {
      const id = await insertFeed(db, url, { title, ...options }, clock.now())
      if (!id) throw new Failure('alreadySubscribed')
      if (login) await logins.save(id, login)
      await ingest.store(id, reply)
      return id
    },

    configure: (feedIds, options) =>
      db.transaction(async (tx) => {
        await updateFeeds(tx, feedIds, options)
        if (options.autoDownload) for (const id of feedIds) await queueLatest(tx, id, options.autoDownload)
        if (options.keepEpisodes) await trimEpisodes(tx)
      }),

    async reconnect(feedId, address, login) {
      const target = targetOf(address, login ?? null)
      const preview = await previewUnlessSubscribed({ ...target, login: target.login ?? (await logins.of(feedId)) }, feedId)
      if ((await getFeed(db, feedId))?.deleted !== false) return
      if (!(await moveFeed(db, feedId, preview.url))) throw new Failure('alreadySubscribed')
      if (target.login) await logins.save(feedId, target.login)
      await ingest.store(feedId, preview.reply)
    },

    async restoreOlderItems({ id, url }) {
      // Fetched first, so that nothing is forgotten when the site cannot be reached.
      const { reply } = await previewFeed(parts, targetOf(url, await logins.of(id)))
      await ingest.inTurn(() =>
        db.transaction(async (tx) => {
          await forgetPrunedEntries(tx, id)
          await updateFeeds(tx, [id], { lastReceivedAt: null })
        })
      )
      await ingest.store(id, reply)
    }
  }
}
