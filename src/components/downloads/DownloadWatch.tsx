import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { KeepAwake } from '@/src/components/KeepAwake'
import { ConfirmDialog } from '@/src/components/overlays/dialogs'
import { currentOverlay, showNotice, showOverlay } from '@/src/context/overlays'
import { useDownloadCommands, useOnNoRoom, useWaitReason } from '@/src/hooks/downloads'
import { usePackStatus } from '@/src/hooks/pack'
import { useAttempt } from '@/src/hooks/useAttempt'

/** Asks about downloads that do not fit, and keeps the screen on while packing, since a locked phone stops most transfers. */
export function DownloadWatch(): ReactNode {
  const { t } = useTranslation()
  const { allowOverLimit } = useDownloadCommands()
  const attempt = useAttempt()
  const isPacking = usePackStatus()?.phase === 'packing'
  const reason = useWaitReason()

  useOnNoRoom((itemIds) => {
    const [label, allow] = [t('downloads.anyway'), (): void => attempt(allowOverLimit(itemIds))]
    // The server's answer may come late, and must not replace a form.
    if (currentOverlay.get()) showNotice(t('downloads.overLimit'), { label, onPress: allow })
    else
      showOverlay(<ConfirmDialog title={t('downloads.overLimit')} message={t('downloads.overLimitHint')} label={label} onConfirm={allow} />)
  })

  return isPacking && (!reason || reason === 'retry') && <KeepAwake />
}
