import type { MediaPlayer, PlayerStatus } from '@/src/types/device'

import type { Source } from './sources'

/** A position has to gain this much to count as sound, since a player that starts again repeats a moment. */
const LEAST_GAIN_SEC = 0.2
/** A player that is this near the start, after it was sent well past it, could not seek. */
const START_SEC = 5

/** One file or stream in one player. It never tries again: any outcome closes it. */
export interface LoadedSource {
  player: MediaPlayer
  source: Source
  isReady(): boolean
  setPlaying(playing: boolean): void
  seek(positionSec: number): void
  setRate(rate: number): void
  close(): void
}

/** `ended` only says that the sound ran out. Players say the same of a stream that was cut off. */
export type Outcome = 'ended' | 'broken' | 'unseekable'

export interface SourceStatus {
  state: 'paused' | 'waiting' | 'playing'
  positionSec: number
  durationSec: number
  /** The position has moved on since the last status. No flag of a player proves that there is sound. */
  isHeard: boolean
}

interface SourceEvents {
  /** Takes the file's length, or 0 if it states none, and gives the position to start from. */
  onLoad(durationSec: number): number
  /** Only positions that can be trusted come here: none from a player that is loading or seeking. */
  onStatus(status: SourceStatus): void
  onEnd(outcome: Outcome): void
}

export function loadSource(
  player: MediaPlayer,
  source: Source,
  start: { rate: number; playing: boolean },
  events: SourceEvents
): LoadedSource {
  const wanted = { ...start }
  let phase: 'loading' | 'resuming' | 'ready' | 'closed' = 'loading'
  let positionSec = 0
  let heardSec = 0
  let pendingSeeks = 0
  let hasArrived = true
  let hasStarted = false
  let wasPlaying = false

  function close(): void {
    if (phase === 'closed') return
    phase = 'closed'
    unsubscribe()
    player.pause()
  }

  function end(outcome: Outcome): void {
    if (phase === 'closed') return
    close()
    events.onEnd(outcome)
  }

  async function seek(targetSec: number): Promise<void> {
    positionSec = heardSec = targetSec
    pendingSeeks++
    await player.seek(targetSec).catch(() => end('broken'))
    pendingSeeks--
  }

  function setPlaying(playing: boolean): void {
    wanted.playing = playing
    hasStarted = wasPlaying
    // The lock screen may have started a player that is not yet at its place.
    if (playing && phase === 'ready') player.play()
    else player.pause()
  }

  async function resume(durationSec: number): Promise<void> {
    phase = 'resuming'
    const startSec = events.onLoad(durationSec)
    hasArrived = startSec < 2 * START_SEC
    if (phase === 'resuming' && startSec > 0) await seek(startSec)
    if (phase !== 'resuming') return
    phase = 'ready'
    player.setRate(wanted.rate)
    if (wanted.playing) player.play()
  }

  function follow({ loaded, playing, buffering, positionSec: reportedSec, durationSec }: PlayerStatus): void {
    // A call or another app stops the player without asking, so the player has the last word.
    if (playing && !wasPlaying) wanted.playing = hasStarted = true
    else if (!playing && !buffering && hasStarted) wanted.playing = false
    wasPlaying = playing
    if (pendingSeeks > 0) return

    hasArrived ||= reportedSec > START_SEC || positionSec < 2 * START_SEC
    if (!hasArrived && playing && reportedSec > 1) return end('unseekable')
    // Zero is also what a player says when it has lost its source.
    if (loaded && hasArrived && reportedSec > 0) positionSec = reportedSec
    const isHeard = playing && (positionSec > heardSec + LEAST_GAIN_SEC || positionSec < heardSec - START_SEC)
    if (isHeard) heardSec = positionSec
    const state = !wanted.playing ? 'paused' : playing && !buffering ? 'playing' : 'waiting'
    events.onStatus({ state, positionSec, durationSec, isHeard })
  }

  const unsubscribe = player.subscribe((status) => {
    if (status.failed) end('broken')
    else if (phase === 'loading' && status.loaded) void resume(status.durationSec)
    else if (phase === 'ready' && status.justFinished) end('ended')
    else if (phase === 'ready') follow(status)
  })

  player.load(source).catch(() => end('broken'))

  return {
    player,
    source,
    close,
    setPlaying,
    isReady: () => phase === 'ready',
    seek: (targetSec) => void ((phase === 'ready' || phase === 'resuming') && seek(targetSec)),
    setRate(rate) {
      wanted.rate = rate
      if (phase === 'ready') player.setRate(rate)
    }
  }
}
