/** Another app's SQLite database, held in memory apart from ours. */
export interface SqlFile {
  all<Row>(sql: string): Promise<Row[]>
  close(): Promise<void>
}

export type OpenSqlFile = (bytes: Uint8Array) => Promise<SqlFile>
