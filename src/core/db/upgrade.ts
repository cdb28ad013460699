import type { Item } from '@/src/types/records'

import type { Db } from './database'
import { findDuplicates, linkKeyOf } from './duplicates'
import { judgeItems } from './mutes'
import { readNote, writeNote } from './notes'
import { reindex } from './texts'

const STEP = { items: 50, characters: 100_000 }

type Stored = Pick<Item, 'id' | 'link' | 'kind'> & { textLength: number }

/** False once there is nothing left to do. */
async function upgradeSome(db: Db): Promise<boolean> {
  const fromId = await readNote(db, 'upgradeFromId')
  if (fromId === null) return false
  const next = await db.query<Stored>(
    `SELECT id, link, kind, textLength FROM items CROSS JOIN states USING (id) WHERE id <= ${fromId} ORDER BY id DESC LIMIT ${STEP.items}`
  )
  let characters = 0
  const items = next.filter(({ textLength }, index) => (characters += textLength) < STEP.characters || index === 0)
  const [ids, linkKeys] = [items.map(({ id }) => id), items.map(linkKeyOf)]
  await db.query('UPDATE items SET linkKey = ? ->> key FROM json_each(?) WHERE items.id = CAST(value AS INTEGER)', [linkKeys, ids])
  await findDuplicates(db, ids)
  await reindex(db, ids)
  await judgeItems(db, ids)
  await writeNote(db, 'upgradeFromId', ids.length > 0 ? Number(ids.at(-1)) - 1 : null)
  return ids.length > 0
}

/** Indexes the items of database 1 as new ones are, newest first. It goes on from where a killed app left it. */
export async function upgradeItems(db: Db, mayGoOn: () => Promise<boolean>): Promise<void> {
  while ((await db.transaction(upgradeSome)) && (await mayGoOn()));
}
