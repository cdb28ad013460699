import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, useTheme } from 'react-native-paper'

import { Button } from '@/src/components/controls/buttons'
import { ChipGroup } from '@/src/components/controls/Chips'
import { Row } from '@/src/components/controls/Row'
import { RefreshProgress } from '@/src/components/Progress'
import { Heading, SwitchRow } from '@/src/components/settings/rows'
import { Text } from '@/src/components/Text'
import { useFormat } from '@/src/context/Interface'
import { useSettings } from '@/src/hooks/observed'
import { usePackCommands, usePackPlan } from '@/src/hooks/pack'
import { useAttempt } from '@/src/hooks/useAttempt'
import { factLine } from '@/src/locales/format'
import { layout } from '@/src/theme/layout'
import type { PackPick } from '@/src/types/downloads'
import type { FeedScope } from '@/src/types/lists'
import { PACK_CONTENTS, PACK_HOURS } from '@/src/types/settings'

import { PlanShortfalls } from './PackReport'

const PICKS_AT_FIRST = 12

function Totals({ picks }: { picks: PackPick[] }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const [listening, reading, bytes] = (['listeningSec', 'readingSec', 'bytes'] as const).map((field) =>
    picks.reduce((sum, pick) => sum + pick[field], 0)
  )
  const times = factLine(
    listening > 0 && t('pack.listening', { time: format.duration(listening) }),
    reading > 0 && t('pack.reading', { time: format.duration(Math.max(reading, 60)) })
  )
  return (
    <View aria-live="polite">
      {!!times && <Text variant="titleMedium">{times}</Text>}
      <Text tone="onSurfaceVariant">{bytes > 0 ? t('pack.size', { size: format.bytes(bytes) }) : t('pack.nothing')}</Text>
    </View>
  )
}

function PickRow({ pick, isTicked, onPress }: { pick: PackPick; isTicked: boolean; onPress(): void }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const time = useFormat().duration(Math.max(pick.listeningSec || pick.readingSec, 60))
  return (
    <Row
      role="checkbox"
      aria-checked={isTicked}
      icon={pick.withMedia ? 'headphones' : 'text-box-outline'}
      label={pick.title || t('item.untitled')}
      labelLines={2}
      description={factLine(pick.sourceName, time, pick.bytes === 0 && t('downloads.state.done'))}
      trailing={
        <Icon
          source={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={isTicked ? colors.primary : colors.onSurfaceVariant}
        />
      }
      onPress={onPress}
    />
  )
}

export function PackPlanner({ scope, onStarted }: { scope: FeedScope; onStarted(): void }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const [{ packHours, packContents, keepPacked }, update] = useSettings()
  const { plan, isRefreshing } = usePackPlan(scope)
  const { start } = usePackCommands()
  const attempt = useAttempt()
  const [untickedIds, setUntickedIds] = useState<string[]>([])
  const [shown, setShown] = useState(PICKS_AT_FIRST)
  const picks = plan?.picks ?? []
  const ticked = picks.filter(({ id }) => !untickedIds.includes(id))
  const episodes = ticked.filter(({ withMedia }) => withMedia).length
  const articles = ticked.length - episodes
  const toggle = (id: string): void =>
    setUntickedIds(untickedIds.includes(id) ? untickedIds.filter((other) => other !== id) : [...untickedIds, id])

  return (
    <>
      <ChipGroup
        title={t('pack.length')}
        choices={PACK_HOURS.map((value) => ({ value, label: value ? format.duration(value * 3600) : t('pack.everything') }))}
        isSelected={(value) => value === packHours}
        onSelect={(value) => update({ packHours: value })}
      />
      <ChipGroup
        title={t('pack.contents')}
        choices={PACK_CONTENTS.map((value) => ({ value, label: t(`feedSettings.auto.${value}`) }))}
        isSelected={(value) => value === packContents}
        onSelect={(value) => update({ packContents: value })}
      />
      <SwitchRow
        label={t('pack.keep')}
        description={t('pack.keepHint')}
        value={keepPacked}
        onChange={(value) => update({ keepPacked: value })}
      />
      <View style={layout.padded}>
        {plan && (ticked.length > 0 || (!isRefreshing && plan.staleFeeds.length + plan.leftOut === 0)) && <Totals picks={ticked} />}
        <Button
          mode="contained"
          label={t('pack.start')}
          disabled={!plan || (ticked.length === 0 && !isRefreshing)}
          onPress={() => attempt(start(scope, untickedIds).then(onStarted))}
        />
        {isRefreshing && <RefreshProgress />}
      </View>
      {plan && <PlanShortfalls {...plan} />}
      {picks.length > 0 && (
        <Heading>
          {factLine(
            (articles > 0 || !episodes) && t('units.articles', { count: articles }),
            episodes > 0 && t('units.episodes', { count: episodes })
          )}
        </Heading>
      )}
      {picks.slice(0, shown).map((pick) => (
        <PickRow key={pick.id} pick={pick} isTicked={!untickedIds.includes(pick.id)} onPress={() => toggle(pick.id)} />
      ))}
      {picks.length > shown && <Button label={t('common.showMore')} onPress={() => setShown(shown * 2 + 30)} style={styles.more} />}
    </>
  )
}

const styles = StyleSheet.create({ more: { alignSelf: 'center' } })
