import channels from 'expo-notifications/build/NotificationChannelManager'
import permissions from 'expo-notifications/build/NotificationPermissionsModule'
import presenter from 'expo-notifications/build/NotificationPresenterModule'
import scheduler from 'expo-notifications/build/NotificationScheduler'
import taps from 'expo-notifications/build/NotificationsEmitterModule'
import handler from 'expo-notifications/build/NotificationsHandlerModule'
import { Linking, Platform } from 'react-native'

import { createNotifier } from '@/src/device/notifier'
import { applyLanguage } from '@/src/locales/i18n'

jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }))
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}))
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}))
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => jest.requireActual('./nativeModule').nativeModule())
jest.mock('expo-notifications/build/NotificationsHandlerModule', () => jest.requireActual('./nativeModule').nativeModule())

const NEVER_ASKED = { status: Platform.OS === 'android' ? 'denied' : 'undetermined', granted: false, canAskAgain: true }
const REFUSED = { status: 'denied', granted: false, canAskAgain: false }

let notifier, tray
beforeEach(() => {
  jest.clearAllMocks()
  applyLanguage('en')
  tray = new Map()
  scheduler.scheduleNotificationAsync = async (identifier, content, trigger) => tray.set(identifier, { identifier, content, trigger })
  presenter.getPresentedNotificationsAsync = async () => [...tray.values()].map((request) => ({ request, date: 0 }))
  presenter.dismissNotificationAsync = async (identifier) => tray.delete(identifier)
  channels.setNotificationChannelAsync = jest.fn()
  permissions.requestPermissionsAsync = jest.fn(async () => REFUSED)
  notifier = createNotifier()
})

test('each notification replaces the last, and can be withdrawn', async () => {
  await notifier.notifyNewItems(3)
  await notifier.notifyNewItems(4)
  const trigger = Platform.OS === 'android' ? { channelId: 'new-items' } : null
  expect([...tray.values()]).toMatchObject([{ content: { title: '4 new items' }, trigger }])
  expect(await notifier.isShowing()).toBe(true)
  await notifier.withdraw()
  expect(await notifier.isShowing()).toBe(false)
})

test('on screen it is listed, with no banner or sound', async () => {
  const behaviour = new Promise((resolve) => (handler.handleNotificationAsync = (_, answer) => resolve(answer)))
  handler.emit('onHandleNotification', { id: '1', notification: { request: { content: {} } } })
  expect(await behaviour).toMatchObject({ shouldShowList: true, shouldShowBanner: false, shouldPlaySound: false })
})

test('permission that was never asked for is asked for, on Android once there is a channel', async () => {
  permissions.getPermissionsAsync = async () => NEVER_ASKED
  expect([await notifier.permissionState(), await notifier.requestPermission()]).toEqual(['unasked', 'denied'])
  expect(channels.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0)
  expect(Linking.openSettings).not.toHaveBeenCalled()
})

test('after a refusal, asking opens the system’s settings', async () => {
  permissions.getPermissionsAsync = async () => REFUSED
  expect(await notifier.requestPermission()).toBe('denied')
  expect(permissions.requestPermissionsAsync).not.toHaveBeenCalled()
  expect(Linking.openSettings).toHaveBeenCalled()
})

test('the tap that started the app counts once, and so does each later one', () => {
  const tap = { actionIdentifier: 'default', notification: { request: { content: {} } } }
  let last = tap
  Object.assign(taps, { getLastNotificationResponse: () => last, clearLastNotificationResponse: () => (last = null) })
  const open = jest.fn()
  notifier.onOpen(open)()
  notifier.onOpen(open)
  expect(open).toHaveBeenCalledTimes(1)
  taps.emit('onDidReceiveNotificationResponse', tap)
  expect(open).toHaveBeenCalledTimes(2)
})
