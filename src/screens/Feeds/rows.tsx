import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, useTheme } from 'react-native-paper'

import { type Action, screenReaderActions } from '@/src/components/controls/action'
import { IconAction } from '@/src/components/controls/buttons'
import { Row, type RowProps } from '@/src/components/controls/Row'
import { Artwork } from '@/src/components/Picture'
import { Heading } from '@/src/components/settings/rows'
import { Text } from '@/src/components/Text'
import { useFormat } from '@/src/context/Interface'
import { showOverlay } from '@/src/context/overlays'
import { useFolderCommands } from '@/src/hooks/organizing'
import { FeedSheet } from '@/src/navigation/FeedSheet'
import { FolderSheet } from '@/src/navigation/FolderSheet'
import { openList } from '@/src/navigation/openList'
import { layout } from '@/src/theme/layout'
import { type FeedScope, type KindCounts, totalOf } from '@/src/types/lists'

import type { OutlineRow } from './outline'

export const ARTWORK_SIZE = 32

interface ListRowProps extends RowProps {
  scope: FeedScope
  unread: KindCounts
  isFailing?: boolean
  /** Opens on a long press. The list's own menu leads to it too. */
  sheet?: ReactNode
}

/** Opens a list. Its episodes are counted apart and more quietly, since a show's archive is not news. */
export function ListRow({ scope, unread, isFailing, sheet, ...row }: ListRowProps): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const format = useFormat()
  const more: Action = { icon: 'dots-vertical', label: t('common.moreFor', { name: row.label }), onPress: () => showOverlay(sheet) }

  return (
    <Row
      {...row}
      {...(sheet ? { ...screenReaderActions([more]), onLongPress: more.onPress } : {})}
      isDense
      labelLines={2}
      aria-label={[row.label, t('feeds.unread', { count: totalOf(unread) }), row.description].filter(Boolean).join(', ')}
      accessibilityHint={unread.episode > 0 ? t('units.episodes', { count: unread.episode }) : undefined}
      onPress={() => openList(scope)}
      trailing={
        <View style={[layout.row, styles.marks]}>
          {isFailing && <Icon source="alert" size={18} color={colors.error} />}
          {unread.episode > 0 && (
            <View style={[layout.row, styles.episodes]}>
              <Icon source="headphones" size={14} color={colors.outline} />
              <Text tone="dimmed">{format.number(unread.episode)}</Text>
            </View>
          )}
          {unread.article > 0 && (
            <Text variant="labelLarge" tone="primary">
              {format.number(unread.article)}
            </Text>
          )}
        </View>
      }
    />
  )
}

export function OutlineLine({ row }: { row: OutlineRow }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const format = useFormat()
  const { collapse } = useFolderCommands()
  if (row.kind === 'heading') return <Heading>{t(row.title)}</Heading>

  if (row.kind === 'feed') {
    const { feed, unread } = row
    return (
      <ListRow
        scope={{ kind: 'feed', id: feed.id }}
        label={feed.title}
        description={feed.lastError ? format.reason(feed.lastError) : undefined}
        descriptionTone="error"
        leading={<Artwork of={feed} name={feed.title} size={ARTWORK_SIZE} />}
        unread={unread}
        isFailing={!!feed.lastError}
        sheet={<FeedSheet feed={feed} />}
      />
    )
  }

  const { id, name, collapsed } = row.folder
  return (
    <View style={[layout.row, !collapsed && { backgroundColor: colors.elevation.level1 }]}>
      <IconAction
        icon={collapsed ? 'chevron-right' : 'chevron-down'}
        label={t(collapsed ? 'folders.expand' : 'folders.collapse', { name })}
        onPress={() => collapse([id], !collapsed)}
        style={styles.toggle}
      />
      <View style={layout.fill}>
        <ListRow
          scope={{ kind: 'folder', id }}
          label={name}
          unread={row.unread}
          isFailing={row.isFailing}
          sheet={<FolderSheet folder={row.folder} {...row.neighbours} />}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  marks: { gap: 12 },
  episodes: { gap: 3 },
  toggle: { marginStart: 8, marginEnd: -8, zIndex: 1 }
})
