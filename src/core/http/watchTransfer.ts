import type { Clock } from '@/src/types/device'

import { Failure } from '@/src/utils/failure'
import { LIMITS } from '@/src/utils/limits'
import { SECOND } from '@/src/utils/time'

const SILENCE = LIMITS.silenceSec * SECOND
const OVERSLEPT = 3 * SECOND

export interface TransferWatch {
  signal: AbortSignal
  /** Call whenever bytes arrive. */
  heard(): void
  giveUp(failure: Failure): void
}

/** Runs a transfer until it ends, falls silent or is called off. The phone's own requests can stay pending for ever, even once aborted. */
export async function watchTransfer<Result>(
  clock: Clock,
  outerSignal: AbortSignal | undefined,
  transfer: (watch: TransferWatch) => Promise<Result>
): Promise<Result> {
  if (outerSignal?.aborted) throw new Failure('unreachable')
  const controller = new AbortController()
  let giveUp: TransferWatch['giveUp'] = () => {}
  const givenUp = new Promise<never>((_, reject) => (giveUp = reject))
  const callOff = (): void => giveUp(new Failure('unreachable'))

  let heardAt = clock.now()
  let stopTimer = clock.after(SILENCE, checkSilence)
  function checkSilence(): void {
    // A very late timer means that the app was suspended. Like a clock that was set back, that says nothing about the server.
    if (clock.now() - heardAt > SILENCE + OVERSLEPT || clock.now() < heardAt) heardAt = clock.now()
    const left = heardAt + SILENCE - clock.now()
    if (left > 0) stopTimer = clock.after(left, checkSilence)
    else giveUp(new Failure('timeout', LIMITS.silenceSec))
  }

  outerSignal?.addEventListener('abort', callOff)
  try {
    return await Promise.race([givenUp, transfer({ signal: controller.signal, heard: () => (heardAt = clock.now()), giveUp })])
  } finally {
    stopTimer()
    outerSignal?.removeEventListener('abort', callOff)
    controller.abort()
  }
}
