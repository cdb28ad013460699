import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { EmptyState } from '@/src/components/EmptyState'
import { Heading } from '@/src/components/settings/rows'
import { Text } from '@/src/components/Text'
import type { Finding } from '@/src/core/feeds/finding/finder'

import { FeedLinkRow, SourceRow } from './rows'

interface Props<Kind> {
  finding: Extract<Finding, { kind: Kind }>
  onOpen(url: string): void
}

/** What a web page has to offer. */
export function PageFindings({ finding: { feeds }, onOpen }: Props<'page'>): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      {feeds.length > 0 && <Heading>{t('add.advertised')}</Heading>}
      {feeds.map((feed) => (
        <FeedLinkRow
          key={feed.url}
          feed={feed}
          description={feed.url.replace(/^https?:\/\/(?:www\.)?/, '')}
          onPress={() => onOpen(feed.url)}
        />
      ))}
      <View role="status" aria-live="polite" style={styles.note}>
        <Text variant="labelMedium" tone="onSurfaceVariant">
          {t('problems.notFeed')}
        </Text>
        <Text variant="bodySmall" tone="onSurfaceVariant">
          {t(feeds.length > 0 ? 'add.pageWithFeeds' : 'add.pageWithoutFeeds')}
        </Text>
      </View>
    </>
  )
}

/** The catalog's matches for a show that Apple Podcasts or Spotify lists. */
export function ShowFindings({ finding: { name, sources }, onOpen }: Props<'show'>): ReactNode {
  const { t } = useTranslation()
  if (sources.length === 0) {
    return (
      <EmptyState icon="magnify-close" title={name ? t('add.showMissing', { name }) : t('search.empty')} hint={t('add.showMissingHint')} />
    )
  }
  return (
    <>
      <Heading>{t('add.showMatches', { name })}</Heading>
      {sources.map((source) => (
        <SourceRow key={source.url} source={source} onPress={() => onOpen(source.url)} />
      ))}
    </>
  )
}

const styles = StyleSheet.create({ note: { padding: 16, gap: 2 } })
