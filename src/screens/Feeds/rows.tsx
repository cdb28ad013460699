import { router } from 'expo-router'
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
import { useServices } from '@/src/context/Services'
import { updateFolder } from '@/src/core/db/folders'
import { useAttempt } from '@/src/hooks/useAttempt'
import { FeedSheet } from '@/src/navigation/FeedSheet'
import { FolderSheet } from '@/src/navigation/FolderSheet'
import { layout } from '@/src/theme/layout'

import type { OutlineRow } from './outline'

interface CountedRowProps extends RowProps {
  count: number
  counts: 'feeds.unread' | 'units.items'
  isFailing?: boolean
  /** Opens on a long press, and from the row's own button. */
  sheet?: ReactNode
}

export function CountedRow({ count, counts, isFailing, sheet, ...row }: CountedRowProps): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const format = useFormat()
  const more: Action = { icon: 'dots-vertical', label: t('common.moreFor', { name: row.label }), onPress: () => showOverlay(sheet) }
  const withSheet = { ...screenReaderActions([more]), onLongPress: more.onPress, buttons: <IconAction {...more} size={20} /> }

  return (
    <Row
      {...row}
      {...(sheet ? withSheet : {})}
      labelLines={2}
      aria-label={[row.label, t(counts, { count }), row.description].filter(Boolean).join(', ')}
      trailing={
        <View style={[layout.row, styles.marks, !sheet && styles.inLineWithOthers]}>
          {isFailing && <Icon source="alert" size={20} color={colors.error} />}
          {count > 0 && (
            <Text variant="labelLarge" tone="primary">
              {format.number(count)}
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
  const { db } = useServices()
  const attempt = useAttempt()
  if (row.kind === 'heading') return <Heading>{t(row.title)}</Heading>

  if (row.kind === 'feed') {
    const { feed } = row
    return (
      <CountedRow
        label={feed.title}
        description={feed.lastError ? format.reason(feed.lastError) : undefined}
        descriptionTone="error"
        leading={<Artwork of={feed} name={feed.title} size={40} />}
        count={feed.unread}
        counts="feeds.unread"
        isFailing={!!feed.lastError}
        sheet={<FeedSheet feed={feed} />}
        onPress={() => router.navigate({ pathname: '/list', params: { feed: feed.id } })}
      />
    )
  }

  const { id, name, collapsed } = row.folder
  return (
    <View style={[layout.row, styles.folder, { backgroundColor: colors.elevation.level1 }]}>
      <IconAction
        icon={collapsed ? 'chevron-right' : 'chevron-down'}
        iconColor={colors.primary}
        label={t(collapsed ? 'folders.expand' : 'folders.collapse', { name })}
        onPress={() => attempt(updateFolder(db, id, { collapsed: !collapsed }))}
        style={styles.toggle}
      />
      <View style={layout.fill}>
        <CountedRow
          label={name}
          count={row.unread}
          counts="feeds.unread"
          isFailing={row.isFailing}
          sheet={<FolderSheet folder={row.folder} />}
          onPress={() => router.navigate({ pathname: '/list', params: { folder: id } })}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  marks: { gap: 8 },
  inLineWithOthers: { marginEnd: 40 },
  folder: { marginTop: 4 },
  toggle: { marginStart: 12, marginEnd: -4 }
})
