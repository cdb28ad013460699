import { Database, type Statement } from 'node-sqlite3-wasm'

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

/** The same in memory, preparing each statement once. Preparing would otherwise take a quarter of the tests' time. */
export function openQuickSql(): TestSql {
  const sql = openTestSql()
  const prepared = new Map<string, Statement>()
  return {
    ...sql,
    async all<Row>(text: string, params: SqlValue[]) {
      // A pragma acts as it is prepared, and a statement that has failed cannot be used again.
      if (text.startsWith('PRAGMA')) return sql.all<Row>(text, params)
      const statement = prepared.get(text) ?? sql.raw.prepare(text)
      prepared.delete(text)
      const rows = statement.all(params)
      prepared.set(text, statement)
      return rows as Row[]
    }
  }
}
