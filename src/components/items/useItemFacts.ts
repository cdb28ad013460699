import { useTranslation } from 'react-i18next'

import { useFormat } from '@/src/context/Interface'
import type { Item } from '@/src/types/records'

interface ItemFacts {
  title: string
  /** Season and episode. */
  numbering: string | null
  /** An episode's length, or what is left of it. */
  listeningTime: string | null
}

/** How far the user has got, from 0 to 1. */
export function shareDoneOf({ playPositionSec, durationSec, readProgress }: Item): number {
  return Math.min(playPositionSec / (durationSec || Infinity), 1) || readProgress
}

export function useItemFacts({ title, season, episode, played, durationSec, playPositionSec }: Item): ItemFacts {
  const { t } = useTranslation()
  const format = useFormat()

  function listeningTime(): string | null {
    if (played && playPositionSec === 0) return t('player.played')
    if (!durationSec) return null
    const time = format.duration(durationSec - playPositionSec)
    return playPositionSec > 0 ? t('player.timeLeft', { time }) : time
  }

  return {
    title: title || t('item.untitled'),
    numbering: episode === null ? null : t(season === null ? 'player.episode' : 'player.seasonEpisode', { season, episode }),
    listeningTime: listeningTime()
  }
}
