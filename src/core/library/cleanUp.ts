import type { Db } from '@/src/core/db/database'
import { forgetEntriesGoneSince } from '@/src/core/db/entries'
import { dropEmptyDeletedFeeds, updateFeeds } from '@/src/core/db/feeds'
import { getItem } from '@/src/core/db/items'
import { readNote, writeNote } from '@/src/core/db/notes'
import { deleteItemsOfDeletedFeeds, deleteReadItems, releaseItemsOf } from '@/src/core/db/retention'
import type { Cache } from '@/src/core/offline/cache'
import type { Library } from './library'
import type { Playback } from '@/src/core/playback/playback'
import type { Logins } from '@/src/core/settings/logins'
import type { SettingsService } from '@/src/core/settings/settings'
import type { Clock } from '@/src/types/device'
import { coalesce } from '@/src/utils/coalesce'
import { DAY, MINUTE } from '@/src/utils/time'

const PRUNED_KEYS_LAST = 180 * DAY
const TIME_TO_UNDO = MINUTE

export interface CleanUp {
  /** Deletes old read items with their files, at most once a day. */
  pruneIfDue(): Promise<void>
  /** Starred items stay, with their files and the feed's name. */
  deleteFeed(feedId: string): Promise<void>
  /** Completes a deletion that the app was killed in the middle of. */
  finishDeletions(): Promise<void>
}

interface Parts {
  db: Db
  settings: SettingsService
  cache: Cache
  library: Library
  playback: Playback
  logins: Logins
  clock: Clock
}

export function createCleanUp({ db, settings, cache, library, playback, logins, clock }: Parts): CleanUp {
  async function finishDeletions(): Promise<void> {
    await deleteItemsOfDeletedFeeds(db, clock.yieldToScreen)
    await dropEmptyDeletedFeeds(db)
    await cache.sweep()
  }

  async function pruneIfDue(): Promise<void> {
    const now = clock.now()
    const mayStillUndo = Math.abs(now - library.lastMarkedAt()) < TIME_TO_UNDO
    if (mayStillUndo || Math.abs(now - (await readNote(db, 'prunedAt'))) < DAY) return
    await deleteReadItems(db, now - settings.get().keepReadDays * DAY, clock.yieldToScreen)
    await forgetEntriesGoneSince(db, now - PRUNED_KEYS_LAST)
    await finishDeletions()
    await writeNote(db, 'prunedAt', now)
  }

  return {
    finishDeletions,
    pruneIfDue: coalesce(pruneIfDue),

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
