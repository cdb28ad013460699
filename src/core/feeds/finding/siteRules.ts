export interface SiteFeeds {
  /** Guesses, which may turn out not to be feeds. */
  urls: string[]
  /** The address stands for the source itself, as a profile does, and is not a page to read. */
  isProfile: boolean
}

interface Rule {
  /** Matched against the host, less any `www.` or the like, with the path and query. */
  pattern: RegExp
  feeds: string[]
  isProfile?: true
}

const HOST_PREFIX = /^www\.|^\w+\.(?=(?:youtube|reddit)\.com$)/
const YOUTUBE = 'https://www.youtube.com/feeds/videos.xml'
const REDDIT = 'https://www.reddit.com'

// The first match counts. No profile's pattern matches a feed's own address, which is used as it was typed.
const RULES: Rule[] = [
  { pattern: /^youtube\.com\/channel\/(UC[\w-]+)/, feeds: [`${YOUTUBE}?channel_id=$1`], isProfile: true },
  { pattern: /^youtube\.com\/playlist\?(?:.*&)?list=([\w-]+)/, feeds: [`${YOUTUBE}?playlist_id=$1`], isProfile: true },
  { pattern: /^(?:youtube\.com\/watch|youtu\.be\/[\w-]+)\?(?:.*&)?list=([\w-]+)/, feeds: [`${YOUTUBE}?playlist_id=$1`] },
  // Only the page knows which channel has this name.
  { pattern: /^youtube\.com\/(?:@|c\/|user\/)/, feeds: [], isProfile: true },

  { pattern: /^reddit\.com\/(r\/[\w+]+\/top)\/?\?(?:.*&)?(t=\w+)/, feeds: [`${REDDIT}/$1/.rss?$2`], isProfile: true },
  { pattern: /^reddit\.com\/(r\/[\w+]+(?:\/(?:hot|new|top|rising))?)\/?(?:\?|$)/, feeds: [`${REDDIT}/$1/.rss`], isProfile: true },
  { pattern: /^reddit\.com\/u(?:ser)?\/([\w-]+(?:\/m\/\w+)?)\/?(?:\?|$)/, feeds: [`${REDDIT}/user/$1/.rss`], isProfile: true },
  { pattern: /^reddit\.com\/(r\/\w+)\//, feeds: [`${REDDIT}/$1/.rss`] },

  { pattern: /^bsky\.app\/profile\/([^/?]+)\/?(?:\?|$)/, feeds: ['/profile/$1/rss'], isProfile: true },
  { pattern: /^bsky\.app\/profile\/([^/?]+)\/post\//, feeds: ['/profile/$1/rss'] },

  {
    pattern: /^github\.com\/([\w-]+(?:\/[\w.-]+\/(?:releases|tags|commits(?:\/[\w-]+)?))?)\/?(?:\?|$)/,
    feeds: ['/$1.atom'],
    isProfile: true
  },
  { pattern: /^github\.com\/([\w-]+\/[\w.-]+?)(?:\.git)?(?:[/?]|$)/, feeds: ['/$1/releases.atom', '/$1/commits.atom', '/$1/tags.atom'] },

  { pattern: /^(?:open\.substack\.com\/pub\/|substack\.com\/@)([\w-]+)/, feeds: ['https://$1.substack.com/feed'] },
  { pattern: /^[\w-]+\.substack\.com\/(?:archive|about)?(?:\?|$)/, feeds: ['/feed'], isProfile: true },
  { pattern: /^[\w-]+\.substack\.com\/p\//, feeds: ['/feed'] },

  { pattern: /^medium\.com\/(@[\w.-]+|tag\/[\w-]+|[\w-]+(?:\/tagged\/[\w-]+)?)\/?(?:\?|$)/, feeds: ['/feed/$1'], isProfile: true },
  { pattern: /^medium\.com\/(?!p\/|feed\/)(@?[\w.-]+)\//, feeds: ['/feed/$1'] },
  { pattern: /^[\w-]+\.medium\.com\/(?:\?|$)/, feeds: ['/feed'], isProfile: true },
  { pattern: /^[\w-]+\.medium\.com\//, feeds: ['/feed'] },

  // Mastodon runs on any host, and shows the accounts of other hosts too.
  { pattern: /^[^/]+\/(?:deck\/)?@([\w.-]+)@([\w.-]+)\/?(?:\?|$)/, feeds: ['https://$2/@$1.rss'], isProfile: true },
  { pattern: /^[^/]+\/(@\w+)\/?(?:\?|$)/, feeds: ['/$1.rss'], isProfile: true },
  { pattern: /^[^/]+\/(@\w+)\/\d+/, feeds: ['/$1.rss'] }
]

/** Where a well-known kind of site keeps the feeds for one of its pages. */
export function siteFeedsOf(address: string): SiteFeeds {
  const { origin, hostname, pathname, search } = new URL(address)
  const page = hostname.replace(HOST_PREFIX, '') + pathname + search
  for (const { pattern, feeds, isProfile = false } of RULES) {
    const match = pattern.exec(page)
    if (!match) continue
    const urls = feeds.map((feed) => feed.replace(/\$(\d)/g, (_, group: string) => match[Number(group)]))
    return { isProfile, urls: urls.map((url) => (url.startsWith('/') ? origin + url : url)) }
  }
  return { isProfile: false, urls: [] }
}
