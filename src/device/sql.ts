import { Directory, Paths } from 'expo-file-system'
import { openDatabaseAsync } from 'expo-sqlite'

import type { SqlConnection, SqlValue } from '@/src/types/device'

// Where expo-sqlite keeps databases. Its own function for deleting one would leave the write-ahead log behind.
const FOLDER = 'SQLite'

type Connection = SqlConnection & { close(): Promise<void> }

// iOS cuts a bound string short at a NUL.
const withoutNuls = (value: SqlValue): SqlValue => (typeof value === 'string' ? value.replaceAll('\0', '') : value)

async function connect(): Promise<Connection> {
  const database = await openDatabaseAsync('haversack.db', {
    // Android destroys a shared handle when any one of its owners is collected.
    useNewConnection: true,
    // The library would free FTS5's own statements, which FTS5 then frees again.
    finalizeUnusedStatementsBeforeClosing: false
  })
  return {
    exec: (sql) => database.execAsync(sql),
    all: (sql, params) => database.getAllAsync(sql, params.map(withoutNuls)),
    close: () => database.closeAsync()
  }
}

let connection: Promise<Connection> | undefined

export function openSql(): Promise<SqlConnection> {
  connection ??= connect().catch((error: unknown) => {
    connection = undefined
    throw error
  })
  return connection
}

export async function deleteSql(): Promise<void> {
  // A damaged database may not close cleanly.
  await connection?.then(({ close }) => close()).catch(() => {})
  connection = undefined
  const folder = new Directory(Paths.document, FOLDER)
  if (folder.exists) folder.delete()
}
