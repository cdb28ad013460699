import { pageKey } from '@/src/utils/address'

const SHORTEST_TELLING_PATH = 4

export function isSamePage(address: string, other: string): boolean {
  return pageKey(address) === pageKey(other)
}

/** Whether a request was sent to the site's front page, or to a gate that notes where to send the visitor back. */
export function wasTurnedAway(asked: string, ended: string): boolean {
  if (isSamePage(asked, ended)) return false
  const [from, to] = [new URL(asked), new URL(ended)]
  if (from.pathname === to.pathname) return false
  if (from.host === to.host && !/[/?]/.test(pageKey(ended))) return true
  return from.pathname.length >= SHORTEST_TELLING_PATH && [...to.searchParams.values()].some((value) => value.includes(from.pathname))
}
