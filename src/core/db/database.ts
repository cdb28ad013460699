import { Mutex } from 'async-mutex'

import type { Observable, SqlConnection, Unsubscribe } from '@/src/types/device'
import { Failure } from '@/src/utils/failure'
import { createEmitter, createStore } from '@/src/utils/observable'

import { MIGRATIONS } from './migrations'
import { fromStored, type Param, toStored } from './values'

/**
 * What a write changed. `items` is their fields, `arrivals` and `removals` are which items exist, `unread` is the feeds' counts,
 * `transfers` is which downloads are running, and `subscriptions` is which feeds are followed and which of them notify.
 */
export type Topic =
  | 'feeds'
  | 'subscriptions'
  | 'logins'
  | 'unread'
  | 'items'
  | 'arrivals'
  | 'removals'
  | 'positions'
  | 'played'
  | 'downloads'
  | 'transfers'
  | 'upNext'
  | 'highlights'
  | 'mutes'
  | 'backup'

export interface Db {
  query<Row = never>(sql: string, params?: Param[]): Promise<Row[]>
  /** Inside, use only the `Db` that is handed in, and never wait for the network. A nested transaction joins the outer one. */
  transaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result>
  /** Tells listeners once the change is committed. */
  announce(...topics: Topic[]): void
}

export interface Database extends Db {
  onChange(listener: (topics: Topic[]) => void): Unsubscribe
  /** Turns true when a statement first meets damage in the file. */
  isDamaged: Observable<boolean>
  /** Reads a table and its indexes through, and fails if they are damaged. */
  check(table: string): Promise<void>
  /** Resolves once no statement is waiting. */
  drain(): Promise<void>
}

const DAMAGE = /disk image is malformed|malformed database schema|file is not a database|fts5: corruption/

export async function openDatabase(connection: SqlConnection, migrations: readonly string[] = MIGRATIONS): Promise<Database> {
  // One lock for everything, since a statement on the shared connection would join whichever transaction is open.
  const lock = new Mutex()
  const changes = createEmitter<Topic[]>()
  const isDamaged = createStore(false)

  function damage(): Failure {
    isDamaged.set(true)
    return new Failure('damagedDatabase')
  }

  function explain(error: unknown): never {
    if (/database or disk is full/.test(String(error))) throw new Failure('diskFull')
    throw DAMAGE.test(String(error)) ? damage() : error
  }

  async function query<Row>(sql: string, params: Param[] = []): Promise<Row[]> {
    return fromStored<Row>(await connection.all<Record<string, unknown>>(sql, params.map(toStored)).catch(explain))
  }

  async function atomically<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      await connection.exec('BEGIN IMMEDIATE')
      const result = await work()
      await connection.exec('COMMIT')
      return result
    } catch (error) {
      // After some errors SQLite has rolled back already.
      await connection.exec('ROLLBACK').catch(() => {})
      return explain(error)
    }
  }

  await connection.exec('PRAGMA busy_timeout = 5000')
  const [{ user_version: version }] = await query<{ user_version: number }>('PRAGMA user_version')
  if (version > migrations.length) throw new Failure('newerDatabase')
  // The journal mode is written to the file, so it waits until the file is known to be ours to change.
  if (version === 0) await connection.exec('PRAGMA auto_vacuum = INCREMENTAL').catch(explain)
  await connection.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL').catch(explain)
  // Room for the indexes of a large library, which a bulk change would otherwise read and write over and over.
  await connection.exec('PRAGMA cache_size = -32000; PRAGMA wal_autocheckpoint = 4000')
  // A migration may rebuild a table, whose rows must not take their dependants along.
  await connection.exec('PRAGMA foreign_keys = OFF')
  for (let next = version; next < migrations.length; next++) {
    await atomically(() => connection.exec(`${migrations[next]}; PRAGMA user_version = ${next + 1}`))
  }
  await connection.exec('PRAGMA foreign_keys = ON')

  return {
    query: (sql, params) => lock.runExclusive(() => query(sql, params)),
    async transaction(work) {
      const topics = new Set<Topic>()
      const inside: Db = {
        query,
        transaction: (nested) => nested(inside),
        announce: (...more) => more.forEach((topic) => topics.add(topic))
      }
      const result = await lock.runExclusive(() => atomically(() => work(inside)))
      if (topics.size > 0) changes.emit([...topics])
      return result
    },
    announce: (...topics) => changes.emit(topics),
    onChange: changes.subscribe,
    isDamaged,
    async check(table) {
      const [{ quick_check: verdict }] = await lock.runExclusive(() => query<{ quick_check: string }>(`PRAGMA quick_check(${table})`))
      if (verdict !== 'ok') throw damage()
    },
    drain: () => lock.waitForUnlock()
  }
}
