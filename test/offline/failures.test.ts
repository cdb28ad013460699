import { DAY, SECOND } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { article, at, episode, expectStorageInOrder, launchWith } from '../support/offline'
import { mp3 } from '../support/samples'

let app, clock, downloader, files
beforeEach(async () => {
  app = await launchWith([episode('one'), episode('two'), article('post')])
  clock = app.device.clock
  downloader = app.device.downloader
  files = app.device.files
})
afterEach(() => expectStorageInOrder(app))

test('a job is retried three times with growing waits, and then fails with its reason', async () => {
  downloader.fail(at('one.mp3'))
  await app.download('one')
  for (const [index, wait] of [5, 20, 60].entries()) {
    await clock.advance(wait * SECOND - 1)
    expect([app.transfers().length, app.downloads.waitingFor.get()]).toEqual([index + 1, 'retry'])
    await clock.advance(1)
  }
  await clock.advance(DAY)
  expect([app.transfers().length, app.downloads.waitingFor.get()]).toEqual([4, null])
  expect(await app.summary('one')).toMatchObject({ state: 'failed', cachedState: 'failed', error: { code: 'status', value: 500 } })
})

test.each([0, 85])('asking again %i seconds after a failure downloads at once', async (seconds) => {
  downloader.fail(at('one.mp3'))
  await app.download('one')
  await clock.advance(seconds * SECOND)
  downloader.complete(at('one.mp3'), mp3())
  await app.download('one')
  expect(await app.job('one')).toMatchObject({ state: 'done', error: null })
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
  expect([...files.contents.keys()]).toEqual(['partial/1'])
  await clock.advance(20 * SECOND)
  expect(await app.job('one')).toMatchObject({ state: 'queued', attempts: 1, error: { code: 'timeout', value: 20 } })
  expect(await app.inState('cached')).toEqual(['two'])
})

test('a broken transfer starts again from nothing', async () => {
  const stalled = downloader.stall(at('one.mp3'), mp3())
  await app.download('one')
  stalled.drop()
  await settle()
  expect(files.contents.size).toBe(0)
  downloader.complete(at('one.mp3'), mp3(3000))
  await clock.advance(5 * SECOND)
  expect([...files.contents.values()]).toEqual([mp3(3000)])
})

test('a file that is shorter than the server promised is refused', async () => {
  downloader.download = async ({ path, onProgress }) => (files.write(path, mp3(1000)), onProgress(1000, 2000))
  await app.download('one')
  expect((await app.job('one')).error).toEqual({ code: 'cutShort' })
})

test('a login page sent in place of an episode is refused', async () => {
  downloader.complete(at('one.mp3'), Buffer.from('<!DOCTYPE html><title>Sign in to Wi-Fi</title>'))
  await app.download('one')
  expect((await app.job('one')).error).toEqual({ code: 'wrongFileType' })
})

test('a full disk fails a job at once, and it can be retried when there is room', async () => {
  files.isFull = true
  await app.download('one', 'post')
  for (const guid of ['one', 'post']) expect(await app.job(guid)).toMatchObject({ state: 'failed', error: { code: 'diskFull' } })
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

test('a failure still counts when the system cannot say which network it is on', async () => {
  app.device.network.check = () => Promise.reject(new Error('no answer'))
  downloader.fail(at('one.mp3'))
  await app.download('one')
  expect(await app.job('one')).toMatchObject({ state: 'queued', attempts: 1 })
  expect(app.reported.splice(0).map(({ message }) => message)).toEqual(['no answer', 'no answer'])
})
