import { useTranslation } from 'react-i18next'

import { useServices } from '@/src/context/Services'
import { latestOfShows, seasonsOf, unplayedBefore, unplayedCounts } from '@/src/core/db/shows'
import type { Marked } from '@/src/types/marks'
import type { Feed, Item } from '@/src/types/records'

import { useFeeds } from './feeds'
import { useOfferUndo } from './marks'
import { useNowPlaying } from './playback'
import { useAttempt } from './useAttempt'
import { useStored } from './useStored'

/** Every show that is not hidden, in alphabetical order. */
export function useShows(): Feed[] | undefined {
  const counts = useStored(['unplayedCounts'], ['unread', 'removals', 'feeds'], unplayedCounts)
  const shows = useFeeds()?.filter(({ isShow, hidden }) => isShow && !hidden)
  return counts && shows?.map((show) => ({ ...show, unplayed: counts[show.id] ?? show.unplayed }))
}

/** Leaves out the episode in the player, which has a place of its own. */
export function useLatestOfShows(limit: number): Item[] | undefined {
  const playingId = useNowPlaying((now) => now?.itemId)
  const latest = useStored(['latestOfShows', limit], ['played', 'arrivals', 'removals', 'feeds', 'mutes'], (db) =>
    latestOfShows(db, limit + 1)
  )
  return latest?.filter(({ id }) => id !== playingId).slice(0, limit)
}

export function useSeasons(feedId: string): number[] {
  return useStored(['seasons', feedId], ['arrivals', 'removals'], (db) => seasonsOf(db, feedId)) ?? []
}

interface PlayedMarks {
  setPlayed(itemIds: string[], played: boolean): void
  /** Marks a show's episodes as played: those that came out before one of them, or else all. */
  markShow(feedId: string, beforeId?: string): void
}

/** Each mark offers Undo, since it can cost an episode its place and its download. */
export function usePlayedMarks(onMarked?: () => void): PlayedMarks {
  const { t } = useTranslation()
  const { db, library, playback } = useServices()
  const attempt = useAttempt()
  const offerUndo = useOfferUndo()

  function mark(itemIds: string[], played: boolean): Promise<Marked> {
    return playback.closeFor(played ? itemIds : [], () => library.setPlayed(itemIds, played))
  }

  function report(change: Promise<Marked>, played: boolean): void {
    attempt(offerUndo(change, (count) => t(played ? 'podcasts.marked' : 'list.changed', { count })).then(onMarked))
  }

  return {
    setPlayed: (itemIds, played) => report(mark(itemIds, played), played),
    markShow(feedId, beforeId) {
      const change = unplayedBefore(db, feedId, beforeId).then((ids) => mark(ids, true))
      report(change, true)
    }
  }
}
