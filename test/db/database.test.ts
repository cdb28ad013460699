import { openDatabase } from '@/src/core/db/database'

import { settle } from '../fakes/clock'
import { openTestSql } from '../fakes/sql'

const open = () => openDatabase(openTestSql(), ['CREATE TABLE birds (name TEXT)'])
const add = (db, name) => db.query('INSERT INTO birds VALUES (?)', [name])
const names = async (db) => (await db.query('SELECT name FROM birds')).map(({ name }) => name)

const addSlowly = (db, name, atTheEnd = () => {}) =>
  db.transaction(async (tx) => {
    await add(tx, `${name} 1`)
    await settle()
    await tx.transaction((nested) => add(nested, `${name} 2`))
    await atTheEnd(tx)
  })

test('transactions and lone statements take turns', async () => {
  const db = await open()
  await Promise.all([addSlowly(db, 'tern'), add(db, 'gull'), addSlowly(db, 'wren')])
  expect(await names(db)).toEqual(['tern 1', 'tern 2', 'gull', 'wren 1', 'wren 2'])
})

test('a failed transaction takes back all of its own work, unseen, and nobody else’s', async () => {
  const db = await open()
  const failing = addSlowly(db, 'tern', () => Promise.reject(new Error('stopped'))).catch(({ message }) => message)
  expect(await Promise.all([failing, names(db), add(db, 'gull')])).toEqual(['stopped', [], []])
  expect(await names(db)).toEqual(['gull'])
})

test('changes are announced once, after the commit, and never for work that failed', async () => {
  const sql = openTestSql()
  const db = await openDatabase(sql, [])
  const heard = []
  db.onChange((topics) => heard.push({ topics, inTransaction: sql.raw.inTransaction }))
  const announceAndRun = (statement) =>
    db.transaction(async (tx) => {
      tx.announce('items', 'feeds')
      await tx.transaction(async (nested) => nested.announce('items'))
      await tx.query(statement)
    })
  await expect(announceAndRun('SELECT missing')).rejects.toThrow('no such column')
  await announceAndRun('SELECT 1')
  expect(heard).toEqual([{ topics: ['items', 'feeds'], inTransaction: false }])
})

test('a full disk is reported as that, and the database goes on working', async () => {
  const db = await open()
  await db.query('PRAGMA max_page_count = 4')
  const overflow = (tx) => add(tx, 'x'.repeat(100_000))
  await expect(overflow(db)).rejects.toMatchObject({ problem: { code: 'diskFull' } })
  await expect(addSlowly(db, 'tern', overflow)).rejects.toMatchObject({ problem: { code: 'diskFull' } })
  await add(db, 'gull')
  expect(await names(db)).toEqual(['gull'])
})

test('draining waits for every transaction in the queue', async () => {
  const db = await open()
  const finished = []
  for (const name of ['tern', 'wren']) void addSlowly(db, name, () => finished.push(name))
  await db.drain()
  expect(finished).toEqual(['tern', 'wren'])
})
