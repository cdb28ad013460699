import { Database } from 'node-sqlite3-wasm'

import type { SqlConnection, SqlValue } from '@/src/types/device'

export interface TestSql extends SqlConnection {
  /** For looking at rows, and planting them, behind the app's back. */
  raw: Database
}

/** Real SQLite with FTS5, in memory unless a file is named. */
export function openTestSql(file?: string): TestSql {
  const raw = new Database(file)
  return {
    raw,
    exec: async (sql) => raw.exec(sql),
    all: async <Row>(sql: string, params: SqlValue[]) => raw.all(sql, params) as Row[]
  }
}
