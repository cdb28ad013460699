import type { DownloadType } from '@/src/types/records'

import type { Db } from './database'
import { OWN_JOB } from './downloads'
import { IDS, queryIds, queryNumber, TEXTS } from './statements'

export interface StoredFile {
  path: string
  type: DownloadType
  bytes: number
}

export interface Storage {
  /** Their text and every picture. */
  articleBytes: number
  episodeBytes: number
  totalBytes: number
}

export async function storageUsed(db: Db): Promise<Storage> {
  const [storage] = await db.query<Storage>(
    `SELECT sum(bytes * (type <> 'episode')) AS articleBytes, sum(bytes * (type = 'episode')) AS episodeBytes, sum(bytes) AS totalBytes
     FROM storage`
  )
  return storage
}

export async function registerFile(db: Db, { path, type, bytes }: StoredFile): Promise<void> {
  await db.query('INSERT INTO files (path, type, bytes) VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET bytes = excluded.bytes', [
    path,
    type,
    bytes
  ])
}

export async function listFiles(db: Db, which: 'used' | 'unused'): Promise<string[]> {
  const files = await db.query<StoredFile>(`SELECT path FROM files WHERE users ${which === 'used' ? '>' : '='} 0`)
  return files.map(({ path }) => path)
}

export async function unregisterFiles(db: Db, paths: string[]): Promise<void> {
  await db.query(`DELETE FROM files WHERE path IN ${TEXTS}`, [paths])
  db.announce('downloads')
}

// A read item that the user let past the limit would otherwise be evicted the moment that it arrived.
const EVICTABLE = `FROM items INDEXED BY items_downloaded
  WHERE cachedState = 'cached' AND read = 1 AND starred = 0 AND id NOT IN items_in_use
    AND NOT EXISTS (SELECT 1 FROM downloads WHERE itemId = items.id AND ${OWN_JOB} AND anySize)`

/** The oldest download that may go to make room. Episodes that were never played go last. */
export async function nextToEvict(db: Db): Promise<string | null> {
  const unplayed = 'enclosureUrl IS NOT NULL AND played = 0'
  const [id] = await queryIds(
    db,
    `SELECT coalesce((SELECT id ${EVICTABLE} AND NOT (${unplayed}) ORDER BY id LIMIT 1), (SELECT id ${EVICTABLE} ORDER BY id LIMIT 1))`
  )
  return id ?? null
}

/** How much eviction could free. A picture counts only if every download that uses it could go. */
export function evictableBytes(db: Db, sparedIds: string[]): Promise<number> {
  return queryNumber(
    db,
    `SELECT sum(bytes) FROM (
       SELECT localPath, count(*) AS leaving FROM downloads WHERE itemId IN (SELECT id ${EVICTABLE} AND id NOT IN ${IDS}) GROUP BY +localPath)
     CROSS JOIN files ON path = localPath WHERE users = leaving`,
    [sparedIds]
  )
}
