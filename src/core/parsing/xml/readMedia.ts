import type { Chapter } from '@/src/types/records'

import { parseDuration, parseSeconds } from '../duration'
import { positiveInteger, type Attachment, type Picture } from '../entry'
import { mediaType } from '../mediaType'
import { isPicture } from '../pictures'
import { oneLine } from '../text'
import { firstValue, type Element } from './element'
import { addressOf, stringOf, textOf } from './values'

/** Best first. The last stands for any format without times. */
const TRANSCRIPT_FORMATS = [/vtt/i, /srt|subrip/i, /json/i, /^/]

const NO_ELEMENTS: Element[] = []

export function pictureOf(entry: Element, link: string | null): string | null {
  return (
    firstValue(entry, ['itunes:image'], addressOf) ??
    bestOf(mediaElements(entry, 'media:content'), widthOf, mediaPictureOf) ??
    bestOf(mediaElements(entry, 'media:thumbnail'), widthOf, mediaPictureOf) ??
    // No standard defines this element, and some feeds repeat the page's address in it.
    firstValue(entry, ['image'], (image) => (imageOf(image) === link ? null : imageOf(image)))
  )
}

export function imageOf(image: Element): string | null {
  return firstValue(image, ['url'], addressOf) ?? addressOf(image)
}

/** Media RSS lets its elements stand in the entry, in a group, or inside one another. */
export function mediaElements({ children }: Element, name: string): Element[] {
  const { [name]: own = NO_ELEMENTS, 'media:group': groups = NO_ELEMENTS, 'media:content': contents = NO_ELEMENTS } = children
  return groups === contents ? own : own.concat(groups.concat(contents).flatMap((holder) => mediaElements(holder, name)))
}

export function attachmentsOf({ children: { enclosure = NO_ELEMENTS, link = NO_ELEMENTS } }: Element): Attachment[] {
  return enclosure.concat(link.filter(({ attributes }) => attributes.rel === 'enclosure')).flatMap(attachmentOf)
}

/** Video given in this way is most often a news site's clip or a player's page, which makes no episode. */
export function mediaAudioOf(entry: Element): Attachment[] {
  const files = mediaElements(entry, 'media:content').filter(({ attributes }) => attributes.medium !== 'image')
  return files.flatMap(attachmentOf).filter(({ type }) => type.startsWith('audio/'))
}

/** The members of a group are one picture in several sizes. */
export function mediaPicturesOf({ children }: Element): Picture[] {
  const { 'media:group': groups = NO_ELEMENTS, 'media:content': contents = NO_ELEMENTS } = children
  return contents.concat(groups).flatMap((media) => {
    const url = bestOf(media.name === 'media:group' ? media.children['media:content'] : [media], widthOf, mediaPictureOf)
    return url ? { url, description: mediaElements(media, 'media:description').map(textOf).find(Boolean) ?? '' } : []
  })
}

function attachmentOf(file: Element): Attachment | [] {
  const { medium, type = medium === 'audio' ? 'audio/mpeg' : '', length, filesize, duration } = file.attributes
  const url = addressOf(file)
  const durationSec = duration ? parseDuration(duration) || null : null
  return url ? { url, type: mediaType(url, type), bytes: positiveInteger(length ?? filesize), durationSec } : []
}

export function durationOf(duration: Element): number | null {
  return parseDuration(stringOf(duration))
}

export function numberOf(element: Element): number | null {
  return positiveInteger(stringOf(element))
}

export function chaptersOf({ children }: Element): Chapter[] {
  const chapters = (children['psc:chapter'] ?? []).flatMap(({ attributes }) => {
    const startSec = parseSeconds(attributes.start ?? '')
    const title = oneLine(attributes.title ?? '')
    return startSec !== null && title ? { startSec, title } : []
  })
  return chapters.sort((a, b) => a.startSec - b.startSec)
}

export function transcriptOf({ children }: Element): string | null {
  return bestOf(children['podcast:transcript'], transcriptScore, addressOf)
}

function transcriptScore({ attributes: { type, url = '' } }: Element): number {
  return -TRANSCRIPT_FORMATS.findIndex((format) => format.test(type || url))
}

/** A picture that states no width is usually the original. */
function widthOf({ attributes }: Element): number {
  return Number(attributes.width) || Number.MAX_SAFE_INTEGER
}

function mediaPictureOf(media: Element): string | null {
  const { medium, type = '', width, height } = media.attributes
  const url = addressOf(media)
  if (!url || !isPicture(url, width, height)) return null
  const stated = media.name === 'media:thumbnail' || medium === 'image' ? 'image/jpeg' : type
  return mediaType(url, stated).startsWith('image/') ? url : null
}

function bestOf(elements: Element[] | undefined, score: (element: Element) => number, read: typeof addressOf): string | null {
  if (!elements?.length) return null
  for (const element of elements.slice().sort((a, b) => score(b) - score(a))) {
    const address = read(element)
    if (address) return address
  }
  return null
}
