import type { Connection } from '@/src/types/device'
import { createStore } from '@/src/utils/observable'

import { SWITCHES_KEY } from './protocol'

/** The state of the pretended phone. */
export interface Switches {
  connection: Connection
  /** What lies behind the network. A login `portal` answers every plain http request with its own page. */
  internet: 'working' | 'none' | 'portal'
  /** `unasked` becomes granted when the app asks. */
  notifications: 'granted' | 'unasked' | 'denied'
  onScreen: boolean
  clockAheadMs: number
  bluesky: boolean
  telegram: boolean
  mail: boolean
  slowDownloads: boolean
  /** Which copy of the sample site to use. Each copy has its own published items. */
  site: string
}

const DEFAULTS: Switches = {
  connection: 'wifi',
  internet: 'working',
  notifications: 'granted',
  onScreen: true,
  clockAheadMs: 0,
  bluesky: false,
  telegram: true,
  mail: true,
  slowDownloads: false,
  site: 'main'
}

export const switches = createStore<Switches>({ ...DEFAULTS, ...JSON.parse(localStorage.getItem(SWITCHES_KEY) ?? '{}') })

export function setSwitches(changes: Partial<Switches>): void {
  switches.set({ ...switches.get(), ...changes })
  localStorage.setItem(SWITCHES_KEY, JSON.stringify(switches.get()))
}
