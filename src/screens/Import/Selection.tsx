import { FlashList } from '@shopify/flash-list'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Callout } from '@/src/components/Callout'
import { Button } from '@/src/components/controls/buttons'
import { useTicks } from '@/src/components/controls/TickRow'
import { ProblemText } from '@/src/components/Problem'
import { Progress } from '@/src/components/Progress'
import { useImport } from '@/src/hooks/imports'
import { layout } from '@/src/theme/layout'
import type { ImportChoice, ImportOptions, ImportPreview, ImportSummary } from '@/src/types/imports'

import { FeedOptions } from './FeedOptions'
import { LineRow } from './LineRow'
import { entriesOf, linesOf } from './lines'

type OnImported = (summary: ImportSummary) => void

function ImportButton({
  choice,
  onImported
}: {
  choice: Required<Omit<ImportChoice, keyof ImportOptions>>
  onImported: OnImported
}): ReactNode {
  const { t } = useTranslation()
  const { start, isRunning, error, share } = useImport()
  const { feeds, links, emptyFolders } = choice

  function label(): string {
    if (feeds.length > 0) return t('import.start', { count: feeds.length })
    return links.length > 0 ? t('import.startLinks', { count: links.length }) : t('import.title')
  }

  return (
    <View style={layout.padded}>
      {!!error && <ProblemText error={error} />}
      {isRunning && <Progress label={t('import.title')} share={share} />}
      <Button
        mode="contained"
        label={label()}
        disabled={feeds.length + links.length + emptyFolders.length === 0}
        loading={isRunning}
        onPress={() => start(choice, onImported)}
      />
    </View>
  )
}

export function Selection({ preview, onImported }: { preview: ImportPreview; onImported: OnImported }): ReactNode {
  const { t } = useTranslation()
  const ticks = useTicks(entriesOf(preview))
  const [options, setOptions] = useState<ImportOptions>({})
  const choice = {
    ...options,
    feeds: preview.feeds.filter((feed) => ticks.ticked.has(feed)),
    links: preview.links.filter((link) => ticks.ticked.has(link)),
    emptyFolders: preview.emptyFolders.filter((name) => ticks.ticked.has(name))
  }

  return (
    <>
      <FlashList
        data={linesOf(preview)}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <LineRow line={item} ticks={ticks} />}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            {preview.hasBadEncoding && (
              <View style={layout.padded}>
                <Callout icon="alert-outline" text={t('import.badEncoding')} />
              </View>
            )}
            {preview.feeds.some(({ isSubscribed }) => !isSubscribed) && (
              <FeedOptions
                options={options}
                hasFolders={preview.feeds.some(({ folder }) => folder)}
                onChange={(change) => setOptions({ ...options, ...change })}
              />
            )}
          </>
        }
      />
      <ImportButton choice={choice} onImported={onImported} />
    </>
  )
}
