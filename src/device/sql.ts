import { openDatabaseAsync } from 'expo-sqlite'

import type { SqlConnection, SqlValue } from '@/src/types/device'

// iOS cuts a bound string short at a NUL.
const withoutNuls = (value: SqlValue): SqlValue => (typeof value === 'string' ? value.replaceAll('\0', '') : value)

async function connect(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('haversack.db', {
    // Android destroys a shared handle when any one of its owners is collected.
    useNewConnection: true,
    // The library would free FTS5's own statements, which FTS5 then frees again.
    finalizeUnusedStatementsBeforeClosing: false
  })
  return {
    exec: (sql) => database.execAsync(sql),
    all: (sql, params) => database.getAllAsync(sql, params.map(withoutNuls))
  }
}

let connection: Promise<SqlConnection> | undefined

export function openSql(): Promise<SqlConnection> {
  connection ??= connect().catch((error: unknown) => {
    connection = undefined
    throw error
  })
  return connection
}
