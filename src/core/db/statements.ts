import { chunks } from '@/src/utils/chunks'

import type { Db } from './database'
import type { Param } from './values'

/** For `IN`, with a list as the one parameter. */
export const IDS = '(SELECT CAST(value AS INTEGER) FROM json_each(?))'
export const TEXTS = '(SELECT value FROM json_each(?))'

const PARAMS_PER_STATEMENT = 4000

export async function queryOne<Row>(db: Db, sql: string, params?: Param[]): Promise<Row | null> {
  return (await db.query<Row>(sql, params))[0] ?? null
}

export async function queryNumber(db: Db, sql: string, params?: Param[]): Promise<number> {
  const [{ number }] = await db.query<{ number: number }>(`SELECT coalesce((${sql}), 0) AS number`, params)
  return number
}

/** The ids that a query selects. They cross from SQLite as one string, which is many times faster than a row each. */
export async function queryIds(db: Db, sql: string, params?: Param[]): Promise<string[]> {
  const [{ ids }] = await db.query<{ ids: string | null }>(
    `WITH found (id) AS MATERIALIZED (${sql}) SELECT group_concat(id) AS ids FROM found`,
    params
  )
  return ids?.split(',') ?? []
}

export async function insertRows<Column extends string>(
  db: Db,
  table: string,
  columns: readonly Column[],
  rows: Record<Column, Param>[],
  onConflict = ''
): Promise<void> {
  const placeholders = `(${columns.map(() => '?').join()})`
  for (const part of chunks(rows, Math.floor(PARAMS_PER_STATEMENT / columns.length))) {
    await db.query(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${part.map(() => placeholders).join()} ${onConflict}`,
      part.flatMap((row) => columns.map((column) => row[column]))
    )
  }
}

/** Sets those of `columns` that have a value in `fields`. Names come from the list, so that no outside text reaches the statement. */
export async function updateRows<Column extends string>(
  db: Db,
  table: string,
  ids: string[],
  columns: readonly Column[],
  fields: Partial<Record<Column, Param>>
): Promise<void> {
  const changed = columns.filter((column) => fields[column] !== undefined)
  if (changed.length === 0) return
  const assignments = changed.map((column) => `${column} = ?`).join()
  await db.query(`UPDATE ${table} SET ${assignments} WHERE rowid IN ${IDS}`, [...changed.map((column) => fields[column] ?? null), ids])
}

/** Where the picture at an address is stored, if any download has it. */
export function storedPicture(urlExpression: string): string {
  return `(SELECT path FROM item_files WHERE item_files.url = ${urlExpression})`
}
