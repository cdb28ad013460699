import type { FileRole, Storage } from '@/src/types/downloads'

import type { Db } from './database'
import { changeDownloads, removeDownloads, removeMedia } from './downloads'
import { duplicatesOf } from './duplicates'
import { IDS, queryIds, TEXTS } from './statements'
import { forgetFullTexts, getExtras, saveExtras } from './texts'
import { IS_PICTURE } from './transfers'

export interface StoredFile {
  path: string
  role: FileRole
  bytes: number
}

export async function storageUsed(db: Db): Promise<Storage> {
  const [storage] = await db.query<Storage>(
    "SELECT sum(bytes * (role <> 'media')) AS articleBytes, sum(bytes * (role = 'media')) AS episodeBytes, sum(bytes) AS totalBytes FROM storage"
  )
  return storage
}

export async function registerFile(db: Db, { path, role, bytes }: StoredFile): Promise<void> {
  await db.query('INSERT INTO files (path, role, bytes) VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET bytes = excluded.bytes', [
    path,
    role,
    bytes
  ])
}

const pathsOf = async (files: Promise<{ path: string }[]>): Promise<string[]> => (await files).map(({ path }) => path)

export function listFiles(db: Db, which: 'used' | 'unused'): Promise<string[]> {
  return pathsOf(db.query(`SELECT path FROM files WHERE users ${which === 'used' ? '>' : '='} 0`))
}

/** The files that no other item uses, partial ones included. */
export function filesOnlyOf(db: Db, itemIds: string[]): Promise<string[]> {
  return pathsOf(
    db.query(
      `SELECT path FROM item_files CROSS JOIN files USING (path) WHERE itemId IN ${IDS} GROUP BY +path HAVING count(*) = max(users)
       UNION ALL SELECT partialPath FROM transfers WHERE itemId IN ${IDS} AND partialPath IS NOT NULL`,
      [itemIds, itemIds]
    )
  )
}

export async function unregisterFiles(db: Db, paths: string[]): Promise<void> {
  await db.query(`DELETE FROM files WHERE path IN ${TEXTS} AND +users = 0`, [paths])
  db.announce('downloads')
}

/** Gives an item its text or its episode, in place of any that it had. Call inside `changeDownloads`. */
export async function attachFile(db: Db, itemId: string, role: 'text' | 'media', path: string): Promise<void> {
  await db.query('DELETE FROM item_files WHERE itemId = ? AND role = ?', [itemId, role])
  await db.query("INSERT INTO item_files SELECT itemId, ?, '', ? FROM downloads WHERE itemId = ?", [role, path, itemId])
  if (role === 'media') db.announce('items')
}

/** Gives a picture to every item that waits for it. */
export function attachPicture(db: Db, url: string, path: string): Promise<void> {
  return db.transaction(async (tx) => {
    const waiting = await tx.query<{ itemId: string; part: string }>(
      `DELETE FROM transfers WHERE url = ? AND ${IS_PICTURE} RETURNING itemId, part`,
      [url]
    )
    const ids = waiting.map(({ itemId }) => itemId)
    const isNewArtwork = waiting.some(({ part }) => part === 'artwork') && (await storedPictures(tx, [url])).length === 0
    if (isNewArtwork) tx.announce('feeds')
    await changeDownloads(tx, ids, () =>
      tx.query(`INSERT OR IGNORE INTO item_files SELECT *, 'picture', ?, ? FROM ${IDS}`, [url, path, ids])
    )
  })
}

/** Stops waiting for an item's text, and for the pictures of an earlier one. Call inside `changeDownloads`. */
export async function forgetTextTransfers(db: Db, itemId: string): Promise<void> {
  await db.query("DELETE FROM transfers WHERE itemId = ? AND part IN ('text', 'page', 'picture')", [itemId])
}

/** Adds an item's files to the download of another, which keeps its own but for a text. */
export function handOverFiles(db: Db, fromId: string, toId: string): Promise<void> {
  return changeDownloads(db, [toId], async (tx) => {
    const files = await tx.query<StoredFile>('SELECT role FROM item_files WHERE itemId = ?', [fromId])
    const roles = new Set(files.map(({ role }) => role))
    if (roles.has('text')) {
      await tx.query("DELETE FROM item_files WHERE itemId = ? AND role = 'text'", [toId])
      await forgetTextTransfers(tx, toId)
      await tx.query("UPDATE OR IGNORE transfers SET itemId = ? WHERE itemId = ? AND part = 'picture'", [toId, fromId])
      await saveExtras(tx, toId, { fullText: (await getExtras(tx, fromId))?.fullText ?? null })
    }
    if (roles.has('media')) await tx.query("DELETE FROM transfers WHERE itemId = ? AND part = 'media'", [toId])
    await tx.query('UPDATE OR IGNORE item_files SET itemId = ? WHERE itemId = ?', [toId, fromId])
  })
}

/** A story is downloaded once, so an item without a file of its own uses its duplicate's. */
export async function pathOf(db: Db, itemId: string, role: 'text' | 'media'): Promise<string | null> {
  const sql = `SELECT path FROM item_files WHERE itemId = ?1 AND role = ?2 UNION ALL
    SELECT path FROM item_files CROSS JOIN items ON id = itemId
    WHERE itemId IN ${duplicatesOf('?1')} AND role = ?2 AND enclosureUrl IS (SELECT enclosureUrl FROM items WHERE id = ?1)`
  return (await pathsOf(db.query(sql, [itemId, role]))).at(0) ?? null
}

/** Those of the pictures that any download has, in the order given. */
export function storedPictures(db: Db, urls: string[]): Promise<{ url: string; path: string }[]> {
  return db.query(
    `SELECT url, path FROM (SELECT key, value AS url, (SELECT item_files.path FROM item_files WHERE url = value) AS path FROM json_each(?))
     WHERE path IS NOT NULL ORDER BY key`,
    [urls]
  )
}

/** For files that have vanished. An item whose own file is gone is no longer downloaded; a lesser part counts as missing. */
export function forgetFiles(db: Db, paths: string[]): Promise<void> {
  const owners = (tx: Db, condition: string): Promise<string[]> =>
    queryIds(tx, `SELECT DISTINCT id FROM item_files CROSS JOIN states ON id = itemId WHERE path IN ${TEXTS} AND ${condition}`, [paths])
  return db.transaction(async (tx) => {
    await removeMedia(tx, await owners(tx, "role = 'media'"))
    await removeDownloads(tx, await owners(tx, "role = 'text' AND id NOT IN (SELECT itemId FROM item_files WHERE role = 'media')"))
    await forgetFullTexts(tx, await owners(tx, "role = 'text'"))
    await changeDownloads(tx, await owners(tx, '1'), async () => {
      await tx.query(
        `INSERT OR IGNORE INTO transfers (itemId, part, url, place, failed)
         SELECT itemId, role, url, place, 1 FROM item_files CROSS JOIN downloads USING (itemId) WHERE path IN ${TEXTS}`,
        [paths]
      )
      await tx.query(`DELETE FROM item_files WHERE path IN ${TEXTS}`, [paths])
    })
  })
}
