import type { Clock, Unsubscribe } from '@/src/types/device'
import { SECOND } from '@/src/utils/time'

export const CHECK_EVERY = 2 * SECOND

/** Measures how long there has been no sound. A player that hangs sends no event at all, so this has a timer of its own. */
export interface SilenceWatch {
  restart(silentFor?: number): void
  /** Infinity while it is stopped. */
  silentFor(): number
  stop(): void
}

export function createSilenceWatch(clock: Clock, onSilence: () => void): SilenceWatch {
  let heardAt = -Infinity
  let cancelTimer: Unsubscribe | undefined

  function check(): void {
    cancelTimer = clock.after(CHECK_EVERY, check)
    onSilence()
  }

  return {
    silentFor: () => Math.abs(clock.now() - heardAt),
    restart(silentFor = 0) {
      cancelTimer?.()
      heardAt = clock.now() - silentFor
      cancelTimer = clock.after(CHECK_EVERY, check)
    },
    stop() {
      cancelTimer?.()
      heardAt = -Infinity
    }
  }
}
