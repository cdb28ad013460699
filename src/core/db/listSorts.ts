import type { Scope } from '@/src/types/lists'
import type { Sort } from '@/src/types/settings'

import type { Db } from './database'
import { readNote, writeNote } from './notes'

/** The sort that the user chose for each list, by the key of its scope. */
export async function listSorts(db: Db): Promise<Partial<Record<string, Sort>>> {
  const rows = await db.query<{ list: string; sort: Sort }>(
    `SELECT 'feed-' || id AS list, sort FROM feeds WHERE sort NOT NULL UNION ALL SELECT 'folder-' || id, sort FROM folders WHERE sort NOT NULL`
  )
  return { ...(await readNote(db, 'sorts')), ...Object.fromEntries(rows.map(({ list, sort }) => [list, sort])) }
}

export function saveListSort(db: Db, scope: Scope, sort: Sort): Promise<void> {
  return db.transaction(async (tx) => {
    if ('id' in scope) await tx.query(`UPDATE ${scope.kind}s SET sort = ? WHERE id = ?`, [sort, scope.id])
    else await writeNote(tx, 'sorts', { ...(await readNote(tx, 'sorts')), [scope.kind]: sort })
    tx.announce('feeds')
  })
}
