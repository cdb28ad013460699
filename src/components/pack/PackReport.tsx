import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/src/components/controls/buttons'
import { Row } from '@/src/components/controls/Row'
import { QueueWait } from '@/src/components/downloads/QueueWait'
import { useShortfall } from '@/src/components/downloads/useShortfall'
import { CountedProgress } from '@/src/components/Progress'
import { RoundIcon } from '@/src/components/RoundIcon'
import { Heading } from '@/src/components/settings/rows'
import { useFormat } from '@/src/context/Interface'
import { closeOverlay } from '@/src/context/overlays'
import type { PackStatus } from '@/src/core/db/pack'
import { usePackCommands, usePackShortfalls } from '@/src/hooks/pack'
import { useAttempt } from '@/src/hooks/useAttempt'
import { factLine } from '@/src/locales/format'
import { layout } from '@/src/theme/layout'
import type { PackPlan } from '@/src/types/downloads'

const NAMED_AT_FIRST = 3

/** What a pack goes without from the start. */
export function PlanShortfalls({ leftOut, staleFeeds }: Pick<PackPlan, 'leftOut' | 'staleFeeds'>): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const [shown, setShown] = useState(NAMED_AT_FIRST)
  return (
    <>
      {leftOut > 0 && <Row icon="database-alert-outline" label={t('pack.leftOut', { count: leftOut })} />}
      {staleFeeds.length > 0 && <Heading>{t('pack.notRefreshed', { count: staleFeeds.length })}</Heading>}
      {staleFeeds.slice(0, shown).map(({ id, title, error }) => (
        <Row key={id} icon="rss-off" label={title} labelLines={1} description={error ? format.reason(error) : undefined} />
      ))}
      {staleFeeds.length > shown && <Button label={t('common.showMore')} onPress={() => setShown(shown + 30)} />}
    </>
  )
}

export function Packing({ status: { total, pending } }: { status: PackStatus }): ReactNode {
  const { t } = useTranslation()
  const { stop, pendingIds } = usePackCommands()
  const attempt = useAttempt()
  return (
    <View style={layout.padded}>
      <CountedProgress label={t('pack.packing')} done={total - pending} total={total} />
      <QueueWait itemIds={pendingIds} />
      <Button
        mode="outlined"
        label={t('pack.stop')}
        onPress={() => {
          closeOverlay()
          attempt(stop())
        }}
      />
    </View>
  )
}

export function PackReport({ status }: { status: PackStatus }): ReactNode {
  const { t } = useTranslation()
  const { retry, dismissReport } = usePackCommands()
  const attempt = useAttempt()
  const shortfallOf = useShortfall()
  const [shown, setShown] = useState(NAMED_AT_FIRST)
  const shortfalls = usePackShortfalls(shown)
  const { phase, articles, episodes, lacking, absent } = status

  return (
    <>
      <Row
        leading={<RoundIcon icon={phase === 'ready' ? 'check' : 'alert-outline'} />}
        label={t(`pack.${phase}`)}
        description={factLine(
          articles > 0 && t('units.articles', { count: articles }),
          episodes > 0 && t('units.episodes', { count: episodes })
        )}
      />
      {lacking + absent > 0 && <Heading>{t('pack.notReady', { count: lacking + absent })}</Heading>}
      {shortfalls.map((download) => (
        <Row
          key={download.id}
          icon="alert-circle-outline"
          label={download.title || t('item.untitled')}
          labelLines={2}
          description={shortfallOf(download)}
        />
      ))}
      {lacking > shown && <Button label={t('common.showMore')} onPress={() => setShown(shown + 30)} />}
      <PlanShortfalls {...status} />
      <View style={layout.padded}>
        {lacking + absent + status.staleFeeds.length > 0 && (
          <Button mode="outlined" label={t('common.retry')} onPress={() => attempt(retry())} />
        )}
        <Button
          mode="contained"
          label={t('common.done')}
          onPress={() => {
            closeOverlay()
            attempt(dismissReport())
          }}
        />
      </View>
    </>
  )
}
