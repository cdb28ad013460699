import type { Connection, Device, Network } from '@/src/types/device'
import { hostOf } from '@/src/utils/address'
import { createStore } from '@/src/utils/observable'
import { SECOND } from '@/src/utils/time'

const SITES_PER_PROBE = 3
const PROBE_EVERY = 15 * SECOND
// These answer on a home network whose line is down.
const LOCAL_HOST = /^(10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+(:|$)|\.(local|lan|home\.arpa)(:|$)/

/** The system's network, which also reads as offline while it is known to lead nowhere. */
export interface Connectivity extends Network {
  /** After a failure at an address, finds out whether other sites can be reached. */
  reachesOthersThan(url: string): Promise<boolean>
  /** Call when a site has answered over https, which no login portal can pose as. */
  confirm(url: string): void
}

interface Parts extends Pick<Device, 'network' | 'systemSeesInternet' | 'clock' | 'onScreen'> {
  /** Addresses that are expected to work. They are the user's own feeds, so that no other party is ever called. */
  workingAddresses(): Promise<string[]>
  /** Resolves if the site itself answers. */
  probe(url: string): Promise<void>
}

export function createConnectivity({ network, systemSeesInternet, clock, onScreen, workingAddresses, probe }: Parts): Connectivity {
  const connection = createStore<Connection>(network.get())
  let hasInternet = true
  let probing: Promise<boolean> | null = null
  let probed = 0
  let cancelTimer = (): void => {}

  function setInternet(value: boolean): void {
    hasInternet = value
    cancelTimer()
    // Signing in at a portal changes nothing that the system reports.
    if (!value) cancelTimer = clock.after(PROBE_EVERY, () => onScreen.get() && void checkInternet())
    connection.set(value ? network.get() : 'offline')
  }

  /** The sites take turns, so that none is called often and a few dead ones cannot keep the app offline. */
  async function nextSites(failedHost?: string): Promise<string[]> {
    const byHost = new Map((await workingAddresses()).map((url) => [hostOf(url), url]))
    const urls = [...byHost].flatMap(([host, url]) => (host === failedHost || LOCAL_HOST.test(host) ? [] : url))
    const start = probed++ % (urls.length || 1)
    return [...urls.slice(start), ...urls.slice(0, start)].slice(0, SITES_PER_PROBE)
  }

  async function reachesAnySite(failedHost?: string): Promise<boolean> {
    const [first, ...others] = await nextSites(failedHost).catch(() => [])
    // The system only settles a doubt, since its own test fails on working networks that block its maker's servers.
    if (!first) return systemSeesInternet.get()
    const answers = (url: string): Promise<boolean> =>
      probe(url).then(
        () => true,
        () => false
      )
    return (await answers(first)) || (await Promise.all(others.map(answers))).includes(true)
  }

  function checkInternet(failedHost?: string): Promise<boolean> {
    const round: Promise<boolean> = (probing ??= reachesAnySite(failedHost).then((reached) => {
      if (probing !== round) return false
      probing = null
      setInternet(reached)
      return reached
    }))
    return round
  }

  function startAfresh(): void {
    // What is being found out is about the network before.
    probing = null
    setInternet(true)
  }

  network.subscribe(startAfresh)
  // Leaving the screen can kill a probe like any other request.
  onScreen.subscribe(() => (probing = null))
  systemSeesInternet.subscribe((sees) => sees && startAfresh())

  return {
    get: connection.get,
    subscribe: connection.subscribe,
    async check() {
      await network.check()
      if (!hasInternet && network.get() !== 'offline') await checkInternet()
    },
    confirm(url) {
      if (!hasInternet && !LOCAL_HOST.test(hostOf(url))) startAfresh()
    },
    reachesOthersThan: async (url) => connection.get() !== 'offline' && checkInternet(hostOf(url))
  }
}
