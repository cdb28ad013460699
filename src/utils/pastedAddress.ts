import { typedAddress } from './address'

const SHORTHANDS: [pattern: RegExp, address: string][] = [
  [/^\/?r\/([\w+]+)\/?$/i, 'https://www.reddit.com/r/$1'],
  [/^\/?u\/([\w-]+)\/?$/i, 'https://www.reddit.com/user/$1'],
  [/^@?([\w.-]+)@([\w-]+(?:\.[\w-]+)+)$/, 'https://$2/@$1'],
  [/^(?:@([\w-]+(?:\.[\w-]+)+)|([\w-]+\.bsky\.social))$/i, 'https://bsky.app/profile/$1$2']
]
const FILE_WITH_SPACES = /^https?:\/\/\S*( [^\s:@]+){1,5}\.(?:xml|rss|atom|json|mp[34]|m4a)(?:\?\S*)?$/i

/** The address meant by what was typed or pasted: an address, a handle, or another app's words around a link. Null for keywords. */
export function pastedAddress(pasted: string): string | null {
  // Apps put invisible direction marks around the handles that they show.
  const text = pasted.replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '').trim()
  const shorthand = SHORTHANDS.find(([pattern]) => pattern.test(text))
  if (shorthand) return text.replace(...shorthand)
  const link = linkIn(text)
  // Left as it was typed, since an address with no scheme may also be tried as plain http.
  return (/\s/.test(text) && !FILE_WITH_SPACES.test(text) ? [link, text] : [text, link]).find(typedAddress) ?? null
}

/** Without the punctuation of the sentence around it. A bracket that the link itself opened is part of it. */
function linkIn(text: string): string {
  const link = /https?:\/\/[^\s<>"“”«»「」（）。，]*[^\s<>"“”«»「」（）。，.,;:!?'’\]]/i.exec(text)?.[0] ?? ''
  return link.split(')').length > link.split('(').length ? link.slice(0, link.lastIndexOf(')')) : link
}
