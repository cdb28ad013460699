import { toBase64 } from '@exodus/bytes/base64.js'
import ky from 'ky'

import type { Device } from '@/src/types/device'
import type { RawDocument } from '@/src/types/parsed'
import type { SiteLogin } from '@/src/types/records'
import { originOf, splitLogin, webAddress } from '@/src/utils/address'
import { Failure } from '@/src/utils/failure'
import { createHostGate, type HostGate } from '@/src/utils/hostGate'
import { LIMITS, MEGABYTE } from '@/src/utils/limits'
import { MINUTE } from '@/src/utils/time'
import { type TransferWatch, watchTransfer } from '@/src/utils/transfer'

const USER_AGENT = 'Haversack/1.0'
const PERMANENT_REDIRECTS = [301, 308]
const REDIRECTS = [...PERMANENT_REDIRECTS, 302, 303, 307]
const BUSY = [429, 503]

export interface Validators {
  etag: string | null
  lastModified: string | null
}

export interface Reply extends RawDocument, Validators {
  notModified: boolean
  /** The address reached through permanent redirects alone. */
  permanentUrl: string
}

export type RequestGuard = <Result>(url: string, send: () => Promise<Result>) => Promise<Result>

interface RequestOptions {
  limitMb: number
  validators?: Validators
  login?: SiteLogin | null
  signal?: AbortSignal
  /** Called when the request has to wait for its host's turn. */
  onWait?(): void
  /** Wraps every request, those that redirects lead to as well, once it has its host's turn. */
  guard?: RequestGuard
}

export interface Http {
  get(url: string, options: RequestOptions): Promise<Reply>
  /** For transfers that go around this client, so that they count towards their host's share. */
  takeTurn: HostGate
}

/** The server answered, but not with the document. */
export class Refusal extends Failure {
  readonly url: string
  readonly retryAfter: string | null

  constructor(url: string, { status, headers }: Response) {
    const busy = BUSY.includes(status)
    super(status === 401 ? 'needsLogin' : busy ? 'busy' : 'status', status)
    this.url = url
    this.retryAfter = busy ? headers.get('retry-after') : null
  }
}

/** The address and headers for a request. A login in the address becomes a header, and a stored one goes only to its own site. */
export function requestFor(address: string, stored?: SiteLogin | null): { url: string; headers: Record<string, string> } {
  const checked = webAddress(address)
  if (!checked) throw new Failure('badAddress')
  const { url, login: written } = splitLogin(checked)
  const isOwnSite = stored && [stored.origin, stored.origin.replace(/^http:/, 'https:')].includes(originOf(url))
  const login = written ?? (isOwnSite ? stored : null)
  const headers: Record<string, string> = { 'User-Agent': USER_AGENT }
  if (login) headers.Authorization = `Basic ${toBase64(new TextEncoder().encode(`${login.username}:${login.password}`))}`
  return { url, headers }
}

export function createHttp({ fetch, clock, network }: Pick<Device, 'fetch' | 'clock' | 'network'>): Http {
  const takeTurn = createHostGate()

  async function readBody(response: Response, limitMb: number, watch: TransferWatch): Promise<Uint8Array> {
    const limit = limitMb * MEGABYTE
    if (Number(response.headers.get('content-length')) > limit) throw new Failure('tooLarge', limitMb)
    const deadline = clock.now() + LIMITS.documentMinutes * MINUTE
    // Only a reader sees a dropped connection on Android; arrayBuffer() would give what had arrived.
    const reader = response.body?.getReader()
    const parts: Uint8Array[] = []
    let size = 0
    while (reader && !watch.signal.aborted) {
      const { done, value } = await reader.read().catch(() => Promise.reject(new Failure('cutShort')))
      if (done) break
      watch.heard()
      parts.push(value)
      size += value.length
      if (size > limit) throw new Failure('tooLarge', limitMb)
      if (clock.now() > deadline) throw new Failure('tooSlow', LIMITS.documentMinutes)
    }
    const bytes = new Uint8Array(size)
    let offset = 0
    for (const part of parts) {
      bytes.set(part, offset)
      offset += part.length
    }
    return bytes
  }

  async function exchange(address: string, options: RequestOptions, watch: TransferWatch): Promise<[Response, Uint8Array]> {
    const { url, headers } = requestFor(address, options.login)
    // Keeps the system's own cache from answering in the server's place.
    headers['Cache-Control'] = 'no-cache'
    if (options.validators?.etag) headers['If-None-Match'] = options.validators.etag
    if (options.validators?.lastModified) headers['If-Modified-Since'] = options.validators.lastModified
    const response = await ky(url, {
      headers,
      retry: 0,
      timeout: false,
      throwHttpErrors: false,
      fetch: () => fetch(url, { headers, signal: watch.signal })
    }).catch(() => Promise.reject(new Failure('unreachable')))
    watch.heard()
    // Thrown during the host's turn, so that a guard hears of it before the next request is sent.
    if (BUSY.includes(response.status)) throw new Refusal(url, response)
    return [response, response.ok ? await readBody(response, options.limitMb, watch) : new Uint8Array()]
  }

  async function get(first: string, options: RequestOptions): Promise<Reply> {
    if (network.get() === 'offline') throw new Failure('offline')
    let address = first
    let permanentUrl = requestFor(first).url
    const login = splitLogin(first).login ?? options.login
    for (let hops = 0; hops <= LIMITS.redirects; hops++) {
      const { url } = requestFor(address)
      const send = (): Promise<[Response, Uint8Array]> =>
        watchTransfer(clock, options.signal, (watch) => exchange(address, { ...options, login }, watch))
      const [response, bytes] = await takeTurn(url, () => options.guard?.(url, send) ?? send(), options.onWait)
      const { status, headers } = response
      if (response.ok || (status === 304 && options.validators)) {
        return {
          bytes,
          url,
          permanentUrl,
          notModified: status === 304,
          charset: /charset\s*=\s*["']?([^"';\s]+)/i.exec(headers.get('content-type') ?? '')?.[1],
          etag: asciiOnly(headers.get('etag')),
          lastModified: asciiOnly(headers.get('last-modified'))
        }
      }
      const next = REDIRECTS.includes(status) && webAddress(headers.get('location'), url)
      if (!next) throw new Refusal(url, response)
      // An address is stored without its login, so one that comes with a login is no use later.
      if (PERMANENT_REDIRECTS.includes(status) && permanentUrl === url && !splitLogin(next).login) permanentUrl = next
      address = next
    }
    throw new Failure('tooManyRedirects', LIMITS.redirects)
  }

  return { get, takeTurn }
}

/** Android refuses to send other characters, so one odd validator would fail a feed for good. */
function asciiOnly(value: string | null): string | null {
  return value && /^[ -~]+$/.test(value) ? value : null
}
