import type { Db } from '@/src/core/db/database'
import type { Clock, Observable } from '@/src/types/device'
import type { NowPlaying, Progress } from '@/src/types/playback'
import { isAudible } from '@/src/utils/listening'
import { createStore } from '@/src/utils/observable'

import { savePlace, type Track } from './track'

const SAVE_EVERY_SEC = 3

interface NowPlayingStore extends Observable<NowPlaying | null> {
  /** What is in the player, at its present place. */
  track(): Track | null
  /** Puts a track in the player, paused at its place, or empties the player. */
  show(track: Track | null): void
  /** Takes over what a session reports, and saves the place as often as is needed. */
  follow(progress: Progress): Promise<void>
  save(): Promise<void>
}

export function createNowPlaying(db: Db, clock: Clock): NowPlayingStore {
  const { get, set, subscribe } = createStore<NowPlaying | null>(null)
  let track: Track | null = null
  let savedSec = 0

  function publish(progress: Progress): void {
    set(track && { itemId: track.item.id, feedId: track.item.feedId, isSpoken: !!track.script, ...progress })
  }

  async function save(): Promise<void> {
    if (!track) return
    savedSec = track.positionSec
    track = { ...track, leftOffAt: clock.now() }
    await savePlace(db, track, savedSec, track.leftOffAt)
  }

  return {
    get,
    subscribe,
    save,
    track: () => track,
    show(shown) {
      track = shown
      savedSec = shown?.positionSec ?? 0
      publish({ state: 'paused', positionSec: savedSec, durationSec: shown?.durationSec ?? 0 })
    },
    async follow(progress) {
      const hasStopped = isAudible(get()) && !isAudible(progress)
      track &&= { ...track, positionSec: progress.positionSec, durationSec: progress.durationSec }
      publish(progress)
      if (hasStopped || Math.abs(progress.positionSec - savedSec) >= SAVE_EVERY_SEC) await save()
    }
  }
}
