import type { ReactNode } from 'react'

import { useServices } from '@/src/context/Services'
import { useItem } from '@/src/hooks/items'
import { useObservedPart } from '@/src/hooks/observed'
import type { Item } from '@/src/types/records'

import type { Actions } from '../controls/action'
import { ActionSheet } from '../overlays/Sheet'
import { useItemFacts } from './useItemFacts'
import { useDownloadAction } from '@/src/components/downloads/useDownloadAction'
import { useMarkActions } from './useItemActions'
import { useShareActions } from './useShareActions'
import { useUpNextActions } from './useUpNextActions'

export function ItemSheet({ item: asOpened, extra = [] }: { item: Item; extra?: Actions }): ReactNode {
  const { playback } = useServices()
  // A download can end while the sheet is open.
  const item = useItem(asOpened.id, asOpened) ?? asOpened
  const { read, star } = useMarkActions(item)
  const upNext = useUpNextActions(item.id)
  const isInPlayer = useObservedPart(playback, (now) => now?.itemId === item.id)
  const canQueue = item.kind === 'episode' && !isInPlayer

  return (
    <ActionSheet
      title={useItemFacts(item).title}
      actions={[
        canQueue && upNext.playNext,
        canQueue && (upNext.isQueued ? upNext.remove : upNext.playLast),
        read,
        star,
        useDownloadAction(item),
        useShareActions(item).share,
        ...extra
      ]}
    />
  )
}
