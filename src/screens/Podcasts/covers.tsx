import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Icon, TouchableRipple, useTheme } from 'react-native-paper'

import { type Action, screenReaderActions } from '@/src/components/controls/action'
import { singleTap } from '@/src/components/controls/singleTap'
import { Artwork } from '@/src/components/Picture'
import { OutsideText, Text } from '@/src/components/Text'
import { useFormat } from '@/src/context/Interface'
import { showOverlay } from '@/src/context/overlays'
import { FeedSheet } from '@/src/navigation/FeedSheet'
import { COLUMN_WIDTH, layout } from '@/src/theme/layout'
import type { Feed } from '@/src/types/records'

const NARROWEST_TILE = 100
const TILE_PADDING = 6
const MARGIN = 16 - TILE_PADDING

/** Larger text gets fewer and wider tiles. */
export function useGrid(): { columns: number; coverSize: number } {
  const { width, fontScale } = useWindowDimensions()
  const room = Math.min(width, COLUMN_WIDTH) - 2 * MARGIN
  const columns = Math.max(2, Math.floor(room / (NARROWEST_TILE * Math.max(fontScale, 1))))
  return { columns, coverSize: Math.floor(room / columns) - 2 * TILE_PADDING }
}

function Cover({ show, size }: { show: Feed; size: number }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const format = useFormat()
  const { id, title, unplayed, lastError } = show
  const status = unplayed > 0 ? t('podcasts.unplayed', { count: unplayed }) : t('podcasts.allPlayed')
  const more: Action = {
    icon: 'dots-vertical',
    label: t('common.moreFor', { name: title }),
    onPress: () => showOverlay(<FeedSheet feed={show} />)
  }
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={[title, status, lastError && format.reason(lastError)].filter(Boolean).join(', ')}
      {...screenReaderActions([more])}
      onPress={singleTap({ onPress: () => router.navigate({ pathname: '/podcasts/[id]', params: { id } }) })}
      onLongPress={more.onPress}
      style={styles.tile}>
      <View style={{ width: size }}>
        <Artwork of={show} name={title} size={size} />
        <OutsideText variant="labelMedium" numberOfLines={2} style={styles.name}>
          {title}
        </OutsideText>
        <View style={[layout.row, styles.status]}>
          {lastError && <Icon source="alert" size={14} color={colors.error} />}
          <Text variant="bodySmall" tone="dimmed" style={styles.count}>
            {status}
          </Text>
        </View>
      </View>
    </TouchableRipple>
  )
}

export function CoverRow({ shows, size }: { shows: Feed[]; size: number }): ReactNode {
  return (
    <View style={styles.row}>
      {shows.map((show, index) => (
        <Cover key={index} show={show} size={size} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: MARGIN, paddingBottom: 4 },
  tile: { padding: TILE_PADDING, borderRadius: 12 },
  name: { marginTop: 6, letterSpacing: 0 },
  status: { gap: 4 },
  count: { flexShrink: 1, letterSpacing: 0 }
})
