import type { SqlValue } from '@/src/types/device'

/** Flags are stored as 0 or 1, and lists and objects as JSON. */
export type Param = SqlValue | boolean | object

export function toStored(param: Param): SqlValue {
  if (typeof param === 'boolean') return Number(param)
  return typeof param === 'object' && param !== null ? JSON.stringify(param) : param
}

const columnsReadBy = (read: (value: SqlValue) => unknown, columns: string): [string, typeof read][] =>
  columns.split(' ').map((column) => [column, read])

// A column's name means the same in every table, so one list serves every query.
const READERS = new Map([
  ...columnsReadBy(String, 'id feedId folderId itemId'),
  ...columnsReadBy(Boolean, 'hidden deleted notify collapsed deleteWhenPlayed hasLogin hasBadEncoding isShow isSerial opensFullArticle'),
  ...columnsReadBy(Boolean, 'read starred played muted wasQueued hasMedia hasOwnPicture hasText isReadable'),
  ...columnsReadBy(Boolean, 'withMedia awaitsMedia anyNetwork anySize'),
  ...columnsReadBy((value) => JSON.parse(String(value)), 'lastError error chapters cues note missing awaitedState')
])

export function fromStored<Row>(rows: Record<string, unknown>[]): Row[] {
  for (const column of Object.keys(rows[0] ?? {})) {
    const read = READERS.get(column)
    if (!read) continue
    for (const row of rows) if (row[column] !== null) row[column] = read(row[column] as SqlValue)
  }
  return rows as Row[]
}
