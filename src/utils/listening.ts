import type { Progress, QueuedItem } from '@/src/types/playback'
import type { Item, Problem } from '@/src/types/records'

export const SKIP_SEC = 15
export const SPEEDS = [0.5, 0.75, 0.9, 1, 1.1, 1.25, 1.5, 1.75, 2] as const
export const SLEEP_MINUTES = [5, 10, 15, 30, 45, 60] as const
/** The voice says about 170 words a minute where the eye reads 230. */
const VOICE_TO_EYE = 230 / 170

export function isVideo({ enclosureType }: Pick<Item, 'enclosureType'>): boolean {
  return !!enclosureType?.startsWith('video/')
}

/** It plays, or is about to. */
export function isAudible(progress: Pick<Progress, 'state'> | null): boolean {
  return progress?.state === 'playing' || progress?.state === 'waiting'
}

/** The chapter, cue or sentence that a position falls in, or -1 before the first. */
export function indexAt(entries: readonly { startSec: number | null }[], positionSec: number): number {
  // Players land a hair before the time that they were sent to.
  return entries.findLastIndex(({ startSec }) => startSec !== null && startSec <= positionSec + 0.1)
}

/** For an article, about how long the voice will take. 0 when an episode's length is unknown. */
export function timeLeftSec({ kind, durationSec, playPositionSec, readingSec, readProgress }: Item): number {
  if (kind === 'article') return Math.round(readingSec * VOICE_TO_EYE * (1 - readProgress))
  return Math.max((durationSec ?? 0) - playPositionSec, 0)
}

/** Why an entry of Up next would not play now, or did not when its turn came. A reason that has since been met is left out. */
export function obstacleOf({ kind, hasMedia, error }: QueuedItem, isOffline: boolean): Problem | null {
  if (kind === 'article') return error
  if (hasMedia) return error?.code === 'unplayable' || error?.code === 'endedEarly' ? error : null
  if (isOffline) return { code: 'needsDownload' }
  return error?.code === 'offline' ? null : error
}
