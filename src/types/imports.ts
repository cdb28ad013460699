/** A feed as another app's file, or our own export, lists it. */
export interface ListedFeed {
  url: string
  title: string
  siteUrl: string | null
  folder: string | null
  playback?: { speed: number; skipStartSec: number; skipEndSec: number }
}

/** An episode that was played, begun, starred or queued in another app. */
export interface ListedEpisode {
  /** The `url` of its feed in the same file. */
  feedUrl: string
  guid: string | null
  title: string
  link: string | null
  enclosureUrl: string | null
  enclosureType: string | null
  publishedAt: number | null
  durationSec: number | null
  played: boolean
  /** Zero once it is played. */
  positionSec: number
  starred: boolean
  /** Lower is sooner. Null when it is not queued. */
  queuePosition: number | null
  /** When it was last played or marked. */
  changedAt: number | null
}

export interface ListedLink {
  url: string
  /** Empty where the file gives none. */
  title: string
  author: string | null
  savedAt: number | null
  /** Read or archived in the other app. */
  read: boolean
  /** The text that the other app kept. Not yet sanitized. */
  contentHtml: string | null
}

/** What a file holds, in its own order, repeats included. Addresses are http(s) and hold no login. */
export interface ImportFile {
  feeds: ListedFeed[]
  emptyFolders: string[]
  episodes: ListedEpisode[]
  links: ListedLink[]
  /** The name of each entry that has no usable address. Empty where it has no name either. */
  invalid: string[]
  /** The file is not UTF-8 and does not say what it is, so some of its letters are lost. */
  hasBadEncoding: boolean
}

export interface OfferedFeed extends ListedFeed {
  isSubscribed: boolean
  episodes: ListedEpisode[]
}

/** A file's contents, with each feed and link once. */
export interface ImportPreview extends Omit<ImportFile, 'episodes'> {
  feeds: OfferedFeed[]
  /** How many entries are in the library already, or repeat an earlier one. */
  duplicates: number
}

export interface ImportOptions {
  /** The name of one folder for all the new feeds, in place of the file's. */
  folder?: string
  marksOlderRead?: boolean
}

/** What the user ticked. */
export interface ImportChoice extends ImportOptions {
  feeds: OfferedFeed[]
  emptyFolders?: string[]
  links?: ListedLink[]
}

export interface ImportSummary {
  added: number
  /** Those that reached the library between the preview and the import. */
  duplicates: number
  /** How many episodes' marks were taken over. */
  episodes: number
}
