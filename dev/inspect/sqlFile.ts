import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { Database } from 'node-sqlite3-wasm'

import type { SqlFile } from '@/src/types/device'

/** This build of SQLite opens only files, so the bytes go to a temporary one. */
export async function openSqlFile(bytes: Uint8Array): Promise<SqlFile> {
  const folder = await mkdtemp(path.join(tmpdir(), 'haversack-'))
  await writeFile(path.join(folder, 'copy.db'), bytes)
  const database = new Database(path.join(folder, 'copy.db'), { readOnly: true })
  return {
    all: async <Row>(sql: string) => database.all(sql) as Row[],
    async close() {
      database.close()
      await rm(folder, { recursive: true })
    }
  }
}
