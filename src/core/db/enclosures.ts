import type { Item } from '@/src/types/records'
import { kindOf } from '@/src/utils/kindOf'

import { hasFile, isHeld } from './conditions'
import type { Db } from './database'
import { changeDownloads, removeMedia } from './downloads'
import { IDS, queryIds } from './statements'

type Enclosure = Pick<Item, 'id' | 'enclosureUrl' | 'enclosureType' | 'enclosureBytes' | 'durationSec'>

/** Publishers withdraw the audio of older posts. An episode that is downloaded or held keeps it, and so can still be played. */
export async function withHeldEnclosures<Edited extends Enclosure>(db: Db, edited: Edited[], now: number): Promise<Edited[]> {
  const ids = edited.filter((item) => kindOf(item) === 'article').map(({ id }) => id)
  if (ids.length === 0) return edited
  const held = await db.query<Enclosure>(
    `SELECT id, enclosureUrl, enclosureType, enclosureBytes, durationSec FROM states CROSS JOIN items USING (id)
     WHERE id IN ${IDS} AND kind = 'episode' AND (${hasFile('media')} OR ${isHeld(now)})`,
    [ids]
  )
  const byId = new Map(held.map((enclosure) => [enclosure.id, enclosure]))
  return edited.map((item) => ({ ...item, ...byId.get(item.id) }))
}

/** Brings edited items' downloads in line with the enclosures that they have now. */
export async function followEnclosures(db: Db, editedIds: string[]): Promise<void> {
  if (editedIds.length === 0) return
  const ids = await queryIds(db, `SELECT itemId FROM downloads WHERE itemId IN ${IDS}`, [editedIds])
  await changeDownloads(db, ids, async (tx) => {
    const awaited = `items.id = itemId AND itemId IN ${IDS} AND part = 'media'`
    await removeMedia(
      tx,
      await queryIds(tx, `SELECT itemId FROM transfers CROSS JOIN items WHERE ${awaited} AND enclosureUrl IS NULL`, [ids])
    )
    await tx.query(`UPDATE transfers SET url = enclosureUrl FROM items WHERE ${awaited}`, [ids])
  })
}

/** Those of the items that are stored as articles. */
export async function articlesAmong(db: Db, itemIds: string[]): Promise<string[]> {
  return itemIds.length > 0 ? queryIds(db, `SELECT id FROM states WHERE id IN ${IDS} AND kind = 'article'`, [itemIds]) : []
}
