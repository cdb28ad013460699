import { hashText } from '@/src/utils/hash'

import type { Db } from './database'
import { IDS, insertRows } from './statements'

// When the star of each deleted item last changed, so that an older backup does not bring it back. An entry knows this too, but a saved
// link has none, and a feed's entries go with the feed. Each time is a note of its own, since there can be thousands.

const [LINK, STORY] = ['star of link ', 'star of story ']

/** Known by a hash of its guid, so that the address of a removed link stays neither in the library nor in its backups. */
export interface FormerLink {
  hash: string
  starredAt: number
}

/** Call before items are deleted. */
export async function rememberStars(db: Db, itemIds: string[]): Promise<void> {
  const stars = await db.query<{ guid: string; story: string | null; starredAt: number }>(
    `SELECT items.guid, iif(items.feedId IS NULL, NULL, printf('%s %d', story, entries.publishedAt)) AS story, starredAt
     FROM states CROSS JOIN items USING (id) LEFT JOIN entries ON entries.feedId = items.feedId AND entries.guid = items.guid
     WHERE id IN ${IDS} AND (starred OR starredAt)`,
    [itemIds]
  )
  const notes = stars.map(({ guid, story, starredAt }) => ({ name: story ? STORY + story : LINK + hashText(guid), note: starredAt }))
  await insertRows(db, 'notes', ['name', 'note'], notes, 'ON CONFLICT DO UPDATE SET note = excluded.note')
}

/** By guid, for those of a feed's items, or of the saved links, that were deleted here. */
export async function formerStarTimes(
  db: Db,
  areLinks: boolean,
  items: { guid: string; story: string; listedDate?: number | null }[]
): Promise<Map<string, number>> {
  if (items.length === 0) return new Map()
  const found = await db.query<{ guid: string; note: number }>(
    'SELECT value ->> 0 AS guid, note FROM json_each(?) CROSS JOIN notes ON name = value ->> 1',
    [items.map(({ guid, story, listedDate }) => [guid, areLinks ? LINK + hashText(guid) : `${STORY}${story} ${listedDate ?? 0}`])]
  )
  return new Map(found.map(({ guid, note }) => [guid, note]))
}

/** The guid of each saved link, by its hash. */
export async function linksByHash(db: Db): Promise<Map<string, string>> {
  const links = await db.query<{ guid: string }>('SELECT guid FROM items WHERE feedId IS NULL')
  return new Map(links.map(({ guid }) => [hashText(guid), guid]))
}

/** The saved links that were deleted, and have not been saved again. */
export async function formerLinks(db: Db): Promise<FormerLink[]> {
  const removed = await db.query<FormerLink>(
    `SELECT substr(name, ${LINK.length + 1}) AS hash, note + 0 AS starredAt FROM notes WHERE name GLOB '${LINK}*'`
  )
  const saved = removed.length > 0 ? await linksByHash(db) : null
  return removed.filter(({ hash }) => !saved?.has(hash))
}

export async function addFormerLinks(db: Db, links: FormerLink[]): Promise<void> {
  if (links.length === 0) return
  await db.query(
    `INSERT INTO notes SELECT '${LINK}' || (value ->> 'hash'), value ->> 'starredAt' FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET note = max(note + 0, excluded.note + 0)`,
    [links]
  )
}
