import { parse } from 'node-html-parser'

import type { RawDocument } from '@/src/types/parsed'
import { siteName } from '@/src/utils/address'

import { decodeText } from './decode'
import { resolveLink } from './links'
import { decodeEntities, oneLine } from './text'

const FEED_TYPE = /^\s*application\/(?:(?:rss|atom|rdf)\+xml|feed\+json)/i
const MOST_TAGS = 1000

// Only these tags go to the parser: building the tree of a whole page would hold up the screen.
const LINK_OR_UNSEEN = /<!--[^]*?(?:-->|$)|<script[\s>][^]*?(?:<\/script|$)|(<(?:link|base)\s(?:[^<>"]*"[^<"]*"){0,64}[^<>"]*>)/gi

/** The feeds that a web page names in its link tags, each once. */
export function advertisedFeeds(page: RawDocument): { url: string; title: string }[] {
  const tags = Array.from(decodeText(page).matchAll(LINK_OR_UNSEEN), (match) => match[1]).filter(Boolean)
  const root = parse(tags.slice(0, MOST_TAGS).join(''))
  const base = resolveLink(root.querySelector('base')?.getAttribute('href'), page.url) ?? page.url
  const titles = new Map<string, string>()
  for (const link of root.querySelectorAll('link')) {
    // The parser's own decoding would turn the `&copy` of a query into ©.
    const attributes = Object.entries(link.rawAttributes).map(([name, value]) => [name.toLowerCase(), decodeEntities(value ?? '')] as const)
    const { rel = '', type = '', href = '', title = '' } = Object.fromEntries(attributes)
    const isFeed =
      /\balternate\b/i.test(rel) && (FEED_TYPE.test(type) || (/^\w+\/(?:json|xml)$/i.test(type) && /feed|rss|atom/i.test(href)))
    const url = isFeed && resolveLink(href.replace(/^feed:(?=https?:|\/\/)/i, ''), base)
    if (url && !titles.has(url)) titles.set(url, oneLine(title) || siteName(url))
  }
  return Array.from(titles, ([url, title]) => ({ url, title }))
}
