import { useState } from 'react'

import { useServices } from '@/src/context/Services'
import { listIds, selectionFacts } from '@/src/core/db/lists'
import type { SelectionFacts } from '@/src/types/lists'

import { useAttempt } from './useAttempt'
import type { ItemListState } from './useItemList'
import { useStored } from './useStored'

export interface Selection {
  /** In the order in which they were chosen. Null while the user is not selecting. */
  ids: ReadonlySet<string> | null
  start(ids?: string[]): void
  toggle(id: string): void
  /** Takes in the rows that have yet to be loaded, too. */
  selectAll(): void
  end(): void
}

/** A selection lasts for one visit to a list, so it never holds items that a filter has since left out. */
export function useSelection({ key, source, items = [], arrivedBy }: ItemListState): Selection {
  const { db } = useServices()
  const attempt = useAttempt()
  const [selected, setSelected] = useState<{ key: string; ids: Set<string> } | null>(null)
  const ids = selected?.key === key ? selected.ids : null
  const start = (chosen: string[] = []): void => setSelected({ key, ids: new Set(chosen) })
  return {
    ids,
    start,
    toggle: (id) => start(ids?.has(id) ? [...ids].filter((other) => other !== id) : [...(ids ?? []), id]),
    selectAll: () => attempt(listIds(db, source, arrivedBy).then((rest) => start([...items.map(({ id }) => id), ...rest]))),
    end: () => setSelected(null)
  }
}

export function useSelectionFacts(ids: string[]): SelectionFacts | undefined {
  return useStored(['selection', ids], ['unread', 'removals'], (db) => selectionFacts(db, ids))
}
