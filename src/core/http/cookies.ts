import { splitCookiesString } from 'set-cookie-parser'
import { CookieJar } from 'tough-cookie'

import { isSendable } from './headers'

/** Adds the cookies of a Set-Cookie header, which a phone gives joined by commas. Those meant for another site are left out. */
export function storeCookies(jar: CookieJar = new CookieJar(), header: string, url: string): CookieJar {
  for (const cookie of splitCookiesString(header)) if (isSendable(cookie)) jar.setCookieSync(cookie, url, { ignoreError: true })
  return jar
}
