import { i18n } from '@/src/locales/i18n'
import type { Notifier } from '@/src/types/device'
import { createEmitter, createStore } from '@/src/utils/observable'

import { record } from '../log'
import { setSwitches, switches } from '../switches'

/** The text of the notification that is showing. */
export const notification = createStore<string | null>(null)
export const notificationTaps = createEmitter<void>()

export const notifier: Notifier = {
  async notifyNewItems(count) {
    const text = i18n.t('notifications.newItems', { count })
    record('notification', text)
    notification.set(text)
  },
  isShowing: async () => notification.get() !== null,
  withdraw: async () => notification.set(null),
  permissionState: async () => switches.get().notifications,
  requestPermission() {
    record('permission', 'Asked to send notifications')
    if (switches.get().notifications === 'unasked') setSwitches({ notifications: 'granted' })
    return notifier.permissionState()
  },
  onOpen: notificationTaps.subscribe
}
