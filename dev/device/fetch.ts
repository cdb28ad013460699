import type { Connection, Fetch, Observable } from '@/src/types/device'

import { ANSWER_HEADER, DEV_PAGE_HEADER, RELAY_PATH, type RelayAnswer, type RelayRequest } from '../protocol'
import { switches } from '../switches'

const WITHOUT_BODY = [204, 205, 304]
const PORTAL_PAGE = '<!doctype html><html><title>Guest Wi-Fi</title><body><p>Accept the terms to go online.</p></body></html>'

/** A browser's requests and responses drop cookies and the user agent from their headers. A phone's keep them. */
function withAllHeaders<Message extends Request | Response>(message: Message, headers: HeadersInit = message.headers): Message {
  return Object.defineProperty(message, 'headers', { value: new Headers(headers) })
}

globalThis.Request = class extends Request {
  constructor(input: RequestInfo | URL, init?: RequestInit) {
    super(input, init)
    withAllHeaders(this, init?.headers)
  }
}

export function createRelayedFetch(network: Observable<Connection>): Fetch {
  const isCutOff = (): boolean => network.get() === 'offline' || switches.get().internet !== 'working'
  let link = new AbortController()
  for (const source of [network, switches]) {
    source.subscribe(() => {
      if (!isCutOff()) return
      link.abort(new TypeError('The connection was lost.'))
      link = new AbortController()
    })
  }

  return async ({ url, method, headers, signal }) => {
    // A portal cannot pose as an https site.
    const meetsPortal = network.get() !== 'offline' && switches.get().internet === 'portal' && url.startsWith('http:')
    if (meetsPortal) return new Response(PORTAL_PAGE, { headers: { 'Content-Type': 'text/html' } })
    if (isCutOff()) throw new TypeError('There is no connection.')
    const relayed = await fetch(RELAY_PATH, {
      method: 'POST',
      headers: { [DEV_PAGE_HEADER]: '1', 'Content-Type': 'application/json' },
      body: JSON.stringify({ url, method, headers: Object.fromEntries(headers) } satisfies RelayRequest),
      signal: AbortSignal.any([signal, link.signal])
    })
    if (!relayed.ok) throw new TypeError(await relayed.text())
    const answer: RelayAnswer = JSON.parse(decodeURIComponent(relayed.headers.get(ANSWER_HEADER) ?? ''))
    if ('error' in answer) throw new TypeError(answer.error)
    // The panel's clock stands for time passing everywhere, and not for a phone whose clock is wrong.
    if (answer.headers.date)
      answer.headers.date = new Date(new Date(answer.headers.date).getTime() + switches.get().clockAheadMs).toUTCString()
    return withAllHeaders(new Response(WITHOUT_BODY.includes(answer.status) ? null : relayed.body, answer), answer.headers)
  }
}
