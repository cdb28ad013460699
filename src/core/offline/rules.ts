import type { Connection } from '@/src/types/device'
import type { Download, Problem } from '@/src/types/records'
import type { Settings } from '@/src/types/settings'
import { SECOND } from '@/src/utils/time'

const RETRY_WAITS = [5 * SECOND, 20 * SECOND, 60 * SECOND]
const FINAL_PROBLEMS: Problem['code'][] = ['tooLarge', 'badAddress', 'diskFull', 'noArticle']

export type NetworkWait = 'offline' | 'cellular' | 'unknownNetwork'
export type WaitReason = NetworkWait | 'paused' | 'space' | 'retry'

/** Why a connection may not be used for downloads, if it may not. */
export function networkWait(connection: Connection, { wifiOnly, trustUnknownNetwork }: Settings): NetworkWait | null {
  if (connection === 'offline') return 'offline'
  if (!wifiOnly || connection === 'wifi') return null
  if (connection === 'cellular') return 'cellular'
  return trustUnknownNetwork ? null : 'unknownNetwork'
}

export function isHeldBy(wait: NetworkWait | null, job: Download): boolean {
  return wait === 'offline' || (wait !== null && !job.anyNetwork)
}

export function afterFailure(job: Download, error: Problem, now: number): Pick<Download, 'state' | 'attempts' | 'error' | 'retryAt'> {
  const wait = FINAL_PROBLEMS.includes(error.code) ? undefined : RETRY_WAITS.at(job.attempts)
  return { attempts: job.attempts + 1, error, state: wait ? 'queued' : 'failed', retryAt: wait ? now + wait : 0 }
}
