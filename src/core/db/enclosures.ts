import type { Item } from '@/src/types/records'

import type { Db } from './database'
import { changeJobs, OWN_JOB, TEXT_ASIDE } from './downloads'
import { IDS, queryIds } from './statements'

const OWN_TEXT = `(${OWN_JOB} AND type = 'article')`

type Enclosure = Pick<Item, 'id' | 'enclosureUrl' | 'enclosureType' | 'enclosureBytes' | 'durationSec'>

/** Publishers withdraw the audio of older posts. An episode that is downloaded or in use keeps it, and so can still be played. */
export async function withHeldEnclosures<Edited extends Enclosure>(db: Db, edited: Edited[]): Promise<Edited[]> {
  const ids = edited.flatMap(({ id, enclosureUrl }) => (enclosureUrl ? [] : id))
  if (ids.length === 0) return edited
  const held = await db.query<Enclosure>(
    `SELECT id, enclosureUrl, enclosureType, enclosureBytes, durationSec FROM items
     WHERE id IN ${IDS} AND enclosureUrl IS NOT NULL
       AND (id IN items_in_use OR EXISTS (SELECT 1 FROM downloads WHERE itemId = items.id AND ${OWN_JOB} AND +state = 'done'))`,
    [ids]
  )
  const byId = new Map(held.map((enclosure) => [enclosure.id, enclosure]))
  return edited.map((item) => ({ ...item, ...byId.get(item.id) }))
}

/** For articles that have become episodes: they keep their text, and count as not downloaded. */
function setTextsAside(db: Db, itemIds: string[]): Promise<void> {
  return changeJobs(db, itemIds, (tx) =>
    tx.query(`UPDATE downloads SET url = ${TEXT_ASIDE} WHERE itemId IN ${IDS} AND ${OWN_JOB}`, [itemIds])
  )
}

/** For episodes that have become articles: the job for their audio goes, and any text that was set aside takes its place. */
function takeTextsBack(db: Db, itemIds: string[]): Promise<void> {
  return changeJobs(db, itemIds, async (tx) => {
    await tx.query(`DELETE FROM downloads WHERE itemId IN ${IDS} AND ${OWN_JOB}`, [itemIds])
    await tx.query(`UPDATE downloads SET url = '' WHERE itemId IN ${IDS} AND url = ${TEXT_ASIDE}`, [itemIds])
  })
}

/** Brings edited items' jobs in line with the enclosures that they have now. */
export async function followEnclosures(db: Db, itemIds: string[]): Promise<void> {
  if (itemIds.length === 0) return
  const jobs = `itemId IN ${IDS} AND type <> 'image' AND items.id = itemId AND +state <> 'cancelled'`
  const itemsWith = (condition: string): Promise<string[]> =>
    queryIds(db, `SELECT itemId FROM downloads CROSS JOIN items WHERE ${jobs} AND ${condition}`, [itemIds])
  await setTextsAside(db, await itemsWith(`enclosureUrl IS NOT NULL AND ${OWN_TEXT}`))
  await takeTextsBack(db, await itemsWith(`enclosureUrl IS NULL AND NOT ${OWN_TEXT}`))
  await db.query(`UPDATE downloads SET bytesTotal = enclosureBytes FROM items WHERE ${jobs} AND type = 'episode' AND +state <> 'done'`, [
    itemIds
  ])
}

/** Whether any of these items is stored without an enclosure. */
export async function hasArticles(db: Db, itemIds: string[]): Promise<boolean> {
  return (
    itemIds.length > 0 && (await queryIds(db, `SELECT id FROM items WHERE id IN ${IDS} AND enclosureUrl IS NULL`, [itemIds])).length > 0
  )
}
