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
  season?: number
  /** Words to search for. Results are always newest first. */
  text?: string
  state?: {
    unread?: boolean
    unplayed?: boolean
    downloaded?: boolean
    /** Lists of feeds leave out muted items, except in a search. This lists the muted ones instead. */
    muted?: boolean
  }
  sort: Sort
}

/** The mark that dims a row, and that a swipe sets. Lists of episodes go by `played`. */
export type RowMark = 'read' | 'played'

/** The last row of a page, from which the next page goes on. */
export interface Cursor {
  id: string
  /** Its value in whatever the list is ordered by ahead of the date. */
  sortKey: number
  /** Where the order is by read state, which changes under the cursor: the rows given so far, and the latest arrival at the time. */
  given?: { ids: string[]; arrivedBy: number }
}

export interface Excerpt {
  before: string
  match: string
  after: string
  /** Set when the match is in the transcript. */
  spokenAtSec: number | null
}

export interface ListedItem extends Item {
  /** Its picture is not just its feed's cover. */
  hasOwnPicture?: boolean
  excerpt?: Excerpt
}

export interface ItemPage {
  items: ListedItem[]
  next: Cursor | null
}

export type KindCounts = Record<ItemKind, number>
export const NO_ITEMS: KindCounts = { article: 0, episode: 0 }
export const totalOf = ({ article, episode }: KindCounts): number => article + episode

/** By the key of each scope of feeds. */
export type UnreadCounts = Partial<Record<string, KindCounts>>

/** What a list's chips depend on. */
export interface ListFacts {
  hasBothKinds: boolean
  mutedCount: number
}

/** Which actions would change some of the selected items. */
export interface SelectionFacts {
  hasUnread: boolean
  hasUnplayed: boolean
  hasUnstarred: boolean
  episodeIds: string[]
}

export interface Mute {
  id: string
  phrase: string
  /** Null is everywhere. */
  feedId: string | null
  feedTitle: string | null
  /** Null is for good. */
  endsAt: number | null
}
