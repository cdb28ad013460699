import { toBase64 } from '@exodus/bytes/base64.js'

import type { SiteLogin } from '@/src/types/records'
import { splitLogin, webAddress } from '@/src/utils/address'
import { Failure } from '@/src/utils/failure'
import { loginFor } from '@/src/utils/logins'

const USER_AGENT = 'Haversack/2.0'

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
