import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/src/components/EmptyState'
import { ItemList } from '@/src/components/items/ItemList'
import { Screen } from '@/src/components/Screen'
import { showNotice } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import { useAttempt } from '@/src/hooks/useAttempt'
import { useItemList, useReloadOnReturn } from '@/src/hooks/useItemList'
import type { Item } from '@/src/types/records'

export function ContinueScreen(): ReactNode {
  const { t } = useTranslation()
  const { library, playback } = useServices()
  const attempt = useAttempt()
  const list = useItemList({ scope: { kind: 'continue' }, sort: 'dateDesc' })
  useReloadOnReturn(list)

  async function remove(item: Item): Promise<void> {
    if (playback.get()?.itemId === item.id) await playback.close()
    const { undo } = await library.forgetPlace(item)
    await list.reload()
    showNotice(t('continue.removed'), { label: t('common.undo'), onPress: () => attempt(undo().then(list.reload)) })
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
