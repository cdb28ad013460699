import { indexAt } from '@/src/utils/listening'
import { SECOND } from '@/src/utils/time'

import { at, episode, expectStorageInOrder, launchWith } from '../support/offline'

const LINKS = `<podcast:chapters url="${at('chapters')}"/><podcast:transcript url="${at('transcript')}" type="text/vtt"/>`
const IN_FEED = '<psc:chapters xmlns:psc="http://podlove.org/simple-chapters"><psc:chapter start="00:10" title="Hello"/></psc:chapters>'

let app
beforeEach(async () => {
  app = await launchWith([episode('one', { more: LINKS + IN_FEED })])
})
afterEach(() => expectStorageInOrder(app))

const guide = async () => app.extras.load(await app.item('one'))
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

test('a position belongs to the last entry that has begun, even when a seek lands a hair early', () => {
  const entries = [{ startSec: 10 }, { startSec: 60 }]
  expect([0, 10, 59, 59.95, 900].map((position) => indexAt(entries, position))).toEqual([-1, 0, 0, 1, 1])
})
