import { getGuide } from '@/src/core/db/guides'
import { indexAt } from '@/src/utils/listening'
import { SECOND } from '@/src/utils/time'

import { mp3WithChapters, mp4WithChapters } from '../support/mediaFiles'
import { at, episode, expectStorageInOrder, launchWith } from '../support/offline'

const LINKS = `<podcast:chapters url="${at('chapters')}"/><podcast:transcript url="${at('transcript')}" type="text/vtt"/>`
const IN_FEED = '<psc:chapters xmlns:psc="http://podlove.org/simple-chapters"><psc:chapter start="00:10" title="Hello"/></psc:chapters>'

let app
beforeEach(async () => {
  app = await launchWith([episode('one', { more: LINKS + IN_FEED })])
})
afterEach(() => expectStorageInOrder(app))

const stored = async (guid = 'one') => getGuide(app.db, await app.id(guid))
const guide = async (guid = 'one', isHeard = false) => app.extras.load(await app.item(guid), isHeard).then(() => stored(guid))
const chaptersFile = (title) => JSON.stringify({ chapters: [{ startTime: 60, title }] })
const serveBoth = (answer) => ['chapters', 'transcript'].forEach((name) => app.device.web.serve(at(name), answer))

test('chapters and the transcript come with the download, and a search plays what was said offline', async () => {
  app.device.web.serve(at('chapters'), JSON.stringify({ chapters: [{ startTime: 60, title: 'Tides' }] }))
  app.device.web.serve(at('transcript'), 'WEBVTT\n\n00:01.000 --> 00:03.000\nWelcome.\n\n01:15.000 --> 01:19.000\nA curlew calls.')
  await app.download('one')
  await app.connect('offline')
  expect(await guide()).toEqual({
    chapters: [{ startSec: 60, title: 'Tides' }],
    cues: [
      { startSec: 1, text: 'Welcome.' },
      { startSec: 75, text: 'A curlew calls.' }
    ]
  })
  const [hit] = await app.search('curlew')
  await app.play(hit.guid, hit.excerpt.spokenAtSec)
  expect(app.device.audio.status).toMatchObject({ playing: true, positionSec: 75 })
})

test.each([
  ['missing', { status: 404 }],
  ['cut short', '{"chapters": [{"startT'],
  ['a web page', '<html><body>Sign in</body></html>'],
  ['too large', { headers: { 'content-length': '9000000' }, body: '' }]
])("files that are %s stop neither playback nor the download, and the feed's chapters stand", async (_, answer) => {
  serveBoth(answer)
  await app.play('one')
  await app.download('one')
  expect(await guide()).toEqual({ chapters: [{ startSec: 10, title: 'Hello' }], cues: [] })
  expect([app.playback.get().state, await app.inState('incomplete')]).toEqual(['playing', ['one']])
})

test('files that never arrive are reported missing, and the episode is there', async () => {
  serveBoth(() => new Promise(() => {}))
  await app.download('one')
  await app.device.clock.advance(40 * SECOND)
  expect(await app.summary('one')).toMatchObject({ cachedState: 'incomplete', hasMedia: true })
})

test('leaving Wi-Fi calls off the requests for them', async () => {
  serveBoth(() => new Promise(() => {}))
  await app.download('one')
  await app.connect('cellular')
  expect(app.device.web.requests.filter(({ url }) => !/\.(xml|mp3)$/.test(url)).map(({ signal }) => signal.aborted)).toEqual([true, true])
  expect((await app.item('one')).cachedState).toBe('queued')
})

test('what is said in a streamed episode can be searched for, though the Player was never opened', async () => {
  app.device.web.serve(at('transcript'), 'WEBVTT\n\n01:15.000 --> 01:19.000\nA curlew calls.')
  await app.play('one')
  await app.device.audio.playFor(2)
  expect(await app.search('curlew')).toMatchObject([{ excerpt: { spokenAtSec: 75 } }])
})

test('a transcript without times is searched, and offers no moment to play from', async () => {
  app.device.web.serve(at('transcript'), 'Welcome back.\nA curlew calls.')
  await guide()
  expect(await app.search('curlew')).toMatchObject([{ excerpt: { spokenAtSec: null } }])
})

test('chapters do not wait for a transcript that hangs, however often they are asked for', async () => {
  app.device.web.serve(at('transcript'), () => new Promise(() => {}))
  void guide()
  void guide()
  await app.play('one')
  app.device.web.serve(at('chapters'), chaptersFile('Tides'))
  await app.device.audio.playFor(1)
  expect((await stored()).chapters).toMatchObject([{ title: 'Tides' }])
})

test('chapters at a new address replace the old, which stand until those can be had', async () => {
  app.device.web.serve(at('chapters'), chaptersFile('Draft'))
  await guide()
  await app.publish(app.offer([episode('one', { more: `<podcast:chapters url="${at('revised')}"/>` })]))
  expect((await guide()).chapters).toMatchObject([{ title: 'Draft' }])
  app.device.web.serve(at('revised'), chaptersFile('Final'))
  expect((await guide()).chapters).toMatchObject([{ title: 'Final' }])
})

describe('chapters inside the file', () => {
  const FILE = mp4WithChapters({ Ebb: 0, Flow: 90 }, 3_000_000)
  const titles = async (isHeard) => (await guide('bare', isHeard)).chapters.map(({ title }) => title)
  let sentBytes

  function partOf({ headers }) {
    const [start, end] = headers.Range.match(/\d+/g).map(Number)
    sentBytes += end - start + 1
    return { status: 206, headers: { 'content-range': `bytes ${start}-${end}/${FILE.length}` }, body: FILE.subarray(start, end + 1) }
  }

  beforeEach(async () => {
    sentBytes = 0
    await app.publish(app.offer([episode('bare')]))
    app.device.web.serve(at('bare.mp3'), partOf)
  })

  test('are read once from a small part of a stream, and only when it is played', async () => {
    expect([await titles(false), sentBytes]).toEqual([[], 0])
    expect(await titles(true)).toEqual(['Ebb', 'Flow'])
    await titles(true)
    expect(sentBytes).toBeLessThan(100_000)
  })

  test('are read from the front of a stream whose host serves no parts', async () => {
    const body = mp3WithChapters({ Ebb: 0, Flow: 90 })
    app.device.web.serve(at('bare.mp3'), { headers: { 'content-length': body.length }, body })
    expect(await titles(true)).toEqual(['Ebb', 'Flow'])
  })

  test("are read from a download offline, and replace the stream's", async () => {
    await titles(true)
    app.device.downloader.complete(at('bare.mp3'), mp3WithChapters({ Advert: 0, Ebb: 30 }))
    await app.download('bare')
    await app.connect('offline')
    expect(await titles(false)).toEqual(['Advert', 'Ebb'])
  })

  test.each([
    ['breaks off', (request) => (request.headers.Range.startsWith('bytes=0-') ? partOf(request) : { status: 500 })],
    ['would send too much before them', mp4WithChapters({ Ebb: 0, Flow: 90 }, 6_000_000)]
  ])('are looked for again after a host that %s', async (_, answer) => {
    app.device.web.serve(at('bare.mp3'), answer)
    expect(await titles(true)).toEqual([])
    app.device.web.serve(at('bare.mp3'), partOf)
    expect(await titles(true)).toEqual(['Ebb', 'Flow'])
  })
})

test('a position belongs to the last entry that has begun, even when a seek lands a hair early', () => {
  const entries = [{ startSec: 10 }, { startSec: 60 }]
  expect([0, 10, 59, 59.95, 900].map((position) => indexAt(entries, position))).toEqual([-1, 0, 0, 1, 1])
})
