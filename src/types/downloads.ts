import type { FeedScope } from './lists'
import type { Item, Problem } from './records'
import type { Settings } from './settings'

/**
 * What is on the device for an item. `cached` is all of it, and `incomplete` lacks parts such as pictures.
 * `textOnly` is an episode's text without its sound. `summaryOnly` is an article of which there is only what the feed gave.
 */
export type CachedState = 'none' | 'queued' | 'cached' | 'incomplete' | 'textOnly' | 'summaryOnly' | 'failed'

export type FileRole = 'text' | 'media' | 'picture'

/** `text` needs no network: it stores what the feed gave, and finds out which other parts the item has. `artwork` is the feed's picture. */
export type Part = FileRole | 'page' | 'artwork' | 'chapters' | 'transcript'

/** Who asked for a download. Higher goes first. */
export const PRIORITY = { viewed: 0, automatic: 1, starred: 2, pack: 3, manual: 4 } as const
export type Priority = (typeof PRIORITY)[keyof typeof PRIORITY]

/** A part of a download that has yet to arrive. */
export interface Transfer {
  id: string
  itemId: string
  part: Part
  /** Empty for `text`. */
  url: string
  origin: string
  attempts: number
  /** What the server last said of an episode's file, by which a partial file is known to belong to it. */
  bytesTotal: number | null
  validator: string | null
  priority: Priority
  /** The user let this download use any network. */
  anyNetwork: boolean
  /** The user let this download exceed the cache limit. */
  anySize: boolean
}

export interface TransferProgress {
  bytesDone: number
  bytesTotal: number | null
}

export type NetworkWait = 'offline' | 'cellular' | 'unknownNetwork'
export type WaitReason = NetworkWait | 'paused' | 'space' | 'retry'

export const DOWNLOAD_GROUPS = ['active', 'failed', 'queued', 'done', 'summaryOnly'] as const
export type DownloadGroup = (typeof DOWNLOAD_GROUPS)[number]

export interface DownloadSummary extends Item, TransferProgress {
  /** Why its episode or its page did not arrive, or else why another part did not. */
  error: Problem | null
  /** One entry for each part that has yet to arrive. */
  missing: Part[]
}

export interface Storage {
  /** Their text and every picture. */
  articleBytes: number
  episodeBytes: number
  totalBytes: number
}

/** What is on the device and has yet to be read or played. */
export interface ReadyTally {
  articles: number
  episodes: number
  listeningSec: number
  /** Items beyond those, which lack a part. */
  incomplete: number
}

export interface PackPick extends Pick<Item, 'id' | 'title' | 'sourceName' | 'cachedState'> {
  /** It is packed to be played, and not only to be read. */
  withMedia: boolean
  /** Its feed, if that has to be heard in order. */
  serialId: string | null
  listeningSec: number
  readingSec: number
  /** An estimate of what has yet to be fetched. */
  bytes: number
}

export type Trip = Pick<Settings, 'packHours' | 'packContents'>

export interface PackPlan {
  scope: FeedScope
  trip: Trip
  picks: PackPick[]
  /** How many items the cache limit had no room for. */
  leftOut: number
  /** Feeds whose newest items are unknown. */
  staleFeeds: { id: string; title: string; error: Problem | null }[]
}

/** What is remembered of the last pack, beside its items. */
export interface PackTerms extends Omit<PackPlan, 'picks'> {
  /** The user took these out, so topping up leaves them out too. */
  untickedIds: string[]
  /** The user has seen what the pack lacks. */
  isReportSeen?: boolean
  /** How many more times picks that could not be had may be replaced. */
  refillsLeft?: number
}
