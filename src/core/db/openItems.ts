import type { Item } from '@/src/types/records'

import type { Db } from './database'
import { SELECT_ITEMS } from './items'
import { queryOne } from './statements'

/** `player` is what is loaded to play, and `episode` is what the Player screen shows. */
export type Place = 'reader' | 'player' | 'episode'

/** Records what is open, so that it is held and, for the player, comes back after a restart. */
export async function setOpenItem(db: Db, place: Place, itemId: string | null): Promise<void> {
  if (itemId) return void (await db.query('INSERT OR REPLACE INTO open_items SELECT ?, id FROM items WHERE id = ?', [place, itemId]))
  await db.query('DELETE FROM open_items WHERE place = ?', [place])
  // A download may be waiting for the item's room.
  db.announce('downloads')
}

export function getOpenItem(db: Db, place: Place): Promise<Item | null> {
  return queryOne(db, `${SELECT_ITEMS} WHERE items.id = (SELECT itemId FROM open_items WHERE open_items.place = ?)`, [place])
}
