import Slider from '@react-native-community/slider'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { Text } from '@/src/components/Text'
import { useFormat } from '@/src/context/Interface'
import { useServices } from '@/src/context/Services'
import { useAttempt } from '@/src/hooks/useAttempt'
import { SKIP_SEC } from '@/src/core/playback/playback'
import { layout, TARGET_SIZE } from '@/src/theme/layout'
import type { Item } from '@/src/types/records'

import { usePosition } from './usePosition'

export function SeekBar({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const format = useFormat()
  const { playback } = useServices()
  const attempt = useAttempt()
  const positionSec = usePosition(item, Math.floor)
  // While the thumb is held, the slider's value stands still so that playback does not pull it back.
  const [drag, setDrag] = useState<{ from: number; to: number } | null>(null)
  const durationSec = item.durationSec ?? 0
  const shownSec = Math.floor(drag?.to ?? positionSec)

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
        onAccessibilityAction={({ nativeEvent }) =>
          attempt(playback.skip(item, nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC))
        }>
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
          onSlidingComplete={(to) => attempt(playback.seek(item, to).finally(() => setDrag(null)))}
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
        <Text variant="labelMedium" tone="onSurfaceVariant" style={styles.time}>
          {durationSec > 0 && `−${format.timer(durationSec - shownSec)}`}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  slider: { height: TARGET_SIZE },
  times: { justifyContent: 'space-between', marginTop: -10, paddingHorizontal: 8, pointerEvents: 'none' },
  time: { writingDirection: 'ltr', fontVariant: ['tabular-nums'] }
})
