import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { openDatabase } from '@/src/core/db/database'

import { openTestSql } from '../fakes/sql'

const FIRST = "CREATE TABLE birds (name TEXT); INSERT INTO birds VALUES ('tern')"
const SECOND = 'ALTER TABLE birds ADD COLUMN seen INTEGER DEFAULT 0; UPDATE birds SET seen = seen + 1'
const contents = ({ raw }) => raw.all('SELECT * FROM birds, pragma_user_version')

let folder
beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'haversack-'))))
afterEach(() => rmSync(folder, { recursive: true }))

function fileOfVersion(version) {
  const file = join(folder, 'birds.db')
  const { raw } = openTestSql(file)
  raw.exec(`${FIRST}; PRAGMA user_version = ${version}`)
  raw.close()
  return file
}

async function expectRefusal(file, message) {
  const before = readFileSync(file)
  const sql = openTestSql(file)
  // Without this, the SQLite that tests use ignores a request for a write-ahead log, where a phone's would change the file.
  await sql.exec('PRAGMA locking_mode = EXCLUSIVE')
  await expect(openDatabase(sql, [FIRST])).rejects.toThrow(message)
  sql.raw.close()
  expect(readFileSync(file).equals(before)).toBe(true)
}

test('each migration runs once, in order', async () => {
  const sql = openTestSql()
  for (const migrations of [[FIRST], [FIRST, SECOND], [FIRST, SECOND]]) await openDatabase(sql, migrations)
  expect(contents(sql)).toEqual([{ name: 'tern', seen: 1, user_version: 2 }])
})

test('a migration that fails halfway leaves the old version whole, and can be tried again', async () => {
  const sql = openTestSql()
  await expect(openDatabase(sql, [FIRST, `${SECOND}; DELETE FROM birds; DROP TABLE missing`])).rejects.toThrow('no such table')
  expect(contents(sql)).toEqual([{ name: 'tern', user_version: 1 }])
  await openDatabase(sql, [FIRST, SECOND])
  expect(contents(sql)).toEqual([{ name: 'tern', seen: 1, user_version: 2 }])
})

test('a database from a newer app is refused and untouched', () => expectRefusal(fileOfVersion(2), 'newerDatabase'))

test.each([
  ['has lost its header', (bytes) => bytes.fill(7, 0, 100)],
  ['has lost its list of tables', (bytes) => bytes.fill(7, 100, 4096)],
  ['is cut short', (bytes) => bytes.subarray(0, 4096)]
])('a database that %s is refused as damaged, and untouched', async (_, damage) => {
  const file = fileOfVersion(1)
  writeFileSync(file, damage(readFileSync(file)))
  await expectRefusal(file, 'damagedDatabase')
})
