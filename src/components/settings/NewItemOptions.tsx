import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { FeedOptions } from '@/src/core/feeds/subscriptions'
import { AUTO_DOWNLOAD_CHOICES } from '@/src/types/records'

import { ChipGroup } from '../controls/Chips'
import { NotificationPrompt } from './NotificationPrompt'
import { SwitchRow } from './rows'

/** What happens when items arrive: for one feed, a feed being added, or a whole folder. */
export function NewItemOptions({ options, onChange }: { options: FeedOptions; onChange(change: FeedOptions): void }): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <SwitchRow
        label={t('feedSettings.notify')}
        description={t('feedSettings.notifyHint')}
        value={!!options.notify}
        onChange={(notify) => onChange({ notify })}
      />
      {options.notify && <NotificationPrompt />}
      <ChipGroup
        title={t('feedSettings.autoDownload')}
        choices={AUTO_DOWNLOAD_CHOICES.map((value) => ({ value, label: t(`feedSettings.auto.${value}`) }))}
        isSelected={(value) => value === options.autoDownload}
        onSelect={(autoDownload) => onChange({ autoDownload })}
      />
    </>
  )
}
