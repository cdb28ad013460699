import { toASCII } from 'punycode/'
import { Platform } from 'react-native'

import { originOf, webAddress } from '@/src/utils/address'
import { Failure } from '@/src/utils/failure'
import { LIMITS } from '@/src/utils/limits'

import { fetchOnce } from './fetch'

interface NativeRequest {
  url: string
  headers: Record<string, string>
}

const REDIRECTS = [301, 302, 303, 307, 308]
const PROBE_HEADERS = { Range: 'bytes=0-0', 'Cache-Control': 'no-cache' }
const isLogin = (header: string): boolean => header.toLowerCase() === 'authorization'

/** Native address parsers refuse characters that the web's leaves as they are. */
export function escapeAddress(address: string): string {
  const { protocol, hostname, port, pathname, search } = new URL(address)
  const rest = `${pathname}${search}`.replace(/[[\]{}|\\^`]|%(?![\da-f]{2})/gi, encodeURIComponent)
  return `${protocol}//${toASCII(hostname)}${port && `:${port}`}${rest}`
}

async function redirectOf({ url, headers }: NativeRequest, signal: AbortSignal): Promise<string | null> {
  const probe = new AbortController()
  try {
    const response = await fetchOnce(
      new Request(url, { headers: { ...headers, ...PROBE_HEADERS }, signal: AbortSignal.any([signal, probe.signal]) })
    )
    if (!REDIRECTS.includes(response.status)) return null
    const target = webAddress(response.headers.get('Location'), url)
    if (!target) throw new Failure('status', response.status)
    return escapeAddress(target)
  } finally {
    // A server may ignore the range and send the whole file.
    probe.abort()
  }
}

/**
 * Readies a request for the system's downloader or players, which follow redirects themselves. iOS may take a login to another origin,
 * and Android drops it even on the step from http to https. In those cases the redirects within the login's site are followed first.
 */
export async function nativeRequest({ url: address, headers }: NativeRequest, signal: AbortSignal): Promise<NativeRequest> {
  let url = escapeAddress(address)
  const systemGuardsLogin = Platform.OS === 'android' && url.startsWith('https:')
  if (systemGuardsLogin || !Object.keys(headers).some(isLogin)) return { url, headers }
  for (let hops = 0; hops <= LIMITS.redirects; hops++) {
    const target = await redirectOf({ url, headers }, signal)
    if (!target) return { url, headers }
    if (![originOf(url), originOf(url).replace(/^http:/, 'https:')].includes(originOf(target))) {
      return { url: target, headers: Object.fromEntries(Object.entries(headers).filter(([name]) => !isLogin(name))) }
    }
    url = target
  }
  throw new Failure('unreachable')
}
