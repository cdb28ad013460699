import { countInGroup, downloadSummaries, itemsInGroup } from '@/src/core/db/downloadLists'
import { DOWNLOAD_GROUPS } from '@/src/types/downloads'
import { MINUTE } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { article, at, episode, expectStorageInOrder, launchWith } from '../support/offline'
import { mp3, png } from '../support/samples'

let app
afterEach(() => expectStorageInOrder(app))

const idsIn = (name) => itemsInGroup(app.db, name, app.downloads.activeIds())
const group = async (name) => (await downloadSummaries(app.db, await idsIn(name))).map(({ guid }) => guid)

test('what is asked for by hand goes first, and Cancel all followed by Undo leaves the queue as it was', async () => {
  app = await launchWith([episode('automatic'), episode('mine'), article('starred')])
  await app.downloads.setPaused(true)
  await app.subscriptions.configure([app.feedId], { autoDownload: 'episodes' })
  await app.library.setStarred(await app.ids('starred'), true)
  await app.download('mine')
  expect(await group('queued')).toEqual(['mine', 'starred', 'automatic'])

  const rows = () => app.db.query('SELECT * FROM downloads JOIN transfers USING (itemId)')
  const before = await rows()
  const undo = await app.downloads.cancel(await idsIn('queued'))
  expect(await group('queued')).toEqual([])
  await undo()
  expect(await rows()).toEqual(before)
})

test("cancelling the retry of an episode's picture keeps its audio", async () => {
  app = await launchWith([episode('one', { html: `<img src="${at('map.png')}">` })])
  await app.download('one')
  await app.device.clock.advance(2 * MINUTE)
  app.device.downloader.stall(at('map.png'), png())
  await app.downloads.retry(await app.ids('one')).then(settle)
  await app.downloads.cancel(await app.ids('one'))
  await app.device.clock.advance(2 * MINUTE)
  expect(await app.summary('one')).toMatchObject({ cachedState: 'incomplete', hasMedia: true, missing: ['picture'] })
})

test('a site sends one episode at a time, with its progress, while articles pass it', async () => {
  app = await launchWith([episode('one'), episode('two'), article('post')])
  const stalled = app.device.downloader.stall(at('one.mp3'), mp3())
  await app.download('one', 'two')
  await app.download('post')
  expect([await group('active'), await group('queued'), await group('done')]).toEqual([['one'], ['two'], ['post']])
  expect(app.downloads.progress.get()).toEqual(new Map([[await app.id('one'), { bytesDone: 1000, bytesTotal: 2000 }]]))
  expect(app.downloads.waitingFor.get()).toBe(null)

  stalled.release()
  await app.downloads.whenIdle()
  expect(await app.inState('cached')).toEqual(['one', 'two', 'post'])
  expect(app.downloads.progress.get().size).toBe(0)
})

test('an article is in one group at a time, and not among the done until its pictures are', async () => {
  const counts = () =>
    Promise.all(DOWNLOAD_GROUPS.map(async (name) => [name, await countInGroup(app.db, name, app.downloads.activeIds())])).then(
      Object.fromEntries
    )
  app = await launchWith([article('post', 'slow.png')])
  const picture = app.device.downloader.stall(at('slow.png'), png())
  await app.download('post')
  expect(await counts()).toMatchObject({ active: 1, queued: 0, failed: 0, done: 0 })
  await app.connect('offline')
  expect(await counts()).toMatchObject({ active: 0, queued: 1, failed: 0, done: 0 })
  picture.release()
  await app.connect('wifi')
  expect(await counts()).toMatchObject({ active: 0, queued: 0, failed: 0, done: 1 })
})

test('cancelling all that is queued keeps a text whose pictures were still to come', async () => {
  app = await launchWith([article('post', 'slow.png'), episode('one')])
  app.device.downloader.stall(at('slow.png'), png())
  await app.download('post')
  await app.connect('offline')
  await app.download('one')
  await app.downloads.cancel(await idsIn('queued'))
  expect([await group('done'), await group('queued'), await app.inState('none')]).toEqual([['post'], [], ['one']])
  expect((await app.summary('post')).missing).toEqual(['picture'])
})

test('pausing all stops the active job at no cost, and lasts through a restart', async () => {
  app = await launchWith([episode('one')])
  app.device.downloader.stall(at('one.mp3'), mp3())
  await app.download('one')
  await app.downloads.setPaused(true).then(settle)
  expect(await app.transferOf('one')).toMatchObject({ attempts: 0 })

  app = await app.restart()
  app.offer([episode('one')])
  app.scheduler.runInForeground()
  await settle()
  expect([app.downloads.waitingFor.get(), await app.downloads.reasonToWait(), app.transfers()]).toEqual(['paused', 'paused', []])

  await app.downloads.setPaused(false).then(settle)
  expect(await app.inState('cached')).toEqual(['one'])
})

test('cancelling the active job stops its transfer and starts the next', async () => {
  app = await launchWith([episode('one'), episode('two')])
  app.device.downloader.stall(at('one.mp3'), mp3())
  await app.download('one', 'two')
  await app.downloads.remove(await app.ids('one')).then(settle)
  expect(app.device.downloader.transfers[0].signal.aborted).toBe(true)
  expect([await app.inState('none'), await app.inState('cached')]).toEqual([['one'], ['two']])
})

test('a quick cancel and two more requests end with one download', async () => {
  app = await launchWith([episode('one')])
  const ids = await app.ids('one')
  app.device.downloader.stall(at('one.mp3'), mp3())
  await app.download('one')
  app.device.downloader.complete(at('one.mp3'), mp3(3000))
  await Promise.all([app.downloads.remove(ids), app.downloads.request(ids), app.downloads.request(ids)]).then(settle)
  expect(await app.summary('one')).toMatchObject({ cachedState: 'cached', bytesDone: 3000 })
  expect(app.transfers()).toEqual(['one.mp3', 'one.mp3'])
})

test('a job cancelled just as its last bytes arrive leaves no file', async () => {
  app = await launchWith([episode('one')])
  const ids = await app.ids('one')
  const stalled = app.device.downloader.stall(at('one.mp3'), mp3())
  await app.download('one')
  stalled.release()
  await app.downloads.remove(ids).then(settle)
  expect(app.device.files.contents.size).toBe(0)
})

test('deleting a feed stops its downloads and removes their files', async () => {
  app = await launchWith([episode('one'), article('post')])
  app.device.downloader.stall(at('one.mp3'), mp3())
  await app.download('one', 'post')
  await app.cleanUp.deleteFeed(app.feedId).then(settle)
  expect(app.device.files.contents.size).toBe(0)
})

test("the file's size replaces the one that the feed gave", async () => {
  app = await launchWith([episode('one', { bytes: 50_000 })])
  app.device.downloader.complete(at('one.mp3'), mp3(3000))
  await app.download('one')
  expect(await app.summary('one')).toMatchObject({ cachedState: 'cached', bytesDone: 3000 })
})

test("a feed's login is never handed to the system's downloader, and goes to no other host", async () => {
  app = await launchWith([episode('own')])
  app.device.web.serve(at('own.mp3'), { status: 302, headers: { location: 'https://cdn.example/own.mp3' } })
  app.device.downloader.complete('https://cdn.example/own.mp3', mp3())
  await app.logins.save(app.feedId, { origin: 'https://site.example', username: 'member', password: 'secret' })
  await app.download('own')
  expect(app.device.web.requests.slice(-2).map(({ headers }) => headers.Authorization)).toEqual([
    `Basic ${btoa('member:secret')}`,
    undefined
  ])
  expect([await app.inState('cached'), app.device.downloader.transfers]).toEqual([['own'], []])
})

test('the text of an error, which can hold a login, is not stored', async () => {
  app = await launchWith([episode('one')])
  app.device.downloader.download = () => Promise.reject(new Error('refused member:secret'))
  await app.download('one')
  expect([(await app.summary('one')).error, app.reported.splice(0).length]).toEqual([{ code: 'unexpected' }, 1])
})
