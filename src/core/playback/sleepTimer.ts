import type { Clock, Observable, Unsubscribe } from '@/src/types/device'
import { createStore } from '@/src/utils/observable'
import { MINUTE } from '@/src/utils/time'

export const SLEEP_MINUTES = [5, 10, 15, 30, 45, 60] as const

/** The time at which to pause, or the end of the episode. */
type SleepAt = number | 'endOfEpisode' | null

export interface SleepTimer extends Observable<SleepAt> {
  set(choice: number | 'endOfEpisode' | null): void
  /** Pauses if the time has come. Android stops timers off screen, so this is also called on player events. */
  check(): void
  /** Drops a timer that ran out while nothing was playing, and says whether there was one. */
  dropIfOver(): boolean
}

export function createSleepTimer(clock: Clock, pause: () => void): SleepTimer {
  const sleepAt = createStore<SleepAt>(null)
  let cancelTimer: Unsubscribe | undefined

  function dropIfOver(): boolean {
    const time = sleepAt.get()
    const isOver = typeof time === 'number' && clock.now() >= time
    if (isOver) sleepAt.set(null)
    return isOver
  }

  const check = (): void => void (dropIfOver() && pause())

  return {
    get: sleepAt.get,
    subscribe: sleepAt.subscribe,
    check,
    dropIfOver,
    set(choice) {
      cancelTimer?.()
      sleepAt.set(typeof choice === 'number' ? clock.now() + choice * MINUTE : choice)
      if (typeof choice === 'number') cancelTimer = clock.after(choice * MINUTE, check)
    }
  }
}
