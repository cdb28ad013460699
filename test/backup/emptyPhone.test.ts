import { DAY } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { at, episode, expectStorageInOrder, launch } from '../support/offline'
import { backupOf, expectMarks, expectRestored, fetchFeeds, post, POSTS, restore, usedPhone, withNewGuid } from './helpers'

let file, app
beforeAll(async () => void (file = await backupOf(await usedPhone())))
beforeEach(async () => void (app = await launch()))
afterEach(() => expectStorageInOrder(app))

test('feeds, folders, settings, starred texts, positions and Up next come back with no network', async () => {
  await app.connect('offline')
  await restore(app, file)
  app = await app.restart()
  await expectRestored(app)
})

test.each([
  ['under the same guids', undefined],
  ['under new guids', withNewGuid]
])('items that are fetched afterwards %s have their marks, and none comes twice', async (_, change) => {
  await restore(app, file)
  await fetchFeeds(app, change)
  await expectMarks(app)
})

test('the archive is neither announced nor downloaded, and what comes later is news', async () => {
  await restore(app, file)
  await fetchFeeds(app)
  await app.scheduler.runInBackground()
  expect([app.device.notifier.counts, app.transfers()]).toEqual([[], ['latest.mp3']])
  await app.publish([post('fresh'), ...POSTS])
  expect(app.device.notifier.counts).toEqual([1])
})

test('a restored phone makes the same backup, before it has fetched anything', async () => {
  await restore(app, file)
  expect(JSON.parse(await backupOf(app))).toEqual(JSON.parse(file))
})

test('items that had been pruned arrive as read', async () => {
  const old = await launch()
  await old.subscribe(POSTS.slice(0, 2))
  await old.markRead('read')
  old.device.clock.jump(40 * DAY)
  await old.scheduler.runInBackground()
  expect(await old.titles()).toEqual(['Story unread'])
  await restore(app, await backupOf(old))
  await app.publish(POSTS.slice(0, 2))
  expect(await app.titles({ state: { unread: true } })).toEqual(['Story unread'])
})

test('stories that share a link and have no guid keep their own marks', async () => {
  const [wednesday, tuesday, monday] = [6, 5, 4].map((day) => ({ title: `Day ${day}`, link: at('today'), date: Date.UTC(2027, 0, day) }))
  const old = await launch()
  await old.subscribe([monday])
  await old.library.setStarred(await old.ids(at('today')), true)
  await old.publish([tuesday, monday])
  await old.library.setRead(
    (await old.items()).map(({ id }) => id),
    true
  )
  await restore(app, await backupOf(old))
  await app.publish([wednesday, tuesday, monday])
  expect(await app.items()).toMatchObject([{ read: false }, { read: true }, { title: 'Day 4', read: true, starred: true }])
})

test('Up next keeps its order across shows', async () => {
  const old = await launch()
  await old.subscribe([episode('a'), episode('c')])
  await old.subscribe([episode('b')], { url: at('other.xml') })
  await old.enqueue('c', 'b', 'a')
  await restore(app, await backupOf(old))
  expect(await app.upNext()).toEqual(['c', 'b', 'a'])
})

test('whichever commit a restore is killed at, restoring again completes it', async () => {
  for (let commit = 1; ; commit++) {
    app = await launch()
    const { sql } = app.device
    const { exec } = sql
    let left = commit
    sql.exec = (script) => (script === 'COMMIT' && --left === 0 ? new Promise(app.kill) : exec(script))
    void restore(app, file)
    await settle()
    if (left > 0) return expect(commit).toBeGreaterThan(5)
    app = await app.restart()
    await restore(app, file)
    await expectRestored(app)
  }
})
