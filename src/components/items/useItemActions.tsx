import { useTranslation } from 'react-i18next'

import { useServices } from '@/src/context/Services'
import { useObservedPart } from '@/src/hooks/observed'
import { useAttempt } from '@/src/hooks/useAttempt'
import { isAudible } from '@/src/core/playback/nowPlaying'
import type { Item } from '@/src/types/records'

import type { Action } from '../controls/action'

export function useMarkActions(item: Item): { read: Action; star: Action } {
  const { t } = useTranslation()
  const { library } = useServices()
  const attempt = useAttempt()
  return {
    read: {
      icon: item.read ? 'circle-slice-8' : 'check',
      label: t(item.read ? 'item.markUnread' : 'item.markRead'),
      onPress: () => attempt(library.setRead([item.id], !item.read))
    },
    star: {
      icon: item.starred ? 'star' : 'star-outline',
      label: t(item.starred ? 'item.unstar' : 'item.star'),
      onPress: () => attempt(library.setStarred([item.id], !item.starred))
    }
  }
}

export function usePlayAction(itemId: string): Action {
  const { t } = useTranslation()
  const { playback } = useServices()
  const attempt = useAttempt()
  const isPlaying = useObservedPart(playback, (now) => now?.itemId === itemId && isAudible(now))
  return isPlaying
    ? { icon: 'pause', label: t('player.pause'), onPress: () => attempt(playback.pause()) }
    : { icon: 'play', label: t('player.play'), onPress: () => attempt(playback.play(itemId)) }
}
