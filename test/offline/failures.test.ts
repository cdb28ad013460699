import { MINUTE, SECOND } from '@/src/utils/time'

import { article, at, episode, expectStorageInOrder, launchWith, teaser } from '../support/offline'
import { mp3, png } from '../support/samples'

let app, clock, downloader, files
beforeEach(async () => {
  app = await launchWith([episode('one'), episode('two'), article('post')])
  clock = app.device.clock
  downloader = app.device.downloader
  files = app.device.files
})
afterEach(() => expectStorageInOrder(app))

const requestsFor = (name) => app.device.web.requests.filter(({ url }) => url === at(name)).length

test('a job is retried three times with growing waits, and then fails with its reason', async () => {
  downloader.fail(at('one.mp3'))
  await app.download('one')
  for (const [index, wait] of [5, 20, 60].entries()) {
    await clock.advance(wait * SECOND - 1)
    expect([requestsFor('one.mp3'), app.downloads.waitingFor.get()]).toEqual([index + 1, 'retry'])
    await clock.advance(1)
  }
  await clock.advance(30 * MINUTE)
  expect([requestsFor('one.mp3'), app.downloads.waitingFor.get()]).toEqual([4, null])
  expect(await app.summary('one')).toMatchObject({ cachedState: 'failed', error: { code: 'status', value: 500 } })
})

test.each([0, 85])('asking again %i seconds after a failure downloads at once', async (seconds) => {
  downloader.fail(at('one.mp3'))
  await app.download('one')
  await clock.advance(seconds * SECOND)
  downloader.complete(at('one.mp3'), mp3())
  await app.download('one')
  expect(await app.summary('one')).toMatchObject({ cachedState: 'cached', error: null })
})

test('with timers stopped, a playing episode wakes a retry that is due', async () => {
  downloader.fail(at('one.mp3'))
  await app.download('one')
  downloader.complete(at('one.mp3'), mp3())
  await app.play('two')
  await app.device.audio.playFor(7)
  expect(await app.inState('cached')).toEqual(['one'])
})

test('a transfer that is silent for 20 seconds gives way to the next, and never gets a final name', async () => {
  downloader.stall(at('one.mp3'), mp3())
  await app.download('one', 'two')
  expect([...files.contents.keys()]).toEqual([expect.stringMatching(/^partial/)])
  await clock.advance(20 * SECOND)
  expect(await app.transferOf('one')).toMatchObject({ attempts: 1, error: { code: 'timeout', value: 20 } })
  expect(await app.inState('cached')).toEqual(['two'])
})

test('a file that is shorter than the server promised is refused', async () => {
  downloader.download = async ({ path, onProgress }) => (files.write(path, mp3(1000)), onProgress(1000, 2000))
  await app.download('one')
  expect((await app.summary('one')).error).toEqual({ code: 'cutShort' })
})

test('a login page sent in place of an episode is refused', async () => {
  downloader.complete(at('one.mp3'), Buffer.from('<!DOCTYPE html><title>Sign in to Wi-Fi</title>'))
  await app.download('one')
  expect((await app.summary('one')).error).toEqual({ code: 'wrongFileType' })
})

test('a full disk fails a job at once, and it can be retried when there is room', async () => {
  files.isFull = true
  await app.download('one', 'post')
  for (const guid of ['one', 'post']) expect(await app.summary(guid)).toMatchObject({ cachedState: 'failed', error: { code: 'diskFull' } })
  files.isFull = false
  await app.download('one', 'post')
  expect(await app.inState('cached')).toEqual(['one', 'post'])
})

test('an item whose file has vanished shows as not downloaded', async () => {
  await app.download('one', 'post')
  files.contents.clear()
  expect(await app.content('post')).toMatchObject({ isDownloaded: false, item: { cachedState: 'none' } })
  await app.play('one')
  expect(app.device.audio.source.uri).toBe(at('one.mp3'))
  expect(await app.inState('cached')).toEqual([])
})

test('a silent host holds up no other, and is soon given up', async () => {
  const silent = Array.from({ length: 25 }, (_, index) => ({ ...teaser(`silent${index}`), link: `https://silent.example/${index}` }))
  for (const { link } of silent) app.device.web.serve(link, () => new Promise(() => {}))
  await app.publish(app.offer(silent))
  await app.download(...silent.map(({ guid }) => guid), 'one', 'two', 'post')
  expect(await app.inState('cached')).toEqual(['one', 'two', 'post'])
  await clock.advance(2 * MINUTE)
  expect(await app.inState('summaryOnly')).toHaveLength(25)
})

test.each(['none', 'portal'])('on Wi-Fi whose internet is %s, downloads wait however long it lasts', async (internet) => {
  await app.subscribe([], { url: 'https://other.example/feed.xml' })
  await clock.advance(MINUTE)
  app.device.web.internet = internet
  await app.download('one', 'two')
  await clock.advance(60 * MINUTE)
  expect([await app.transferOf('one'), app.downloads.waitingFor.get()]).toMatchObject([{ attempts: 0 }, 'offline'])
  app.device.web.internet = 'working'
  await clock.advance(10 * MINUTE)
  expect(await app.inState('cached')).toEqual(['one', 'two'])
})

test('a download can be deleted when the disk is too full to write to the database, and a shared picture stays', async () => {
  await app.publish(app.offer([article('first', 'shared.png'), article('second', 'shared.png')]))
  app.device.downloader.complete(at('shared.png'), png())
  await app.download('one', 'first', 'second')
  const { exec } = app.device.sql
  app.device.sql.exec = (sql) =>
    sql === 'COMMIT' && files.contents.size > 2 ? Promise.reject(new Error('database or disk is full')) : exec(sql)
  await app.downloads.remove(await app.ids('one', 'first'))
  expect([files.contents.size, await app.inState('cached')]).toEqual([2, ['second']])
})
