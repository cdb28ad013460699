import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { EmptyState } from '@/src/components/EmptyState'
import { Heading } from '@/src/components/settings/rows'
import { OutsideText, Text } from '@/src/components/Text'
import type { Finding } from '@/src/core/feeds/finding/finder'

import { FeedLinkRow, SourceRow } from './rows'

interface Props<Kind> {
  finding: Extract<Finding, { kind: Kind }>
  onOpen(url: string): void
}

/** What a web page has to offer. */
export function PageFindings({ finding: { feeds, readable }, onOpen, saveButton }: Props<'page'> & { saveButton: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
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
      {readable !== null && (
        <View style={[styles.card, { backgroundColor: colors.elevation.level1 }]}>
          <OutsideText role="heading" variant="titleMedium" numberOfLines={3}>
            {readable}
          </OutsideText>
          {saveButton}
        </View>
      )}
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

const styles = StyleSheet.create({
  card: { marginHorizontal: 16, marginTop: 8, padding: 16, borderRadius: 20, gap: 12 },
  note: { padding: 16, gap: 2 }
})
