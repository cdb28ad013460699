import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, useTheme } from 'react-native-paper'

import { Row } from '@/src/components/controls/Row'
import { Text } from '@/src/components/Text'
import { useFormat } from '@/src/context/Interface'
import { useNowPlaying } from '@/src/hooks/playback'
import { useUpNext } from '@/src/hooks/upNext'
import { useSteadyItem } from '@/src/hooks/useSteadyItem'
import { factLine } from '@/src/locales/format'
import { timeLeftSec } from '@/src/utils/listening'

import { EpisodeRow } from './EpisodeRow'

function Current({ itemId }: { itemId: string }): ReactNode {
  const item = useSteadyItem(itemId)
  return item && <EpisodeRow listed={item} />
}

/** What is in the player, or else first in Up next, and the way to the rest of Up next. */
export function PlayingCard(): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const format = useFormat()
  const queued = useUpNext() ?? []
  const itemId = useNowPlaying((now) => now?.itemId) ?? queued.at(0)?.id
  if (!itemId) return null

  const totalSec = queued.reduce((sum, item) => sum + timeLeftSec(item), 0)
  const total = factLine(t('units.items', { count: queued.length }), totalSec > 0 && format.duration(totalSec))
  return (
    <View style={[styles.card, { backgroundColor: colors.elevation.level2 }]}>
      <Current itemId={itemId} />
      {queued.length > 0 && (
        <Row
          isDense
          icon="playlist-play"
          label={t('upNext.title')}
          aria-label={`${t('upNext.title')}, ${total}`}
          trailing={<Icon source="chevron-right" size={20} color={colors.onSurfaceVariant} />}
          onPress={() => router.navigate('/up-next')}>
          <Text variant="bodySmall" tone="onSurfaceVariant">
            {total}
          </Text>
        </Row>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { marginHorizontal: 16, marginBottom: 4, paddingVertical: 6, borderRadius: 16, overflow: 'hidden' }
})
