import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator, useTheme } from 'react-native-paper'

import { useItemPlaying } from '@/src/hooks/playback'

import { IconAction } from '../controls/buttons'
import { usePlayAction } from './useItemActions'

const LARGE = 68

/** Play or Pause, with a ring around it while the sound is awaited. */
export function PlayToggle({ itemId, isLarge }: { itemId: string; isLarge?: boolean }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const isSpoken = useItemPlaying(itemId, (now) => now.isSpoken)
  const play = usePlayAction(itemId, isSpoken)
  const isWaiting = useItemPlaying(itemId, ({ state }) => state === 'waiting')
  return (
    <View style={styles.centred}>
      {isLarge ? (
        <IconAction {...play} size={38} iconColor={colors.onPrimary} containerColor={colors.primary} style={styles.large} />
      ) : (
        <IconAction {...play} size={isWaiting ? 22 : 30} iconColor={colors.primary} />
      )}
      {isWaiting && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size={isLarge ? LARGE : 38}
          color={isLarge ? colors.inversePrimary : colors.primary}
          style={styles.ring}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  large: { width: LARGE, height: LARGE, borderRadius: LARGE / 2 },
  ring: { position: 'absolute', pointerEvents: 'none' }
})
