import type { Db } from '@/src/core/db/database'
import { findFeed, insertFeed } from '@/src/core/db/feeds'
import { formerOwner } from '@/src/core/db/formerAddresses'
import { formerStarTimes } from '@/src/core/db/formerStars'
import { ensureFolders } from '@/src/core/feeds/folders'
import type { Ingest } from '@/src/core/feeds/ingest'
import { twinsInFeeds } from '@/src/core/library/linkTwins'
import type { CheckedClock } from '@/src/types/clock'
import type { ImportChoice, ImportSummary, ListedFeed, ListedLink, OfferedFeed } from '@/src/types/imports'
import type { Feed } from '@/src/types/records'
import { siteName } from '@/src/utils/address'
import { chunks } from '@/src/utils/chunks'
import { Failure } from '@/src/utils/failure'
import { groupBy } from '@/src/utils/groupBy'
import { LIMITS } from '@/src/utils/limits'
import { DAY } from '@/src/utils/time'

import { type IncomingItem, type MergedItem, mergeItems, mergeUpNext } from '../merge'
import { episodeAsItem, type IncomingLink, linkAsItem } from './asItems'
import { withKnownGuids } from './knownGuids'

const PER_TRANSACTION = { feeds: 50, items: 200, characters: 200_000 }
// With more than this, open folders would make Feeds many screens long.
const MOST_FEEDS_LEFT_IN_VIEW = 30

export interface StoreParts {
  db: Db
  ingest: Ingest
  clock: CheckedClock
}

interface Run extends StoreParts {
  /** Reports that some more entries are stored, and lets the screen draw. */
  advance(count: number): Promise<void>
}

export async function storeChoice(parts: StoreParts, choice: ImportChoice, onProgress: (share: number) => void): Promise<ImportSummary> {
  const { links = [] } = choice
  const feeds = choice.feeds.filter(({ isSubscribed }) => !isSubscribed)
  if (feeds.length > LIMITS.feedsPerImport) throw new Failure('tooManyFeeds', LIMITS.feedsPerImport)

  const total = choice.feeds.reduce((sum, { episodes }) => sum + episodes.length, feeds.length + links.length)
  let done = 0
  const run: Run = {
    ...parts,
    advance(count) {
      onProgress((done += count) / total)
      return parts.clock.yieldToScreen()
    }
  }
  const added = (await storeFeeds(run, { ...choice, feeds })) + (await storeLinks(run, links))
  return { added, duplicates: feeds.length + links.length - added, episodes: await storeHistory(run, choice.feeds) }
}

/** The file's name for a feed may be the user's own, so it stays, unless it is only an address. */
function detailsOf({ url, title, siteUrl }: ListedFeed): Pick<Feed, 'title' | 'customTitle' | 'siteUrl'> {
  const customTitle = title === siteName(siteUrl ?? url) || /^\S+:\/\/\S+$/.test(title) ? null : title
  return { title: customTitle ?? siteName(siteUrl ?? url), customTitle, siteUrl }
}

/** A feed with a listening history is a show until its first fetch tells, which may have to wait for a connection or a login. */
function kindFrom({ episodes }: OfferedFeed): Partial<Pick<Feed, 'kind' | 'isShow'>> {
  return episodes.some(({ enclosureUrl }) => enclosureUrl) ? { kind: 'podcast', isShow: true } : {}
}

async function storeFeeds(
  { db, clock, advance }: Run,
  { feeds, emptyFolders = [], folder, marksOlderRead }: ImportChoice
): Promise<number> {
  const names = [...new Set([...feeds.flatMap((feed) => folder ?? feed.folder ?? []), ...emptyFolders])]
  const folders = await ensureFolders(db, names, { collapsed: feeds.length > MOST_FEEDS_LEFT_IN_VIEW })
  const folderIds = new Map<string | null, string>(names.map((name, index) => [name, folders[index].id]))
  const readBefore = marksOlderRead ? clock.trustedNow() - DAY : null

  let added = 0
  for (const some of chunks(feeds, PER_TRANSACTION.feeds)) {
    await db.transaction(async (tx) => {
      for (const feed of some) {
        const fields = {
          ...detailsOf(feed),
          ...kindFrom(feed),
          ...feed.playback,
          readBefore,
          folderId: folderIds.get(folder ?? feed.folder) ?? null
        }
        if (await insertFeed(tx, feed.url, fields, clock.now())) added++
      }
    })
    await advance(some.length)
  }
  return added
}

async function merge({ db, ingest, clock, advance }: Run, feedId: string | null, items: IncomingItem[]): Promise<MergedItem[]> {
  const merged = await ingest.withLock(() => db.transaction((tx) => mergeItems(tx, feedId, items, clock.trustedNow())))
  await advance(items.length)
  return merged
}

/** A link that was removed here is starred after that, or a backup that knows of the removal would remove it again. */
async function datedPastRemovals(db: Db, links: IncomingLink[]): Promise<IncomingLink[]> {
  const times = await formerStarTimes(db, true, links)
  return links.map((link) => ({
    ...link,
    state: { ...link.state, starredAt: Math.max(link.state.starredAt ?? 0, (times.get(link.guid) ?? -1) + 1) }
  }))
}

/** A link that a feed has stars the feed's item. Gives how many items gained a star. */
async function mergeLinks(run: Run, links: IncomingLink[]): Promise<number> {
  const contents = links.map(({ content }) => content)
  const twins = await twinsInFeeds(run.db, contents)
  const placed = links.map((link, index) => ({ ...link, guid: twins[index]?.guid ?? link.guid, feedId: twins[index]?.feedId ?? null }))
  let count = 0
  for (const [feedId, items] of groupBy(placed, (link) => link.feedId)) {
    // A link that is listed twice, in two spellings, gets the same result for both.
    count += new Set((await merge(run, feedId, items)).filter(({ gainedStar }) => gainedStar)).size
  }
  return count
}

async function storeLinks(run: Run, links: ListedLink[]): Promise<number> {
  const now = run.clock.trustedNow()
  const batch: IncomingLink[] = []
  let [added, characters] = [0, 0]
  for (const [index, link] of links.entries()) {
    batch.push(linkAsItem(link, now))
    characters += link.contentHtml?.length ?? 0
    if (batch.length < PER_TRANSACTION.items && characters < PER_TRANSACTION.characters && index < links.length - 1) continue
    characters = 0
    added += await mergeLinks(run, await datedPastRemovals(run.db, batch.splice(0)))
  }
  return added
}

async function storeHistory(run: Run, feeds: OfferedFeed[]): Promise<number> {
  const { db, clock } = run
  const queued: (Pick<IncomingItem, 'state'> & { id: string; position: number })[] = []
  let count = 0
  for (const { url, episodes } of feeds.filter((feed) => feed.episodes.length > 0)) {
    const feed = await findFeed(db, url)
    const feedId = feed && !feed.deleted ? feed.id : await formerOwner(db, url)
    if (!feedId) continue
    for (const some of chunks(episodes, PER_TRANSACTION.items)) {
      const items = (await withKnownGuids(db, feedId, some)).map((episode) => episodeAsItem(episode, clock.trustedNow()))
      for (const [index, { id }] of (await merge(run, feedId, items)).entries()) {
        const position = some[index].queuePosition
        if (id && position !== null) queued.push({ id, position, state: items[index].state })
      }
    }
    count += episodes.length
  }
  await mergeUpNext(
    db,
    queued.sort((one, other) => one.position - other.position)
  )
  return count
}
