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
import { useUndoNotice } from './useUndoNotice'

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
  /** Puts items at the end, in the order given. */
  addAll(itemIds: string[]): void
  /** Plays an episode and queues those that followed it. Offers Undo. */
  playFromHere(item: Item): void
  /** Moves an item by some places among those listed, from wherever it is now. */
  move(itemId: string, places: number, listed: Item[]): void
  /** Offers Undo. */
  remove(itemIds: string[]): void
}

export function useUpNextEditor(): UpNextEditor {
  const { t } = useTranslation()
  const { db, clock, playback } = useServices()
  const attempt = useAttempt()
  const showUndoNotice = useUndoNotice()

  async function add(itemIds: string[], end: 'first' | 'last'): Promise<void> {
    await db.transaction(async (tx) => {
      for (const id of itemIds) await addToUpNext(tx, id, end)
    })
    showNotice(t('upNext.added'))
  }

  function move(itemId: string, places: number, listed: Item[]): Promise<void> {
    const listedIds = new Set(listed.map(({ id }) => id))
    return db.transaction(async (tx) => {
      const ids = (await listUpNext(tx)).flatMap(({ id }) => (listedIds.has(id) ? id : []))
      const from = ids.indexOf(itemId)
      if (from < 0) return
      ids.splice(Math.max(0, from + places), 0, ...ids.splice(from, 1))
      await orderUpNext(tx, ids)
    })
  }

  async function remove(itemIds: string[]): Promise<void> {
    const putBack = await takeFromUpNext(db, itemIds, clock.now())
    showUndoNotice(t('upNext.removed'), putBack)
  }

  async function playFromHere(item: Item): Promise<void> {
    const undo = await playback.playFromHere(item)
    if (undo) showUndoNotice(t('upNext.added'), undo)
  }

  return {
    playFromHere: (item) => attempt(playFromHere(item)),
    add: (itemId, end) => attempt(add([itemId], end)),
    addAll: (itemIds) => attempt(add(itemIds, 'last')),
    move: (itemId, places, listed) => attempt(move(itemId, places, listed)),
    remove: (itemIds) => attempt(remove(itemIds))
  }
}
