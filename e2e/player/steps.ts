import type { Locator, Page } from '@playwright/test'

import { podcast } from '@/dev/samples/content/podcast'

import { test as base } from '../support'

export const [TIDES, THUNDER, MOON, DAWN] = podcast.entries.map(({ title }) => title)

interface Sound {
  isPlaying: boolean
  isFile: boolean
  second: number
  /** The whole seconds at which each unbroken stretch of playing began. */
  starts: number[]
  speed: number
}

export const test = base.extend<{
  /** What the browser's own media element is doing, whatever the screen says. It lasts until the page reloads. */
  sound(): Promise<Sound>
}>({
  async sound({ page, dev: _opened }, provide) {
    // Audio elements are not in the document, so the one that was started last is noted.
    const started = await page.evaluateHandle(() => {
      const last = { media: new Audio() }
      const { play } = HTMLMediaElement.prototype
      HTMLMediaElement.prototype.play = function () {
        last.media = this
        return play.call(this)
      }
      return last
    })
    await provide(() =>
      started.evaluate(({ media }) => ({
        isPlaying: !media.paused && !media.error && media.played.length > 0,
        isFile: media.currentSrc.startsWith('blob:'),
        second: media.currentTime,
        starts: Array.from({ length: media.played.length }, (_, stretch) => Math.round(media.played.start(stretch))),
        speed: media.playbackRate
      }))
    )
  }
})

export function seekBar(page: Page): Locator {
  return page.getByRole('slider')
}

/** The second that the Player shows. */
export async function position(page: Page): Promise<number> {
  return Number(await seekBar(page).getAttribute('aria-valuenow'))
}
