import { useTranslation } from 'react-i18next'

import { showNotice } from '@/src/context/overlays'

import { useAttempt } from './useAttempt'

/** Gives a function that shows a snackbar with an Undo button. */
export function useUndoNotice(): (text: string, undo: () => Promise<unknown>) => void {
  const { t } = useTranslation()
  const attempt = useAttempt()
  return (text, undo) => showNotice(text, { label: t('common.undo'), onPress: () => attempt(undo()) })
}
