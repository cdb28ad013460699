import Slider from '@react-native-community/slider'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { OutsideText, Text } from '@/src/components/Text'
import { useFormat } from '@/src/context/Interface'
import { usePlayer, usePosition } from '@/src/hooks/playback'
import { layout, TARGET_SIZE } from '@/src/theme/layout'
import { indexAt, SKIP_SEC } from '@/src/utils/listening'

import type { Playable } from './playable'

export function SeekBar({ item }: { item: Playable }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const format = useFormat()
  const { seek, skip } = usePlayer()
  const positionSec = usePosition(item, Math.floor)
  // While the thumb is held, the slider's value stands still so that playback does not pull it back.
  const [drag, setDrag] = useState<{ from: number; to: number } | null>(null)
  const durationSec = item.durationSec ?? 0
  const shownSec = Math.floor(drag?.to ?? positionSec)
  const chapter = usePosition(item, (exactSec) => item.chapters[indexAt(item.chapters, drag?.to ?? exactSec)]?.title ?? '')

  return (
    <View>
      {/* The slider itself reports the end of a move only for a finger, so screen readers move by skips. */}
      <View
        accessible
        role="slider"
        aria-label={t('player.position')}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={shownSec}
        aria-valuetext={t('units.partOf', { part: format.timer(shownSec), whole: format.timer(durationSec) })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => skip(item, nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC)}>
        <Slider
          aria-hidden
          importantForAccessibility="no-hide-descendants"
          tapToSeek
          step={1}
          disabled={durationSec === 0}
          maximumValue={durationSec || 1}
          value={drag?.from ?? Math.min(positionSec, durationSec)}
          onSlidingStart={() => setDrag({ from: positionSec, to: positionSec })}
          onValueChange={(to) => setDrag((held) => held && { ...held, to })}
          // The very end is no place to play from.
          onSlidingComplete={(to) => seek(item, Math.min(to, durationSec - 1)).then(() => setDrag(null))}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </View>
      <View aria-hidden style={[layout.row, styles.times]}>
        <Text variant="labelMedium" tone="onSurfaceVariant" style={styles.time}>
          {format.timer(shownSec)}
        </Text>
        <OutsideText variant="labelMedium" numberOfLines={1} style={layout.shrink}>
          {chapter}
        </OutsideText>
        <Text variant="labelMedium" tone="onSurfaceVariant" style={styles.time}>
          {durationSec > 0 && `−${format.timer(durationSec - shownSec)}`}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  slider: { height: TARGET_SIZE },
  times: { justifyContent: 'space-between', gap: 12, marginTop: -10, marginBottom: 6, paddingHorizontal: 8, pointerEvents: 'none' },
  time: { writingDirection: 'ltr', fontVariant: ['tabular-nums'] }
})
