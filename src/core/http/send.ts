import ky from 'ky'

import type { Fetch } from '@/src/types/device'
import type { SiteLogin } from '@/src/types/records'
import { Failure } from '@/src/utils/failure'

import type { Validators } from './headers'
import { requestFor } from './request'
import type { TransferWatch } from './watchTransfer'

export interface SendOptions {
  method?: 'GET' | 'HEAD'
  headers?: Record<string, string | undefined>
  validators?: Validators
  login?: SiteLogin | null
}

/** One request, whose response may be a redirect or an error. */
export type Send = (address: string, options: SendOptions, watch: TransferWatch) => Promise<Response>

export function createSend(fetch: Fetch): Send {
  const client = ky.create({
    fetch: (request) => fetch(request as Request),
    // Cache-Control keeps the system's own cache from answering in the server's place.
    headers: { Accept: '*/*', 'Cache-Control': 'no-cache' },
    retry: 0,
    timeout: false,
    throwHttpErrors: false
  })

  return async (address, { method = 'GET', headers: given, validators, login }, watch) => {
    const { url, headers: own } = requestFor(address, login)
    const conditions = { 'If-None-Match': validators?.etag, 'If-Modified-Since': validators?.lastModified }
    const headers = Object.entries({ ...own, ...given, ...conditions }).filter((header): header is [string, string] => !!header[1])
    const response = await client(url, { method, headers, signal: watch.signal }).catch(() => Promise.reject(new Failure('unreachable')))
    watch.heard()
    return response
  }
}

/** Gives a function for the next piece of a body, which is null at its end. */
export function bodyReader(response: Response, watch: TransferWatch): () => Promise<Uint8Array | null> {
  // Only a reader sees a dropped connection on Android; arrayBuffer() would give what had arrived.
  const reader = response.ok ? response.body?.getReader() : undefined
  // A signal stops reaching a request once that has been garbage collected.
  watch.signal.addEventListener('abort', () => reader?.cancel().catch(() => {}))
  return async () => {
    if (watch.signal.aborted) throw new Failure('cutShort')
    const step = await reader?.read().catch(() => Promise.reject(new Failure('cutShort')))
    if (watch.signal.aborted) throw new Failure('cutShort')
    watch.heard()
    return step && !step.done ? step.value : null
  }
}
