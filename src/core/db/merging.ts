import type { ItemKind } from '@/src/types/records'

import type { Db } from './database'
import type { Entry } from './entries'
import { IDS, TEXTS } from './statements'
import { type ItemState, STATE_COLUMNS } from './states'

export type StoredState = ItemState & { id: string; kind: ItemKind }

/** What an entry holds of the user's state while it has no item. */
export type EntryState = Pick<Entry, 'guid' | 'awaitedState' | 'unstarredAt'>

/** By item id. */
export async function statesOf(db: Db, ids: string[]): Promise<Map<string, StoredState>> {
  const states = await db.query<StoredState>(`SELECT id, kind, ${STATE_COLUMNS.join()} FROM states WHERE id IN ${IDS}`, [ids])
  return new Map(states.map((state) => [state.id, state]))
}

/** Gives each item a state of its own. */
export async function setStates(db: Db, states: (ItemState & { id: string })[]): Promise<void> {
  if (states.length === 0) return
  await db.query(
    `UPDATE states SET ${STATE_COLUMNS.map((column, index) => `${column} = value ->> ${index + 1}`).join()}
     FROM json_each(?) WHERE states.id = CAST(value ->> 0 AS INTEGER)`,
    [states.map((state) => [state.id, ...STATE_COLUMNS.map((column) => state[column])])]
  )
  db.announce('items', 'unread', 'played', 'positions')
}

export async function setEntryStates(db: Db, feedId: string, entries: EntryState[]): Promise<void> {
  if (entries.length === 0) return
  await db.query(
    `WITH wanted AS MATERIALIZED (SELECT value ->> 'guid' AS guid, value FROM json_each(?))
     UPDATE entries SET awaitedState = value ->> 'awaitedState', unstarredAt = value ->> 'unstarredAt'
     FROM wanted WHERE feedId = ? AND entries.guid = wanted.guid AND entries.guid IN (SELECT guid FROM wanted)`,
    [entries, feedId]
  )
}

export function findSavedLinks(db: Db, guids: string[]): Promise<{ guid: string; itemId: string }[]> {
  return db.query(`SELECT guid, id AS itemId FROM items WHERE feedId IS NULL AND guid IN ${TEXTS}`, [guids])
}

/** An item that is queued already keeps its turn. */
export async function appendToUpNext(db: Db, ids: string[]): Promise<void> {
  if (ids.length === 0) return
  await db.query(
    `INSERT OR IGNORE INTO up_next (itemId, position) SELECT items.id, key + (SELECT coalesce(max(position) + 1, 0) FROM up_next)
     FROM json_each(?) CROSS JOIN items ON items.id = CAST(value AS INTEGER)`,
    [ids]
  )
  db.announce('upNext')
}
