import type { Folder } from '@/src/types/records'

import type { Db } from './database'
import { updateRows } from './statements'

export function listFolders(db: Db): Promise<Folder[]> {
  return db.query('SELECT * FROM folders ORDER BY position')
}

export async function insertFolder(db: Db, name: string): Promise<Folder> {
  const [folder] = await db.query<Folder>(
    'INSERT INTO folders (name, position) SELECT ?, coalesce(max(position) + 1, 0) FROM folders RETURNING *',
    [name]
  )
  db.announce('feeds')
  return folder
}

export async function updateFolder(db: Db, id: string, fields: Partial<Pick<Folder, 'name' | 'collapsed'>>): Promise<void> {
  await updateRows(db, 'folders', [id], ['name', 'collapsed'], fields)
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
