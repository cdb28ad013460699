import type { CachedState } from './downloads'
import type { Strings } from './strings'

// Times are milliseconds since 1970, and paths are relative to the app's media folder.

export const AUTO_DOWNLOAD_CHOICES = ['off', 'articles', 'episodes', 'both'] as const
export type AutoDownload = (typeof AUTO_DOWNLOAD_CHOICES)[number]

export type FeedKind = 'article' | 'podcast'

export interface Feed {
  id: string
  url: string
  /** The user's name for the feed, else its own. */
  title: string
  customTitle: string | null
  siteUrl: string | null
  description: string
  imageUrl: string | null
  imagePath: string | null
  language: string | null
  kind: FeedKind
  /** Most of its items are episodes. */
  isShow: boolean
  /** Its episodes are meant to be heard from the first. */
  isSerial: boolean
  /** The next page of its archive that has not been loaded. */
  olderUrl: string | null
  /** It declares no encoding and is not UTF-8, so some of its letters are lost. */
  hasBadEncoding: boolean
  folderId: string | null
  hidden: boolean
  notify: boolean
  autoDownload: AutoDownload
  /** Keep only this many downloaded episodes; 0 keeps all. */
  keepEpisodes: number
  deleteWhenPlayed: boolean
  speed: number
  skipStartSec: number
  skipEndSec: number
  opensFullArticle: boolean
  /** Items published before this arrive read. */
  readBefore: number | null
  hasLogin: boolean
  unread: number
  unplayed: number
  /** Of the last document stored, which serves as a validator where the site gives none. */
  documentHash: string | null
  etag: string | null
  lastModified: string | null
  /** When the whole feed was last received, as opposed to a 304. */
  lastReceivedAt: number | null
  /** The average time between its recent posts. Null unless its server sends the whole feed even when nothing has changed. */
  postGapMs: number | null
  lastFetchedAt: number | null
  lastAttemptAt: number | null
  lastError: Problem | null
  failures: number
  /** The server asked not to be called before this time. */
  restUntil: number | null
  openedAt: number | null
  createdAt: number
}

export interface Folder {
  id: string
  name: string
  position: number
  collapsed: boolean
}

export type ItemKind = 'article' | 'episode'

/** An item without its text, which is stored apart so that lists stay light. */
export interface Item {
  id: string
  /** Null for a saved link. */
  feedId: string | null
  kind: ItemKind
  sourceName: string
  guid: string
  title: string
  summary: string
  link: string | null
  author: string | null
  publishedAt: number
  read: boolean
  starred: boolean
  cachedState: CachedState
  /** The episode's own file is on the device. */
  hasMedia: boolean
  /** The item's picture; for an episode without one, the show's. */
  imageUrl: string | null
  imagePath: string | null
  enclosureUrl: string | null
  enclosureType: string | null
  enclosureBytes: number | null
  durationSec: number | null
  season: number | null
  episode: number | null
  playPositionSec: number
  played: boolean
  /** How far down the page the reader stopped, from 0 to 1. 0 once finished. */
  readProgress: number
  /** The paragraph at which the reader stopped, counted from 0. */
  readPlace: number
  /** About how long its stored text takes to read. */
  readingSec: number
  /** When the position or the reading place last changed. */
  leftOffAt: number
  /** When it was last opened or played. 0 for never. */
  openedAt: number
  fetchedAt: number
}

export interface ItemBody {
  summary: string
  /** The line that stands under the headline. */
  subtitle: string | null
  /** The page where the item is discussed. */
  commentsUrl: string | null
  contentHtml: string | null
  /** What relative addresses inside `contentHtml` are resolved against. */
  baseUrl: string
  chapters: Chapter[]
  chaptersUrl: string | null
  transcriptUrl: string | null
}

export interface Chapter {
  startSec: number
  title: string
}

/** One passage of a transcript. */
export interface Cue {
  /** Null in a transcript without times. */
  startSec: number | null
  text: string
  speaker?: string
}

export interface Login {
  username: string
  password: string
}

/** What came of filling a new database from the backups on the device. */
export interface Recovery {
  /** Every file could be read to its end. */
  isWhole: boolean
  /** When the automatic backup was made, if there was one. */
  backupAt: number | null
}

/** A login and the only origin that it may be sent to. */
export interface SiteLogin extends Login {
  origin: string
  /** The login for a site that wants one too before it redirects to this one. */
  forwarder?: SiteLogin
}

/** Each has its words under `problems` in the translations. */
export type ProblemCode = keyof Strings['problems']

/** Why something failed, in a form that can be stored and shown in any language. */
export interface Problem {
  code: ProblemCode
  /** The HTTP status, or the limit that was passed (megabytes, seconds or a count). */
  value?: number
  /** The site that it came from, where that is not the one that the user would expect. */
  origin?: string
}
