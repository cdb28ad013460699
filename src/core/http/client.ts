import { toBase64 } from '@exodus/bytes/base64.js'
import ky from 'ky'

import type { Device } from '@/src/types/device'
import type { RawDocument } from '@/src/types/parsed'
import type { SiteLogin } from '@/src/types/records'
import { originOf, splitLogin, webAddress } from '@/src/utils/address'
import { joinBytes } from '@/src/utils/bytes'
import { Failure } from '@/src/utils/failure'
import { createHostLimit } from './hostLimit'
import { LIMITS, MEGABYTE } from '@/src/utils/limits'
import { MINUTE } from '@/src/utils/time'
import { type TransferWatch, watchTransfer } from './watchTransfer'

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
  headers?: Record<string, string>
  validators?: Validators
  login?: SiteLogin | null
  signal?: AbortSignal
  /** Called when the request has to wait for its host's turn. */
  onWait?(): void
  /** Wraps every request, those that redirects lead to as well, once it has its host's turn. */
  guard?: RequestGuard
}

export interface Answer {
  /** The address after redirects. */
  url: string
  permanentUrl: string
  status: number
  headers: Headers
  /** The next piece of the body, or null at its end. */
  next(): Promise<Uint8Array | null>
}

export interface Http {
  get(url: string, options: RequestOptions & { limitMb: number }): Promise<Reply>
  /** Hands a successful answer to `read`, and drops the connection when that returns. */
  stream<Result>(url: string, options: RequestOptions, read: (answer: Answer) => Promise<Result>): Promise<Result>
  /** Runs a transfer that the system makes under this client's rules: its host's share, the limit on silence, and who is blamed. */
  supervise<Result>(url: string, signal: AbortSignal, transfer: (watch: TransferWatch) => Promise<Result>): Promise<Result>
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
  const withHostSlot = createHostLimit()

  async function readBody({ headers, next }: Answer, limitMb: number): Promise<Uint8Array> {
    const limit = limitMb * MEGABYTE
    if (Number(headers.get('content-length')) > limit) throw new Failure('tooLarge', limitMb)
    const deadline = clock.now() + LIMITS.documentMinutes * MINUTE
    const parts: Uint8Array[] = []
    let size = 0
    for (let part; (part = await next());) {
      parts.push(part)
      size += part.length
      if (size > limit) throw new Failure('tooLarge', limitMb)
      if (clock.now() > deadline) throw new Failure('tooSlow', LIMITS.documentMinutes)
    }
    return joinBytes(parts)
  }

  async function send(address: string, options: RequestOptions, watch: TransferWatch): Promise<Response> {
    const { url, headers } = requestFor(address, options.login)
    // Keeps the system's own cache from answering in the server's place.
    Object.assign(headers, { 'Cache-Control': 'no-cache' }, options.headers)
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
    return response
  }

  async function stream<Result>(first: string, options: RequestOptions, read: (answer: Answer) => Promise<Result>): Promise<Result> {
    if (network.get() === 'offline') throw new Failure('offline')
    let address = first
    let permanentUrl = requestFor(first).url
    const login = splitLogin(first).login ?? options.login
    for (let hops = 0; hops <= LIMITS.redirects; hops++) {
      const { url } = requestFor(address)
      const exchange = (): Promise<{ result: Result } | null> =>
        watchTransfer(clock, options.signal, async (watch) => {
          const response = await send(address, { ...options, login }, watch)
          const { status, headers } = response
          if (response.ok || (status === 304 && options.validators)) {
            return { result: await read({ url, permanentUrl, status, headers, next: bodyReader(response, watch) }) }
          }
          const next = REDIRECTS.includes(status) && webAddress(headers.get('location'), url)
          if (!next) throw new Refusal(url, response)
          // An address is stored without its login, so one that comes with a login is no use later.
          if (PERMANENT_REDIRECTS.includes(status) && permanentUrl === url && !splitLogin(next).login) permanentUrl = next
          address = next
          return null
        })
      const answered = await withHostSlot(url, () => options.guard?.(url, exchange) ?? exchange(), options.onWait)
      if (answered) return answered.result
    }
    throw new Failure('tooManyRedirects', LIMITS.redirects)
  }

  async function blame(error: unknown): Promise<never> {
    await network.check()
    throw network.get() === 'offline' ? new Failure('offline') : error
  }

  return {
    stream: (url, options, read) => stream(url, options, read).catch(blame),
    supervise: (url, signal, transfer) => withHostSlot(url, () => watchTransfer(clock, signal, transfer)).catch(blame),
    get: (address, options) =>
      stream(address, options, async (answer) => {
        const { url, permanentUrl, status, headers } = answer
        return {
          bytes: status === 304 ? new Uint8Array() : await readBody(answer, options.limitMb),
          url,
          permanentUrl,
          notModified: status === 304,
          charset: /charset\s*=\s*["']?([^"';\s]+)/i.exec(headers.get('content-type') ?? '')?.[1],
          etag: asciiOnly(headers.get('etag')),
          lastModified: asciiOnly(headers.get('last-modified'))
        }
      }).catch(blame)
  }
}

/** When to ask again after a failure that costs no attempt: 0 for as soon as the network allows. Null when the site is to blame. */
export function retryWithoutBlame(error: unknown): number | null {
  return error instanceof Failure && error.problem.code === 'offline' ? 0 : null
}

function bodyReader(response: Response, watch: TransferWatch): Answer['next'] {
  // Only a reader sees a dropped connection on Android; arrayBuffer() would give what had arrived.
  const reader = response.ok ? response.body?.getReader() : undefined
  return async () => {
    if (watch.signal.aborted) throw new Failure('cutShort')
    const step = await reader?.read().catch(() => Promise.reject(new Failure('cutShort')))
    if (watch.signal.aborted) throw new Failure('cutShort')
    watch.heard()
    return step && !step.done ? step.value : null
  }
}

/** Android refuses to send other characters, so one odd validator would fail a feed for good. */
function asciiOnly(value: string | null): string | null {
  return value && /^[ -~]+$/.test(value) ? value : null
}
