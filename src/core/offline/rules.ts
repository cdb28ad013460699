import { PAGE_REFUSALS } from '@/src/core/articles/story'
import type { RetryState } from '@/src/core/db/transfers'
import type { Connection } from '@/src/types/device'
import type { NetworkWait, Transfer } from '@/src/types/downloads'
import type { Problem } from '@/src/types/records'
import type { Settings } from '@/src/types/settings'
import { SECOND } from '@/src/utils/time'

export const RETRY_WAITS = [5 * SECOND, 20 * SECOND, 60 * SECOND]
const FINAL_PROBLEMS: Problem['code'][] = ['tooLarge', 'badAddress', 'diskFull', ...PAGE_REFUSALS]
// Less than this proves little: a host that sends a few bytes and falls silent would be asked for ever.
const SMALLEST_GAIN = 64 * 1024

/** A transfer stopped because the cache limit has no room for it. It stays queued. */
export class NoRoom extends Error {}

/** Why a connection may not be used for downloads, if it may not. */
export function networkWait(connection: Connection, { wifiOnly, trustUnknownNetwork }: Settings): NetworkWait | null {
  if (connection === 'offline') return 'offline'
  if (!wifiOnly || connection === 'wifi') return null
  if (connection === 'cellular') return 'cellular'
  return trustUnknownNetwork ? null : 'unknownNetwork'
}

export function mustWait(wait: NetworkWait | null, { url, anyNetwork }: Transfer): boolean {
  return url !== '' && (wait === 'offline' || (wait !== null && !anyNetwork))
}

/** An attempt that downloaded a fair part of the file is not counted, and the next follows at once. */
export function afterFailure({ attempts }: Transfer, error: Problem, gainedBytes: number, now: number): RetryState {
  const isFinal = FINAL_PROBLEMS.includes(error.code)
  if (!isFinal && error.code !== 'trickle' && gainedBytes >= SMALLEST_GAIN) return { failed: false, attempts: 0, error: null, retryAt: 0 }
  const wait = isFinal ? undefined : RETRY_WAITS.at(attempts)
  return { failed: !wait, attempts: attempts + 1, error, retryAt: wait ? now + wait : 0 }
}
