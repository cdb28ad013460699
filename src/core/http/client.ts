import type { Device, Network, Unsubscribe } from '@/src/types/device'
import type { RawDocument } from '@/src/types/parsed'
import type { ProblemCode } from '@/src/types/records'
import { splitLogin } from '@/src/utils/address'
import { joinBytes } from '@/src/utils/bytes'
import { Failure, problemOf } from '@/src/utils/failure'
import { LIMITS, MEGABYTE } from '@/src/utils/limits'
import { createEmitter } from '@/src/utils/observable'
import { MINUTE } from '@/src/utils/time'

import { hasChallengeHeader } from './botCheck'
import { createConnectivity } from './connectivity'
import { AskedToWait, Refusal } from './failures'
import { charsetIn, serverTimeIn, type Validators, validatorsIn } from './headers'
import { createHostLimit } from './hostLimit'
import { PORTAL_STATUSES, probeSite } from './probe'
import { startChain } from './redirects'
import { requestFor } from './request'
import { createRetryAfter, type RetryAfterStore } from './retryAfter'
import { bodyReader, createSend, type SendOptions } from './send'
import { BROKEN_CONNECTION, type TransferWatch, watchTransfer } from './watchTransfer'

export { AskedToWait, Refusal, retryWithoutBlame } from './failures'
export type { Validators } from './headers'
export { requestFor } from './request'

export const WRONG_CONTENT: ProblemCode[] = ['notFeed', 'noArticle', 'otherPage', 'lockedPage', 'wrongFileType', 'tooManyRedirects']

export interface Reply extends RawDocument, Validators {
  notModified: boolean
  /** The address reached through permanent redirects alone, and never by a step down to http. */
  permanentUrl: string
}

interface RequestOptions extends SendOptions {
  signal?: AbortSignal
  /** Called when the request has to wait for others to the same host. */
  onWait?(): void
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

/** Pass any failure of these to `retryWithoutBlame`, which says whether the site is at fault. */
export interface Http {
  get(url: string, options: RequestOptions & { limitMb: number }): Promise<Reply>
  /** Hands a successful answer to `read`, and drops the connection when that returns. */
  stream<Result>(url: string, options: RequestOptions, read: (answer: Answer) => Promise<Result>): Promise<Result>
  /** Runs a transfer that the system makes under this client's rules: its host's share, the limit on silence, and who is blamed. */
  supervise<Result>(url: string, signal: AbortSignal, transfer: (watch: TransferWatch) => Promise<Result>): Promise<Result>
  /** For a fault found later in what an address gave. Throws it again, or `offline` if a login portal answered in the site's place. */
  blame(url: string, error: unknown): Promise<never>
  /** The time before which a host has asked not to be called, if any. */
  retryAfter(url: string): number | null
  /** Offline also on a network that has no internet. */
  network: Network
  /** Calls back with the time by each answering server's clock. */
  onServerTime(listener: (reading: { url: string; time: number }) => void): Unsubscribe
}

/** What the client needs from the library. */
export interface KnownSites {
  workingAddresses(): Promise<string[]>
  retryAfter: RetryAfterStore
}

type Parts = Pick<Device, 'fetch' | 'clock' | 'network' | 'systemSeesInternet' | 'onScreen'>

const NO_SITES: KnownSites = { workingAddresses: async () => [], retryAfter: { saved: [], save: async () => {} } }

export function createHttp(device: Parts, sites = NO_SITES): Http {
  const { clock, network, onScreen } = device
  const send = createSend(device.fetch)
  const withHostSlot = createHostLimit()
  const retryAfter = createRetryAfter(clock, sites.retryAfter)
  const serverTimes = createEmitter<{ url: string; time: number }>()
  const connectivity = createConnectivity({
    ...device,
    workingAddresses: async () => (await sites.workingAddresses()).filter((url) => !retryAfter.of(url)),
    probe: (url) => probeSite(send, clock, url)
  })

  function call<Result>(url: string, options: RequestOptions, transfer: (watch: TransferWatch) => Promise<Result>): Promise<Result> {
    async function start(): Promise<Result> {
      // Android can still report a loss of network that is long over.
      if (network.get() === 'offline') await network.check()
      if (network.get() === 'offline') throw new Failure('offline')
      const until = retryAfter.of(url)
      if (until) throw new AskedToWait(url, until)
      return watchTransfer(clock, options.signal, transfer, [onScreen, network])
    }
    return withHostSlot(url, start, options.onWait)
  }

  async function stream<Result>(first: string, options: RequestOptions, read: (answer: Answer) => Promise<Result>): Promise<Result> {
    const chain = startChain(requestFor(first).url)
    const login = splitLogin(first).login ?? options.login
    for (let hops = 0; hops <= LIMITS.redirects; hops++) {
      const { url } = splitLogin(chain.address)
      const answered = await call(url, options, async (watch) => {
        const response = await send(chain.address, { ...options, login, headers: { ...options.headers, Cookie: chain.cookies() } }, watch)
        const { status, headers } = response
        if (url.startsWith('https:') && first.startsWith('https:')) connectivity.confirm(url)
        const serverTime = serverTimeIn(headers)
        if (serverTime) serverTimes.emit({ url, time: serverTime })

        if ((response.ok || (status === 304 && options.validators)) && !hasChallengeHeader(headers)) {
          return { result: await read({ url, permanentUrl: chain.permanentUrl, status, headers, next: bodyReader(response, watch) }) }
        }
        if (await chain.follow(response)) return null
        await retryAfter.record(url, response)
        throw new Refusal(url, response)
      })
      if (answered) return answered.result
    }
    throw new Failure('tooManyRedirects', LIMITS.redirects)
  }

  async function blame(url: string, error: unknown, signal?: AbortSignal): Promise<never> {
    const { code, value = 0 } = problemOf(error)
    const isLikePortal = WRONG_CONTENT.includes(code) || (code === 'status' && PORTAL_STATUSES.includes(value))
    const mayBeNetwork = BROKEN_CONNECTION.includes(code) || code === 'interrupted' || (isLikePortal && url.startsWith('http:'))
    if (!mayBeNetwork || signal?.aborted) throw error
    await network.check()
    if (code !== 'interrupted' && (await connectivity.reachesOthersThan(url))) throw error
    throw new Failure(connectivity.get() === 'offline' ? 'offline' : 'interrupted')
  }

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

  function get(address: string, options: RequestOptions & { limitMb: number }): Promise<Reply> {
    let hasHeaders = false

    async function readReply(answer: Answer): Promise<Reply> {
      const { url, permanentUrl, status, headers } = answer
      hasHeaders = true
      const bytes = status === 304 ? new Uint8Array() : await readBody(answer, options.limitMb)
      return { bytes, url, permanentUrl, notModified: status === 304, charset: charsetIn(headers), ...validatorsIn(headers) }
    }

    const attempt = (): Promise<Reply> => stream(address, options, readReply).catch((error) => blame(address, error, options.signal))
    return attempt().catch((error) => {
      const { code } = problemOf(error)
      // iOS can miss a reply that has no body, such as a 304 or a redirect, which then looks like a timeout.
      if (code === 'interrupted' || (code === 'timeout' && !hasHeaders)) return attempt()
      throw error
    })
  }

  return {
    get,
    stream: (url, options, read) => stream(url, options, read).catch((error) => blame(url, error, options.signal)),
    supervise: (url, signal, transfer) => call(url, { signal }, transfer).catch((error) => blame(url, error, signal)),
    blame,
    retryAfter: retryAfter.of,
    network: connectivity,
    onServerTime: serverTimes.subscribe
  }
}
