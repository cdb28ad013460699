import type { ParsedFeed, ParsedItem } from '@/src/types/parsed'
import { LIMITS } from '@/src/utils/limits'

import { resolveLink } from './links'
import { mediaType, playsOnBothPhones } from './mediaType'
import { openingWords } from './text'

export interface Attachment {
  url: string
  /** An audio, video or image type, or else empty. */
  type: string
  bytes: number | null
  durationSec: number | null
}

export interface Picture {
  url: string
  description: string
}

/** An entry in terms that every feed format shares. Addresses are absolute, and text that is missing is empty. */
export interface Entry extends Pick<
  ParsedItem,
  'link' | 'commentsUrl' | 'author' | 'imageUrl' | 'durationSec' | 'season' | 'episode' | 'chapters' | 'chaptersUrl' | 'transcriptUrl'
> {
  id: string
  title: string
  /** Both dates are as written. */
  published: string
  updated: string
  attachments: Attachment[]
  /** What Media RSS offers beside the enclosures. */
  mediaAudio: Attachment[]
  mediaPictures: Picture[]
  /** Both texts are HTML. */
  description: string
  content: string
  baseUrl: string
}

export interface UnreadEntry {
  /** The entry as written. */
  text: string
  read(): Entry
}

export type FeedHead = Pick<ParsedFeed, 'details' | 'movedTo' | 'olderUrl'>

/** One pass over a document: its entries a few at a time (at times none), and at the end what it says about itself. */
export type FeedScan = Generator<UnreadEntry[], FeedHead>

export function summaryOf({ description, content }: Entry, toText?: (html: string) => string): string {
  return openingWords(description, LIMITS.summaryLength, toText) || openingWords(content, LIMITS.summaryLength, toText)
}

export function fullTextOf({ description, content }: Entry): string {
  return content || description
}

/** The entry's audio or video. */
export function enclosureOf({ attachments, mediaAudio }: Entry): Attachment | undefined {
  const files = attachments.filter(({ type }) => type && !type.startsWith('image/')).concat(mediaAudio)
  return (files.length > 1 && files.find(playsOnBothPhones)) || files[0]
}

/** Many podcasts use the audio's address as the id. That is no page, and can hold a private token that sharing would give away. */
export function idAsLink(id: string | undefined, attachments: Attachment[]): string | null {
  const link = resolveLink(id)
  return link && !mediaType(link, '') && !attachments.some(({ url }) => url === link) ? link : null
}

/** A size, season or episode number. Feeds write 0 or -1 for "unknown". */
export function positiveInteger(value: unknown): number | null {
  const number = Number(value)
  return Number.isSafeInteger(number) && number > 0 ? number : null
}
