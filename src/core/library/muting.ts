import type { Db } from '@/src/core/db/database'
import { setCancelled } from '@/src/core/db/downloads'
import { countStories } from '@/src/core/db/duplicates'
import { applyMutes, deleteMutes, insertMute, listMutes, queuedAutomatically } from '@/src/core/db/mutes'
import { tokensOf } from '@/src/core/db/searchTerms'
import { oneLine, wellFormed } from '@/src/core/parsing/text'
import type { Clock } from '@/src/types/device'
import type { Mute } from '@/src/types/lists'
import type { Marked } from '@/src/types/marks'
import { Failure } from '@/src/utils/failure'
import { LIMITS } from '@/src/utils/limits'
import { DAY } from '@/src/utils/time'

export interface MuteRequest extends Pick<Mute, 'phrase' | 'feedId'> {
  /** 0 is for good. */
  days: number
}

export interface Muting {
  /** Takes the place of any mute of the same words in the same feeds. The count is of the stories that it hides. */
  mute(request: MuteRequest): Promise<Marked>
  unmute(id: string): Promise<Marked>
}

export function createMuting({ db, clock }: { db: Db; clock: Clock }): Muting {
  function replace(isReplaced: (mute: Mute) => boolean, added: Omit<Mute, 'id' | 'feedTitle'>[]): Promise<Marked> {
    return db.transaction(async (tx) => {
      const mutes = await listMutes(tx)
      const removed = mutes.filter(isReplaced)
      if (added.length > removed.length && mutes.length >= LIMITS.mutes) throw new Failure('tooManyMutes', LIMITS.mutes)
      const addedIds: string[] = []
      for (const mute of added) addedIds.push(await insertMute(tx, mute))
      await deleteMutes(tx, idsOf(removed))

      const phrases = added.map(({ phrase }) => phrase)
      const hiddenIds = await applyMutes(tx, phrases)
      const stoppedIds = await queuedAutomatically(tx, hiddenIds)
      await setCancelled(tx, stoppedIds, clock.now())
      const undo = (): Promise<void> => replace(({ id }) => addedIds.includes(id), removed).then(() => setCancelled(db, stoppedIds, null))
      return { count: await countStories(tx, hiddenIds), undo }
    })
  }

  return {
    async mute({ feedId, days, ...request }) {
      const phrase = oneLine(wellFormed(request.phrase))
      if (phrase.length > LIMITS.muteLength) throw new Failure('badMute', LIMITS.muteLength)
      const words = tokensOf(phrase).join()
      if (!words) throw new Failure('badMute', LIMITS.muteLength)
      const endsAt = days > 0 ? clock.now() + days * DAY : null
      return replace((mute) => mute.feedId === feedId && tokensOf(mute.phrase).join() === words, [{ phrase, feedId, endsAt }])
    },

    unmute: (id) => replace((mute) => mute.id === id, [])
  }
}

const idsOf = (mutes: Mute[]): string[] => mutes.map(({ id }) => id)

export async function endExpiredMutes(db: Db, now: number): Promise<void> {
  const expired = (await listMutes(db)).filter(({ endsAt }) => endsAt !== null && endsAt <= now)
  if (expired.length > 0) await db.transaction((tx) => deleteMutes(tx, idsOf(expired)))
}
