import { Readable } from 'node:stream'
import { gzipSync } from 'node:zlib'

import { MEGABYTE } from '@/src/utils/limits'
import { MINUTE, SECOND } from '@/src/utils/time'

import { createFakeClock } from '../fakes/clock'
import { createFakeDevice } from '../fakes/device'
import { stories } from '../feeds/helpers'
import { rss } from '../support/samples'
import { describeOnNodeAndPhone } from '../utils/phoneGlobals'
import { send, startServer } from './server'

const NEWER = rss(stories('b', 'a'))
const sendNewer = send(200, { etag: '"2"' }, NEWER)

describeOnNodeAndPhone(() => {
  let startApp, app, site, elsewhere, id, url, onHeaders

  beforeAll(() => {
    // ky looks at the globals as it loads.
    jest.resetModules()
    ;({ startApp } = jest.requireActual('../support/app'))
  })

  beforeEach(async () => {
    ;[site, elsewhere] = await Promise.all([startServer(), startServer()])
    const fetchOnce = ({ url, headers, signal }) =>
      fetch(url, { headers: [...headers], signal, redirect: 'manual' }).finally(() => onHeaders?.())
    // These servers give the real time, which would overrule a clock that is far from it.
    app = await startApp(createFakeDevice({ fetch: fetchOnce, clock: createFakeClock(Date.now()) }))
    url = `${site.origin}/feed`
    site.serve('/feed', send(200, { etag: '"1"' }, rss(stories('a'))))
    id = await app.subscriptions.subscribe(await app.subscriptions.preview(url))
    site.requests.length = 0
  })

  afterEach(() => [site, elsewhere].forEach(({ stop }) => stop()))

  async function refreshWith(handler) {
    site.serve('/feed', handler)
    await app.scheduler.refresh({ kind: 'all' })
    const { url, etag, lastError, failures } = await app.feed(id)
    return { url, etag, lastError, failures, titles: await app.titles() }
  }

  const unchanged = () => ({ url, etag: '"1"', lastError: null, failures: 0, titles: ['Story a'] })
  const updated = () => ({ ...unchanged(), etag: '"2"', titles: ['Story b', 'Story a'] })
  const failed = (code, value) => ({ ...unchanged(), lastError: { code, value }, failures: 1 })

  test('a 304 changes nothing', async () => {
    expect(await refreshWith(send(304))).toEqual(unchanged())
    expect(site.requests).toMatchObject([{ headers: { 'if-none-match': '"1"', 'user-agent': 'Haversack/2.0' } }])
  })

  test.each([
    [301, '/moved'],
    [302, '/feed']
  ])('after a %i the stored address is %s', async (status, path) => {
    site.serve('/moved', sendNewer)
    expect(await refreshWith(send(status, { location: 'moved' }))).toEqual({ ...updated(), url: site.origin + path })
  })

  test('a redirect loop is left after 10 redirects', async () => {
    site.serve('/back', send(302, { location: '/feed' }))
    expect(await refreshWith(send(301, { location: '/back' }))).toEqual(failed('tooManyRedirects', 10))
    expect(site.requests).toHaveLength(11)
  })

  test('a 401 asks for a login, which a redirect to another origin does not get', async () => {
    elsewhere.serve('/feed', sendNewer)
    const guarded = (response, { headers }) => send(headers.authorization ? 302 : 401, { location: `${elsewhere.origin}/feed` })(response)
    expect(await refreshWith(guarded)).toEqual(failed('needsLogin', 401))
    await app.subscriptions.reconnect(id, url, { username: 'me', password: 'secret', origin: site.origin })
    expect(await refreshWith(guarded)).toEqual(updated())
    expect(site.requests.at(-1).headers.authorization).toBe('Basic bWU6c2VjcmV0')
    expect(elsewhere.requests.map(({ headers }) => 'authorization' in headers)).toEqual([false, false])
  })

  test('after a 429 the server is left alone for as long as it asks', async () => {
    expect(await refreshWith(send(429, { 'retry-after': '120' }))).toEqual(failed('busy', 429))
    expect(await refreshWith(sendNewer)).toEqual(failed('busy', 429))
    app.device.clock.jump(2 * MINUTE)
    expect(await refreshWith(sendNewer)).toEqual(updated())
    expect(site.requests).toHaveLength(2)
  })

  test('a gzipped feed is read', async () => {
    expect(await refreshWith(send(200, { etag: '"2"', 'content-encoding': 'gzip' }, gzipSync(NEWER)))).toEqual(updated())
  })

  test('the size limit counts a gzipped feed as unpacked', async () => {
    const packed = gzipSync(Buffer.alloc(51 * MEGABYTE, ' '))
    expect(await refreshWith(send(200, { 'content-encoding': 'gzip' }, packed))).toEqual(failed('tooLarge', 50))
  })

  test('a stalled body times out, and its connection is closed', async () => {
    const begun = new Promise((resolve) => (onHeaders = resolve))
    const outcome = refreshWith((response) => response.writeHead(200, { etag: '"2"' }).write(NEWER.slice(0, -30)))
    await begun
    while (app.scheduler.refreshProgress.get()) await app.device.clock.advance(20 * SECOND)
    expect(await outcome).toEqual(failed('timeout', 20))
    await site.requests[0].closed
  })

  test('a connection that drops inside the body is an error', async () => {
    const drop = (response) => {
      onHeaders = () => response.destroy()
      response.writeHead(200, { etag: '"2"' }).write(NEWER.slice(0, -30))
    }
    expect(await refreshWith(drop)).toEqual(failed('cutShort'))
  })

  test('a body that ends cleanly before the feed does is an error', async () => {
    expect(await refreshWith(send(200, { etag: '"2"' }, NEWER.slice(0, -30)))).toEqual(failed('cutShort'))
  })

  test('an endless body is left at 50 MB, and its connection is closed', async () => {
    const endless = new Readable({ read: () => endless.push(Buffer.alloc(MEGABYTE, ' ')) })
    expect(await refreshWith((response) => endless.pipe(response))).toEqual(failed('tooLarge', 50))
    await site.requests[0].closed
  })
})
