import type { Clock } from '@/src/types/device'
import { originOf } from '@/src/utils/address'
import { Failure } from '@/src/utils/failure'
import { LIMITS } from '@/src/utils/limits'

import { FEED_REQUEST } from './documents'
import { startChain } from './redirects'
import { bodyReader, type Send } from './send'
import { watchTransfer } from './watchTransfer'

export const PORTAL_STATUSES = [403, 511]

const FEED_START = /<(rss|feed|rdf:RDF)[\s>]|^\W*\{/

/** Resolves if a feed's own site answers, as opposed to nothing or a login portal. */
export function probeSite(send: Send, clock: Clock, feedUrl: string): Promise<void> {
  return watchTransfer(clock, undefined, async (watch) => {
    if (feedUrl.startsWith('https:')) return void (await send(`${originOf(feedUrl)}/`, { method: 'HEAD' }, watch))

    // A portal can answer for a plain address, but not with a feed.
    const chain = startChain(feedUrl)
    for (let hops = 0; hops <= LIMITS.redirects; hops++) {
      const response = await send(chain.address, FEED_REQUEST, watch)
      if (await chain.follow(response)) continue
      const start = (await bodyReader(response, watch)())?.subarray(0, 2048) ?? []
      if (response.ok ? FEED_START.test(String.fromCharCode(...start)) : !PORTAL_STATUSES.includes(response.status)) return
      break
    }
    throw new Failure('notFeed')
  })
}
