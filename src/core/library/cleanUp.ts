import type { Db } from '@/src/core/db/database'
import { finishCancellations, removeDownloads } from '@/src/core/db/downloads'
import { forgetEntriesGoneSince } from '@/src/core/db/entries'
import { dropEmptyDeletedFeeds, updateFeeds } from '@/src/core/db/feeds'
import { getItem } from '@/src/core/db/items'
import { readNote, writeNote } from '@/src/core/db/notes'
import { deleteItemsWithoutFeed, deleteReadItems, deleteUnreadArticles, oldPlayedDownloads, releaseItemsOf } from '@/src/core/db/retention'
import { shrinkDatabase } from '@/src/core/db/space'
import { clampTimes } from '@/src/core/db/states'
import { followShowOptions } from '@/src/core/offline/automatic'
import type { Cache } from '@/src/core/offline/cache'
import type { Playback } from '@/src/core/playback/playback'
import type { Logins } from '@/src/core/settings/logins'
import type { SettingsService } from '@/src/core/settings/settings'
import type { CheckedClock } from '@/src/types/clock'
import { coalesce } from '@/src/utils/coalesce'
import { DAY } from '@/src/utils/time'

import { endExpiredMutes } from './muting'

const PRUNED_KEYS_LAST = 180 * DAY

export interface CleanUp {
  /** Completes the changes that can no longer be undone, and once a day prunes. */
  pruneIfDue(): Promise<void>
  /** Deletes the items and downloads that the settings no longer keep, and gives their space back. */
  prune(): Promise<void>
  /** Starred items stay, with their files and the feed's name. */
  deleteFeed(feedId: string): Promise<void>
  /** Completes a deletion that the app was killed in the middle of. */
  finishDeletions(): Promise<void>
}

interface Parts {
  db: Db
  settings: SettingsService
  cache: Cache
  playback: Playback
  logins: Logins
  clock: CheckedClock
}

export function createCleanUp({ db, settings, cache, playback, logins, clock }: Parts): CleanUp {
  const finishDeletions = coalesce(async () => {
    await deleteItemsWithoutFeed(db, clock.trustedNow(), clock.yieldToScreen)
    await dropEmptyDeletedFeeds(db)
    await cache.sweep()
    await shrinkDatabase(db, clock.yieldToScreen)
  })

  const prune = coalesce(async () => {
    const now = clock.trustedNow()
    const { keepReadDays, keepUnreadDays } = settings.get()
    // After some days away the trusted time lags until a server is reached, and what was done meanwhile must keep its date.
    await clampTimes(db, clock.now())
    await deleteReadItems(db, now - keepReadDays * DAY, now, clock.yieldToScreen)
    if (keepUnreadDays > 0) await deleteUnreadArticles(db, now - keepUnreadDays * DAY, now, clock.yieldToScreen)
    await db.transaction(async (tx) => removeDownloads(tx, await oldPlayedDownloads(tx, now - keepReadDays * DAY, now)))
    await forgetEntriesGoneSince(db, now - PRUNED_KEYS_LAST)
    await writeNote(db, 'prunedAt', now)
    await finishDeletions()
  })

  return {
    prune,
    finishDeletions,

    pruneIfDue: coalesce(async () => {
      await clock.save()
      await finishCancellations(db, clock.now())
      await endExpiredMutes(db, clock.trustedNow())
      await followShowOptions(db, clock.trustedNow())
      if (Math.abs(clock.trustedNow() - (await readNote(db, 'prunedAt'))) >= DAY) await prune()
    }),

    async deleteFeed(feedId) {
      const playing = playback.get()
      if (playing?.feedId === feedId && !(await getItem(db, playing.itemId))?.starred) await playback.close()
      await logins.remove(feedId)
      await db.transaction(async (tx) => {
        await updateFeeds(tx, [feedId], { deleted: true, folderId: null, keepEpisodes: 0 })
        await releaseItemsOf(tx, feedId)
      })
      await finishDeletions()
    }
  }
}
