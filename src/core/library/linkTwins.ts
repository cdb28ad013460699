import { shapeOf } from '@/src/core/articles/shape'
import type { Database, Db } from '@/src/core/db/database'
import { requestDownloads } from '@/src/core/db/downloads'
import { linkKeyOf } from '@/src/core/db/duplicates'
import { handOverFiles } from '@/src/core/db/files'
import { rememberStars } from '@/src/core/db/formerStars'
import { getItem } from '@/src/core/db/items'
import { areInUse, type Link, type LinkedItem, linkedItems, linksInFeeds } from '@/src/core/db/linkedItems'
import { replaceItems } from '@/src/core/db/mergeFeeds'
import { joinStates } from '@/src/core/db/mergeState'
import { findSavedLinks, setStates, statesOf } from '@/src/core/db/merging'
import type { Clock } from '@/src/types/device'
import { PRIORITY } from '@/src/types/downloads'
import { siteName } from '@/src/utils/address'
import { coalesce } from '@/src/utils/coalesce'

import type { Reader } from './reading'

interface Parts {
  db: Database
  clock: Clock
  reader: Pick<Reader, 'isOpen'>
  /** Its lock keeps a restore or an import from losing an item half way. */
  ingest: { withLock<Result>(work: () => Promise<Result>): Promise<Result> }
}

/** A link blog's post has the address of the page that it remarks on, and is not that page. */
function isItsPage(item: LinkedItem): boolean {
  return !!item.link && (siteName(item.link) === siteName(item.homeUrl) || shapeOf(item).pageUrl === item.link)
}

/** For each link, the feed's item that is the same page or recording, if that would lose none of the link's text. */
async function twinsOf(db: Db, links: Link[]): Promise<(LinkedItem | undefined)[]> {
  const keys = links.map(({ link }) => linkKeyOf({ link, kind: 'article' }))
  const recordings = links.flatMap(({ enclosureUrl }) => enclosureUrl ?? [])
  const articles = await linkedItems(
    db,
    'linkKey',
    keys.flatMap((key) => key ?? [])
  )
  const episodes = await linkedItems(db, 'enclosureUrl', recordings)
  return links.map(({ enclosureUrl, contentHtml }, index) => {
    if (enclosureUrl) return episodes.find((item) => item.enclosureUrl === enclosureUrl)
    return articles.find(
      (item) => item.linkKey === keys[index] && (item.contentHtml ?? '').length >= (contentHtml ?? '').length && isItsPage(item)
    )
  })
}

/** The same for links that are about to be saved. One that is saved already has none. */
export async function twinsInFeeds(db: Db, links: (Link & { guid: string })[]): Promise<(LinkedItem | undefined)[]> {
  const guids = links.map(({ guid }) => guid)
  const saved = new Set((await findSavedLinks(db, guids)).map(({ guid }) => guid))
  return (await twinsOf(db, links)).map((twin, index) => (saved.has(guids[index]) ? undefined : twin))
}

/** Gives a feed's item all that a saved link has, and deletes the link. False when that has to wait. */
async function join(db: Db, linkId: string, twinId: string, now: number): Promise<boolean> {
  if (await areInUse(db, [linkId, twinId], now)) return false
  const states = await statesOf(db, [linkId, twinId])
  const [link, twin] = [states.get(linkId), states.get(twinId)]
  if (!link || !twin) return true
  if ((await getItem(db, linkId))?.cachedState !== 'none') {
    // Also where the link's download failed, since the feed may give what the page would not.
    await requestDownloads(db, [twinId], { priority: PRIORITY.starred, now })
    await handOverFiles(db, linkId, twinId)
  }
  await rememberStars(db, [linkId])
  await replaceItems(db, [[linkId, twinId]])
  await setStates(db, [{ ...joinStates(twin, link), id: twinId }])
  return true
}

/** Gives a function that makes one item of each saved link and its twin, where a feed has brought that since. */
export function createLinkJoiner({ db, ingest, reader, clock }: Parts): () => Promise<void> {
  let isDue = true
  db.onChange((topics) => (isDue ||= topics.includes('arrivals')))

  return coalesce(async () => {
    // The Reader can be swiped on to any link in the list that it was opened from.
    if (!isDue || reader.isOpen()) return
    isDue = false
    const links = await linksInFeeds(db)
    for (const [index, twin] of (await twinsOf(db, links)).entries()) {
      if (twin && !(await ingest.withLock(() => db.transaction((tx) => join(tx, links[index].id, twin.id, clock.now()))))) isDue = true
      await clock.yieldToScreen()
    }
  })
}
