import type { Db } from '@/src/db/database'
import { allowEviction, cancelDownloads } from '@/src/db/downloads'
import { getFeed } from '@/src/db/feeds'
import { getItem, setItemState, setOpenItem } from '@/src/db/items'
import { removeFromUpNext } from '@/src/db/upNext'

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
