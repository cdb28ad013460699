import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/src/components/EmptyState'
import { ItemList } from '@/src/components/items/ItemList'
import { ListScreen } from '@/src/components/items/ListScreen'
import { NothingListed } from '@/src/components/items/NothingListed'
import { useListOptions } from '@/src/components/items/useListOptions'
import { useForgetPlace } from '@/src/hooks/marks'
import { useAttempt } from '@/src/hooks/useAttempt'
import { useReloadOnReturn } from '@/src/hooks/useItemList'

export function ContinueScreen(): ReactNode {
  const { t } = useTranslation()
  const attempt = useAttempt()
  const forgetPlace = useForgetPlace()
  const options = useListOptions({ kind: 'continue' })
  const { list, filters } = options
  useReloadOnReturn(list)

  return (
    <ListScreen list={list} name={t('continue.title')} filters={filters}>
      <ItemList
        list={list}
        extraActions={(item) => [
          { icon: 'close', label: t('continue.remove'), onPress: () => attempt(forgetPlace(item).then(list.reload)) }
        ]}
        empty={
          <NothingListed options={options}>
            <EmptyState icon="bookmark-outline" title={t('continue.empty')} hint={t('continue.emptyHint')} />
          </NothingListed>
        }
      />
    </ListScreen>
  )
}
