import { openSettings } from 'expo-linking'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { i18n } from '@/src/locales/i18n'
import type { Notifier, PermissionState } from '@/src/types/device'

/** Names both the channel and the one notification, which a later one replaces. */
const NEW_ITEMS = 'new-items'

const stateOf = ({ granted }: { granted: boolean }): PermissionState => (granted ? 'granted' : 'denied')

/** Setting it again keeps its name in the app's language. */
async function setChannel(): Promise<void> {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync(NEW_ITEMS, {
    name: i18n.t('notifications.channel'),
    importance: Notifications.AndroidImportance.DEFAULT
  })
}

export function createNotifier(): Notifier {
  // Without a handler, a notification that comes while the app is on screen is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: false, shouldSetBadge: false })
  })

  return {
    async notifyNewItems(count) {
      await setChannel()
      await Notifications.scheduleNotificationAsync({
        identifier: NEW_ITEMS,
        content: { title: i18n.t('notifications.newItems', { count }) },
        trigger: { channelId: NEW_ITEMS }
      })
    },
    permissionState: async () => stateOf(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android asks only once there is a channel.
      await setChannel()
      const current = await Notifications.getPermissionsAsync()
      if (current.granted) return 'granted'
      if (current.canAskAgain) return stateOf(await Notifications.requestPermissionsAsync())
      await openSettings()
      return 'denied'
    },
    onOpen(listener) {
      function open(): void {
        Notifications.clearLastNotificationResponse()
        listener()
      }
      const taps = Notifications.addNotificationResponseReceivedListener(open)
      if (Notifications.getLastNotificationResponse()) open()
      return () => taps.remove()
    }
  }
}
