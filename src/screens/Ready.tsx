import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/src/components/controls/buttons'
import { EmptyState } from '@/src/components/EmptyState'
import { ItemList } from '@/src/components/items/ItemList'
import { useListOptions } from '@/src/components/items/useListOptions'
import { usePackAction } from '@/src/components/pack/PackSheet'
import { CoveringScreen } from '@/src/components/Screen'
import { useItemList } from '@/src/hooks/useItemList'

export function ReadyScreen(): ReactNode {
  const { t } = useTranslation()
  const { query, sort } = useListOptions({ kind: 'ready' })
  const list = useItemList(query)
  const pack = usePackAction({ kind: 'all' })
  return (
    <CoveringScreen title={t('ready.title')} actions={[sort]}>
      <ItemList
        list={list}
        empty={
          <EmptyState icon="bag-personal-outline" title={t('ready.nothing')} hint={t('downloads.emptyHint')}>
            <Button mode="contained" {...pack} />
          </EmptyState>
        }
      />
    </CoveringScreen>
  )
}
