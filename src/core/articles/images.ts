import { pictureKey } from '@/src/core/parsing/pictureKey'
import { isTrackerOrPlaceholder, LAZY_SOURCES, sizeForPhone, SOURCE_SETS } from '@/src/core/parsing/pictures'
import { webAddress } from '@/src/utils/address'
import type { Steps } from '@/src/utils/steps'

import { drawingAsPicture, holdsShapes } from './cleaning/drawings'
import { type Attributes, element, elementsOf, type HtmlElement, type HtmlNode, replaceInSteps, tagSet } from './tree'

const EMOJI_POINTS = 32
const SPECK_POINTS = 3
const SHORTEST_EMBEDDED = 3000

const IMAGE_HOLDERS = tagSet('img noscript picture')
const EMBEDDED = /^data:image\/(png|jpe?g|gif|webp|avif|svg\+xml);base64,/
const FORMULA_CLASS = /(^|[\s_-])(latex|tex|math|equation|formula)([\s_-]|$)/i
const FORMULA_ADDRESS = /latex(\.php)?\?|\/\/latex\.|(mime|math)tex\.cgi|\/math\/render\/|[?&](cht=tx|tex=)/

/** Turns drawings and lazy images of every kind into a plain `<img src>`, and drops those that only count readers or hold a place. */
export function* withPlainImages(nodes: HtmlNode[], baseUrl?: string): Steps<HtmlNode[]> {
  const fallbacks = new Map<string, HtmlElement>()
  const keyOf = (image: HtmlElement): string => pictureKey(image.attributes.src ?? '')
  const plain = yield* replaceInSteps(nodes, (node) => {
    if (node.tag === 'svg') return drawingAsPicture(node)
    if (node.tag === 'amp-img') return plainImage(node.attributes, undefined, baseUrl)
    if (!IMAGE_HOLDERS.has(node.tag)) return null
    const source = bestSource(node)
    const images = elementsOf([node], 'img').flatMap((image) => plainImage(image.attributes, source, baseUrl))
    if (node.tag === 'noscript') for (const image of images) fallbacks.set(keyOf(image), image)
    return images
  })
  if (fallbacks.size === 0) return plain
  // What a site offers to browsers without scripts is the real picture, so its lazy twin gives way.
  const isTwin = (node: HtmlElement): boolean => node.tag === 'img' && (fallbacks.get(keyOf(node)) ?? node) !== node
  return yield* replaceInSteps(plain, (node) => (isTwin(node) ? [] : null))
}

export function isSpeck(attributes: Attributes): boolean {
  return sizesOf(attributes).some((points) => points <= SPECK_POINTS)
}

function plainImage(attributes: Attributes, source: string | undefined, baseUrl?: string): HtmlElement[] {
  const { src = '', alt, title, id } = attributes
  const realAddress = (text: string | undefined): string[] => {
    const address = text?.startsWith('data:') ? null : webAddress(text, baseUrl)
    return address && !isTrackerOrPlaceholder(address) ? [address] : []
  }
  const [lazy] = [fromSourceSet(attributes), source, ...LAZY_SOURCES.map((name) => attributes[name])].flatMap(realAddress)
  const address = lazy ?? (isWholeEmbedded(src) ? src : realAddress(src)[0])
  if (!address || (!lazy && isSpeck(attributes))) return []

  // A lazy image may carry the size of the speck that holds its place.
  const sizes = isSpeck(attributes) ? [] : sizesOf(attributes)
  const [width, height] = sizes.map((points) => (points ? String(points) : undefined))
  const isTiny = sizes.some(Boolean) && !sizes.some((points) => points > EMOJI_POINTS)
  const isEmoji = isTiny || /emoji|smiley|emoticon/i.test(attributes.class ?? '')
  const isFormula = FORMULA_CLASS.test(attributes.class ?? '') || FORMULA_ADDRESS.test(address.slice(0, 200))
  return [element('img', { src: address, alt, title, width, height, id, class: isFormula ? 'formula' : isEmoji ? 'emoji' : undefined })]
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
    ({ attributes: { src } }) => src && !src.startsWith('data:') && !isTrackerOrPlaceholder(src)
  )
  const usable = sources.filter(({ type = '', media }) => !/avif|jxl|hei[cf]/.test(type) && !(media && hasOwn))
  return usable.map(fromSourceSet).find(Boolean)
}

function fromSourceSet(attributes: Attributes): string | undefined {
  return sizeForPhone(SOURCE_SETS.map((name) => attributes[name]).find(Boolean) ?? '')
}

/** A short embedded image is a blur or an empty frame that holds the place of a lazy one. */
function isWholeEmbedded(src: string): boolean {
  const [start, type] = EMBEDDED.exec(src) ?? []
  if (!start || src.length >= SHORTEST_EMBEDDED) return !!start
  return type === 'svg+xml' && holdsShapes(src.slice(start.length))
}
