import { copyFileSync, readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { gunzipSync } from 'node:zlib'

import { MIGRATIONS } from '@/src/core/db/migrations'
import { chunks } from '@/src/utils/chunks'

import { backupOf, everythingIn, expectMarks, expectRestored, fetchFeeds, restore } from '../backup/helpers'
import { createDeviceWithFile } from '../support/databaseFile'
import { article, at, episode, expectStorageInOrder, launch } from '../support/offline'
import phone from './versions/1-phone.json'

// The database file, media files and settings that version 1.0.0 left when it was killed during a download. Never regenerate them.
// They are those of the backup tests' used phone, with one more feed whose downloads are in every state.
const DATABASE = gunzipSync(readFileSync(join(__dirname, 'versions/1-phone.db.gz')))
const MORE_FEED = '4'
const LOGIN = { username: 'member', password: 'sesame', origin: 'https://radio.example' }

function oldPhone() {
  const device = createDeviceWithFile(DATABASE)
  device.clock.jump(phone.time - device.clock.now())
  device.settingsStore.values.set('settings', phone.settingsStore.settings)
  device.secrets.values.set('login.2', JSON.stringify(LOGIN))
  for (const [path, base64] of Object.entries(phone.files)) device.files.contents.set(path, Buffer.from(base64, 'base64'))
  return device
}

async function expectSound({ db }) {
  expect([await db.query('PRAGMA integrity_check'), await db.query('PRAGMA foreign_key_check')]).toEqual([[{ integrity_check: 'ok' }], []])
}

test('feeds, marks, places, texts, settings and logins are as they were, also after a refresh', async () => {
  const app = await launch(oldPhone())
  await expectSound(app)
  expect([app.recovered, await app.logins.of('2')]).toEqual([null, LOGIN])
  expect(app.settings.get()).toMatchObject({ stayAwake: true, cacheLimitMb: 5000 })
  await app.cleanUp.deleteFeed(MORE_FEED)
  await expectRestored(app)
  await fetchFeeds(app)
  await expectMarks(app)
  expect(app.device.notifier.counts).toEqual([])
})

test('every finished file stays in use, the unfinished download goes on, and the cancelled and the pruned stay away', async () => {
  const app = await launch(oldPhone())
  const states = () =>
    Promise.all(['pictured', 'patchy', 'failed', 'halfway', 'cancelled'].map(async (guid) => (await app.item(guid)).cachedState))
  expect(await states()).toEqual(['cached', 'incomplete', 'failed', 'queued', 'none'])
  const episodes = ['cancelled', 'halfway'].map((guid) => episode(guid, { bytes: 90 }))
  await app.publish(app.offer([...episodes, article('pictured', 'a.png', 'shared.png'), { guid: 'pruned', date: Date.UTC(2026, 0, 1) }]), {
    url: at('more.xml')
  })
  await app.scheduler.runInBackground()

  expect([await states(), app.transfers(), await app.item('pruned')]).toEqual([
    ['cached', 'incomplete', 'failed', 'cached', 'none'],
    ['halfway.mp3'],
    undefined
  ])
  const finished = Object.keys(phone.files).filter((path) => /^(articles|episodes|images)\//.test(path))
  expect([...app.device.files.contents.keys()]).toEqual(expect.arrayContaining(finished))
  await expectStorageInOrder(app)
  await app.connect('offline')
  await app.play('begun')
  const pictures = await Promise.all(['a.png', 'shared.png'].map((name) => app.reader.pictureForViewer([at(name)])))
  for (const uri of [...pictures, app.device.audio.source.uri]) expect(uri).toMatch(/^file:/)
})

test('the backup that the old version made of the same library adds nothing to it', async () => {
  const app = await launch(oldPhone())
  const { feeds, folders, items, states, downloads, up_next } = everythingIn(app)
  await restore(app, readFileSync(join(__dirname, '../backup/version-1.backup')))
  expect(everythingIn(app)).toMatchObject({ feeds, folders, items, states, downloads, up_next })
})

test('the upgraded library can be backed up and restored', async () => {
  const [old, app] = [await launch(oldPhone()), await launch()]
  await old.cleanUp.deleteFeed(MORE_FEED)
  await restore(app, await backupOf(old))
  await expectRestored(app)
})

test('wherever the upgrade is killed, the next start gives the same library', async () => {
  const expected = everythingIn(await launch(oldPhone()))
  const { sql, databaseFile } = oldPhone()
  // With so small a cache, unfinished work reaches the disk.
  await sql.exec('PRAGMA cache_size = 2; PRAGMA foreign_keys = OFF; BEGIN IMMEDIATE')
  const statements = MIGRATIONS[1].replace(/--.*/g, '').match(/\s*CREATE TRIGGER[^]*?\sEND;|[^;]+;/g)
  for (const some of chunks(statements, 8)) {
    await sql.exec(some.join(''))
    const killed = oldPhone()
    for (const suffix of ['', '-wal']) copyFileSync(databaseFile + suffix, killed.databaseFile + suffix)
    expect(everythingIn(await launch(killed))).toEqual(expected)
  }
  expect(statements.length).toBeGreaterThan(50)
  expect(statSync(`${databaseFile}-wal`).size).toBeGreaterThan(0)
})

test('on a full disk the upgrade says so, and succeeds once there is room', async () => {
  const device = oldPhone()
  await device.sql.exec('PRAGMA max_page_count = 1')
  await expect(launch(device)).rejects.toThrow('diskFull')
  await device.sql.exec('PRAGMA max_page_count = 100000')
  expect(everythingIn(await launch(device))).toEqual(everythingIn(await launch(oldPhone())))
})

test('100,000 items keep their marks, counts and downloads', async () => {
  const device = oldPhone()
  await device.sql.exec(`
    WITH RECURSIVE serial (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM serial WHERE n < 100000)
    INSERT INTO items (id, feedId, read, starred, publishedAt, fetchedAt, guid, title) SELECT n, 4, n % 4 > 0, n % 100 = 0, 0, 0, n, 'Story ' || n FROM serial;
    INSERT INTO bodies (itemId, baseUrl, chapters, summary, contentHtml) SELECT id, '${at('')}', '[]', '', title FROM items WHERE id <= 100000;
    INSERT INTO files SELECT 'articles/' || id, 'article', 10, 1 FROM items WHERE id <= 5000;
    INSERT INTO downloads (itemId, type, state, localPath, priority) SELECT id, 'article', 'done', 'articles/' || id, 0 FROM items WHERE id <= 5000`)
  const app = await launch(device)
  const [counts] = await app.db.query(
    `SELECT count(*) AS items, sum(read) AS marked, sum(starred) AS stars, sum(state = 'cached') AS cached, (SELECT unread FROM feeds WHERE id = 4) AS unread
     FROM states JOIN items USING (id) JOIN bodies ON bodies.itemId = id LEFT JOIN downloads ON downloads.itemId = id WHERE id <= 100000`
  )
  expect(counts).toEqual({ items: 100_000, marked: 75_000, stars: 1000, cached: 5000, unread: 25_005 })
  await expectSound(app)
})
