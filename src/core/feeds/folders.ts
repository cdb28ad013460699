import type { Db } from '@/src/core/db/database'
import { insertFolder, listFolders, orderFolders, updateFolder } from '@/src/core/db/folders'
import { oneLine } from '@/src/core/parsing/text'
import type { Folder } from '@/src/types/records'
import { Failure } from '@/src/utils/failure'
import { LIMITS } from '@/src/utils/limits'

export function isFolderName(name: string): boolean {
  const { length } = [...oneLine(name)]
  return length >= 1 && length <= LIMITS.folderNameLength
}

async function findFolder(db: Db, name: string): Promise<Folder | undefined> {
  if (!isFolderName(name)) throw new Failure('badFolderName', LIMITS.folderNameLength)
  return (await listFolders(db)).find((folder) => folder.name.toLowerCase() === oneLine(name).toLowerCase())
}

/** The folder of that name, made if there is none. Names are unique, since OPML files and backups know folders by nothing else. */
export function ensureFolder(db: Db, name: string): Promise<Folder> {
  return db.transaction(async (tx) => (await findFolder(tx, name)) ?? insertFolder(tx, oneLine(name)))
}

/** Renames a folder, or without an id makes one. Gives its id. */
export function nameFolder(db: Db, id: string | null, name: string): Promise<string> {
  return db.transaction(async (tx) => {
    const namesake = await findFolder(tx, name)
    if (namesake && namesake.id !== id) throw new Failure('folderExists')
    if (id === null) return (await insertFolder(tx, oneLine(name))).id
    await updateFolder(tx, id, { name: oneLine(name) })
    return id
  })
}

export function moveFolder(db: Db, id: string, places: number): Promise<void> {
  return db.transaction(async (tx) => {
    const ids = (await listFolders(tx)).map((folder) => folder.id)
    const others = ids.filter((other) => other !== id)
    others.splice(Math.max(ids.indexOf(id) + places, 0), 0, id)
    await orderFolders(tx, others)
  })
}
