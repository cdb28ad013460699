import { createHttp } from '@/src/core/http/client'
import { LIMITS, MEGABYTE } from '@/src/utils/limits'
import { HOUR, SECOND } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { createFakeDevice } from '../fakes/device'
import { holdAnswer, numbered, problemWith } from '../feeds/helpers'
import { describeOnNodeAndPhone } from '../utils/phoneGlobals'

const at = (path) => `https://site.example/${path}`

let device, http
beforeEach(() => {
  device = createFakeDevice()
  http = createHttp(device)
})

const get = (path, options) => http.get(at(path), { limitMb: 1, ...options })

test('the limits are the stated ones', () => {
  expect(LIMITS).toMatchObject({ feedMb: 50, opmlMb: 10, pageMb: 5, imageMb: 15, imagesPerArticle: 200, redirects: 10, silenceSec: 20 })
})

describeOnNodeAndPhone(() => {
  test('ten redirects are followed, and an eleventh is not', async () => {
    numbered(11, (hop) => device.web.serve(at(hop), { status: 301, headers: { location: `/${hop + 1}` } }))
    device.web.serve(at(11), 'here')
    expect(await get(1)).toMatchObject({ url: at(11), permanentUrl: at(11) })
    expect(await problemWith(get(0))).toEqual({ code: 'tooManyRedirects', value: 10 })
  })

  test.each([{}, { location: 'file:///notes.txt' }])(
    "a redirect with the headers %j is the site's fault, and is not followed",
    async (headers) => {
      device.web.serve(at('a'), { status: 302, headers })
      expect(await problemWith(get('a'))).toEqual({ code: 'status', value: 302 })
      expect(device.web.requests).toHaveLength(1)
    }
  )

  test('a body of exactly the limit is read, and one byte more is refused', async () => {
    device.web.serve(at('fits'), new Uint8Array(MEGABYTE))
    device.web.serve(at('over'), new Uint8Array(MEGABYTE + 1))
    expect((await get('fits')).bytes).toHaveLength(MEGABYTE)
    expect(await problemWith(get('over'))).toEqual({ code: 'tooLarge', value: 1 })
  })

  test('the charset comes from the content type', async () => {
    device.web.serve(at('a'), { headers: { 'content-type': 'text/xml; Charset="windows-1251"' } })
    expect((await get('a')).charset).toBe('windows-1251')
  })

  test('a 304 that was not asked for is an error', async () => {
    device.web.serve(at('a'), { status: 304 })
    expect(await problemWith(get('a'))).toEqual({ code: 'status', value: 304 })
  })

  test('calling a request off ends it even though the system never does', async () => {
    holdAnswer({ device }, at('a'))
    const controller = new AbortController()
    const problem = problemWith(get('a', { signal: controller.signal }))
    await settle()
    controller.abort()
    expect(await problem).toEqual({ code: 'unreachable' })
    expect(device.web.requests[0].signal.aborted).toBe(true)
  })

  test("waiting for a host's turn does not count as silence", async () => {
    holdAnswer({ device }, at('slow'))
    device.web.serve(at('quick'), 'here')
    const outcomes = Promise.all(['slow', 'slow', 'quick'].map((path) => problemWith(get(path))))
    await device.clock.advance(20 * SECOND - 1)
    expect(device.web.requests).toHaveLength(2)
    await device.clock.advance(20 * SECOND + 1)
    expect(await outcomes).toEqual([{ code: 'timeout', value: 20 }, { code: 'timeout', value: 20 }, 'no failure'])
  })

  test('the time that the app was suspended does not count as silence', async () => {
    const answer = holdAnswer({ device }, at('a'))
    const problem = problemWith(get('a'))
    await settle()
    device.clock.jump(HOUR)
    await device.clock.advance(SECOND)
    await answer('here')
    expect(await problem).toBe('no failure')
  })

  test('setting the clock back does not put off the timeout', async () => {
    let setBack = 0
    http = createHttp({ ...device, clock: { ...device.clock, now: () => device.clock.now() - setBack } })
    holdAnswer({ device }, at('a'))
    const problem = problemWith(get('a'))
    await settle()
    setBack = HOUR
    expect(await Promise.race([problem, device.clock.advance(60 * SECOND)])).toEqual({ code: 'timeout', value: 20 })
  })
})
