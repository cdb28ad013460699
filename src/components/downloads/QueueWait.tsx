import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Callout } from '@/src/components/Callout'
import type { IconName } from '@/src/context/Interface'
import type { Notice } from '@/src/context/overlays'
import { useDownloadCommands, useWaitReason } from '@/src/hooks/downloads'
import { useAttempt } from '@/src/hooks/useAttempt'
import type { WaitReason } from '@/src/types/downloads'

const ICONS: Record<WaitReason, IconName> = {
  paused: 'pause-circle-outline',
  offline: 'cloud-off-outline',
  cellular: 'wifi-off',
  unknownNetwork: 'wifi-off',
  space: 'database-alert-outline',
  retry: 'timer-sand'
}

/** The items that the user may let go ahead, or null for all that wait. */
type WhichItems = () => Promise<string[] | null>

/** Gives the words for why downloads wait, with the way to go ahead. */
export function useWaitNotice(itemIds: WhichItems): (reason: WaitReason) => Notice {
  const { t } = useTranslation()
  const downloads = useDownloadCommands()
  const attempt = useAttempt()
  const downloadNow = { label: t('downloads.now'), onPress: () => attempt(itemIds().then(downloads.allowNetwork)) }
  const remedies: Partial<Record<WaitReason, Notice['action']>> = {
    cellular: downloadNow,
    unknownNetwork: downloadNow,
    paused: { label: t('downloads.resume'), onPress: () => attempt(downloads.setPaused(false)) },
    space: { label: t('downloads.anyway'), onPress: () => attempt(itemIds().then(downloads.allowOverLimit)) }
  }
  return (reason) => ({ text: t(`downloads.waiting.${reason}`), action: remedies[reason] })
}

export function QueueWait({ itemIds }: { itemIds: WhichItems }): ReactNode {
  const reason = useWaitReason()
  const noticeFor = useWaitNotice(itemIds)
  return reason && <Callout icon={ICONS[reason]} {...noticeFor(reason)} />
}
