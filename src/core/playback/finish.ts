import type { Db } from '@/src/core/db/database'
import { allowEviction, cancelDownloads } from '@/src/core/db/downloads'
import { getFeed } from '@/src/core/db/feeds'
import { getItem, setItemState, setOpenItem } from '@/src/core/db/items'
import { removeFromUpNext } from '@/src/core/db/upNext'

/** Records that the episode in the player was heard to its end. */
export function recordFinished(db: Db, itemId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await setItemState(tx, [itemId], { read: true, played: true, playPositionSec: 0 })
    await removeFromUpNext(tx, itemId)
    await setOpenItem(tx, 'player', null)
    await allowEviction(tx, itemId)
    const item = await getItem(tx, itemId)
    if (item && !item.starred && (await getFeed(tx, item.feedId))?.deleteWhenPlayed) await cancelDownloads(tx, [itemId])
  })
}
