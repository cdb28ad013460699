import type { Runtime } from '@/src/core/services'
import type { Observable } from '@/src/types/device'
import { problemOf } from '@/src/utils/failure'

import { shareToApp } from './device/sharing'
import { log, type LogEntry } from './log'
import { preload } from './preload'
import { OPEN_FEEDS, sampleAddress, type SampleFeed, type SampleName } from './samples/addresses'
import { DEV_PAGE_HEADER } from './protocol'
import { setSwitches, switches, type Switches } from './switches'

/** What the panel can do. Tests and the browser's console reach it as `window.haversack`. */
export interface Controls {
  runtime: Runtime
  switches: Observable<Switches>
  log: Observable<LogEntry[]>
  set(changes: Partial<Switches>): void
  address(name: SampleName): string
  /** Without names, subscribes to every sample that needs no login. */
  subscribe(...feeds: SampleFeed[]): Promise<void>
  /** Adds an item to a sample feed, and gives its title. */
  publish(feed: SampleFeed): Promise<string>
  runBackgroundTask(): Promise<void>
  moveClock(ms: number): void
  /** Shares a link or some words from another app. */
  share(text: string): void
  /** Fetches the code that loads on first use, which a browser cannot do once it is offline. */
  preload(): Promise<void>
}

declare global {
  interface Window {
    haversack: Controls
  }
}

export function createControls(runtime: Runtime): Controls {
  const address = (name: SampleName): string => sampleAddress(location.origin, switches.get().site, name)
  return {
    runtime,
    switches,
    log,
    set: setSwitches,
    share: shareToApp,
    preload,
    address,
    async subscribe(...feeds) {
      const { subscriptions } = await runtime.services()
      for (const feed of feeds.length > 0 ? feeds : OPEN_FEEDS) {
        try {
          await subscriptions.subscribe(await subscriptions.preview(address(feed)))
        } catch (error) {
          if (problemOf(error).code !== 'alreadySubscribed') throw error
        }
      }
    },
    async publish(feed) {
      const at = Date.now() + switches.get().clockAheadMs
      const response = await fetch(`${address(feed)}?at=${at}`, { method: 'POST', headers: { [DEV_PAGE_HEADER]: '1' } })
      if (!response.ok) throw new Error(`The sample site answered ${response.status}.`)
      return response.text()
    },
    async runBackgroundTask() {
      await (await runtime.services()).scheduler.runInBackground()
    },
    moveClock: (ms) => setSwitches({ clockAheadMs: switches.get().clockAheadMs + ms })
  }
}
