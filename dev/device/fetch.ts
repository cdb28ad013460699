import type { Connection, Fetch, Observable } from '@/src/types/device'

import { ANSWER_HEADER, DEV_PAGE_HEADER, RELAY_PATH, type RelayAnswer, type RelayRequest } from '../protocol'

const WITHOUT_BODY = [204, 205, 304]

export function createRelayedFetch(network: Observable<Connection>): Fetch {
  let link = new AbortController()
  network.subscribe((connection) => {
    if (connection !== 'offline') return
    link.abort(new TypeError('The connection was lost.'))
    link = new AbortController()
  })

  return async (url, { headers, signal }) => {
    if (network.get() === 'offline') throw new TypeError('There is no connection.')
    const relayed = await fetch(RELAY_PATH, {
      method: 'POST',
      headers: { [DEV_PAGE_HEADER]: '1', 'Content-Type': 'application/json' },
      body: JSON.stringify({ url, headers } satisfies RelayRequest),
      signal: AbortSignal.any([signal, link.signal])
    })
    if (!relayed.ok) throw new TypeError(await relayed.text())
    const answer: RelayAnswer = JSON.parse(decodeURIComponent(relayed.headers.get(ANSWER_HEADER) ?? ''))
    if ('error' in answer) throw new TypeError(answer.error)
    return new Response(WITHOUT_BODY.includes(answer.status) ? null : relayed.body, answer)
  }
}
