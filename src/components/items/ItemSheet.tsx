import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { showOverlay } from '@/src/context/overlays'
import { useItem } from '@/src/hooks/items'
import type { RowMark } from '@/src/types/lists'
import type { Item } from '@/src/types/records'

import type { Action, Actions } from '../controls/action'
import { ActionSheet } from '../overlays/Sheet'
import { MuteDialog } from './MuteDialog'
import { useItemFacts } from './useItemFacts'
import { useDownloadAction } from '@/src/components/downloads/useDownloadAction'
import { useMarkActions } from './useItemActions'
import { useShareActions } from './useShareActions'
import { useUpNextActions } from './useUpNextActions'

export function ItemSheet({ item: asOpened, mark = 'read', extra = [] }: { item: Item; mark?: RowMark; extra?: Actions }): ReactNode {
  const { t } = useTranslation()
  // A download can end while the sheet is open.
  const item = useItem(asOpened.id, asOpened) ?? asOpened
  const { read, played, star } = useMarkActions(item)
  const marks = item.kind === 'episode' ? [played, mark === 'read' && read] : [read]
  const mute: Action = { icon: 'comment-off-outline', label: t('mutes.add'), onPress: () => showOverlay(<MuteDialog item={item} />) }

  return (
    <ActionSheet
      title={useItemFacts(item).title}
      actions={[
        ...useUpNextActions(item),
        ...marks,
        star,
        useDownloadAction(item),
        useShareActions(item).share,
        !!item.feedId && mute,
        ...extra
      ]}
    />
  )
}
