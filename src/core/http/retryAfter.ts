import type { Clock } from '@/src/types/device'
import { hostOf } from '@/src/utils/address'
import { DAY, MINUTE } from '@/src/utils/time'

import { TOO_MANY_REQUESTS, UNAVAILABLE } from './failures'
import { retryAfterIn } from './headers'

const LONGEST_WAIT = DAY
const UNSTATED_WAIT = 10 * MINUTE

/** Each host that asked not to be called, and until when. */
export type HostTimes = [host: string, until: number][]

export interface RetryAfterStore {
  saved: HostTimes
  save(times: HostTimes): Promise<void>
}

export interface RetryAfter {
  /** The time before which an address must not be asked, if any. */
  of(url: string): number | null
  /** Takes note of a response that asks us to wait. */
  record(url: string, response: Response): Promise<void>
}

/** A wait belongs to the host that asked for it, which behind a redirect is not the one first called. */
export function createRetryAfter(clock: Clock, store: RetryAfterStore): RetryAfter {
  const times = new Map(store.saved)
  // A time too far ahead was noted while the clock was wrong.
  const holds = (until: number): boolean => until > clock.now() && until <= clock.now() + LONGEST_WAIT

  return {
    of(url) {
      const until = times.size > 0 && times.get(hostOf(url))
      return until && holds(until) ? until : null
    },

    async record(url, { status, headers }) {
      if (status !== TOO_MANY_REQUESTS && status !== UNAVAILABLE) return
      const wait = retryAfterIn(headers, clock.now()) ?? (status === TOO_MANY_REQUESTS ? UNSTATED_WAIT : 0)
      if (wait <= 0) return
      times.set(hostOf(url), clock.now() + Math.min(wait, LONGEST_WAIT))
      await store.save([...times].filter(([, until]) => holds(until)))
    }
  }
}
