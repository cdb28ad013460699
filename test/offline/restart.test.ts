import { HOUR, MINUTE, SECOND } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { FEED_URL } from '../support/app'
import { article, at, episode, expectStorageInOrder, launch, launchWith } from '../support/offline'
import { mp3, png, rss } from '../support/samples'

let app
afterEach(() => expectStorageInOrder(app))

async function reopen() {
  app = await app.restart()
  app.offer([episode('one'), episode('two')])
  app.device.downloader.complete(at('a.png'), png())
  app.device.onScreen.set(true)
  app.scheduler.runInForeground()
  await settle()
}

test('a job that the app was killed in is downloaded after a restart, at no cost', async () => {
  app = await launchWith([episode('one'), article('post')])
  const stalled = app.device.downloader.stall(at('one.mp3'), mp3(5000))
  await app.download('post', 'one')
  await reopen()
  stalled.release()
  await settle()
  expect(await app.summary('one')).toMatchObject({ cachedState: 'cached', bytesDone: 2000 })
})

/** Kills the app just before one of its commits or changes to a file, and tells whether it got that far. */
function killAtWrite(count) {
  const { device, kill } = app
  let left = count
  const writes = { sql: ['exec'], files: ['write', 'append', 'move', 'remove'] }
  for (const [part, names] of Object.entries(writes)) {
    for (const name of names) {
      const write = device[part][name]
      device[part][name] = (...args) => (--left === 0 ? new Promise(kill) : write(...args))
    }
  }
  return () => left <= 0
}

test('whichever write the app is killed at, a restart finishes every job and leaves no stray file', async () => {
  let kills = 0
  for (;;) {
    app = await launchWith([episode('one'), article('post', 'a.png'), episode('two')])
    app.device.downloader.complete(at('a.png'), png())
    await app.download('two')
    const [wanted, unwanted] = [await app.ids('one', 'post'), await app.ids('two')]
    await Promise.all([app.downloads.remove(unwanted), app.downloads.request(wanted)])
    const wasKilled = killAtWrite(kills + 1)
    await settle()
    if (!wasKilled()) break
    kills++
    await reopen()
    expect([await app.inState('cached'), (await app.content('post')).localImages.size]).toEqual([['one', 'post'], 1])
    await expectStorageInOrder(app)
  }
  expect(kills).toBeGreaterThan(10)
})

test('a restart notices files that have vanished, and a missing picture can be fetched again', async () => {
  app = await launchWith([episode('one'), article('post', 'a.png')])
  app.device.downloader.complete(at('a.png'), png())
  await app.download('one', 'post')
  for (const path of app.device.files.contents.keys()) if (!path.endsWith('.html')) app.device.files.contents.delete(path)
  await reopen()
  expect([await app.inState('none'), (await app.summary('post')).missing]).toEqual([['one'], ['picture']])
  await app.download('post')
  expect((await app.summary('post')).cachedState).toBe('cached')
})

test('downloads still work after the documents folder has moved', async () => {
  app = await launchWith([episode('one')])
  await app.download('one')
  app.device.files.root = 'file:///moved/'
  await reopen()
  await app.play('one')
  expect(app.device.audio.source.uri).toMatch(`file:///moved/episodes/${await app.id('one')}-`)
})

describe('a background run', () => {
  beforeEach(async () => {
    app = await launch()
    app.device.onScreen.set(false)
    await app.subscribe([], { autoDownload: 'both' })
    app.device.clock.jump(2 * HOUR)
    app.device.web.serve(FEED_URL, rss(app.offer([episode('one'), episode('two'), article('post')])))
  })

  test('ends once what it found has been downloaded', async () => {
    await app.scheduler.runInBackground()
    app = await app.restart()
    expect(await app.inState('cached')).toEqual(['one', 'two', 'post'])
  })

  test('downloads nothing on cellular', async () => {
    await app.connect('cellular')
    await app.scheduler.runInBackground()
    expect(await app.inState('queued')).toEqual(['one', 'two'])
  })

  test('ends when its time is up, and leaves the rest for later', async () => {
    app.device.downloader.stall(at('one.mp3'), mp3())
    const run = app.scheduler.runInBackground()
    for (let passed = 0; passed < 8 * MINUTE; passed += 10 * SECOND) {
      await app.device.clock.advance(10 * SECOND)
      app.device.downloader.transfers[0].onProgress(1000, 2000)
    }
    await run
    expect([await app.inState('cached'), app.transfers()]).toEqual([['post'], ['one.mp3']])
    await reopen()
    expect(await app.inState('cached')).toEqual(['one', 'two', 'post'])
  })
})
