import { useTranslation } from 'react-i18next'

import { showNotice } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import { sequelOf } from '@/src/core/db/shows'
import { addToUpNext, listUpNext, orderUpNext, takeFromUpNext } from '@/src/core/db/upNext'
import type { QueuedItem } from '@/src/types/playback'
import type { Item } from '@/src/types/records'
import { isAudible } from '@/src/utils/listening'

import { useNowPlaying } from './playback'
import { useAttempt } from './useAttempt'
import { useStored } from './useStored'

/** What waits to be played. The item in the player stays queued until it ends, but is listed only if it could not start. */
export function useUpNext(): QueuedItem[] | undefined {
  const items = useStored(['upNext'], ['upNext', 'items', 'positions', 'removals'], listUpNext)
  const loadedId = useNowPlaying((now) => now?.itemId)
  const isSounding = useNowPlaying(isAudible)
  return items?.filter(({ id, error }) => id !== loadedId || (error && !isSounding))
}

/** Whether anything would follow this item: an entry of Up next, or its serial's next episode. */
export function useHasNext(itemId: string): boolean {
  const hasSequel = useStored(['hasSequel', itemId], ['played', 'arrivals', 'removals'], async (db) => !!(await sequelOf(db, itemId)))
  return !!useUpNext()?.some(({ id }) => id !== itemId) || !!hasSequel
}

interface UpNextEditor {
  add(itemId: string, end: 'first' | 'last'): void
  /** Plays an episode and queues those that followed it. Offers Undo. */
  playFromHere(item: Item): void
  reorder(itemIds: string[]): void
  /** Offers Undo. */
  remove(itemIds: string[]): void
}

export function useUpNextEditor(): UpNextEditor {
  const { t } = useTranslation()
  const { db, clock, playback } = useServices()
  const attempt = useAttempt()

  async function remove(itemIds: string[]): Promise<void> {
    const putBack = await takeFromUpNext(db, itemIds, clock.now())
    showNotice(t('upNext.removed'), { label: t('common.undo'), onPress: () => attempt(putBack()) })
  }

  async function playFromHere(item: Item): Promise<void> {
    const undo = await playback.playFromHere(item)
    if (undo) showNotice(t('upNext.added'), { label: t('common.undo'), onPress: () => attempt(undo()) })
  }

  return {
    playFromHere: (item) => attempt(playFromHere(item)),
    add: (itemId, end) => attempt(addToUpNext(db, itemId, end).then(() => showNotice(t('upNext.added')))),
    reorder: (itemIds) => attempt(orderUpNext(db, itemIds)),
    remove: (itemIds) => attempt(remove(itemIds))
  }
}
