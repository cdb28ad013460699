import { MEGABYTE } from '@/src/utils/limits'
import { DAY, MINUTE, SECOND } from '@/src/utils/time'

import { createFakeClock, settle } from '../fakes/clock'
import { ALL, FEED_URL } from '../support/app'
import { article, at, episode, expectStorageInOrder, launchWith } from '../support/offline'
import { mp3, png } from '../support/samples'

let app
afterEach(() => expectStorageInOrder(app))

const pack = async () => app.packer.start(await app.packer.plan(ALL)).then(settle)

test('the plan holds Up next, recent unread articles and the newest unplayed episode, and fetches nothing yet', async () => {
  const stale = { ...article('stale'), date: createFakeClock().now() - 31 * DAY }
  const episodes = [episode('played'), episode('newest', { bytes: 50_000 }), episode('older'), episode('next', { duration: 10 })]
  app = await launchWith([...episodes, article('read'), stale])
  await app.play('played').then(() => app.device.audio.finish())
  await app.markRead('read')
  await app.enqueue('next')
  await app.publish(app.offer([article('post')]))
  const itemIds = await app.ids('next', 'post', 'newest')
  expect(await app.packer.plan(ALL)).toEqual({
    itemIds,
    articles: 1,
    episodes: 2,
    bytes: 160_000 + 0.3 * MEGABYTE + 50_000,
    leftOut: 0,
    failedFeeds: []
  })
  expect(app.transfers()).toEqual([])
})

test("the plan takes a show's latest episode though it is marked read, but does not go back through a read archive", async () => {
  app = await launchWith([episode('latest'), episode('heard elsewhere')])
  await app.markRead('latest', 'heard elsewhere')
  expect((await app.packer.plan(ALL)).itemIds).toEqual(await app.ids('latest'))
  await app.play('latest').then(() => app.device.audio.finish())
  expect((await app.packer.plan(ALL)).itemIds).toEqual([])
  await app.library.setRead(await app.ids('latest'), false)
  expect((await app.packer.plan(ALL)).itemIds).toEqual(await app.ids('latest'))
})

test('the plan names the feeds that could not be refreshed', async () => {
  app = await launchWith([article('post')])
  app.device.web.serve(FEED_URL, { status: 404 })
  expect(await app.packer.plan(ALL)).toMatchObject({
    articles: 1,
    failedFeeds: [{ id: app.feedId, lastError: { code: 'status', value: 404 } }]
  })
})

test('packing one feed refreshes and takes that feed alone', async () => {
  app = await launchWith([episode('elsewhere')])
  await app.enqueue('elsewhere')
  const id = await app.subscribe(app.offer([article('post')]), { url: at('other.xml') })
  app.device.web.requests.length = 0
  expect((await app.packer.plan({ kind: 'feed', id })).itemIds).toEqual(await app.ids('post'))
  expect(app.device.web.requests.map(({ url }) => url)).toEqual([at('other.xml')])
})

test('there is no plan offline', async () => {
  app = await launchWith([article('post')])
  await app.connect('offline')
  await expect(app.packer.plan(ALL)).rejects.toMatchObject({ problem: { code: 'offline' } })
})

test('the plan leaves out what the cache limit has no room for, and counts nothing twice', async () => {
  app = await launchWith([article('stored'), ...['a', 'b', 'c'].map((guid) => article(guid)), episode('one', { bytes: 400_000 })])
  await app.settings.update({ cacheLimitMb: 1 })
  await app.download('stored')
  await app.enqueue('one')
  expect(await app.packer.plan(ALL)).toMatchObject({
    itemIds: await app.ids('one', 'stored', 'a', 'b'),
    articles: 2,
    episodes: 1,
    leftOut: 1
  })
})

test('the plan does not count on evicting what the pack itself holds', async () => {
  app = await launchWith([episode('stored', { bytes: 900_000 }), article('post')])
  await app.settings.update({ cacheLimitMb: 1 })
  await app.download('stored')
  await app.markRead('stored')
  expect(await app.packer.plan(ALL)).toMatchObject({ itemIds: await app.ids('stored'), leftOut: 1 })
})

test('the report comes after the retries, says what is ready and what failed, and follows a retry', async () => {
  app = await launchWith([article('post', 'gone.png'), episode('broken'), episode('next')])
  app.device.downloader.fail(at('broken.mp3'))
  await app.enqueue('next')
  await pack()
  expect(app.packer.get()).toMatchObject({ pending: 1, isOver: false })
  await app.device.clock.advance(2 * MINUTE)
  const failedIds = await app.ids('broken')
  expect(app.packer.get()).toMatchObject({ articlesReady: 1, episodesReady: 1, imagesMissing: 1, pending: 0, failedIds, isOver: true })

  app.offer([episode('broken')])
  await app.download('broken')
  expect(app.packer.get()).toMatchObject({ episodesReady: 2, failedIds: [], isOver: true })
  app.packer.dismiss()
  expect(app.packer.get()).toBe(null)
})

test('a pack shows its progress from the start, however busy the queue is', async () => {
  app = await launchWith(Array.from({ length: 25 }, (_, index) => article(`post${index}`)))
  await app.packer.start(await app.packer.plan(ALL))
  expect(app.packer.get().pending).toBeGreaterThan(15)
})

test('a picture that arrives late is no longer reported missing', async () => {
  app = await launchWith([article('post', 'late.png')])
  await pack()
  app.device.downloader.complete(at('late.png'), png())
  await app.device.clock.advance(5 * SECOND)
  expect(app.packer.get()).toMatchObject({ imagesMissing: 0, isOver: true })
})

test('a pack that turns out larger than planned ends at the cache limit', async () => {
  app = await launchWith([episode('newest', { bytes: 50_000 }), episode('next', { bytes: 50_000 })])
  app.device.downloader.complete(at('next.mp3'), mp3(MEGABYTE))
  await app.settings.update({ cacheLimitMb: 1 })
  await app.enqueue('next')
  await pack()
  expect(app.packer.get()).toMatchObject({ episodesReady: 1, pending: 1, isOver: true })
})

test('another job that has no room does not end the pack early', async () => {
  app = await launchWith([episode('one', { bytes: 50_000 }), episode('huge', { bytes: 2 * MEGABYTE })])
  app.device.downloader.fail(at('one.mp3'))
  await app.settings.update({ cacheLimitMb: 1 })
  await app.download('huge')
  const seen = new Set()
  app.packer.subscribe(({ isOver }) => seen.add(isOver))
  await pack()
  expect([...seen]).toEqual([false])
})

test('on cellular a pack waits for Wi-Fi', async () => {
  app = await launchWith([episode('one')])
  await app.connect('cellular')
  await pack()
  expect([app.packer.get().isOver, app.downloads.waitingFor.get(), app.transfers()]).toEqual([false, 'cellular', []])
})

test("a packed episode takes the place of a played one under the show's limit", async () => {
  app = await launchWith([episode('played'), episode('unplayed')], { autoDownload: 'episodes', keepEpisodes: 1 })
  await app.play('played').then(() => app.device.audio.finish())
  await pack()
  expect(await app.inState('cached')).toEqual(['unplayed'])
})

test('stopping keeps what has arrived and what was asked for by hand, and ends every other transfer', async () => {
  app = await launchWith([article('post', 'slow.png'), episode('packed'), episode('mine')])
  app.device.downloader.stall(at('slow.png'), png())
  const mine = app.device.downloader.stall(at('mine.mp3'), mp3())
  await app.enqueue('mine')
  await app.download('mine')
  await pack()
  await app.packer.stop().then(settle)
  mine.release()
  await settle()
  expect([app.packer.get(), await app.inState('cached'), await app.inState('none')]).toEqual([null, ['post', 'mine'], ['packed']])
  expect((await app.summary('post')).imagesMissing).toBe(1)
})

test('a stop straight after the start is obeyed', async () => {
  app = await launchWith([episode('one')])
  app.device.downloader.stall(at('one.mp3'), mp3())
  await Promise.all([app.packer.start(await app.packer.plan(ALL)), app.packer.stop()]).then(settle)
  expect([app.packer.get(), await app.inState('none')]).toEqual([null, ['one']])
})
