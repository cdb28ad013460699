import { addressKey } from '@/src/utils/address'

const CAMPAIGN_TAGS = /[?&](utm_\w+|at_\w+|ref|source|src|from|rss)(=[^&]*)?(?=&|$)/g
const SHORTEST_TELLING_PATH = 4

export function isSamePage(address: string, other: string): boolean {
  return pageKey(address) === pageKey(other)
}

/** The same for one page however it was linked to. */
export function pageKey(address: string): string {
  return addressKey(address)
    .replace(/^www\./, '')
    .replace(CAMPAIGN_TAGS, '')
    .replace(/^([^?&]*)&/, '$1?')
}

/** Whether a request was sent to the site's front page, or to a gate that notes where to send the visitor back. */
export function wasTurnedAway(asked: string, ended: string): boolean {
  if (isSamePage(asked, ended)) return false
  const [from, to] = [new URL(asked), new URL(ended)]
  if (from.pathname === to.pathname) return false
  if (from.host === to.host && !/[/?]/.test(pageKey(ended))) return true
  return from.pathname.length >= SHORTEST_TELLING_PATH && [...to.searchParams.values()].some((value) => value.includes(from.pathname))
}
