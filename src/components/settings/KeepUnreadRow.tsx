import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '@/src/components/overlays/dialogs'
import { showOverlay } from '@/src/context/overlays'
import { useKeepUnreadDays } from '@/src/hooks/downloads'
import { KEEP_UNREAD_DAYS } from '@/src/types/settings'

import { ChoiceRow } from './rows'

export function KeepUnreadRow(): ReactNode {
  const { t } = useTranslation()
  const [days, setDays] = useKeepUnreadDays()

  function choose(count: number): void {
    if (count === 0 || (days > 0 && count >= days)) return setDays(count)
    const texts = { title: t('settings.keepUnread'), message: t('settings.keepUnreadWarning', { count }), label: t('common.delete') }
    showOverlay(<ConfirmDialog {...texts} onConfirm={() => setDays(count)} />)
  }

  return (
    <ChoiceRow
      title={t('settings.keepUnread')}
      choices={KEEP_UNREAD_DAYS.map((count) => ({ value: count, label: count ? t('units.days', { count }) : t('settings.forEver') }))}
      value={days}
      onChange={choose}
    />
  )
}
