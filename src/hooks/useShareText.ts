import { useTranslation } from 'react-i18next'

import { showNotice } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'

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
