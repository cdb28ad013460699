import type { PageDetails } from '@/src/core/articles/story'
import type { ItemContent } from '@/src/core/db/items'
import { resolveLink } from '@/src/core/parsing/links'
import { mediaType } from '@/src/core/parsing/mediaType'
import { oneLine, shorten } from '@/src/core/parsing/text'
import type { Item } from '@/src/types/records'
import { percentDecode } from '@/src/utils/address'
import { LIMITS } from '@/src/utils/limits'

// No feed describes a saved link, so its details come from its address, and later from what is found there.

/** The fields that make a link an episode, if it leads to audio or video. */
export function recordingAt(url: string, statedType = ''): Pick<Item, 'enclosureUrl' | 'enclosureType'> | null {
  const type = mediaType(new URL(url).pathname, statedType)
  return /^(?:audio|video)\//.test(type) ? { enclosureUrl: url, enclosureType: type } : null
}

/** Stands in for a title. Of a recording it is only the file's name, since the rest can hold a private token. */
export function titleFromAddress(url: string): string {
  const name = recordingAt(url) ? new URL(url).pathname.replace(/.*\//, '') : url.replace(/^https?:\/\/(?:www\.)?|\/?(?:[?#].*)?$/g, '')
  return shorten(oneLine(percentDecode(name)), LIMITS.nameLength)
}

/** What a page adds to its link. A title or an author that was imported with the link stays. */
export function detailsFrom(page: PageDetails, { link, title, author }: Item): Partial<ItemContent> {
  return {
    title: (link && title === titleFromAddress(link) && page.title) || title,
    author: author ?? page.author,
    summary: shorten(page.description, LIMITS.summaryLength),
    imageUrl: resolveLink(page.imageUrl ?? '')
  }
}
