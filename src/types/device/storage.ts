export type SqlValue = string | number | null

/** One SQLite connection with FTS5. The caller sends one statement at a time and runs its own transactions. */
export interface SqlConnection {
  /** Runs a script of statements. */
  exec(sql: string): Promise<void>
  /** Runs one statement with `?` or `?N` parameters, and gives its rows. Integers come back as numbers. */
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>
}

/** Keys hold only letters, digits, `.`, `-` and `_`. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>
  set(key: string, value: string): Promise<void>
  remove(key: string): Promise<void>
}
