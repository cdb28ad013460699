import { webAddress } from '@/src/utils/address'

import { type Attributes, element, elementsOf, type HtmlElement, type HtmlNode, replaceElements, tagSet } from './tree'

const PHONE_POINTS = 400
const SHARP_PIXELS = 2 * PHONE_POINTS
const EMOJI_POINTS = 32
const SPECK_POINTS = 3
/** A shorter embedded image is a blur that holds the place of a lazy one. */
const SHORTEST_EMBEDDED = 3000

const IMAGE_HOLDERS = tagSet('img noscript picture')
const LAZY_SOURCES = ['data-src', 'data-lazy-src', 'data-original', 'data-original-src', 'data-lazy', 'data-actualsrc', 'data-hi-res-src']
const SOURCE_SETS = ['data-srcset', 'data-lazy-srcset', 'srcset']
const STAND_IN =
  /\/(1x1(\.trans)?|blank|clear|gr[ae]y|lazy(load)?|loading|pixel|(lazy.)?placeholder|spacer|transparent)\.(gif|png|svg)(\?|$)/i
/** Counters that state no size. */
const COUNTERS = [
  /\/(~r\/[^/]+\/~4\/|~ff\/|(beacon|pixel|stat|track)(\.php)?\?)/,
  /^https?:\/\/(analytics|counter|pixel|stats?)\.[^?]+\?/,
  /^https?:\/\/[^/]+\.(doubleclick\.net|vgwort\.de)\//
]
const SIZE_FOLDER = /^(\d+x\d*|[swh]\d+(-.*)?|\d{2,4}|.*[,:=].*)$/
const SIZE_SUFFIX = /([-_.@](\d+x\d*|\d+w|w\d+|scaled|thumb(nail)?|small|medium|large)){1,3}$|^\d+px-|=[swh]\d.*/

/** Turns lazy images of every kind into a plain `<img src>`, and drops those that only count readers or hold a place. */
export function withPlainImages(nodes: HtmlNode[], baseUrl?: string): HtmlNode[] {
  const fallbacks = new Map<string, HtmlElement>()
  const keyOf = (image: HtmlElement): string => pictureKey(image.attributes.src ?? '')
  const plain = replaceElements(nodes, (node) => {
    if (!IMAGE_HOLDERS.has(node.tag)) return null
    const source = bestSource(node)
    const images = elementsOf([node], 'img').flatMap((image) => plainImage(image.attributes, source, baseUrl))
    if (node.tag === 'noscript') for (const image of images) fallbacks.set(keyOf(image), image)
    return images
  })
  if (fallbacks.size === 0) return plain
  // What a site offers to browsers without scripts is the real picture, so its lazy twin gives way.
  const isTwin = (node: HtmlElement): boolean => node.tag === 'img' && (fallbacks.get(keyOf(node)) ?? node) !== node
  return replaceElements(plain, (node) => (isTwin(node) ? [] : null))
}

/** The same for one picture at any size and in any format. */
export function pictureKey(address: string): string {
  const [, path, query] = /^https?:\/\/[^/]+([^?#]*)\??([^#]*)/.exec(address.toLowerCase().replaceAll('%2f', '/')) ?? []
  if (!path) return address
  const folders = path.split('/').filter(Boolean)
  const file = folders.pop() ?? ''
  const stem = file.replace(/(\.(jpe?g|png|gif|webp|avif|svg)){1,2}$/, '')
  const name = stem.replace(SIZE_SUFFIX, '')
  // A short name such as "cover" needs its folder to tell it apart, and a script that serves pictures needs its query.
  const folder = name.length < 16 ? folders.findLast((part) => !SIZE_FOLDER.test(part)) : ''
  const choice = stem === file ? query.split('&').filter((part) => !/^(w|h|q|width|height|quality|size|resize|fit)=/.test(part)) : []
  return [folder, name, choice.join('&')].join('/')
}

export function isSpeck(attributes: Attributes): boolean {
  return sizesOf(attributes).some((points) => points <= SPECK_POINTS)
}

function plainImage(attributes: Attributes, source: string | undefined, baseUrl?: string): HtmlElement[] {
  const { src = '', alt, title, id } = attributes
  const realAddress = (text: string | undefined): string[] => {
    const address = webAddress(text, baseUrl)
    return address && !STAND_IN.test(address) && !COUNTERS.some((counter) => counter.test(address)) ? [address] : []
  }
  const [lazy] = [sizeForPhone(attributes), source, ...LAZY_SOURCES.map((name) => attributes[name])].flatMap(realAddress)
  const isEmbedded = src.length >= SHORTEST_EMBEDDED && /^data:image\/(png|jpeg|gif|webp|avif);base64,/.test(src)
  const address = lazy ?? (isEmbedded ? src : realAddress(src)[0])
  if (!address || (!lazy && isSpeck(attributes))) return []

  // A lazy image may carry the size of the speck that holds its place.
  const sizes = isSpeck(attributes) ? [] : sizesOf(attributes)
  const [width, height] = sizes.map((points) => (points ? String(points) : undefined))
  const isTiny = sizes.some(Boolean) && !sizes.some((points) => points > EMOJI_POINTS)
  const isEmoji = isTiny || /emoji|smiley|emoticon/i.test(attributes.class ?? '')
  return [element('img', { src: address, alt, title, width, height, id, class: isEmoji ? 'emoji' : undefined })]
}

/** Width and height in points, each NaN when it is not given. */
function sizesOf({ width, height, style = '' }: Attributes): number[] {
  const styled = [/(?:^|[;\s])width:\s*(\d+px)/, /(?:^|[;\s])height:\s*(\d+px)/].map((pattern) => pattern.exec(style)?.[1])
  return [width, height].map((given, index) => Number(/^(\d{1,5})(px)?$/.exec(given ?? styled[index] ?? '')?.[1]))
}

/** A source with a media query is a crop for some other screen, so the picture's own image comes before it. */
function bestSource(picture: HtmlElement): string | undefined {
  const sources = elementsOf(picture.children, 'source').map((source) => source.attributes)
  const hasOwn = elementsOf(picture.children, 'img').some(
    ({ attributes: { src } }) => src && !src.startsWith('data:') && !STAND_IN.test(src)
  )
  const usable = sources.filter(({ type = '', media }) => !/avif|jxl|hei[cf]/.test(type) && !(media && hasOwn))
  return usable.map(sizeForPhone).find(Boolean)
}

/** The smallest size that is sharp on a phone, else the largest. */
function sizeForPhone(attributes: Attributes): string | undefined {
  const set = SOURCE_SETS.map((name) => attributes[name]).find(Boolean) ?? ''
  const sizes = [...set.matchAll(/([^\s,]\S*[^\s,])(?:\s+([\d.]+)([wx]))?/g)]
    .map(([, address, amount = '1', unit]) => ({ address, pixels: Number(amount) * (unit === 'w' ? 1 : PHONE_POINTS) }))
    .sort((a, b) => a.pixels - b.pixels)
  return (sizes.find(({ pixels }) => pixels >= SHARP_PIXELS) ?? sizes.at(-1))?.address
}
