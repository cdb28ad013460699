import type { Db } from '@/src/core/db/database'
import { setItemState } from '@/src/core/db/states'
import type { Clock, Observable, PlayerStatus } from '@/src/types/device'
import type { Item } from '@/src/types/records'
import { createStore } from '@/src/utils/observable'

const SAVE_EVERY_SEC = 3

export interface NowPlaying {
  itemId: string
  feedId: string | null
  /** `waiting` is between asking to play and hearing it, and while a stream buffers. */
  state: 'paused' | 'waiting' | 'playing' | 'failed'
  positionSec: number
  durationSec: number
}

interface NowPlayingStore extends Observable<NowPlaying | null> {
  /** Puts an episode in the player, paused where it was left, or empties the player. */
  show(item: Item | null): void
  update(change: Partial<NowPlaying>): void
  /** Takes over what a player reports, and saves it as often as is needed. */
  follow(status: PlayerStatus): Promise<void>
  savePosition(): Promise<void>
}

export function isAudible(now: NowPlaying | null): boolean {
  return now?.state === 'playing' || now?.state === 'waiting'
}

export function storePosition(db: Db, itemId: string, positionSec: number, leftOffAt: number): Promise<void> {
  return setItemState(db, [itemId], { playPositionSec: Math.floor(positionSec), leftOffAt })
}

export function createNowPlaying(db: Db, clock: Clock): NowPlayingStore {
  const { get, set, subscribe } = createStore<NowPlaying | null>(null)
  let savedSec = 0

  function show(item: Item | null): void {
    savedSec = item?.playPositionSec ?? 0
    set(item && { itemId: item.id, feedId: item.feedId, state: 'paused', positionSec: savedSec, durationSec: item.durationSec ?? 0 })
  }

  function update(change: Partial<NowPlaying>): void {
    const current = get()
    if (current) set({ ...current, ...change })
  }

  async function savePosition(): Promise<void> {
    const current = get()
    if (!current) return
    savedSec = current.positionSec
    await storePosition(db, current.itemId, savedSec, clock.now())
  }

  async function follow({ playing, buffering, positionSec, durationSec }: PlayerStatus): Promise<void> {
    const before = get()
    if (!before) return
    // The lock screen plays and pauses without asking, so the player has the last word.
    const state = buffering && (playing || isAudible(before)) ? 'waiting' : playing ? 'playing' : 'paused'
    update({ state, positionSec, durationSec: durationSec || before.durationSec })

    const hasStopped = state === 'paused' && before.state !== 'paused'
    if (hasStopped || Math.abs(positionSec - savedSec) >= SAVE_EVERY_SEC) await savePosition()
    const fileDurationSec = Math.round(durationSec)
    if (fileDurationSec > 0 && fileDurationSec !== Math.round(before.durationSec))
      await setItemState(db, [before.itemId], { fileDurationSec })
  }

  return { get, subscribe, show, update, follow, savePosition }
}
