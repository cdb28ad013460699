import { useTranslation } from 'react-i18next'

import type { Action } from '@/src/components/controls/action'
import { ConfirmDialog } from '@/src/components/overlays/dialogs'
import { showNotice, showOverlay } from '@/src/context/overlays'
import { useDownloadCommands } from '@/src/hooks/downloads'
import { useAttempt } from '@/src/hooks/useAttempt'
import { useUndoNotice } from '@/src/hooks/useUndoNotice'
import type { CachedState } from '@/src/types/downloads'
import type { Item } from '@/src/types/records'

import { useWaitNotice } from './QueueWait'

export function useCancelWithUndo(): (itemIds: string[]) => Promise<void> {
  const { t } = useTranslation()
  const { cancel } = useDownloadCommands()
  const showUndoNotice = useUndoNotice()
  return async (itemIds) => {
    const undo = await cancel(itemIds)
    showUndoNotice(t('downloads.cancelled'), undo)
  }
}

export function useDownloadActions(itemIds: string[]): Record<'download' | 'retry' | 'cancel' | 'remove', Action> {
  const { t } = useTranslation()
  const downloads = useDownloadCommands()
  const attempt = useAttempt()
  const cancel = useCancelWithUndo()
  const waitNotice = useWaitNotice(async () => itemIds)

  async function explainAnyWait(): Promise<void> {
    const reason = await downloads.reasonToWait()
    if (reason) showNotice(waitNotice(reason).text, waitNotice(reason).action)
  }

  const confirmation = (
    <ConfirmDialog
      title={t('downloads.deleteTitle')}
      message={t('downloads.deleteHint')}
      label={t('common.delete')}
      onConfirm={() => attempt(downloads.remove(itemIds))}
    />
  )

  return {
    download: {
      icon: 'arrow-down-circle-outline',
      label: t('downloads.download'),
      onPress: () => attempt(downloads.request(itemIds).then(explainAnyWait))
    },
    retry: { icon: 'reload-alert', label: t('downloads.retry'), onPress: () => attempt(downloads.retry(itemIds).then(explainAnyWait)) },
    cancel: { icon: 'progress-close', label: t('downloads.cancel'), onPress: () => attempt(cancel(itemIds)) },
    remove: { icon: 'check-circle', label: t('downloads.delete'), onPress: () => showOverlay(confirmation) }
  }
}

/** Downloads, cancels, retries or deletes, according to the item's state. */
export function useDownloadAction({ id, kind, cachedState }: Item): Action {
  const { download, retry, cancel, remove } = useDownloadActions([id])
  const actions: Record<CachedState, Action> = {
    none: download,
    textOnly: download,
    queued: cancel,
    failed: retry,
    // A retry would ask again for the text alone.
    summaryOnly: kind === 'episode' ? download : retry,
    incomplete: { ...remove, icon: 'check-circle-outline' },
    cached: remove
  }
  return actions[cachedState]
}
