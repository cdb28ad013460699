import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { showNotice } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import { lastArrival } from '@/src/core/db/lists'
import type { ListQuery } from '@/src/types/lists'
import type { Marked } from '@/src/types/marks'
import type { Item } from '@/src/types/records'

import { useAttempt } from './useAttempt'
import { reloadLists } from './useItemList'
import { useUndoNotice } from './useUndoNotice'

/** Gives a function that waits for a change and reports it in a snackbar. Its Undo reaches whichever lists are open by then. */
export function useOfferUndo(): (change: Promise<Marked>, describe: (count: number) => string) => Promise<void> {
  const client = useQueryClient()
  const showUndoNotice = useUndoNotice()
  return async (change, describe) => {
    const startedAt = Date.now()
    const { count, undo } = await change
    showUndoNotice(describe(count), () => undo().then(() => reloadLists(client, startedAt)))
  }
}

type SetMark = (itemIds: string[], value: boolean) => void

/** Marks that show in their rows, and so need no snackbar. */
export function useMarks(): Record<'setRead' | 'setStarred', SetMark> {
  const { library } = useServices()
  const attempt = useAttempt()
  return {
    setRead: (itemIds, read) => attempt(library.setRead(itemIds, read)),
    setStarred: (itemIds, starred) => attempt(library.setStarred(itemIds, starred))
  }
}

interface BulkMarks extends Record<'setRead' | 'setStarred', SetMark> {
  /** With `arrivedBy`, it leaves alone what has come since the list was loaded. */
  markListRead(list: ListQuery, options?: { arrivedBy?: number; olderThanDays?: number }): void
  isMarking: boolean
}

/** Marks for many items at once, with Undo. */
export function useBulkMarks(onMarked?: () => void): BulkMarks {
  const { t } = useTranslation()
  const { db, library, errors } = useServices()
  const offerUndo = useOfferUndo()
  const { mutate, isPending } = useMutation({ mutationFn: (work: Promise<void>) => work, onSuccess: onMarked, onError: errors.emit })

  function report(change: Promise<Marked>, isRead = false): void {
    const describe = (count: number): string => t(isRead ? 'list.marked' : 'list.changed', { count })
    mutate(change.then(({ count }) => (count > 0 ? offerUndo(change, describe) : showNotice(describe(count)))))
  }

  return {
    isMarking: isPending,
    setRead: (itemIds, read) => report(library.setRead(itemIds, read), read),
    setStarred: (itemIds, starred) => report(library.setStarred(itemIds, starred)),
    markListRead(list, options) {
      const mark = async (): Promise<Marked> =>
        library.markListRead(list, options?.arrivedBy ?? (await lastArrival(db)), options?.olderThanDays)
      report(mark(), true)
    }
  }
}

/** Gives a function that takes an item out of Continue, with Undo. */
export function useForgetPlace(): (item: Item) => Promise<void> {
  const { t } = useTranslation()
  const { library, playback } = useServices()
  const offerUndo = useOfferUndo()
  return (item) => {
    const change = playback.closeFor([item.id], () => library.forgetPlace(item))
    return offerUndo(change, () => t('continue.removed'))
  }
}
