import { Failure } from '@/src/utils/failure'

import type { FeedHead, FeedScan, UnreadEntry } from '../entry'
import { oneLine } from '../text'
import { cutFeed } from './cut'
import { firstValue, parseElement, type Element } from './element'
import { createNames } from './namespaces'
import { authorOf, linkOf, readEntry } from './readEntry'
import { imageOf } from './readMedia'
import { addressOf, textOf } from './values'

const ATOM_ROOT = /^<(?:[\w.-]+:)?feed\b/i
const RDF_ROOT = /^<(?:[\w.-]+:)?rdf\b/i
const CHANNEL = /<(?:[\w.-]+:)?channel[\s>]/i

/** RSS 0.9x, 1.0 and 2.0, and Atom 0.3 and 1.0. Feeds mix their elements freely, so one reader serves them all. */
export function* scanXmlFeed(chunks: Iterable<string>, url: string): FeedScan {
  let head = ''
  let channel: Element | undefined
  let author: string | null = null
  let hasLateDetails = false

  for (const pieces of cutFeed(chunks)) {
    const entries: UnreadEntry[] = []
    for (const { text, isEntry } of pieces) {
      if (isEntry) {
        if (!channel) {
          channel = parseChannel(head, url)
          author = authorOf(channel)
        }
        const { scope } = channel
        entries.push({ text, read: () => readEntry(parseElement(text, scope), author) })
      } else if (text.includes('<')) {
        head += text
        hasLateDetails ||= channel !== undefined && /<\w/.test(text)
      }
    }
    yield entries
  }
  // RDF describes many things besides feeds.
  if (RDF_ROOT.test(head) && !CHANNEL.test(head)) throw new Failure('notFeed')
  return readHead(channel && !hasLateDetails ? channel : parseChannel(head, url))
}

/** RSS 1.0 puts its image after the channel's end, so all that follows the channel's start belongs to it. */
function parseChannel(head: string, documentUrl: string): Element {
  const scope = { names: createNames(), documentUrl, base: null }
  const start = ATOM_ROOT.test(head) ? -1 : head.search(CHANNEL)
  return start < 0 ? parseElement(head, scope) : parseElement(head.slice(start), parseElement(head.slice(0, start), scope).scope)
}

function readHead(channel: Element): FeedHead {
  return {
    details: {
      title: firstValue(channel, ['title', 'dc:title', 'itunes:title'], textOf) ?? '',
      siteUrl: linkOf(channel),
      description: firstValue(channel, ['description', 'subtitle', 'tagline', 'itunes:summary', 'dc:description'], textOf) ?? '',
      imageUrl: firstValue(channel, ['itunes:image', 'image', 'icon', 'logo', 'media:thumbnail'], imageOf),
      language: firstValue(channel, ['language', 'dc:language'], textOf) ?? (oneLine(channel.attributes['xml:lang'] ?? '') || null),
      isSerial: firstValue(channel, ['itunes:type'], textOf)?.toLowerCase() === 'serial'
    },
    movedTo: firstValue(channel, ['itunes:new-feed-url'], addressOf),
    olderUrl: firstValue(channel, ['link'], (link) => (link.attributes.rel === 'next' ? addressOf(link) : null))
  }
}
