import type { Db } from '@/src/core/db/database'
import { LONGEST_WAIT, postponeSite, saveRetryState } from '@/src/core/db/transfers'
import { retryWithoutBlame } from '@/src/core/http/client'
import type { Clock } from '@/src/types/device'
import type { Transfer } from '@/src/types/downloads'
import { problemOf } from '@/src/utils/failure'

import { afterFailure, RETRY_WAITS } from './rules'

// A site that has left this many different requests unanswered in a row is down, and the rest need not each wait to learn it.
const UNANSWERED_UNTIL_DOWN = 4

export interface Retries {
  recordSuccess(transfer: Transfer): void
  recordFailure(transfer: Transfer, error: unknown, gainedBytes: number): Promise<void>
}

/** Decides when a failed transfer is tried again, and whether the rest of its site's transfers wait with it. */
export function createRetries(db: Db, clock: Clock): Retries {
  const unanswered = new Map<string, Set<string>>()

  return {
    recordSuccess: ({ origin }) => void unanswered.delete(origin),

    recordFailure(transfer, error, gainedBytes) {
      const { id, origin } = transfer
      const now = clock.now()
      const retryAt = retryWithoutBlame(error)
      if (retryAt !== null) return postponeSite(db, origin, Math.min(Math.max(retryAt, now + RETRY_WAITS[0]), now + LONGEST_WAIT))

      const problem = problemOf(error)
      if (problem.code === 'timeout' && gainedBytes <= 0) unanswered.set(origin, new Set(unanswered.get(origin)).add(id))
      else unanswered.delete(origin)
      const isSiteDown = (unanswered.get(origin)?.size ?? 0) >= UNANSWERED_UNTIL_DOWN
      return saveRetryState(db, transfer, afterFailure(transfer, problem, gainedBytes, now), isSiteDown)
    }
  }
}
