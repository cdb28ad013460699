import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/src/components/EmptyState'
import { ItemList } from '@/src/components/items/ItemList'
import { Screen } from '@/src/components/Screen'
import { showNotice } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import { setItemState } from '@/src/core/db/items'
import { useAttempt } from '@/src/hooks/useAttempt'
import { useItemList, useReloadOnReturn } from '@/src/hooks/useItemList'
import type { Item } from '@/src/types/records'

export function ContinueScreen(): ReactNode {
  const { t } = useTranslation()
  const { db, playback } = useServices()
  const attempt = useAttempt()
  const list = useItemList({ unfinished: true })
  useReloadOnReturn(list)

  async function remove({ id, playPositionSec, readProgress }: Item): Promise<void> {
    const setPlace = (place: Pick<Item, 'playPositionSec' | 'readProgress'>): Promise<unknown> =>
      setItemState(db, [id], place).then(list.reload)
    if (playback.get()?.itemId === id) await playback.close()
    await setPlace({ playPositionSec: 0, readProgress: 0 })
    showNotice(t('continue.removed'), { label: t('common.undo'), onPress: () => attempt(setPlace({ playPositionSec, readProgress })) })
  }

  return (
    <Screen title={t('continue.title')}>
      <ItemList
        list={list}
        extraActions={(item) => [{ icon: 'close', label: t('continue.remove'), onPress: () => attempt(remove(item)) }]}
        empty={<EmptyState icon="history" title={t('continue.empty')} hint={t('continue.emptyHint')} />}
      />
    </Screen>
  )
}
