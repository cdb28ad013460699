/** From a prefix as a document writes it to the usual one, both with their colon. The feed formats themselves get none. */
export type Prefixes = ReadonlyMap<string, string>

const USUAL_PREFIXES: [address: string, prefix: string][] = [
  ['w3.org/2005/atom', ''],
  ['purl.org/atom/ns', ''],
  ['purl.org/rss/1.0/modules/content', 'content:'],
  ['purl.org/rss/1.0/modules', 'module:'],
  ['purl.org/rss/1.0', ''],
  ['purl.org/dc/', 'dc:'],
  ['itunes.com/dtds/podcast', 'itunes:'],
  ['yahoo.com/mrss', 'media:'],
  ['rssboard.org/media-rss', 'media:'],
  ['podcastindex', 'podcast:'],
  ['podlove.org/simple-chapters', 'psc:']
]

const DECLARATION = /\sxmlns(?::([\w.-]+))?\s*=\s*["']([^"']*)/g

/** The prefixes in force inside a tag. One bound to an unknown address keeps its spelling, since feeds often misspell addresses. */
export function declarePrefixes(attributes: string, outer: Prefixes): Prefixes {
  if (!attributes.includes('xmlns')) return outer
  const prefixes = new Map(outer)
  for (const [, name, address] of attributes.toLowerCase().matchAll(DECLARATION)) {
    const written = name ? `${name}:` : ''
    prefixes.set(written, USUAL_PREFIXES.find((known) => address.includes(known[0]))?.[1] ?? written)
  }
  return prefixes
}

export function usualName(name: string, prefixes: Prefixes): string {
  const prefix = name.slice(0, name.indexOf(':') + 1)
  const usual = prefixes.get(prefix) ?? prefix
  return usual === prefix ? name : usual + name.slice(prefix.length)
}
