import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { useFormat } from '@/src/context/Interface'
import { usePlayer } from '@/src/hooks/playback'
import { layout, TARGET_SIZE } from '@/src/theme/layout'
import type { Item } from '@/src/types/records'

import type { Action } from '../controls/action'
import { singleTap } from '../controls/singleTap'
import { RoundIcon } from '../RoundIcon'
import { Text } from '../Text'
import { usePlayAction } from './useItemActions'
import { useItemFacts } from './useItemFacts'

/** Plays an episode from its row: from where it was left, or from the moment that a search found. */
export function PlayButton({ item, fromSec }: { item: Item; fromSec: number | null }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const { play } = usePlayer()
  const resume = { ...usePlayAction(item.id), time: useItemFacts(item).listeningTime }
  const { icon, label, time, onPress }: Action & { time?: string | null } =
    fromSec === null
      ? resume
      : {
          icon: 'play',
          label: t('search.playFrom', { time: format.timer(fromSec) }),
          onPress: () => play(item.id, fromSec)
        }

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={time ? `${label}, ${time}` : label}
      onPress={singleTap({ onPress })}
      style={styles.target}>
      <View style={[layout.row, styles.content]}>
        <RoundIcon icon={icon} size={34} />
        <Text variant="labelMedium" numberOfLines={2} style={styles.label}>
          {time ?? label}
        </Text>
      </View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', borderRadius: 12 },
  content: { minHeight: TARGET_SIZE, gap: 8, paddingEnd: 4 },
  label: { flexShrink: 1, letterSpacing: 0.1 }
})
