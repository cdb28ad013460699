import type { Device } from '@/src/types/device'

const STILL_AFTER_MS = 500

export interface Gestures {
  /** Call on every touch and scroll. */
  notice(): void
  /** Resolves when work that blocks the thread would not interrupt a gesture. */
  whenStill(): Promise<void>
}

export function createGestures({ clock, onScreen }: Pick<Device, 'clock' | 'onScreen'>): Gestures {
  let lastAt = -Infinity

  function wait(): Promise<void> {
    return new Promise((resolve) => {
      // The timer stops if the app leaves the screen.
      const stops = [clock.after(STILL_AFTER_MS, end), onScreen.subscribe(end)]
      function end(): void {
        stops.forEach((stop) => stop())
        resolve()
      }
    })
  }

  return {
    notice: () => void (lastAt = clock.now()),
    async whenStill() {
      await clock.yieldToScreen()
      while (onScreen.get() && Math.abs(clock.now() - lastAt) < STILL_AFTER_MS) await wait()
    }
  }
}
