import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { showNotice } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import { addToUpNext } from '@/src/db/upNext'
import { useItem } from '@/src/hooks/items'
import { useObservedPart } from '@/src/hooks/observed'
import { useAttempt } from '@/src/hooks/useAttempt'
import type { Item } from '@/src/types/records'

import type { Actions } from '../controls/action'
import { ActionSheet } from '../overlays/Sheet'
import { useItemFacts } from './useItemFacts'
import { useDownloadAction, useMarkActions } from './useItemActions'
import { useShareActions } from './useShareActions'

export function ItemSheet({ item: asOpened, extra = [] }: { item: Item; extra?: Actions }): ReactNode {
  const { t } = useTranslation()
  const { db, playback } = useServices()
  const attempt = useAttempt()
  // A download can end while the sheet is open.
  const item = useItem(asOpened.id, asOpened) ?? asOpened
  const { read, star } = useMarkActions(item)
  const queue = (end: 'first' | 'last'): void => attempt(addToUpNext(db, item.id, end).then(() => showNotice(t('upNext.added'))))
  const isInPlayer = useObservedPart(playback, (now) => now?.itemId === item.id)
  const canQueue = !!item.enclosureUrl && !isInPlayer

  return (
    <ActionSheet
      title={useItemFacts(item).title}
      actions={[
        canQueue && { icon: 'playlist-play', label: t('upNext.playNext'), onPress: () => queue('first') },
        canQueue && { icon: 'playlist-plus', label: t('upNext.playLast'), onPress: () => queue('last') },
        read,
        star,
        useDownloadAction(item),
        useShareActions(item).share,
        ...extra
      ]}
    />
  )
}
