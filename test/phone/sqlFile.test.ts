import { readImportFile } from '@/src/core/exchange/import/read'
import { openSqlFile } from '@/src/device/sqlFile'

import { antennaPod, readFile } from '../import/helpers'

const mockOpened = []

// The native half, as its Swift and Kotlin answer: a damaged file opens, and fails at its first statement.
jest.mock('@/node_modules/expo-sqlite/build/ExpoSQLite', () => {
  class NativeDatabase {
    constructor(path, options, bytes) {
      this.opening = jest.requireActual('@/dev/inspect/sqlFile').openSqlFile(bytes)
      mockOpened.push(Object.assign(this, { path, options, isClosed: false }))
    }
    async initAsync() {}
    async prepareAsync(statement, sql) {
      statement.rows = await (await this.opening).all(sql)
    }
    async closeAsync() {
      await (await this.opening).close()
      this.isClosed = true
    }
  }
  class NativeStatement {
    runAsync = async () => ({ lastInsertRowId: 0, changes: 0, firstRowValues: Object.values(this.rows[0] ?? {}) })
    getAllAsync = async () => this.rows.slice(1).map(Object.values)
    getColumnNamesAsync = async () => Object.keys(this.rows[0] ?? {})
    async finalizeAsync() {}
  }
  return { NativeDatabase, NativeStatement }
})
jest.mock('expo/devtools', () => ({}))

const read = (bytes) => readImportFile({ bytes }, { openSqlFile, yieldToScreen: async () => {} })
const CLOSED_SAFELY = {
  path: ':memory:',
  isClosed: true,
  options: { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false }
}

test("another app's database is read in memory, apart from ours, and closed", async () => {
  expect(await read(antennaPod())).toEqual(await readFile(antennaPod()))
  expect(mockOpened.splice(0)).toMatchObject([CLOSED_SAFELY])
})

test('a damaged one is closed too', async () => {
  await expect(read(antennaPod().subarray(0, 9000))).rejects.toThrow('damagedFile')
  expect(mockOpened.splice(0)).toMatchObject([CLOSED_SAFELY])
})
