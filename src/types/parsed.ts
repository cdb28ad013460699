import type { Item, ItemBody } from './records'

/** A document as it was received. */
export interface RawDocument {
  bytes: Uint8Array
  /** The address after redirects. */
  url: string
  /** The charset of the Content-Type header. */
  charset?: string
}

type ItemFacts = Pick<
  Item,
  'title' | 'link' | 'author' | 'imageUrl' | 'enclosureUrl' | 'enclosureType' | 'enclosureBytes' | 'durationSec' | 'season' | 'episode'
>

/** Addresses are absolute http(s), and `enclosureType` starts with `audio/` or `video/`. `contentHtml` is not yet sanitized. */
export interface ParsedItem extends ItemFacts, ItemBody {
  /** The item's key, distinct within the document. */
  guid: string
  /** A hash of the entry as written, by which it is skipped next time, and then its traits. */
  fingerprint: string
  /** Null when the entry has no readable date, or one over a day ahead. */
  publishedAt: number | null
}

/** What is remembered of an entry from one document to the next. */
export type KnownEntry = Pick<ParsedItem, 'guid' | 'fingerprint'>

export interface FeedDetails {
  title: string
  siteUrl: string | null
  /** Plain text. */
  description: string
  imageUrl: string | null
  language: string | null
  /** A show that is meant to be heard from its first episode on. */
  isSerial: boolean
}

export interface ParsedFeed {
  details: FeedDetails
  /** Where `itunes:new-feed-url` says that the feed has moved. */
  movedTo: string | null
  /** The feed's next page, which holds older items. */
  olderUrl: string | null
  /** The feed declares no encoding and is not UTF-8, so some of its letters are lost. */
  hasBadEncoding: boolean
  /** Every item in the document, unchanged ones too, in file order. */
  entries: KnownEntry[]
  /** The items whose fingerprints were not known, in file order, in batches small enough to store between two frames. Can be read again. */
  changedItems(): AsyncIterable<ParsedItem[]>
}
