import network from 'expo-network/build/ExpoNetwork'

import { createRuntime } from '@/src/core/services'
import { createPhone } from '@/src/device/phone'

import { createFakeDevice } from '../fakes/device'

jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('@react-native-async-storage/async-storage/src'))
jest.mock('@react-native-async-storage/async-storage/src/RCTAsyncStorage', () => ({ multiGet: ([key], done) => done(null, [[key, null]]) }))
jest.mock('@/node_modules/expo-sqlite/build/ExpoSQLite', () => ({}))
jest.mock('expo/devtools', () => ({}))
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }))
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => ({ ExpoFetchModule: { NativeResponse: class {} } }))
jest.mock('expo-audio/build/AudioModule', () => ({ AudioPlayer: class {}, AudioRecorder: class {} }))
jest.mock('expo-background-task/build/ExpoBackgroundTaskModule', () => ({}))
jest.mock('expo-network/build/ExpoNetwork', () => jest.requireActual('./nativeModule').nativeModule())
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}))
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}))
jest.mock('expo-task-manager/build/ExpoTaskManager', () => jest.requireActual('./nativeModule').nativeModule())

/** The phone's own parts, but for the database, which has no native half here. */
function setUp() {
  const { catalog, openSql } = createFakeDevice()
  const { device } = createPhone(catalog)
  return { device, runtime: createRuntime({ ...device, openSql }) }
}

test("the app starts on the phone's parts, offline if the system cannot name its network, and follows it afterwards", async () => {
  // Android's answer when it fails to read the network's state.
  network.getNetworkStateAsync = async () => ({ type: 'UNKNOWN', isConnected: false, isInternetReachable: false })
  const services = await setUp().runtime.services()
  expect(services.network.get()).toBe('offline')

  network.emit('onNetworkStateChanged', { type: 'CELLULAR', isConnected: true, isInternetReachable: true })
  expect(services.network.get()).toBe('cellular')
})

test('Repair is recorded in the documents folder before the system reloads the app', async () => {
  const { device, runtime } = setUp()
  const sizesAtReload = []
  globalThis.expo.reloadAppAsync = async () => sizesAtReload.push(await device.documents.size('local/repair-requested'))
  await runtime.repair()
  expect(sizesAtReload).toEqual([1])
})
