import { typedAddress } from './address'

const SHORTHANDS: [pattern: RegExp, address: string][] = [
  [/^\/?r\/([\w+]+)\/?$/i, 'https://www.reddit.com/r/$1'],
  [/^\/?u\/([\w-]+)\/?$/i, 'https://www.reddit.com/user/$1'],
  [/^@?([\w.-]+)@([\w-]+(?:\.[\w-]+)+)$/, 'https://$2/@$1'],
  [/^(?:@([\w-]+(?:\.[\w-]+)+)|([\w-]+\.bsky\.social))$/i, 'https://bsky.app/profile/$1$2']
]

/** The address meant by what was typed or pasted: an address, a handle, or another app's words around a link. Null for keywords. */
export function pastedAddress(pasted: string): string | null {
  // Apps put invisible direction marks around the handles that they show.
  const text = pasted.replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '').trim()
  const shorthand = SHORTHANDS.find(([pattern]) => pattern.test(text))
  if (shorthand) return text.replace(...shorthand)
  const link = /https?:\/\/[^\s<>"]*[^\s<>".,;:!?]/i.exec(text)?.[0] ?? ''
  // Left as it was typed, since an address with no scheme may also be tried as plain http.
  return [text, link].find(typedAddress) ?? null
}
