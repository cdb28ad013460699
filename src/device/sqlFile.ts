import { deserializeDatabaseAsync } from 'expo-sqlite'

import type { SqlFile } from '@/src/types/device'

export async function openSqlFile(bytes: Uint8Array): Promise<SqlFile> {
  // If the file has an FTS5 table, the library would free its statements on closing, and FTS5 would free them again.
  const database = await deserializeDatabaseAsync(bytes, { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false })
  return { all: (sql) => database.getAllAsync(sql), close: () => database.closeAsync() }
}
