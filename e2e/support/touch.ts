import type { CDPSession, Locator, Page } from '@playwright/test'

const FRAME_SECONDS = 1 / 60
const DRAG_FRAMES = 15
const LONG_PRESS_MS = 900

interface Point {
  x: number
  y: number
}

export interface Touch {
  /** Moves a finger by this many points, along a line through the middle of the target. */
  swipe(target: Locator, by: Partial<Point>): Promise<void>
  /** Takes hold of the middle of the target, moves it by this many points, and stops before letting go. */
  drag(target: Locator, by: Partial<Point>): Promise<void>
  longPress(target: Locator): Promise<void>
  /** Taps where the target is, whatever lies over it. */
  tap(target: Locator): Promise<void>
}

/** Events carry their own times, so a gesture has the same speed however busy the machine is. */
export function createTouch(page: Page, cdp: CDPSession): Touch {
  let timestamp = 0

  async function send(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    secondsLater: number,
    ...touchPoints: Point[]
  ): Promise<void> {
    timestamp = (type === 'touchStart' ? Math.max(timestamp, Date.now() / 1000) : timestamp) + secondsLater
    await cdp.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp })
  }

  async function slide(from: Point, by: Point): Promise<void> {
    await send('touchStart', 0, from)
    for (let frame = 1; frame <= DRAG_FRAMES; frame++) {
      await send('touchMove', FRAME_SECONDS, { x: from.x + (by.x * frame) / DRAG_FRAMES, y: from.y + (by.y * frame) / DRAG_FRAMES })
    }
  }

  async function holdAndLift(ms: number, ending: 'touchEnd' | 'touchCancel' = 'touchEnd'): Promise<void> {
    // Timed in the page, so that the page's own timers have fired by the end.
    await page.evaluate((wait) => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, wait))), ms)
    await send(ending, ms / 1000)
  }

  return {
    async swipe(target, { x = 0, y = 0 }) {
      const middle = await middleOf(target)
      await slide({ x: middle.x - x / 2, y: middle.y - y / 2 }, { x, y })
      await send('touchEnd', FRAME_SECONDS)
      // Chromium lets even a sideways swipe glide on unseen, and would spend the next tap on stopping it.
      if (y !== 0) return
      await send('touchStart', FRAME_SECONDS, { x: 0, y: 0 })
      await send('touchCancel', FRAME_SECONDS)
    },
    async drag(target, { x = 0, y = 0 }) {
      await slide(await middleOf(target), { x, y })
      await holdAndLift(200)
    },
    async longPress(target) {
      await send('touchStart', 0, await middleOf(target))
      // Unlike a phone, desktop Chromium would take the lift for a tap on the sheet that has risen under the finger.
      await holdAndLift(LONG_PRESS_MS, 'touchCancel')
    },
    async tap(target) {
      await send('touchStart', 0, await middleOf(target))
      await send('touchEnd', FRAME_SECONDS)
    }
  }
}

async function middleOf(target: Locator): Promise<Point> {
  await target.scrollIntoViewIfNeeded()
  const box = await target.boundingBox()
  if (!box) throw new Error(`${target} is not visible.`)
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 }
}
