import type { SiteLogin } from '@/src/types/records'

import { originOf } from './address'

/** The login that may be sent to an address: only its own site's, which it still is after a step up to https. */
export function loginFor(url: string, stored: SiteLogin | null | undefined): SiteLogin | null {
  if (!stored) return null
  return [stored.origin, stored.origin.replace(/^http:/, 'https:')].includes(originOf(url)) ? stored : loginFor(url, stored.forwarder)
}

/** A login that keeps the earlier ones for other sites, which may still redirect to it or hold older episodes. */
export function joinLogins(login: SiteLogin, earlier: SiteLogin | null | undefined): SiteLogin {
  const chainOf = (first?: SiteLogin | null): SiteLogin[] => (first ? [first, ...chainOf(first.forwarder)] : [])
  return [...chainOf(login), ...chainOf(earlier).filter(({ origin }) => !loginFor(origin, login))]
    .map(({ origin, username, password }): SiteLogin => ({ origin, username, password }))
    .reduceRight((forwarder, one) => ({ ...one, forwarder }))
}
