import { siteName, webAddress } from '@/src/utils/address'

import { isSpeck } from '../images'
import { element, elementsOf, type HtmlElement, tagSet } from '../tree'

export const EMBEDS = tagSet('audio embed iframe object video')

/** What stands in for a frame or a player: its still picture if it has one, and a link that carries its site's name. */
export function embedLink(embed: HtmlElement, baseUrl?: string): HtmlElement[] {
  const address = [embed, ...elementsOf(embed.children, 'source'), ...elementsOf(embed.children, 'embed')]
    .flatMap(({ attributes }) => [attributes['data-src'], attributes.src, attributes.data])
    .map((text) => webAddress(text, baseUrl))
    .find(Boolean)
  if (!address || isSpeck(embed.attributes)) return []
  if (/\.svg$/i.test(address)) return [element('img', { src: address })]
  // YouTube refuses to play an embed address outside a frame.
  const href = address.replace(
    /^https?:\/\/(?:www\.)?youtube(?:-nocookie)?\.com\/(?:embed|v)\/(?!videoseries)([\w-]+).*/,
    'https://www.youtube.com/watch?v=$1'
  )
  const plays = /audio|video|player|episode|watch/.test(embed.tag + href)
  const link = element('a', { href, class: plays ? 'player' : 'embed' }, [siteName(href)])
  return embed.attributes.poster ? [element('img', { src: embed.attributes.poster }), link] : [link]
}
