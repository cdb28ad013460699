import type { Db } from '@/src/core/db/database'
import { forgetPrunedEntries } from '@/src/core/db/entries'
import { findFeed, getFeed, insertFeed, setFeedAddress, type StoredFeed, subscriptionAt, updateFeeds } from '@/src/core/db/feeds'
import { formerOwner } from '@/src/core/db/formerAddresses'
import { followShowOptions, queueLatest } from '@/src/core/offline/automatic'
import { type Http, retryWithoutBlame } from '@/src/core/http/client'
import { oneLine } from '@/src/core/parsing/text'
import type { Logins } from '@/src/core/settings/logins'
import type { Clock } from '@/src/types/device'
import type { Feed, SiteLogin } from '@/src/types/records'
import { addressKey } from '@/src/utils/address'
import { Failure } from '@/src/utils/failure'
import { joinLogins, loginFor } from '@/src/utils/logins'

import type { Ingest } from './ingest'
import type { Moves } from './moves'
import { type Preview, previewFeed, targetOf } from './preview'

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
  /** Gives a feed another address or login, once these have proved to work. At a different feed's address it only gives the preview. */
  reconnect(feedId: string, address: string, login?: SiteLogin): Promise<Preview | null>
  /** Gives a feed a preview's address and login, and adds its items. */
  changeAddress(feedId: string, preview: Preview): Promise<void>
  /** Brings back, as unread, the pruned items that the feed still lists. */
  restoreOlderItems(feed: Feed): Promise<void>
}

interface Parts {
  db: Db
  http: Http
  ingest: Ingest
  moves: Moves
  logins: Logins
  clock: Clock
}

export function createSubscriptions(parts: Parts): Subscriptions {
  const { db, ingest, moves, logins, clock } = parts

  const formerFeedAt = async (tx: Db, url: string): Promise<StoredFeed | null> => getFeed(tx, await formerOwner(tx, url))

  async function preview(address: string, login?: SiteLogin): Promise<Preview> {
    const target = targetOf(address, login ?? null)
    if (await subscriptionAt(db, target.url)) throw new Failure('alreadySubscribed')
    const formerFeed = await formerFeedAt(db, target.url)
    const found = await previewFeed(parts, target).catch((error) => {
      throw formerFeed?.deleted === false && retryWithoutBlame(error) === null ? new Failure('alreadySubscribed') : error
    })
    if ((await subscriptionAt(db, found.url)) || (await subscriptionAt(db, found.reply.url))) throw new Failure('alreadySubscribed')
    // An address that a feed has left may since have been given to another.
    for (const feed of [formerFeed, found.movedTo ? await findFeed(db, found.movedTo) : null]) {
      if (feed?.deleted === false && (await moves.isSameFeed(feed, found))) throw new Failure('alreadySubscribed')
    }
    return found
  }

  async function changeAddress(feedId: string, { url, login, reply }: Preview): Promise<void> {
    const feed = await getFeed(db, feedId)
    if (!feed || feed.deleted) return
    if (login) await logins.save(feedId, login)
    const keptId = await moves.move(feedId, url)
    if (!keptId) throw new Failure('alreadySubscribed')
    // Another address can list a whole archive under new keys, so it counts as a first fetch.
    if (addressKey(url) !== addressKey(feed.url)) await updateFeeds(db, [keptId], { lastReceivedAt: null, lastFetchedAt: null })
    await ingest.store(keptId, reply)
  }

  return {
    preview,
    changeAddress,

    async subscribe({ url, askedUrl, title, login, reply }, options) {
      const id = await db.transaction(async (tx) => {
        // A feed that moved while it was deleted has its starred items waiting under an old address.
        const waiting = (await findFeed(tx, askedUrl)) ?? (await formerFeedAt(tx, askedUrl))
        if (waiting?.deleted && !(await findFeed(tx, url))) await setFeedAddress(tx, waiting, url)
        const addedId = await insertFeed(tx, url, { title, ...options }, clock.now())
        if (!addedId) throw new Failure('alreadySubscribed')
        if (login && [askedUrl, url, reply.url].some((address) => loginFor(address, login))) await logins.save(addedId, login, tx)
        return addedId
      })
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
      const stored = await logins.of(feedId)
      const found = await previewFeed(parts, { ...target, login: target.login ? joinLogins(target.login, stored) : stored })
      const feed = await getFeed(db, feedId)
      const mayMix = feed && feed.lastReceivedAt !== null && addressKey(target.url) !== addressKey(feed.url)
      if (!mayMix || (await moves.isSameFeed(feed, found))) return changeAddress(feedId, found).then(() => null)
      if (await subscriptionAt(db, found.url, feedId)) throw new Failure('alreadySubscribed')
      return found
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
