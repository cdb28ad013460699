import { Mutex } from 'async-mutex'

import { updateFeeds } from '@/src/core/db/feeds'
import { getItem } from '@/src/core/db/items'
import { getOpenItem, setOpenItem } from '@/src/core/db/openItems'
import { unplayedAfter } from '@/src/core/db/shows'
import { recordOpened } from '@/src/core/db/states'
import { putFirstInUpNext, removeFromUpNext } from '@/src/core/db/upNext'
import type { Device, MediaPlayer, Observable, PlayerStatus } from '@/src/types/device'
import type { Marked } from '@/src/types/marks'
import type { NowPlaying, Progress } from '@/src/types/playback'
import type { Item, Problem } from '@/src/types/records'
import { Failure } from '@/src/utils/failure'
import { isAudible, SPEEDS } from '@/src/utils/listening'
import { MINUTE } from '@/src/utils/time'

import { type EpisodeParts, openEpisode } from './episodeSession'
import type { EpisodeExtras } from './extras'
import { createNowPlaying } from './nowPlaying'
import { type Script, startOfParagraph } from './script'
import type { Session } from './session'
import { createSleepTimer, type SleepTimer } from './sleepTimer'
import { obstacleTo } from './sources'
import { openSpeech } from './speechSession'
import { recordFinished, savePlace, type Track, trackOf, type TrackParts } from './track'
import { createUpNext } from './upNext'

const LONG_PAUSE = 5 * MINUTE
const REWIND_SEC = 5
const MOST_QUEUED_AT_ONCE = 50

export interface Playback extends Observable<NowPlaying | null> {
  sleepTimer: SleepTimer
  /** Plays an episode, or reads an article aloud, from where it was left or from a given time. Fails when it is out of reach. */
  play(itemId: string, fromSec?: number): Promise<void>
  /** Plays an episode, and puts the unplayed ones that followed it first in Up next. Gives what undoes that, if there were any. */
  playFromHere(item: Pick<Item, 'id' | 'feedId'>): Promise<(() => Promise<void>) | null>
  /** Reads any item's text aloud, from a paragraph or else from its place. */
  readAloud(itemId: string, fromParagraph?: number): Promise<void>
  pause(): Promise<void>
  /** Leaves what is playing, with its place kept, for the next in Up next. */
  next(): Promise<void>
  /** Moves the place of any item, in the player or not. */
  seek(item: Pick<Item, 'id'>, positionSec: number): Promise<void>
  skip(item: Pick<Item, 'id'>, seconds: number): Promise<void>
  /** Sets a show's speed, or with null that of the voice and of episodes without a show. */
  setSpeed(feedId: string | null, speed: number): Promise<void>
  /** What the voice says, or would say, for an item. */
  scriptOf(itemId: string): Promise<Script | null>
  /** Empties the player, keeping the place. */
  close(): Promise<void>
  /** Makes a change to items' places, with the player closed if it holds one of them, since it would save its own. Undo brings it back. */
  closeFor(itemIds: string[], change: () => Promise<Marked>): Promise<Marked>
}

interface Parts extends EpisodeParts, Omit<TrackParts, 'db'>, Pick<Device, 'speech'> {
  extras: EpisodeExtras
}

export async function createPlayback(parts: Parts): Promise<Playback> {
  const { db, audio, video, clock, settings, extras, report } = parts
  const now = createNowPlaying(db, clock)
  const upNext = createUpNext(parts)
  // A command takes several steps, which a second tap or a player's event must not cut into.
  const lock = new Mutex()
  const react = (work: () => Promise<unknown>): void => void lock.runExclusive(work).catch(report)
  const sleepTimer = createSleepTimer(clock, () => react(pause))
  let session: Session | null = null
  let lastHeard: Session | null = null
  /** Up next chose what is in the player, and nothing of it has been heard yet. */
  let isAutoStarting = false
  let isPausedOnPurpose = false

  async function loadTrack(itemId: string, isSpoken?: boolean): Promise<Track | null> {
    const item = await getItem(db, itemId)
    return item && trackOf(parts, item, isSpoken)
  }

  function noteHeard({ itemId, feedId, isSpoken }: NowPlaying): void {
    isAutoStarting = false
    upNext.noteHeard(itemId)
    // With its transcript stored, a search finds what was heard.
    if (session !== lastHeard && !isSpoken) extras.load({ id: itemId, feedId }, true).catch(report)
    lastHeard = session
  }

  function onProgress(progress: Progress): void {
    const before = now.get()
    if (!before) return
    now.follow(progress).catch(report)
    if (before.state === 'playing' && progress.state === 'playing' && progress.positionSec > before.positionSec) {
      noteHeard(before)
    }
    if (progress.problem && (isAutoStarting || progress.problem.code === 'needsScreen')) {
      const failed = session
      isAutoStarting = false
      upNext.passOver(before.itemId, progress.problem)
      react(async () => {
        // An episode that is being fetched is waited for. Going on could start a download for every entry.
        const isOnItsWay = progress.problem?.code === 'downloadFirst' && !(await parts.downloads.reasonToWait())
        if (session === failed && !isPausedOnPurpose && !isOnItsWay) await playNext()
      })
    }
    if (before.state !== 'paused') sleepTimer.check()
    else if (isAudible(progress)) {
      isPausedOnPurpose = false
      sleepTimer.dropIfOver()
    }
  }

  function openSession(track: Track): Session {
    const events = { onProgress, onFinish: () => react(() => finish(track, opened)) }
    const opened = track.script ? openSpeech(parts, track, track.script, events) : openEpisode(parts, track, events)
    // The lock screen cannot control the voice, so its buttons are removed.
    if (track.script) audio.dismiss()
    return opened
  }

  async function leave(): Promise<void> {
    const wasAudible = isAudible(now.get())
    session?.close()
    session = null
    video.dismiss()
    if (wasAudible) await now.save().catch(report)
  }

  async function start(wanted: Track, fromSec?: number, isChosenByUpNext = false): Promise<void> {
    const current = now.track()
    const isSame = current?.item.id === wanted.item.id && current.script?.durationSec === wanted.script?.durationSec
    // A stream that is loaded may have all that it needs.
    const obstacle = isSame && session?.player() ? null : await obstacleTo(parts, wanted.item, !!wanted.script)
    if (obstacle) throw new Failure(obstacle.code)
    if (wanted.measuredSec > 0 && (fromSec ?? 0) >= wanted.measuredSec) throw new Failure('pastEnd')

    const { positionSec, leftOffAt } = (isSame && now.track()) || wanted
    const isLongPause = !wanted.script && positionSec > 0 && leftOffAt > 0 && clock.now() - leftOffAt >= LONG_PAUSE
    if (!isSame) {
      await leave()
      now.show(wanted)
    }
    const startSec = fromSec ?? (isLongPause && !isAudible(now.get()) ? positionSec - REWIND_SEC : undefined)
    isAutoStarting = isChosenByUpNext
    session ??= openSession({ ...wanted, positionSec })
    if (startSec !== undefined) session.seek(startSec)
    session.play()
    await setOpenItem(db, 'player', wanted.item.id)
    await recordOpened(db, wanted.item.id, clock.now())
  }

  async function play(itemId: string, fromSec?: number): Promise<void> {
    const track = await loadTrack(itemId)
    if (track) await start(track, fromSec)
  }

  async function playFromHere(item: Pick<Item, 'id' | 'feedId'>): ReturnType<Playback['playFromHere']> {
    await play(item.id)
    const following = await unplayedAfter(db, item, MOST_QUEUED_AT_ONCE)
    return following.length > 0 ? putFirstInUpNext(db, following) : null
  }

  async function readAloud(itemId: string, fromParagraph?: number): Promise<void> {
    const track = await loadTrack(itemId, true)
    if (track?.script) await start(track, fromParagraph === undefined ? undefined : startOfParagraph(track.script, fromParagraph))
  }

  /** Gives the reason when there are entries and none can play. */
  async function playNext(): Promise<{ item?: Item; problem?: Problem }> {
    const choice = await upNext.choose(now.get()?.itemId)
    if (choice.item) await start(await trackOf(parts, choice.item), undefined, true)
    return choice
  }

  async function finish(track: Track, finished: Session): Promise<void> {
    const isCurrent = session === finished
    if (isCurrent) {
      session = null
      now.show({ ...track, positionSec: 0 })
    }
    await db.transaction(async (tx) => {
      await recordFinished(tx, track, clock.now())
      if (isCurrent) await setOpenItem(tx, 'player', null)
    })
    if (!isCurrent) return
    const isSleepDue = sleepTimer.get()?.choice === 'endOfEpisode' || sleepTimer.dropIfOver()
    const { item, problem } = isSleepDue || isPausedOnPurpose ? {} : await playNext()
    if (!item) await close()
    if (problem) throw new Failure(problem.code)
  }

  async function next(): Promise<void> {
    const leftId = now.get()?.itemId
    upNext.startAfresh()
    const { item, problem } = await playNext()
    if (problem) throw new Failure(problem.code)
    if (item && leftId) await removeFromUpNext(db, leftId)
  }

  async function pause(): Promise<void> {
    isPausedOnPurpose = true
    session?.pause()
    await db.drain()
  }

  async function moveTo(itemId: string, target: (track: Track) => number): Promise<void> {
    const isCurrent = now.get()?.itemId === itemId
    const track = isCurrent ? now.track() : await loadTrack(itemId)
    if (!track) return
    const positionSec = Math.max(0, target(track))
    if (!isCurrent) return savePlace(db, track, positionSec, clock.now())
    if (session) session.seek(positionSec)
    else now.show({ ...track, positionSec })
    await now.save()
  }

  function skip(itemId: string, seconds: number): Promise<void> {
    return moveTo(itemId, ({ positionSec, durationSec }) =>
      Math.min(positionSec + seconds, durationSec > positionSec ? Math.max(durationSec - 1, positionSec) : Infinity)
    )
  }

  async function setSpeed(feedId: string | null, wanted: number): Promise<void> {
    const speed = Math.max(SPEEDS[0], Math.min(wanted, Math.max(...SPEEDS)))
    const current = now.get()
    if (current && (current.isSpoken ? null : current.feedId) === feedId) session?.setRate(speed)
    await (feedId ? updateFeeds(db, [feedId], { speed }) : settings.update({ speechSpeed: speed }))
  }

  async function close(): Promise<void> {
    await leave()
    now.show(null)
    sleepTimer.set(null)
    audio.dismiss()
    await setOpenItem(db, 'player', null)
  }

  /** Puts an item back in the player, paused, unless something else has been started. */
  async function reopen({ itemId, isSpoken }: NowPlaying): Promise<void> {
    const track = !now.get() && (await loadTrack(itemId, isSpoken))
    if (!track) return
    now.show(track)
    await setOpenItem(db, 'player', itemId)
  }

  async function closeFor(itemIds: string[], change: () => Promise<Marked>): Promise<Marked> {
    const closed = now.get()
    if (!closed || !itemIds.includes(closed.itemId)) return change()
    await close()
    const { count, undo } = await change()
    return { count, undo: () => undo().then(() => lock.runExclusive(() => reopen(closed))) }
  }

  /** A headset or the lock screen acts on the player directly, even on one whose episode has been left. */
  function onRemote(player: MediaPlayer, { playing, command }: PlayerStatus): void {
    const current = now.get()
    if ((playing || command === 'play') && session?.player() !== player) player.pause()
    if (command && current && !current.isSpoken) react(() => (command === 'play' ? play(current.itemId) : pause()))
  }

  for (const player of [audio, video]) player.subscribe((status) => onRemote(player, status))
  const lastPlayed = await getOpenItem(db, 'player')
  now.show(lastPlayed && (await trackOf(parts, lastPlayed)))

  return {
    get: now.get,
    subscribe: now.subscribe,
    sleepTimer,
    play: (itemId, fromSec) => lock.runExclusive(() => play(itemId, fromSec)),
    playFromHere: (item) => lock.runExclusive(() => playFromHere(item)),
    readAloud: (itemId, fromParagraph) => lock.runExclusive(() => readAloud(itemId, fromParagraph)),
    pause: () => lock.runExclusive(pause),
    next: () => lock.runExclusive(next),
    seek: ({ id }, positionSec) => lock.runExclusive(() => moveTo(id, () => positionSec)),
    skip: ({ id }, seconds) => lock.runExclusive(() => skip(id, seconds)),
    setSpeed: (feedId, speed) => lock.runExclusive(() => setSpeed(feedId, speed)),
    scriptOf: async (itemId) => (now.get()?.itemId === itemId && now.track()?.script) || ((await loadTrack(itemId, true))?.script ?? null),
    close: () => lock.runExclusive(close),
    closeFor: (itemIds, change) => lock.runExclusive(() => closeFor(itemIds, change))
  }
}
