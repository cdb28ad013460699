import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useFormat } from '@/src/context/Interface'
import { useServices } from '@/src/context/Services'
import { useAttempt } from '@/src/hooks/useAttempt'
import type { Item } from '@/src/types/records'

import { Chip } from '../controls/Chips'
import { usePlayAction } from './useItemActions'
import { useItemFacts } from './useItemFacts'

/** Plays an episode from its row: from where it was left, or from the moment that a search found. */
export function PlayChip({ item, fromSec }: { item: Item; fromSec: number | null }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const { playback } = useServices()
  const attempt = useAttempt()
  const { icon, label, onPress } = usePlayAction(item.id)
  const { listeningTime } = useItemFacts(item)

  if (fromSec !== null) {
    const playFrom = t('search.playFrom', { time: format.timer(fromSec) })
    return <Chip mode="flat" icon="play" label={playFrom} onPress={() => attempt(playback.play(item.id, fromSec))} style={styles.chip} />
  }
  const name = listeningTime ? `${label}, ${listeningTime}` : label
  return <Chip mode="flat" icon={icon} label={listeningTime ?? label} accessibilityLabel={name} onPress={onPress} style={styles.chip} />
}

const styles = StyleSheet.create({ chip: { borderRadius: 20 } })
