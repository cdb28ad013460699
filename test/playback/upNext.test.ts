import { addToUpNext, placeInUpNext, removeFromUpNext } from '@/src/core/db/upNext'

import { article, at, episode, expectStorageInOrder, launchWith } from '../support/offline'

let app
beforeEach(async () => {
  app = await launchWith([episode('a'), episode('b'), episode('c'), { guid: 'film', video: at('film.mp4') }, article('post')])
})

test('episodes can be put first or last, moved and removed, and the order outlasts a restart', async () => {
  await app.enqueue('a', 'b', 'film', 'a')
  await addToUpNext(app.db, await app.id('c'), 'first')
  expect(await app.upNext()).toEqual(['c', 'b', 'film', 'a'])
  await placeInUpNext(app.db, await app.id('c'), 2)
  await placeInUpNext(app.db, await app.id('a'), 0)
  await removeFromUpNext(app.db, await app.id('b'))
  expect(await (await app.restart()).upNext()).toEqual(['a', 'film', 'c'])
})

test('an episode that ends is marked read and reset, and the next starts, audio or video', async () => {
  const { audio, video } = app.device
  await app.enqueue('film', 'a', 'b')
  await app.play('a', 500)
  await audio.finish()
  expect(await app.item('a')).toMatchObject({ read: true, played: true, playPositionSec: 0 })
  expect([video.status.playing, audio.status.playing, await app.upNext()]).toEqual([true, false, ['b']])
  await video.finish()
  expect(audio).toMatchObject({ source: { uri: at('b.mp3') }, status: { playing: true } })
  await audio.finish()
  expect([app.playback.get(), (await app.restart()).playback.get()]).toEqual([null, null])
})

test('an end that is reported twice skips nothing', async () => {
  await app.enqueue('b', 'c')
  await app.play('a')
  await Promise.all([app.device.audio.finish(), app.device.audio.finish()])
  expect([app.playback.get().itemId, await app.upNext()]).toEqual([await app.id('b'), ['c']])
})

test('offline, entries that are not downloaded are passed over and stay queued', async () => {
  await app.download('a', 'c')
  await app.enqueue('b', 'c')
  await app.connect('offline')
  await app.play('a')
  await app.device.audio.finish()
  expect(app.playback.get()).toMatchObject({ itemId: await app.id('c'), state: 'playing' })
  expect(await app.upNext()).toEqual(['b'])
})

test('a downloaded post that later gains an episode streams it, and can download it', async () => {
  await app.download('post')
  await app.publish(app.offer([episode('post')]))
  await app.play('post')
  expect(app.device.audio.source.uri).toBe(at('post.mp3'))
  await app.download('post')
  expect(await app.item('post')).toMatchObject({ cachedState: 'cached', hasMedia: true })
  await expectStorageInOrder(app)
})
