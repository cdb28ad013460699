import { parseDuration } from '@/src/core/parsing/duration'
import { addressKey, webAddress } from '@/src/utils/address'

import { element, type HtmlElement, type HtmlNode, textOf } from './tree'

/** Not part of a longer number, an address or a date, and not a time of day. */
const TIMESTAMP =
  /(?<![\w/=]|\d[:.])((?:\d{1,2}:[0-5]\d|\d{1,3}):[0-5]\d)(?!\w|:\d|\s?(?:[ap]\.?m|[AP]\.?M|UTC|GMT|CES?T|[CEMP][DS]?T|Uhr)\b)/
const LINKED_MOMENT = /[#?&]t=(?:npt:)?([\w:.%]+)(?:,[\w:.%]*)?$/
const END_MARGIN_SEC = 3

/** The second that a timestamp's link points to, or null for any other address. */
export function seekTarget(url: string): number | null {
  const match = /^seek:(\d+)$/.exec(url)
  return match ? Number(match[1]) : null
}

/**
 * Makes links that seek out of written times, and out of links to a moment of the episode at one of its own addresses.
 * A time at or past the episode's end is its length or an hour of the day.
 */
export function withTimestampLinks(nodes: HtmlNode[], durationSec?: number | null, ownUrls: (string | null)[] = []): HtmlNode[] {
  const lastSec = durationSec ? durationSec - END_MARGIN_SEC : Infinity
  const ownKeys = ownUrls.flatMap((url) => (url && webAddress(url) ? addressKey(url) : []))
  const linkTo = (seconds: number | null, children: HtmlNode[]): HtmlElement | null =>
    seconds !== null && seconds < lastSec ? element('a', { href: `seek:${seconds}` }, children) : null

  function visit(node: HtmlNode): HtmlNode | HtmlNode[] {
    if (typeof node === 'string')
      return node.split(TIMESTAMP).map((part, index) => (index % 2 && linkTo(parseDuration(part), [part])) || part)
    if (node.tag === 'a') return linkTo(linkedSecond(node, ownKeys), node.children) ?? node
    return node.tag === 'code' ? node : { ...node, children: node.children.flatMap(visit) }
  }
  return nodes.flatMap(visit)
}

/** Hosts link moments at addresses that the feed never names, so a link that only spells out its own time counts too. */
function linkedSecond({ attributes: { href = '' }, children }: HtmlElement, ownKeys: string[]): number | null {
  const [moment, time = ''] = LINKED_MOMENT.exec(href) ?? []
  if (!moment || !webAddress(href)) return null
  const seconds = parseDuration(time.replace(/%3A/gi, ':'))
  const isOwn = ownKeys.includes(addressKey(href.slice(0, -moment.length)))
  return isOwn || (moment.startsWith('#') && parseDuration(textOf(children).replace(/[()[\]]/g, '')) === seconds) ? seconds : null
}
