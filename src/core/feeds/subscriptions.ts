import type { Db } from '@/src/core/db/database'
import { forgetPrunedEntries } from '@/src/core/db/entries'
import { findFeed, getFeed, insertFeed, isSubscribed, moveFeed, updateFeeds } from '@/src/core/db/feeds'
import { followShowOptions, queueLatest } from '@/src/core/offline/automatic'
import type { Http } from '@/src/core/http/client'
import { oneLine } from '@/src/core/parsing/text'
import type { Logins } from '@/src/core/settings/logins'
import type { Clock } from '@/src/types/device'
import type { Feed, SiteLogin } from '@/src/types/records'
import { addressKey } from '@/src/utils/address'
import { Failure } from '@/src/utils/failure'

import type { Ingest } from './ingest'
import { type Preview, previewFeed, type Target, targetOf } from './preview'

export type FeedOptions = Partial<
  Pick<
    Feed,
    | 'customTitle'
    | 'folderId'
    | 'hidden'
    | 'notify'
    | 'autoDownload'
    | 'keepEpisodes'
    | 'deleteWhenPlayed'
    | 'opensFullArticle'
    | 'skipStartSec'
    | 'skipEndSec'
  >
>

export interface Subscriptions {
  /** Fetches and reads an address as it was typed, and stores nothing. */
  preview(address: string, login?: SiteLogin): Promise<Preview>
  /** Gives the new feed's id. */
  subscribe(preview: Preview, options?: FeedOptions): Promise<string>
  /** A blank name gives a feed its own name back. */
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
      if (await isSubscribed(db, url, exceptFeedId)) throw new Failure('alreadySubscribed')
    }
    await refuseIfSubscribed(target.url)
    const preview = await previewFeed(parts, target)
    await refuseIfSubscribed(preview.url)
    await refuseIfSubscribed(preview.reply.url)
    return preview
  }

  return {
    preview: async (address, login) => previewUnlessSubscribed(targetOf(address, login ?? null)),

    async subscribe({ url, askedUrl, title, login, reply }, options) {
      const id = await db.transaction(async (tx) => {
        // A feed that moved while it was deleted has its starred items waiting under the old address.
        const waiting = await findFeed(tx, askedUrl)
        if (waiting?.deleted && !(await findFeed(tx, url))) await moveFeed(tx, waiting.id, url)
        return insertFeed(tx, url, { title, ...options }, clock.now())
      })
      if (!id) throw new Failure('alreadySubscribed')
      if (login) await logins.save(id, login)
      await ingest.store(id, reply)
      return id
    },

    configure: (feedIds, options) =>
      db.transaction(async (tx) => {
        const customTitle = typeof options.customTitle === 'string' ? oneLine(options.customTitle) || null : options.customTitle
        await updateFeeds(tx, feedIds, { ...options, customTitle })
        if (options.autoDownload) for (const id of feedIds) await queueLatest(tx, id, options.autoDownload, clock.now())
        if (options.keepEpisodes) await followShowOptions(tx, clock.now())
      }),

    async reconnect(feedId, address, login) {
      const target = targetOf(address, login ?? null)
      const preview = await previewUnlessSubscribed({ ...target, login: target.login ?? (await logins.of(feedId)) }, feedId)
      const feed = await getFeed(db, feedId)
      if (!feed || feed.deleted) return
      if (!(await moveFeed(db, feedId, preview.url))) throw new Failure('alreadySubscribed')
      if (target.login) await logins.save(feedId, target.login)
      // Another address can list a whole archive under new keys, so it counts as a first fetch.
      if (addressKey(preview.url) !== addressKey(feed.url)) await updateFeeds(db, [feedId], { lastReceivedAt: null, lastFetchedAt: null })
      await ingest.store(feedId, preview.reply)
    },

    async restoreOlderItems({ id, url }) {
      // Fetched and stored first, so that nothing is forgotten when the site cannot be reached, and what is new still counts as new.
      const { reply } = await previewFeed(parts, targetOf(url, await logins.of(id)))
      await ingest.store(id, reply)
      await ingest.withLock(() =>
        db.transaction(async (tx) => {
          await forgetPrunedEntries(tx, id)
          await updateFeeds(tx, [id], { lastReceivedAt: null })
        })
      )
      await ingest.store(id, reply)
    }
  }
}
