import { listFeeds } from '@/src/core/db/feeds'
import { createRuntime } from '@/src/core/services'
import { Failure } from '@/src/utils/failure'
import { HOUR } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { createDeviceWithFile } from '../support/databaseFile'
import { article, at, episode, expectStorageInOrder, launch } from '../support/offline'
import { createProcess } from '../support/process'
import { png } from '../support/samples'
import { expectMarks, expectRestored, fetchFeeds, usedPhone } from './helpers'

const PAGE = 4096
const LOGIN = { username: 'member', password: 'sesame', origin: 'https://radio.example' }
const withoutLastPage = (bytes) => bytes.subarray(0, -PAGE)

let device, app
beforeEach(async () => {
  device = createDeviceWithFile()
  app = await usedPhone(device)
})

function damage(change) {
  app.kill()
  device.changeDatabaseFile(change)
}

async function repair() {
  await createRuntime(device).repair()
  app = await launch(device)
}

/** Runs the app with no network, and finds the used phone's library with every file that it had. */
async function expectBack(paths) {
  await app.connect('offline')
  app.scheduler.runInForeground()
  await settle()
  await expectRestored(app)
  expect(await app.item('begun')).toMatchObject({ hasMedia: true, cachedState: 'cached' })
  expect([...device.files.contents.keys()].sort()).toEqual(paths.sort())
  await expectStorageInOrder(app)
}

test('an empty database is filled from the automatic backup, and no download is lost', async () => {
  const paths = [...device.files.contents.keys()]
  damage(() => '')
  app = await launch(device)
  expect(app.recovered.isWhole).toBe(true)
  await expectBack(paths)
  await app.connect('wifi')
  await fetchFeeds(app)
  await expectMarks(app)
})

test.each([
  ['has lost its last 4 KB', withoutLastPage],
  ['has lost its second half', (bytes) => bytes.subarray(0, bytes.length / 2)],
  ['has lost its header', (bytes) => bytes.fill(7, 0, 100)],
  ['has lost its list of tables', (bytes) => bytes.fill(7, 100, PAGE)]
])('a database that %s is called damaged, and Repair brings the library back with its downloads', async (_, change) => {
  const paths = [...device.files.contents.keys()]
  damage(change)
  await expect(launch(device)).rejects.toThrow('damagedDatabase')
  await repair()
  await expectBack(paths)
  expect(await app.db.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }])
})

test("the backup's date is known before a repair, and the outcome is given at each start until the user has been told", async () => {
  const backupAt = await app.backups.automaticTime()
  device.clock.jump(HOUR)
  damage((bytes) => bytes.fill(7))
  expect(await createRuntime(device).backupTime()).toBe(backupAt)
  await repair()
  await app.scheduler.runInBackground()
  app = await app.restart()
  expect(app.recovered).toEqual({ isWhole: true, backupAt })
  await app.backups.forgetRecovery()
  expect((await app.restart()).recovered).toBeNull()
})

test('a repair with no automatic backup does not claim one', async () => {
  device.documents.contents.clear()
  damage(withoutLastPage)
  expect(await createRuntime(device).backupTime()).toBeNull()
  await repair()
  expect(app.recovered.backupAt).toBeNull()
})

test('whichever table or index is lost, Repair brings the library back', async () => {
  const rootPages = await app.db.query('SELECT rootpage FROM sqlite_schema WHERE rootpage > 0')
  const [paths, documents] = [[...device.files.contents.keys()], [...device.documents.contents]]
  let sound
  damage((bytes) => (sound = bytes))
  for (const { rootpage } of rootPages) {
    damage(() => Buffer.from(sound).fill(0, (rootpage - 1) * PAGE, rootpage * PAGE))
    for (const [path, bytes] of documents) device.documents.contents.set(path, bytes)
    await repair()
    await expectBack(paths)
  }
})

test.each([
  ['since the automatic backup', () => {}],
  ['when there is no automatic backup', () => device.documents.contents.clear()]
])('Repair keeps what was done %s', async (_, prepare) => {
  device.clock.jump(HOUR)
  await app.library.setStarred(await app.ids('unread'), true)
  await app.library.setStarred(await app.ids('starred'), false)
  await app.subscriptions.configure(['2'], { customTitle: 'Renamed' })
  // The lost page is one that no backup needs.
  await app.db.query('CREATE TABLE ballast AS SELECT zeroblob(400000)')
  prepare()
  damage(withoutLastPage)
  await repair()
  await fetchFeeds(app)
  expect([await app.item('unread'), await app.item('starred'), await app.item('begun')]).toMatchObject([
    { starred: true },
    { starred: false },
    { sourceName: 'Renamed', playPositionSec: 90, hasMedia: true }
  ])
})

test('Repair keeps, in their order, the unread and read items that their feed has dropped', async () => {
  const html = `<p>${'Slack water. '.repeat(3000)}</p>`
  const entries = Array.from({ length: 12 }, (_, index) => ({ guid: `note-${index}`, title: `Note ${index}`, html }))
  await app.subscribe(entries, { url: at('notes.xml') })
  await app.markRead('note-3')
  await app.publish([article('latest')], { url: at('notes.xml') })
  const listed = async () => (await app.items()).map(({ title, read }) => [title, read])
  const before = await listed()
  await app.db.query('CREATE TABLE ballast AS SELECT zeroblob(400000)')
  damage(withoutLastPage)
  await repair()
  expect(await listed()).toEqual(before)
  expect(await app.search('slack')).toHaveLength(12)
  await fetchFeeds(app)
  expect(await listed()).toEqual(before)
})

test('with no room for a copy of every item, Repair keeps what is held', async () => {
  await app.subscribe([{ guid: 'long', title: 'Long', html: 'Slack water. '.repeat(10_000) }], { url: at('notes.xml') })
  await app.library.setStarred(await app.ids('unread'), true)
  const { append } = device.documents
  device.documents.append = (path, bytes) => (bytes.length > 100_000 ? Promise.reject(new Failure('diskFull')) : append(path, bytes))
  app.kill()
  await repair()
  expect([await app.item('unread'), await app.item('long')]).toMatchObject([{ starred: true }, undefined])
})

test('damage that shows only after the start is noticed', async () => {
  const [{ rootpage }] = await app.db.query("SELECT rootpage FROM sqlite_schema WHERE name = 'folders'")
  damage((bytes) => bytes.fill(0, (rootpage - 1) * PAGE, rootpage * PAGE))
  app = await launch(device)
  expect(app.db.isDamaged.get()).toBe(false)
  await expect(app.backups.exportAll()).rejects.toThrow('damagedDatabase')
  expect(app.db.isDamaged.get()).toBe(true)
})

test('damage that raises no error is found before it can spoil the automatic backup', async () => {
  const [{ rootpage }] = await app.db.query("SELECT rootpage FROM sqlite_schema WHERE name = 'up_next'")
  const madeAt = await app.backups.automaticTime()
  damage((bytes) => bytes.fill(0, (rootpage - 0.5) * PAGE, rootpage * PAGE))
  app = await launch(device)
  expect(await app.upNext()).toEqual([])
  device.clock.jump(24 * HOUR)
  await app.backups.saveIfDue()
  expect([app.db.isDamaged.get(), await app.backups.automaticTime()]).toEqual([true, madeAt])
  app.kill()
  await repair()
  expect(await app.upNext()).toEqual(['first', 'second'])
})

test('a feed keeps its login, and does not claim one that is gone', async () => {
  await app.cleanUp.deleteFeed('1')
  await app.library.setStarred(
    (await app.items({ scope: { kind: 'starred' } })).map(({ id }) => id),
    false
  )
  await app.logins.save('2', LOGIN)
  device.clock.jump(24 * HOUR)
  await app.scheduler.runInBackground()
  for (const expected of [LOGIN, null]) {
    damage(() => '')
    app = await launch(device)
    const [{ id, hasLogin }] = await listFeeds(app.db)
    expect([hasLogin, await app.logins.of(id)]).toEqual([!!expected, expected])
    device.secrets.values.clear()
  }
})

test('an unstarred article keeps its pictures, and episodes of one date keep their own files', async () => {
  const date = Date.UTC(2027, 0, 15)
  const entries = [article('post', 'a.png'), ...[3000, 4000, 5000].map((bytes) => episode(`of-${bytes}`, { bytes, date }))]
  app.device.downloader.complete(at('a.png'), png())
  await app.subscribe(app.offer(entries), { url: at('more.xml') })
  await app.download('post', 'of-4000')
  await app.scheduler.runInBackground()
  damage(() => '')
  app = await launch(device)
  await app.publish(app.offer(entries), { url: at('more.xml') })
  await app.download('of-3000', 'of-5000')
  await app.scheduler.runInBackground()
  expect(app.transfers().filter((name) => /^(a|of)/.test(name))).toEqual(['of-3000.mp3', 'of-5000.mp3'])
  expect(await app.reader.pictureForViewer([at('a.png')])).toMatch(/^file:/)
  expect([...device.files.contents.values()].map(({ length }) => length)).toEqual(expect.arrayContaining([3000, 4000, 5000]))
})

test('wherever a repair is killed, the next start completes it', async () => {
  const [files, documents] = [[...device.files.contents], [...device.documents.contents]]
  let damaged
  damage((bytes) => (damaged = withoutLastPage(bytes)))
  for (let step = 1; ; step++) {
    damage(() => damaged)
    for (const [path, bytes] of documents) device.documents.contents.set(path, bytes)
    await createRuntime(device).repair()
    const { seenByApp, kill } = createProcess(device)
    let left = step
    const orDie = (call) => (--left === 0 ? new Promise(kill) : call())
    const { sql, documents: own } = seenByApp
    void createRuntime({
      ...seenByApp,
      openSql: async () => ({ all: sql.all, exec: (script) => (script === 'COMMIT' ? orDie(() => sql.exec(script)) : sql.exec(script)) }),
      deleteSql: () => orDie(device.deleteSql),
      documents: { ...own, move: (...paths) => orDie(() => own.move(...paths)), remove: (path) => orDie(() => own.remove(path)) }
    }).services()
    await settle()
    kill()
    if (left > 0) return expect(step).toBeGreaterThan(15)
    app = await launch(device)
    await expectBack(files.map(([path]) => path))
  }
})
