import { Mutex } from 'async-mutex'

import type { Db } from '@/src/core/db/database'
import { readNote, writeNote } from '@/src/core/db/notes'
import { clearRanks, RANK_LIMIT, saveRanks, spreadRanks, type Titled, titlesBetween, unrankedTitles } from '@/src/core/db/titleRanks'
import { alphabetical, type Compare } from '@/src/locales/collator'
import { i18n } from '@/src/locales/i18n'
import type { Clock } from '@/src/types/device'
import type { ListQuery } from '@/src/types/lists'
import { chunks } from '@/src/utils/chunks'
import { sortInSteps } from '@/src/utils/sortInSteps'

const RANKS_PER_STEP = 2000
const RANKS_PER_WRITE = 10_000
const SPANS_PER_QUERY = 1000

/** Sorted titles that belong somewhere between two ranks. */
interface Span {
  titles: Titled[]
  low: number
  high: number
}

/** How many of the sorted titles pass a test that holds for a leading run of them. */
function countWhile(titles: Titled[], test: (title: string) => boolean): number {
  let [low, high] = [0, titles.length]
  while (low < high) {
    const middle = (low + high) >> 1
    if (test(titles[middle].title)) low = middle + 1
    else high = middle
  }
  return low
}

/** Finds ranks for sorted titles by halving, many spans to a query. Equal titles share a rank. Null when a gap is too narrow. */
async function findRanks(db: Db, clock: Clock, sorted: Titled[], compare: Compare): Promise<Map<Titled, number> | null> {
  const ranks = new Map<Titled, number>()
  const waiting: Span[] = [{ titles: sorted, low: 0, high: RANK_LIMIT }]
  while (waiting.length > 0) {
    const spans = waiting.splice(-SPANS_PER_QUERY)
    const ranges = spans.map(({ low, high }): [number, number] => [low, high])
    const pivots = await titlesBetween(db, ranges)
    const halves: Span[] = []
    for (const [index, { titles, low, high }] of spans.entries()) {
      const { title: pivot, titleRank } = pivots[index]
      if (pivot !== null && titleRank !== null) {
        const start = countWhile(titles, (title) => compare(title, pivot) < 0)
        const end = countWhile(titles, (title) => compare(title, pivot) <= 0)
        for (const titled of titles.slice(start, end)) ranks.set(titled, titleRank)
        halves.push({ titles: titles.slice(0, start), low, high: titleRank }, { titles: titles.slice(end), low: titleRank, high })
        continue
      }
      const step = Math.floor((high - low) / (titles.length + 1))
      if (step === 0) return null
      let rank = low
      for (const [place, titled] of titles.entries()) {
        if (place === 0 || compare(titles[place - 1].title, titled.title) !== 0) rank += step
        if (ranks.set(titled, rank).size % RANKS_PER_STEP === 0) await clock.yieldToScreen()
      }
    }
    waiting.push(...halves.filter(({ titles }) => titles.length > 0))
  }
  return ranks
}

/**
 * SQLite on a phone cannot sort by language, and the collator is slow, so each title's place is worked out once and stored.
 * Gives a function that ranks whichever of a list's titles have no rank yet.
 */
export function createTitleOrder(db: Db, clock: Clock): (list: ListQuery) => Promise<void> {
  const ranking = new Mutex()

  async function rank(list: ListQuery): Promise<void> {
    const { language } = i18n
    if ((await readNote(db, 'titleOrderLanguage')) !== language) {
      await db.transaction((tx) => clearRanks(tx).then(() => writeNote(tx, 'titleOrderLanguage', language)))
    }
    const unranked = await unrankedTitles(db, list)
    if (unranked.length === 0) return
    const compare = alphabetical(language)
    const sorted = await sortInSteps(unranked, (one, other) => compare(one.title, other.title), clock.yieldToScreen)
    const ranks = (await findRanks(db, clock, sorted, compare)) ?? (await spreadRanks(db).then(() => findRanks(db, clock, sorted, compare)))
    // In the table's own order, or each write would touch pages all over it.
    if (ranks) for (const part of chunks(unranked, RANKS_PER_WRITE)) await saveRanks(db, part, ranks)
  }

  return (list) => ranking.runExclusive(() => rank(list))
}
