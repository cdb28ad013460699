import { isVideo } from '@/src/utils/listening'

import type { Track } from './track'

/** Where a place that the file turns out not to have is moved to, counted from the end. */
const BEFORE_END_SEC = 30
/** Playing moves the position by less than this between two statuses, and a skip by more. */
const LONGEST_STEP_SEC = 10
const LONGEST_NOTICE_SEC = 120
/** Feeds state lengths roughly, but seldom this many times too long. */
const FAR_LONGER = 4
/** The least that a second of audio takes, and the most. */
const BYTES_PER_SEC = { least: 2000, compressed: 40_000, uncompressed: 200_000 }

/** An episode's place and length. It decides when to believe what a player reports of them. */
export interface Timeline {
  get(): { positionSec: number; durationSec: number }
  seek(positionSec: number): void
  /**
   * Takes the length that a newly loaded file states, or 0. `tooShort` is something else in the episode's place, such as a host's notice.
   * `pastEnd` is a place that the episode does not have, which is given up.
   */
  load(fileSec: number): 'fits' | 'tooShort' | 'pastEnd'
  /** Follows the player, and says whether it has played into the ending that the show skips. */
  follow(positionSec: number, fileSec: number): boolean
  /** Judges sound that ran out here. After a `notice` that played in the episode's stead, the place is what it was before. */
  end(isLocal: boolean): 'whole' | 'early' | 'notice'
}

/** Whether a feed describes something far longer than a file. A size that suits the file shows that it is the stated length that is wrong. */
function promisesMore({ item, durationSec }: Track, fileSec: number): boolean {
  const bytesPerSec = isVideo(item) ? 0 : (item.enclosureBytes ?? 0) / fileSec
  // Feeds that do not know the size give 0, 1 or the like.
  const sizeSuits = bytesPerSec > BYTES_PER_SEC.least && bytesPerSec <= BYTES_PER_SEC.compressed
  return durationSec > 0 ? durationSec > fileSec * FAR_LONGER && !sizeSuits : bytesPerSec > BYTES_PER_SEC.uncompressed
}

export function createTimeline(track: Track, onMeasured: (durationSec: number) => void): Timeline {
  const { skipStartSec, skipEndSec } = track
  let { positionSec, measuredSec } = track
  let isUntouched = positionSec === 0
  /** The loaded file stated a length that is believed. */
  let isLengthKnown = false
  /** The place before a seek that no file has yet been seen to reach. */
  let soughtFromSec: number | null = null
  /** While the loaded file seems to be a notice, the episode's own place. */
  let ownPlaceSec: number | null = null

  const durationSec = (): number => measuredSec || track.durationSec
  /** A trailer is not cut by times that were chosen for whole episodes. */
  const hasRoomToSkip = (): boolean => isLengthKnown && skipStartSec + skipEndSec < measuredSec / 2

  function measure(fileSec: number): void {
    if (Math.round(fileSec) !== Math.round(measuredSec)) onMeasured(Math.round(fileSec))
    measuredSec = fileSec
  }

  return {
    get: () => ({ positionSec, durationSec: durationSec() }),

    seek(targetSec) {
      if (!isLengthKnown) soughtFromSec ??= positionSec
      isUntouched = false
      // A player sent to the very end finishes even while paused.
      positionSec = Math.max(0, isLengthKnown ? Math.min(targetSec, measuredSec - 1) : targetSec)
    },

    load(fileSec) {
      const heardToSec = Math.min(soughtFromSec ?? positionSec, positionSec)
      const isShort = fileSec > 0 && fileSec <= LONGEST_NOTICE_SEC
      isLengthKnown = fileSec > Math.max(measuredSec, heardToSec) / 2 && !(isShort && !measuredSec && promisesMore(track, fileSec))
      // It is played all the same, since it may say what is wrong, or be a trailer that its feed describes badly.
      ownPlaceSec = isShort && !isLengthKnown ? (ownPlaceSec ?? heardToSec) : null
      if (isLengthKnown) measure(fileSec)
      if (isUntouched && hasRoomToSkip()) positionSec = skipStartSec
      isUntouched = false
      if (fileSec === 0) return 'fits'
      soughtFromSec = null
      // The app was closed between the last sound and recording it.
      if (isLengthKnown && heardToSec >= fileSec && positionSec < fileSec + 1) positionSec = fileSec - 1
      if (positionSec < fileSec) return 'fits'
      if (!isLengthKnown) return 'tooShort'
      positionSec = heardToSec < fileSec ? heardToSec : Math.max(0, fileSec - BEFORE_END_SEC)
      return 'pastEnd'
    },

    follow(reachedSec, fileSec) {
      const fromSec = positionSec
      positionSec = reachedSec
      if (reachedSec > fromSec) soughtFromSec = null
      // Players correct an estimated length as they go. One that first learns of it now has only met the end of its bytes.
      if (isLengthKnown && fileSec > measuredSec / 2) measure(fileSec)
      const endingSec = measuredSec - skipEndSec
      return skipEndSec > 0 && hasRoomToSkip() && fromSec < endingSec && reachedSec >= endingSec && reachedSec - fromSec < LONGEST_STEP_SEC
    },

    end(isLocal) {
      if (ownPlaceSec !== null) {
        positionSec = ownPlaceSec
        return 'notice'
      }
      if (soughtFromSec !== null) return 'early'
      // A feed's length is rough. A file's is an estimate too, and in a download nothing else can explain a small gap.
      const margin = !isLengthKnown ? 0.1 : isLocal ? 0.5 : 0.02
      return durationSec() - positionSec <= Math.max(5, durationSec() * margin) ? 'whole' : 'early'
    }
  }
}
