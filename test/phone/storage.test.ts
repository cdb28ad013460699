import storage from '@react-native-async-storage/async-storage/src/RCTAsyncStorage'
import localization from 'expo-localization/build/ExpoLocalization'
import keychain from 'expo-secure-store/build/ExpoSecureStore'
import sqlite from '@/node_modules/expo-sqlite/build/ExpoSQLite'

import { systemLanguages } from '@/src/device/languages'
import { secrets } from '@/src/device/secrets'
import { settingsStore } from '@/src/device/settingsStore'
import { openSql } from '@/src/device/sql'

jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('@react-native-async-storage/async-storage/src'))
jest.mock('@react-native-async-storage/async-storage/src/RCTAsyncStorage', () => ({}))
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({ AFTER_FIRST_UNLOCK: 0, WHEN_UNLOCKED: 5 }))
jest.mock('@/node_modules/expo-sqlite/build/ExpoSQLite', () => ({
  defaultDatabaseDirectory: '/data',
  ensureDatabasePathExistsAsync: async () => {}
}))
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }))

test('a secret can be read while the phone is locked, and is gone once removed', async () => {
  const items = new Map()
  Object.assign(keychain, {
    setValueWithKeyAsync: async (value, key, { keychainAccessible = keychain.WHEN_UNLOCKED }) =>
      items.set(key, { value, keychainAccessible }),
    deleteValueWithKeyAsync: async (key) => items.delete(key),
    async getValueWithKeyAsync(key) {
      if (items.get(key)?.keychainAccessible === keychain.WHEN_UNLOCKED) throw new Error('User interaction is not allowed.')
      return items.get(key)?.value ?? null
    }
  })
  await secrets.set('login.7', 'sésame')
  expect(await secrets.get('login.7')).toBe('sésame')
  await secrets.remove('login.7')
  expect(await secrets.get('login.7')).toBeNull()
})

test('settings that cannot be read are an error, and not taken for none', async () => {
  const values = new Map()
  Object.assign(storage, {
    multiSet: ([[key, value]], done) => done(void values.set(key, value)),
    multiGet: ([key], done) => done(null, [[key, values.get(key) ?? null]])
  })
  expect(await settingsStore.get('settings')).toBeNull()
  await settingsStore.set('settings', '{}')
  expect(await settingsStore.get('settings')).toBe('{}')
  storage.multiGet = (_, done) => done([{ message: 'Failed to read storage file.' }])
  await expect(settingsStore.get('settings')).rejects.toThrow('Failed to read')
})

test('the database opens once, on a connection of its own, after a failure too, and is given no NUL', async () => {
  const opened = []
  sqlite.NativeDatabase = class {
    constructor(path, options) {
      opened.push({ path, options })
    }
    initAsync = async () => opened.length === 1 && Promise.reject(new Error('Could not open database'))
    prepareAsync = async () => {}
  }
  sqlite.NativeStatement = class {
    runAsync = async (_, params) => ({ firstRowValues: Object.values(params) })
    getAllAsync = async () => []
    getColumnNamesAsync = async () => ['text']
    finalizeAsync = async () => {}
  }
  await expect(openSql()).rejects.toThrow('Could not open')
  const [connection] = await Promise.all([openSql(), openSql()])
  const options = { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false }
  expect(opened.slice(1)).toEqual([{ path: '/data/haversack.db', options }])
  expect(await connection.all('SELECT ? AS text', ['a\0b'])).toEqual([{ text: 'ab' }])
})

test('languages go by their tags, since Android keeps retired codes', () => {
  localization.getLocales.mockReturnValue([{ languageTag: 'he-IL', languageCode: 'iw' }])
  expect(systemLanguages()).toEqual(['he-IL'])
})
