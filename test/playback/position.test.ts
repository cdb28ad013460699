import { pathOf } from '@/src/core/db/files'
import { MINUTE } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { at, launchWith } from '../support/offline'
import { mp3 } from '../support/samples'

describe.each(['audio', 'video'])('%s', (kind) => {
  let app, player
  beforeEach(async () => {
    app = await launchWith(
      [
        { guid: 'one', [kind]: at('one'), duration: 100 },
        { guid: 'two', [kind]: at('two'), duration: 900 }
      ],
      { deleteWhenPlayed: true }
    )
    app.device.downloader.complete(at('one'), mp3())
    player = app.device[kind]
  })
  const fileOfOne = async () => `file:///documents/${await pathOf(app.db, await app.id('one'), 'media')}`

  test('after a kill the episode is back in the player, paused within 5 seconds of its place', async () => {
    await app.play('one')
    await player.playFor(44)
    app = await app.restart()
    expect(app.playback.get()).toMatchObject({
      itemId: await app.id('one'),
      feedId: '1',
      state: 'paused',
      positionSec: 42,
      durationSec: 600
    })
    expect(app.device[kind].source).toBe(null)
    await app.play('one')
    expect(app.device[kind].status).toMatchObject({ playing: true, positionSec: 42 })
  })

  test('the position is saved on a pause, a seek and a change of episode', async () => {
    await app.play('one')
    await player.playFor(2)
    await app.playback.pause()
    expect(await app.position('one')).toBe(2)
    await app.playback.seek(await app.item('one'), 70)
    expect(await app.position('one')).toBe(70)
    await app.play('one')
    await player.playFor(1)
    await app.play('two')
    expect([await app.position('one'), await app.position('two')]).toEqual([71, 0])
  })

  test('a closed player keeps the position and stays closed after a restart', async () => {
    await app.play('one')
    await player.playFor(2)
    await app.playback.close()
    app = await app.restart()
    expect([player.status.playing, app.playback.get(), await app.position('one')]).toEqual([false, null, 2])
  })

  test("a loading player's zero never replaces the position", async () => {
    player.loadsAtOnce = false
    await app.play('one', 50)
    await app.playback.pause()
    player.finishLoading()
    await settle()
    expect([await app.position('one'), player.status.positionSec, player.status.playing]).toEqual([50, 50, false])
  })

  test('the zero of a player that is about to fail never replaces the position', async () => {
    await app.play('one', 50)
    player.report({ playing: false, positionSec: 0 })
    await player.fail()
    expect(await app.position('one')).toBe(50)
  })

  test.each([
    ['the phone goes offline', () => app.connect('offline')],
    ['the stream fails', () => player.fail()],
    ['the stream dries up', () => (player.report({ playing: false, buffering: true }), settle())]
  ])('an episode downloaded while streaming goes on from its file when %s', async (_, loseStream) => {
    await app.play('one')
    await app.download('one')
    await player.playFor(20)
    await loseStream()
    expect(player).toMatchObject({ source: { uri: await fileOfOne() }, status: { playing: true, positionSec: 20 } })
  })

  test('offline, an episode that is not downloaded is refused and the downloaded one plays on', async () => {
    await app.download('one')
    await app.connect('offline')
    await app.play('one')
    await expect(app.play('two')).rejects.toMatchObject({ problem: { code: 'needsDownload' } })
    expect(player).toMatchObject({ source: { uri: await fileOfOne() }, status: { playing: true } })
  })

  test("the file's duration replaces the feed's, also after the feed changes", async () => {
    await app.play('one')
    await app.publish([{ guid: 'one', [kind]: at('one'), duration: 200 }])
    expect([app.playback.get().durationSec, (await app.item('one')).durationSec]).toEqual([600, 600])
  })

  test("a seek while loading is not held to the feed's duration", async () => {
    player.loadsAtOnce = false
    await app.play('one')
    await app.playback.seek(await app.item('one'), 400)
    player.finishLoading()
    await settle()
    expect(player.status).toMatchObject({ playing: true, positionSec: 400 })
  })

  test('a time past the real end is not played, and the earlier place stands', async () => {
    await app.playback.seek(await app.item('two'), 40)
    await app.play('two', 800)
    expect([player.status.playing, app.playback.get().state, app.reported[0].problem]).toEqual([false, 'paused', { code: 'pastEnd' }])
    expect(await app.item('two')).toMatchObject({ playPositionSec: 40, durationSec: 600, played: false })
    await app.play('two')
    await expect(app.play('two', 800)).rejects.toMatchObject({ problem: { code: 'pastEnd' } })
    expect(player.status).toMatchObject({ playing: true, positionSec: 40 })
  })

  test.each([
    [4, 100],
    [5, 95]
  ])('after a pause of %i minutes at 100 it goes on from %i, across a restart too', async (minutes, expected) => {
    for (const restarts of [false, true]) {
      await app.play('one', 100)
      await app.playback.pause()
      app.device.clock.jump(minutes * MINUTE)
      if (restarts) app = await app.restart()
      await app.play('one')
      expect(app.device[kind].status).toMatchObject({ playing: true, positionSec: expected })
    }
  })
})
