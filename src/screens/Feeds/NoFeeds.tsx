import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import type { Action } from '@/src/components/controls/action'
import { Button, IconAction } from '@/src/components/controls/buttons'
import { TickRow, type Ticks, useTicks } from '@/src/components/controls/TickRow'
import { EmptyState } from '@/src/components/EmptyState'
import { ProblemText } from '@/src/components/Problem'
import { Heading } from '@/src/components/settings/rows'
import { useStarterSets } from '@/src/hooks/adding'
import { useImport } from '@/src/hooks/imports'
import { categoryName } from '@/src/locales/catalog'
import { factLine } from '@/src/locales/format'
import type { CatalogSource, StarterSet } from '@/src/types/device'

function Topic({ set: { topic, sources }, ticks }: { set: StarterSet; ticks: Ticks<CatalogSource> }): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const name = categoryName(topic)
  return (
    <>
      <TickRow
        label={name}
        description={isOpen ? undefined : factLine(...sources.map(({ title }) => title))}
        values={sources}
        ticks={ticks}
        buttons={
          <IconAction
            icon={isOpen ? 'chevron-up' : 'chevron-down'}
            label={t(isOpen ? 'folders.collapse' : 'folders.expand', { name })}
            onPress={() => setIsOpen(!isOpen)}
          />
        }
      />
      {isOpen && (
        <View style={styles.sources}>
          {sources.map((source) => (
            <TickRow key={source.url} label={source.title} values={[source]} ticks={ticks} />
          ))}
        </View>
      )}
    </>
  )
}

/** The first screen of an empty app, with well-known sources to start from. */
export function NoFeeds({ add, importFeeds }: { add: Action; importFeeds: Action }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const sets = useStarterSets() ?? []
  const ticks = useTicks<CatalogSource>()
  const { start, isRunning, error } = useImport()
  const feeds = sets
    .flatMap(({ sources }) => sources.filter((source) => ticks.ticked.has(source)))
    .map(({ url, title }) => ({ url, title, siteUrl: null, folder: null, isSubscribed: false, episodes: [] }))

  return (
    <>
      <EmptyState
        icon="bag-personal-outline"
        title={t('feeds.empty')}
        hint={t('feeds.emptyHint')}
        below={
          <>
            {sets.length > 0 && <Heading>{t('add.starters')}</Heading>}
            {sets.map((set) => (
              <Topic key={set.topic} set={set} ticks={ticks} />
            ))}
          </>
        }>
        <Button mode="contained" {...add} />
        <Button mode="outlined" {...importFeeds} />
      </EmptyState>
      {feeds.length > 0 && (
        <View style={[styles.bar, { backgroundColor: colors.elevation.level1 }]}>
          {!!error && <ProblemText error={error} />}
          <Button
            mode="contained"
            label={t('add.subscribeTo', { count: feeds.length })}
            loading={isRunning}
            onPress={() => start({ feeds })}
          />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  sources: { paddingStart: 24 },
  bar: { paddingHorizontal: 16, paddingVertical: 8, gap: 8 }
})
