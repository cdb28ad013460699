import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple, useTheme } from 'react-native-paper'

import { useFormat } from '@/src/context/Interface'
import { useNowPlaying, usePlayer } from '@/src/hooks/playback'
import { useSteadyItem } from '@/src/hooks/useSteadyItem'
import { layout } from '@/src/theme/layout'
import { SKIP_SEC } from '@/src/utils/listening'

import { IconAction } from '../controls/buttons'
import { ItemArtwork } from '../Picture'
import { OutsideText } from '../Text'
import { openPlayer } from './openPlayer'
import { PlayToggle } from './PlayToggle'

export function MiniPlayer({ onOpen = openPlayer }: { onOpen?(itemId: string): void }): ReactNode {
  const itemId = useNowPlaying((now) => now?.itemId)
  return itemId && <LoadedItem itemId={itemId} onOpen={() => onOpen(itemId)} />
}

function LoadedItem({ itemId, onOpen }: { itemId: string; onOpen(): void }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const format = useFormat()
  const player = usePlayer()
  const item = useSteadyItem(itemId)
  const problem = useNowPlaying((now) => now?.problem)
  if (!item) return null
  const title = item.title || t('item.untitled')

  return (
    <View role="region" aria-label={title} style={{ backgroundColor: colors.elevation.level4 }}>
      <View style={[layout.row, layout.column]}>
        <TouchableRipple role="button" aria-label={`${t('player.open')}: ${title}`} onPress={onOpen} style={layout.fill}>
          <View style={[layout.row, styles.item]}>
            <ItemArtwork item={item} size={44} />
            <View style={layout.fill}>
              <OutsideText variant="titleSmall" numberOfLines={1}>
                {title}
              </OutsideText>
              <OutsideText
                aria-live="polite"
                variant="bodySmall"
                tone={problem ? 'error' : 'onSurfaceVariant'}
                numberOfLines={problem ? 2 : 1}>
                {problem ? format.reason(problem) : item.sourceName}
              </OutsideText>
            </View>
          </View>
        </TouchableRipple>
        <PlayToggle itemId={itemId} />
        <IconAction repeats icon="fast-forward-15" label={t('player.skipForward')} onPress={() => player.skip({ id: itemId }, SKIP_SEC)} />
        <IconAction icon="close" size={20} label={t('player.close')} onPress={player.close} />
      </View>
      <PositionLine />
    </View>
  )
}

function PositionLine(): ReactNode {
  const { colors } = useTheme()
  const percent = useNowPlaying((now) => (now?.durationSec ? Math.round((now.positionSec / now.durationSec) * 400) / 4 : 0))
  return (
    <View style={{ direction: 'ltr', backgroundColor: colors.outlineVariant }}>
      <View style={[styles.line, { width: `${Math.min(percent, 100)}%`, backgroundColor: colors.primary }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  item: { gap: 12, paddingVertical: 8, paddingStart: 12, paddingEnd: 4 },
  line: { height: 2 }
})
