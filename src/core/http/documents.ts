import { LIMITS } from '@/src/utils/limits'

// Some servers refuse a request that names no type, and some give a feed and a page at one address.

export const FEED_REQUEST = {
  limitMb: LIMITS.feedMb,
  headers: { Accept: 'application/rss+xml, application/atom+xml, application/feed+json, application/xml;q=0.9, text/xml;q=0.9, */*;q=0.8' }
}

export const PAGE_REQUEST = { limitMb: LIMITS.pageMb, headers: { Accept: 'text/html, application/xhtml+xml, */*;q=0.8' } }
