import { parseDuration } from '@/src/parsing/duration'

import { element, type HtmlNode, tagSet } from './tree'

/** Not part of a longer number, an address or a date, and not a time of day. */
const TIMESTAMP =
  /(?<![\w/=]|\d[:.])((?:\d{1,2}:[0-5]\d|\d{1,3}):[0-5]\d)(?!\w|:\d|\s?(?:[ap]\.?m|[AP]\.?M|UTC|GMT|CES?T|[CEMP][DS]?T|Uhr)\b)/
const LEFT_ALONE = tagSet('a code')

/** The second that a timestamp's link points to, or null for any other address. */
export function seekTarget(url: string): number | null {
  const match = /^seek:(\d+)$/.exec(url)
  return match ? Number(match[1]) : null
}

export function withTimestampLinks(nodes: HtmlNode[]): HtmlNode[] {
  return nodes.flatMap((node) => {
    if (typeof node !== 'string') return LEFT_ALONE.has(node.tag) ? node : { ...node, children: withTimestampLinks(node.children) }
    return node
      .split(TIMESTAMP)
      .map((part, index) => (index % 2 ? element('a', { href: `seek:${parseDuration(part) ?? 0}` }, [part]) : part))
  })
}
