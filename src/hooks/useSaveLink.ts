import { useTranslation } from 'react-i18next'

import { showNotice } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'

import { useAttempt } from './useAttempt'

/** Gives a function that saves an address for later, and says where it went. */
export function useSaveLink(): (address: string, onSaved?: () => void) => void {
  const { t } = useTranslation()
  const { savedLinks } = useServices()
  const attempt = useAttempt()

  async function save(address: string, onSaved?: () => void): Promise<void> {
    await savedLinks.save(address)
    showNotice(t('saving.saved'))
    onSaved?.()
  }

  return (address, onSaved) => attempt(save(address, onSaved))
}
