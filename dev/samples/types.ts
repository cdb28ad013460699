import type { SampleFeed } from './addresses'

/** Pictures and recordings are named by their files in the media folder. */
export interface Entry {
  slug: string
  title: string
  byline: string
  hoursOld: number
  summary: string
  picture?: string
  /** HTML, with addresses relative to the entry's own page. */
  body: string
  episode?: Episode
}

export interface Episode {
  file: string
  season: number
  number: number
  /** What is said, chapter by chapter. */
  script: { title: string; lines: string[] }[]
  chapters?: 'json' | 'podlove'
  transcript?: 'vtt' | 'srt' | 'json'
}

export interface Publication {
  description: string
  artwork?: string
  format: 'atom' | 'rss'
  /** The feed leaves the bodies to the pages. */
  teasers?: boolean
  entries: Entry[]
}

/** A publication as one copy of the site serves it. */
export interface Edition extends Publication {
  name: SampleFeed
  title: string
  language: string
  /** The address of the copy, without a final slash. */
  root: string
  entries: DatedEntry[]
}

export interface DatedEntry extends Entry {
  date: Date
}
