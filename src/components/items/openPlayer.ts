import { router } from 'expo-router'

export function openPlayer(itemId: string): void {
  router.navigate({ pathname: '/player/[id]', params: { id: itemId } })
}
