import { addressKey, siteName, webAddress } from '@/src/utils/address'

import { isSpeck } from './images'
import { element, elementsOf, type HtmlElement, type HtmlNode, tagSet } from './tree'

export const EMBEDS = tagSet('audio embed iframe object video')

/** What stands in for a frame or a player: a link that carries its site's name. */
export function embedLink(embed: HtmlElement, baseUrl?: string): HtmlElement[] {
  const address = [embed, ...elementsOf(embed.children, 'source'), ...elementsOf(embed.children, 'embed')]
    .flatMap(({ attributes }) => [attributes['data-src'], attributes.src, attributes.data])
    .map((text) => webAddress(text, baseUrl))
    .find(Boolean)
  if (!address || isSpeck(embed.attributes)) return []
  // YouTube refuses to play an embed address outside a frame.
  const href = address.replace(
    /^https?:\/\/(?:www\.)?youtube(?:-nocookie)?\.com\/embed\/(?!videoseries)([\w-]+).*/,
    'https://www.youtube.com/watch?v=$1'
  )
  const plays = /audio|video|player|episode|watch/.test(embed.tag + href)
  return [element('a', { href, class: plays ? 'player' : 'embed' }, [siteName(href)])]
}

/** Makes every link absolute, except one to a place in the article itself, which becomes a bare `#fragment`. */
export function resolveLinks(nodes: HtmlNode[], baseUrl?: string): void {
  const ids = elementsOf(nodes).flatMap(({ attributes: { id } }) => (id ? `#${id}` : []))
  // A link may name a place as it is written, or percent-encoded.
  const places = new Set(ids.flatMap((id) => [id, new URL(id, 'https://base.invalid/').hash]))
  const resolve = (href: string): string | undefined => {
    if (places.has(href) || /^mailto:/i.test(href)) return href
    const address = webAddress(href, baseUrl)
    if (!address) return undefined
    return baseUrl && places.has(fragmentOf(address)) && pageKey(address) === pageKey(baseUrl) ? fragmentOf(address) : address
  }
  for (const { attributes } of elementsOf(nodes, 'a')) attributes.href = resolve(attributes.href?.trim() ?? '')
}

function fragmentOf(address: string): string {
  return address.replace(/^[^#]*/, '')
}

/** Feeds add campaign tags to an article's link that its own footnotes lack. */
function pageKey(address: string): string {
  return addressKey(address).replace(/[?&]utm_[^&]*/g, '')
}
