import { dateIn } from '@/src/core/parsing/traits'
import type { KnownEntry } from '@/src/types/parsed'
import { DAY } from '@/src/utils/time'

/** How long before a feed's newest item another can be dated, and still be news. */
const LATEST_NEWS = 7 * DAY
/** A feed that gains more entries than this at once has been widened. */
const USUAL_GROWTH = 5

/** The keys of the entries that are new to a feed but not news: older items, which it has only now begun to list. */
export function archiveIn(entries: KnownEntry[], before: KnownEntry[], lastFetchedAt: number): Set<string> {
  const listedBefore = new Set(before.map(({ guid }) => guid))
  const firstKnown = entries.findIndex(({ guid }) => listedBefore.has(guid))
  const hasWidened = entries.length - before.length > USUAL_GROWTH
  let newsSince: number | undefined

  function isArchive({ guid, fingerprint }: KnownEntry, place: number): boolean {
    // A list of picks puts an old item on top, and some undated feeds add their news at the end.
    if (listedBefore.has(guid) || (place < firstKnown && !hasWidened)) return false
    const date = dateIn(fingerprint)
    if (date === null) return hasWidened && firstKnown >= 0 && place > firstKnown
    newsSince ??= Math.min(lastFetchedAt, startOfNews(before) ?? lastFetchedAt - LATEST_NEWS)
    return date < newsSince
  }

  return new Set(entries.filter(isArchive).map(({ guid }) => guid))
}

/** The oldest date alone would not do, since many feeds keep a trailer or a welcome listed for years. */
function startOfNews(entries: KnownEntry[]): number | null {
  const dates = entries.map(({ fingerprint }) => dateIn(fingerprint)).filter((date) => date !== null)
  if (dates.length === 0) return null
  const oldest = dates.reduce((one, other) => Math.min(one, other))
  const newest = dates.reduce((one, other) => Math.max(one, other))
  return Math.max(oldest, newest - LATEST_NEWS)
}
