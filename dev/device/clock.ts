import type { Clock } from '@/src/types/device'
import { createStore } from '@/src/utils/observable'

import { switches } from '../switches'

/** A clock that the panel can move forward. Timers that it passes on the way fire at once. */
export function movable(clock: Clock): Clock {
  const ahead = createStore(switches.get().clockAheadMs)
  switches.subscribe(({ clockAheadMs }) => ahead.set(clockAheadMs))
  const now = (): number => clock.now() + ahead.get()
  return {
    now,
    yieldToScreen: clock.yieldToScreen,
    after(ms, callback) {
      const dueAt = now() + ms
      const fire = (): void => {
        stopWatching()
        callback()
      }
      let cancelTimer = clock.after(ms, fire)
      const stopWatching = ahead.subscribe(() => {
        cancelTimer()
        cancelTimer = clock.after(Math.max(0, dueAt - now()), fire)
      })
      return () => {
        stopWatching()
        cancelTimer()
      }
    }
  }
}
