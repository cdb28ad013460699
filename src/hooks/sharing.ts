import { useTranslation } from 'react-i18next'

import { showNotice } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import type { SocialNetwork } from '@/src/core/exchange/sharing'
import type { Item } from '@/src/types/records'

import { useAttempt } from './useAttempt'

/** For words or a link from an article, as opposed to the item itself. */
export function useShareText(): { copy(text: string): void; share(text: string): void } {
  const { t } = useTranslation()
  const { sharer } = useServices()
  const attempt = useAttempt()
  return {
    copy: (title) => attempt(sharer.copy({ title, link: null }).then(() => showNotice(t('share.copied')))),
    share: (title) => attempt(sharer.showSheet({ title, link: null }))
  }
}

interface ItemSharing {
  showSheet(): Promise<unknown>
  copy(): Promise<unknown>
  /** These two give false when no app can take the item. */
  mail(): Promise<boolean>
  post(network: SocialNetwork): Promise<boolean>
}

export function useShareItem(item: Item): ItemSharing {
  const { sharer } = useServices()
  return {
    showSheet: () => sharer.describe(item).then(sharer.showSheet),
    copy: () => sharer.describe(item).then(sharer.copy),
    mail: () => sharer.describe(item).then(sharer.mail),
    post: async (network) => sharer.post(network, await sharer.describe(item))
  }
}
