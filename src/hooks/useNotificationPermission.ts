import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useServices } from '@/src/context/Services'
import { listFeeds } from '@/src/core/db/feeds'

interface NotificationPermission {
  isDenied: boolean
  ask(): Promise<void>
  /** Asks only while no feed has notifications on. After a refusal, asking would throw the user out to the system's settings. */
  askAtFirstUse(): Promise<void>
}

export function useNotificationPermission(): NotificationPermission {
  const { db, notifier, onScreen } = useServices()
  const { data, refetch } = useQuery({ queryKey: ['notificationPermission'], queryFn: notifier.permissionState })
  useEffect(() => onScreen.subscribe(() => void refetch()), [onScreen, refetch])

  async function ask(): Promise<void> {
    if ((await notifier.permissionState()) === 'denied') await notifier.requestPermission()
    await refetch()
  }

  return {
    isDenied: data === 'denied',
    ask,
    askAtFirstUse: async () => ((await listFeeds(db)).some(({ notify }) => notify) ? undefined : ask())
  }
}
