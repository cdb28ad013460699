import type { ReactNode } from 'react'

import { useItem } from '@/src/hooks/items'
import type { Item } from '@/src/types/records'

import type { Actions } from '../controls/action'
import { ActionSheet } from '../overlays/Sheet'
import { useItemFacts } from './useItemFacts'
import { useDownloadAction } from '@/src/components/downloads/useDownloadAction'
import { useMarkActions } from './useItemActions'
import { useShareActions } from './useShareActions'
import { useUpNextActions } from './useUpNextActions'

export function ItemSheet({ item: asOpened, extra = [] }: { item: Item; extra?: Actions }): ReactNode {
  // A download can end while the sheet is open.
  const item = useItem(asOpened.id, asOpened) ?? asOpened
  const { read, star } = useMarkActions(item)

  return (
    <ActionSheet
      title={useItemFacts(item).title}
      actions={[...useUpNextActions(item), read, star, useDownloadAction(item), useShareActions(item).share, ...extra]}
    />
  )
}
