import { resolveLink } from './links'
import { decodeEntities } from './text'

const SMALLEST_PICTURE = 33

/** Counters, share buttons and emoji, which often state no size. */
const NOT_PICTURE =
  /\/(?:(?:pixel|beacon|spacer|blank|1x1|track|tracking|stat)(?:\.(?:gif|png|php))?(?:\?|$)|~(?:r|ff)\/|(?:emoji|smilies)\/|\/(?:pixel|stats?)\.)|[-_]pixel\.(?:gif|png)|\.(?:doubleclick\.net|vgwort\.de)\//i

const IMAGE_TAG = /<img\s[^<>]*/gi
const IMAGE_ATTRIBUTE = /\s(src|srcset|data-src|data-lazy-src|data-original|width|height)\s*=\s*(?:"([^"]*)|'([^']*)|(\S+))/gi

export function isPicture(url: string, width?: string, height?: string): boolean {
  return !isTiny(width) && !isTiny(height) && !NOT_PICTURE.test(url)
}

export function firstPicture(html: string, baseUrl: string): string | null {
  for (const [tag] of html.matchAll(IMAGE_TAG)) {
    const image: Partial<Record<string, string>> = {}
    for (const match of tag.matchAll(IMAGE_ATTRIBUTE)) image[match[1].toLowerCase()] = match[2] ?? match[3] ?? match[4]
    // Where a page loads its images lazily, `src` is only a placeholder.
    const source = image['data-src'] || image['data-lazy-src'] || image['data-original'] || image.src || image.srcset?.trim().split(' ')[0]
    const url = source && resolveLink(decodeEntities(source), baseUrl)
    if (url && isPicture(url, image.width, image.height)) return url
  }
  return null
}

function isTiny(size = ''): boolean {
  return parseInt(size, 10) < SMALLEST_PICTURE && !size.endsWith('%')
}
