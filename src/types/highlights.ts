import type { Item } from './records'

/** A passage of an item's text, or with `atSec` a bookmarked moment, whose quote is the transcript's line or empty. */
export interface Highlight {
  id: string
  itemId: string
  quote: string
  /** The words on either side, which tell the passage from the same words elsewhere. */
  prefix: string
  suffix: string
  atSec: number | null
  /** The user's note. */
  comment: string
  createdAt: number
  editedAt: number
}

/** An item with its passages in the order they were marked, and then its moments in the order they are heard. */
export interface HighlightedItem {
  item: Item
  highlights: Highlight[]
}
