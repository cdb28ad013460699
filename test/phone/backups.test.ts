import picker from 'expo-document-picker/build/ExpoDocumentPicker'
import { File, Paths } from 'expo-file-system'

import sqlite from '@/node_modules/expo-sqlite/build/ExpoSQLite'
import { documents, files } from '@/src/device/files'
import { sharing } from '@/src/device/sharing'
import { deleteSql, openSql } from '@/src/device/sql'

jest.mock('@/node_modules/expo-sqlite/build/ExpoSQLite', () => ({
  defaultDatabaseDirectory: '/data',
  ensureDatabasePathExistsAsync: async () => {}
}))
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }))

test('a picked file is read in parts, or whole', async () => {
  const file = new File(Paths.cache, 'picked')
  file.write(Uint8Array.of(1, 2, 3, 4))
  picker.getDocumentAsync = async () => ({ canceled: false, assets: [{ uri: file.uri, name: 'picked' }] })
  const { bytes } = await sharing.pickFile()
  const parts = await Promise.all([bytes(1, 2), bytes(3, 9), bytes()])
  expect(parts.map((part) => [...part])).toEqual([[2, 3], [4], [1, 2, 3, 4]])
})

test("the app's documents lie outside the media folder, which the system's backup skips", async () => {
  await documents.write('backup/automatic.jsonl', Uint8Array.of(1))
  expect([new File(Paths.document, 'backup/automatic.jsonl').size, await files.size('backup/automatic.jsonl')]).toEqual([1, null])
})

test('a database is deleted with its log even if it will not close, and the next connection is a new one', async () => {
  const closeAsync = jest.fn().mockRejectedValue(new Error('Error code 11: database disk image is malformed'))
  sqlite.NativeDatabase = class {
    initAsync = async () => {}
    closeAsync = closeAsync
  }
  const paths = ['SQLite/haversack.db', 'SQLite/haversack.db-wal', 'media/episodes/1.mp3']
  for (const path of paths) await documents.write(path, Uint8Array.of(1))
  const first = await openSql()
  for (let time = 0; time < 2; time++) await deleteSql()
  expect([closeAsync.mock.calls.length, await Promise.all(paths.map(documents.size))]).toEqual([1, [null, null, 1]])
  expect(await openSql()).not.toBe(first)
})
