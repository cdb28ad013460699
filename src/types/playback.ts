import type { Chapter, Cue, Item, Problem } from './records'

export interface SpokenSentence {
  /** Its index among the article's paragraphs, or -1 for the title. */
  paragraph: number
  text: string
  /** The words just before it in its paragraph, which may hold the same sentence twice. */
  prefix: string
  /** An estimate, at normal speed. */
  startSec: number
}

export interface Progress {
  /** `waiting` is between asking to play and hearing it, and while a stream buffers or reconnects. */
  state: 'paused' | 'waiting' | 'playing' | 'failed'
  positionSec: number
  /** 0 while unknown. */
  durationSec: number
  /** A player holds the episode, or as much of it as has arrived. */
  isLoaded?: boolean
  /** Why it failed. */
  problem?: Problem
  /** Where the voice is in an article. */
  sentence?: SpokenSentence
}

export interface NowPlaying extends Progress {
  itemId: string
  feedId: string | null
  /** The item's text is read aloud. */
  isSpoken: boolean
}

export interface QueuedItem extends Item {
  /** Why it did not play when its turn came. */
  error: Problem | null
}

export interface EpisodeGuide {
  chapters: Chapter[]
  cues: Cue[]
}

/** Minutes, or the end of what is playing. */
export type SleepChoice = number | 'endOfEpisode' | null
