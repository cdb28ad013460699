import { useEffect, useRef, useState } from 'react'

import { useServices } from '@/src/context/Services'
import type { Item } from '@/src/types/records'
import type { PageViewProps } from '@/src/types/views'

const SAVE_AFTER_MS = 300
// A glance down a short page does not make it half read.
const BEGUN_AT_OFFSET = 400

/** Starts a page where it was left, and stores the place whenever scrolling rests or the page goes. */
export function useReadingPlace({ id, readProgress, enclosureUrl }: Item): Pick<PageViewProps, 'startAt' | 'onScroll'> {
  const { reader, errors } = useServices()
  const [startAt, setStartAt] = useState(readProgress)
  const pending = useRef<{ timer: ReturnType<typeof setTimeout>; save(): void } | null>(null)
  useEffect(() => () => pending.current?.save(), [])

  function onScroll(offset: number, progress: number): void {
    function save(): void {
      clearTimeout(pending.current?.timer)
      pending.current = null
      setStartAt(progress)
      if (!enclosureUrl) reader.saveProgress(id, offset < BEGUN_AT_OFFSET ? 0 : progress).catch(errors.emit)
    }
    clearTimeout(pending.current?.timer)
    pending.current = { timer: setTimeout(save, SAVE_AFTER_MS), save }
  }

  return { startAt, onScroll }
}
