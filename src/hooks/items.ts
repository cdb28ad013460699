import { useQuery } from '@tanstack/react-query'

import { useServices } from '@/src/context/Services'
import type { Db } from '@/src/core/db/database'
import { getItems } from '@/src/core/db/items'
import { countItems } from '@/src/core/db/lists'
import type { ListQuery } from '@/src/types/lists'
import type { Item } from '@/src/types/records'

import { useStored } from './useStored'

let batch: { ids: string[]; items: Promise<Item[]> } | null = null

/** Rows that ask in the same moment share one query. */
async function loadItem(db: Db, id: string): Promise<Item | null> {
  const ids: string[] = []
  batch ??= {
    ids,
    items: Promise.resolve().then(() => {
      batch = null
      return getItems(db, ids)
    })
  }
  batch.ids.push(id)
  return (await batch.items).find((item) => item.id === id) ?? null
}

/**
 * An item as it is now, or null once it has been deleted. Each row follows its own item, so a change costs as much as
 * the rows on screen, however long the list.
 */
export function useItem(id: string, asListed?: Item): Item | null | undefined {
  const { db } = useServices()
  return useQuery({
    queryKey: ['item', id],
    meta: { topics: ['items', 'positions', 'removals'] },
    queryFn: () => loadItem(db, id),
    placeholderData: asListed,
    throwOnError: true
  }).data
}

export function useItemCount(list: ListQuery): number | undefined {
  return useStored(['count', list], ['items', 'positions', 'arrivals', 'removals'], (db) => countItems(db, list))
}
