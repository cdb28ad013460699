import system from 'expo-network/build/ExpoNetwork'
import { AppState } from 'react-native'

import { createHttp } from '@/src/core/http/client'
import { FEED_REQUEST } from '@/src/core/http/documents'
import { createClock } from '@/src/device/clock'
import { fetchOnce } from '@/src/device/fetch'
import { createNetwork } from '@/src/device/network'
import { createOnScreen } from '@/src/device/onScreen'

const FEED = 'https://site.example/feed'
const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true }
const LOST = { type: 'NONE', isConnected: false, isInternetReachable: false }

const mockStart = jest.fn()
const mockCancel = jest.fn()

jest.mock('expo-network/build/ExpoNetwork', () => jest.requireActual('./nativeModule').nativeModule({ getNetworkStateAsync: jest.fn() }))
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => {
  class NativeResponse extends jest.requireActual('node:events') {
    get status() {
      return this.answer.status ?? 200
    }
    get _rawHeaders() {
      return this.answer.headers ?? []
    }
    // A body that is complete comes at once, and any other as events.
    async startStreaming() {
      if (typeof this.answer.body !== 'function') return new Uint8Array(Buffer.from(this.answer.body ?? ''))
      this.answer.body(this)
      return null
    }
    cancelStreaming() {}
  }
  class NativeRequest {
    constructor(response) {
      this.start = async (url, init) =>
        void (response.answer = await mockStart(url, { ...init, headers: Object.fromEntries(init.headers) }))
      this.cancel = mockCancel
    }
  }
  return { ExpoFetchModule: { NativeResponse, NativeRequest } }
})

let device, http
beforeEach(async () => {
  jest.clearAllMocks()
  system.removeAllListeners()
  system.getNetworkStateAsync.mockResolvedValue(WIFI)
  AppState.currentState = 'active'
  const onScreen = createOnScreen()
  device = { ...createNetwork(), fetch: fetchOnce, onScreen, clock: createClock(onScreen) }
  await device.network.check()
  http = createHttp(device)
})

const get = () =>
  http.get(FEED, FEED_REQUEST).then(
    ({ bytes }) => Buffer.from(bytes).toString(),
    (error) => error.problem ?? error
  )
const becomes = (state) => AppState.addEventListener.mock.lastCall[1](state)

test('a request keeps its headers, leaves redirects to the app, and uses none of the system’s cookies', async () => {
  const headers = [
    ['Location', '/feed'],
    ['Set-Cookie', 'a=1; Expires=Wed, 21 Oct 2099 07:28:00 GMT'],
    ['Set-Cookie', 'b=2']
  ]
  mockStart.mockResolvedValueOnce({ status: 302, headers }).mockResolvedValueOnce({ body: 'here' })
  expect(await get()).toBe('here')
  expect(mockStart).toHaveBeenLastCalledWith(FEED, {
    method: 'GET',
    redirect: 'manual',
    credentials: 'omit',
    headers: { accept: FEED_REQUEST.headers.Accept, 'cache-control': 'no-cache', 'user-agent': 'Haversack/2.0', cookie: 'a=1; b=2' }
  })
})

test('a body that breaks off is an error, although Android then calls it complete', async () => {
  mockStart.mockResolvedValue({
    body(response) {
      response.emit('didReceiveResponseData', Uint8Array.of(60))
      response.emit('didFailWithError', 'unexpected end of stream')
      response.emit('didComplete')
    }
  })
  expect(await get()).toEqual({ code: 'cutShort' })
})

test('a body that never comes is given up, and its request cancelled', async () => {
  mockStart.mockResolvedValue({ body() {} })
  const outcome = get()
  await jest.advanceTimersByTimeAsync(20_000)
  expect(await outcome).toEqual({ code: 'timeout', value: 20 })
  expect(mockCancel).toHaveBeenCalledTimes(1)
})

test.each([
  ['background', 'here'],
  ['inactive', { code: 'unreachable' }]
])('a request that fails once the app has been %s gives %j', async (state, outcome) => {
  mockStart.mockResolvedValue({ body: 'here' }).mockImplementationOnce(async () => {
    becomes(state)
    becomes('active')
    throw new Error('The network connection was lost.')
  })
  expect(await get()).toEqual(outcome)
})

test('a loss of network that Android reports late refuses no request', async () => {
  system.emit('onNetworkStateChanged', LOST)
  expect(http.network.get()).toBe('offline')
  mockStart.mockResolvedValue({ body: 'here' })
  expect(await get()).toBe('here')
})

test('Wi-Fi that Android marks as having no internet is offline from the first failure until the mark goes', async () => {
  system.getNetworkStateAsync.mockResolvedValue({ ...WIFI, isInternetReachable: false })
  mockStart.mockRejectedValue(new Error('Unable to resolve host'))
  expect(await get()).toEqual({ code: 'offline' })
  system.emit('onNetworkStateChanged', WIFI)
  expect(http.network.get()).toBe('wifi')
})

test.each([
  [{ ...WIFI, isInternetReachable: false }, 'wifi'],
  [{ ...WIFI, type: 'ETHERNET' }, 'wifi'],
  [{ ...WIFI, type: 'CELLULAR' }, 'cellular'],
  [{ ...WIFI, type: 'VPN' }, 'unknown'],
  [{ type: 'UNKNOWN', isConnected: false, isInternetReachable: true }, 'unknown'],
  [{ ...LOST, type: 'UNKNOWN' }, 'offline'],
  [LOST, 'offline']
])('reads %j as %s', (state, connection) => {
  system.emit('onNetworkStateChanged', state)
  expect(device.network.get()).toBe(connection)
})
