import type { FeedLink } from '@/src/types/adding'
import type { RawDocument } from '@/src/types/parsed'
import { siteName } from '@/src/utils/address'

import { decodeText } from './decode'
import { resolveLink } from './links'
import { oneLine, shorten } from './text'
import { walkHtml } from './walkHtml'

const FEED_TYPE = /^\s*application\/(?:(?:rss|atom|rdf)\+xml|feed\+json)/i
const FEED_ADDRESS = /^feed:|\/\/feeds?\d?\.|[/.=](?:rss2?|atom|feed)(?:\.xml)?\/?(?:[?#&]|$)/i
const FEED_LABEL = /\b(?:rss|atom)\b/i
const FRONT_PAGE = /^https?:\/\/[^/]+\/$/
const MOST_LINKS = 100
const LONGEST_TITLE = 200
const SHORTEST_ARTICLE = 500

export interface PageContents {
  title: string
  canonicalUrl: string | null
  /** It says that it is an article or a video, or has a few paragraphs, and is not a site's front page. */
  holdsArticle: boolean
  /** The feeds that its link tags name, each once. */
  advertised: FeedLink[]
  /** Ordinary links that look like feeds. */
  likelyFeeds: string[]
}

type Link = { href: string; title: string }

export async function examinePage(page: RawDocument, yieldToScreen: () => Promise<void>): Promise<PageContents> {
  const [advertised, likely]: Link[][] = [[], []]
  let [base, title, canonical]: (string | undefined)[] = []
  let anchor: Link | null = null
  let [element, text] = ['', '']
  let [isInParagraph, saysArticle] = [false, false]
  let [proseLength, articleCount] = [0, 0]

  await walkHtml(
    decodeText(page),
    {
      onopentag(name, { href = '', title = '', ...attributes }) {
        element = name
        text = ''
        if (name === 'p') isInParagraph = true
        else if (name === 'article') articleCount++
        else if (name === 'a') anchor = { href, title }
        else if (name === 'base') base ??= href
        else if (name === 'link' && attributes.rel === 'canonical') canonical ??= href
        else if (name === 'link' && namesFeed(href, attributes)) advertised.push({ href, title })
        else if (name === 'meta' && attributes.property === 'og:type') saysArticle = /^(?:article|video)\b/.test(attributes.content ?? '')
      },
      ontext(piece) {
        if (element === 'script' || element === 'style') return
        if (element === 'title') text += piece
        else if (anchor) anchor.title += ` ${piece}`
        else if (isInParagraph) proseLength += piece.trim().length
      },
      onclosetag(name) {
        element = ''
        if (name === 'p') isInParagraph = false
        else if (name === 'title') title ??= text
        else if (name === 'a') {
          if (anchor && (FEED_ADDRESS.test(anchor.href) || FEED_LABEL.test(anchor.title))) likely.push(anchor)
          anchor = null
        }
      }
    },
    yieldToScreen
  )

  const baseUrl = resolveLink(base, page.url) ?? page.url
  return {
    title: titleOf(title ?? ''),
    canonicalUrl: resolveLink(canonical, baseUrl),
    holdsArticle: !FRONT_PAGE.test(page.url) && (saysArticle || articleCount === 1 || proseLength >= SHORTEST_ARTICLE),
    advertised: resolved(advertised, baseUrl),
    likelyFeeds: resolved(likely, baseUrl).map(({ url }) => url)
  }
}

const titleOf = (text: string): string => shorten(oneLine(text), LONGEST_TITLE)

function namesFeed(href: string, { rel = '', type = '' }: Partial<Record<string, string>>): boolean {
  return /\balternate\b/i.test(rel) && (FEED_TYPE.test(type) || (/^\w+\/(?:json|xml)$/i.test(type) && /feed|rss|atom/i.test(href)))
}

function resolved(links: Link[], base: string): FeedLink[] {
  const titles = new Map<string, string>()
  for (const { href, title } of links.slice(0, MOST_LINKS)) {
    const url = resolveLink(href.replace(/^feed:(?=https?:|\/\/)/i, ''), base)
    if (url && !titles.has(url)) titles.set(url, titleOf(title) || siteName(url))
  }
  return Array.from(titles, ([url, title]) => ({ url, title }))
}
