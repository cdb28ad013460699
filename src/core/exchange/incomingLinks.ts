import { typedAddress } from '@/src/utils/address'

const FEED_SCHEME = /^(feed|pcast|itpc):/i
const ADD_LINK = /^(?:haversack:)?\/*add\/?\?(?:.*?&)??url=(.*)$/i

/** The route for a link that opened the app. Links can fill in Add Source and do nothing else, since any page can send one. */
export function routeForLink(link: string): string {
  const parameter = ADD_LINK.exec(link)?.[1] ?? ''
  // An address that was pasted in unescaped keeps its own query.
  const passed = /^[a-z]+:|^[^&]*\?/i.test(parameter) ? parameter : new URLSearchParams(`url=${parameter}`).get('url')
  const address = FEED_SCHEME.test(link) ? link : (passed ?? '')
  // The router decodes a parameter twice, which would spoil the escapes in a private feed's token.
  return typedAddress(address) ? `/add?url=${encodeURIComponent(address.replaceAll('%', '%25'))}` : '/'
}
