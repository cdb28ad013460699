import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Text as Span, StyleSheet, View } from 'react-native'
import { Icon, useTheme } from 'react-native-paper'

import { useFormat } from '@/src/context/Interface'
import { useNow } from '@/src/hooks/useNow'
import { layout, TARGET_SIZE } from '@/src/theme/layout'
import type { Excerpt, ListedItem, RowMark } from '@/src/types/lists'
import type { Item } from '@/src/types/records'

import { OutsideText, Text } from '../Text'
import { useItemFacts } from './useItemFacts'

const DOWNLOAD_BADGES = {
  queued: { icon: 'progress-download', state: 'queued', color: 'onSurfaceVariant' },
  cached: { icon: 'arrow-down-circle', state: 'done', color: 'primary' },
  incomplete: { icon: 'arrow-down-circle-outline', state: 'incomplete', color: 'onSurfaceVariant' },
  textOnly: { icon: 'text-box-check-outline', state: 'textOnly', color: 'onSurfaceVariant' },
  summaryOnly: { icon: 'text-short', state: 'summaryOnly', color: 'onSurfaceVariant' },
  failed: { icon: 'alert-circle-outline', state: 'failed', color: 'error' }
} as const

export interface RowLook {
  /** In a feed's own list, a line of summary takes the place of its name and cover. */
  isOwnFeed: boolean
  dating: 'publishedAt' | 'openedAt'
  mark: RowMark
}

type SummaryProps = RowLook & { item: ListedItem; isDimmed: boolean }

/** All that a row shows, as one label for screen readers. */
export function useRowLabel(item: Item, { dating, mark }: Omit<RowLook, 'isOwnFeed'>): string {
  const { t } = useTranslation()
  const { title, numbering } = useItemFacts(item)
  const age = useFormat().ago(item[dating], useNow())
  const download = item.cachedState !== 'none' && t(`downloads.state.${DOWNLOAD_BADGES[item.cachedState].state}`)
  const status = !item[mark] && t(mark === 'read' ? 'item.unread' : 'podcasts.unplayedOnly')
  return [title, item.sourceName, numbering, age, status, item.starred && t('item.starred'), download].filter(Boolean).join(', ')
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

function UnreadDot({ isShown }: { isShown: boolean }): ReactNode {
  const { colors } = useTheme()
  return <View style={[styles.dot, isShown && { backgroundColor: colors.primary }]} />
}

export function Badges({ item: { starred, cachedState }, hasButton }: { item: Item; hasButton?: boolean }): ReactNode {
  const { colors } = useTheme()
  const download = cachedState !== 'none' && !(hasButton && cachedState !== 'textOnly') && DOWNLOAD_BADGES[cachedState]
  return (
    <>
      {starred && <Icon source="star" size={16} color={colors.primary} />}
      {download && <Icon source={download.icon} size={16} color={colors[download.color]} />}
    </>
  )
}

/** The words and badges of a row. */
export function ItemSummary({ item, isOwnFeed, dating, mark, isDimmed }: SummaryProps): ReactNode {
  const { title, numbering } = useItemFacts(item)
  const age = useFormat().ago(item[dating], useNow())
  const { excerpt, summary } = item
  const excerptText = excerpt && excerpt.before + excerpt.match + excerpt.after
  const isMatchInTitle = excerptText === title
  // An untitled post is headed by its opening words already.
  const showsSummary = isOwnFeed && !excerpt && !!summary && !summary.startsWith(title.replace(/…$/, ''))
  const origin = isOwnFeed ? numbering : item.sourceName
  const lesser = isDimmed ? 'dimmed' : 'onSurfaceVariant'

  return (
    <>
      <OutsideText text={title} variant="bodyLarge" tone={isDimmed ? 'dimmed' : 'onSurface'} style={styles.title}>
        {excerpt && isMatchInTitle ? <Highlighted {...excerpt} /> : title}
      </OutsideText>
      {excerpt && !isMatchInTitle && (
        <OutsideText text={excerptText} tone={lesser} numberOfLines={2} style={styles.tight}>
          <Highlighted {...excerpt} />
        </OutsideText>
      )}
      {showsSummary && (
        <OutsideText tone="dimmed" numberOfLines={item.kind === 'episode' ? 2 : 1} style={styles.tight}>
          {summary}
        </OutsideText>
      )}
      <View style={[layout.row, styles.facts, item.kind === 'article' && styles.besideButton]}>
        {!item[mark] && <UnreadDot isShown />}
        {!!origin && (
          <OutsideText variant="labelMedium" tone={lesser} numberOfLines={1} style={[layout.shrink, styles.tight]}>
            {origin}
          </OutsideText>
        )}
        <Text variant="bodySmall" tone="dimmed" style={[styles.age, styles.tight]}>
          {age}
        </Text>
        <Badges item={item} hasButton={isOwnFeed && item.kind === 'episode' && !excerpt} />
      </View>
    </>
  )
}

/** The same in the height of one target, with the facts in a column at the far end. */
export function CompactSummary({ item, isOwnFeed, dating, mark, isDimmed, trailing }: SummaryProps & { trailing: ReactNode }): ReactNode {
  const { colors } = useTheme()
  const { title, numbering } = useItemFacts(item)
  const age = useFormat().ago(item[dating], useNow())
  const origin = isOwnFeed ? numbering : item.sourceName
  return (
    <View style={[layout.row, styles.compact]}>
      <UnreadDot isShown={!item[mark]} />
      <OutsideText tone={isDimmed ? 'dimmed' : 'onSurface'} numberOfLines={2} style={[layout.fill, styles.compactTitle]}>
        {title}
      </OutsideText>
      <Badges item={item} />
      {item.kind === 'episode' && <Icon source="headphones" size={16} color={colors.onSurfaceVariant} />}
      <View style={[styles.column, !!origin && styles.named]}>
        {!!origin && (
          <OutsideText variant="labelMedium" tone={isDimmed ? 'dimmed' : 'onSurfaceVariant'} numberOfLines={1} style={styles.tight}>
            {origin}
          </OutsideText>
        )}
        <Text variant="bodySmall" tone="dimmed" numberOfLines={1} style={styles.tight}>
          {age}
        </Text>
      </View>
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  title: { lineHeight: 22, letterSpacing: 0 },
  tight: { letterSpacing: 0 },
  match: { fontWeight: '700' },
  facts: { gap: 6, minHeight: 20 },
  besideButton: { marginTop: 'auto', marginEnd: 28 },
  dot: { width: 6, height: 6, borderRadius: 3 },
  age: { flexGrow: 1, flexShrink: 0 },
  compact: { minHeight: TARGET_SIZE - 1, paddingStart: 5, paddingEnd: 12, paddingVertical: 5, gap: 5 },
  compactTitle: { lineHeight: 18, letterSpacing: 0 },
  column: { alignItems: 'flex-end', paddingStart: 4 },
  named: { width: '23%' }
})
