import type { MediaPlayer } from '@/src/types/device'
import type { Progress } from '@/src/types/playback'

/** Makes one episode or article heard, from the first Play until it ends or another takes its place. */
export interface Session {
  /** Also tries again after a failure. */
  play(): void
  pause(): void
  seek(positionSec: number): void
  setRate(rate: number): void
  /** The player that holds its sound now, if any does. */
  player(): MediaPlayer | null
  close(): void
}

export interface SessionEvents {
  onProgress(progress: Progress): void
  /** It was heard to its end, and has closed. */
  onFinish(): void
}
