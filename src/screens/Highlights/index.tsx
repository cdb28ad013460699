import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SearchField } from '@/src/components/controls/fields'
import { EmptyState } from '@/src/components/EmptyState'
import { Spinner } from '@/src/components/Progress'
import { Screen } from '@/src/components/Screen'
import { useExportHighlights, useHighlightedItems } from '@/src/hooks/highlights'
import { useSettledText } from '@/src/hooks/useSettledText'

import { HighlightList } from './HighlightList'

/** Starred's second view: every highlighted passage and bookmarked moment, under its item. */
export function HighlightsView({ tabs }: { tabs: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const [typed, setTyped] = useState('')
  const search = useSettledText(typed)
  const entries = useHighlightedItems(search)
  const hasNone = useHighlightedItems('')?.length === 0
  const exportAll = useExportHighlights()

  function content(): ReactNode {
    if (!entries) return <Spinner />
    if (hasNone) return <EmptyState icon="marker" title={t('highlights.empty')} hint={t('highlights.emptyHint')} />
    if (entries.length === 0) return <EmptyState icon="magnify-close" title={t('search.empty')} hint={t('search.emptyHint')} />
    return <HighlightList key={search} entries={entries} />
  }

  return (
    <Screen
      isTab
      title={t('starred.title')}
      actions={[!!entries?.length && { icon: 'export-variant', label: t('highlights.export'), onPress: () => exportAll(search) }]}>
      {tabs}
      <View style={styles.search}>
        {entries && !hasNone && <SearchField label={t('highlights.search')} value={typed} onChangeText={setTyped} />}
      </View>
      {content()}
    </Screen>
  )
}

const styles = StyleSheet.create({ search: { paddingTop: 12 } })
