import { Mutex } from 'async-mutex'

import { getFeed, updateFeeds } from '@/src/core/db/feeds'
import { getItem } from '@/src/core/db/items'
import { getOpenItem, setOpenItem } from '@/src/core/db/openItems'
import { recordOpened } from '@/src/core/db/states'
import { listUpNext, removeFromUpNext } from '@/src/core/db/upNext'
import type { Device, Observable, PlayerStatus } from '@/src/types/device'
import type { Item } from '@/src/types/records'
import { Failure } from '@/src/utils/failure'

import { recordFinished } from './finish'
import { createNowPlaying, isAudible, type NowPlaying, storePosition } from './nowPlaying'
import { openSession, type Session } from './session'
import { createSleepTimer, type SleepTimer } from './sleepTimer'
import { type Source, sourceOf, type SourceParts } from './sources'

export const SKIP_SEC = 15
export const SPEEDS = [0.5, 0.75, 0.9, 1, 1.1, 1.25, 1.5, 1.75, 2] as const

export interface Playback extends Observable<NowPlaying | null> {
  sleepTimer: SleepTimer
  /** Plays an episode from where it was left, or from a given time. Fails with `needsDownload` when it is out of reach. */
  play(itemId: string, fromSec?: number): Promise<void>
  pause(): Promise<void>
  /** Moves the position of any episode, in the player or not. */
  seek(item: Item, positionSec: number): Promise<void>
  skip(item: Item, seconds: number): Promise<void>
  setSpeed(feedId: string | null, speed: number): Promise<void>
  /** Empties the player, keeping the position. */
  close(): Promise<void>
}

interface Parts extends SourceParts, Pick<Device, 'audio' | 'video' | 'clock'> {
  report(error: unknown): void
}

export function isVideo(item: Item): boolean {
  return !!item.enclosureType?.startsWith('video/')
}

export async function createPlayback(parts: Parts): Promise<Playback> {
  const { db, audio, video, clock, network, report } = parts
  const now = createNowPlaying(db, clock)
  now.show(await getOpenItem(db, 'player'))
  // A command takes several steps, which a second tap or a player's event must not cut into.
  const lock = new Mutex()
  const react = (work: () => Promise<unknown>): void => void lock.runExclusive(work).catch(report)
  const sleepTimer = createSleepTimer(clock, () => react(pause))
  let session: Session | null = null

  function onStatus(status: PlayerStatus): void {
    const before = now.get()?.state
    now.follow(status).catch(report)
    // A stream that has dried up may never fail.
    if (before === 'playing' && status.buffering) react(switchToFile)
    if (before === 'paused') sleepTimer.dropIfOver()
    else sleepTimer.check()
  }

  async function open(item: Item, source: Source): Promise<void> {
    const rate = (await getFeed(db, item.feedId))?.speed ?? 1
    session?.close()
    const start = { rate, positionSec: now.get()?.positionSec ?? 0, playing: isAudible(now.get()) }
    const opened = openSession(isVideo(item) ? video : audio, source, start, {
      onStatus,
      onEnd: (outcome) => react(async () => session === opened && (outcome === 'finished' ? advance(item.id) : recover()))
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
    now.update({ state: 'failed' })
    await now.savePosition()
  }

  async function advance(finishedId: string): Promise<void> {
    session = null
    now.update({ state: 'paused', positionSec: 0 })
    await recordFinished(db, finishedId, clock.now())
    if (sleepTimer.get() === 'endOfEpisode') sleepTimer.set(null)
    else if (!sleepTimer.dropIfOver()) for (const next of await listUpNext(db)) if (await sourceOf(parts, next)) return play(next.id)
    now.show(null)
  }

  async function leaveCurrent(): Promise<void> {
    const wasOpen = session !== null
    session?.close()
    session = null
    if (wasOpen) await now.savePosition().catch(report)
  }

  async function play(itemId: string, fromSec?: number): Promise<void> {
    const item = await getItem(db, itemId)
    if (!item) return
    const source = await sourceOf(parts, item)
    if (!source) throw new Failure('needsDownload')
    if (now.get()?.itemId !== itemId) {
      await leaveCurrent()
      now.show(item)
    }
    sleepTimer.dropIfOver()
    if (fromSec !== undefined) seek(itemId, fromSec).catch(report)
    if (now.get()?.state !== 'playing') now.update({ state: 'waiting' })
    if (session?.isLocal === source.isLocal) session.setPlaying(true)
    else await open(item, source)
    await db.transaction((tx) => setOpenItem(tx, 'player', itemId).then(() => removeFromUpNext(tx, itemId)))
    await recordOpened(db, itemId, clock.now())
  }

  async function pause(): Promise<void> {
    session?.setPlaying(false)
    if (!isAudible(now.get())) return
    now.update({ state: 'paused' })
    await now.savePosition()
  }

  async function seek(itemId: string, wantedSec: number): Promise<void> {
    const positionSec = Math.max(0, wantedSec)
    if (now.get()?.itemId !== itemId) return storePosition(db, itemId, positionSec, clock.now())
    now.update({ positionSec: session?.seek(positionSec) ?? positionSec })
    await now.savePosition()
  }

  async function skip(itemId: string, seconds: number): Promise<void> {
    const item = await getItem(db, itemId)
    const isCurrent = now.get()?.itemId === itemId
    const fromSec = (isCurrent ? now.get()?.positionSec : item?.playPositionSec) ?? 0
    // A loaded file sets its own end. Until then there is only the feed's word for it.
    const lastSec = (isCurrent && session) || !item?.durationSec ? Infinity : Math.max(item.durationSec - 1, fromSec)
    await seek(itemId, Math.min(fromSec + seconds, lastSec))
  }

  async function setSpeed(feedId: string | null, wanted: number): Promise<void> {
    const speed = Math.max(SPEEDS[0], Math.min(wanted, Math.max(...SPEEDS)))
    if (now.get()?.feedId === feedId) session?.setRate(speed)
    if (feedId) await updateFeeds(db, [feedId], { speed })
  }

  async function close(): Promise<void> {
    await leaveCurrent()
    now.show(null)
    sleepTimer.set(null)
    await setOpenItem(db, 'player', null)
  }

  network.subscribe(() => react(switchToFile))
  // The lock screen and headsets can still start an episode that has been closed or left.
  for (const player of [audio, video]) player.subscribe(({ playing }) => playing && session?.player !== player && player.pause())

  return {
    get: now.get,
    subscribe: now.subscribe,
    sleepTimer,
    play: (itemId, fromSec) => lock.runExclusive(() => play(itemId, fromSec)),
    pause: () => lock.runExclusive(pause),
    seek: ({ id }, positionSec) => lock.runExclusive(() => seek(id, positionSec)),
    skip: ({ id }, seconds) => lock.runExclusive(() => skip(id, seconds)),
    setSpeed: (feedId, speed) => lock.runExclusive(() => setSpeed(feedId, speed)),
    close: () => lock.runExclusive(close)
  }
}
