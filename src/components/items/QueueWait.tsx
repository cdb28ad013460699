import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { IconName } from '@/src/context/Interface'
import type { Notice } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import type { WaitReason } from '@/src/core/offline/rules'
import { useObserved } from '@/src/hooks/observed'
import { useAttempt } from '@/src/hooks/useAttempt'

import { Callout } from '../Callout'

const ICONS: Record<WaitReason, IconName> = {
  paused: 'pause-circle-outline',
  offline: 'cloud-off-outline',
  cellular: 'wifi-off',
  unknownNetwork: 'wifi-off',
  space: 'database-alert-outline',
  retry: 'timer-sand'
}

/** Gives the words for why downloads wait, with the way to go ahead: for some items, or with null for all. */
export function useWaitNotice(itemIds: string[] | null): (reason: WaitReason) => Notice {
  const { t } = useTranslation()
  const { downloads } = useServices()
  const attempt = useAttempt()
  const downloadNow = { label: t('downloads.now'), onPress: () => attempt(downloads.allowNetwork(itemIds)) }
  const remedies: Partial<Record<WaitReason, Notice['action']>> = {
    cellular: downloadNow,
    unknownNetwork: downloadNow,
    paused: { label: t('downloads.resume'), onPress: () => attempt(downloads.setPaused(false)) },
    space: { label: t('downloads.anyway'), onPress: () => attempt(downloads.allowOverLimit(itemIds)) }
  }
  return (reason) => ({ text: t(`downloads.waiting.${reason}`), action: remedies[reason] })
}

export function QueueWait(): ReactNode {
  const reason = useObserved(useServices().downloads.waitingFor)
  const noticeFor = useWaitNotice(null)
  return reason && <Callout icon={ICONS[reason]} {...noticeFor(reason)} />
}
