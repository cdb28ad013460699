import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { showNotice } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import type { Marked } from '@/src/core/library/library'

/** Sees a bulk marking through: any open list starts afresh, and a snackbar offers Undo. */
export function useMarkRead(restart?: () => void): { markRead(marking: Promise<Marked>): void; isMarking: boolean } {
  const { t } = useTranslation()
  const { mutate, isPending } = useMutation({
    mutationFn: (work: Promise<unknown>) => work,
    onSuccess: () => restart?.(),
    onError: useServices().errors.emit
  })

  function offerUndo({ count, undo }: Marked): void {
    showNotice(t('list.marked', { count }), count > 0 ? { label: t('common.undo'), onPress: () => mutate(undo()) } : undefined)
  }

  return { markRead: (marking) => mutate(marking.then(offerUndo)), isMarking: isPending }
}
