import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { createFakeDevice } from '../fakes/device'
import { openTestSql } from '../fakes/sql'

const cleanUps = []
afterEach(() => cleanUps.splice(0).forEach((cleanUp) => cleanUp()))

/** A device whose database is a real file with a write-ahead log. */
export function createDeviceWithFile(contents = '') {
  const folder = mkdtempSync(join(tmpdir(), 'haversack-'))
  const file = join(folder, 'haversack.db')
  writeFileSync(file, contents)
  let current = null

  function connection() {
    if (current) return current
    current = openTestSql(file)
    // Without this, the SQLite that tests use ignores a request for a write-ahead log.
    current.raw.exec('PRAGMA locking_mode = EXCLUSIVE')
    return current
  }
  function close() {
    current?.raw.close()
    current = null
  }
  function remove() {
    close()
    rmSync(folder, { recursive: true })
  }
  cleanUps.push(remove)

  return createFakeDevice({
    databaseFile: file,
    sql: {
      get raw() {
        return connection().raw
      },
      exec: (script) => connection().exec(script),
      all: (sql, params) => connection().all(sql, params)
    },
    restart: async () => close(),
    async deleteSql() {
      remove()
      mkdirSync(folder)
    },
    changeDatabaseFile(change) {
      close()
      writeFileSync(file, change(readFileSync(file)))
    }
  })
}
