import { useTranslation } from 'react-i18next'

import { useItemPlaying } from '@/src/hooks/playback'
import { useUpNext, useUpNextEditor } from '@/src/hooks/upNext'
import type { Item } from '@/src/types/records'

import type { Actions } from '../controls/action'

/** The ways into and out of Up next that an item has now. An article has one, to keep its sheet short. */
export function useUpNextActions(item: Item): Actions {
  const { id, kind, feedId } = item
  const { t } = useTranslation()
  const { add, remove, playFromHere } = useUpNextEditor()
  const isQueued = !!useUpNext()?.some((queued) => queued.id === id)
  const isInPlayer = !!useItemPlaying(id, () => true)
  const isEpisode = kind === 'episode'
  return [
    isEpisode && !!feedId && { icon: 'animation-play-outline', label: t('upNext.playFromHere'), onPress: () => playFromHere(item) },
    isEpisode && !isInPlayer && { icon: 'playlist-play', label: t('upNext.playNext'), onPress: () => add(id, 'first') },
    !isQueued &&
      !isInPlayer && { icon: 'playlist-plus', label: t(isEpisode ? 'upNext.playLast' : 'upNext.add'), onPress: () => add(id, 'last') },
    isQueued && { icon: 'playlist-remove', label: t('upNext.remove'), onPress: () => remove([id]) }
  ]
}
