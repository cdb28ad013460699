import { parseDate } from '@/src/core/parsing/dates'
import { SECOND } from '@/src/utils/time'

export interface Validators {
  etag: string | null
  lastModified: string | null
}

/** Android refuses to send other characters, so one odd value would fail a feed for good. */
export function isSendable(value: string): boolean {
  return /^[ -~]+$/.test(value)
}

export function validatorsIn(headers: Headers): Validators {
  const [etag, lastModified] = [headers.get('etag'), headers.get('last-modified')].map((value) =>
    value && isSendable(value) ? value : null
  )
  return { etag, lastModified }
}

export function charsetIn(headers: Headers): string | undefined {
  return /charset\s*=\s*["']?([^"';\s]+)/i.exec(headers.get('content-type') ?? '')?.[1]
}

/** The time by the server's clock. A cache keeps the date of the first answer, and says how long it has held it. */
export function serverTimeIn(headers: Headers): number | null {
  const date = parseDate(headers.get('date') ?? '')
  return date && date + (Number(headers.get('age')) || 0) * SECOND
}

/** The milliseconds that a Retry-After header asks for. A date in it is by the server's clock, which the phone's may not match. */
export function retryAfterIn(headers: Headers, now: number): number | null {
  const value = headers.get('retry-after')
  if (!value) return null
  if (/^\s*\d+\s*$/.test(value)) return Number(value) * SECOND
  const date = parseDate(value)
  return date && date - (serverTimeIn(headers) ?? now)
}
