import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon, useTheme } from 'react-native-paper'

import { Row } from '@/src/components/controls/Row'
import { Artwork } from '@/src/components/Picture'
import { Text } from '@/src/components/Text'
import { useIsSubscribed } from '@/src/hooks/adding'
import { categoryName } from '@/src/locales/catalog'
import { factLine } from '@/src/locales/format'
import type { FeedLink } from '@/src/types/adding'
import type { CatalogSource } from '@/src/types/device'
import { siteName } from '@/src/utils/address'

interface Props {
  feed: FeedLink
  description: string
  isPodcast?: boolean
  onPress(): void
}

export function FeedLinkRow({ feed: { title, url }, description, isPodcast, onPress }: Props): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const isSubscribed = useIsSubscribed()(url)
  return (
    <Row
      label={title}
      labelLines={2}
      description={description}
      leading={<Artwork of={{}} name={title} size={40} />}
      trailing={
        <>
          {isPodcast && <Icon source="headphones" size={20} color={colors.onSurfaceVariant} />}
          <Icon source={isSubscribed ? 'check-circle' : 'plus'} size={24} color={colors.primary} />
        </>
      }
      onPress={isSubscribed ? undefined : onPress}>
      {isSubscribed && (
        <Text variant="labelLarge" tone="primary">
          {t('add.subscribed')}
        </Text>
      )}
    </Row>
  )
}

export function SourceRow({ source, onPress }: { source: CatalogSource; onPress(): void }): ReactNode {
  const isPodcast = source.kind === 'podcast'
  // A show's feed is mostly at a hosting service, whose name says nothing about it.
  const description = factLine(!isPodcast && siteName(source.url), categoryName(source.category), source.language.toUpperCase())
  return <FeedLinkRow feed={source} description={description} isPodcast={isPodcast} onPress={onPress} />
}
