import type { Db } from './database'
import { readNote, writeNote } from './notes'
import { queryNumber } from './statements'

const PAGES_PER_STEP = 500
// Rewriting the search index or the whole file is worth it once this share of it is waste.
const WASTE = 0.2

const pragma = async (db: Db, name: string): Promise<number> => (await db.query<Record<string, number>>(`PRAGMA ${name}`))[0][name]

/** The size of the database's file. */
export async function libraryBytes(db: Db): Promise<number> {
  return (await pragma(db, 'page_count')) * (await pragma(db, 'page_size'))
}

async function compactSearchIndex(db: Db, between: () => Promise<void>): Promise<void> {
  if ((await readNote(db, 'deletedFromIndex')) <= WASTE * (await queryNumber(db, 'SELECT count(*) FROM states'))) return
  // A negative size starts merging every segment, and a positive one carries that on. A step that finds no work changes one row.
  for (let pages = -PAGES_PER_STEP, changes = Infinity; changes > 1; pages = PAGES_PER_STEP) {
    changes = await db.transaction(async (tx) => {
      const before = await queryNumber(tx, 'SELECT total_changes()')
      await tx.query(`INSERT INTO search (search, rank) VALUES ('merge', ${pages})`)
      return (await queryNumber(tx, 'SELECT total_changes()')) - before
    })
    await between()
  }
  await writeNote(db, 'deletedFromIndex', 0)
}

/** Gives the space of deleted items back to the system, in short steps. */
export async function shrinkDatabase(db: Db, between: () => Promise<void>): Promise<void> {
  await compactSearchIndex(db, between)
  let free = await pragma(db, 'freelist_count')
  if ((await pragma(db, 'auto_vacuum')) === 0) {
    // A file from the first version can shrink in steps only once it has been rewritten.
    if (free <= WASTE * (await pragma(db, 'page_count'))) return
    await db.query('PRAGMA auto_vacuum = INCREMENTAL')
    await db.query('VACUUM')
    free = 0
  } else if (free === 0) return
  for (; free > 0; free -= PAGES_PER_STEP) {
    await db.query(`PRAGMA incremental_vacuum(${PAGES_PER_STEP})`)
    await between()
  }
  await db.query('PRAGMA wal_checkpoint(TRUNCATE)')
  db.announce('removals')
}
