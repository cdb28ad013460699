import type { Attributes } from './siblings'

export interface Names {
  /** From a prefix as a document writes it to the usual one, both with their colon. The feed formats themselves get none. */
  prefixes: ReadonlyMap<string, string>
  /** The names worked out so far, since every entry uses the same few. */
  seen: Map<string, string>
}

const USUAL_PREFIXES: [address: string, prefix: string][] = [
  ['w3.org/2005/atom', ''],
  ['purl.org/atom/ns', ''],
  ['purl.org/rss/1.0/modules/content', 'content:'],
  ['purl.org/rss/1.0/modules', 'module:'],
  ['purl.org/rss/1.0', ''],
  ['purl.oclc.org/net/rss_2.0/enc', ''],
  ['purl.org/dc/', 'dc:'],
  ['itunes.com/dtds/podcast', 'itunes:'],
  ['yahoo.com/mrss', 'media:'],
  ['rssboard.org/media-rss', 'media:'],
  ['podcastindex', 'podcast:'],
  ['podlove.org/simple-chapters', 'psc:']
]

const MOST_NAMES = 200

/** Feeds often use the `atom` prefix without declaring it. */
export function createNames(prefixes: Names['prefixes'] = new Map([['atom:', '']])): Names {
  return { prefixes, seen: new Map() }
}

/** The prefixes in force inside a tag. One bound to an unknown address keeps its spelling, since feeds often misspell addresses. */
export function declarePrefixes(attributes: Attributes, outer: Names): Names {
  let prefixes: Map<string, string> | undefined
  for (const name in attributes) {
    if (!name.startsWith('xmlns')) continue
    const written = name === 'xmlns' ? '' : `${name.slice('xmlns:'.length)}:`
    const address = attributes[name]?.toLowerCase() ?? ''
    prefixes ??= new Map(outer.prefixes)
    if (prefixes.size < MOST_NAMES) prefixes.set(written, USUAL_PREFIXES.find((known) => address.includes(known[0]))?.[1] ?? written)
  }
  return prefixes ? createNames(prefixes) : outer
}

/** In lower case, under its usual prefix. */
export function usualName(written: string, { prefixes, seen }: Names): string {
  const known = seen.get(written)
  if (known) return known
  const name = written.toLowerCase()
  const prefix = name.slice(0, name.indexOf(':') + 1)
  const usual = (prefixes.get(prefix) ?? prefix) + name.slice(prefix.length)
  if (seen.size < MOST_NAMES) seen.set(written, usual)
  return usual
}
