import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { Callout } from '@/src/components/Callout'
import { IconAction } from '@/src/components/controls/buttons'
import { DownloadButton } from '@/src/components/items/DownloadButton'
import { PlayToggle } from '@/src/components/items/PlayToggle'
import { usePlayAction } from '@/src/components/items/useItemActions'
import { useFormat } from '@/src/context/Interface'
import { useIsOffline } from '@/src/hooks/observed'
import { useItemPlaying, usePlayer } from '@/src/hooks/playback'
import { useHasNext } from '@/src/hooks/upNext'
import { layout } from '@/src/theme/layout'
import { SKIP_SEC } from '@/src/utils/listening'

import { BookmarkButton } from './BookmarkButton'
import { ChaptersButton, SleepButton, SpeedButton } from './options'
import type { Playable } from './playable'
import { SeekBar } from './SeekBar'

/** Says why there is no sound, or why there would be none. */
export function Obstacle({ item }: { item: Playable }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const { onPress } = usePlayAction(item.id, item.isSpoken)
  const problem = useItemPlaying(item.id, (now) => now.problem)
  const isLoaded = useItemPlaying(item.id, (now) => now.isLoaded)
  const isOutOfReach = useIsOffline() && !item.isSpoken && !item.hasMedia
  if (isOutOfReach && (problem || !isLoaded)) return <Callout icon="cloud-off-outline" text={t('problems.needsDownload')} />
  if (problem?.code === 'downloadFirst' || problem?.code === 'needsScreen')
    return <Callout icon="information-outline" text={format.reason(problem)} />
  return (
    problem && (
      <Callout
        isError
        icon="alert"
        text={`${t('player.failed')}\n${format.reason(problem)}`}
        action={{ label: t('common.retry'), onPress }}
      />
    )
  )
}

export function Transport({ item, leading, trailing }: { item: Playable; leading?: ReactNode; trailing?: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const { skip } = usePlayer()
  return (
    // Time runs to the right in every language.
    <View style={{ direction: 'ltr' }}>
      <SeekBar item={item} />
      <View style={[layout.row, styles.spread]}>
        <View>{leading}</View>
        <View style={[layout.row, styles.spread, styles.middle]}>
          <IconAction repeats icon="rewind-15" size={32} label={t('player.skipBack')} onPress={() => skip(item, -SKIP_SEC)} />
          <PlayToggle isLarge itemId={item.id} />
          <IconAction repeats icon="fast-forward-15" size={32} label={t('player.skipForward')} onPress={() => skip(item, SKIP_SEC)} />
        </View>
        <View>{trailing}</View>
      </View>
    </View>
  )
}

function NextButton({ item }: { item: Playable }): ReactNode {
  const { t } = useTranslation()
  const { next } = usePlayer()
  const isInPlayer = useItemPlaying(item.id, () => true)
  const hasNext = useHasNext(item.id)
  const label = t(item.isSpoken ? 'reader.next' : 'player.next')
  return <IconAction icon="skip-next" size={28} label={label} disabled={!isInPlayer || !hasNext} onPress={next} />
}

export function TransportCard({ item }: { item: Playable }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <View style={styles.stack}>
      <Obstacle item={item} />
      <View style={[styles.card, { backgroundColor: colors.elevation.level2 }]}>
        <Transport item={item} leading={<SpeedButton item={item} />} trailing={<NextButton item={item} />} />
        <View style={[layout.row, styles.spread, styles.options]}>
          <SleepButton isSpoken={item.isSpoken} />
          {item.chapters.length > 0 && <ChaptersButton item={item} />}
          <BookmarkButton item={item} />
          <DownloadButton item={item} />
          <IconAction icon="playlist-play" label={t('upNext.title')} onPress={() => router.navigate('/up-next')} />
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  stack: { gap: 12 },
  card: { borderRadius: 24, paddingHorizontal: 12, paddingVertical: 6 },
  spread: { justifyContent: 'space-between' },
  middle: { flex: 1, maxWidth: 200 },
  options: { flexWrap: 'wrap', marginTop: 6 }
})
