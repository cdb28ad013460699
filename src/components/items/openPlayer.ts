import { router } from 'expo-router'

import type { Item } from '@/src/types/records'

export function openPlayer(itemId: string): void {
  router.navigate({ pathname: '/player/[id]', params: { id: itemId } })
}

/** An episode that was downloaded for its text alone opens in the Reader. */
export function opensInPlayer({ kind, cachedState }: Item): boolean {
  return kind === 'episode' && cachedState !== 'textOnly'
}
