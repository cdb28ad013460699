import { Semaphore } from 'async-mutex'

const AT_ONCE = 2

export type HostGate = <Result>(url: string, work: () => Promise<Result>) => Promise<Result>

/** Runs work so that no host is called more than twice at once. */
export function createHostGate(): HostGate {
  const hosts = new Map<string, Semaphore>()
  return (url, work) => {
    const { host } = new URL(url)
    const turns = hosts.get(host) ?? new Semaphore(AT_ONCE)
    hosts.set(host, turns)
    return turns.runExclusive(work)
  }
}
