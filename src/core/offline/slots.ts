import type { Conditions } from '@/src/core/db/transfers'
import type { Transfer } from '@/src/types/downloads'

// The HTTP client sends a host two requests at once. One more is being prepared or stored meanwhile.
export const PER_SITE = 3
export const AT_ONCE = 60
// Episodes are few and one to a site, so that the first finish early and nothing small waits behind them.
const EPISODES_AT_ONCE = 3

const isEpisode = ({ part }: Transfer): boolean => part === 'media'

/** Which sites can take no more, with these transfers running. */
export function takenSlots(running: Transfer[]): Required<Pick<Conditions, 'fullOrigins' | 'mediaOrigins'>> {
  const counts = new Map<string, number>()
  for (const { origin } of running) counts.set(origin, (counts.get(origin) ?? 0) + 1)
  const episodes = running.filter(isEpisode)
  return {
    fullOrigins: [...counts].flatMap(([origin, count]) => (count >= PER_SITE ? origin : [])),
    mediaOrigins: episodes.length >= EPISODES_AT_ONCE ? 'all' : episodes.map(({ origin }) => origin)
  }
}

export function hasSlot(transfer: Transfer, running: Transfer[]): boolean {
  const ofSite = running.filter(({ origin }) => origin === transfer.origin)
  if (running.length >= AT_ONCE || ofSite.length >= PER_SITE) return false
  return !isEpisode(transfer) || (!ofSite.some(isEpisode) && running.filter(isEpisode).length < EPISODES_AT_ONCE)
}
