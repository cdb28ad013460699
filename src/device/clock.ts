import type { Clock, Observable, Unsubscribe } from '@/src/types/device'

// A timer can take a whole frame to fire, so short steps share one turn.
const STEP_MS = 8

function after(ms: number, callback: () => void): Unsubscribe {
  const timer = setTimeout(callback, ms)
  return () => clearTimeout(timer)
}

export function createClock(onScreen: Observable<boolean>): Clock {
  let resumedAt = -Infinity

  function yieldToScreen(): Promise<void> {
    if (!onScreen.get() || performance.now() - resumedAt < STEP_MS) return Promise.resolve()
    return new Promise((resolve) => {
      // Android would hold the timer back if the app left the screen first.
      const waits = [after(0, finish), onScreen.subscribe(finish)]
      function finish(): void {
        waits.forEach((cancel) => cancel())
        resumedAt = performance.now()
        resolve()
      }
    })
  }

  return { now: () => Date.now(), after, yieldToScreen }
}
