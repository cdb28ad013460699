import { useTranslation } from 'react-i18next'

import { useMarks } from '@/src/hooks/marks'
import { useItemPlaying, usePlayer } from '@/src/hooks/playback'
import { usePlayedMarks } from '@/src/hooks/shows'
import type { Item } from '@/src/types/records'
import { isAudible } from '@/src/utils/listening'

import type { Action } from '../controls/action'

export function useMarkActions(item: Item): Record<'read' | 'played' | 'star', Action> {
  const { t } = useTranslation()
  const { setRead, setStarred } = useMarks()
  const { setPlayed } = usePlayedMarks()
  return {
    read: {
      icon: item.read ? 'circle-slice-8' : 'check',
      label: t(item.read ? 'item.markUnread' : 'item.markRead'),
      onPress: () => setRead([item.id], !item.read)
    },
    played: {
      icon: item.played ? 'circle-slice-8' : 'check-circle-outline',
      label: t(item.played ? 'podcasts.markUnplayed' : 'podcasts.markPlayed'),
      onPress: () => setPlayed([item.id], !item.played)
    },
    star: {
      icon: item.starred ? 'star' : 'star-outline',
      label: t(item.starred ? 'item.unstar' : 'item.star'),
      onPress: () => setStarred([item.id], !item.starred)
    }
  }
}

/** With `isSpoken` it reads the item's text aloud, even an episode's. */
export function usePlayAction(itemId: string, isSpoken = false): Action {
  const { t } = useTranslation()
  const { play, readAloud, pause } = usePlayer()
  const isPlaying = useItemPlaying(itemId, (now) => now.isSpoken === isSpoken && isAudible(now))
  return isPlaying
    ? { icon: 'pause', label: t('player.pause'), onPress: pause }
    : { icon: 'play', label: t('player.play'), onPress: () => (isSpoken ? readAloud : play)(itemId) }
}
