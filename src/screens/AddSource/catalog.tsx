import { FlashList } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import { ChipGroup, type Choice } from '@/src/components/controls/Chips'
import { EmptyState } from '@/src/components/EmptyState'
import { Sheet } from '@/src/components/overlays/Sheet'
import { Spinner } from '@/src/components/Progress'
import { Text } from '@/src/components/Text'
import { closeOverlay, showOverlay } from '@/src/context/overlays'
import { useShelves, useSources } from '@/src/hooks/adding'
import { categoryName } from '@/src/locales/catalog'
import type { FeedLink } from '@/src/types/adding'
import type { Shelf } from '@/src/types/device'

import { Lookup } from './Lookup'
import { SourceRow } from './rows'

const CHIPS_IN_VIEW = 12

export function Shelves({ onlyPodcasts, onSelect }: { onlyPodcasts: boolean; onSelect(shelf: Choice<Shelf>): void }): ReactNode {
  const { t } = useTranslation()
  const shelves = useShelves()
  if (!shelves) return <Spinner />

  const choicesOf = (some: Shelf[]): Choice<Choice<Shelf>>[] =>
    some.map((shelf) => {
      const label = shelf.category ? categoryName(shelf.category) : t('add.allPodcasts')
      return { label, value: { label, value: shelf } }
    })
  const siteShelves = onlyPodcasts ? [] : shelves.filter(({ podcasts }) => !podcasts)
  const podcastShelves = [{ category: null, podcasts: true }, ...shelves.filter(({ podcasts }) => podcasts)]

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Text tone="onSurfaceVariant" style={styles.hint}>
        {t('add.hint')}
      </Text>
      <ChipGroup title={t('add.sites')} choices={choicesOf(siteShelves)} foldAfter={CHIPS_IN_VIEW} onSelect={onSelect} />
      <ChipGroup
        title={t('add.podcasts')}
        choices={choicesOf(podcastShelves)}
        foldAfter={onlyPodcasts ? undefined : CHIPS_IN_VIEW}
        onSelect={onSelect}
      />
    </ScrollView>
  )
}

/** In a sheet, so that several can be added from one list. */
function showPreview({ title, url }: FeedLink): void {
  showOverlay(
    <Sheet title={title}>
      <Lookup address={url} onOpen={(feed) => showPreview({ title, url: feed.address })} onDone={closeOverlay} />
    </Sheet>
  )
}

/** The sources that match some words, or that stand on a shelf. */
export function Sources({ wanted, saysWhenEmpty }: { wanted: string | Shelf; saysWhenEmpty: boolean }): ReactNode {
  const { t } = useTranslation()
  const found = useSources(wanted)
  if (!found) return saysWhenEmpty && <Spinner />

  return (
    <FlashList
      key={found.key}
      data={found.sources}
      keyExtractor={({ url }) => url}
      renderItem={({ item }) => <SourceRow source={item} onPress={() => showPreview(item)} />}
      ListEmptyComponent={saysWhenEmpty ? <EmptyState icon="magnify-close" title={t('search.empty')} hint={t('add.noMatchHint')} /> : null}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  )
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: 16, paddingVertical: 6 } })
