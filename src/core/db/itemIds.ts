import { SECOND } from '@/src/utils/time'

import type { Db } from './database'

const IDS_PER_SECOND = 1_000_000
// Keeps every id within the integers that JavaScript holds exactly.
const FARTHEST_SECOND = 9e9

/** An item's id is its date in seconds followed by a serial number, so items dated `time` or later have greater ids than this. */
export function idBefore(time: number): number {
  return Math.max(-FARTHEST_SECOND, Math.min(Math.floor(time / SECOND), FARTHEST_SECOND)) * IDS_PER_SECOND
}

export type IdSupply = (db: Db, dates: number[]) => Promise<string[]>

/**
 * Hands out up to `count` ids, for one document. Serial numbers count down, so that entries of one date keep their order
 * when listed newest first, and start above those in use, so that later arrivals come first. Use one supply at a time.
 */
export function createIdSupply(count: number): IdSupply {
  const highestInUse = new Map<number, number>()
  let left = count
  return async (db, dates) => {
    const floors = dates.map(idBefore)
    const found = await db.query<{ floor: number; serial: number | null }>(
      `SELECT value AS floor, (SELECT max(items.id) FROM items WHERE items.id > value AND items.id < value + ${IDS_PER_SECOND}) - value AS serial
       FROM json_each(?)`,
      [[...new Set(floors)].filter((floor) => !highestInUse.has(floor))]
    )
    for (const { floor, serial } of found) highestInUse.set(floor, serial ?? 0)
    return floors.map((floor) => String(floor + (highestInUse.get(floor) ?? 0) + left--))
  }
}
