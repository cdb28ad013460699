import { highlightsOf, mergeHighlight } from '@/src/core/db/highlights'
import { listSorts, saveListSort } from '@/src/core/db/listSorts'
import { setItemState, STATE_COLUMNS } from '@/src/core/db/states'
import { DAY } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { at, episode, expectStorageInOrder, launch, webPage } from '../support/offline'
import { longText } from '../support/samples'
import { backupOf, expectMarks, expectRestored, fetchFeeds, post, POSTS, recordsIn, restore, usedPhone, withNewGuid } from './helpers'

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
  app.device.clock.jump(recordsIn(file)[0].madeAt - app.clock.now())
  expect(recordsIn(await backupOf(app))).toEqual(recordsIn(file))
})

test('items that had been pruned stay away', async () => {
  const old = await launch()
  await old.subscribe(POSTS.slice(0, 2))
  await old.markRead('read')
  old.device.clock.jump(40 * DAY)
  await old.scheduler.runInBackground()
  expect(await old.titles()).toEqual(['Story unread'])
  await restore(app, await backupOf(old))
  await app.publish(POSTS.slice(0, 2))
  expect(await app.titles()).toEqual(['Story unread'])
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

test('restored stars are downloaded', async () => {
  await restore(app, file)
  expect(await app.inState('queued')).toEqual(['starred'])
  app.device.web.serve(at('starred'), webPage(post('starred').html + longText('harbour')))
  await app.scheduler.runInBackground()
  expect(await app.item('starred')).toMatchObject({ cachedState: 'cached' })
})

test("every part of an item's state comes back, whether the item is held or has to be fetched", async () => {
  const old = await launch()
  const now = old.clock.now()
  await old.subscribe(POSTS)
  const times = { readAt: now - 1, playedAt: now - 2, starredAt: now - 3, openedAt: now - 4, leftOffAt: now - 5, fileDurationSec: 61 }
  await setItemState(old.db, await old.ids('read'), { ...times, read: true, played: true })
  await setItemState(old.db, await old.ids('starred'), { ...times, starred: true, playPositionSec: 7, readProgress: 0.3, readPlace: 4 })
  await restore(app, await backupOf(old))
  await app.publish(POSTS)
  const states = ({ db }) => db.query(`SELECT ${STATE_COLUMNS.join()} FROM states ORDER BY id`)
  expect(await states(app)).toEqual(await states(old))
})

test('saved links, highlights, muted words, sorts, closed folders and every option of a feed come back', async () => {
  const old = await launch()
  const now = old.clock.now()
  const options = { hidden: true, deleteWhenPlayed: true, opensFullArticle: true, skipStartSec: 30, skipEndSec: 45 }
  const feedId = await old.subscribe(POSTS)
  const passage = { quote: 'the read', prefix: 'about ', suffix: ' harbour', atSec: null, comment: 'Visit', createdAt: now, editedAt: now }
  await mergeHighlight(old.db, await old.id('read'), passage)
  await old.subscriptions.configure([feedId], options)
  await old.savedLinks.save('https://essays.example/tides')
  await old.db.query("INSERT INTO folders (name, position, collapsed) VALUES ('Coast', 0, 1)")
  for (const scope of [{ kind: 'all' }, { kind: 'feed', id: feedId }, { kind: 'folder', id: '1' }])
    await saveListSort(old.db, scope, 'title')
  const mutes = "INSERT INTO mutes (phrase, feedId, endsAt) VALUES ('gossip', NULL, NULL), ('derby', ?1, ?2), ('ended', ?1, ?3)"
  await old.db.query(mutes, [feedId, now + DAY, now - DAY])

  await restore(app, await backupOf(old))
  expect(await listSorts(app.db)).toEqual({ all: 'title', 'feed-1': 'title', 'folder-1': 'title' })
  expect(await app.feed('1')).toMatchObject(options)
  expect(await app.items({ scope: { kind: 'starred' } })).toMatchObject([
    { feedId: null, link: 'https://essays.example/tides', cachedState: 'queued' }
  ])
  const [highlighted] = await app.search('harbour')
  expect(await highlightsOf(app.db, [highlighted.id])).toMatchObject([passage])
  expect(await app.db.query('SELECT name, collapsed FROM folders')).toEqual([{ name: 'Coast', collapsed: true }])
  expect(await app.db.query('SELECT phrase, feedId, endsAt FROM mutes')).toEqual([
    { phrase: 'gossip', feedId: null, endsAt: null },
    { phrase: 'derby', feedId: '1', endsAt: now + DAY }
  ])
})

test('an episode that was begun long ago outlasts the pruning that comes before its show is fetched', async () => {
  const old = await launch()
  await old.subscribe([episode('old', { date: Date.UTC(2025, 0, 1) })])
  await setItemState(old.db, await old.ids('old'), { read: true, playPositionSec: 90, leftOffAt: Date.UTC(2025, 0, 2) })
  await restore(app, await backupOf(old))
  await app.cleanUp.prune()
  expect(await app.position('old')).toBe(90)
})
