import type { Clock, Observable, Unsubscribe } from '@/src/types/device'

function after(ms: number, callback: () => void): Unsubscribe {
  const timer = setTimeout(callback, ms)
  return () => clearTimeout(timer)
}

export function createClock(onScreen: Observable<boolean>): Clock {
  function breathe(): Promise<void> {
    if (!onScreen.get()) return Promise.resolve()
    return new Promise((resolve) => {
      // Android would hold the timer back if the app left the screen first.
      const waits = [after(0, finish), onScreen.subscribe(finish)]
      function finish(): void {
        waits.forEach((cancel) => cancel())
        resolve()
      }
    })
  }

  return { now: () => Date.now(), after, breathe }
}
