import type { Db } from '@/src/core/db/database'
import { readNote, writeNote } from '@/src/core/db/notes'
import { Refusal, type RequestGuard } from '@/src/core/http/client'
import type { Clock } from '@/src/types/device'
import { hostOf } from '@/src/utils/address'

import { isResting, restEnd } from './schedule'

/** A request was not sent, because its host is resting. */
export class HostResting extends Error {
  readonly until: number

  constructor(until: number) {
    super('resting')
    this.until = until
  }
}

interface HostRests {
  /** Takes up the rests that an earlier run of the app was asked for. */
  load(): Promise<void>
  guard: RequestGuard
}

/** A rest belongs to the host that asked for it, which behind a redirect is not the feed's own. */
export function createHostRests(db: Db, clock: Clock): HostRests {
  const ends = new Map<string, number>()

  async function begin(host: string, { retryAfter }: Refusal): Promise<void> {
    const until = restEnd(retryAfter, clock.now())
    if (!until) return
    ends.set(host, until)
    const current = [...ends].filter(([, end]) => isResting(end, clock.now()))
    await writeNote(db, 'hostRests', current)
  }

  return {
    async load() {
      for (const [host, until] of await readNote(db, 'hostRests')) if (!ends.has(host)) ends.set(host, until)
    },

    async guard(url, send) {
      const until = ends.get(hostOf(url))
      if (until && isResting(until, clock.now())) throw new HostResting(until)
      try {
        return await send()
      } catch (error) {
        if (error instanceof Refusal) await begin(hostOf(url), error)
        throw error
      }
    }
  }
}
