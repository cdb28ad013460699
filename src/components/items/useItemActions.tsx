import { useTranslation } from 'react-i18next'

import { showNotice, showOverlay } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import { useObservedPart } from '@/src/hooks/observed'
import { useAttempt } from '@/src/hooks/useAttempt'
import { isAudible } from '@/src/core/playback/nowPlaying'
import type { CachedState, Item } from '@/src/types/records'

import type { Action } from '../controls/action'
import { ConfirmDialog } from '../overlays/dialogs'
import { useWaitNotice } from './QueueWait'

export function useMarkActions(item: Item): { read: Action; star: Action } {
  const { t } = useTranslation()
  const { library } = useServices()
  const attempt = useAttempt()
  return {
    read: {
      icon: item.read ? 'circle-slice-8' : 'check',
      label: t(item.read ? 'item.markUnread' : 'item.markRead'),
      onPress: () => attempt(library.setRead([item.id], !item.read))
    },
    star: {
      icon: item.starred ? 'star' : 'star-outline',
      label: t(item.starred ? 'item.unstar' : 'item.star'),
      onPress: () => attempt(library.setStarred(item, !item.starred))
    }
  }
}

export function usePlayAction(itemId: string): Action {
  const { t } = useTranslation()
  const { playback } = useServices()
  const attempt = useAttempt()
  const isPlaying = useObservedPart(playback, (now) => now?.itemId === itemId && isAudible(now))
  return isPlaying
    ? { icon: 'pause', label: t('player.pause'), onPress: () => attempt(playback.pause()) }
    : { icon: 'play', label: t('player.play'), onPress: () => attempt(playback.play(itemId)) }
}

/** Downloads, cancels, retries or deletes, according to the item's state. */
export function useDownloadAction(item: Item): Action {
  const { t } = useTranslation()
  const { downloads } = useServices()
  const attempt = useAttempt()
  const waitNotice = useWaitNotice([item.id])
  const remove = (): void => attempt(downloads.remove([item.id]))

  async function request(overLimit: boolean): Promise<void> {
    await downloads.request([item.id], { overLimit })
    const reason = await downloads.holdUp()
    if (reason) showNotice(waitNotice(reason).text, waitNotice(reason).action)
  }

  async function requestWithinLimit(): Promise<void> {
    if (await downloads.hasRoomFor(item)) return request(false)
    showOverlay(
      <ConfirmDialog
        title={t('downloads.overLimit')}
        message={t('downloads.overLimitHint')}
        label={t('downloads.anyway')}
        onConfirm={() => attempt(request(true))}
      />
    )
  }

  function confirmDelete(): void {
    showOverlay(
      <ConfirmDialog title={t('downloads.deleteTitle')} message={t('downloads.deleteHint')} label={t('common.delete')} onConfirm={remove} />
    )
  }

  const actions: Record<CachedState, Action> = {
    none: { icon: 'arrow-down-circle-outline', label: t('downloads.download'), onPress: () => attempt(requestWithinLimit()) },
    failed: { icon: 'reload-alert', label: t('downloads.retry'), onPress: () => attempt(requestWithinLimit()) },
    queued: { icon: 'progress-close', label: t('downloads.cancel'), onPress: remove },
    cached: { icon: 'check-circle', label: t('downloads.delete'), onPress: confirmDelete }
  }
  return actions[item.cachedState]
}
