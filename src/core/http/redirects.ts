import type { CookieJar } from 'tough-cookie'

import { splitLogin, webAddress } from '@/src/utils/address'

const PERMANENT = [301, 308]
const REDIRECTS = [...PERMANENT, 302, 303, 307]

/** The way from an address to its document. */
export interface RedirectChain {
  /** The address to ask next. */
  address: string
  /** The furthest address that can stand in for the first from now on. */
  permanentUrl: string
  /** The Cookie header for the address to ask next. */
  cookies(): string | undefined
  /** False when the response is no redirect that can be followed. */
  follow(response: Response): Promise<boolean>
}

const withoutQuery = (url: string): string => url.replace(/[?#].*/, '')

async function withCookies(jar: CookieJar | undefined, header: string, url: string): Promise<CookieJar> {
  const { storeCookies } = await import('./cookies')
  return storeCookies(jar, header, url)
}

export function startChain(firstUrl: string): RedirectChain {
  const visited: string[] = []
  let isPermanent = true
  // Some sites send each visitor through an address that sets a cookie, and back. The cookies end with the chain.
  let jar: CookieJar | undefined

  // An address is stored without its login, and one that was private must not be sent in the clear from now on.
  const canBeStored = (url: string): boolean => !splitLogin(url).login && (url.startsWith('https:') || firstUrl.startsWith('http:'))

  const chain: RedirectChain = {
    address: firstUrl,
    permanentUrl: firstUrl,
    cookies: () => jar?.getCookieStringSync(chain.address),
    async follow({ status, headers }) {
      const { url } = splitLogin(chain.address)
      const next = REDIRECTS.includes(status) && webAddress(headers.get('location'), url)
      if (!next) return false
      const setCookie = headers.get('set-cookie')
      if (setCookie) jar = await withCookies(jar, setCookie, url)

      // A chain that comes back has not moved anywhere, whatever its statuses say.
      const comesBack = visited.includes(withoutQuery(next))
      if (comesBack && withoutQuery(next) !== withoutQuery(chain.permanentUrl)) chain.permanentUrl = firstUrl
      isPermanent &&= PERMANENT.includes(status) && !comesBack
      if (isPermanent && canBeStored(next)) chain.permanentUrl = next
      visited.push(withoutQuery(url))
      chain.address = next
      return true
    }
  }
  return chain
}
