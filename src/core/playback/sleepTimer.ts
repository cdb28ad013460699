import type { Clock, Observable, Unsubscribe } from '@/src/types/device'
import type { SleepChoice } from '@/src/types/playback'
import { createStore } from '@/src/utils/observable'
import { MINUTE } from '@/src/utils/time'

/** `endsAt` is Infinity for the end of what is playing. */
type Setting = { choice: SleepChoice; endsAt: number } | null

export interface SleepTimer extends Observable<Setting> {
  set(choice: SleepChoice): void
  /** Pauses if the time has come. Android stops timers off screen, so this is also called on player events. */
  check(): void
  /** Drops a timer that ran out while nothing was playing, and says whether there was one. */
  dropIfOver(): boolean
}

export function createSleepTimer(clock: Clock, pause: () => void): SleepTimer {
  const setting = createStore<Setting>(null)
  let cancelTimer: Unsubscribe | undefined

  function dropIfOver(): boolean {
    const isOver = clock.now() >= (setting.get()?.endsAt ?? Infinity)
    if (isOver) setting.set(null)
    return isOver
  }

  const check = (): void => void (dropIfOver() && pause())

  return {
    get: setting.get,
    subscribe: setting.subscribe,
    check,
    dropIfOver,
    set(choice) {
      cancelTimer?.()
      setting.set(choice === null ? null : { choice, endsAt: choice === 'endOfEpisode' ? Infinity : clock.now() + choice * MINUTE })
      if (typeof choice === 'number') cancelTimer = clock.after(choice * MINUTE, check)
    }
  }
}
