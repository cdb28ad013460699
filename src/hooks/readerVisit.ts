import { useEffect, useEffectEvent, useRef, useState } from 'react'

import { useServices } from '@/src/context/Services'
import { getItem } from '@/src/core/db/items'
import type { ReadingPlace } from '@/src/types/page'
import type { Item } from '@/src/types/records'
import { SECOND } from '@/src/utils/time'

const KEEP_AFTER = 5 * SECOND
const SAVE_PLACE_EVERY = SECOND
const TOP: ReadingPlace = { paragraph: 0, progress: 0 }

/** The item that the Reader shows. Each is marked read as its page settles, and is queued for download if it stays open. */
export function useReaderVisit(openedId: string): [currentId: string, settleOn: (itemId: string) => void] {
  const { db, reader, clock, errors } = useServices()
  const [currentId, setCurrentId] = useState(openedId)
  const settledId = useRef(openedId)

  useEffect(() => {
    reader.open(settledId.current).catch(errors.emit)
    return () => void reader.close().catch(errors.emit)
  }, [reader, errors])

  useEffect(() => {
    const keep = async (): Promise<unknown> => getItem(db, currentId).then((item) => item && reader.keep(item))
    return clock.after(KEEP_AFTER, () => keep().catch(errors.emit))
  }, [currentId, db, reader, clock, errors])

  // Not in an effect, because several pages can settle between two renders.
  function settleOn(itemId: string): void {
    if (itemId !== settledId.current) reader.open(itemId).catch(errors.emit)
    settledId.current = itemId
    setCurrentId(itemId)
  }

  return [currentId, settleOn]
}

/** Where the reader is in a text. With an item, it starts from that item's place, and is stored now and then and on leaving. */
export function useReadingPlace(item: Item | null): { get(): ReadingPlace; set(place: ReadingPlace): void } {
  const { reader, clock, onScreen, errors } = useServices()
  const place = useRef(item ? { paragraph: item.readPlace, progress: item.readProgress } : TOP)
  const cancelTimer = useRef<(() => void) | null>(null)

  function save(): void {
    if (!item || !cancelTimer.current) return
    cancelTimer.current()
    cancelTimer.current = null
    reader.saveProgress(item.id, place.current.progress, place.current.paragraph).catch(errors.emit)
  }

  const saveNow = useEffectEvent(save)
  useEffect(() => onScreen.subscribe(() => saveNow()), [onScreen])
  useEffect(() => () => saveNow(), [])

  return {
    get: () => place.current,
    set(next) {
      place.current = next
      cancelTimer.current ??= clock.after(SAVE_PLACE_EVERY, save)
    }
  }
}
