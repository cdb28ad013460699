import type { Db } from '@/src/core/db/database'
import { insertFolders, listFolders, orderFolders, updateFolder } from '@/src/core/db/folders'
import { oneLine } from '@/src/core/parsing/text'
import type { Folder } from '@/src/types/records'
import { Failure } from '@/src/utils/failure'
import { LIMITS } from '@/src/utils/limits'

export function isFolderName(name: string): boolean {
  const { length } = [...oneLine(name)]
  return length >= 1 && length <= LIMITS.folderNameLength
}

export function checkedFolderName(name: string): string {
  if (!isFolderName(name)) throw new Failure('badFolderName', LIMITS.folderNameLength)
  return oneLine(name)
}

/** Names are unique whatever their case, since OPML files and backups know folders by nothing else. */
const keyOf = (name: string): string => checkedFolderName(name).toLowerCase()

/** The folder of each name, made where there is none. */
export function ensureFolders(db: Db, names: string[], { collapsed = false } = {}): Promise<Folder[]> {
  return db.transaction(async (tx) => {
    const folders = new Map((await listFolders(tx)).map((folder) => [keyOf(folder.name), folder]))
    const missing = new Map(names.filter((name) => !folders.has(keyOf(name))).map((name) => [keyOf(name), checkedFolderName(name)]))
    if (missing.size > 0)
      for (const folder of await insertFolders(tx, [...missing.values()], collapsed)) folders.set(keyOf(folder.name), folder)
    return names.flatMap((name) => folders.get(keyOf(name)) ?? [])
  })
}

export async function ensureFolder(db: Db, name: string): Promise<Folder> {
  return (await ensureFolders(db, [name]))[0]
}

/** Renames a folder, or without an id makes one. Gives its id. */
export function nameFolder(db: Db, id: string | null, name: string): Promise<string> {
  return db.transaction(async (tx) => {
    const key = keyOf(name)
    if ((await listFolders(tx)).some((folder) => folder.id !== id && keyOf(folder.name) === key)) throw new Failure('folderExists')
    if (id === null) return (await insertFolders(tx, [checkedFolderName(name)]))[0].id
    await updateFolder(tx, id, { name: checkedFolderName(name) })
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
