import { toASCII } from 'punycode/'

import type { Login } from '@/src/types/records'

/** The absolute form of an http(s) address, or null for anything else. */
export function webAddress(text: string | null | undefined, base?: string): string | null {
  const reference = text?.trim()
  if (!reference) return null
  try {
    const url = new URL(reference, base)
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
  const { hostname, port, pathname, search } = new URL(address)
  // The phone's URL leaves international hosts in Unicode.
  return `${toASCII(hostname.toLowerCase())}${port ? `:${port}` : ''}${pathname.replace(/\/$/, '')}${search}`
}

export function originOf(address: string): string {
  return new URL(address).origin
}

export function siteName(address: string): string {
  return new URL(address).hostname.replace(/^www\./, '')
}

/** Takes `user:password@` out of an address. */
export function splitLogin(address: string): { url: string; login: Login | null } {
  const url = new URL(address)
  if (!url.username && !url.password) return { url: address, login: null }
  const login = { username: percentDecode(url.username), password: percentDecode(url.password) }
  url.username = ''
  url.password = ''
  return { url: url.href, login }
}

function percentDecode(text: string): string {
  try {
    return decodeURIComponent(text)
  } catch {
    // A bare % is part of the password.
    return text
  }
}
