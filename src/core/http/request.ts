import { toBase64 } from '@exodus/bytes/base64.js'

import type { SiteLogin } from '@/src/types/records'
import { originOf, splitLogin, webAddress } from '@/src/utils/address'
import { Failure } from '@/src/utils/failure'

const USER_AGENT = 'Haversack/1.0'

/** The login that may be sent to an address: only its own site's, which it still is after a step up to https. */
export function loginFor(url: string, stored: SiteLogin | null | undefined): SiteLogin | null {
  if (!stored) return null
  return [stored.origin, stored.origin.replace(/^http:/, 'https:')].includes(originOf(url)) ? stored : loginFor(url, stored.forwarder)
}

/** The address and headers for a request. A login in the address becomes a header. */
export function requestFor(address: string, stored?: SiteLogin | null): { url: string; headers: Record<string, string> } {
  const checked = webAddress(address)
  if (!checked) throw new Failure('badAddress')
  const { url, login: written } = splitLogin(checked)
  const login = written ?? loginFor(url, stored)
  const headers: Record<string, string> = { 'User-Agent': USER_AGENT }
  if (login) headers.Authorization = `Basic ${toBase64(new TextEncoder().encode(`${login.username}:${login.password}`))}`
  return { url, headers }
}
