import { createHttp } from '@/src/core/http/client'

import { createFakeDevice } from '../fakes/device'
import { describeOnNodeAndPhone } from '../utils/phoneGlobals'

const FEED = 'https://www.journal.example/feed'
const GATE = 'https://id.journal.example/transit'

let web, http
beforeEach(() => {
  const device = createFakeDevice()
  ;({ web } = device)
  http = createHttp(device)
})

const get = (url = FEED) => http.get(url, { limitMb: 1 })
const redirect = (status, location, cookies) => ({ status, headers: { location, ...(cookies && { 'set-cookie': cookies }) } })
const cookiesSent = () => web.requests.splice(0).map(({ headers }) => headers.Cookie)

describeOnNodeAndPhone(() => {
  test.each([301, 302])('a %i through an address that sets a cookie, and back, loads and moves nothing', async (status) => {
    web.serve(FEED, ({ headers }) => (headers.Cookie ? 'here' : redirect(status, GATE)))
    web.serve(GATE, redirect(302, FEED, 'a=1; Domain=journal.example; Expires=Wed, 21 Oct 2099 07:28:00 GMT, b=2; Domain=journal.example'))
    for (let time = 0; time < 2; time++) {
      expect(await get()).toMatchObject({ url: FEED, permanentUrl: FEED })
      expect(cookiesSent()).toEqual([undefined, undefined, 'a=1; b=2'])
    }
  })

  test.each([
    ['a=1', 'https://other.example/'],
    ['a=1', GATE],
    ['a=1; Domain=other.example', 'https://other.example/'],
    ['a=1; Domain=example', 'https://other.example/'],
    ['a=1; Secure', 'http://www.journal.example/plain'],
    ['a=1; Path=/members', 'https://www.journal.example/open'],
    ['a=café', 'https://www.journal.example/open']
  ])('the cookie %s is not sent to %s', async (cookie, location) => {
    web.serve(FEED, redirect(302, location, cookie))
    web.serve(location, 'here')
    await get()
    expect(cookiesSent()).toEqual([undefined, undefined])
  })

  test('a permanent redirect down to http is followed but is not the new address, unless it leads up again', async () => {
    web.serve(`${FEED}?token=1`, redirect(301, 'http://new.example/?token=1'))
    web.serve('http://new.example/?token=1', 'here')
    expect((await get(`${FEED}?token=1`)).permanentUrl).toBe(`${FEED}?token=1`)
    web.serve('http://new.example/?token=1', redirect(301, 'https://new.example/?token=1'))
    web.serve('https://new.example/?token=1', 'here')
    expect((await get(`${FEED}?token=1`)).permanentUrl).toBe('https://new.example/?token=1')
  })
})
