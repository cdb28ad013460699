import { openSettings } from 'expo-linking'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { i18n } from '@/src/locales/i18n'
import type { Notifier, PermissionState } from '@/src/types/device'

/** Names both the channel and the one notification, which a later one replaces. */
const NEW_ITEMS = 'new-items'

// Android's status is `denied` before it has ever asked.
function stateOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PermissionState {
  return granted ? 'granted' : canAskAgain ? 'unasked' : 'denied'
}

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
    handleNotification: async () => ({ shouldShowBanner: false, shouldShowList: true, shouldPlaySound: false, shouldSetBadge: false })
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
    isShowing: async () => (await Notifications.getPresentedNotificationsAsync()).some(({ request }) => request.identifier === NEW_ITEMS),
    withdraw: () => Notifications.dismissNotificationAsync(NEW_ITEMS),
    permissionState: async () => stateOf(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android asks only once there is a channel.
      await setChannel()
      const current = stateOf(await Notifications.getPermissionsAsync())
      if (current === 'denied') await openSettings()
      return current === 'unasked' ? stateOf(await Notifications.requestPermissionsAsync()) : current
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
