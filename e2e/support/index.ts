import { randomUUID } from 'node:crypto'
import { test as base, expect } from '@playwright/test'

import { SWITCHES_KEY } from '@/dev/protocol'
import type { Switches } from '@/dev/switches'

import { type App, driveApp } from './app'
import { driveControls, type Dev } from './dev'
import { type Site, startSite } from './site'
import { createTouch, type Touch } from './touch'

interface Fixtures {
  /** How the panel's switches stand when the app starts. Set it with `test.use`. */
  switches: Partial<Switches>
  /** Any console error or uncaught error fails the test, unless a pattern pushed here matches it. */
  expectedErrors: RegExp[]
  /** Opens the empty app, with a copy of the sample site to itself. */
  dev: Dev
  app: App
  touch: Touch
  site: Site
}

export { expect }

/** A test taps faster than a person, so its taps are dated a second apart. Only `dblclick()` is a double tap. */
function spaceOutTaps(): void {
  let time = 0
  const stamp = (click: PointerEvent): void => {
    time += click.pointerType === 'mouse' && click.detail > 1 ? 150 : 1000
    Object.defineProperty(click, 'timeStamp', { value: time })
  }
  addEventListener('click', stamp, { capture: true })
}

export const test = base.extend<Fixtures>({
  switches: [{}, { option: true }],

  storageState: async ({ baseURL, switches }, provide) => {
    const value = JSON.stringify({ site: randomUUID().slice(0, 8), ...switches })
    await provide({ cookies: [], origins: [{ origin: String(baseURL), localStorage: [{ name: SWITCHES_KEY, value }] }] })
  },

  expectedErrors: [
    async ({ context }, provide) => {
      // Offline, a picture that was never downloaded is meant to fail.
      const expected = [/^Failed to load resource: net::ERR_INTERNET_DISCONNECTED/]
      const errors: string[] = []
      context.on('console', (message) => message.type() === 'error' && errors.push(`${message.text()} (${message.location().url})`))
      context.on('weberror', (thrown) => errors.push(thrown.error().stack || thrown.error().message))
      await provide(expected)
      const unexpected = errors.filter((error) => !expected.some((pattern) => pattern.test(error)))
      expect(unexpected, 'errors in the browser').toEqual([])
    },
    { auto: true }
  ],

  dev: async ({ page }, provide) => {
    await page.addInitScript(spaceOutTaps)
    await page.goto('/')
    await provide(driveControls(page))
  },

  app: async ({ page, dev: _opened }, provide) => {
    await provide(driveApp(page))
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  site: async ({}, provide) => {
    const site = await startSite()
    await provide(site)
    site.close()
  },

  touch: async ({ page, context }, provide) => {
    await provide(createTouch(page, await context.newCDPSession(page)))
  }
})
