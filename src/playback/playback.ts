import { Mutex } from 'async-mutex'

import { getFeed, updateFeeds } from '@/src/db/feeds'
import { getItem, getOpenItem, setItemState, setOpenItem } from '@/src/db/items'
import { listUpNext, removeFromUpNext } from '@/src/db/upNext'
import type { Device, Observable, PlayerStatus } from '@/src/types/device'
import type { Item } from '@/src/types/records'
import { Failure } from '@/src/utils/failure'
import { createStore } from '@/src/utils/observable'

import { recordFinished } from './finish'
import { openSession, type Session } from './session'
import { createSleepTimer, type SleepTimer } from './sleepTimer'
import { type Source, sourceOf, type SourceParts } from './sources'

export const SKIP_SEC = 15
export const SPEEDS = [0.5, 0.75, 0.9, 1, 1.1, 1.25, 1.5, 1.75, 2] as const
const SAVE_EVERY_SEC = 3

export interface NowPlaying {
  itemId: string
  feedId: string
  /** `waiting` is between asking to play and hearing it, and while a stream buffers. */
  state: 'paused' | 'waiting' | 'playing' | 'failed'
  positionSec: number
  durationSec: number
}

export interface Playback extends Observable<NowPlaying | null> {
  sleepTimer: SleepTimer
  /** Plays an episode from where it was left, or from a given time. Fails with `needsDownload` when it is out of reach. */
  play(itemId: string, fromSec?: number): Promise<void>
  pause(): Promise<void>
  /** Moves the position of any episode, in the player or not. */
  seek(item: Item, positionSec: number): Promise<void>
  skip(item: Item, seconds: number): Promise<void>
  setSpeed(feedId: string, speed: number): Promise<void>
  /** Empties the player, keeping the position. */
  close(): Promise<void>
}

interface Parts extends SourceParts, Pick<Device, 'audio' | 'video' | 'clock'> {
  report(error: unknown): void
}

export function isVideo(item: Item): boolean {
  return !!item.enclosureType?.startsWith('video/')
}

export function isAudible(now: NowPlaying | null): boolean {
  return now?.state === 'playing' || now?.state === 'waiting'
}

function pausedAt({ id, feedId, playPositionSec, durationSec }: Item): NowPlaying {
  return { itemId: id, feedId, state: 'paused', positionSec: playPositionSec, durationSec: durationSec ?? 0 }
}

export async function createPlayback(parts: Parts): Promise<Playback> {
  const { db, audio, video, clock, network, report } = parts
  const lastOpen = await getOpenItem(db, 'player')
  const now = createStore(lastOpen && pausedAt(lastOpen))
  const sleepTimer = createSleepTimer(clock, () => void pause().catch(report))
  // Changing episode takes several steps, which a second tap must not cut into.
  const changing = new Mutex()
  let session: Session | null = null
  let savedSec = 0

  function update(change: Partial<NowPlaying>): void {
    const current = now.get()
    if (current) now.set({ ...current, ...change })
  }

  async function savePosition(): Promise<void> {
    const current = now.get()
    if (!current) return
    savedSec = current.positionSec
    await setItemState(db, [current.itemId], { playPositionSec: Math.floor(savedSec), leftOffAt: clock.now() })
  }

  function onStatus({ playing, buffering, positionSec, durationSec }: PlayerStatus): void {
    const before = now.get()
    if (!before) return
    // The lock screen plays and pauses without asking, so the player has the last word.
    const state = buffering && (playing || isAudible(before)) ? 'waiting' : playing ? 'playing' : 'paused'
    update({ state, positionSec, durationSec: durationSec || before.durationSec })

    if (durationSec > 0 && Math.round(durationSec) !== Math.round(before.durationSec)) {
      setItemState(db, [before.itemId], { fileDurationSec: Math.round(durationSec) }).catch(report)
    }
    const hasStopped = state === 'paused' && before.state !== 'paused'
    if (hasStopped || Math.abs(positionSec - savedSec) >= SAVE_EVERY_SEC) savePosition().catch(report)
    if (before.state === 'paused') sleepTimer.dropIfOver()
    else sleepTimer.check()
  }

  async function open(item: Item, source: Source): Promise<void> {
    const rate = (await getFeed(db, item.feedId))?.speed ?? 1
    session?.close()
    const start = { rate, positionSec: now.get()?.positionSec ?? 0, playing: isAudible(now.get()) }
    const opened = openSession(isVideo(item) ? video : audio, source, start, {
      onStatus,
      onEnd: (outcome) =>
        void changing.runExclusive(async () => session === opened && (outcome === 'finished' ? advance(item.id) : recover())).catch(report)
    })
    session = opened
  }

  /** Leaves the stream for the file, if the episode has been downloaded meanwhile. */
  async function switchToFile(): Promise<boolean> {
    const current = now.get()
    const item = current && session?.isLocal === false ? await getItem(db, current.itemId) : null
    const source = item && (await sourceOf(parts, item))
    if (item && source?.isLocal) await open(item, source)
    return !!source?.isLocal
  }

  async function recover(): Promise<void> {
    if (await switchToFile()) return
    session = null
    update({ state: 'failed' })
    await savePosition()
  }

  async function advance(finishedId: string): Promise<void> {
    session = null
    update({ state: 'paused', positionSec: 0 })
    await recordFinished(db, finishedId)
    if (sleepTimer.get() === 'endOfEpisode') sleepTimer.set(null)
    else for (const next of await listUpNext(db)) if (await sourceOf(parts, next)) return play(next.id)
    now.set(null)
  }

  async function leaveCurrent(): Promise<void> {
    const wasOpen = session !== null
    session?.close()
    session = null
    if (wasOpen) await savePosition().catch(report)
  }

  async function play(itemId: string, fromSec?: number): Promise<void> {
    const item = await getItem(db, itemId)
    if (!item) return
    const source = await sourceOf(parts, item)
    if (!source) throw new Failure('needsDownload')
    if (now.get()?.itemId !== itemId) {
      await leaveCurrent()
      now.set(pausedAt(item))
      savedSec = item.playPositionSec
    }
    sleepTimer.dropIfOver()
    if (fromSec !== undefined) seek(item, fromSec).catch(report)
    if (now.get()?.state !== 'playing') update({ state: 'waiting' })
    if (session?.isLocal === source.isLocal) session.setPlaying(true)
    else await open(item, source)
    await db.transaction((tx) => setOpenItem(tx, 'player', itemId).then(() => removeFromUpNext(tx, itemId)))
  }

  async function pause(): Promise<void> {
    if (!isAudible(now.get())) return
    session?.setPlaying(false)
    update({ state: 'paused' })
    await savePosition()
  }

  async function seek(item: Item, wantedSec: number): Promise<void> {
    const current = now.get()
    // Until the file is loaded the duration is only the feed's word, and no reason to stop short.
    const endSec = current?.itemId === item.id && session ? current.durationSec || Infinity : Infinity
    const positionSec = Math.max(0, Math.min(wantedSec, endSec))
    if (current?.itemId !== item.id)
      return setItemState(db, [item.id], { playPositionSec: Math.floor(positionSec), leftOffAt: clock.now() })
    session?.seek(positionSec)
    update({ positionSec })
    await savePosition()
  }

  network.subscribe(() => void changing.runExclusive(switchToFile).catch(report))

  return {
    get: now.get,
    subscribe: now.subscribe,
    sleepTimer,
    pause,
    seek,
    play: (itemId, fromSec) => changing.runExclusive(() => play(itemId, fromSec)),
    skip(item, seconds) {
      const current = now.get()
      return seek(item, (current?.itemId === item.id ? current.positionSec : item.playPositionSec) + seconds)
    },
    async setSpeed(feedId, wanted) {
      const speed = Math.max(SPEEDS[0], Math.min(wanted, Math.max(...SPEEDS)))
      if (now.get()?.feedId === feedId) session?.setRate(speed)
      await updateFeeds(db, [feedId], { speed })
    },
    close: () =>
      changing.runExclusive(async () => {
        await leaveCurrent()
        now.set(null)
        sleepTimer.set(null)
        await setOpenItem(db, 'player', null)
      })
  }
}
