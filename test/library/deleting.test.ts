import { feedContents, updateFeeds } from '@/src/core/db/feeds'
import { addToUpNext } from '@/src/core/db/upNext'

import { settle } from '../fakes/clock'
import { column, download, episode, feedUrls, holdAnswer, markRead, OTHER_URL, stories } from '../feeds/helpers'
import { ALL, FEED_URL, startApp } from '../support/app'
import { mp3, rss } from '../support/samples'

const ENTRIES = [episode('starred'), episode('saved'), episode('plain')]

let app, id
beforeEach(async () => {
  app = await startApp()
  ENTRIES.forEach(({ audio }) => app.device.downloader.complete(audio, mp3()))
  id = await app.subscribe(ENTRIES, { customTitle: 'Mine', notify: true })
  await download(app, 'starred', 'saved')
  await app.library.setStarred([(await app.item('starred')).id], true)
})

const storedGuids = () => column(app, 'SELECT guid FROM items ORDER BY guid')
const starredItems = () => app.items({ scope: { kind: 'starred' } })

test('the confirmation counts what goes and what stays', async () => {
  expect(await feedContents(app.db, id)).toEqual({ itemCount: 2, downloadCount: 1, starredCount: 1 })
})

test('items and files go with their feed, except starred ones, which keep its name', async () => {
  await app.subscribe(stories('other'), { url: OTHER_URL })
  await app.cleanUp.deleteFeed(id)
  const [kept] = await starredItems()
  expect(kept).toMatchObject({ guid: 'starred', sourceName: 'Mine', cachedState: 'cached' })
  expect([...app.device.files.contents.keys()]).toEqual([expect.stringContaining(`episodes/${kept.id}-`)])
  expect(storedGuids()).toEqual(['other', 'starred'])
  expect(column(app, 'SELECT count(*) FROM search')).toEqual([2])
  expect(await feedUrls(app)).toEqual([OTHER_URL])
})

test('starred items rejoin a feed that is added again, and it starts with fresh options', async () => {
  await markRead(app, 'starred', 'saved')
  await app.cleanUp.deleteFeed(id)
  const again = await app.subscribe(ENTRIES, { url: 'http://site.example/feed.xml' })
  expect(await app.feed(again)).toMatchObject({ title: 'Field Notes', notify: false, unread: 2 })
  expect(await app.item('starred')).toMatchObject({ feedId: again, starred: true, read: true, cachedState: 'cached' })
  expect(storedGuids()).toEqual(['plain', 'saved', 'starred'])
})

test('starred items rejoin a feed that moved while it was deleted', async () => {
  await app.cleanUp.deleteFeed(id)
  app.device.web.serve(FEED_URL, { status: 301, headers: { location: OTHER_URL } })
  app.device.web.serve(OTHER_URL, rss(ENTRIES))
  await app.subscriptions.subscribe(await app.subscriptions.preview(FEED_URL))
  expect([await feedUrls(app), storedGuids()]).toEqual([[OTHER_URL], ['plain', 'saved', 'starred']])
  expect((await app.item('starred')).starred).toBe(true)
})

test('nothing is left of a deleted feed once its last star is gone', async () => {
  await app.cleanUp.deleteFeed(id)
  await app.library.setStarred([(await starredItems())[0].id], false)
  app.device.clock.jump(60_000)
  await app.cleanUp.finishDeletions()
  expect(column(app, 'SELECT id FROM feeds UNION SELECT feedId FROM entries')).toEqual([])
  expect(app.device.files.contents.size).toBe(0)
})

test('episodes that are playing or in Up next go too', async () => {
  await addToUpNext(app.db, (await app.item('plain')).id, 'last')
  await app.playback.play((await app.item('saved')).id)
  await settle()
  await app.device.audio.playFor(10)
  await app.cleanUp.deleteFeed(id)
  expect(app.playback.get()).toBeNull()
  expect(storedGuids()).toEqual(['starred'])
})

test('a refresh that answers after the deletion brings nothing back', async () => {
  const answer = holdAnswer(app, FEED_URL)
  const refresh = app.scheduler.refresh(ALL)
  await settle()
  await app.cleanUp.deleteFeed(id)
  await Promise.all([answer(rss([{ guid: 'late' }, ...ENTRIES])), refresh])
  expect(storedGuids()).toEqual(['starred'])
  expect(app.device.notifier.counts).toEqual([])
})

test('a deletion that the app was killed in is finished at the next start', async () => {
  await updateFeeds(app.db, [id], { deleted: true })
  const restarted = await startApp(app.device)
  restarted.scheduler.runInForeground()
  await settle()
  expect(storedGuids()).toEqual(['starred'])
  expect(app.device.files.contents.size).toBe(1)
})
