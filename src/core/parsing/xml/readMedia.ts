import type { Chapter } from '@/src/types/records'

import { parseDuration, parseSeconds } from '../duration'
import { positiveInteger, type Attachment } from '../entry'
import { mediaType } from '../mediaType'
import { isPicture } from '../pictures'
import { oneLine } from '../text'
import { firstValue, type Element } from './element'
import { addressOf, stringOf } from './values'

/** Best first. The last stands for any format without times. */
const TRANSCRIPT_FORMATS = [/vtt/i, /srt|subrip/i, /json/i, /^/]

export function pictureOf(entry: Element, link: string | null): string | null {
  return (
    firstValue(entry, ['itunes:image'], addressOf) ??
    bestOf(entry.children['media:content'], widthOf, mediaPictureOf) ??
    bestOf(entry.children['media:thumbnail'], widthOf, mediaPictureOf) ??
    // No standard defines this element, and some feeds repeat the page's address in it.
    firstValue(entry, ['image'], (image) => (imageOf(image) === link ? null : imageOf(image)))
  )
}

export function imageOf(image: Element): string | null {
  return firstValue(image, ['url'], addressOf) ?? addressOf(image)
}

export function attachmentsOf({ children: { enclosure = [], link = [] } }: Element): Attachment[] {
  const files = [...enclosure, ...link.filter(({ attributes }) => attributes.rel === 'enclosure')]
  return files.map(attachmentOf).filter((attachment) => attachment !== null)
}

function attachmentOf(file: Element): Attachment | null {
  const url = addressOf(file)
  return url ? { url, type: file.attributes.type ?? '', bytes: positiveInteger(file.attributes.length) } : null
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
  return media.name === 'media:thumbnail' || medium === 'image' || mediaType(url, type).startsWith('image/') ? url : null
}

function bestOf(elements: Element[] | undefined, score: (element: Element) => number, read: typeof addressOf): string | null {
  if (!elements) return null
  for (const element of elements.sort((a, b) => score(b) - score(a))) {
    const address = read(element)
    if (address) return address
  }
  return null
}
