import type { ParsedFeed, ParsedItem } from '@/src/types/parsed'

import { openingWords } from './text'

const SUMMARY_LENGTH = 400

/** Both texts are HTML. */
interface Body {
  description: string
  content: string
  baseUrl: string
}

export interface Attachment {
  url: string
  /** As the feed states it, which may be wrong or empty. */
  type: string
  bytes: number | null
  durationSec?: number | null
}

/** An entry in terms that every feed format shares. Addresses are absolute, and text that is missing is empty. */
export interface Entry extends Pick<
  ParsedItem,
  'link' | 'author' | 'imageUrl' | 'durationSec' | 'season' | 'episode' | 'chapters' | 'chaptersUrl' | 'transcriptUrl'
> {
  id: string
  title: string
  /** Both dates are as written. */
  published: string
  updated: string
  attachments: Attachment[]
  /** Decoded on demand, since finding an entry's key seldom needs it. */
  body(): Body
}

export interface UnreadEntry {
  /** The entry as written. */
  text: string
  read(): Entry
}

export type FeedHead = Pick<ParsedFeed, 'details' | 'movedTo'>

/** One pass over a document: its entries a few at a time (at times none), and at the end what it says about itself. */
export type FeedScan = Generator<UnreadEntry[], FeedHead>

export function summaryOf({ description, content }: Body): string {
  return openingWords(description, SUMMARY_LENGTH) || openingWords(content, SUMMARY_LENGTH)
}

export function fullTextOf({ description, content }: Body): string {
  return content || description
}

/** A size, season or episode number. Feeds write 0 or -1 for "unknown". */
export function positiveInteger(value: unknown): number | null {
  const number = Number(value)
  return Number.isSafeInteger(number) && number > 0 ? number : null
}
