import type { Connection, Network } from '@/src/types/device'
import { createStore } from '@/src/utils/observable'

import { switches } from '../switches'

const current = (): Connection => (navigator.onLine ? switches.get().connection : 'offline')
const connection = createStore(current())

export const systemSeesInternet = createStore(switches.get().internet === 'working')

async function check(): Promise<void> {
  connection.set(current())
  systemSeesInternet.set(switches.get().internet === 'working')
}

switches.subscribe(check)
addEventListener('online', check)
addEventListener('offline', check)

export const network: Network = { get: connection.get, subscribe: connection.subscribe, check }
