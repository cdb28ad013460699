import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ChoiceRow } from '@/src/components/settings/rows'
import { useFormat } from '@/src/context/Interface'
import { useConfigureFeeds } from '@/src/hooks/feeds'
import type { Feed } from '@/src/types/records'

const SECONDS = [0, 5, 10, 15, 20, 30, 45, 60, 90, 120, 180, 300]

/** How much of each of a show's episodes is left out, at either end. */
export function SkipOptions({ feed }: { feed: Feed }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const configure = useConfigureFeeds([feed.id])
  return (['skipStartSec', 'skipEndSec'] as const).map((name) => (
    <ChoiceRow
      key={name}
      title={t(name === 'skipStartSec' ? 'player.skipStart' : 'player.skipEnd')}
      // A time that was imported from another app is offered too.
      choices={[...new Set([...SECONDS, feed[name]])]
        .sort((one, other) => one - other)
        .map((value) => ({ value, label: value ? format.timer(value) : t('player.sleepOff') }))}
      value={feed[name]}
      onChange={(value) => configure({ [name]: value })}
    />
  ))
}
