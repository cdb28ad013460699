import { resolveLink } from './links'
import { decodeEntities } from './text'

const SMALLEST_PICTURE = 33
const PHONE_POINTS = 400
const SHARP_PIXELS = 2 * PHONE_POINTS

/** Where a page loads its images lazily, `src` is only a placeholder, and one of these attributes holds the address. */
export const LAZY_SOURCES = [
  'data-src',
  'data-lazy-src',
  'data-original',
  'data-original-src',
  'data-lazy',
  'data-actualsrc',
  'data-hi-res-src'
]
export const SOURCE_SETS = ['data-srcset', 'data-lazy-srcset', 'srcset']

const TRACKER_OR_PLACEHOLDER = anyOf([
  /\/(?:1x1(?:\.trans)?|beacon|blank|clear|gr[ae]y|lazy(?:load)?|loading|pixel|(?:lazy.)?placeholder|spacer|transparent)\.(?:gif|png|svg)(?:\?|$)/,
  /[_-]pixel\.(?:gif|png)\?/,
  /\/(?:beacon|pixel|stat|track|tracking)(?:\.gif|\.php)?(?:\?|$)/,
  /^https?:\/\/(?:analytics|counter|pixel|stats?)\.(?![^?]*\.(?:jpe?g|webp|(?:gif|png|svg)$))/,
  // FeedBurner's counter and its badges.
  /\/~(?:r\/[^?]*\/~4|ff)\//,
  /^https?:\/\/[^/]+\.(?:doubleclick\.net|vgwort\.de)\//
])
const ICON = anyOf([/gravatar\.com\/avatar\//, /\/(?:emoji|smilies)\//, /\/(?:twitter|facebook|share)[_-]?(?:icon|button)/])

const IMAGE_TAG = /<img\s[^<>]*/gi
const WIDTH = attributePattern(['width'])
const HEIGHT = attributePattern(['height'])
const LAZY_SOURCE = attributePattern(LAZY_SOURCES)
const SOURCE = attributePattern(['src'])
const SOURCE_SET = attributePattern(SOURCE_SETS)

/** An image that only counts readers or holds a place. These often state no size. */
export function isTrackerOrPlaceholder(url: string): boolean {
  return TRACKER_OR_PLACEHOLDER.test(url)
}

/** The smallest size in a `srcset` that is sharp on a phone, else the largest. */
export function sizeForPhone(srcset: string): string | undefined {
  const sizes = [...srcset.matchAll(/([^\s,]\S*[^\s,])(?:\s+([\d.]+)([wx]))?/g)]
    .map(([, address, amount = '1', unit]) => ({ address, pixels: Number(amount) * (unit === 'w' ? 1 : PHONE_POINTS) }))
    .sort((a, b) => a.pixels - b.pixels)
  return (sizes.find(({ pixels }) => pixels >= SHARP_PIXELS) ?? sizes.at(-1))?.address
}

/** Whether an image can stand for its item. */
export function isPicture(url: string, width?: string, height?: string): boolean {
  return !isTiny(width) && !isTiny(height) && !isTrackerOrPlaceholder(url) && !ICON.test(url)
}

/** The first pictures in some HTML. */
export function picturesIn(html: string, baseUrl: string, most: number): string[] {
  const pictures: string[] = []
  IMAGE_TAG.lastIndex = 0
  for (let tag; pictures.length < most && (tag = IMAGE_TAG.exec(html)?.[0]);) {
    const source = valueIn(tag, LAZY_SOURCE) || valueIn(tag, SOURCE) || sizeForPhone(valueIn(tag, SOURCE_SET))
    const url = resolveLink(decodeEntities(source ?? ''), baseUrl)
    if (url && isPicture(url, valueIn(tag, WIDTH), valueIn(tag, HEIGHT))) pictures.push(url)
  }
  return pictures
}

function anyOf(patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'), 'i')
}

function attributePattern(names: string[]): RegExp {
  return new RegExp(`\\s(?:${names.join('|')})\\s*=\\s*(?:"([^"]*)|'([^']*)|(\\S+))`, 'i')
}

function valueIn(tag: string, attribute: RegExp): string {
  const match = attribute.exec(tag)
  return match ? (match[1] ?? match[2] ?? match[3]).trim() : ''
}

function isTiny(size = ''): boolean {
  return parseInt(size, 10) < SMALLEST_PICTURE && !size.endsWith('%')
}
