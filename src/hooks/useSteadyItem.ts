import { useState } from 'react'

import type { Item } from '@/src/types/records'

import { useItem } from './items'

/** For a bar that moves on from item to item. It keeps the last until the next has loaded, and so never blinks. */
export function useSteadyItem(id: string): Item | null {
  const item = useItem(id)
  const [last, setLast] = useState(item ?? null)
  if (item !== undefined && item !== last) setLast(item)
  return last
}
