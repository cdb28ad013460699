import type { Db } from './database'
import { IDS } from './statements'

// When the star of each deleted item last changed, so that an older backup does not bring it back. An entry knows this too, but a saved
// link has none, and a feed's entries go with the feed. Each time is a note of its own, since there can be thousands.

const [LINK, STORY] = ['star of link ', 'star of story ']

export interface FormerStar {
  guid: string
  starredAt: number
}

/** Call before items are deleted. */
export async function rememberStars(db: Db, itemIds: string[]): Promise<void> {
  await db.query(
    `INSERT OR REPLACE INTO notes
     SELECT iif(items.feedId IS NULL, '${LINK}' || items.guid, printf('${STORY}%s %d', story, entries.publishedAt)), starredAt
     FROM states CROSS JOIN items USING (id) LEFT JOIN entries ON entries.feedId = items.feedId AND entries.guid = items.guid
     WHERE id IN ${IDS} AND (starred OR starredAt)`,
    [itemIds]
  )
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
    [items.map(({ guid, story, listedDate }) => [guid, areLinks ? LINK + guid : `${STORY}${story} ${listedDate ?? 0}`])]
  )
  return new Map(found.map(({ guid, note }) => [guid, note]))
}

/** The saved links that were deleted, and have not been saved again. */
export function formerLinks(db: Db): Promise<FormerStar[]> {
  return db.query(
    `SELECT * FROM (SELECT substr(name, ${LINK.length + 1}) AS guid, note + 0 AS starredAt FROM notes WHERE name GLOB '${LINK}*')
     WHERE guid NOT IN (SELECT guid FROM items WHERE feedId IS NULL)`
  )
}

export async function addFormerLinks(db: Db, links: FormerStar[]): Promise<void> {
  if (links.length === 0) return
  await db.query(
    `INSERT INTO notes SELECT '${LINK}' || (value ->> 'guid'), value ->> 'starredAt' FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET note = max(note + 0, excluded.note + 0)`,
    [links]
  )
}
