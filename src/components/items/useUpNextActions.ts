import { useTranslation } from 'react-i18next'

import { showNotice } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import { addToUpNext, placeInUpNext, removeFromUpNext } from '@/src/core/db/upNext'
import { useUpNext } from '@/src/hooks/items'
import { useAttempt } from '@/src/hooks/useAttempt'

import type { Action } from '../controls/action'

interface UpNextActions extends Record<'playNext' | 'playLast' | 'moveUp' | 'moveDown' | 'remove', Action> {
  isQueued: boolean
}

export function useUpNextActions(itemId: string): UpNextActions {
  const { t } = useTranslation()
  const { db } = useServices()
  const attempt = useAttempt()
  const place = useUpNext()?.findIndex(({ id }) => id === itemId) ?? -1
  const add = (end: 'first' | 'last'): void => attempt(addToUpNext(db, itemId, end).then(() => showNotice(t('upNext.added'))))
  const moveTo = (target: number): void => attempt(placeInUpNext(db, itemId, target))

  async function remove(): Promise<void> {
    await removeFromUpNext(db, itemId)
    showNotice(t('upNext.removed'), { label: t('common.undo'), onPress: () => moveTo(place) })
  }

  return {
    isQueued: place >= 0,
    playNext: { icon: 'playlist-play', label: t('upNext.playNext'), onPress: () => add('first') },
    playLast: { icon: 'playlist-plus', label: t('upNext.playLast'), onPress: () => add('last') },
    moveUp: { icon: 'arrow-up', label: t('folders.moveUp'), onPress: () => moveTo(place - 1) },
    moveDown: { icon: 'arrow-down', label: t('folders.moveDown'), onPress: () => moveTo(place + 1) },
    remove: { icon: 'playlist-remove', label: t('upNext.remove'), onPress: () => attempt(remove()) }
  }
}
