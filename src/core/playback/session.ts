import type { MediaPlayer, PlayerStatus } from '@/src/types/device'

import type { Source } from './sources'

/** One source in one player, from loading to its end. */
export interface Session {
  player: MediaPlayer
  isLocal: boolean
  setPlaying(playing: boolean): void
  /** Gives the position that it goes to, which is within the file once that has loaded. */
  seek(positionSec: number): number
  setRate(rate: number): void
  close(): void
}

export interface SessionEvents {
  /** Only positions that can be trusted come here: none from a player that is loading or seeking. */
  onStatus(status: PlayerStatus): void
  onEnd(outcome: 'finished' | 'broken'): void
}

interface Start {
  positionSec: number
  rate: number
  playing: boolean
}

/** Players report a stream that was cut off as finished. The margin allows for a duration that is only an estimate. */
function endedEarly(positionSec: number, durationSec: number): boolean {
  return durationSec - positionSec > Math.max(5, durationSec * 0.02)
}

export function openSession(player: MediaPlayer, source: Source, start: Start, { onStatus, onEnd }: SessionEvents): Session {
  const wanted = { ...start }
  let phase: 'loading' | 'resuming' | 'ready' | 'closed' = 'loading'
  let pendingSeeks = 0
  let durationSec = 0

  function close(): void {
    if (phase === 'closed') return
    phase = 'closed'
    unsubscribe()
    player.pause()
  }

  function end(outcome: 'finished' | 'broken'): void {
    if (phase === 'closed') return
    close()
    onEnd(outcome)
  }

  async function seek(): Promise<void> {
    // A player sent to the very end finishes even while paused, and does not play from there.
    if (durationSec > 1) wanted.positionSec = Math.min(wanted.positionSec, durationSec - 1)
    pendingSeeks++
    await player.seek(wanted.positionSec).catch(() => end('broken'))
    pendingSeeks--
  }

  async function resume(): Promise<void> {
    phase = 'resuming'
    if (wanted.positionSec > 0) await seek()
    if (phase !== 'resuming') return
    phase = 'ready'
    player.setRate(wanted.rate)
    if (wanted.playing) player.play()
  }

  const unsubscribe = player.subscribe((status) => {
    durationSec = status.durationSec || durationSec
    if (status.failed) return end('broken')
    if (phase === 'loading' && status.loaded) return void resume()
    if (phase !== 'ready') return
    if (status.justFinished) {
      const isCutOff = !source.isLocal && endedEarly(Math.max(status.positionSec, wanted.positionSec), durationSec)
      return end(isCutOff ? 'broken' : 'finished')
    }
    if (pendingSeeks > 0) return
    // Zero is also what a player says when it has lost its source, or has yet to make a seek.
    if (status.loaded && status.positionSec > 0) wanted.positionSec = status.positionSec
    onStatus({ ...status, positionSec: wanted.positionSec, durationSec })
  })

  player.load(source).catch(() => end('broken'))

  return {
    player,
    isLocal: source.isLocal,
    close,
    setPlaying(playing) {
      wanted.playing = playing
      if (phase !== 'ready') return
      if (playing) player.play()
      else player.pause()
    },
    seek(positionSec) {
      wanted.positionSec = positionSec
      if (phase === 'ready' || phase === 'resuming') void seek()
      return wanted.positionSec
    },
    setRate(rate) {
      wanted.rate = rate
      if (phase === 'ready') player.setRate(rate)
    }
  }
}
