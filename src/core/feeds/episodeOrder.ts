import type { Item } from '@/src/types/records'
import { groupBy } from '@/src/utils/groupBy'

/** A season that comes out all at once has one date. Its numbered episodes trade places, the latest first, and all else stays put. */
export function withTiesByNumber<Entry extends Pick<Item, 'publishedAt' | 'season' | 'episode'>>(items: Entry[]): Entry[] {
  const numbered = items.filter(({ episode }) => episode !== null)
  numbered.sort((one, other) => (other.season ?? 0) - (one.season ?? 0) || (other.episode ?? 0) - (one.episode ?? 0))
  const byDate = groupBy(numbered.reverse(), ({ publishedAt }) => publishedAt)
  return items.map((item) => (item.episode === null ? item : (byDate.get(item.publishedAt)?.pop() ?? item)))
}
