import { pipeline } from 'node:stream/promises'
import type { ReadableStream } from 'node:stream/web'
import type { RequestHandler } from 'express'
import * as v from 'valibot'

import { ANSWER_HEADER, type RelayAnswer, type RelayRequest } from '../protocol'

const PASSED_BACK = [
  ...['content-type', 'content-length', 'content-range', 'accept-ranges', 'etag', 'last-modified', 'date', 'age'],
  ...['location', 'set-cookie', 'retry-after', 'www-authenticate', 'cf-mitigated', 'x-amzn-waf-action', 'x-vercel-mitigated']
]

const requestSchema: v.GenericSchema<RelayRequest> = v.object({
  method: v.optional(v.picklist(['GET', 'HEAD'])),
  url: v.pipe(v.string(), v.url(), v.regex(/^https?:\/\//i)),
  headers: v.record(v.string(), v.string())
})

/**
 * Makes one request for the page, which CORS keeps from making it itself. The outcome travels in a header of a plain 200,
 * so that the browser follows no redirect, asks for no login, logs no error and never takes the body for a page.
 */
export const relay: RequestHandler = async (request, response) => {
  if (!v.is(requestSchema, request.body)) {
    response.status(400).type('text').send('The relay takes an http or https address and its headers.')
    return
  }
  const { url, method, headers } = request.body
  const answer = (outcome: RelayAnswer): void =>
    response
      .set({
        [ANSWER_HEADER]: encodeURIComponent(JSON.stringify(outcome)),
        'Content-Type': 'application/octet-stream',
        'Content-Security-Policy': 'sandbox',
        'X-Content-Type-Options': 'nosniff',
        'Cache-Control': 'no-store, no-transform'
      })
      .flushHeaders()

  const pageLeft = new AbortController()
  response.on('close', () => pageLeft.abort())
  try {
    const upstream = await fetch(url, { method, headers, redirect: 'manual', signal: pageLeft.signal })
    answer({ status: upstream.status, headers: passedBack(upstream.headers) })
    await pipeline((upstream.body as ReadableStream | null) ?? [], response)
  } catch (error) {
    // When a body breaks off, the pipeline has already broken off ours.
    if (response.headersSent) return
    answer({ error: String(error instanceof Error ? (error.cause ?? error) : error) })
    response.end()
  }
}

function passedBack(headers: Headers): Record<string, string> {
  // The body arrives here decompressed, so a compressed length would be wrong.
  const names = headers.has('content-encoding') ? PASSED_BACK.filter((name) => name !== 'content-length') : PASSED_BACK
  // Several cookies come joined by commas, as on a phone.
  return Object.fromEntries(names.flatMap((name) => (headers.has(name) ? [[name, headers.get(name) ?? '']] : [])))
}
