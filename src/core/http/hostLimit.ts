import { Semaphore } from 'async-mutex'

import { hostOf } from '@/src/utils/address'

const AT_ONCE = 2

export type HostLimit = <Result>(url: string, work: () => Promise<Result>, onWait?: () => void) => Promise<Result>

/** Runs work so that no host is called more than twice at once. */
export function createHostLimit(): HostLimit {
  const hosts = new Map<string, Semaphore>()
  return (url, work, onWait) => {
    const host = hostOf(url)
    const slots = hosts.get(host) ?? new Semaphore(AT_ONCE)
    hosts.set(host, slots)
    if (slots.isLocked()) onWait?.()
    return slots.runExclusive(work)
  }
}
