import { countJobs, itemsInGroup, JOB_GROUPS, listJobs } from '@/src/core/db/queue'

import { settle } from '../fakes/clock'
import { article, at, episode, expectStorageInOrder, launchWith, teaser } from '../support/offline'
import { mp3, png } from '../support/samples'

let app
afterEach(() => expectStorageInOrder(app))

const group = async (name) => (await listJobs(app.db, name, 10)).map(({ guid }) => guid)

test('manual jobs go before automatic ones, and articles before episodes', async () => {
  app = await launchWith([episode('autoEpisode'), teaser('autoPost'), episode('myEpisode'), teaser('myPost'), teaser('olderPost')])
  for (const guid of ['autoPost', 'myPost']) app.device.web.serve(at(guid), () => new Promise(() => {}))
  app.device.downloader.stall(at('myEpisode.mp3'), mp3())
  await app.connect('offline')
  await app.subscriptions.configure([app.feedId], { autoDownload: 'both' })
  await app.download('myEpisode', 'myPost')
  expect(await group('queued')).toEqual(['myPost', 'myEpisode', 'autoPost', 'olderPost', 'autoEpisode'])

  await app.connect('wifi')
  expect(await group('queued')).toEqual(['olderPost', 'autoEpisode'])
  await app.connect('offline')
})

test('one episode downloads at a time, with its progress, while articles pass it', async () => {
  app = await launchWith([episode('one'), episode('two'), article('post')])
  const stalled = app.device.downloader.stall(at('one.mp3'), mp3())
  await app.download('one', 'two')
  await app.download('post')
  expect([await group('active'), await group('queued'), await group('done')]).toEqual([['one'], ['two'], ['post']])
  expect(app.downloads.progress.get()).toEqual({ itemId: await app.id('one'), bytesDone: 1000, bytesTotal: 2000 })
  expect(app.downloads.waitingFor.get()).toBe(null)

  stalled.release()
  await app.downloads.whenIdle()
  expect(await app.inState('cached')).toEqual(['one', 'two', 'post'])
  expect(app.downloads.progress.get()).toBe(null)
})

test('an article is in one group at a time, and not among the done until its pictures are', async () => {
  const counts = () => Promise.all(JOB_GROUPS.map(async (name) => [name, await countJobs(app.db, name)])).then(Object.fromEntries)
  app = await launchWith([article('post', 'slow.png')])
  const picture = app.device.downloader.stall(at('slow.png'), png())
  await app.download('post')
  expect(await counts()).toEqual({ active: 1, queued: 0, failed: 0, done: 0 })
  await app.connect('offline')
  expect(await counts()).toEqual({ active: 0, queued: 1, failed: 0, done: 0 })
  picture.release()
  await app.connect('wifi')
  expect(await counts()).toEqual({ active: 0, queued: 0, failed: 0, done: 1 })
})

test('cancelling all that is queued keeps a text whose pictures were still to come', async () => {
  app = await launchWith([article('post', 'slow.png'), episode('one')])
  app.device.downloader.stall(at('slow.png'), png())
  await app.download('post')
  await app.connect('offline')
  await app.download('one')
  await app.downloads.stop(await itemsInGroup(app.db, 'queued'))
  expect([await group('done'), await group('queued'), await app.inState('none')]).toEqual([['post'], [], ['one']])
  expect((await app.summary('post')).imagesMissing).toBe(1)
})

test('pausing all stops the active job at no cost, and lasts through a restart', async () => {
  app = await launchWith([episode('one')])
  app.device.downloader.stall(at('one.mp3'), mp3())
  await app.download('one')
  await app.downloads.setPaused(true).then(settle)
  expect(await app.job('one')).toMatchObject({ state: 'queued', attempts: 0 })

  app = await app.restart()
  app.offer([episode('one')])
  app.scheduler.runInForeground()
  await settle()
  expect([app.downloads.waitingFor.get(), await app.downloads.holdUp(), app.transfers()]).toEqual(['paused', 'paused', []])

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
  expect(await app.job('one')).toMatchObject({ state: 'done', bytesDone: 3000, attempts: 0 })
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
  expect(await app.summary('one')).toMatchObject({ state: 'done', bytesDone: 3000, bytesTotal: 3000 })
})

test("a feed's login goes with downloads and streams from its own site, and to no other", async () => {
  app = await launchWith([episode('own'), episode('hosted', { audio: 'https://cdn.example/hosted.mp3' })])
  await app.logins.save(app.feedId, { origin: 'https://site.example', username: 'member', password: 'secret' })
  const sent = []
  for (const guid of ['own', 'hosted']) await app.play(guid).then(() => sent.push(app.device.audio.source))
  await app.download('own', 'hosted')
  const login = `Basic ${btoa('member:secret')}`
  expect([...sent, ...app.device.downloader.transfers].map(({ headers }) => headers.Authorization)).toEqual([
    login,
    undefined,
    login,
    undefined
  ])
})

test('the text of an error, which can hold a login, is not stored', async () => {
  app = await launchWith([episode('one')])
  app.device.downloader.fail(at('one.mp3'), new Error('refused member:secret'))
  await app.download('one')
  expect((await app.job('one')).error).toEqual({ code: 'unexpected' })
})
