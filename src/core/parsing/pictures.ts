import { resolveLink } from './links'
import { decodeEntities } from './text'

const SMALLEST_PICTURE = 33

/** Counters, FeedBurner's badges, emoji and share buttons, which often state no size. */
const NOT_PICTURES = [
  /[/_-]pixel\.(?:gif|png)/,
  /\/(?:pixel|beacon|spacer|blank|1x1|track|tracking|stat)(?:\.gif|\.png|\.php)?(?:\?|$)/,
  /\/\/(?:pixel|stats?)\./,
  /\/~(?:r|ff)\//,
  /\.(?:doubleclick\.net|vgwort\.de)\//,
  /\/(?:emoji|smilies)\//,
  /\/(?:twitter|facebook|share)[_-]?(?:icon|button)/
]
const NOT_PICTURE = new RegExp(NOT_PICTURES.map(({ source }) => source).join('|'))

const IMAGE_TAG = /<img\s[^<>]*/gi
const WIDTH = attributePattern('width')
const HEIGHT = attributePattern('height')
// Where a page loads its images lazily, `src` is only a placeholder.
const LAZY_SOURCE = attributePattern('data-(?:src|lazy-src|original)')
const SOURCE = attributePattern('src')
const SOURCE_SET = attributePattern('srcset')

export function isPicture(url: string, width?: string, height?: string): boolean {
  return !isTiny(width) && !isTiny(height) && !NOT_PICTURE.test(url)
}

export function firstPicture(html: string, baseUrl: string): string | null {
  IMAGE_TAG.lastIndex = 0
  for (let tag; (tag = IMAGE_TAG.exec(html)?.[0]);) {
    const source = valueIn(tag, LAZY_SOURCE) || valueIn(tag, SOURCE) || valueIn(tag, SOURCE_SET).split(' ')[0]
    const url = resolveLink(decodeEntities(source), baseUrl)
    if (url && isPicture(url, valueIn(tag, WIDTH), valueIn(tag, HEIGHT))) return url
  }
  return null
}

function attributePattern(name: string): RegExp {
  return new RegExp(`\\s${name}\\s*=\\s*(?:"([^"]*)|'([^']*)|(\\S+))`, 'i')
}

function valueIn(tag: string, attribute: RegExp): string {
  const match = attribute.exec(tag)
  return match ? (match[1] ?? match[2] ?? match[3]).trim() : ''
}

function isTiny(size = ''): boolean {
  return parseInt(size, 10) < SMALLEST_PICTURE && !size.endsWith('%')
}
