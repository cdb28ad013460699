import { parseFeed } from '@/src/core/parsing/feed'
import type { ParsedItem, RawDocument } from '@/src/types/parsed'

import { sha256 } from './sha256'

/** A feed and its items as they would be stored. An item with no usable date shows null where the app puts the time first seen. */
export async function inspectFeed(document: RawDocument): Promise<object> {
  const feed = await parseFeed(document, { now: Date.now(), sha256, yieldToScreen: async () => {} })
  const items: ParsedItem[] = []
  for await (const batch of feed.changedItems()) items.push(...batch)
  return {
    ...feed.details,
    kind: items.some((item) => item.enclosureUrl) ? 'podcast' : 'article',
    movedTo: feed.movedTo,
    olderUrl: feed.olderUrl,
    hasBadEncoding: feed.hasBadEncoding,
    // The fingerprint follows the spelling of the file, and says nothing of the item.
    items: items.map(({ fingerprint, ...item }) => ({
      ...item,
      publishedAt: item.publishedAt === null ? null : new Date(item.publishedAt)
    }))
  }
}
