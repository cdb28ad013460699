import type { Item, ItemKind } from './records'
import type { Sort } from './settings'

export type FeedScope = { kind: 'all' } | { kind: 'feed' | 'folder'; id: string }
/**
 * `library` is every stored item, those of hidden feeds too. `ready` is what is downloaded and has yet to be read or played.
 * `history` and `continue` have an order of their own: the latest first.
 */
export type Scope = FeedScope | { kind: 'library' | 'shows' | 'starred' | 'ready' | 'history' | 'continue' }

/** Describes every list. Whatever is left out narrows nothing. */
export interface ListQuery {
  scope: Scope
  kind?: ItemKind
  /** Words to search for. Results are always newest first. */
  text?: string
  state?: {
    unread?: boolean
    unplayed?: boolean
    downloaded?: boolean
    /** Lists of feeds leave out muted items, unless this is set. */
    withMuted?: boolean
  }
  sort: Sort
}

/** The last row of a page, from which the next page goes on. */
export interface Cursor {
  id: string
  /** Its value in whatever the list is ordered by ahead of the date. */
  sortKey: number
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
