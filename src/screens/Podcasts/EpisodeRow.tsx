import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple, useTheme } from 'react-native-paper'

import { IconAction } from '@/src/components/controls/buttons'
import { singleTap } from '@/src/components/controls/singleTap'
import { ItemSheet } from '@/src/components/items/ItemSheet'
import { Badges, useRowLabel } from '@/src/components/items/ItemSummary'
import { openPlayer } from '@/src/components/items/openPlayer'
import { PlayToggle } from '@/src/components/items/PlayToggle'
import { useItemFacts } from '@/src/components/items/useItemFacts'
import { ItemArtwork } from '@/src/components/Picture'
import { OutsideText, Text } from '@/src/components/Text'
import { useLines } from '@/src/components/useLines'
import { useFormat } from '@/src/context/Interface'
import { showOverlay } from '@/src/context/overlays'
import { useItem } from '@/src/hooks/items'
import { useNow } from '@/src/hooks/useNow'
import { factLine } from '@/src/locales/format'
import { layout } from '@/src/theme/layout'
import type { Item } from '@/src/types/records'

export function EpisodeRow({ listed }: { listed: Item }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const item = useItem(listed.id, listed) ?? listed
  const { title, listeningTime } = useItemFacts(item)
  const titleLines = useLines(2)
  const age = useFormat().ago(item.publishedAt, useNow())
  // An article is here while it is read aloud.
  const mark = item.kind === 'episode' ? 'played' : 'read'
  const label = useRowLabel(item, { dating: 'publishedAt', mark })
  const showMore = (): void => showOverlay(<ItemSheet item={item} mark={mark} />)

  return (
    <View role="article" style={layout.row}>
      <TouchableRipple
        role="button"
        aria-label={label}
        onPress={singleTap({ onPress: () => openPlayer(item.id) })}
        onLongPress={showMore}
        style={layout.fill}>
        <View style={[layout.row, styles.content]}>
          <ItemArtwork item={item} size={56} />
          <View style={layout.fill}>
            <OutsideText variant="titleSmall" numberOfLines={titleLines} style={styles.tight}>
              {title}
            </OutsideText>
            <OutsideText variant="bodySmall" tone="onSurfaceVariant" numberOfLines={1} style={styles.tight}>
              {item.sourceName}
            </OutsideText>
            <View style={[layout.row, styles.facts]}>
              <Text variant="bodySmall" tone="onSurfaceVariant" style={[layout.shrink, styles.tight]}>
                {factLine(item.playPositionSec === 0 && age, listeningTime)}
              </Text>
              <Badges item={item} />
            </View>
          </View>
        </View>
      </TouchableRipple>
      <PlayToggle itemId={item.id} />
      <IconAction icon="dots-vertical" size={16} iconColor={colors.outline} label={t('common.more')} onPress={showMore} />
    </View>
  )
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingStart: 16, paddingVertical: 8 },
  facts: { gap: 6 },
  tight: { letterSpacing: 0 }
})
