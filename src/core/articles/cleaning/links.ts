import { LinkifyIt } from 'linkify-it'

import { pageKey, percentDecode, webAddress } from '@/src/utils/address'

import { element, elementsOf, type HtmlElement, type HtmlNode, tagSet, textOf } from '../tree'

const NEVER_LINKED = tagSet('a code kbd math pre samp')
const SHARE_ADDRESS = /\/(share|sharer|shareArticle|submit|intent|home|bookmark|add_to)\b[^?]*\?(.*&)?(u|url|linkurl|status|text)=/

let addresses: LinkifyIt | undefined

/** Gives a function that makes links absolute, except those to a place in this article, which become a bare `#fragment`. */
export function linkResolver(article: HtmlNode[], baseUrl?: string): (nodes: HtmlNode[]) => void {
  const ids = new Set(elementsOf(article).map(({ attributes: { id } }) => id))
  // A link may name a place as it is written, or percent-encoded.
  const isPlace = (fragment: string): boolean =>
    /^#./.test(fragment) && (ids.has(fragment.slice(1)) || ids.has(percentDecode(fragment.slice(1))))
  const resolve = (href: string): string | undefined => {
    if (isPlace(href) || /^mailto:/i.test(href)) return href
    const address = webAddress(href, baseUrl)
    if (!address) return undefined
    const fragment = address.replace(/^[^#]*/, '')
    return baseUrl && isPlace(fragment) && pageKey(address) === pageKey(baseUrl) ? fragment : address
  }
  return (nodes) => {
    for (const link of elementsOf(nodes, 'a')) {
      const isEmpty = link.children.every((child) => typeof child === 'string' && !child.trim())
      link.attributes.href = isEmpty ? undefined : resolve(link.attributes.href?.trim() ?? '')
    }
  }
}

export function withBareAddressesLinked(nodes: HtmlNode[]): HtmlNode[] {
  return nodes.flatMap((node) => {
    if (typeof node === 'string') return node.includes('://') ? linked(node) : node
    return NEVER_LINKED.has(node.tag) ? node : element(node.tag, node.attributes, withBareAddressesLinked(node.children))
  })
}

/** A badge that posts the article to some network. */
export function isShareButton({ tag, attributes: { href = '' }, children }: HtmlElement): boolean {
  return tag === 'a' && SHARE_ADDRESS.test(href.slice(0, 500)) && !textOf(children).trim()
}

/** A link within the article that is a number or a sign, and no word. */
export function isFootnoteMark({ attributes: { href }, children }: HtmlElement): boolean {
  return !!href?.startsWith('#') && !/\p{L}{2}/u.test(textOf(children))
}

function linked(text: string): HtmlNode[] {
  addresses ??= new LinkifyIt({ fuzzyEmail: false }).add('ftp:', null).add('//', null).add('mailto:', null)
  const parts: HtmlNode[] = []
  let end = 0
  for (const { index, lastIndex, raw } of addresses.match(text) ?? []) {
    parts.push(text.slice(end, index), element('a', { href: raw }, [raw]))
    end = lastIndex
  }
  return [...parts, text.slice(end)]
}
