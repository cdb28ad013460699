import type { SqlConnection, SqlValue } from '@/src/types/device'
import { createStore } from '@/src/utils/observable'

const LOCK = 'haversack-database'

/** SQLite's browser file system serves one tab at a time, so tabs queue for a lock that each keeps until it closes. */
export const databaseHolder = createStore<'unknown' | 'thisTab' | 'anotherTab'>('unknown')

const turn = new Promise<void>((resolve) => {
  const keep = (): Promise<never> => {
    databaseHolder.set('thisTab')
    resolve()
    return new Promise(() => {})
  }
  void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
    if (lock) return keep()
    databaseHolder.set('anotherTab')
    return navigator.locks.request(LOCK, keep)
  })
})

type Connection = SqlConnection & { startOver(): Promise<void> }

let connection: Promise<Connection> | undefined

export function openSql(): Promise<Connection> {
  return (connection ??= turn.then(connect))
}

export async function deleteSql(): Promise<void> {
  await (await openSql()).startOver()
}

async function connect(): Promise<Connection> {
  const worker = new Worker('/sqlite-worker.js', { type: 'module' })
  const waiting = new Map<number, { resolve(result: never): void; reject(error: Error): void }>()
  let lastId = 0
  worker.onerror = () => waiting.forEach(({ reject }) => reject(new Error('The database worker could not run.')))
  worker.onmessage = ({ data }) => {
    if ('error' in data) waiting.get(data.id)?.reject(new Error(data.error))
    else waiting.get(data.id)?.resolve(data.result as never)
    waiting.delete(data.id)
  }

  function ask<Result>(operation: 'open' | 'startOver' | 'exec' | 'all', sql?: string, params?: SqlValue[]): Promise<Result> {
    return new Promise((resolve, reject) => {
      waiting.set(++lastId, { resolve, reject })
      worker.postMessage({ id: lastId, operation, sql, params })
    })
  }

  try {
    await ask('open')
  } catch (error) {
    worker.terminate()
    connection = undefined
    throw error
  }
  return { exec: (sql) => ask('exec', sql), all: (sql, params) => ask('all', sql, params), startOver: () => ask('startOver') }
}
