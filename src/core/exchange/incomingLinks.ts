import { oneLine, wellFormed } from '@/src/core/parsing/text'
import { typedAddress } from '@/src/utils/address'
import { LIMITS } from '@/src/utils/limits'
import { pastedAddress } from '@/src/utils/pastedAddress'

const FEED_SCHEME = /^(feed|pcast|itpc):/i
const ADD_LINK = /^(?:haversack:)?\/*add\/?\?(?:.*?&)??url=(.*)$/i
const SHARE_LINK = /^haversack:\/\/expo-sharing\b/i

let shareCount = 0

/** The route for a link that opened the app. Links can fill in Add Source and do nothing else, since any page can send one. */
export function routeForLink(link: string): '/' | `/add?${string}` {
  if (SHARE_LINK.test(link)) return `/add?share=${++shareCount}`
  const parameter = ADD_LINK.exec(link)?.[1] ?? ''
  // An address that was pasted in unescaped keeps its own query.
  const passed = /^[a-z]+:|^[^&]*\?/i.test(parameter) ? parameter : new URLSearchParams(`url=${parameter}`).get('url')
  const address = FEED_SCHEME.test(link) ? link : (passed ?? '')
  // The router decodes a parameter twice, which would spoil the escapes in a private feed's token.
  return typedAddress(address) ? `/add?url=${encodeURIComponent(address.replaceAll('%', '%25'))}` : '/'
}

/** The address in what another app shared, or else its words. An address that came by itself is meant before any in the words beside it. */
export function textOfShare(texts: string[]): string {
  const words = texts.join('\n').slice(0, LIMITS.quoteLength)
  const address = pastedAddress(texts.find((text) => /^https?:\S+$/i.test(text)) ?? words)
  return address ?? wellFormed(oneLine(words).slice(0, LIMITS.nameLength))
}
