import { webAddress } from '@/src/utils/address'
import type { Steps } from '@/src/utils/steps'

import { element, elementsOf, type HtmlElement, type HtmlNode, replaceElements, replaceInSteps, textOf } from '../tree'
import { isSamePicture } from './lead'

/** The addresses under which one picture can be had, the best first. */
export type PagePicture = string[]

const TALLEST_IN_LINE = 48
/** Flickr's sizes up to 320 pixels. Its feeds put one in the text, and attach a large one. */
const THUMBNAIL = /_[mnqst]\.jpg$/

/** Moves each picture's address to the list, and leaves its index. A link around a picture is offered by the viewer that a tap opens. */
export function withNumberedPictures(nodes: HtmlNode[], pictures: PagePicture[], itemPictureUrl: string | null): Steps<HtmlNode[]> {
  function addressesOf(src: string): string[] {
    if (src.startsWith('data:image/')) return [src]
    const other = itemPictureUrl && itemPictureUrl !== src && isSamePicture(src, itemPictureUrl) ? [itemPictureUrl] : []
    return (THUMBNAIL.test(src) ? [...other, src] : [src, ...other]).flatMap((address) => webAddress(address) ?? [])
  }

  function picture({ attributes: { src = '', ...attributes } }: HtmlElement, isInSentence: boolean, link?: string): HtmlElement {
    const addresses = addressesOf(src)
    const size = addresses[0] === src ? {} : { width: undefined, height: undefined }
    const mayFitLine = isInSentence && !(Number(attributes.height ?? attributes.width) > TALLEST_IN_LINE)
    const kind = attributes.class ?? (mayFitLine ? 'in-line' : undefined)
    const index = String(pictures.push(addresses) - 1)
    return element('img', { alt: '', ...attributes, ...size, class: kind, 'data-picture': index, 'data-link': link })
  }

  function numbered(node: HtmlElement, isInSentence = false, link?: string): HtmlNode[] | null {
    const { tag, attributes, children } = node
    if (tag === 'img') return [picture(node, isInSentence, link)]
    if (tag !== 'a' && !attributes['data-p']) return null
    const [images, hasText] = [elementsOf(children, 'img'), !!textOf(children).trim()]
    const inside = (isInText: boolean, href?: string): HtmlNode[] => replaceElements(children, (child) => numbered(child, isInText, href))
    if (tag !== 'a') return [images.length > 0 || !hasText ? element(tag, attributes, inside(hasText, link)) : node]
    if (hasText || images.some((image) => image.attributes.class)) return null
    return [element('span', { id: attributes.id }, inside(isInSentence, pageLink(attributes.href)))]
  }

  return replaceInSteps(nodes, numbered)
}

function pageLink(href = ''): string | undefined {
  return /^http/.test(href) && !/\.(jpe?g|png|gif|webp|avif|svg)(\?|$)/i.test(href) ? href : undefined
}
