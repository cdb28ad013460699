import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Icon, TouchableRipple, useTheme } from 'react-native-paper'

import { singleTap } from '@/src/components/controls/singleTap'
import { ItemSheet } from '@/src/components/items/ItemSheet'
import { openPlayer } from '@/src/components/items/openPlayer'
import { shareDoneOf, useItemFacts } from '@/src/components/items/useItemFacts'
import { ItemArtwork } from '@/src/components/Picture'
import { OutsideText, Text } from '@/src/components/Text'
import { showOverlay } from '@/src/context/overlays'
import { useItemCount } from '@/src/hooks/items'
import { useBegunItems } from '@/src/hooks/lists'
import { useForgetPlace } from '@/src/hooks/marks'
import { useAttempt } from '@/src/hooks/useAttempt'
import { openReaderAt } from '@/src/hooks/useReaderOrder'
import { layout, TARGET_SIZE } from '@/src/theme/layout'
import type { Item } from '@/src/types/records'

const MOST_SHOWN = 8
const PICTURE_SIZE = 100

function Card({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { title } = useItemFacts(item)
  const attempt = useAttempt()
  const forgetPlace = useForgetPlace()
  const sheet = (
    <ItemSheet item={item} extra={[{ icon: 'close', label: t('continue.remove'), onPress: () => attempt(forgetPlace(item)) }]} />
  )
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={`${title}, ${item.sourceName}`}
      onPress={singleTap({ onPress: () => (item.kind === 'episode' && item.playPositionSec > 0 ? openPlayer : openReaderAt)(item.id) })}
      onLongPress={() => showOverlay(sheet)}
      style={styles.target}>
      <View style={styles.card}>
        <ItemArtwork item={item} size={PICTURE_SIZE} />
        <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
          <View style={[layout.fill, { width: `${shareDoneOf(item) * 100}%`, backgroundColor: colors.primary }]} />
        </View>
        <OutsideText variant="bodySmall" numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </OutsideText>
      </View>
    </TouchableRipple>
  )
}

/** What was left halfway, the latest first. */
export function ContinueShelf(): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const items = useBegunItems()
  const count = useItemCount({ scope: { kind: 'continue' }, sort: 'dateDesc' }) ?? 0
  if (!items?.length) return null
  return (
    <>
      <TouchableRipple
        role="button"
        aria-label={`${t('continue.title')}, ${t('units.items', { count })}`}
        onPress={singleTap({ onPress: () => router.navigate('/continue') })}>
        <View style={[layout.row, styles.heading]}>
          <Text variant="titleSmall" tone="primary">
            {t('continue.title')}
          </Text>
          <Icon source="chevron-right" size={18} color={colors.primary} />
        </View>
      </TouchableRipple>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.shelf}>
        {items.slice(0, MOST_SHOWN).map((item) => (
          <Card key={item.id} item={item} />
        ))}
      </ScrollView>
    </>
  )
}

const styles = StyleSheet.create({
  heading: { minHeight: TARGET_SIZE - 4, paddingHorizontal: 16, gap: 2 },
  shelf: { flexGrow: 1, paddingHorizontal: 16, paddingBottom: 12, gap: 12 },
  target: { borderRadius: 4 },
  card: { width: PICTURE_SIZE, gap: 6 },
  track: { height: 3, marginHorizontal: 8, borderRadius: 2, overflow: 'hidden' },
  title: { letterSpacing: 0 }
})
