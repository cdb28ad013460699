import { fetch } from 'expo/fetch'
import { Platform } from 'react-native'

import { nativeRequest } from '@/src/device/nativeRequest'

// Babel compiles the import from react-native to this path.
jest.mock('react-native-web/dist/exports/Platform', () => ({}))
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }))

const LOGIN = { Authorization: 'Basic dTpw' }
const EPISODE = 'https://private.example/1.mp3'
const prepare = (url, headers = {}) => nativeRequest({ url, headers }, new AbortController().signal)

function serve(redirects) {
  fetch.mockImplementation(
    async ({ url }) => new Response(null, redirects[url] ? { status: 302, headers: { Location: redirects[url] } } : {})
  )
}

beforeEach(() => {
  Platform.OS = 'ios'
  fetch.mockReset()
})

test.each([
  ['https://a.example/Show [1] {a|b}^.mp3', 'https://a.example/Show%20%5B1%5D%20%7Ba%7Cb%7D%5E.mp3'],
  ['https://a.example/100%.mp3?off=5%&id[]=`1\\', 'https://a.example/100%25.mp3?off=5%25&id%5B%5D=%601%5C'],
  ['https://a.example/a%20b%2fc.mp3?sig=x%3D+y', 'https://a.example/a%20b%2fc.mp3?sig=x%3D+y'],
  ['https://bücher.example/é.mp3#t=1#2', 'https://xn--bcher-kva.example/%C3%A9.mp3'],
  ['http://[::1]:8080/1.mp3', 'http://[::1]:8080/1.mp3']
])('hands %s to the system as %s', async (address, escaped) => {
  expect((await prepare(address)).url).toBe(escaped)
})

describe('a login on iOS', () => {
  test('follows a redirect within its origin', async () => {
    serve({ [EPISODE]: '/files/1.mp3' })
    expect(await prepare(EPISODE, LOGIN)).toEqual({ url: 'https://private.example/files/1.mp3', headers: LOGIN })
  })

  test.each(['https://cdn.example/1.mp3', 'http://private.example/1.mp3', 'https://private.example:8443/1.mp3'])(
    'is not sent on to %s',
    async (target) => {
      serve({ [EPISODE]: target })
      expect(await prepare(EPISODE, { authorization: 'Basic dTpw', Accept: '*/*' })).toEqual({ url: target, headers: { Accept: '*/*' } })
      expect(fetch.mock.calls.map(([{ url }]) => url)).toEqual([EPISODE])
    }
  )

  test('costs one request, whose body is never read', async () => {
    serve({})
    await prepare(EPISODE, LOGIN)
    expect(fetch.mock.calls.map(([{ signal }]) => signal.aborted)).toEqual([true])
  })

  test.each([
    ['a loop', EPISODE, { code: 'unreachable' }],
    ['a local file', 'file:///notes.txt', { code: 'status', value: 302 }]
  ])('fails when it is redirected to %s', async (_, target, problem) => {
    serve({ [EPISODE]: target })
    await expect(prepare(EPISODE, LOGIN)).rejects.toMatchObject({ problem })
  })
})

describe.each(['android', 'ios'])('a login for an http address on %s', (system) => {
  test.each([
    [EPISODE, LOGIN],
    ['https://cdn.example/1.mp3', {}],
    ['https://private.example:8443/1.mp3', {}]
  ])('arrives at %s as %j', async (url, headers) => {
    Platform.OS = system
    serve({ 'http://private.example/1.mp3': url })
    expect(await prepare('http://private.example/1.mp3', LOGIN)).toEqual({ url, headers })
  })
})

test.each([
  ['ios', {}],
  ['android', LOGIN]
])('leaves redirects to %s when the headers are %j', async (system, headers) => {
  Platform.OS = system
  expect(await prepare(EPISODE, headers)).toEqual({ url: EPISODE, headers })
  expect(fetch).not.toHaveBeenCalled()
})
