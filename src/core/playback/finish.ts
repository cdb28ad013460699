import type { Db } from '@/src/core/db/database'
import { setOpenItem } from '@/src/core/db/openItems'
import { setItemState } from '@/src/core/db/states'
import { removeFromUpNext } from '@/src/core/db/upNext'

/** Records that the episode in the player was heard to its end. */
export function recordFinished(db: Db, itemId: string, now: number): Promise<void> {
  return db.transaction(async (tx) => {
    await setItemState(tx, [itemId], { read: true, readAt: now, played: true, playedAt: now, playPositionSec: 0, leftOffAt: now })
    await removeFromUpNext(tx, itemId)
    await setOpenItem(tx, 'player', null)
  })
}
