import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple, useTheme } from 'react-native-paper'

import { useServices } from '@/src/context/Services'
import { useObservedPart } from '@/src/hooks/observed'
import { useAttempt } from '@/src/hooks/useAttempt'
import { useSteadyItem } from '@/src/hooks/useSteadyItem'
import { layout } from '@/src/theme/layout'

import { IconAction } from '../controls/buttons'
import { ItemArtwork } from '../Picture'
import { OutsideText } from '../Text'
import { openPlayer } from './openPlayer'
import { usePlayAction } from './useItemActions'

export function MiniPlayer({ onOpen = openPlayer }: { onOpen?(itemId: string): void }): ReactNode {
  const itemId = useObservedPart(useServices().playback, (now) => now?.itemId)
  return itemId && <LoadedEpisode itemId={itemId} onOpen={() => onOpen(itemId)} />
}

function LoadedEpisode({ itemId, onOpen }: { itemId: string; onOpen(): void }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { playback } = useServices()
  const attempt = useAttempt()
  const item = useSteadyItem(itemId)
  const play = usePlayAction(itemId)
  const hasFailed = useObservedPart(playback, (now) => now?.state === 'failed')
  if (!item) return null
  const title = item.title || t('item.untitled')

  return (
    <View role="region" aria-label={title} style={{ backgroundColor: colors.elevation.level4 }}>
      <View style={[layout.row, layout.column, styles.bar]}>
        <TouchableRipple role="button" aria-label={`${t('player.open')}: ${title}`} onPress={onOpen} style={layout.fill}>
          <View style={[layout.row, styles.episode]}>
            <ItemArtwork item={item} size={44} />
            <View style={layout.fill}>
              <OutsideText variant="titleSmall" numberOfLines={1}>
                {title}
              </OutsideText>
              <OutsideText variant="bodySmall" tone={hasFailed ? 'error' : 'onSurfaceVariant'} numberOfLines={1}>
                {hasFailed ? t('player.failed') : item.sourceName}
              </OutsideText>
            </View>
          </View>
        </TouchableRipple>
        <IconAction {...play} size={30} iconColor={colors.primary} />
        <IconAction icon="close" size={20} label={t('player.close')} onPress={() => attempt(playback.close())} />
      </View>
      <PositionLine />
    </View>
  )
}

function PositionLine(): ReactNode {
  const { colors } = useTheme()
  const percent = useObservedPart(useServices().playback, (now) =>
    now?.durationSec ? Math.round((now.positionSec / now.durationSec) * 400) / 4 : 0
  )
  return (
    <View style={{ direction: 'ltr', backgroundColor: colors.outlineVariant }}>
      <View style={[styles.line, { width: `${Math.min(percent, 100)}%`, backgroundColor: colors.primary }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { paddingEnd: 4 },
  episode: { gap: 12, paddingVertical: 8, paddingHorizontal: 12 },
  line: { height: 2 }
})
