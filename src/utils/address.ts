import { toASCII } from 'punycode/'

import type { SiteLogin } from '@/src/types/records'

// What URL would leave as it is: a plain lower-case host, no port or login, no dot segments and nothing to escape.
const NORMAL_ADDRESS =
  /^https?:\/\/(?:(?!xn--)[a-z\d-]+\.)+[a-z]+(?:\/(?!\.|%2[eE])[\w.~%!$&()*+,;=:@-]*)+(?:[?#][\w.~%!$&()*+,;=:@/?-]+){0,2}$/
// An enormous one could overflow the pattern's stack.
const LONGEST_USUAL_ADDRESS = 2000

const TRACKING_PARAM =
  /^((utm|at|mc|mtm|pk|ns|_hs)_?(source|medium|campaign|content|term|name|id|cid|eid|enc|mi)|(utm|at)_\w+|(fb|g|d|y|tt|ms)clk?id|igshid|mkt_tok|xtor|ocid|ncid|cmp(id)?|smid|maca|wt[._]\w+|rss)(=|$)/i
// Some sites choose the page by these, so they count only with a value that names where the visitor came from.
const REFERRER_PARAM =
  /^(ref|referrer|source|src|from|via|partner)=([\w-]*(rss|feed|atom|news|mail|social|twitter)[\w-]*|[\w.-]+\.(com|org|net|io))$/i

/** Such an address is not parsed, since the phone's URL is written in JavaScript and reads a character at a time. */
function isNormal(address: string): boolean {
  return address.length <= LONGEST_USUAL_ADDRESS && NORMAL_ADDRESS.test(address)
}

function parse(address: string, base?: string): URL {
  const url = new URL(address, base)
  // The phone's URL leaves international hosts in Unicode, which would make two sites of one.
  if (/[^ -~]/.test(url.hostname)) url.hostname = toASCII(url.hostname)
  return url
}

/** The absolute form of an http(s) address, or null for anything else. */
export function webAddress(text: string | null | undefined, base?: string): string | null {
  const reference = text?.trim()
  if (!reference) return null
  if (isNormal(reference)) return reference
  try {
    const url = parse(reference, base)
    return /^https?:$/.test(url.protocol) && url.hostname ? url.href : null
  } catch {
    return null
  }
}

/** Reads an address as people type or paste it: with spaces around it, no scheme, or a feed scheme. */
export function typedAddress(text: string): string | null {
  const address = text.trim().replace(/^(feed|pcast|itpc):(\/\/)?/i, '')
  if (/^https?:\/\//i.test(address)) return webAddress(address)
  const startsWithHost = /^(\/\/)?([^\s/@]+@)?([^\s/:@.?#]+(\.[^\s/:@.?#]+)+|localhost)(:\d+)?([/?#]|$)/i.test(address)
  return startsWithHost && !/^mailto:/i.test(address) ? webAddress(`https://${address.replace(/^\/\//, '')}`) : null
}

/** The same for any two spellings of one feed's address. */
export function addressKey(address: string): string {
  const { host, pathname, search } = parse(address)
  return host + pathname.replace(/\/$/, '') + search
}

/** The same for one page however it was linked to. It takes an address as `webAddress` gives it. */
export function pageKey(address: string): string {
  const [, place = '', query] = /^https?:\/\/(?:www\.)?([^?#]*)(?:\?([^#]*))?/.exec(address) ?? []
  const kept = query?.split('&').filter((param) => param && !TRACKING_PARAM.test(param) && !REFERRER_PARAM.test(param))
  return place.replace(/\/$/, '') + (kept?.length ? `?${kept.sort().join('&')}` : '')
}

export function originOf(address: string): string {
  return parse(address).origin
}

export function hostOf(address: string): string {
  return isNormal(address) ? address.split('/', 3)[2] : parse(address).host
}

export function siteName(address: string): string {
  return parse(address).hostname.replace(/^www\./, '')
}

/** Takes `user:password@` out of an address. */
export function splitLogin(address: string): { url: string; login: SiteLogin | null } {
  const url = isNormal(address) ? null : parse(address)
  if (!url?.username && !url?.password) return { url: address, login: null }
  const login = { username: percentDecode(url.username), password: percentDecode(url.password), origin: url.origin }
  url.username = ''
  url.password = ''
  return { url: url.href, login }
}

export function percentDecode(text: string): string {
  try {
    return decodeURIComponent(text)
  } catch {
    // A bare % stands for itself.
    return text
  }
}
