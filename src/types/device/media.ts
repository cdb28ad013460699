import type { Unsubscribe } from './observable'

export interface MediaSource {
  uri: string
  headers: Record<string, string>
  title: string
  artist: string
  artworkUri: string | null
}

export interface PlayerStatus {
  loaded: boolean
  playing: boolean
  buffering: boolean
  positionSec: number
  /** 0 while unknown. */
  durationSec: number
  /** True in one status only. */
  justFinished: boolean
  /** True in one status only. The source has to be loaded again. */
  failed: boolean
  /** In one status only: what a headset, the lock screen or a call asked for, even of a source that cannot play. */
  command?: 'play' | 'pause'
}

/** Audio and video both sit behind this. Statuses come about twice a second while playing, off screen too, and on every change. */
export interface MediaPlayer {
  /** Starts loading, paused at 0. A status with `loaded` or `failed` follows, and none about the previous source. */
  load(source: MediaSource): Promise<void>
  play(): void
  pause(): void
  seek(positionSec: number): Promise<void>
  setRate(rate: number): void
  /** Takes the player off the lock screen, and lets go of what it can. */
  dismiss(): void
  subscribe(listener: (status: PlayerStatus) => void): Unsubscribe
}

export interface Speech {
  /** Resolves when the text has been spoken or stopped, and rejects when the voice fails. */
  speak(text: string, language: string, rate: number): Promise<void>
  stop(): void
}
