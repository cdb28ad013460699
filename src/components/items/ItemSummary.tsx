import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Text as Span, StyleSheet, View } from 'react-native'
import { Icon, useTheme } from 'react-native-paper'

import { type IconName, useFormat } from '@/src/context/Interface'
import { useNow } from '@/src/hooks/useNow'
import { layout } from '@/src/theme/layout'
import type { Excerpt } from '@/src/types/lists'
import type { Item } from '@/src/types/records'

import { OutsideText, Text } from '../Text'
import { useItemFacts } from './useItemFacts'

const DOWNLOAD_BADGES = {
  queued: { icon: 'progress-download', state: 'queued', color: 'onSurfaceVariant' },
  cached: { icon: 'check-circle', state: 'done', color: 'primary' },
  incomplete: { icon: 'check-circle-outline', state: 'incomplete', color: 'onSurfaceVariant' },
  textOnly: { icon: 'text-box-check-outline', state: 'textOnly', color: 'onSurfaceVariant' },
  summaryOnly: { icon: 'text-short', state: 'summaryOnly', color: 'onSurfaceVariant' },
  failed: { icon: 'alert-circle-outline', state: 'failed', color: 'error' }
} as const

/** All that a row shows, as one label for screen readers. */
export function useRowLabel(item: Item): string {
  const { t } = useTranslation()
  const { title, numbering } = useItemFacts(item)
  const age = useFormat().ago(item.publishedAt, useNow())
  const download = item.cachedState !== 'none' && t(`downloads.state.${DOWNLOAD_BADGES[item.cachedState].state}`)
  return [title, item.sourceName, numbering, age, !item.read && t('item.unread'), item.starred && t('item.starred'), download]
    .filter(Boolean)
    .join(', ')
}

function Highlighted({ before, match, after }: Excerpt): ReactNode {
  const { colors } = useTheme()
  return (
    <>
      {before}
      <Span style={[styles.match, { color: colors.onSecondaryContainer, backgroundColor: colors.secondaryContainer }]}>{match}</Span>
      {after}
    </>
  )
}

interface Props {
  item: Item
  excerpt?: Excerpt
  /** In a show's own list, an episode's number takes the place of its source. */
  isOwnFeed: boolean
}

/** The words and badges of a row. */
export function ItemSummary({ item, excerpt, isOwnFeed }: Props): ReactNode {
  const { colors } = useTheme()
  const { title, numbering } = useItemFacts(item)
  const age = useFormat().ago(item.publishedAt, useNow())
  const download =
    item.cachedState === 'none' || (item.kind === 'episode' && item.cachedState !== 'textOnly') ? null : DOWNLOAD_BADGES[item.cachedState]
  const excerptText = excerpt && excerpt.before + excerpt.match + excerpt.after
  const isMatchInTitle = excerptText === title
  const badge = (icon: IconName, color: string): ReactNode => <Icon source={icon} size={18} color={color} />

  return (
    <>
      <OutsideText
        text={title}
        variant={item.read ? 'bodyLarge' : 'titleMedium'}
        tone={item.read ? 'onSurfaceVariant' : 'onSurface'}
        numberOfLines={item.kind === 'episode' || excerpt ? 2 : 3}
        style={styles.title}>
        {excerpt && isMatchInTitle ? <Highlighted {...excerpt} /> : title}
      </OutsideText>
      {excerpt && !isMatchInTitle && (
        <OutsideText text={excerptText} tone="onSurfaceVariant" numberOfLines={3}>
          <Highlighted {...excerpt} />
        </OutsideText>
      )}
      <View style={[layout.row, styles.facts, item.kind === 'article' && styles.besideButton]}>
        {!item.read && <View style={[styles.dot, { backgroundColor: colors.primary }]} />}
        <OutsideText variant="labelMedium" tone={item.read ? 'onSurfaceVariant' : 'primary'} numberOfLines={1} style={styles.source}>
          {(isOwnFeed && numbering) || item.sourceName}
        </OutsideText>
        <Text variant="bodySmall" tone="onSurfaceVariant" style={styles.age}>
          {age}
        </Text>
        {item.starred && badge('star', colors.primary)}
        {download && badge(download.icon, colors[download.color])}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  title: { lineHeight: 22, letterSpacing: 0 },
  match: { fontWeight: '700' },
  facts: { gap: 6, minHeight: 20 },
  besideButton: { marginTop: 'auto', paddingTop: 4, marginEnd: 28 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  source: { flexShrink: 1, letterSpacing: 0.1 },
  age: { flexGrow: 1, flexShrink: 0, letterSpacing: 0.1 }
})
