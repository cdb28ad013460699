import type { Item } from './records'
import type { Sort } from './settings'

export type FeedScope = { kind: 'all' } | { kind: 'feed' | 'folder'; id: string }
export type Scope = FeedScope | { kind: 'starred' }

export interface ListQuery {
  scope: Scope
  sort: Sort
  hideRead: boolean
  downloadedOnly: boolean
}

/** Anything that yields items in order, for a list and for the Reader that swipes through it. */
export type ItemSource = { list: ListQuery } | { search: string } | { unfinished: true }

/** The last row of a page, from which the next page goes on. */
export interface Cursor {
  id: string
  read: boolean
  titleRank: number | null
}

export interface Excerpt {
  before: string
  match: string
  after: string
  /** Set when the match is in the transcript. */
  spokenAtSec: number | null
}

export interface ListedItem extends Item {
  excerpt?: Excerpt
}

export interface ItemPage {
  items: ListedItem[]
  next: Cursor | null
}
