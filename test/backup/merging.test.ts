import { listFeeds } from '@/src/core/db/feeds'
import { listFolders } from '@/src/core/db/folders'
import { insertMute, listMutes } from '@/src/core/db/mutes'
import { setItemState } from '@/src/core/db/states'
import { ensureFolder } from '@/src/core/feeds/folders'
import { DAY, HOUR } from '@/src/utils/time'

import { feedUrls, OTHER_URL } from '../feeds/helpers'
import { FEED_URL } from '../support/app'
import { at, episode, expectStorageInOrder, launch } from '../support/offline'
import {
  backupOf,
  EPISODES,
  everythingIn,
  expectMarks,
  fetchFeeds,
  POSTS,
  restore,
  SHOW_URL,
  starredItems,
  usedPhone,
  withNewGuid
} from './helpers'

let file, app
beforeAll(async () => void (file = await backupOf(await usedPhone())))
beforeEach(async () => void (app = await launch()))
afterEach(() => expectStorageInOrder(app))

async function moveBlog(phone) {
  phone.device.web.serve(FEED_URL, { status: 301, headers: { location: OTHER_URL } })
  await phone.publish(POSTS, { url: OTHER_URL })
}

test.each([
  ['the same guids', (entry) => entry],
  ['other guids', withNewGuid]
])('items that the phone has under %s gain their marks and texts', async (_, change) => {
  await app.subscribe(POSTS.map(change), { url: 'http://site.example/feed.xml', notify: true })
  await app.subscribe(EPISODES.map(change), { url: SHOW_URL })
  await restore(app, file)
  await app.scheduler.runInBackground()
  await expectMarks(app)
  expect(await app.search('estuary')).toMatchObject([{ title: 'Story extracted' }])
  expect([app.device.notifier.counts, app.transfers()]).toEqual([[], []])
})

test("the phone's own feeds, options, folders and Up next stay, and come first", async () => {
  const [own, coast] = [await ensureFolder(app.db, 'Own'), await ensureFolder(app.db, 'coast')]
  await app.subscribe([episode('mine')], { url: OTHER_URL, folderId: own.id })
  await app.subscribe(POSTS, { customTitle: 'Mine' })
  await app.enqueue('mine')
  await restore(app, file)
  expect((await listFolders(app.db)).map(({ name }) => name)).toEqual(['Own', 'coast', 'Radio', 'Empty'])
  expect(await listFeeds(app.db)).toMatchObject([
    { folderId: own.id },
    { title: 'Mine', folderId: coast.id, notify: false },
    { url: SHOW_URL }
  ])
  expect(await app.upNext()).toEqual(['mine', 'first', 'second'])
})

test('nothing loses its read mark or its star', async () => {
  await app.subscribe(POSTS)
  await app.markRead('unread', 'starred')
  await app.library.setStarred([(await app.item('halfRead')).id], true)
  await restore(app, file)
  expect(await app.titles({ state: { unread: true } })).not.toContainEqual(expect.stringMatching(/^Story/))
  expect((await app.item('halfRead')).starred).toBe(true)
})

test('an item that was read and pruned here comes back for its star, still read', async () => {
  await app.subscribe(POSTS)
  await app.markRead('starred')
  app.device.clock.jump(40 * DAY)
  await app.scheduler.runInBackground()
  expect(await app.item('starred')).toBeUndefined()
  await restore(app, file)
  expect(await app.item('starred')).toMatchObject({ starred: true, read: true })
})

describe('an item that was unstarred and then pruned', () => {
  const others = POSTS.filter(({ guid }) => guid !== 'starred')

  async function passDays(days) {
    app.device.clock.jump(days * DAY)
    await app.scheduler.runInBackground()
  }

  beforeEach(async () => {
    await app.subscribe(POSTS)
    app.device.clock.jump(HOUR)
    for (const starred of [true, false]) await app.library.setStarred(await app.ids('starred'), starred)
    await app.markRead('starred')
    await passDays(40)
  })

  test.each([
    ['at once', () => {}],
    ['after its feed has edited it', () => app.publish(POSTS.map((entry) => ({ ...entry, html: 'Edited' })))],
    ['long after it has left its feed', () => app.publish(others).then(() => passDays(200))]
  ])('does not return for the star of an older backup, %s', async (_, wait) => {
    await wait()
    await restore(app, file)
    expect(await app.item('starred')).toBeUndefined()
  })

  test('has no star on a new phone, whichever backup comes first', async () => {
    const newer = await backupOf(app)
    for (const files of [
      [file, newer],
      [newer, file]
    ]) {
      app = await launch()
      for (const each of files) await restore(app, each)
      expect(await starredItems(app)).toMatchObject([{ guid: 'extracted' }, { guid: 'orphan' }])
    }
  })

  test('returns for a star that another phone gave it later', async () => {
    const other = await launch()
    await other.subscribe(POSTS)
    other.device.clock.jump(DAY)
    await other.library.setStarred(await other.ids('starred'), true)
    await restore(app, await backupOf(other))
    expect(await app.item('starred')).toMatchObject({ starred: true })
  })
})

test("yesterday's read mark is not put on today's bulletin of the same title and link", async () => {
  const bulletin = (day) => ({ guid: `day-${day}`, title: 'Forecast', link: at('forecast'), date: Date.UTC(2027, 0, day) })
  const old = await launch()
  await old.subscribe([bulletin(4)])
  await old.markRead('day-4')
  await app.subscribe([bulletin(5)])
  await restore(app, await backupOf(old))
  expect(await app.items()).toMatchObject([{ guid: 'day-5', read: false }])
})

test.each([
  [HOUR, 30],
  [-HOUR, 90]
])("of two positions the later counts: saved %i ms after the backup's, it leaves %i", async (offset, position) => {
  await app.subscribe(EPISODES, { url: SHOW_URL })
  app.device.clock.jump(offset)
  await app.playback.seek(await app.item('begun'), 30)
  await restore(app, file)
  expect(await app.position('begun')).toBe(position)
})

test('restoring again changes nothing, neither at once nor after a refresh that changed the guids', async () => {
  await restore(app, file)
  for (const use of [() => {}, () => fetchFeeds(app, withNewGuid)]) {
    await use()
    const before = everythingIn(app)
    await restore(app, file)
    expect(everythingIn(app)).toEqual(before)
  }
})

test('restoring again does not bring back the place or the turn of what has been finished since', async () => {
  app.offer(EPISODES)
  await restore(app, file)
  app.device.clock.jump(HOUR)
  await app.reader.saveProgress(await app.id('halfRead'), 1)
  await app.play('begun')
  for (let left = 3; left > 0; left--) await app.device.audio.finish()
  expect(await app.item('second')).toMatchObject({ played: true })
  const before = everythingIn(app)
  await restore(app, file)
  expect(everythingIn(app)).toEqual(before)
})

test('a feed that has moved since the backup was made is not added a second time', async () => {
  await restore(app, file)
  await moveBlog(app)
  await restore(app, file)
  expect(await feedUrls(app)).toEqual([OTHER_URL, SHOW_URL])
  expect(await starredItems(app)).toHaveLength(3)
})

test('a feed whose move only the backup knows of is not added a second time', async () => {
  const old = await usedPhone()
  await moveBlog(old)
  await app.subscribe(POSTS)
  await restore(app, await backupOf(old))
  expect(await feedUrls(app)).toEqual([FEED_URL, SHOW_URL])
  expect((await app.item('read')).read).toBe(true)
})

test('a feed that was deleted here is subscribed again, and one that was deleted there stays subscribed', async () => {
  await app.subscribe([], { url: 'https://gone.example/feed.xml' })
  const id = await app.subscribe(POSTS)
  await app.library.setStarred([(await app.item('unread')).id], true)
  await app.cleanUp.deleteFeed(id)
  await restore(app, file)
  expect(await feedUrls(app)).toEqual(['https://gone.example/feed.xml', FEED_URL, SHOW_URL])
  expect(await starredItems(app)).toMatchObject([
    { guid: 'unread' },
    { guid: 'starred', read: false },
    { guid: 'extracted' },
    { guid: 'orphan' }
  ])
})

test('a mark that was taken off since the backup stays off, and one that the backup took off later goes', async () => {
  const old = await launch()
  for (const phone of [old, app]) {
    await phone.subscribe(POSTS)
    await phone.library.setStarred(await phone.ids('starred', 'read'), true)
    await phone.markRead('starred', 'read')
  }
  for (const [phone, guid] of [
    [old, 'read'],
    [app, 'starred']
  ]) {
    await phone.library.setStarred(await phone.ids(guid), false)
    await phone.library.setRead(await phone.ids(guid), false)
  }
  await restore(app, await backupOf(old))
  expect((await app.items()).filter(({ read, starred }) => read || starred)).toEqual([])
})

test('an episode that was begun here and finished later on the other phone is finished', async () => {
  await app.subscribe(EPISODES, { url: SHOW_URL })
  app.device.clock.jump(-HOUR)
  await setItemState(app.db, await app.ids('played'), { playPositionSec: 30, leftOffAt: app.clock.now() })
  await restore(app, file)
  expect(await app.item('played')).toMatchObject({ played: true, playPositionSec: 0 })
})

test('an article that was half read in the backup, and has been finished and pruned since, stays away', async () => {
  await app.subscribe(POSTS)
  await app.markRead('halfRead')
  app.device.clock.jump(40 * DAY)
  await app.scheduler.runInBackground()
  await restore(app, file)
  await fetchFeeds(app, (entry) => ({ ...entry, html: 'Edited' }))
  expect(await app.item('halfRead')).toBeUndefined()
})

test('two backups give the same library in either order, before their feeds are fetched too', async () => {
  const later = await usedPhone()
  later.device.clock.jump(HOUR)
  await later.library.setStarred(await later.ids('starred'), false)
  await later.library.setRead(await later.ids('read'), false)
  await later.library.setPlayed(await later.ids('begun'), true)
  await setItemState(later.db, await later.ids('begun'), { playPositionSec: 0, leftOffAt: later.clock.now() })
  const newer = await backupOf(later)
  for (const files of [
    [file, newer],
    [newer, file]
  ]) {
    app = await launch()
    for (const each of files) await restore(app, each)
    await fetchFeeds(app)
    const items = await Promise.all(['starred', 'read', 'begun'].map(app.item))
    expect(items).toMatchObject([{ starred: false }, { read: false }, { played: true, playPositionSec: 0 }])
  }
})

test("the backup's muted words hide the items that are here", async () => {
  const old = await launch()
  await insertMute(old.db, { phrase: 'unread', feedId: null, endsAt: null })
  await app.subscribe(POSTS.slice(0, 2))
  for (let time = 0; time < 2; time++) await restore(app, await backupOf(old))
  expect([await app.titles(), (await listMutes(app.db)).length]).toEqual([['Story read'], 1])
})
