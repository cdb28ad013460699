import { settle } from '../fakes/clock'
import { at, episode, launchWith } from '../support/offline'

let app, audio, playback, one, two
beforeEach(async () => {
  app = await launchWith([episode('one'), episode('two'), { guid: 'film', video: at('film.mp4') }])
  audio = app.device.audio
  playback = app.playback
  one = await app.item('one')
  two = await app.item('two')
})

const together = (...taps) => Promise.all(taps).then(settle)
const fromPlayer = (change) => (audio.report(change), settle())

test('a pause straight after play leaves the episode paused', async () => {
  await together(playback.play(one.id), playback.pause())
  expect([playback.get().state, audio.status.playing]).toEqual(['paused', false])
})

test('of two episodes tapped quickly the second plays, and each keeps its own place', async () => {
  await playback.seek(one, 40)
  await together(playback.play(one.id), playback.play(two.id))
  expect(audio).toMatchObject({ source: { uri: at('two.mp3') }, status: { playing: true, positionSec: 0 } })
  expect([await app.position('one'), await app.position('two')]).toEqual([40, 0])
})

test('a seek and a speed chosen straight after play both apply', async () => {
  await together(playback.play(one.id), playback.seek(one, 90), playback.setSpeed(app.feedId, 1.5))
  expect(audio).toMatchObject({ rate: 1.5, status: { playing: true, positionSec: 90 } })
})

test('quick skips add up, in the player or not', async () => {
  await app.play('one')
  await together(...[one, two, one, two].map((item) => playback.skip(item, 15)))
  expect([audio.status.positionSec, await app.position('one'), await app.position('two')]).toEqual([30, 30, 30])
})

test.each([
  [5, -15, 0],
  [590, 15, 599]
])('a skip from %i by %i stops at %i', async (from, seconds, expected) => {
  await app.play('one', from)
  await together(playback.skip(one, seconds))
  expect([audio.status.positionSec, await app.position('one')]).toEqual([expected, expected])
})

test("skips in an episode that is not loaded stop at the feed's length", async () => {
  await app.publish([episode('short', { duration: 20 })])
  const short = await app.item('short')
  await together(playback.skip(short, 15), playback.skip(short, 15))
  expect(await app.position('short')).toBe(19)
})

test('pausing and playing from the lock screen are followed', async () => {
  await app.play('one')
  await audio.playFor(2)
  await fromPlayer({ playing: false })
  expect([playback.get().state, await app.position('one')]).toEqual(['paused', 2])
  await fromPlayer({ playing: true })
  expect(playback.get().state).toBe('playing')
})

test.each([
  ['was closed', () => playback.close()],
  ['gave way to a video', () => app.play('film')]
])('the lock screen cannot restart an episode that %s', async (_, leave) => {
  await app.play('one')
  await leave()
  await fromPlayer({ playing: true })
  expect(audio.status.playing).toBe(false)
})

test('closing the player takes it off the lock screen', async () => {
  await app.play('one')
  await playback.close()
  expect(audio.isOnLockScreen).toBe(false)
})

test.each([false, true])(
  "a video's sound goes on off screen, and its picture comes back (pausing itself first: %s)",
  async (pausesItself) => {
    const { video, onScreen } = app.device
    await app.play('film', 50)
    if (pausesItself) await together(video.pause())
    await together(onScreen.set(false))
    expect([video.status.playing, audio.source.uri, audio.status]).toMatchObject([
      false,
      at('film.mp4'),
      { playing: true, positionSec: 50 }
    ])
    await audio.playFor(10)
    await together(onScreen.set(true))
    expect([audio.status.playing, video.status]).toMatchObject([false, { playing: true, positionSec: 60 }])
  }
)

test('a paused video stays silent off screen', async () => {
  await app.play('film')
  await together(playback.pause())
  await together(app.device.onScreen.set(false))
  expect([audio.source, playback.get().state]).toEqual([null, 'paused'])
})

test.each([true, false])('a buffering player that gives playing as %s is waiting, and can be paused', async (playing) => {
  await app.play('one')
  await fromPlayer({ playing, buffering: true })
  expect(playback.get().state).toBe('waiting')
  await together(playback.pause())
  expect(playback.get().state).toBe('paused')
})

test("a late status of the audio player is not taken for the video's", async () => {
  await app.play('one', 200)
  await app.play('film')
  await audio.finish()
  expect(playback.get()).toMatchObject({ itemId: await app.id('film'), state: 'playing', positionSec: 0 })
  expect(await app.item('one')).toMatchObject({ playPositionSec: 200, played: false })
})

test('each show remembers its speed, within 0.5 and 2', async () => {
  const slowShow = await app.subscribe([episode('slow')], { url: at('slow.xml') })
  await app.subscribe([episode('plain')], { url: at('plain.xml') })
  await playback.setSpeed(app.feedId, 3)
  await playback.setSpeed(slowShow, 0.1)
  app = await app.restart()
  const rates = []
  for (const guid of ['one', 'plain', 'slow']) await app.play(guid).then(() => rates.push(app.device.audio.rate))
  await app.play('film')
  expect([...rates, app.device.video.rate]).toEqual([2, 1, 0.5, 2])
})
