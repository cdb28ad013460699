import { shapeOf } from '@/src/core/articles/shape'
import type { Db } from '@/src/core/db/database'
import { linkKeyOf } from '@/src/core/db/duplicates'
import type { NewItem } from '@/src/core/db/items'
import { type LinkedItem, linkedItems } from '@/src/core/db/linkedItems'
import { findSavedLinks } from '@/src/core/db/merging'
import { siteName } from '@/src/utils/address'

type Link = Pick<NewItem, 'guid' | 'link' | 'enclosureUrl' | 'contentHtml'>

/** A link blog's post has the address of the page that it remarks on, and is not that page. */
function isItsPage(item: LinkedItem): boolean {
  return !!item.link && (siteName(item.link) === siteName(item.homeUrl) || shapeOf(item).pageUrl === item.link)
}

/** For each link that is not saved yet, the feed's item that is the same page or recording, if that would lose none of the link's text. */
export async function twinsInFeeds(db: Db, links: Link[]): Promise<(LinkedItem | undefined)[]> {
  const guids = links.map(({ guid }) => guid)
  const keys = links.map(({ link }) => linkKeyOf({ link, kind: 'article' }))
  const recordings = links.flatMap(({ enclosureUrl }) => enclosureUrl ?? [])
  const saved = new Set((await findSavedLinks(db, guids)).map(({ guid }) => guid))
  const articles = await linkedItems(
    db,
    'linkKey',
    keys.flatMap((key) => key ?? [])
  )
  const episodes = await linkedItems(db, 'enclosureUrl', recordings)
  return links.map(({ guid, enclosureUrl, contentHtml }, index) => {
    if (saved.has(guid)) return undefined
    if (enclosureUrl) return episodes.find((item) => item.enclosureUrl === enclosureUrl)
    return articles.find(
      (item) => item.linkKey === keys[index] && (item.contentHtml ?? '').length >= (contentHtml ?? '').length && isItsPage(item)
    )
  })
}
