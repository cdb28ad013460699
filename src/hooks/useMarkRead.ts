import { useTranslation } from 'react-i18next'

import { showNotice } from '@/src/context/overlays'
import type { Marked } from '@/src/library/library'

import { useAttempt } from './useAttempt'

/** Gives a function that sees a bulk marking through: any open list starts afresh, and a snackbar offers Undo. */
export function useMarkRead(restart: () => void = () => {}): (marking: Promise<Marked>) => void {
  const { t } = useTranslation()
  const attempt = useAttempt()

  function report({ count, undo }: Marked): void {
    restart()
    showNotice(
      t('list.marked', { count }),
      count > 0 ? { label: t('common.undo'), onPress: () => attempt(undo().then(restart)) } : undefined
    )
  }

  return (marking) => attempt(marking.then(report))
}
