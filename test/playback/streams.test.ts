import { MINUTE, SECOND } from '@/src/utils/time'

import { at, episode, launchWith } from '../support/offline'

let app, audio, clock, playback
beforeEach(async () => {
  app = await launchWith([episode('one', { duration: 600 }), episode('two')], { deleteWhenPlayed: true })
  ;({ audio, clock } = app.device)
  playback = app.playback
  await app.enqueue('one', 'two')
})

async function expectStoppedAt(positionSec, code) {
  expect(playback.get()).toMatchObject({ itemId: await app.id('one'), state: 'failed', positionSec, problem: { code } })
  expect(await app.item('one')).toMatchObject({ playPositionSec: positionSec, durationSec: 600, played: false })
  expect([audio.status.playing, await app.upNext()]).toEqual([false, ['one', 'two']])
}

const expectPlayingAt = (positionSec) =>
  expect([playback.get().state, audio.status]).toMatchObject(['playing', { playing: true, positionSec }])

describe.each([
  ['never answers', async () => ((audio.loadsAtOnce = false), app.play('one', 120))],
  ['goes silent', () => app.play('one', 118).then(() => audio.playFor(2).then(() => (audio.loadsAtOnce = false)))]
])('a host that %s', (_, hang) => {
  beforeEach(hang)

  test('is asked again, and after 20 seconds the player says why', async () => {
    await clock.advance(19 * SECOND)
    expect([playback.get().state, audio.loads.length]).toEqual(['waiting', 2])
    await clock.advance(SECOND)
    await expectStoppedAt(120, 'timeout')
  })

  test.each([
    ['Retry is tapped', () => app.play('one')],
    ["a headset's Play is pressed", () => audio.press('play')],
    ['the network returns', () => app.connect('offline').then(() => app.connect('cellular'))],
    ['a download completes', () => app.download('one')],
    ['the host comes back unannounced', () => clock.advance(20 * SECOND)]
  ])('goes on when %s', async (_, mend) => {
    await clock.advance(20 * SECOND)
    audio.loadsAtOnce = true
    await mend()
    await audio.playFor(1)
    expectPlayingAt(121)
  })

  test('gets a new request from Pause and Play', async () => {
    await clock.advance(4 * SECOND)
    await playback.pause()
    await app.play('one')
    expect(audio.loads).toHaveLength(2)
  })

  test.each([
    ['ten minutes have passed', () => clock.advance(10 * MINUTE)],
    ['they have passed with no timers', () => clock.jump(10 * MINUTE)],
    ['the listener has paused', () => audio.press('pause')]
  ])('does not start again by itself once %s', async (_, giveUp) => {
    await clock.advance(20 * SECOND)
    await giveUp()
    audio.loadsAtOnce = true
    await app.connect('cellular')
    await app.connect('wifi')
    await app.download('one')
    await clock.advance(MINUTE)
    expect([audio.status.playing, await app.position('one')]).toEqual([false, 120])
  })
})

test.each([
  ['fails', () => audio.fail()],
  ['is cut off', () => audio.finish(audio.status.positionSec)]
])('a stream that %s is connected again each time, with no timer', async (_, breakStream) => {
  await app.play('one', 300)
  for (const positionSec of [302, 304, 306]) {
    await audio.playFor(2)
    await breakStream()
    expectPlayingAt(positionSec)
  }
})

test.each([
  [{ status: 404 }, 'status', 0],
  [{ status: 401 }, 'needsLogin', 0],
  [{ status: 502 }, 'status', 20],
  [{ headers: { 'content-type': 'text/html' }, body: '<p>Sign in' }, 'wrongFileType', 20],
  ['noise', 'unplayable', 20]
])('a host that answers %j is reported as %s after %i seconds', async (answer, code, seconds) => {
  audio.refused.add(at('one.mp3'))
  app.device.web.serve(at('one.mp3'), answer)
  await app.play('one', 59)
  await clock.advance(seconds * SECOND)
  await expectStoppedAt(59, code)
})

test('a stream that breaks while it is paused stays quietly paused', async () => {
  await app.play('one', 59)
  await playback.pause()
  await audio.fail()
  await clock.advance(MINUTE)
  expect([playback.get().state, audio.loads.length]).toEqual(['paused', 1])
})

test('a player that connects again and claims to play, with no sound, does not put the report off', async () => {
  await app.play('one', 118)
  await audio.playFor(2)
  await clock.advance(20 * SECOND)
  expect(audio.loads).toHaveLength(2)
  await expectStoppedAt(120, 'timeout')
})

test('an episode that the app was closed at the very end of plays its last second', async () => {
  await app.play('one')
  audio.report({ positionSec: 600 })
  await clock.advance(0)
  app = await app.restart()
  await app.play('one')
  expect([app.playback.get(), app.reported]).toMatchObject([{ state: 'playing', positionSec: 599 }, []])
})

test('a clock that is put forward is not taken for silence', async () => {
  await app.play('one')
  clock.jump(60 * MINUTE)
  await clock.advance(0)
  await audio.playFor(1)
  expect([playback.get().state, audio.loads.length]).toEqual(['playing', 1])
})

describe('a stream without a length', () => {
  beforeEach(async () => {
    audio.fileDurationSec = 0
    await app.play('one')
    await audio.playFor(24)
  })

  test('that closes early is stopped in place, and its length is not stored', async () => {
    audio.report({ durationSec: 24 })
    await audio.finish(24)
    await audio.finish(24)
    await expectStoppedAt(24, 'endedEarly')
  })

  test('keeps its place when it can only start again from the beginning', async () => {
    audio.seek = async () => {}
    await audio.finish(24)
    await audio.playFor(3)
    await expectStoppedAt(24, 'unseekable')
  })

  test("is finished near the feed's length", async () => {
    await audio.finish(560)
    expect((await app.item('one')).played).toBe(true)
  })
})

test.each([
  ['was heard', () => app.play('one', 59).then(playback.close)],
  ['came with a backup', async () => playback.seek(await app.item('one'), 59)]
])("a host's short notice is not taken for an episode whose place %s", async (_, leavePlace) => {
  await leavePlace()
  audio.fileDurationSec = 8
  await app.play('one')
  await expectStoppedAt(59, 'endedEarly')
  audio.fileDurationSec = 600
  await app.play('one')
  expectPlayingAt(59)
})

test('a file that ends at a tenth of its length is kept, and Retry streams the rest', async () => {
  await app.download('one')
  await app.play('one')
  await audio.finish(60)
  await audio.finish(60)
  await expectStoppedAt(60, 'endedEarly')
  expect(await app.inState('cached')).toEqual(['one'])
  await app.play('one')
  expect(audio.source.uri).toBe(at('one.mp3'))
  expectPlayingAt(60)
})

describe('in place of an episode that was never loaded, a short notice', () => {
  async function hearNotice() {
    audio.fileDurationSec = 30
    await app.play('one')
    await audio.playFor(29)
    await audio.finish()
  }

  test.each([
    ['as a stream', () => {}],
    ['as a download', () => app.download('one')]
  ])('is heard %s, and leaves the episode untouched', async (_, prepare) => {
    await prepare()
    await hearNotice()
    await expectStoppedAt(0, 'endedEarly')
    audio.fileDurationSec = 600
    await app.play('one')
    expectPlayingAt(0)
    expect(audio.source.uri).toBe(at('one.mp3'))
    await audio.finish()
    expect((await app.item('one')).played).toBe(true)
  })

  test('is known by the size alone, where the feed states no length', async () => {
    await app.publish([episode('one', { bytes: 30_000_000 }), episode('two')])
    await hearNotice()
    expect([playback.get().problem, await app.item('one')]).toMatchObject([{ code: 'endedEarly' }, { played: false, durationSec: null }])
  })
})

test.each([
  ['is too long for a notice', 130, { duration: 3600 }],
  ['has the size that its feed states', 30, { duration: 30_000, bytes: 480_000 }],
  ['is not much shorter than its feed says', 30, { duration: 90 }],
  ['has no stated length or size', 30, {}]
])('a short file that %s is the whole episode', async (_, fileSec, stated) => {
  await app.publish([episode('one', stated), episode('two')])
  audio.fileDurationSec = fileSec
  await app.play('one')
  await audio.finish()
  expect(await app.item('one')).toMatchObject({ played: true, durationSec: fileSec })
})

test('offline, a paused stream goes on for as long as it has sound in store', async () => {
  await app.play('one')
  await playback.pause()
  await app.connect('offline')
  await app.play('one')
  await audio.playFor(30)
  expectPlayingAt(30)
  await clock.advance(20 * SECOND)
  await expectStoppedAt(30, 'offline')
})

describe('an episode behind a login', () => {
  const forMembers = (answer) => (request) => (request.headers.Authorization === `Basic ${btoa('ada:secret')}` ? answer : { status: 401 })
  const loaded = () => audio.loads.map(({ uri }) => uri)
  beforeEach(() => app.logins.save(app.feedId, { origin: 'https://site.example', username: 'ada', password: 'secret' }))
  afterEach(() => expect(JSON.stringify(audio.loads)).not.toMatch(/Authorization|secret/))

  test('is streamed when its host serves it to anyone', async () => {
    app.device.web.serve(at('one.mp3'), 'ID3')
    await app.play('one')
    expect(loaded()).toEqual([at('one.mp3')])
  })

  test('is streamed from another host that it leads to', async () => {
    app.device.web.serve(at('one.mp3'), forMembers({ status: 302, headers: { location: 'https://cdn.example/signed.mp3' } }))
    app.device.web.serve('https://cdn.example/signed.mp3', 'ID3')
    await app.play('one')
    expect(loaded()).toEqual(['https://cdn.example/signed.mp3'])
  })

  test('is otherwise downloaded, and then plays', async () => {
    app.device.web.serve(at('one.mp3'), forMembers('ID3'))
    await app.play('one')
    expect([playback.get().state, loaded()]).toEqual(['playing', [expect.stringMatching(/^file:/)]])
  })

  test.each([
    ['is waited for', 'wifi', ['two'], 'two'],
    ['is passed over when downloads have to wait', 'cellular', [], 'open']
  ])('in Up next %s, and fetches no other', async (_, connection, fetched, playing) => {
    await app.publish(app.offer([episode('three'), episode('open', { audio: 'https://cdn.example/open.mp3' })]))
    app.device.web.serve(at('one.mp3'), 'ID3')
    for (const name of ['two.mp3', 'three.mp3']) app.device.web.serve(at(name), forMembers('ID3'))
    await app.connect(connection)
    await app.enqueue('three', 'open')
    await app.play('one')
    await audio.finish()
    expect(playback.get()).toMatchObject({ itemId: await app.id(playing), state: 'playing' })
    expect([await app.inState('cached'), await app.inState('queued')]).toEqual([fetched, []])
  })
})
