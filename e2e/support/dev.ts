import type { Page } from '@playwright/test'

import type { Controls } from '@/dev/controls'
import type { LogEntry } from '@/dev/log'

type Remote<Action extends (...args: never[]) => unknown> = (...args: Parameters<Action>) => Promise<Awaited<ReturnType<Action>>>
type Actions = {
  [Name in 'set' | 'address' | 'subscribe' | 'publish' | 'runBackgroundTask' | 'moveClock' | 'share']: Remote<Controls[Name]>
}

export interface Dev extends Actions {
  /** Subscribes to a feed that is not one of the samples. */
  subscribeAt(address: string): Promise<void>
  /** What the app has handed to the system since the page loaded, oldest first. */
  log(kind: LogEntry['kind']): Promise<string[]>
  /** Cuts the browser itself off. The list fills with the addresses that the page tries from then on. */
  goOffline(): Promise<string[]>
  goOnline(): Promise<void>
}

export function driveControls(page: Page): Dev {
  async function setOnline(online: boolean): Promise<void> {
    await page.context().setOffline(!online)
    await page.waitForFunction((wanted) => navigator.onLine === wanted, online)
  }

  return {
    set: (changes) => page.evaluate((value) => window.haversack.set(value), changes),
    address: (name) => page.evaluate((value) => window.haversack.address(value), name),
    subscribe: (...feeds) => page.evaluate((value) => window.haversack.subscribe(...value), feeds),
    subscribeAt: (address) =>
      page.evaluate(async (value) => {
        const { subscriptions } = await window.haversack.runtime.services()
        await subscriptions.subscribe(await subscriptions.preview(value))
      }, address),
    publish: (feed) => page.evaluate((value) => window.haversack.publish(value), feed),
    runBackgroundTask: () => page.evaluate(() => window.haversack.runBackgroundTask()),
    moveClock: (ms) => page.evaluate((value) => window.haversack.moveClock(value), ms),
    share: (text) => page.evaluate((value) => window.haversack.share(value), text),
    async log(kind) {
      const entries = await page.evaluate(() => window.haversack.log.get())
      return entries.filter((entry) => entry.kind === kind).map(({ text }) => text)
    },
    async goOffline() {
      // A phone has its icon font and all its code already, but the page may still be fetching them.
      await page.evaluate(async () => void (await Promise.all([document.fonts.ready, window.haversack.preload()])))
      await setOnline(false)
      const attempts: string[] = []
      page.on('request', (request) => request.url().startsWith('http') && attempts.push(request.url()))
      return attempts
    },
    goOnline: () => setOnline(true)
  }
}
