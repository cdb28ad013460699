import { useMutation, useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Action } from '@/src/components/controls/action'
import { Button } from '@/src/components/controls/buttons'
import { Row } from '@/src/components/controls/Row'
import { QueueWait } from '@/src/components/items/QueueWait'
import { Sheet } from '@/src/components/overlays/Sheet'
import { ProblemText } from '@/src/components/Problem'
import { CountedProgress, Progress, RefreshProgress } from '@/src/components/Progress'
import { Heading } from '@/src/components/settings/rows'
import { Text } from '@/src/components/Text'
import { useFormat } from '@/src/context/Interface'
import { closeOverlay, showOverlay } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import { jobsOfItems } from '@/src/core/db/queue'
import { useObserved } from '@/src/hooks/observed'
import { useAttempt } from '@/src/hooks/useAttempt'
import { useStored } from '@/src/hooks/useStored'
import type { PackPlan, PackRun } from '@/src/core/offline/pack'
import { factLine } from '@/src/locales/format'
import { layout } from '@/src/theme/layout'
import type { FeedScope } from '@/src/types/lists'
import type { Problem } from '@/src/types/records'

const FAILURES_NAMED = 5

export function usePackAction(scope: FeedScope): Action {
  const { t } = useTranslation()
  const { packer } = useServices()
  return {
    icon: 'bag-personal-outline',
    label: t('pack.title'),
    onPress() {
      if (packer.get()?.isOver) packer.dismiss()
      showOverlay(<PackSheet scope={scope} />)
    }
  }
}

export function packStatus({ isOver, plan, pending, failedIds }: PackRun): 'pack.packing' | 'pack.ready' | 'pack.partly' {
  if (!isOver) return 'pack.packing'
  return plan.leftOut + plan.failedFeeds.length + pending + failedIds.length === 0 ? 'pack.ready' : 'pack.partly'
}

/** Shows the pack that is under way or has just ended, or else plans one for the scope. */
export function PackSheet({ scope }: { scope: FeedScope }): ReactNode {
  const { t } = useTranslation()
  const run = useObserved(useServices().packer)
  return <Sheet title={t('pack.title')}>{!run ? <Plan scope={scope} /> : run.isOver ? <Report run={run} /> : <Packing run={run} />}</Sheet>
}

function Contents({ articles, episodes, leftOut }: { articles: number; episodes: number; leftOut: number }): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      {articles > 0 && <Row icon="text-box-outline" label={t('units.articles', { count: articles })} />}
      {episodes > 0 && <Row icon="headphones" label={t('units.episodes', { count: episodes })} />}
      {leftOut > 0 && <Row icon="database-alert-outline" label={t('pack.leftOut', { count: leftOut })} />}
    </>
  )
}

function Failures({ heading, failures }: { heading: string; failures: { id: string; title: string; error: Problem | null }[] }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  if (failures.length === 0) return null
  return (
    <>
      <Heading>{heading}</Heading>
      {failures.map(({ id, title, error }) => (
        <Row
          key={id}
          icon="alert-circle-outline"
          label={title || t('item.untitled')}
          labelLines={2}
          description={error ? format.reason(error) : ''}
          descriptionTone="error"
        />
      ))}
    </>
  )
}

function FailedFeeds({ plan }: { plan: PackPlan }): ReactNode {
  const { t } = useTranslation()
  const failures = plan.failedFeeds.slice(0, FAILURES_NAMED).map((feed) => ({ ...feed, error: feed.lastError }))
  return <Failures heading={factLine(t('problems.couldNotReach'), useFormat().number(plan.failedFeeds.length))} failures={failures} />
}

function StartButton({ plan, ...look }: { plan: PackPlan; mode: 'contained' | 'outlined'; label: string }): ReactNode {
  const { packer, errors } = useServices()
  const { mutate, isPending } = useMutation({ mutationFn: () => packer.start(plan), onError: errors.emit })
  return <Button {...look} loading={isPending} onPress={mutate} />
}

function Plan({ scope }: { scope: FeedScope }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const { packer } = useServices()
  const { data: plan, error, isFetching, refetch } = useQuery({ queryKey: ['packPlan', scope], queryFn: () => packer.plan(scope) })
  const hasWork = !!plan && plan.articles + plan.episodes > 0

  return (
    <>
      <Text tone="onSurfaceVariant" style={styles.hint}>
        {t('pack.hint')}
      </Text>
      {plan && <Contents {...plan} />}
      {hasWork && <Row icon="database-outline" label={t('pack.size', { size: format.bytes(plan.bytes) })} />}
      {!hasWork && plan?.leftOut === 0 && <Row icon="check" label={t('pack.nothing')} />}
      {plan && <FailedFeeds plan={plan} />}
      <View style={layout.padded}>
        {isFetching && (
          <RefreshProgress>
            <Progress label={t('common.loading')} />
          </RefreshProgress>
        )}
        {error && <ProblemText error={error} />}
        {error && <Button mode="contained" label={t('common.retry')} onPress={refetch} />}
        {hasWork && <StartButton mode="contained" label={t('pack.start')} plan={plan} />}
        {plan && !hasWork && <Button mode="contained-tonal" label={t('common.done')} onPress={closeOverlay} />}
      </View>
    </>
  )
}

function Packing({ run: { plan, pending } }: { run: PackRun }): ReactNode {
  const { t } = useTranslation()
  const { packer } = useServices()
  const attempt = useAttempt()
  const total = Math.max(plan.articles + plan.episodes, pending)
  return (
    <View style={layout.padded}>
      <CountedProgress label={t('pack.packing')} done={total - pending} total={total} />
      <QueueWait />
      <Button
        mode="outlined"
        label={t('pack.stop')}
        onPress={() => {
          closeOverlay()
          attempt(packer.stop())
        }}
      />
    </View>
  )
}

function Report({ run }: { run: PackRun }): ReactNode {
  const { t } = useTranslation()
  const { packer, downloads } = useServices()
  const attempt = useAttempt()
  const named = run.failedIds.slice(0, FAILURES_NAMED)
  const failures = useStored(['packFailures', named], ['downloads'], (db) => jobsOfItems(db, named))

  return (
    <>
      <Heading>{t(packStatus(run))}</Heading>
      <Contents articles={run.articlesReady} episodes={run.episodesReady} leftOut={run.plan.leftOut + run.pending} />
      {run.imagesMissing > 0 && <Row icon="image-off-outline" label={t('downloads.picturesMissing', { count: run.imagesMissing })} />}
      <Failures heading={t('pack.failed', { count: run.failedIds.length })} failures={failures ?? []} />
      <FailedFeeds plan={run.plan} />
      <View style={layout.padded}>
        {named.length > 0 && <StartButton mode="outlined" label={t('common.retry')} plan={run.plan} />}
        {run.pending > 0 && (
          <Button mode="outlined" label={t('downloads.anyway')} onPress={() => attempt(downloads.allowOverLimit(run.plan.itemIds))} />
        )}
        <Button
          mode="contained"
          label={t('common.done')}
          onPress={() => {
            closeOverlay()
            packer.dismiss()
          }}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: 16, paddingBottom: 8 } })
