import { parseDuration } from '@/src/core/parsing/duration'

import { element, type HtmlNode, tagSet } from './tree'

/** Not part of a longer number, an address or a date, and not a time of day. */
const TIMESTAMP =
  /(?<![\w/=]|\d[:.])((?:\d{1,2}:[0-5]\d|\d{1,3}):[0-5]\d)(?!\w|:\d|\s?(?:[ap]\.?m|[AP]\.?M|UTC|GMT|CES?T|[CEMP][DS]?T|Uhr)\b)/
const END_MARGIN_SEC = 3
const LEFT_ALONE = tagSet('a code')

/** The second that a timestamp's link points to, or null for any other address. */
export function seekTarget(url: string): number | null {
  const match = /^seek:(\d+)$/.exec(url)
  return match ? Number(match[1]) : null
}

/** A time at or past the episode's end is its length or an hour of the day, and going there would finish the episode. */
export function withTimestampLinks(nodes: HtmlNode[], durationSec?: number | null): HtmlNode[] {
  const lastSec = durationSec ? durationSec - END_MARGIN_SEC : Infinity
  return nodes.flatMap((node) => {
    if (typeof node !== 'string')
      return LEFT_ALONE.has(node.tag) ? node : { ...node, children: withTimestampLinks(node.children, durationSec) }
    return node.split(TIMESTAMP).map((part, index) => {
      const seconds = index % 2 ? (parseDuration(part) ?? 0) : null
      return seconds !== null && seconds < lastSec ? element('a', { href: `seek:${seconds}` }, [part]) : part
    })
  })
}
