import type { Folder } from '@/src/types/records'

import type { Db } from './database'
import { updateRows } from './statements'

export function listFolders(db: Db): Promise<Folder[]> {
  return db.query('SELECT * FROM folders ORDER BY position')
}

/** They go after the present folders, in the order given. */
export async function insertFolders(db: Db, names: string[], collapsed = false): Promise<Folder[]> {
  const folders = await db.query<Folder>(
    `INSERT INTO folders (name, collapsed, position)
     SELECT value, ?, key + (SELECT coalesce(max(position) + 1, 0) FROM folders) FROM json_each(?) RETURNING *`,
    [collapsed, names]
  )
  db.announce('feeds')
  return folders
}

export async function updateFolder(db: Db, id: string, fields: Partial<Pick<Folder, 'name' | 'collapsed'>>): Promise<void> {
  await updateRows(db, 'folders', [id], ['name', 'collapsed'], fields)
  db.announce('feeds')
}

export async function collapseFolders(db: Db, ids: string[], collapsed: boolean): Promise<void> {
  await updateRows(db, 'folders', ids, ['collapsed'], { collapsed })
  db.announce('feeds')
}

export async function orderFolders(db: Db, ids: string[]): Promise<void> {
  await db.query('UPDATE folders SET position = wanted.key FROM json_each(?) AS wanted WHERE folders.id = wanted.value', [ids])
  db.announce('feeds')
}

export async function deleteFolder(db: Db, id: string): Promise<void> {
  await db.query('DELETE FROM folders WHERE id = ?', [id])
  db.announce('feeds')
}
