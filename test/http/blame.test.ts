import { createHttp, retryWithoutBlame } from '@/src/core/http/client'
import { Failure } from '@/src/utils/failure'
import { DAY, HOUR, MINUTE, SECOND } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { createFakeDevice } from '../fakes/device'
import { problemWith } from '../feeds/helpers'

const FILE = 'https://media.example/1.mp3'
const FEEDS = ['a', 'b', 'c', 'd', 'e'].map((name) => `https://${name}.example/feed?token=1`)

let device, web, clock, http, working
beforeEach(() => {
  device = createFakeDevice()
  ;({ web, clock } = device)
  working = FEEDS
  http = createHttp(device, { workingAddresses: async () => working, retryAfter: { saved: [], save: async () => {} } })
  FEEDS.forEach((url) => web.serve(url, '<rss/>'))
})

const get = (url = FILE) => problemWith(http.get(url, { limitMb: 1 }))
const drop = () => Promise.reject(new Failure('unreachable'))

describe.each([
  ['stream', (meanwhile) => (web.serve(FILE, () => (meanwhile(), drop())), http.stream(FILE, {}, async () => {}))],
  ['supervise', (meanwhile) => http.supervise(FILE, new AbortController().signal, () => (meanwhile(), drop()))]
])('a broken transfer under %s', (_, transfer) => {
  test.each([
    ['the signal is lost', () => device.network.set('offline'), 'offline'],
    ['the internet is gone', () => (web.internet = 'none'), 'offline'],
    ['the network changes', () => device.network.set('cellular'), 'interrupted'],
    ['the app leaves the screen', () => device.onScreen.set(false), 'interrupted'],
    ['a background run is suspended', () => clock.jump(HOUR), 'interrupted']
  ])('costs nothing when %s', async (_, meanwhile, code) => {
    const error = await transfer(meanwhile).catch((error) => error)
    expect([error.problem.code, retryWithoutBlame(error)]).toEqual([code, 0])
  })

  test('is blamed on its site once another has answered, which is told nothing private', async () => {
    expect(await transfer(() => {}).catch(retryWithoutBlame)).toBeNull()
    expect(web.probes).toEqual(['https://a.example/'])
  })
})

test('failures side by side share one round of probes', async () => {
  web.internet = 'none'
  expect(await Promise.all(FEEDS.map((url) => get(url)))).toEqual(FEEDS.map(() => ({ code: 'offline' })))
  expect(web.probes).toHaveLength(3)
})

test('a few dead sites cannot keep the app offline', async () => {
  FEEDS.slice(0, 4).forEach(web.remove)
  await get()
  expect(http.network.get()).toBe('offline')
  await clock.advance(MINUTE)
  expect(http.network.get()).toBe('wifi')
})

test('a request is still sent while there seems to be no internet, and its answer ends that', async () => {
  web.internet = 'none'
  await get()
  web.internet = 'working'
  expect(await get(FEEDS[0])).toBe('no failure')
  expect(http.network.get()).toBe('wifi')
})

test.each([
  [false, 'offline'],
  [true, 'unreachable']
])('with only a home server to ask, the system’s own test (%s) decides', async (seesInternet, code) => {
  working = ['https://192.168.1.4/feed']
  web.serve(working[0], '<rss/>')
  device.systemSeesInternet.set(seesInternet)
  expect(await get()).toEqual({ code })
})

test('a working network that fails the system’s own test is not taken for offline', async () => {
  device.systemSeesInternet.set(false)
  expect(await get()).toEqual({ code: 'unreachable' })
  expect(http.network.get()).toBe('wifi')
})

test('a loss of network that is long over refuses no request', async () => {
  device.network.set('offline')
  device.network.check = async () => device.network.set('wifi')
  expect(await get(FEEDS[0])).toBe('no failure')
})

test('a document that suspension killed is asked for again at once', async () => {
  web.serve(FILE, () => (web.requests.length === 1 ? (clock.jump(HOUR), drop()) : 'here'))
  expect(await get()).toBe('no failure')
})

test('a reply that the system missed is asked for once more', async () => {
  web.serve(FILE, () => (web.requests.length === 1 ? new Promise(() => {}) : { status: 304 }))
  const reply = http.get(FILE, { limitMb: 1, validators: { etag: '"1"', lastModified: null } })
  await clock.advance(20 * SECOND)
  expect((await reply).notModified).toBe(true)
})

test('a request that is called off asks no other site', async () => {
  web.serve(FILE, () => new Promise(() => {}))
  const controller = new AbortController()
  const problem = problemWith(http.get(FILE, { limitMb: 1, signal: controller.signal }))
  await settle()
  controller.abort()
  await problem
  expect(web.probes).toEqual([])
})

test.each([
  [429, {}, 10 * MINUTE],
  [503, { 'retry-after': '90' }, 90 * SECOND],
  [429, { 'retry-after': 'Mon, 02 Mar 2020 11:00:00 GMT', date: 'Mon, 02 Mar 2020 10:00:00 GMT' }, HOUR]
])('after a %i with %j every transfer from the host waits, at no cost', async (status, headers, wait) => {
  web.serve(FILE, { status, headers })
  expect(await get()).toEqual({ code: 'busy', value: status })
  expect(await http.stream(FILE, {}, async () => {}).catch(retryWithoutBlame)).toBe(clock.now() + wait)
  expect(await http.supervise(FILE, new AbortController().signal, drop).catch(retryWithoutBlame)).toBe(clock.now() + wait)
  expect(web.requests).toHaveLength(1)
})

test('a wait that was noted while the clock was ahead ends once it is put right', async () => {
  web.serve(FILE, { status: 429 })
  await get()
  clock.jump(-365 * DAY)
  expect(http.retryAfter(FILE)).toBeNull()
})

test('a server’s time is passed on, with what a cache has added', async () => {
  const times = []
  http.onServerTime(({ time }) => times.push(time))
  web.serve(FILE, { headers: { date: 'Mon, 02 Mar 2020 10:00:00 GMT', age: '60' } })
  await get()
  expect(times).toEqual([Date.UTC(2020, 2, 2, 10, 1)])
})
