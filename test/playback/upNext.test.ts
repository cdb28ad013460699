import { addToUpNext, orderUpNext, takeFromUpNext } from '@/src/core/db/upNext'
import { SECOND } from '@/src/utils/time'

import { article, at, episode, expectStorageInOrder, launchWith } from '../support/offline'

let app
beforeEach(async () => {
  app = await launchWith([episode('a'), episode('b'), episode('c'), { guid: 'film', video: at('film.mp4') }, article('post')])
})

test('episodes can be put first or last, moved and removed, and the order outlasts a restart', async () => {
  await app.enqueue('a', 'b', 'film', 'a')
  await addToUpNext(app.db, await app.id('c'), 'first')
  expect(await app.upNext()).toEqual(['c', 'b', 'film', 'a'])
  await orderUpNext(app.db, await app.ids('a', 'b', 'film', 'c'))
  await takeFromUpNext(app.db, await app.ids('b'), app.clock.now())
  expect(await (await app.restart()).upNext()).toEqual(['a', 'film', 'c'])
})

test('an episode that ends is marked read and reset, and the next starts, audio or video', async () => {
  const { audio, video } = app.device
  await app.enqueue('film', 'a', 'b')
  await app.play('a', 500)
  await audio.finish()
  expect(await app.item('a')).toMatchObject({ read: true, played: true, playPositionSec: 0 })
  expect([video.status.playing, audio.status.playing, await app.upNext()]).toEqual([true, false, ['film', 'b']])
  await video.finish()
  expect(audio).toMatchObject({ source: { uri: at('b.mp3') }, status: { playing: true } })
  await audio.finish()
  expect([app.playback.get(), (await app.restart()).playback.get()]).toEqual([null, null])
})

test('an end that is reported twice skips nothing', async () => {
  await app.enqueue('b', 'c')
  await app.play('a')
  await Promise.all([app.device.audio.finish(), app.device.audio.finish()])
  expect([app.playback.get().itemId, await app.upNext()]).toEqual([await app.id('b'), ['b', 'c']])
})

test('offline, entries that are not downloaded are passed over and stay queued', async () => {
  await app.download('a', 'c')
  await app.enqueue('b', 'c')
  await app.connect('offline')
  await app.play('a')
  await app.device.audio.finish()
  expect(app.playback.get()).toMatchObject({ itemId: await app.id('c'), state: 'playing' })
  await app.device.audio.finish()
  expect([app.playback.get(), await app.upNext()]).toEqual([null, ['b']])
  expect(app.reported.map(({ problem }) => problem)).toEqual([{ code: 'nextNeedsDownload' }])
})

test('an entry that answers 404 stays queued with the reason, and the one after it plays, with no timer', async () => {
  app.device.audio.refused.add(at('b.mp3'))
  app.device.web.serve(at('b.mp3'), { status: 404 })
  await app.enqueue('b', 'c')
  await app.play('a')
  await app.device.audio.finish()
  expect(app.playback.get()).toMatchObject({ itemId: await app.id('c'), state: 'playing' })
  expect(await app.obstacles()).toEqual([{ code: 'status', value: 404 }, null])
  expect([await app.upNext(), (await app.item('b')).played]).toEqual([['b', 'c'], false])
})

describe('the reason that an entry was passed over', () => {
  const MISSING = { code: 'status', value: 404 }
  beforeEach(async () => {
    app.device.audio.refused.add(at('b.mp3'))
    app.device.web.serve(at('b.mp3'), { status: 404 })
    await app.enqueue('b', 'c')
    await app.play('a')
    await app.device.audio.finish()
  })

  test('outlasts a restart, and a removal that is undone', async () => {
    const putBack = await takeFromUpNext(app.db, await app.ids('b', 'c'), app.clock.now())
    await putBack()
    expect(await (await app.restart()).obstacles()).toEqual([MISSING, null])
  })

  test('gives way to the need for a download only while the phone is offline', async () => {
    await app.connect('offline')
    await app.device.audio.finish()
    expect(await app.obstacles()).toEqual([{ code: 'needsDownload' }])
    await app.connect('wifi')
    expect(await app.obstacles()).toEqual([MISSING])
  })

  test('goes once the entry is heard', async () => {
    app.device.audio.refused.clear()
    await app.play('b')
    await app.device.audio.playFor(2)
    expect(await app.obstacles()).toEqual([null, null])
  })
})

test('a download that cannot be played gives that as its reason', async () => {
  await app.download('b')
  await app.enqueue('b', 'c')
  await app.play('a')
  await app.device.audio.finish()
  await app.device.audio.fail()
  await app.device.audio.fail()
  expect([app.playback.get().itemId, await app.obstacles()]).toEqual([await app.id('c'), [{ code: 'unplayable' }, null]])
})

test('when every entry hangs, each is tried once and all stay queued', async () => {
  await app.enqueue('b', 'c')
  await app.play('a')
  app.device.audio.loadsAtOnce = false
  await app.device.audio.finish()
  await app.device.clock.advance(100 * SECOND)
  expect(app.playback.get()).toMatchObject({ itemId: await app.id('c'), state: 'failed' })
  expect(await app.upNext()).toEqual(['b', 'c'])
})

test('an entry that is left for another episode stays queued, and one that is skipped does not', async () => {
  await app.enqueue('a', 'b', 'c')
  await app.play('a', 30)
  await app.play('b', 40)
  await app.playback.next()
  expect(app.playback.get()).toMatchObject({ itemId: await app.id('a'), positionSec: 30 })
  expect(await app.upNext()).toEqual(['a', 'c'])
  expect(await app.item('b')).toMatchObject({ played: false, playPositionSec: 40 })
})

test('Next leaves an episode playing when nothing else can', async () => {
  await app.download('a')
  await app.enqueue('a', 'b')
  await app.connect('offline')
  await app.play('a')
  await expect(app.playback.next()).rejects.toMatchObject({ problem: { code: 'nextNeedsDownload' } })
  expect([app.device.audio.status.playing, await app.upNext()]).toEqual([true, ['a', 'b']])
})

test('a removal is undone in the old order, and keeps what was added since', async () => {
  await app.enqueue('c', 'a', 'b')
  const putBack = await takeFromUpNext(app.db, await app.ids('b', 'c'), app.clock.now())
  await app.enqueue('film')
  await putBack()
  expect(await app.upNext()).toEqual(['c', 'a', 'b', 'film'])
})

describe('marking what plays as played closes the player', () => {
  let marked
  beforeEach(async () => {
    await app.play('a', 90)
    const ids = await app.ids('a')
    marked = await app.playback.closeFor(ids, () => app.library.setPlayed(ids, true))
  })

  test('and Undo brings it back, paused at its place', async () => {
    expect([app.playback.get(), await app.position('a')]).toEqual([null, 0])
    await marked.undo()
    const back = { itemId: await app.id('a'), state: 'paused', positionSec: 90 }
    expect([app.playback.get(), (await app.restart()).playback.get()]).toMatchObject([back, back])
  })

  test('and Undo leaves alone what was started since', async () => {
    await app.play('b')
    await marked.undo()
    expect([app.playback.get(), await app.position('a')]).toMatchObject([{ itemId: await app.id('b'), state: 'playing' }, 90])
  })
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
