import { useServices } from '@/src/context/Services'
import { useObservedPart } from '@/src/hooks/observed'
import type { Item } from '@/src/types/records'

/** Something that follows from an episode's position: the player's while it is loaded, else the saved one. */
export function usePosition<Part>(item: Item, pick: (positionSec: number) => Part): Part {
  return useObservedPart(useServices().playback, (now) => pick(now?.itemId === item.id ? now.positionSec : item.playPositionSec))
}
