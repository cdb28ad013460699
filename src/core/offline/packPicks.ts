import type { Candidate } from '@/src/core/db/candidates'
import type { PackPick, Trip } from '@/src/types/downloads'
import { groupBy } from '@/src/utils/groupBy'
import { MEGABYTE } from '@/src/utils/limits'

const TYPICAL = { articleBytes: 0.3 * MEGABYTE, articleSec: 4 * 60, episodeSec: 45 * 60, bytesPerSec: 16_000 }
// Feeds that do not know an episode's size give 0, 1 or the like.
const SMALLEST_EPISODE_BYTES = 10_000
// A text that takes less to read is most likely a teaser.
const LONGEST_TEASER_SEC = 30
const SHARE_OF_STARS = 1 / 3
// "Everything" is all that is recent, and never less than the longest trip.
const LEAST_HOURS_OF_EVERYTHING = 6

/** What a pack may take, each list in its own order. */
export interface PackCandidates {
  /** What is packed already, in Up next or begun. */
  chosen: Candidate[]
  stars: Candidate[]
  /** Each serial's coming episodes. */
  serials: Candidate[]
  newest: Candidate[]
  /** Items published before this are taken only to fill the time. */
  recentSince: number
}

type Weigh = (item: Candidate) => number

const listeningSec: Weigh = ({ durationSec, playPositionSec }) => Math.max(0, (durationSec || TYPICAL.episodeSec) - playPositionSec)

const readingSec: Weigh = (item) =>
  (item.readingSec < LONGEST_TEASER_SEC && !item.hasText ? TYPICAL.articleSec : item.readingSec) * (1 - item.readProgress)

function bytesToFetch({ hasText, hasMedia, isReadable, enclosureBytes, durationSec }: Candidate, withMedia: boolean): number {
  const stated = enclosureBytes && enclosureBytes > SMALLEST_EPISODE_BYTES ? enclosureBytes : null
  const mediaBytes = withMedia && !hasMedia ? (stated ?? (durationSec || TYPICAL.episodeSec) * TYPICAL.bytesPerSec) : 0
  return mediaBytes + (isReadable && !hasText ? TYPICAL.articleBytes : 0)
}

/** Each feed's first item, then each one's second, and so on. */
function inRounds(items: Candidate[]): Candidate[][] {
  const taken = new Map<string | null, number>()
  const rounds: Candidate[][] = []
  for (const item of items) {
    const round = taken.get(item.feedId) ?? 0
    taken.set(item.feedId, round + 1)
    ;(rounds[round] ??= []).push(item)
  }
  return rounds
}

/** The first items, up to the one that fills the time. */
function filling(seconds: number, items: Candidate[], weigh: Weigh): Candidate[] {
  let sum = 0
  return items.filter((item) => sum < seconds && (sum += weigh(item)) >= 0)
}

const distinct = (items: Candidate[]): Candidate[] => [...new Map(items.map((item) => [item.id, item])).values()]
const total = (items: Candidate[], weigh: Weigh): number => items.reduce((sum, item) => sum + weigh(item), 0)

/** The items whose story another of them tells: one that is downloaded or on its way, or else the first. */
export function repeatsAmong(items: Candidate[]): Set<string> {
  const stories = [...groupBy(items, ({ id, storyKey }) => storyKey ?? id).values()]
  return new Set(
    stories.flatMap((same) => {
      const taken = same.find(({ hasText, hasMedia, cachedState }) => hasText || hasMedia || cachedState === 'queued') ?? same[0]
      return same.flatMap(({ id }) => (id === taken.id ? [] : id))
    })
  )
}

export const hasFailed = ({ cachedState }: Candidate): boolean => cachedState === 'summaryOnly' || cachedState === 'failed'

/** The feeds of which no more is worth packing: a serial with a gap, and a site that has refused each of several items. */
export function fruitlessFeeds(packed: Candidate[]): Set<string | null> {
  const isFruitless = (items: Candidate[]): boolean =>
    items[0].isSerial ? items.some(hasFailed) : items.length > 1 && items.every(hasFailed)
  return new Set([...groupBy(packed, ({ feedId }) => feedId)].flatMap(([feedId, items]) => (isFruitless(items) ? [feedId] : [])))
}

/** What to take of one kind, the most important first. */
function choose(
  all: PackCandidates,
  suits: (item: Candidate) => boolean,
  weigh: Weigh,
  seconds: number,
  takesAllRecent: boolean
): Candidate[] {
  const [chosen, stars, serials, newest] = [all.chosen, all.stars, all.serials, all.newest].map((items) => items.filter(suits))
  const recent = newest.filter(({ publishedAt }) => publishedAt >= all.recentSince)
  const [serialsNext = []] = inRounds(serials)
  const ordered = distinct([
    ...chosen,
    ...serialsNext,
    ...filling(seconds * SHARE_OF_STARS, stars, weigh),
    ...inRounds([...recent, ...serials]).flat(),
    ...stars,
    ...inRounds(newest).flat()
  ])
  const taken = new Set(
    [filling(seconds, ordered, weigh), takesAllRecent ? [chosen, serialsNext, stars, recent] : []].flat(2).map(({ id }) => id)
  )
  return ordered.filter(({ id }) => taken.has(id))
}

/** The picks for a trip, in the order in which they should arrive. With both kinds each gets half the time, or what the other leaves. */
export function pickForTrip(candidates: PackCandidates, { packHours, packContents }: Trip): PackPick[] {
  const seconds = (packHours || LEAST_HOURS_OF_EVERYTHING) * 3600
  const episodesFor = (time: number): Candidate[] =>
    packContents === 'articles' ? [] : choose(candidates, ({ kind }) => kind === 'episode', listeningSec, time, packHours === 0)
  const articlesFor = (time: number): Candidate[] =>
    packContents === 'episodes'
      ? []
      : choose(candidates, (item) => item.kind === 'article' || (item.isReadable && !item.read), readingSec, time, packHours === 0)

  const episodes = episodesFor(seconds - Math.min(seconds / 2, total(articlesFor(seconds / 2), readingSec)))
  const articles = articlesFor(seconds - Math.min(seconds / 2, total(episodes, listeningSec)))
  const [heard, read] = [episodes, articles].map((items) => new Set(items.map(({ id }) => id)))

  // The two kinds advance together, so that a pack cut short by time or by the limit still has both.
  const together = [episodes, articles].flatMap((items) => items.map((item, index) => ({ item, share: index / items.length })))
  return distinct(together.sort((one, other) => one.share - other.share).map(({ item }) => item)).map((item) => {
    const { id, title, sourceName, feedId, isSerial, cachedState } = item
    // Audio that is already queued would come along under "Download now", so the plan shows it.
    const withMedia = heard.has(id) || item.awaitsMedia
    const times = { listeningSec: withMedia ? listeningSec(item) : 0, readingSec: read.has(id) ? readingSec(item) : 0 }
    return {
      id,
      title,
      sourceName,
      cachedState,
      withMedia,
      ...times,
      serialId: isSerial && withMedia ? feedId : null,
      bytes: bytesToFetch(item, withMedia)
    }
  })
}

/** Takes picks in order wherever they fit. A serial stops at its first episode that does not. */
export function withinRoom(picks: PackPick[], roomBytes: number): PackPick[] {
  const brokenSerials = new Set<string | null>()
  let left = roomBytes
  return picks.filter(({ bytes, serialId }) => {
    const fits = bytes === 0 || (bytes <= left && !brokenSerials.has(serialId))
    if (fits) left -= bytes
    else if (serialId) brokenSerials.add(serialId)
    return fits
  })
}
