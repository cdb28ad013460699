import { FlashList } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { Icon, useTheme } from 'react-native-paper'

import { ChipGroup, type Choice } from '@/src/components/controls/Chips'
import { Row } from '@/src/components/controls/Row'
import { EmptyState } from '@/src/components/EmptyState'
import { Sheet } from '@/src/components/overlays/Sheet'
import { Artwork } from '@/src/components/Picture'
import { Spinner } from '@/src/components/Progress'
import { Text } from '@/src/components/Text'
import { closeOverlay, showOverlay } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import type { Shelf } from '@/src/core/db/catalog'
import { categoryName } from '@/src/core/feeds/catalog/directory'
import { useFeeds } from '@/src/hooks/feeds'
import { useStored } from '@/src/hooks/useStored'
import { factLine } from '@/src/locales/format'
import type { CatalogSource } from '@/src/types/device/catalog'
import { addressKey, siteName } from '@/src/utils/address'

import { Lookup } from './Lookup'

export function Shelves({ onSelect }: { onSelect(shelf: Choice<Shelf>): void }): ReactNode {
  const { t } = useTranslation()
  const shelves = useStored(['shelves'], [], useServices().directory.shelves)
  if (!shelves) return <Spinner />

  const choicesOf = (some: Shelf[]): Choice<Choice<Shelf>>[] =>
    some.map((shelf) => {
      const label = shelf.category ? categoryName(shelf.category) : t('add.allPodcasts')
      return { label, value: { label, value: shelf } }
    })
  const podcastShelves = [{ category: null, podcasts: true }, ...shelves.filter(({ podcasts }) => podcasts)]

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <ChipGroup
        title={t('add.sites')}
        choices={choicesOf(shelves.filter(({ podcasts }) => !podcasts))}
        foldAfter={12}
        onSelect={onSelect}
      />
      <ChipGroup title={t('add.podcasts')} choices={choicesOf(podcastShelves)} onSelect={onSelect} />
    </ScrollView>
  )
}

function SourceRow({
  source: { title, url, category, language, kind },
  isSubscribed
}: {
  source: CatalogSource
  isSubscribed: boolean
}): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const lookup = (
    <Sheet title={title}>
      <Lookup address={url} onSubscribed={closeOverlay} />
    </Sheet>
  )
  return (
    <Row
      label={title}
      labelLines={2}
      description={factLine(siteName(url), categoryName(category), language.toUpperCase())}
      leading={<Artwork of={{}} name={title} size={40} />}
      trailing={
        <>
          {kind === 'podcast' && <Icon source="headphones" size={20} color={colors.onSurfaceVariant} />}
          <Icon source={isSubscribed ? 'check-circle' : 'plus'} size={24} color={colors.primary} />
        </>
      }
      onPress={isSubscribed ? undefined : () => showOverlay(lookup)}>
      {isSubscribed && (
        <Text variant="labelLarge" tone="primary">
          {t('add.subscribed')}
        </Text>
      )}
    </Row>
  )
}

/** The sources that match some words, or that stand on a shelf. */
export function Sources({ wanted, saysWhenEmpty }: { wanted: string | Shelf; saysWhenEmpty: boolean }): ReactNode {
  const { t, i18n } = useTranslation()
  const { directory } = useServices()
  const found = useStored(['sources', wanted, i18n.language], [], async () => ({
    key: JSON.stringify(wanted),
    sources: await (typeof wanted === 'string' ? directory.search(wanted) : directory.browse(wanted))
  }))
  const subscribed = new Set(useFeeds()?.map(({ url }) => addressKey(url)))
  if (!found) return <Spinner />

  return (
    <FlashList
      key={found.key}
      data={found.sources}
      keyExtractor={({ url }) => url}
      renderItem={({ item }) => <SourceRow source={item} isSubscribed={subscribed.has(addressKey(item.url))} />}
      ListEmptyComponent={saysWhenEmpty ? <EmptyState icon="magnify-close" title={t('search.empty')} hint={t('add.noMatchHint')} /> : null}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  )
}
