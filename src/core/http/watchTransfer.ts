import type { Clock, Observable } from '@/src/types/device'
import type { ProblemCode } from '@/src/types/records'
import { Failure, problemOf } from '@/src/utils/failure'
import { LIMITS } from '@/src/utils/limits'
import { SECOND } from '@/src/utils/time'

const SILENCE = LIMITS.silenceSec * SECOND
const LATE_TIMER = 3 * SECOND

/** Failures that the site and the phone's own connection can equally cause. */
export const BROKEN_CONNECTION: ProblemCode[] = ['unreachable', 'timeout', 'cutShort', 'tooSlow']

export interface TransferWatch {
  signal: AbortSignal
  /** Call whenever bytes arrive. */
  heard(): void
  giveUp(failure: Failure): void
}

/**
 * Runs a transfer until it ends, falls silent or is cancelled. The phone's own requests can stay pending for ever, even once aborted.
 * One that breaks after the app was suspended, or after a change in `conditions`, fails as `interrupted`.
 */
export async function watchTransfer<Result>(
  clock: Clock,
  outerSignal: AbortSignal | undefined,
  transfer: (watch: TransferWatch) => Promise<Result>,
  conditions: Observable<unknown>[] = []
): Promise<Result> {
  if (outerSignal?.aborted) throw new Failure('unreachable')
  const controller = new AbortController()
  let giveUp: TransferWatch['giveUp'] = () => {}
  const givenUp = new Promise<never>((_, reject) => (giveUp = reject))
  const cancel = (): void => giveUp(new Failure('unreachable'))

  let wasInterrupted = false
  let heardAt = clock.now()
  let stopTimer = clock.after(SILENCE, checkSilence)
  const wasSuspended = (): boolean => clock.now() - heardAt > SILENCE + LATE_TIMER

  function heard(): void {
    wasInterrupted ||= wasSuspended()
    heardAt = clock.now()
  }

  function checkSilence(): void {
    // Like a clock that was set back, time spent suspended says nothing about the server.
    if (wasSuspended() || clock.now() < heardAt) heard()
    const left = heardAt + SILENCE - clock.now()
    if (left > 0) stopTimer = clock.after(left, checkSilence)
    else giveUp(new Failure('timeout', LIMITS.silenceSec))
  }

  const subscriptions = conditions.map((condition) => condition.subscribe(() => (wasInterrupted = true)))
  outerSignal?.addEventListener('abort', cancel)
  try {
    return await Promise.race([givenUp, transfer({ signal: controller.signal, heard, giveUp })])
  } catch (error) {
    const isBroken = BROKEN_CONNECTION.includes(problemOf(error).code) && !outerSignal?.aborted
    throw isBroken && (wasInterrupted || wasSuspended()) ? new Failure('interrupted') : error
  } finally {
    stopTimer()
    subscriptions.forEach((unsubscribe) => unsubscribe())
    outerSignal?.removeEventListener('abort', cancel)
    controller.abort()
  }
}
