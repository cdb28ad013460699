import { updateFeeds } from '@/src/core/db/feeds'
import { startOfShow } from '@/src/core/db/shows'
import { MINUTE } from '@/src/utils/time'

import { article, at, episode, launchWith } from '../support/offline'

const SERIAL = { channel: { more: '<itunes:type>serial</itunes:type>' } }
const EPISODES = [article('news'), ...['4', '3', '2', '1'].map((guid) => episode(guid))]

let app
const playing = async () => (await app.items()).find(({ id }) => id === app.playback.get()?.itemId)?.guid
const start = async () => (await startOfShow(app.db, app.feedId)).guid
const markPlayed = async (...guids) => app.library.setPlayed(await app.ids(...guids), true)

describe('a serial', () => {
  beforeEach(async () => {
    app = await launchWith(EPISODES, SERIAL)
  })

  test('starts at its first episode and plays through in order offline, leaving out what was played', async () => {
    await app.download('1', '2', '4')
    await app.connect('offline')
    await app.play(await start())
    await markPlayed('3')
    const heard = []
    for (; app.playback.get(); await app.device.audio.finish()) heard.push(await playing())
    expect([heard, app.reported]).toEqual([['1', '2', '4'], []])
  })

  test('stops at a missing episode and says why', async () => {
    await app.download('1', '3')
    await app.connect('offline')
    await app.play('1')
    await app.device.audio.finish()
    expect([await playing(), await start(), app.reported[0].problem]).toEqual([undefined, '2', { code: 'nextNeedsDownload' }])
  })

  test('in Up next does not go on past an episode that fails, though other things do', async () => {
    app.device.audio.refused.add(at('2.mp3'))
    app.device.web.serve(at('2.mp3'), { status: 404 })
    await app.enqueue('2', '3', 'news')
    await app.play('1')
    await app.device.audio.finish()
    expect([await playing(), await app.upNext()]).toEqual(['news', ['2', '3', 'news']])
  })

  test('gives way to Up next, and to the sleep timer', async () => {
    await app.enqueue('3')
    await app.play('1')
    await app.device.audio.finish()
    expect(await playing()).toBe('3')
    app.playback.sleepTimer.set('endOfEpisode')
    await app.device.audio.finish()
    expect(await playing()).toBeUndefined()
  })

  test('has a next episode to skip to', async () => {
    await app.play('1')
    await app.playback.next()
    expect([await playing(), (await app.item('1')).played]).toEqual(['2', false])
  })

  test('goes back to what was left out once its end is played, and then to its beginning', async () => {
    await markPlayed('1', '3', '4')
    expect(await start()).toBe('2')
    await markPlayed('2')
    expect(await start()).toBe('1')
  })
})

describe('any other show', () => {
  beforeEach(async () => {
    app = await launchWith(EPISODES)
  })

  test('starts at its newest unplayed episode, unless the last one heard is unfinished', async () => {
    await markPlayed('4')
    expect(await start()).toBe('3')
    await app.device.clock.advance(MINUTE)
    await app.play('1', 30)
    await app.playback.pause()
    expect(await start()).toBe('1')
    await app.device.clock.advance(MINUTE)
    await markPlayed('3')
    expect(await start()).toBe('1')
    await app.play('3')
    await app.device.audio.finish()
    expect(await start()).toBe('2')
  })

  test('ends with its episode', async () => {
    await app.play('1')
    await app.device.audio.finish()
    expect(await playing()).toBeUndefined()
  })

  test('plays from here ahead of Up next, and Undo puts that back as it was', async () => {
    await app.enqueue('news', '4')
    await markPlayed('3')
    const undo = await app.playback.playFromHere(await app.item('1'))
    expect([await playing(), await app.upNext()]).toEqual(['1', ['2', '4', 'news']])
    await undo()
    expect(await app.upNext()).toEqual(['news', '4'])
  })

  test('skips its opening and its ending', async () => {
    const { audio } = app.device
    await updateFeeds(app.db, [app.feedId], { skipStartSec: 45, skipEndSec: 30 })
    await app.play('1')
    expect(audio.status).toMatchObject({ playing: true, positionSec: 45 })
    await app.play('1', 565)
    await audio.playFor(6)
    expect([audio.status.playing, (await app.item('1')).played]).toEqual([false, true])
  })

  test.each([
    ['a time that was asked for', 600, 10, 10],
    ['a trailer', 90, undefined, 0]
  ])('skips nothing of %s', async (_, fileSec, fromSec, positionSec) => {
    await updateFeeds(app.db, [app.feedId], { skipStartSec: 45, skipEndSec: 30 })
    app.device.audio.fileDurationSec = fileSec
    await app.play('1', fromSec)
    expect(app.device.audio.status).toMatchObject({ playing: true, positionSec })
  })
})
