import type { ReaderFont } from './settings'

// What the app and the script in the Reader's page say to each other. Lengths are in points.

export interface PageLook {
  colors: Record<'background' | 'text' | 'muted' | 'accent' | 'onAccent' | 'tonal' | 'onTonal' | 'raised' | 'rule' | 'highlight', string>
  dark: boolean
  textSize: number
  lineHeight: number
  font: ReaderFont
  direction: 'ltr' | 'rtl'
  /** How much of the page the bars can cover. */
  insets: { top: number; bottom: number }
}

export interface ReadingPlace {
  /** An index into `paragraphsOf`. */
  paragraph: number
  /** How far down the page this is. It is 0 until the reader has really begun, and 1 with the end in view. */
  progress: number
}

/** Some of an article's words. Those on either side tell it from the same words elsewhere. */
export interface Passage {
  quote: string
  prefix: string
  suffix: string
}

export type MarkKind = 'spoken' | 'highlight'

export interface PageMark extends Passage {
  id: string
  /** Where to look. The whole of this paragraph is marked if the words are not in it. */
  paragraph?: number
}

export type PageIcon = 'comment' | 'info' | 'offline' | 'pause' | 'play' | 'retry' | 'text'

export interface PageButton {
  id: string
  icon: PageIcon
  label: string
  isMain?: boolean
  isBusy?: boolean
}

/** What the app itself has to say and to offer, above or below the text. */
export interface PageOffer {
  note?: { icon: PageIcon; text: string; detail?: string }
  buttons: PageButton[]
}

export type MessageToPage =
  | { type: 'look'; css: string }
  | { type: 'offers'; above: PageOffer; below: PageOffer }
  /** Replaces the marks of one kind. The page follows the spoken one. */
  | { type: 'marks'; kind: MarkKind; marks: PageMark[] }
  /** Shows the page, at a mark if there is one with this id, and otherwise at the place. */
  | { type: 'start'; place: ReadingPlace; markId?: string }
  /** The answer to `pictureWanted`: an address or a `data:` URI, or null when it cannot be had. */
  | { type: 'picture'; index: number; source: string | null }
  | { type: 'retryPictures' }
  /** Also brings the bars back. */
  | { type: 'deselect' }

/** The top and bottom of a stretch of the screen. */
export type Band = [top: number, bottom: number]

export interface TappedPicture {
  index: number
  width: number
  height: number
  caption: string
  link: string | null
}

export type MessageFromPage =
  | { type: 'ready' }
  | { type: 'scroll'; isPastHeadline: boolean; isReadingOn: boolean }
  /** The reader has scrolled here. */
  | { type: 'place'; place: ReadingPlace }
  /** Where a sideways drag belongs to the page. */
  | { type: 'bands'; bands: Band[] }
  | { type: 'linkTapped'; url: string }
  | { type: 'linkHeld'; url: string; label: string }
  | { type: 'pictureWanted'; index: number }
  | { type: 'pictureTapped'; picture: TappedPicture }
  | { type: 'buttonTapped'; id: string }
  | { type: 'markTapped'; id: string }
  | { type: 'selection'; passage: Passage | null }
  | { type: 'arrowKey'; side: 'left' | 'right' }
