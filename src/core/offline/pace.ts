import type { Device, Unsubscribe } from '@/src/types/device'
import { Failure } from '@/src/utils/failure'
import { LIMITS } from '@/src/utils/limits'
import { MINUTE, SECOND } from '@/src/utils/time'

const LEAST_BYTES_A_MINUTE = LIMITS.slowestKbPerSec * 1024 * 60

/**
 * Gives up on a transfer that brings too little in a whole minute. Time off screen does not count, since the system may have
 * held the transfer back, and nor does time while `bytesDone` gives null.
 */
export function watchPace(
  { clock, onScreen }: Pick<Device, 'clock' | 'onScreen'>,
  bytesDone: () => number | null,
  giveUp: (failure: Failure) => void
): Unsubscribe {
  let stopTimer: Unsubscribe | undefined

  function startMinute(): void {
    stopTimer?.()
    const before = bytesDone()
    stopTimer = clock.after(before === null ? 5 * SECOND : MINUTE, () => {
      const isSlow = onScreen.get() && before !== null && (bytesDone() ?? 0) - before < LEAST_BYTES_A_MINUTE
      if (isSlow) giveUp(new Failure('trickle', LIMITS.slowestKbPerSec))
      else startMinute()
    })
  }

  startMinute()
  const unsubscribe = onScreen.subscribe(startMinute)
  return () => {
    stopTimer?.()
    unsubscribe()
  }
}
